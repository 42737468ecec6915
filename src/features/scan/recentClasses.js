import { getAccountKey, readJson } from '@chalkbell/client/account/accountStorage';
import { logError } from '@chalkbell/client/logger';
import AsyncStorage from '@react-native-async-storage/async-storage';

const MAX_RECENT_CLASS_COUNT = 5;

function getStorageKey(accountId) {
  return getAccountKey(accountId, 'recentClasses');
}

/** Resolves to `{roomId, title, ownerName, joinedAtMs}` entries, newest first. Never rejects. */
export async function readRecentClasses(accountId) {
  try {
    const recentClasses = await readJson(AsyncStorage, getStorageKey(accountId));
    return Array.isArray(recentClasses) ? recentClasses : [];
  } catch (error) {
    logError('Reading the recent classes failed', error);
    return [];
  }
}

async function updateRecentClasses(accountId, getNextClasses) {
  const recentClasses = getNextClasses(await readRecentClasses(accountId));
  await AsyncStorage.setItem(getStorageKey(accountId), JSON.stringify(recentClasses)).catch(error =>
    logError('Saving the recent classes failed', error)
  );
}

/** Moves the classroom to the top of the account's list. Never rejects. */
export function saveRecentClass(accountId, { roomId, title, ownerName }) {
  return updateRecentClasses(accountId, recentClasses =>
    [
      { roomId, title, ownerName, joinedAtMs: Date.now() },
      ...recentClasses.filter(recentClass => recentClass.roomId !== roomId),
    ].slice(0, MAX_RECENT_CLASS_COUNT)
  );
}

export function removeRecentClass(accountId, roomId) {
  return updateRecentClasses(accountId, recentClasses =>
    recentClasses.filter(recentClass => recentClass.roomId !== roomId)
  );
}
