import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { idSchema, sessionSchema } from '../calls/schemas.js';
import { isInCurrentLesson } from '../classrooms/access.js';
import { runBestEffort } from '../concurrency.js';
import { closeConnectedInterval } from '../lessons/attendance.js';
import { assignLessonLead } from '../lessons/lessonLifecycle.js';
import { destroyCutSessions } from '../media/mediaSessions.js';
import { getClassroomRefs } from '../references.js';
import { readLessonTimes, readPresence } from './disconnect.js';
import { isHeartbeatStale } from './heartbeats.js';
import {
  isSameVisit,
  requireCapacity,
  requireClassRole,
  requireJoinable,
  requireMode,
  requireResumable,
} from './joinChecks.js';
import { demoteLead, NO_LEAD, readOtherLead } from './lead.js';
import { INITIAL_DEVICE_FIELDS, LOWERED_HAND, OFF_STAGE } from './participantFields.js';
import { ensurePresenceCheck } from './presenceChecks.js';

/** Resolves to the new `connectedAt`. An interval that does not continue is closed first. */
async function openConnectedInterval(transaction, refs, presence) {
  const { classroom, participant, heartbeat } = presence;
  if (!participant?.connected) return Timestamp.now();

  const isContinuous =
    isInCurrentLesson(participant, classroom) && heartbeat && !isHeartbeatStale(heartbeat);
  if (isContinuous) return participant.connectedAt;

  const lesson = await readLessonTimes(transaction, refs, presence);
  closeConnectedInterval(transaction, refs, { ...presence, lesson });
  return Timestamp.now();
}

async function resumeVisit(transaction, refs, presence) {
  const { accountId, classRole, lessonId } = presence.participant;
  const connectedAt = await openConnectedInterval(transaction, refs, presence);
  transaction.update(refs.participants.doc(accountId), { connected: true, connectedAt });
  return { lessonId, classRole, hasFeed: presence.feed !== undefined, hasCutFeed: false };
}

async function startVisit(transaction, refs, presence, { input, caller }) {
  const { classroom } = presence;
  const { roomId, sessionId, classRole, shouldReplaceLead } = input;
  requireClassRole(classRole, caller);

  const isLead = classRole === 'lead';
  const formerLead = isLead ? await readOtherLead(transaction, refs, classroom, caller) : undefined;
  const connectedAt = await openConnectedInterval(transaction, refs, presence);

  if (formerLead) demoteLead(transaction, refs, formerLead, shouldReplaceLead);
  if (isLead) {
    assignLessonLead(transaction, refs, classroom, caller.id);
  } else if (classroom.leadTeacherId === caller.id) {
    transaction.update(refs.classroom, NO_LEAD);
  }
  if (presence.feed) transaction.delete(refs.feeds.doc(caller.id));

  transaction.set(refs.participants.doc(caller.id), {
    classroomId: roomId,
    accountId: caller.id,
    displayName: caller.displayName,
    lessonId: classroom.lessonId,
    joinedAt: FieldValue.serverTimestamp(),
    classRole,
    connected: true,
    connectedAt,
    sessionId,
    authTime: caller.authTime,
    writeDeadline: null,
    ...LOWERED_HAND,
    ...OFF_STAGE,
    ...INITIAL_DEVICE_FIELDS,
  });
  const hasCutFeed = Boolean(presence.feed || formerLead);
  return { lessonId: classroom.lessonId, classRole, hasFeed: false, hasCutFeed };
}

async function join(transaction, refs, input, caller) {
  const { sessionId, resumeLessonId } = input;
  // Counted outside the transaction: inside, it would serialize a whole class's joins.
  const [presence, countSnapshot] = await Promise.all([
    readPresence(transaction, refs, caller.id),
    refs.participants.where('connected', '==', true).count().get(),
  ]);
  requireJoinable(presence.classroom, caller);
  if (resumeLessonId) requireResumable(presence, input, caller);
  else requireMode(presence.classroom, input);
  requireCapacity(presence, countSnapshot.data().count, caller);

  // A first join that is retried after a lost response must not take the lead a second time.
  const visit = isSameVisit(presence, sessionId, caller)
    ? await resumeVisit(transaction, refs, presence)
    : await startVisit(transaction, refs, presence, { input, caller });

  transaction.set(refs.heartbeats.doc(caller.id), {
    sessionId,
    lastSeenAt: FieldValue.serverTimestamp(),
  });
  return visit;
}

export const joinClassroom = {
  schema: z.union([
    sessionSchema.extend({ resumeLessonId: idSchema }),
    sessionSchema.extend({
      classRole: z.enum(['lead', 'observer', 'student']),
      mode: z.enum(['interactive', 'broadcast']).nullish(),
      shouldReplaceLead: z.boolean().nullish(),
      resumeLessonId: z.null().optional(),
    }),
  ]),

  async handle(services, input, caller) {
    const { roomId } = input;
    const refs = getClassroomRefs(services.firestore, roomId);
    const { hasCutFeed, ...visit } = await services.firestore.runTransaction(transaction =>
      join(transaction, refs, input, caller)
    );

    await Promise.all([
      runBestEffort(`start presence checks in ${roomId}`, () =>
        ensurePresenceCheck(services, roomId)
      ),
      hasCutFeed && destroyCutSessions(services, roomId),
    ]);
    return { ...visit, serverTimeMs: Date.now() };
  },
};
