import { doc } from 'firebase/firestore';

import { watchServerData } from '../watchServerData.js';

/** Calls `onData({isSchoolAdmin})` on every change of the account's document, and on its deletion. */
export function watchAccount({ firestore }, accountId, onData, onError) {
  return watchServerData(
    doc(firestore, 'accounts', accountId),
    snapshot => onData({ isSchoolAdmin: snapshot.get('isSchoolAdmin') === true }),
    onError
  );
}

export function watchSchoolName({ firestore }, schoolId, onData, onError) {
  return watchServerData(
    doc(firestore, 'schools', schoolId),
    snapshot => onData(snapshot.get('name')),
    onError
  );
}
