import { waitForOwnClassroom } from '@chalkbell/client/classrooms/ownClassrooms';
import { useState } from 'react';
import { useNavigate } from 'react-router';

import { useAccount } from '../../session/AccountContext.jsx';
import { useServices } from '../../session/ServicesContext.js';
import { createRandomId } from '../../utils/createRandomId.js';

/**
 * Returns a function that sends its input to `callable` and opens the new classroom's page. Every
 * attempt of one dialog has the same `requestId`, so a retry creates no second classroom.
 */
export function useCreation(callable, callOptions) {
  const { backend } = useServices();
  const account = useAccount();
  const navigate = useNavigate();
  const [requestId] = useState(createRandomId);

  return async input => {
    const { roomId } = await callable(backend, { ...input, requestId }, callOptions);
    await waitForOwnClassroom(backend, account.id, roomId);
    navigate(`/classrooms/${roomId}`);
  };
}
