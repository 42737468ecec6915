import { collection, getCountFromServer, query, where } from 'firebase/firestore';
import pTimeout from 'p-timeout';

import { readDocument } from '../classroom/documents.js';
import { watchServerData } from '../watchServerData.js';

const SYNC_TIMEOUT_MS = 5_000;

/** Calls `onData` with the teacher's classrooms, newest first. Returns a function that stops. */
export function watchOwnClassrooms({ firestore }, teacherId, onData, onError) {
  const ownClassroomsQuery = query(
    collection(firestore, 'classrooms'),
    where('ownerTeacherId', '==', teacherId)
  );
  function publishClassrooms(snapshot) {
    const classrooms = snapshot.docs
      .map(document => ({ ...readDocument(document), roomId: document.id }))
      .filter(classroom => !classroom.isDeleted);
    onData(classrooms.sort((first, second) => second.createdAtMs - first.createdAtMs));
  }
  return watchServerData(ownClassroomsQuery, publishClassrooms, onError);
}

/**
 * A callable's response can arrive before a listener has the classroom that it created. This resolves
 * once listeners have it, or when they fail or take longer than SYNC_TIMEOUT_MS.
 */
export async function waitForOwnClassroom(backend, teacherId, roomId) {
  let unsubscribe;
  const syncPromise = new Promise(resolve => {
    function resolveIfListed(classrooms) {
      if (classrooms.some(classroom => classroom.roomId === roomId)) resolve();
    }
    unsubscribe = watchOwnClassrooms(backend, teacherId, resolveIfListed, resolve);
  });
  await pTimeout(syncPromise, { milliseconds: SYNC_TIMEOUT_MS, message: false });
  unsubscribe();
}

/** For the classroom's owner. It costs one read, whatever the class size. */
export async function countConnectedStudents({ firestore }, roomId) {
  const snapshot = await getCountFromServer(
    query(
      collection(firestore, 'classrooms', roomId, 'participants'),
      where('connected', '==', true),
      where('classRole', '==', 'student')
    )
  );
  return snapshot.data().count;
}
