import { FieldValue } from 'firebase-admin/firestore';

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
function retireMediaRoom(firestore, refs) {
  return firestore.runTransaction(async transaction => {
    const [classroom] = await readDocuments(transaction, refs.classroom);
    if (!classroom) return;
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

async function removeFromClassroom(services, roomId, accountIds, revokedAt) {
  const { firestore } = services;
  const refs = getClassroomRefs(firestore, roomId);
  // First, because a second attempt finds the classroom only while a participant has access.
  await retireMediaRoom(firestore, refs);
  await runForEach(accountIds, accountId =>
    firestore.runTransaction(async transaction => {
      const presence = await readPresence(transaction, refs, accountId);
      if (presence.classroom && hasRevokedAccess(presence.participant, revokedAt)) {
        await removeParticipant(transaction, refs, presence);
      }
    })
  );
  await destroyCutSessions(services, roomId);
}

/** Ends the data, stage and media access that `accountIds` have from a sign-in before `revokedAt`. */
export async function removeFromClassrooms(services, { accountIds, revokedAt }) {
  const query = services.firestore.collectionGroup('participants');
  const participants = (await queryByValues(query, 'accountId', accountIds))
    .map(snapshot => snapshot.data())
    .filter(participant => hasRevokedAccess(participant, revokedAt));
  if (participants.length === 0) return;

  await runForEach(new Set(participants.map(({ classroomId }) => classroomId)), roomId => {
    const removedIds = participants
      .filter(participant => participant.classroomId === roomId)
      .map(participant => participant.accountId);
    return removeFromClassroom(services, roomId, removedIds, revokedAt);
  });
  await destroyRetiredMediaRooms(services);
}
