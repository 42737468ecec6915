import { expect } from '@playwright/test';

import {
  expectAudioEnergy,
  expectDecodedFrames,
  expectNoPackets,
  getOpenConnectionCount,
  getStats,
} from '../support/mediaStatistics.js';
import { dropUdpPackets } from '../support/network.js';
import { NO_CAPTURE, VIDEO, VOICE } from '../support/peer.js';
import { test } from './fixtures.js';

test('a feed that Janus lacks neither blocks the others nor loses the link', async ({
  joinPeer,
}) => {
  const speaker = await joinPeer('speaker', { publication: VOICE });
  const staleFeed = { ...speaker.feed, feedId: 'stale', participantId: 'teacher' };
  const student = await joinPeer('student', { feeds: [staleFeed, speaker.feed] });
  await expectAudioEnergy(student.page);
  expect(await student.getState('remoteTracks')).toEqual(['speaker/audio']);
  expect(await student.getState('lossMessages')).toEqual([]);
});

test('a feed is received once its handshake completes', async ({ joinPeer }) => {
  const student = await joinPeer('student');
  const speaker = await joinPeer('speaker');
  speaker.beforeAnswer = feed => student.call('setFeeds', [feed]);
  await speaker.call('publish', VOICE);
  await expectAudioEnergy(student.page);
});

test('a new speaker is decoded on the mid of the previous one', async ({ joinPeer }) => {
  const first = await joinPeer('first', { publication: VIDEO });
  const student = await joinPeer('student', { feeds: [first.feed] });
  await expectDecodedFrames(student.page);
  await first.call('unpublish');
  await student.call('setFeeds', []);

  const second = await joinPeer('second', { publication: VIDEO });
  await student.call('setFeeds', [second.feed]);
  await student.pollState('remoteTracks').toEqual(['second/audio', 'second/video']);
  await expectDecodedFrames(student.page);
  await expectAudioEnergy(student.page);
  expect(await getStats(student.page, 'inbound-rtp', 'video')).toHaveLength(1);
});

test('a removed feed is no longer sent', async ({ joinPeer }) => {
  const speaker = await joinPeer('speaker', { publication: VOICE });
  const student = await joinPeer('student', { feeds: [speaker.feed] });
  await expectAudioEnergy(student.page);
  await student.call('setFeeds', []);
  await expectNoPackets(student.page, 'audio');
});

test('frames continue on the same feed after a camera switch', async ({ joinPeer }) => {
  const teacher = await joinPeer('teacher', { publication: VIDEO });
  const student = await joinPeer('student', { feeds: [teacher.feed] });
  await expectDecodedFrames(student.page);
  await teacher.call('publish', { ...VIDEO, facing: 'back' });
  await expectDecodedFrames(student.page);
});

test('mute and camera off send nothing until they are turned off', async ({ joinPeer }) => {
  const publication = { ...VIDEO, isMuted: true, isCameraOff: true };
  const teacher = await joinPeer('teacher', { publication });
  const student = await joinPeer('student', { feeds: [teacher.feed] });
  await student.pollState('remoteTracks').toHaveLength(2);

  for (const nextPublication of [VIDEO, publication, VIDEO]) {
    await teacher.call('publish', nextPublication);
    if (nextPublication.isMuted) {
      await Promise.all(['audio', 'video'].map(kind => expectNoPackets(student.page, kind)));
    } else {
      await Promise.all([expectDecodedFrames(student.page), expectAudioEnergy(student.page)]);
    }
  }
});

test('a capture that resolves after leave is stopped', async ({ joinPeer }) => {
  const teacher = await joinPeer('teacher');
  await teacher.page.evaluate(() => {
    window.probe.captureGate = new Promise(resolve => Object.assign(window, { openGate: resolve }));
  });
  const publishing = teacher.call('publish', VIDEO);
  await expect.poll(() => teacher.call('getCapture')).toEqual({ audio: true, video: 'front' });

  await teacher.call('leave');
  await teacher.page.evaluate(() => window.openGate());
  await publishing;
  expect(await teacher.call('getCapture')).toEqual(NO_CAPTURE);
  expect(teacher.feed).toBeNull();
});

test('leave closes every connection and Janus session', async ({ joinPeer, janus }) => {
  const teacher = await joinPeer('teacher', { publication: VOICE });
  const speaker = await joinPeer('speaker', { publication: VOICE, feeds: [teacher.feed] });
  await expectAudioEnergy(speaker.page);
  await Promise.all([teacher.call('leave'), speaker.call('leave')]);
  expect(await getOpenConnectionCount(speaker.page)).toBe(0);
  await expect.poll(janus.getSessionCount).toBe(0);
});

test('a killed Janus is reported once as a lost link', async ({ joinPeer, janus }) => {
  const teacher = await joinPeer('teacher', { publication: VOICE });
  await janus.kill();
  await teacher.pollState('lossMessages').toHaveLength(1);
});

test('a device that ends is reported as a lost link', async ({ joinPeer }) => {
  const speaker = await joinPeer('speaker', { publication: VOICE });
  await speaker.page.evaluate(() =>
    window.probe.captures[0].track.dispatchEvent(new Event('ended'))
  );
  expect(await speaker.getState('lossMessages')).toEqual(['The audio track ended.']);
});

test('media that stops while the socket lives is reported as a lost link', async ({ joinPeer }) => {
  const speaker = await joinPeer('speaker', { publication: VOICE });
  const student = await joinPeer('student', { feeds: [speaker.feed] });
  await expectAudioEnergy(student.page);
  await dropUdpPackets('dport > 0');
  await speaker.pollState('lossMessages').toEqual([expect.stringContaining('connectionState')]);
  await student.pollState('lossMessages').toEqual([expect.stringContaining('connectionState')]);
});

test.describe('with tokens that last 2 s', () => {
  test.use({ tokenLifetimeMs: 2_000 });

  test('only a link with a renewed token can still subscribe', async ({ joinPeer, openPeer }) => {
    const expiredPeer = await joinPeer('expired');
    const renewedPeer = await joinPeer('renewed');
    const speaker = await openPeer('speaker');
    const token = await speaker.issueToken();
    await expect.poll(() => speaker.getError('join', 'K7M29QXD', token)).toBeDefined();

    await speaker.join();
    await speaker.call('publish', VOICE);
    await renewedPeer.call('renewToken', await renewedPeer.issueToken());
    await Promise.all(
      [renewedPeer, expiredPeer].map(peer => peer.call('setFeeds', [speaker.feed]))
    );
    await expectAudioEnergy(renewedPeer.page);
    await expiredPeer.pollState('lossMessages').toEqual([expect.stringContaining('403')]);
  });
});
