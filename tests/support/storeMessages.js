import { setTimeout as sleep } from 'node:timers/promises';

import { Timestamp } from 'firebase-admin/firestore';

import { firestore, readDocument } from './admin.js';

/** Stores `texts` in the current lesson in one commit, 1 ms apart, without the rate limit. */
export async function storeMessages({ roomId }, sender, texts) {
  const { lessonId } = await readDocument(`classrooms/${roomId}`);
  const firstSentAtMs = Date.now();
  const batch = firestore.batch();
  texts.forEach((text, index) => {
    batch.create(firestore.collection(`classrooms/${roomId}/messages`).doc(), {
      classroomId: roomId,
      lessonId,
      senderId: sender.id,
      senderName: sender.displayName,
      senderRole: sender.role === 'teacher' ? 'lead' : 'student',
      text,
      sentAt: Timestamp.fromMillis(firstSentAtMs + index),
      deleted: false,
    });
  });
  // A message sent afterwards must have a later sentAt than the last of these.
  await Promise.all([batch.commit(), sleep(texts.length)]);
}
