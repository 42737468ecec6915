const DEVICE_ID_KEY = 'chalkbell/deviceId';
const DEVICE_ID_BYTE_COUNT = 16;
const LAST_ACCOUNT_ID_KEY = 'chalkbell/lastAccountId';

/** Returns the storage key for one account's data. Signing out removes every such key. */
export function getAccountKey(accountId, name) {
  return `chalkbell/accounts/${accountId}/${name}`;
}

/** Returns the parsed value of `key`, or null when it is missing or is not JSON. */
export async function readJson(storage, key) {
  const text = await storage.getItem(key);
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The id outlasts sign-out: the server gives a device that signed in before its own throttle. */
export async function getOrCreateDeviceId(storage, getRandomBytes) {
  const storedDeviceId = await storage.getItem(DEVICE_ID_KEY);
  if (storedDeviceId) return storedDeviceId;

  const bytes = Array.from(getRandomBytes(DEVICE_ID_BYTE_COUNT));
  const deviceId = bytes.map(byte => byte.toString(16).padStart(2, '0')).join('');
  await storage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

export function readLastAccountId(storage) {
  return storage.getItem(LAST_ACCOUNT_ID_KEY);
}

export function readAccount(storage, accountId) {
  return readJson(storage, getAccountKey(accountId, 'profile'));
}

export async function saveAccount(storage, account) {
  await storage.setItem(getAccountKey(account.id, 'profile'), JSON.stringify(account));
  await storage.setItem(LAST_ACCOUNT_ID_KEY, account.id);
}

export async function removeAccountData(storage, accountId) {
  const keyPrefix = getAccountKey(accountId, '');
  const accountKeys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  await Promise.all([LAST_ACCOUNT_ID_KEY, ...accountKeys].map(key => storage.removeItem(key)));
}
