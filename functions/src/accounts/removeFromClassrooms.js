import { FieldValue } from 'firebase-admin/firestore';

import { isInCurrentLesson } from '../classrooms/access.js';
import { runForEach } from '../concurrency.js';
import { readDocuments } from '../documents.js';
import { destroyCutSessions } from '../media/mediaSessions.js';
import { readPresence, removeParticipant } from '../presence/disconnect.js';
import { getClassroomRefs } from '../references.js';
import { queryByValues } from './queryByValues.js';

const getRetiredMediaRooms = firestore => firestore.collection('retiredMediaRooms');

function hasRevokedAccess(participant, revokedAt) {
  return Boolean(participant?.authTime) && participant.authTime <= revokedAt.seconds;
}

/**
 * The media server cannot revoke one subscriber, so the lesson moves to a new room. The others see
 * `mediaRoomVersion` change, request new tokens and publish again.
 */
function retireMediaRoom(firestore, refs, participants) {
  return firestore.runTransaction(async transaction => {
    const [classroom] = await readDocuments(transaction, refs.classroom);
    if (!classroom) return;
    if (!participants.some(participant => isInCurrentLesson(participant, classroom))) return;
    const [mediaRoom, feeds] = await Promise.all([
      transaction.get(refs.mediaRooms.doc(classroom.lessonId)),
      transaction.get(refs.feeds),
    ]);
    if (!mediaRoom.exists) return;

    transaction.create(getRetiredMediaRooms(firestore).doc(), { room: mediaRoom.get('room') });
    transaction.delete(mediaRoom.ref);
    feeds.docs.forEach(feed => transaction.delete(feed.ref));
    transaction.update(refs.classroom, { mediaRoomVersion: FieldValue.increment(1) });
  });
}

export async function destroyRetiredMediaRooms({ firestore, mediaServer }) {
  const retiredRooms = await getRetiredMediaRooms(firestore).get();
  await runForEach(retiredRooms.docs, async snapshot => {
    await mediaServer.destroyRoom(snapshot.get('room'));
    await snapshot.ref.delete();
  });
}

async function removeFromClassroom(services, roomId, participants, revocation) {
  const { firestore } = services;
  const { revokedAt, shouldReplaceMediaRooms } = revocation;
  const refs = getClassroomRefs(firestore, roomId);
  if (shouldReplaceMediaRooms) await retireMediaRoom(firestore, refs, participants);
  await runForEach(participants, ({ accountId }) =>
    firestore.runTransaction(async transaction => {
      const presence = await readPresence(transaction, refs, accountId);
      if (presence.classroom && hasRevokedAccess(presence.participant, revokedAt)) {
        await removeParticipant(transaction, refs, presence);
      }
    })
  );
  await destroyCutSessions(services, roomId);
}

/**
 * Ends the data, stage and media access that the revocation's `accountIds` have from a sign-in before
 * its `revokedAt`. Success clears its `shouldReplaceMediaRooms`, so the sweep does not replace them again.
 */
export async function removeFromClassrooms(services, revocationSnapshot) {
  const revocation = revocationSnapshot.data();
  const { accountIds, revokedAt, shouldReplaceMediaRooms } = revocation;
  const query = services.firestore.collectionGroup('participants');
  // A participant who has left has no authTime, but may still have a media subscription.
  const participants = (await queryByValues(query, 'accountId', accountIds))
    .map(snapshot => snapshot.data())
    .filter(participant => shouldReplaceMediaRooms || hasRevokedAccess(participant, revokedAt));

  await runForEach(new Set(participants.map(({ classroomId }) => classroomId)), roomId => {
    const roomParticipants = participants.filter(({ classroomId }) => classroomId === roomId);
    return removeFromClassroom(services, roomId, roomParticipants, revocation);
  });
  if (!shouldReplaceMediaRooms) return;
  await revocationSnapshot.ref.update({ shouldReplaceMediaRooms: false });
  if (participants.length > 0) await destroyRetiredMediaRooms(services);
}
