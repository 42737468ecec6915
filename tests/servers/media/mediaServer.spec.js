import { createJanusMediaServer } from '@chalkbell/functions/src/janus/janusMediaServer';
import { expect } from '@playwright/test';

import { startTestJanus } from '../support/janus.js';
import { expectAudioEnergy, expectNoPackets } from '../support/mediaStatistics.js';
import { VIDEO, VOICE } from '../support/peer.js';
import { JanusRefusal, sendRawRequest } from '../support/rawClient.js';
import { test as mediaTest } from './fixtures.js';

const test = mediaTest.extend({
  token: async ({ mediaServer, room }, provide) =>
    provide(await mediaServer.issueToken({ room, participantId: 'student' })),

  secondJanus: async ({ janus }, provide) => {
    const ports = { api: 8089, admin: 7089, socket: 8189 };
    const secondJanus = await startTestJanus({ ports, secrets: janus.secrets });
    await provide(secondJanus);
    await secondJanus.kill();
  },

  twoHostServer: async ({ janus, secondJanus }, provide) =>
    provide(
      createJanusMediaServer({ hosts: [janus.host, secondJanus.host], secrets: janus.secrets })
    ),
});

// With two hosts, 40 random choices all miss one of them once in 2^39 runs.
function allocateRooms(mediaServer) {
  return Promise.all(Array.from({ length: 40 }, () => mediaServer.allocateRoom()));
}

test.describe("a participant's token", () => {
  test('cannot create a room', async ({ token }) => {
    const request = { request: 'create', room: 'own', admin_key: token.roomToken };
    expect(await sendRawRequest(token, request)).toBe(JanusRefusal.UNAUTHORIZED);
  });

  test('cannot destroy its room', async ({ token }) => {
    const request = { request: 'destroy', room: token.mediaRoomId, secret: token.roomToken };
    expect(await sendRawRequest(token, request)).toBe(JanusRefusal.UNAUTHORIZED);
  });

  test('cannot list the rooms', async ({ token }) => {
    expect(await sendRawRequest(token, { request: 'list' })).toMatchObject({ list: [] });
  });
});

test('publish refuses an offer that Janus cannot parse', async ({ mediaServer, room }) => {
  const session = await mediaServer.createSession(room);
  const publishing = mediaServer.publish({ room, session, feedId: 'feed', offerSdp: 'text' });
  await expect(publishing).rejects.toMatchObject({ isInvalidOffer: true });
});

test('publish refuses video beyond the granted kinds', async ({ joinPeer, mediaServer }) => {
  const publish = input => mediaServer.publish({ ...input, hasVideo: false });
  const speaker = await joinPeer('speaker', { mediaServer: { ...mediaServer, publish } });
  const error = await speaker.getError('publish', VIDEO);
  expect(error.message).toContain('The offer has [audio,video], expected [audio].');
});

test('a published session outlives the session timeout, and an empty one does not', async ({
  joinPeer,
  janus,
  mediaServer,
  room,
}) => {
  const speaker = await joinPeer('speaker', { publication: VOICE });
  await mediaServer.createSession(room);
  await janus.setSessionTimeout(1);
  await expect.poll(janus.getSessionCount).toBe(1);
  expect(await janus.listFeedIds()).toEqual([speaker.feed.feedId]);
});

test('destroyRoom ends the media of a subscriber that stays', async ({
  joinPeer,
  mediaServer,
  room,
}) => {
  const speaker = await joinPeer('speaker', { publication: VOICE });
  const student = await joinPeer('student', { feeds: [speaker.feed] });
  await expectAudioEnergy(student.page);
  await mediaServer.destroyRoom(room);
  await expectNoPackets(student.page, 'audio');
});

test('destroying succeeds for a session and a room that a restart removed', async ({
  janus,
  mediaServer,
  room,
}) => {
  const session = await mediaServer.createSession(room);
  await janus.kill();
  await expect(mediaServer.destroySession(session)).rejects.toThrow();
  await janus.restart();
  await expect(mediaServer.destroySession(session)).resolves.toBeUndefined();
  await expect(mediaServer.destroyRoom(room)).resolves.toBeUndefined();
});

test.describe('with two hosts', () => {
  test('rooms are spread over both', async ({ twoHostServer }) => {
    const rooms = await allocateRooms(twoHostServer);
    expect(new Set(rooms.map(room => room.hostName)).size).toBe(2);
  });

  test('a room gets the reachable host and carries its media there', async ({
    twoHostServer: mediaServer,
    janus,
    secondJanus,
    joinPeer,
  }) => {
    await janus.kill();
    const rooms = await allocateRooms(mediaServer);
    expect(rooms.filter(room => room.hostName !== secondJanus.host.name)).toEqual([]);

    const [room] = rooms;
    const speaker = await joinPeer('speaker', { mediaServer, room, publication: VOICE });
    const student = await joinPeer('student', { mediaServer, room, feeds: [speaker.feed] });
    await expectAudioEnergy(student.page);
  });

  test('allocateRoom rejects when neither is reachable', async ({
    twoHostServer,
    janus,
    secondJanus,
  }) => {
    await Promise.all([janus.kill(), secondJanus.kill()]);
    await expect(twoHostServer.allocateRoom()).rejects.toThrow('None of the 2 Janus hosts');
  });
});
