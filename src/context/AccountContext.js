import { createAccountSession } from '@chalkbell/client/account/accountSession';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from './ServicesContext';

const AccountContext = createContext(null);

/** Renders `children` once the stored session has been restored. */
export function AccountProvider({ children }) {
  const { backend } = useServices();
  const [session] = useState(() =>
    createAccountSession({ backend, storage: AsyncStorage, getRandomBytes })
  );
  const isRestored = useStore(session.store, state => state.isRestored);

  useEffect(() => session.start(), [session]);

  return isRestored ? <AccountContext value={session}>{children}</AccountContext> : null;
}

/** `account` is null while signed out, which can also happen when the school revokes the session. */
export function useAccount() {
  const { store, getAccount, signIn, signOut, refreshAccount } = use(AccountContext);
  const account = useStore(store, state => state.account);
  return { account, getAccount, signIn, signOut, refreshAccount };
}
