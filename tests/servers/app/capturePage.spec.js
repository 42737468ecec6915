import { CAPTURE_PAGE_PATH, RECEIVER_NAME } from '@chalkbell/client/broadcast/capture/capturePage';
import { expect } from '@playwright/test';

import { getCapture } from '../support/mediaStatistics.js';
import { test } from './broadcastFixtures.js';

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
