import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ErrorReason } from '../../shared/errorReasons.js';
import { STAGE_CAPACITY } from '../../shared/limits.js';
import { Refusal } from '../calls/refusals.js';
import { idSchema, roomIdSchema } from '../calls/schemas.js';
import { isInCurrentLesson, requireLead, requireSameSchool } from '../classrooms/access.js';
import { readDocuments } from '../documents.js';
import { destroyCutSessions } from '../media/mediaSessions.js';
import { LOWERED_HAND, OFF_STAGE } from '../presence/participantFields.js';
import { getClassroomRefs } from '../references.js';

const STAGE_RANK = { none: 0, voice: 1, video: 2 };

function isSteppingDown(participant, stage, caller) {
  return participant?.accountId === caller.id && STAGE_RANK[stage] <= STAGE_RANK[participant.stage];
}

function requireGrantable(participant, stage) {
  if (!participant.connected || participant.classRole === 'lead') {
    throw new Refusal(
      ErrorReason.PARTICIPANT_UNAVAILABLE,
      'The participant is disconnected or the lead.'
    );
  }
  if (!participant.hasMicrophoneAccess) {
    throw new Refusal(ErrorReason.MICROPHONE_UNAVAILABLE, 'hasMicrophoneAccess is false.');
  }
  if (stage === 'video' && !participant.hasCameraAccess) {
    throw new Refusal(ErrorReason.CAMERA_UNAVAILABLE, 'hasCameraAccess is false.');
  }
}

/** Resolves to the oldest speakers on `stage` who must leave it to make room for one more. */
async function findDisplacedSpeakers(transaction, refs, stage) {
  const snapshot = await transaction.get(refs.participants.where('stage', '==', stage));
  return snapshot.docs
    .map(speaker => speaker.data())
    .sort((a, b) => b.stageStartedAt.toMillis() - a.stageStartedAt.toMillis())
    .slice(STAGE_CAPACITY[stage] - 1);
}

function removeFromStage(transaction, refs, participantId) {
  transaction.update(refs.participants.doc(participantId), OFF_STAGE);
  transaction.delete(refs.feeds.doc(participantId));
}

/** Resolves to whether a feed may have been cut. */
async function changeStage(transaction, refs, { participantId, stage }, caller) {
  const participantRef = refs.participants.doc(participantId);
  const feedRef = refs.feeds.doc(participantId);
  const [classroom, participant, feed] = await readDocuments(
    transaction,
    refs.classroom,
    participantRef,
    feedRef
  );
  requireSameSchool(classroom, caller);
  const isOwnChoice = isSteppingDown(participant, stage, caller);
  if (!isOwnChoice) requireLead(classroom, caller);
  if (!isInCurrentLesson(participant, classroom)) {
    throw new Refusal(ErrorReason.PARTICIPANT_UNAVAILABLE, 'participantId is not in this lesson.');
  }

  if (participant.stage === stage) return false;
  if (stage === 'none') {
    removeFromStage(transaction, refs, participantId);
    return feed !== undefined;
  }

  requireGrantable(participant, stage);
  const displacedSpeakers = await findDisplacedSpeakers(transaction, refs, stage);
  displacedSpeakers.forEach(speaker => removeFromStage(transaction, refs, speaker.accountId));
  transaction.update(participantRef, {
    stage,
    stageStartedAt: FieldValue.serverTimestamp(),
    needsStageNotice: !isOwnChoice && !participant.handRaised,
    ...LOWERED_HAND,
  });
  const exceedsGrant = stage === 'voice' && feed?.hasVideo;
  if (exceedsGrant) transaction.delete(feedRef);
  return exceedsGrant || displacedSpeakers.length > 0;
}

export const setParticipantStage = {
  schema: z.object({
    roomId: roomIdSchema,
    participantId: idSchema,
    stage: z.enum(Object.keys(STAGE_RANK)),
  }),

  async handle(services, input, caller) {
    const refs = getClassroomRefs(services.firestore, input.roomId);
    const hasCutFeed = await services.firestore.runTransaction(transaction =>
      changeStage(transaction, refs, input, caller)
    );
    if (hasCutFeed) await destroyCutSessions(services, input.roomId);
  },
};
