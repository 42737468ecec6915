import { watchOwnClassrooms } from '@chalkbell/client/classrooms/ownClassrooms';
import { createContext, use, useCallback } from 'react';

import { useAccount } from '../../session/AccountContext.jsx';
import { useServices } from '../../session/ServicesContext.js';
import { useSubscription } from '../../utils/useSubscription.js';

const ClassroomsContext = createContext(null);

/** One listener serves the sidebar and every page. */
export function ClassroomsProvider({ children }) {
  const { backend } = useServices();
  const { id, role } = useAccount();
  const subscribe = useCallback(
    (onData, onError) => {
      if (role === 'teacher') return watchOwnClassrooms(backend, id, onData, onError);
      onData([]);
      return undefined;
    },
    [backend, id, role]
  );

  return <ClassroomsContext value={useSubscription(subscribe)}>{children}</ClassroomsContext>;
}

/** Returns `{isLoading, data, error, retry}`, where `data` is the account's own classrooms. */
export function useClassrooms() {
  return use(ClassroomsContext);
}
