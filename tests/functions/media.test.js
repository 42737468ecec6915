import { NEGOTIATION_TIMEOUT_MS } from '@chalkbell/functions/src/media/mediaSessions';
import { runSweep } from '@chalkbell/functions/src/tasks/sweep';

import {
  AUTH_TIME,
  breakMediaServer,
  createLiveRoom,
  createOffer,
  disconnect,
  expectRefusal,
  getTimeAgo,
  interleaveMediaServer,
  readAll,
} from './harness.js';

// The failures that these tests cause would fill the output.
jest.mock('firebase-functions/logger');

let room;
let lead;
let student;

beforeEach(async () => {
  room = await createLiveRoom();
  ({ lead, student } = room);
});

async function expectNoMedia() {
  expect(await readAll(room.refs.feeds)).toEqual([]);
  expect(await readAll(room.refs.mediaSessions)).toEqual([]);
  expect(await room.readMediaServerSessions()).toEqual([]);
}

describe.each(['mediaToken', 'publishFeed'])('%s', name => {
  const callAs = visit => room.call(name, visit, { offerSdp: createOffer('audio') });

  test('refuses a replaced session', async () => {
    await room.join(room.teacher, 'lead');
    await expectRefusal(callAs(lead), 'session-replaced');
  });

  test('refuses the current sessionId from another sign-in', async () => {
    await expectRefusal(callAs({ ...lead, authTime: AUTH_TIME + 1 }), 'session-replaced');
  });

  test('refuses a disconnected participant', async () => {
    await disconnect(room, lead);
    await expectRefusal(callAs(lead), 'not-connected');
  });

  test('refuses an account that has not joined', async () => {
    await expectRefusal(
      callAs({ ...(await room.school.addStudent()), sessionId: 'a' }),
      'not-connected'
    );
  });

  test('refuses a participant of a finished lesson', async () => {
    await room.updateParticipant(student, { lessonId: 'earlier', stage: 'video' });
    await expectRefusal(callAs(student), 'not-connected');
  });

  test('refuses a student who waits for the teacher', async () => {
    await room.finishLesson(lead);
    await expectRefusal(callAs(await room.joinStudent()), 'lesson-not-live');
  });

  test('refuses while no media host is reachable', async () => {
    breakMediaServer(room, 'allocateRoom');
    await expectRefusal(callAs(lead), 'media-unavailable');
  });
});

describe('the media room', () => {
  test('is the same for concurrent first callers', async () => {
    const [leadToken, studentToken] = await Promise.all(
      [lead, student].map(visit => room.call('mediaToken', visit))
    );
    expect(leadToken).toEqual({
      lifetimeMs: expect.any(Number),
      mediaRoomId: studentToken.mediaRoomId,
    });
  });

  test('is a new one for the next lesson', async () => {
    const firstToken = await room.call('mediaToken', lead);
    await room.finishLesson(lead);
    const secondToken = await room.call('mediaToken', await room.join(room.teacher, 'lead'));
    expect(secondToken.mediaRoomId).not.toBe(firstToken.mediaRoomId);
  });

  test('is destroyed when it is created after its lesson has finished', async () => {
    interleaveMediaServer(room, 'allocateRoom', () => room.finishLesson(lead));
    await expectRefusal(room.call('mediaToken', student), 'not-connected');

    expect(await readAll(room.firestore.collection('fakeMediaRooms'))).toEqual([
      { isDestroyed: true },
    ]);
    expect(await readAll(room.refs.mediaRooms)).toEqual([]);
  });
});

describe('offers', () => {
  const publishOffer = offerSdp => room.call('publishFeed', lead, { offerSdp });

  test('the lead publishes audio and video', async () => {
    const { feedId, answerSdp } = await room.publish(lead, 'audio', 'video');
    expect(answerSdp).toMatch(/^v=0/);
    expect(await room.readFeed(lead)).toMatchObject({ feedId, hasAudio: true, hasVideo: true });
  });

  test('a voice grant publishes audio', async () => {
    await room.setStage(lead, student, 'voice');
    await room.publish(student, 'audio');
    expect(await room.readFeed(student)).toMatchObject({ hasAudio: true, hasVideo: false });
  });

  test('a simulcast video track is accepted', async () => {
    await publishOffer(
      `${createOffer('video')}a=rid:h send\r\na=rid:l send\r\na=simulcast:send h;l\r\n`
    );
    expect(await room.readFeed(lead)).toMatchObject({ hasAudio: false, hasVideo: true });
  });

  test('a participant off stage is refused', async () => {
    await expectRefusal(room.publish(student, 'audio'), 'not-on-stage');
  });

  test('video on a voice grant is refused', async () => {
    await room.setStage(lead, student, 'voice');
    await expectRefusal(room.publish(student, 'audio', 'video'), 'not-on-stage');
  });

  test.each([
    ['text that is not SDP', 'hello'],
    ['two video tracks', createOffer('video', 'video')],
    ['a data channel', createOffer('audio', 'application')],
    ['a kind in upper case', createOffer('video', 'VIDEO')],
    ['an inactive section', createOffer('audio').replace('sendonly', 'inactive')],
    ['a malformed media line', `${createOffer('audio')}m=video\r\n`],
  ])('an offer with %s is refused', async (_description, offerSdp) => {
    await expectRefusal(publishOffer(offerSdp), 'invalid-offer');
  });
});

describe('media sessions', () => {
  test('a second feed replaces the first', async () => {
    await room.publish(lead, 'audio');
    const { feedId } = await room.publish(lead, 'audio', 'video');
    expect(await room.readMediaServerSessions()).toMatchObject([{ feedId }]);
  });

  test('unpublishFeed cuts the current feed', async () => {
    const { feedId } = await room.publish(lead, 'audio');
    await room.call('unpublishFeed', lead, { feedId });
    await expectNoMedia();
  });

  test.each([{ feedId: 'earlier' }, { sessionId: 'earlier' }])(
    'unpublishFeed ignores %j',
    async overrides => {
      const { feedId } = await room.publish(lead, 'audio');
      await room.call('unpublishFeed', lead, { feedId, ...overrides });
      expect(await room.readFeed(lead)).toMatchObject({ feedId });
    }
  );

  test.each([
    ['media-unavailable', new Error('Request timed out.')],
    ['invalid-offer', Object.assign(new Error('Unsupported codec.'), { isInvalidOffer: true })],
  ])('a negotiation that fails with %s leaves no session', async (reason, error) => {
    breakMediaServer(room, 'publish', error);
    await expectRefusal(room.publish(lead, 'audio'), reason);
    await expectNoMedia();
  });

  test.each([
    ['the grant is removed', () => room.setStage(lead, student, 'none'), 'not-on-stage'],
    ['the grant is reduced', () => room.setStage(lead, student, 'voice'), 'not-on-stage'],
    ['another device joins', () => room.join(student, 'student'), 'session-replaced'],
    ['the lesson finishes', () => room.finishLesson(lead), 'not-connected'],
  ])('no session remains when %s during the negotiation', async (_description, action, reason) => {
    await room.setStage(lead, student, 'video');
    interleaveMediaServer(room, 'publish', action);

    await expectRefusal(room.publish(student, 'audio', 'video'), reason);
    await expectNoMedia();
  });

  test('the sweep destroys a session that was cut while the media server was down', async () => {
    await room.setStage(lead, student, 'voice');
    await room.publish(student, 'audio');
    const restoreMediaServer = breakMediaServer(room, 'destroySession');
    await room.setStage(lead, student, 'none');
    expect(await room.readMediaServerSessions()).toHaveLength(1);

    restoreMediaServer();
    await runSweep(room.services);
    await expectNoMedia();
  });

  test('the sweep destroys the session of a call that crashed during the negotiation', async () => {
    await new Promise(resolve => {
      interleaveMediaServer(room, 'publish', () => new Promise(() => resolve()));
      room.publish(lead, 'audio');
    });
    const [mediaSessionRef] = await room.refs.mediaSessions.listDocuments();
    await mediaSessionRef.update({ createdAt: getTimeAgo(NEGOTIATION_TIMEOUT_MS) });

    await runSweep(room.services);
    await expectNoMedia();
  });

  test('the sweep keeps a session during its negotiation and after it', async () => {
    interleaveMediaServer(room, 'publish', () => runSweep(room.services));
    const { feedId } = await room.publish(lead, 'audio');
    await runSweep(room.services);
    expect(await room.readMediaServerSessions()).toMatchObject([{ feedId }]);
  });
});
