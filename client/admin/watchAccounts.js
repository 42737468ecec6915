import { collection, getCountFromServer, onSnapshot, query, where } from 'firebase/firestore';

import { convertError } from '../errors.js';

export const compareNames = new Intl.Collator(undefined, { numeric: true }).compare;

function readAccount(snapshot) {
  const data = snapshot.data();
  const { loginId, displayName, role, groups, disabled, isSchoolAdmin } = data;
  return {
    id: snapshot.id,
    loginId,
    displayName,
    role,
    groups,
    disabled,
    isSchoolAdmin,
    lastSignInAtMs: data.lastSignInAt?.toMillis() ?? null,
    hasUnsavedPassword: data.unsavedPasswordBatchId !== null,
  };
}

/**
 * Calls `onAccounts(accounts)` with the whole school sorted by name, since Firestore cannot search
 * inside text. Each update converts only the documents that changed. Returns a function that stops.
 */
export function watchAccounts({ firestore }, schoolId, onAccounts, onError) {
  const schoolQuery = query(collection(firestore, 'accounts'), where('schoolId', '==', schoolId));
  const accountsById = new Map();
  let hasServerData = false;

  function handleSnapshot(snapshot) {
    for (const { type, doc } of snapshot.docChanges()) {
      if (type === 'removed') accountsById.delete(doc.id);
      else accountsById.set(doc.id, readAccount(doc));
    }
    if (snapshot.metadata.fromCache) return;
    hasServerData = true;
    const accounts = [...accountsById.values()];
    onAccounts(accounts.sort((a, b) => compareNames(a.displayName, b.displayName)));
  }

  // Offline, the listener stays silent after the admin's own cached account. This request fails.
  getCountFromServer(schoolQuery).catch(error => {
    if (!hasServerData) onError(convertError(error));
  });
  return onSnapshot(schoolQuery, { includeMetadataChanges: true }, handleSnapshot, error =>
    onError(convertError(error))
  );
}
