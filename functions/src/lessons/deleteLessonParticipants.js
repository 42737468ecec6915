import { runForEach } from '../concurrency.js';
import { readDocuments } from '../documents.js';
import { getClassroomRefs } from '../references.js';
import { closeConnectedInterval } from './attendance.js';

// Five writes a participant.
const PARTICIPANTS_PER_TRANSACTION = 100;

function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize)
  );
}

async function deleteParticipants(transaction, refs, { lessonId, lesson, participantIds }) {
  const [participants, heartbeats] = await Promise.all([
    readDocuments(transaction, ...participantIds.map(id => refs.participants.doc(id))),
    readDocuments(transaction, ...participantIds.map(id => refs.heartbeats.doc(id))),
  ]);
  participants.forEach((participant, index) => {
    // The account may have joined the next lesson since the query.
    if (participant?.lessonId !== lessonId) return;

    closeConnectedInterval(transaction, refs, {
      participant,
      heartbeat: heartbeats[index],
      lesson,
    });
    for (const collection of [refs.participants, refs.heartbeats, refs.feeds, refs.chatLimits]) {
      transaction.delete(collection.doc(participant.accountId));
    }
  });
}

/** Records the attendance of a finished lesson's participants, and deletes their documents. */
export async function deleteLessonParticipants({ firestore }, { roomId, lessonId }) {
  const refs = getClassroomRefs(firestore, roomId);
  const [[lesson], participants] = await Promise.all([
    readDocuments(firestore, refs.lessons.doc(lessonId)),
    refs.participants.where('lessonId', '==', lessonId).select().get(),
  ]);
  const allIds = participants.docs.map(snapshot => snapshot.id);

  await runForEach(splitIntoChunks(allIds, PARTICIPANTS_PER_TRANSACTION), participantIds =>
    firestore.runTransaction(transaction =>
      deleteParticipants(transaction, refs, { lessonId, lesson, participantIds })
    )
  );
}
