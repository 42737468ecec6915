import { collection, getCountFromServer, query, where } from 'firebase/firestore';

import { readDocument } from '../classroom/documents.js';
import { watchServerData } from '../watchServerData.js';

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
