import { collection, onSnapshot, query, where } from 'firebase/firestore';

import { convertError } from '../errors.js';
import { createSearchText } from './accountSearch.js';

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
    searchText: createSearchText(data),
  };
}

/**
 * Calls `onAccounts(accounts)` with the whole school sorted by name, since Firestore cannot search
 * inside text. Offline before the first result, it calls `onError`. Returns a function that stops.
 */
export function watchAccounts({ firestore }, schoolId, { onAccounts, onError }) {
  const accountsById = new Map();
  return onSnapshot(
    query(collection(firestore, 'accounts'), where('schoolId', '==', schoolId)),
    { includeMetadataChanges: true },
    snapshot => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type === 'removed') accountsById.delete(doc.id);
        else accountsById.set(doc.id, readAccount(doc));
      }
      // The cache may hold only the admin's own account.
      if (snapshot.metadata.fromCache) return;
      onAccounts(
        [...accountsById.values()].sort((a, b) => compareNames(a.displayName, b.displayName))
      );
    },
    error => onError(convertError(error))
  );
}
