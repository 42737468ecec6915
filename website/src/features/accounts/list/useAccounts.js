import { watchAccounts } from '@chalkbell/client/admin/watchAccounts';
import { useCallback } from 'react';

import { useAccount } from '../../../session/AccountContext.jsx';
import { useServices } from '../../../session/ServicesContext.js';
import { useSubscription } from '../../../utils/useSubscription.js';

export function useAccounts() {
  const { backend } = useServices();
  const { schoolId } = useAccount();
  return useSubscription(
    useCallback(
      (...callbacks) => watchAccounts(backend, schoolId, ...callbacks),
      [backend, schoolId]
    )
  );
}
