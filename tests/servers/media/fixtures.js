import { randomUUID } from 'node:crypto';

import { createJanusMediaServer } from '@chalkbell/functions/src/janus/janusMediaServer';

import { serverTest } from '../support/fixtures.js';
import { getOfferedKinds } from '../support/peer.js';

// The fake LiveMedia needs no server. The functions' fake MediaServer would need Firestore.
const EMPTY_MEDIA_SERVER = {
  allocateRoom: async () => ({ id: 'room' }),
  issueToken: async ({ room }) => ({ lifetimeMs: 60_000, mediaRoomId: room.id }),
  createSession: async () => ({}),
  publish: async () => 'v=0',
  destroySession: async () => {},
};

/** The media callables without Firestore or stage grants. */
function createDirectServer({ mediaServer, room, participantId }) {
  const sessionsByFeedId = new Map();

  async function publishFeed(offerSdp) {
    const feedId = randomUUID();
    const session = await mediaServer.createSession(room);
    sessionsByFeedId.set(feedId, session);
    const input = { room, session, feedId, offerSdp, ...getOfferedKinds(offerSdp) };
    return { feedId, answerSdp: await mediaServer.publish(input) };
  }

  return {
    issueToken: () => mediaServer.issueToken({ room, participantId }),
    publishFeed,
    unpublishFeed: feedId => mediaServer.destroySession(sessionsByFeedId.get(feedId)),
  };
}

export const test = serverTest.extend({
  implementation: ['janus', { option: true }],
  tokenLifetimeMs: [undefined, { option: true }],
  turnUrl: [undefined, { option: true }],

  mediaServer: async ({ implementation, janus, tokenLifetimeMs, turnUrl }, provide) => {
    const hosts = [{ ...janus.host, turnUrls: turnUrl ? [turnUrl] : [] }];
    const settings = { hosts, secrets: janus.secrets, tokenLifetimeMs };
    await provide(
      implementation === 'janus' ? createJanusMediaServer(settings) : EMPTY_MEDIA_SERVER
    );
  },

  room: async ({ mediaServer }, provide) => provide(await mediaServer.allocateRoom()),

  /** `openPeer(participantId, overrides)` resolves to a peer that has not joined. */
  openPeer: ({ openPeerPage, implementation, mediaServer, room }, provide) =>
    provide((participantId, overrides) => {
      const server = createDirectServer({ mediaServer, room, participantId, ...overrides });
      return openPeerPage({ implementation, participantId, server });
    }),

  /** `joinPeer(participantId, {publication, feeds})` resolves to a peer that has joined. */
  joinPeer: async ({ openPeer }, provide) => {
    await provide(async (participantId, { publication, feeds, ...overrides } = {}) => {
      const peer = await openPeer(participantId, overrides);
      if (feeds) await peer.call('setFeeds', feeds);
      await peer.join();
      if (publication) await peer.call('publish', publication);
      return peer;
    });
  },
});
