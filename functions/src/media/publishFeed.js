import { randomUUID } from 'node:crypto';

import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { sessionSchema } from '../calls/schemas.js';
import { runBestEffort } from '../concurrency.js';
import { getClassroomRefs } from '../references.js';
import { callMediaServer, readLiveParticipant } from './mediaAccess.js';
import { ensureMediaRoom } from './mediaRooms.js';
import { destroyCutSessions, destroyMediaSession } from './mediaSessions.js';
import { parseOfferedKinds, requireGrant } from './offers.js';

const MAX_OFFER_LENGTH = 100_000;

export const publishFeed = {
  schema: sessionSchema.extend({ offerSdp: z.string().max(MAX_OFFER_LENGTH) }),

  async handle(services, { roomId, sessionId, offerSdp }, caller) {
    const { firestore, mediaServer } = services;
    const refs = getClassroomRefs(firestore, roomId);
    const kinds = parseOfferedKinds(offerSdp);
    const feed = {
      feedId: randomUUID(),
      hasAudio: kinds.includes('audio'),
      hasVideo: kinds.includes('video'),
    };
    const feedRef = refs.feeds.doc(caller.id);
    const mediaSessionRef = refs.mediaSessions.doc(feed.feedId);

    async function readPublisher(reader) {
      const participant = await readLiveParticipant(reader, refs, sessionId, caller);
      requireGrant(participant, kinds);
      return participant;
    }

    // The grant is checked again, because it may have been removed during the negotiation.
    async function commitFeed(transaction) {
      const [previousFeed] = await Promise.all([
        transaction.get(feedRef),
        readPublisher(transaction),
      ]);
      transaction.update(mediaSessionRef, { isPending: false });
      transaction.set(feedRef, { ...feed, publishedAt: FieldValue.serverTimestamp() });
      return previousFeed.exists;
    }

    const { lessonId } = await readPublisher(firestore);
    const room = await ensureMediaRoom(services, { roomId, lessonId });
    const session = await callMediaServer(() => mediaServer.createSession(room));
    await mediaSessionRef.create({
      classroomId: roomId,
      lessonId,
      participantId: caller.id,
      session,
      isPending: true,
      createdAt: Timestamp.now(),
    });

    try {
      const answerSdp = await callMediaServer(() =>
        mediaServer.publish({ room, session, offerSdp, ...feed })
      );
      const hasReplacedFeed = await firestore.runTransaction(commitFeed);
      if (hasReplacedFeed) await destroyCutSessions(services, roomId);
      return { feedId: feed.feedId, answerSdp };
    } catch (error) {
      await runBestEffort(`destroy the media session of feed ${feed.feedId}`, () =>
        destroyMediaSession(services, mediaSessionRef, session)
      );
      throw error;
    }
  },
};
