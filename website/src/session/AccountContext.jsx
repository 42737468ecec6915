import { watchAccount, watchSchoolName } from '@chalkbell/client/account/watchAccount';
import { createContext, use, useCallback, useEffect } from 'react';

import { useSubscription } from '../utils/useSubscription.js';
import { useServices } from './ServicesContext.js';

const AccountContext = createContext(null);

/** Follows the account on the server, so that the page signs out as soon as the school revokes it. */
export function AccountProvider({ account, children }) {
  const { backend, session } = useServices();
  const { id, schoolId } = account;
  const permissions = useSubscription(
    useCallback((...callbacks) => watchAccount(backend, id, ...callbacks), [backend, id])
  );
  const { data: schoolName } = useSubscription(
    useCallback(
      (...callbacks) => watchSchoolName(backend, schoolId, ...callbacks),
      [backend, schoolId]
    )
  );

  useEffect(() => {
    if (permissions.data) session.refreshAccount();
  }, [session, permissions.data]);

  const value = { account: { ...account, ...permissions.data, schoolName }, permissions };
  return <AccountContext value={value}>{children}</AccountContext>;
}

/**
 * Returns `{id, schoolId, loginId, displayName, role, isSchoolAdmin, schoolName}`. The last two are
 * undefined until they have loaded.
 */
export function useAccount() {
  return use(AccountContext).account;
}

/** Returns the subscription that loads `isSchoolAdmin`. */
export function usePermissions() {
  return use(AccountContext).permissions;
}
