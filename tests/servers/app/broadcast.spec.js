import { expect } from '@playwright/test';

import { expectPlayback, expectViewerMessage } from '../../e2e/support/broadcast.js';
import { getButton } from '../../e2e/support/locators.js';
import { openPreview, startBroadcast } from '../../support/broadcasts.js';
import {
  expectDecodedFrames,
  getCapture,
  getOpenConnectionCount,
} from '../support/mediaStatistics.js';
import { measureAudioLevel, measureGrain, SOURCE_GRAIN } from '../support/receivedMedia.js';
import { test } from './broadcastFixtures.js';

test('volume 100, 50 and 0 scale the audio that the viewer receives', async ({
  broadcaster,
  viewer,
}) => {
  await getButton(viewer, 'Tap to unmute').click();
  async function measureAtVolume(volume) {
    broadcaster.setVolume(volume);
    // The first measurement includes the change, and the settling of the microphone's gain control.
    await measureAudioLevel(viewer);
    const level = await measureAudioLevel(viewer);
    test.info().annotations.push({ type: `level at volume ${volume}`, description: `${level}` });
    return level;
  }

  const fullLevel = await measureAtVolume(100);
  const halfLevel = await measureAtVolume(50);
  const silentLevel = await measureAtVolume(0);

  expect(fullLevel).toBeGreaterThan(0.05);
  expect(halfLevel / fullLevel).toBeGreaterThan(0.35);
  expect(halfLevel / fullLevel).toBeLessThan(0.7);
  expect(silentLevel).toBeLessThan(0.002);
});

test('the beauty filter smooths the video that the viewer receives', async ({
  broadcaster,
  viewer,
}) => {
  const pollGrain = () => expect.poll(() => measureGrain(viewer));
  // The encoder's first frames are blurred, which must not be taken for the baseline.
  await pollGrain().toBeGreaterThan(SOURCE_GRAIN);
  const grainWithoutFilter = await measureGrain(viewer);

  broadcaster.toggleBeauty();
  await pollGrain().toBeLessThan(0.6 * grainWithoutFilter);
  const description = `${grainWithoutFilter} without, ${await measureGrain(viewer)} with the filter`;
  test.info().annotations.push({ type: 'grain', description });

  broadcaster.toggleBeauty();
  await pollGrain().toBeGreaterThan(SOURCE_GRAIN);
});

test('the preview opens no connection and no Janus session', async ({
  openCaptureDevice,
  janus,
  teacher,
  classroom,
}) => {
  const { page, capture } = await openCaptureDevice();
  const session = await openPreview(teacher, classroom, { capture });
  await session.waitForState(state => state.captureStatus.camera === 'on');

  await expect(page.locator('canvas')).toBeVisible();
  expect(await getOpenConnectionCount(page)).toBe(0);
  expect(await janus.getSessionCount()).toBe(0);
});

test('the page lights a torch, and switching to the front camera turns it off', async ({
  openCaptureDevice,
  teacher,
  classroom,
}) => {
  const { page, capture } = await openCaptureDevice({ hasTorch: true });
  const pollTorch = () => expect.poll(() => page.evaluate(() => window.isTorchOn()));
  const session = await openPreview(teacher, classroom, { capture });
  session.switchCamera();
  await session.waitForState(state => state.controls.hasTorch);
  session.toggleFlash();
  await pollTorch().toBe(true);

  session.switchCamera();
  await pollTorch().toBe(false);
});

test('a switch to a camera without a torch keeps the feed and offers no flash', async ({
  broadcaster,
  viewer,
  janus,
}) => {
  const feedIds = await janus.listFeedIds();
  broadcaster.switchCamera();
  await broadcaster.waitForState(
    ({ captureStatus: { camera, facing } }) => camera === 'on' && facing === 'back'
  );

  await expectDecodedFrames(viewer);
  expect(await janus.listFeedIds()).toEqual(feedIds);
  expect(broadcaster.store.getState().controls.hasTorch).toBe(false);
});

test('the background releases both devices, and returning resumes the stream', async ({
  broadcaster,
  viewer,
}) => {
  broadcaster.setInBackground(true);
  await expect.poll(() => getCapture(broadcaster.page)).toEqual({ audio: false, video: null });
  await expectViewerMessage(viewer, 'The broadcast is paused');

  broadcaster.setInBackground(false);
  await expectPlayback(viewer);
});

test('the stream resumes after the capture page reloads', async ({
  broadcaster,
  viewer,
  janus,
}) => {
  const [oldFeedId] = await janus.listFeedIds();
  await broadcaster.page.reload();

  await broadcaster.waitForState(({ feeds }) => feeds.some(feed => feed.feedId !== oldFeedId));
  await expect.poll(() => janus.listFeedIds()).not.toContain(oldFeedId);
  await expectPlayback(viewer);
});

test("a takeover from the browser preview cuts the former broadcaster's feed", async ({
  broadcaster,
  viewer,
  janus,
  otherTeacher,
  scanInBrowser,
}) => {
  const [oldFeedId] = await janus.listFeedIds();
  const { page } = await scanInBrowser(otherTeacher);
  await getButton(page, 'Take over').tap();
  await getButton(page.getByRole('dialog'), 'Take over').tap();

  await broadcaster.waitForState(state => state.isTakenOver);
  await expect.poll(() => janus.listFeedIds()).toEqual([expect.not.stringContaining(oldFeedId)]);
  await expect.poll(() => getCapture(broadcaster.page)).toEqual({ audio: false, video: null });
  await expectPlayback(viewer);
});

test('a camera that the system mutes leaves the voice until it is unmuted', async ({
  broadcaster,
  viewer,
}) => {
  const setCameraMuted = isMuted =>
    broadcaster.page.evaluate(value => {
      const { track } = window.probe.captures.findLast(entry => entry.track.kind === 'video');
      Object.defineProperty(track, 'muted', { value, configurable: true });
      track.dispatchEvent(new Event(value ? 'mute' : 'unmute'));
    }, isMuted);

  await setCameraMuted(true);
  await expectViewerMessage(viewer, 'Sound only');
  await setCameraMuted(false);
  await expectPlayback(viewer);
});

test('without WebGL, the voice is still broadcast', async ({
  openCaptureDevice,
  teacher,
  classroom,
  viewer,
}) => {
  const { capture } = await openCaptureDevice({ chromiumArguments: ['--disable-3d-apis'] });
  const session = await startBroadcast(teacher, classroom, { capture });
  await expectViewerMessage(viewer, 'Sound only');
  expect(session.store.getState().captureStatus.camera).toBe('failed');
});

test('End destroys the media room', async ({ broadcaster, viewer, janus }) => {
  await broadcaster.leave();
  await expect.poll(() => janus.listRoomIds()).toEqual([]);
  await expectViewerMessage(viewer, 'The broadcast has ended');
});
