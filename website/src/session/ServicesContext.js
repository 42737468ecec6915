import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);

/** Returns `{backend, installUrls, session}`. */
export function useServices() {
  return use(ServicesContext);
}

/** Returns `{isRestored, account, lastSignOut}`. `account` is null while signed out. */
export function useSessionState() {
  const { accountStore, signOutStore } = useServices().session;
  return { ...useStore(accountStore), ...useStore(signOutStore) };
}
