import path from 'node:path';

import { CAPTURE_PAGE_PATH, RECEIVER_NAME } from '@chalkbell/client/broadcast/capture/capturePage';
import { createViewerPath } from '@chalkbell/client/broadcast/viewer/viewerPath';
import { expect } from '@playwright/test';

import {
  BROADCAST_FIXTURES,
  expectPlayback,
  expectViewerMessage,
} from '../../e2e/support/broadcast.js';
import { getButton } from '../../e2e/support/locators.js';
import { submitSignIn, WEBSITE_FIXTURES } from '../../e2e/support/website.js';
import { openPreview, startBroadcast } from '../../support/broadcasts.js';
import { hostCapturePage, serveCapturePage } from '../support/capturePage.js';
import {
  expectDecodedFrames,
  getCapture,
  getOpenConnectionCount,
} from '../support/mediaStatistics.js';
import {
  createGrainPixels,
  measureAudioLevel,
  measureGrain,
  SOURCE_GRAIN,
} from '../support/receivedMedia.js';
import { installWebRtcProbe } from '../support/webRtcProbe.js';
import { test as appTest } from './fixtures.js';

const test = appTest.extend({
  ...WEBSITE_FIXTURES,
  ...BROADCAST_FIXTURES,

  captureOrigin: [
    async ({ workerDirectory }, provide) => {
      const server = await serveCapturePage(path.join(workerDirectory, 'capture'));
      await provide(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** A device that hosts the production capture page, with grain on its camera and a voice. */
  openCaptureDevice: ({ janus: _janus, openDevice, captureOrigin, speechArgument }, provide) =>
    provide(async options => {
      const device = await openDevice({ url: 'about:blank', chromiumArguments: [speechArgument] });
      await device.camera.showPicture(createGrainPixels());
      return { ...device, capture: await hostCapturePage(device.page, captureOrigin, options) };
    }),

  /** The website's viewer, with `window.probe`. */
  async viewer({ janus: _janus, openWebsite, classroom, student }, provide) {
    const { page } = await openWebsite({ path: 'about:blank' });
    await page.addInitScript(installWebRtcProbe);
    await page.goto(createViewerPath(classroom.roomId));
    await submitSignIn(page, student);
    await provide(page);
  },

  /** The teacher's session and capture page, once the viewer plays the broadcast. */
  async broadcaster({ openCaptureDevice, teacher, classroom, viewer }, provide) {
    const { page, capture } = await openCaptureDevice();
    const session = await startBroadcast(teacher, classroom, { capture });
    await expectPlayback(viewer);
    await provide({ ...session, page });
    await session.leave();
  },
});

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

test('End destroys the media room', async ({ broadcaster, viewer, janus }) => {
  await broadcaster.leave();
  await expect.poll(() => janus.listRoomIds()).toEqual([]);
  await expectViewerMessage(viewer, 'The broadcast has ended');
});

test.describe('the capture page', () => {
  const COMMAND = JSON.stringify({
    method: 'configure',
    parameters: [{ audio: true, video: true, facing: 'front', volume: 100 }],
  });
  const hasReceiver = frame => frame.evaluate(name => name in window, RECEIVER_NAME);

  test('does nothing outside the app', async ({ openDevice, captureOrigin }) => {
    const { page } = await openDevice({ url: captureOrigin + CAPTURE_PAGE_PATH });
    await expect(page.getByText('There’s nothing to do here.')).toBeVisible();
    expect(await hasReceiver(page)).toBe(false);
  });

  test('does nothing inside a frame, even in a WebView', async ({
    openCaptureDevice,
    captureOrigin,
  }) => {
    const { page } = await openCaptureDevice();
    // The server's directory listing, which has no content security policy.
    await page.goto(captureOrigin);
    await page.setContent(`<iframe src="${captureOrigin}${CAPTURE_PAGE_PATH}"></iframe>`);
    const [, frame] = page.frames();
    await expect(frame.getByText('There’s nothing to do here.')).toBeVisible();
    expect(await hasReceiver(frame)).toBe(false);
  });

  test('takes no command from a window message or its URL', async ({
    openCaptureDevice,
    captureOrigin,
  }) => {
    const { page } = await openCaptureDevice();
    const encodedCommand = encodeURIComponent(COMMAND);
    await page.goto(`${captureOrigin}${CAPTURE_PAGE_PATH}?${encodedCommand}#${encodedCommand}`);
    await page.evaluate(
      command =>
        new Promise(resolve => {
          window.addEventListener('message', resolve);
          window.postMessage(command, '*');
        }),
      COMMAND
    );

    // A camera that had been requested earlier would be open by the time that this one is.
    await page.evaluate(() => navigator.mediaDevices.getUserMedia({ audio: true, video: true }));
    expect(await getCapture(page)).toEqual({ audio: false, video: null });
  });

  test('stores nothing and requests only its own script while live', async ({
    broadcaster: { page },
    captureOrigin,
  }) => {
    const traces = await page.evaluate(async () => ({
      storedKeys: [...Object.keys(localStorage), ...Object.keys(sessionStorage)],
      databases: await indexedDB.databases(),
      scriptUrls: performance
        .getEntriesByType('resource')
        .map(entry => entry.name)
        .filter(url => !url.endsWith('/favicon.ico')),
    }));
    expect(traces).toEqual({
      storedKeys: [],
      databases: [],
      scriptUrls: [expect.stringMatching(new RegExp(`^${captureOrigin}/assets/[\\w-]+\\.js$`))],
    });
  });
});
