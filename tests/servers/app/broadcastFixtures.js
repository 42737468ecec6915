import path from 'node:path';

import { createViewerPath } from '@chalkbell/client/broadcast/viewer/viewerPath';

import { BROADCAST_FIXTURES, expectPlayback } from '../../e2e/support/broadcast.js';
import { submitSignIn, WEBSITE_FIXTURES } from '../../e2e/support/website.js';
import { startBroadcast } from '../../support/broadcasts.js';
import { hostCapturePage, serveCapturePage } from '../support/capturePage.js';
import { createGrainPixels } from '../support/receivedMedia.js';
import { installWebRtcProbe } from '../support/webRtcProbe.js';
import { test as appTest } from './fixtures.js';

export const test = appTest.extend({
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
    provide(async ({ chromiumArguments = [], hasTorch } = {}) => {
      const device = await openDevice({
        url: 'about:blank',
        chromiumArguments: [speechArgument, ...chromiumArguments],
      });
      await device.camera.showPicture(createGrainPixels());
      return {
        ...device,
        capture: await hostCapturePage(device.page, captureOrigin, { hasTorch }),
      };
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
