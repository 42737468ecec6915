import { expect } from '@playwright/test';

import { NO_CAPTURE, VIDEO, VOICE } from '../support/peer.js';
import { test } from './fixtures.js';

const SPEAKING_LEVEL = 0.02;
const TEACHER_TRACKS = ['teacher/audio', 'teacher/video'];

for (const implementation of ['fake', 'janus']) {
  test.describe(`LiveMedia contract (${implementation})`, () => {
    test.use({ implementation });

    test('join rejects a missing token', async ({ openPeer }) => {
      const peer = await openPeer('student');
      const error = await peer.getError('join', 'K7M29QXD', null);
      expect(error.reason).toBe('media-unavailable');
    });

    test('join rejects a token that the server did not issue', async ({ openPeer }) => {
      const peer = await openPeer('student');
      const { socketUrl } = await peer.issueToken();
      const error = await peer.getError('join', 'K7M29QXD', { socketUrl, sessionToken: 'wrong' });
      expect(error.reason).toBe('media-unavailable');
    });

    test('join reports a good connection', async ({ joinPeer }) => {
      const peer = await joinPeer('student');
      expect(await peer.getState('quality')).toBe('good');
    });

    test('receives the tracks of each feed until it is removed', async ({ joinPeer }) => {
      const teacher = await joinPeer('teacher', { publication: VIDEO });
      const speaker = await joinPeer('speaker', { publication: VOICE });
      const student = await joinPeer('student', { feeds: [teacher.feed, speaker.feed] });
      await student.pollState('remoteTracks').toEqual(['speaker/audio', ...TEACHER_TRACKS]);

      await student.call('setFeeds', [speaker.feed]);
      expect(await student.getState('remoteTracks')).toEqual(['speaker/audio']);
    });

    test('gives no track that is muted or has its camera off', async ({ joinPeer }) => {
      const teacher = await joinPeer('teacher', { publication: VIDEO });
      const student = await joinPeer('student', { feeds: [{ ...teacher.feed, isMuted: true }] });
      await student.pollState('remoteTracks').toEqual(['teacher/video']);

      await student.call('setFeeds', [{ ...teacher.feed, isCameraOff: true }]);
      expect(await student.getState('remoteTracks')).toEqual(['teacher/audio']);
    });

    test('reports who is speaking', async ({ joinPeer }) => {
      const speaker = await joinPeer('speaker', { publication: VOICE });
      const student = await joinPeer('student', { feeds: [speaker.feed] });
      await speaker.pollState('localLevel').toBeGreaterThan(SPEAKING_LEVEL);
      await expect
        .poll(async () => (await student.getState('remoteLevels')).speaker ?? 0)
        .toBeGreaterThan(SPEAKING_LEVEL);
    });

    test('keeps the feeds across leave and join', async ({ joinPeer }) => {
      const speaker = await joinPeer('speaker', { publication: VOICE });
      const student = await joinPeer('student', { feeds: [speaker.feed] });
      await student.pollState('remoteTracks').toEqual(['speaker/audio']);
      await student.call('leave');
      expect(await student.getState('remoteTracks')).toEqual([]);

      await student.join();
      await student.pollState('remoteTracks').toEqual(['speaker/audio']);
    });

    for (const [change, expectedCapture] of [
      [{ facing: 'back' }, { audio: true, video: 'back' }],
      [{ isMuted: true }, { audio: false, video: 'front' }],
      [{ isCameraOff: true }, { audio: true, video: null }],
    ]) {
      test(`${JSON.stringify(change)} changes the capture and keeps the feed`, async ({
        joinPeer,
      }) => {
        const teacher = await joinPeer('teacher', { publication: VIDEO });
        const { feedId } = teacher.feed;
        await teacher.call('publish', { ...VIDEO, ...change });
        expect(await teacher.call('getCapture')).toEqual(expectedCapture);
        expect(teacher.feed.feedId).toBe(feedId);
      });
    }

    test('changing from video to voice replaces the feed', async ({ joinPeer }) => {
      const student = await joinPeer('student', { publication: VIDEO });
      await student.call('publish', VOICE);
      expect(student.feed).toMatchObject({ hasAudio: true, hasVideo: false });
      expect(await student.call('getCapture')).toEqual({ audio: true, video: null });
    });

    test('the preview opens the camera without a feed', async ({ joinPeer }) => {
      const student = await joinPeer('student');
      await student.call('setPreviewEnabled', true);
      expect(await student.getState('hasLocalVideo')).toBe(true);
      expect(student.feed).toBeNull();
    });

    test('a failed camera leaves the microphone closed', async ({ joinPeer }) => {
      const student = await joinPeer('student');
      await student.call('setDeviceAvailable', 'video', false);
      const error = await student.getError('publish', VIDEO);
      expect(error).toMatchObject({ reason: 'capture-failed', details: { kind: 'video' } });
      await expect.poll(() => student.call('getCapture')).toEqual(NO_CAPTURE);
    });

    for (const exitName of ['unpublish', 'leave']) {
      test(`${exitName} stops every track and cuts the feed`, async ({ joinPeer }) => {
        const teacher = await joinPeer('teacher', { publication: VIDEO });
        await teacher.call(exitName);
        expect(await teacher.call('getCapture')).toEqual(NO_CAPTURE);
        expect(await teacher.getState('hasLocalVideo')).toBe(false);
        await expect.poll(() => teacher.feed).toBeNull();
      });

      test(`${exitName} during negotiation stops every track`, async ({ joinPeer, janus }) => {
        const teacher = await joinPeer('teacher');
        let captureAfterExit;
        teacher.beforeAnswer = async () => {
          await teacher.call(exitName);
          captureAfterExit = await teacher.call('getCapture');
        };
        await teacher.call('publish', VIDEO);
        await expect.poll(() => captureAfterExit).toEqual(NO_CAPTURE);
        await expect.poll(janus.listFeedIds).toEqual([]);
      });
    }
  });
}
