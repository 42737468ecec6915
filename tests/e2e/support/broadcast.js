import { createViewerPath } from '@chalkbell/client/broadcast/viewer/viewerPath';
import { expect } from '@playwright/test';

import { endBroadcasts } from '../../support/broadcasts.js';
import { scanClassroom, submitCredentials } from './joining.js';
import { getButton, getHeading } from './locators.js';

export const BROADCAST_FIXTURES = {
  async classroom({ school, teacher }, provide) {
    await provide(
      await school.addClassroom({ owner: teacher, title: 'Science club', mode: 'broadcast' })
    );
    await endBroadcasts();
  },

  /** `scanInBrowser(account, deviceOptions)` scans the broadcast's code and signs in. */
  scanInBrowser: ({ openDevice, classroom }, provide) =>
    provide(async (account, deviceOptions) => {
      const device = await openDevice(deviceOptions);
      await scanClassroom(device, classroom);
      await submitCredentials(device.page, account);
      return device;
    }),

  /** `openViewer(account)` signs in on the website and resolves to the device. */
  openViewer: ({ openWebsite, classroom }, provide) =>
    provide(account => openWebsite({ account, path: createViewerPath(classroom.roomId) })),
};

export async function goLive(page) {
  await getButton(page, 'Go live').tap();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
}

export function expectViewerMessage(page, title, options) {
  return expect(getHeading(page.getByRole('status'), title)).toBeVisible(options);
}

/** Waits until the viewer's video element is showing new frames. */
export async function expectPlayback(page, options) {
  const video = page.locator('video');
  await expect(video).toBeVisible(options);
  await video.evaluate(
    element => new Promise(resolve => element.requestVideoFrameCallback(resolve))
  );
}
