import { expect } from '@playwright/test';

import {
  expectAudioEnergy,
  expectDecodedFrames,
  expectNoPackets,
  getFrameHeight,
  getStats,
  measureInboundRates,
} from '../support/mediaStatistics.js';
import { clearPacketFilter, dropUdpPackets } from '../support/network.js';
import { VIDEO, VOICE } from '../support/peer.js';
import { test } from './fixtures.js';

// The sender's bandwidth estimate and the layer policy both rise step by step.
const ADAPTATION = { timeout: 60_000 };

async function getMediaPort(peer) {
  const [candidate] = await peer.page.evaluate(() => window.probe.getSelectedCandidates());
  return candidate.port;
}

test('the layer follows the tile size', async ({ joinPeer }) => {
  const teacher = await joinPeer('teacher', { publication: VIDEO });
  const student = await joinPeer('student', { feeds: [{ ...teacher.feed, videoSize: 'large' }] });
  await expect.poll(() => getFrameHeight(student.page), ADAPTATION).toBe(720);

  await student.call('setFeeds', [{ ...teacher.feed, videoSize: 'small' }]);
  await expect.poll(() => getFrameHeight(student.page)).toBe(180);
});

test('a small tile with speech takes less than 250 kbit/s', async ({ joinPeer }) => {
  const teacher = await joinPeer('teacher', { publication: VIDEO });
  const student = await joinPeer('student', { feeds: [teacher.feed] });
  await expect.poll(() => getFrameHeight(student.page)).toBe(180);

  const rates = await measureInboundRates(student.page, 4_000);
  process.stdout.write(`Small tile: ${JSON.stringify(rates)}\n`);
  expect(rates.framesPerSecond).toBeGreaterThan(0);
  expect(rates.videoKbps + rates.audioKbps).toBeLessThan(250);
  expect(rates.audioPayloadKbps).toBeLessThan(28);
});

test('speech is sent as Opus with DTX and FEC', async ({ joinPeer }) => {
  const speaker = await joinPeer('speaker', { publication: VOICE });
  await expect
    .poll(() => getStats(speaker.page, 'codec'))
    .toMatchObject([
      {
        mimeType: 'audio/opus',
        sdpFmtpLine: expect.stringMatching(/^(?=.*usedtx=1)(?=.*useinbandfec=1)/),
      },
    ]);
});

test('a weak downlink loses its video, keeps its audio and lowers nobody else', async ({
  joinPeer,
}) => {
  const teacher = await joinPeer('teacher', { publication: VIDEO });
  const feeds = [{ ...teacher.feed, videoSize: 'large' }];
  const strongPeer = await joinPeer('strong', { feeds });
  const weakPeer = await joinPeer('weak', { feeds });
  await expect.poll(() => getFrameHeight(strongPeer.page), ADAPTATION).toBe(720);
  await expectDecodedFrames(weakPeer.page);

  await test.step('at 72 kbit/s only audio fits', async () => {
    await dropUdpPackets(`dport ${await getMediaPort(weakPeer)} limit rate over 9000 bytes/second`);
    await weakPeer.pollState('remoteTracks', ADAPTATION).toEqual(['teacher/audio']);
    await expectNoPackets(weakPeer.page, 'video');
    await expectAudioEnergy(weakPeer.page);
    expect(await weakPeer.getState('quality')).toBe('weak');
    expect(await strongPeer.getState('quality')).toBe('good');
    expect(await getFrameHeight(strongPeer.page)).toBe(720);
  });

  await test.step('video returns with the bandwidth', async () => {
    await clearPacketFilter();
    await weakPeer.pollState('quality', ADAPTATION).toBe('good');
    await expectDecodedFrames(weakPeer.page);
    expect(await weakPeer.getState('lossMessages')).toEqual([]);
  });
});

test("a speaker's weak uplink is reported to that speaker only", async ({ joinPeer }) => {
  const teacher = await joinPeer('teacher', { publication: VIDEO });
  const speaker = await joinPeer('speaker', { publication: VOICE });
  const student = await joinPeer('student', { feeds: [teacher.feed, speaker.feed] });
  await student.pollState('remoteTracks').toHaveLength(3);

  await dropUdpPackets(`sport ${await getMediaPort(speaker)} numgen random mod 100 < 25`);
  await speaker.pollState('quality').toBe('weak');
  // 50 lost packets span two of the student's quality samples.
  await expect
    .poll(async () => {
      const entries = await getStats(student.page, 'inbound-rtp', 'audio');
      return Math.max(...entries.map(entry => entry.packetsLost));
    })
    .toBeGreaterThan(50);
  expect(await student.getState('quality')).toBe('good');
});
