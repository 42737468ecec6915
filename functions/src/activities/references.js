import { getClassroomRefs } from '../references.js';

/** The collection that holds each kind of activity. */
export const ActivityKind = Object.freeze({ CHECK_IN: 'checkins', QUIZ: 'quizzes' });

/**
 * One record per classroom and kind, which exists while that activity is open. Concurrent starts
 * conflict on it, and the sweep finds overdue activities through it.
 */
export function getOpenActivities(firestore) {
  return firestore.collection('openActivities');
}

export function getActivityRefs(firestore, { roomId, kind, activityId }) {
  const { classroom } = getClassroomRefs(firestore, roomId);
  const activity = classroom.collection(kind).doc(activityId);
  return {
    classroom,
    activity,
    answerKey: activity.collection('answerKey').doc('current'),
    roster: activity.collection('roster').doc('final'),
    openRecord: getOpenActivities(firestore).doc(`${roomId}_${kind}`),
  };
}
