import { createAccountSession } from '@chalkbell/client/account/accountSession';
import { createStore } from 'zustand/vanilla';

import { getErrorMessage } from '../appModules.js';
import { IDLE_TIMEOUT_MINUTES, startIdleTimer } from './idleTimer.js';

const IDLE_MESSAGE = `You were signed out after ${IDLE_TIMEOUT_MINUTES} minutes without activity.`;

// Everything about the account ends with the tab. The device id names no one, and has to last.
const selectStorage = key => (key.endsWith('/deviceId') ? localStorage : sessionStorage);

const BROWSER_STORAGE = {
  getItem: async key => selectStorage(key).getItem(key),
  setItem: async (key, value) => selectStorage(key).setItem(key, value),
  removeItem: async key => selectStorage(key).removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

/**
 * The app's account session, adapted to a shared computer. `lastSignOut` is null, or
 * `{isRequested, message}` for the sign-in page. `tokenVersion` counts changes of password.
 */
export function startWebSession(backend) {
  const session = createAccountSession({
    backend,
    storage: BROWSER_STORAGE,
    getRandomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
  });
  const statusStore = createStore(() => ({ lastSignOut: null, tokenVersion: 0 }));
  let isChangingPassword = false;
  let idleNotice = null;

  async function signIn(credentials) {
    await session.signIn(credentials);
    statusStore.setState({ lastSignOut: null });
  }

  function signOut({ isRequested = true, message } = {}) {
    statusStore.setState({ lastSignOut: { isRequested, message } });
    return session.signOut();
  }

  async function refreshAccount() {
    // The old token is revoked a moment before the new one arrives.
    if (isChangingPassword) return;
    const error = await session.refreshAccount();
    if (error) statusStore.setState({ lastSignOut: { message: getErrorMessage(error) } });
  }

  async function changePassword(passwords) {
    isChangingPassword = true;
    try {
      await session.changePassword(passwords);
      statusStore.setState(({ tokenVersion }) => ({ tokenVersion: tokenVersion + 1 }));
    } finally {
      isChangingPassword = false;
      // If only the response was lost, this tab's token is revoked.
      refreshAccount();
    }
  }

  /** `notice` tells the user what an idle sign-out has discarded. Null removes it. */
  function setIdleNotice(notice) {
    idleNotice = notice;
  }

  function signOutIdleAccount() {
    const message = idleNotice ? `${IDLE_MESSAGE} ${idleNotice}` : IDLE_MESSAGE;
    if (session.getAccount()) signOut({ isRequested: false, message });
  }

  const unsubscribe = session.store.subscribe(({ isRestored }) => {
    if (!isRestored) return;
    unsubscribe();
    startIdleTimer(signOutIdleAccount);
  });
  session.start();

  return {
    accountStore: session.store,
    statusStore,
    signIn,
    signOut,
    changePassword,
    refreshAccount,
    setIdleNotice,
  };
}
