import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { expect } from '@playwright/test';

import { LOOPBACK_HOST } from '../../../dev/environment.js';
import { readDocument } from '../../support/index.js';
import { expectAudioEnergy, expectNoPackets } from '../support/mediaStatistics.js';
import { VIDEO, VOICE } from '../support/peer.js';
import { JanusRefusal, sendRawRequest } from '../support/rawClient.js';
import { test as appTest, secrets } from './fixtures.js';

const FUNCTIONS_API_PORT = 8088;

const test = appTest.extend({
  lead: async ({ joinModifiedClient, teacher }, provide) =>
    provide(await joinModifiedClient(teacher)),

  client: async ({ lead: _lead, joinModifiedClient, student }, provide) =>
    provide(await joinModifiedClient(student)),

  /** Stands between the functions and Janus. `onOffer` runs once Janus has accepted an offer. */
  async apiProxy({ janus }, provide) {
    const apiProxy = {};
    const server = http.createServer(async (request, response) => {
      const body = (await readText(request)) || undefined;
      const url = new URL(request.url, janus.host.apiUrl);
      const janusResponse = await fetch(url, { method: request.method, body });
      if (body?.includes('joinandconfigure')) await apiProxy.onOffer();
      response.end(await janusResponse.text());
    });
    await once(server.listen(FUNCTIONS_API_PORT, LOOPBACK_HOST), 'listening');
    await provide(apiProxy);
    server.close();
    server.closeAllConnections();
  },
});

function createJoinRequest({ mediaRoomId, roomToken }, fields) {
  return { request: 'join', room: mediaRoomId, token: roomToken, ...fields };
}

test('publishFeed refuses a student who is off stage', async ({ client, janus }) => {
  expect((await client.getError('publish', VOICE)).message).toBe('not-on-stage');
  expect(await janus.listFeedIds()).toEqual([]);
});

test('Janus refuses a student who bypasses publishFeed', async ({ client }) => {
  const token = await client.issueToken();
  const request = createJoinRequest(token, { ptype: 'publisher' });
  expect(await sendRawRequest(token, request)).toBe(JanusRefusal.UNAUTHORIZED);
});

test('a voice slot cannot send video', async ({ lead, client, student, janus }) => {
  await lead.setStage(student, 'voice');
  expect((await client.getError('publish', VIDEO)).message).toBe('not-on-stage');
  expect(await janus.listFeedIds()).toEqual([]);
});

test("a student on stage cannot take the teacher's feed id", async ({ lead, client, student }) => {
  await lead.call('publish', VOICE);
  const { feedId } = lead.feed;
  await lead.setStage(student, 'voice');
  // With the id free in Janus, only the missing publisher token stands in the way.
  await lead.call('unpublish');

  const token = await client.issueToken();
  const request = createJoinRequest(token, { ptype: 'publisher', id: feedId });
  expect(await sendRawRequest(token, request)).toBe(JanusRefusal.UNAUTHORIZED);
});

test('a student cannot subscribe to another classroom', async ({
  client,
  joinModifiedClient,
  school,
  otherTeacher,
}) => {
  const otherClassroom = await school.addClassroom({ owner: otherTeacher });
  const otherLead = await joinModifiedClient(otherTeacher, otherClassroom);
  await otherLead.call('publish', VOICE);
  const subscription = { ptype: 'subscriber', streams: [{ feed: otherLead.feed.feedId }] };
  const otherToken = await otherLead.issueToken();
  await expect
    .poll(() => sendRawRequest(otherToken, createJoinRequest(otherToken, subscription)))
    .toMatchObject({ videoroom: 'attached' });

  const token = await client.issueToken();
  const ownRoomRequest = createJoinRequest(token, subscription);
  const otherRoomRequest = { ...ownRoomRequest, room: otherToken.mediaRoomId };
  expect(await sendRawRequest(token, otherRoomRequest)).toBe(JanusRefusal.UNAUTHORIZED);
  expect(await sendRawRequest(token, ownRoomRequest)).toBe(JanusRefusal.NO_SUCH_FEED);
});

test('the server cuts a student who keeps sending off stage', async ({ lead, client, student }) => {
  await lead.setStage(student, 'voice');
  await client.call('publish', VOICE);
  await lead.call('setFeeds', [client.feed]);
  await expectAudioEnergy(lead.page);

  await lead.setStage(student, 'none');

  await expectNoPackets(lead.page, 'audio');
  expect(await client.call('getCapture')).toEqual({ audio: true, video: null });
});

test('the server cuts a student who is removed before the handshake', async ({
  lead,
  client,
  student,
  janus,
}) => {
  await lead.setStage(student, 'voice');
  client.beforeAnswer = () => lead.setStage(student, 'none');
  await client.call('publish', VOICE);
  await expect.poll(janus.listFeedIds).toEqual([]);
});

test.describe('with the functions behind a proxy', () => {
  test.use({ janusOptions: { secrets, ports: { api: 8089, admin: 7088, socket: 8188 } } });

  test('the server cuts a student who is removed while it negotiates with Janus', async ({
    apiProxy,
    lead,
    client,
    student,
    classroom,
    janus,
  }) => {
    await lead.setStage(student, 'voice');
    apiProxy.onOffer = async () => {
      await expect.poll(janus.listFeedIds).toHaveLength(1);
      await lead.setStage(student, 'none');
    };

    expect((await client.getError('publish', VOICE)).message).toBe('not-on-stage');

    await expect.poll(janus.listFeedIds).toEqual([]);
    expect(
      await readDocument(`classrooms/${classroom.roomId}/feeds/${student.id}`)
    ).toBeUndefined();
  });
});
