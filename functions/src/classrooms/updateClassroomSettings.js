import { z } from 'zod';

import { roomIdSchema } from '../calls/schemas.js';
import { readDocuments } from '../documents.js';
import { LOWERED_HAND } from '../presence/participantFields.js';
import { getClassroomRefs } from '../references.js';
import { requireLead, requireSameSchool } from './access.js';

// The client SDK encodes an undefined property as null.
const switchSchema = z.boolean().nullish();

export const updateClassroomSettings = {
  schema: z
    .object({ roomId: roomIdSchema, handsAllowed: switchSchema, chatAllowed: switchSchema })
    .refine(
      input => typeof (input.handsAllowed ?? input.chatAllowed) === 'boolean',
      'handsAllowed or chatAllowed is required.'
    ),

  async handle({ firestore }, { roomId, handsAllowed, chatAllowed }, caller) {
    const refs = getClassroomRefs(firestore, roomId);
    const raisedHandsQuery = refs.participants.where('handRaised', '==', true);

    await firestore.runTransaction(async transaction => {
      const [classroom] = await readDocuments(transaction, refs.classroom);
      requireSameSchool(classroom, caller);
      requireLead(classroom, caller);

      if (handsAllowed === false) {
        const raisedHands = await transaction.get(raisedHandsQuery);
        raisedHands.forEach(({ ref }) => transaction.update(ref, LOWERED_HAND));
      }
      transaction.update(refs.classroom, {
        handsAllowed: handsAllowed ?? classroom.handsAllowed,
        chatAllowed: chatAllowed ?? classroom.chatAllowed,
      });
    });
  },
};
