/** The top-level collections. docs/data-model.md describes their documents. */
export function getCollections(firestore) {
  return {
    accounts: firestore.collection('accounts'),
    classrooms: firestore.collection('classrooms'),
    credentials: firestore.collection('credentials'),
    lessonCleanups: firestore.collection('lessonCleanups'),
    presenceChecks: firestore.collection('presenceChecks'),
    signInThrottles: firestore.collection('signInThrottles'),
  };
}

/** The documents and collections that belong to one classroom. */
export function getClassroomRefs(firestore, roomId) {
  const { classrooms, presenceChecks } = getCollections(firestore);
  const classroom = classrooms.doc(roomId);
  const lessons = classroom.collection('lessons');
  return {
    classroom,
    presenceCheck: presenceChecks.doc(roomId),
    chatLimits: classroom.collection('chatLimits'),
    feeds: classroom.collection('feeds'),
    heartbeats: classroom.collection('heartbeats'),
    lessons,
    mediaRooms: classroom.collection('mediaRooms'),
    mediaSessions: classroom.collection('mediaSessions'),
    participants: classroom.collection('participants'),
    getAttendance: lessonId => lessons.doc(lessonId).collection('attendance'),
  };
}
