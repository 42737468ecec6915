import { waitForOwnClassroom } from '@chalkbell/client/classrooms/ownClassrooms';
import { useState } from 'react';
import { useNavigate } from 'react-router';

import { useAccount } from '../../session/AccountContext.jsx';
import { useServices } from '../../session/ServicesContext.js';

// crypto.randomUUID exists only on HTTPS and localhost.
const createRequestId = () => crypto.getRandomValues(new Uint32Array(4)).join('-');

/**
 * Returns a function that sends its input to `callable` and opens the new classroom's page. Every
 * attempt of one dialog has the same `requestId`, so a retry creates no second classroom.
 */
export function useCreation(callable) {
  const { backend } = useServices();
  const account = useAccount();
  const navigate = useNavigate();
  const [requestId] = useState(createRequestId);

  return async input => {
    const { roomId } = await callable(backend, { ...input, requestId });
    await waitForOwnClassroom(backend, account.id, roomId);
    navigate(`/classrooms/${roomId}`);
  };
}
