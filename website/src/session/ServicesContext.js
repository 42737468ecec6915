import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);

/** Returns `{backend, installUrls, session}`. */
export function useServices() {
  return use(ServicesContext);
}

/** Returns `{isRestored, account, lastSignOut, tokenVersion}`. `account` is null while signed out. */
export function useSessionState() {
  const { accountStore, statusStore } = useServices().session;
  return { ...useStore(accountStore), ...useStore(statusStore) };
}
