import { REVOCATION_REASONS } from '@chalkbell/functions/shared/revocation';
import { onAuthStateChanged, signInWithCustomToken, signOut as signOutOfAuth } from 'firebase/auth';
import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';

import { requestPasswordChange, schoolSignIn } from '../callables.js';
import { convertError } from '../errors.js';
import { logError } from '../logger.js';
import {
  getOrCreateDeviceId,
  readAccount,
  readLastAccountId,
  removeAccountData,
  saveAccount,
} from './accountStorage.js';
import { fetchAccount } from './fetchAccount.js';

// The Auth SDK checks a stored session with the server first, for up to 60 s on a stalled network.
const AUTH_READY_TIMEOUT_MS = 1_000;

/**
 * The signed-in account, as a store of `{isRestored, account}`. `storage` has AsyncStorage's
 * `getItem`, `setItem`, `removeItem` and `getAllKeys`. `getRandomBytes(count)` returns a Uint8Array.
 */
export function createAccountSession({ backend, storage, getRandomBytes }) {
  const { auth } = backend;
  const store = createStore(() => ({ isRestored: false, account: null }));
  const getAccount = () => store.getState().account;

  async function readStoredAccount() {
    const accountId = await pTimeout(
      auth.authStateReady().then(() => auth.currentUser?.uid),
      { milliseconds: AUTH_READY_TIMEOUT_MS, fallback: () => readLastAccountId(storage) }
    );
    return accountId ? readAccount(storage, accountId) : null;
  }

  async function restoreAccount() {
    const account = await readStoredAccount().catch(error => {
      logError('Reading the stored account failed', error);
      return null;
    });
    store.setState({ isRestored: true, account });
  }

  async function clearAccount() {
    const account = getAccount();
    if (!account) return;
    store.setState({ account: null });
    await removeAccountData(storage, account.id).catch(error =>
      logError('Removing the account data failed', error)
    );
  }

  async function setAccount(account) {
    store.setState({ account });
    await saveAccount(storage, account).catch(error =>
      logError('Saving the account failed', error)
    );
  }

  function followAuthUser(user) {
    const account = getAccount();
    if (!user) clearAccount();
    // Browser tabs share the storage but not the session, so the last account can be another tab's.
    else if (account && account.id !== user.uid) restoreAccount();
  }

  /** Restores the stored session, then follows the Auth SDK's. Returns a function that stops. */
  function start() {
    const unsubscribePromise = restoreAccount().then(() =>
      onAuthStateChanged(auth, followAuthUser)
    );
    return () => {
      unsubscribePromise.then(unsubscribe => unsubscribe());
    };
  }

  /** Resolves to the account, or rejects with a ClientError. */
  async function signIn({ loginId, password }) {
    try {
      const deviceId = await getOrCreateDeviceId(storage, getRandomBytes);
      const { customToken, account } = await schoolSignIn(backend, { loginId, password, deviceId });
      await signInWithCustomToken(auth, customToken);
      await setAccount(account);
      return account;
    } catch (error) {
      throw convertError(error);
    }
  }

  /** Revokes the account's tokens, and signs this device in with a new one. */
  async function changePassword({ currentPassword, newPassword }) {
    try {
      const deviceId = await getOrCreateDeviceId(storage, getRandomBytes);
      const input = { currentPassword, newPassword, deviceId };
      const { customToken } = await requestPasswordChange(backend, input);
      await signInWithCustomToken(auth, customToken);
    } catch (error) {
      throw convertError(error);
    }
  }

  /** Needs no network. Removes the account's local data. */
  async function signOut() {
    await Promise.all([clearAccount(), signOutOfAuth(auth)]);
  }

  /**
   * Updates the account from the server, and keeps the stored one when that fails. If the school has
   * revoked the session, it signs out and resolves to the error that says why; otherwise to null.
   */
  async function refreshAccount() {
    await auth.authStateReady();
    const account = getAccount();
    if (!account || !auth.currentUser) return null;
    try {
      const currentAccount = await fetchAccount(backend);
      const hasChanged = Object.keys(currentAccount).some(
        key => currentAccount[key] !== account[key]
      );
      if (hasChanged && getAccount() === account) await setAccount(currentAccount);
      return null;
    } catch (error) {
      if (!REVOCATION_REASONS.includes(error.reason) || getAccount() !== account) return null;
      await signOut();
      return error;
    }
  }

  return { store, getAccount, start, signIn, changePassword, signOut, refreshAccount };
}
