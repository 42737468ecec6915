import { RECONNECT_TIMEOUT_MS } from '@chalkbell/functions/shared/limits';

import {
  BROADCAST_FIXTURES,
  expectPlayback,
  expectViewerMessage,
  goLive,
} from '../e2e/support/broadcast.js';
import { submitCredentials } from '../e2e/support/joining.js';
import { getButton, getDialog } from '../e2e/support/locators.js';
import { VIEWPORTS } from '../e2e/support/viewports.js';
import { startBroadcast, storeViewers } from '../support/broadcasts.js';
import { createTestSchool, firestore } from '../support/index.js';
import { readIllustrationPixels } from './support/readIllustrationPixels.js';
import { expect, test as websiteTest } from './support/website.js';

const test = websiteTest.extend(BROADCAST_FIXTURES);

async function showTeacher({ page, camera }) {
  await camera.showPicture(await readIllustrationPixels(page));
  await expectPlayback(page.getByTestId('broadcast-preview'));
}

test('broadcasting', async ({ teacher, classroom, scanInBrowser, capture }) => {
  await storeViewers(classroom, 128);
  const { page, camera, context } = await scanInBrowser(teacher);
  await showTeacher({ page, camera });
  await expect(getButton(page, 'Go live')).toBeEnabled();
  await capture(page, 'preview');

  await goLive(page);
  await expect(page.getByText('128 watching')).toBeVisible();
  await getButton(page, 'Beauty off').tap();
  await capture(page, 'front-camera-beauty-on');

  await getButton(page, 'Beauty on').tap();
  await getButton(page, 'Switch camera').tap();
  await getButton(page, 'Flash off').tap();
  await page.getByRole('slider', { name: 'Volume' }).click();
  await capture(page, 'rear-camera-flash-on');

  await getButton(page, 'End').tap();
  await capture(page, 'confirm-end');
  await getButton(page, 'Stay live').tap();

  await page.clock.install();
  await context.setOffline(true);
  await expect(getDialog(page, 'Reconnecting…')).toBeVisible();
  await capture(page, 'reconnecting', { viewportNames: ['phone', 'tabletLandscape'] });
  await page.clock.fastForward(RECONNECT_TIMEOUT_MS);
  await expect(getDialog(page, 'Couldn’t reconnect')).toBeVisible();
  await capture(page, 'reconnect-failed', { viewportNames: ['phone', 'tabletLandscape'] });
});

test('taking over', async ({ teacher, otherTeacher, classroom, scanInBrowser, capture }) => {
  await startBroadcast(teacher, classroom);
  const { page, camera } = await scanInBrowser(otherTeacher);
  await showTeacher({ page, camera });
  await expect(getButton(page, 'Take over')).toBeEnabled();
  await capture(page, 'second-teacher');

  await getButton(page, 'Take over').tap();
  await capture(page, 'confirm-take-over');
  await getButton(page.getByRole('dialog'), 'Take over').tap();
  await expect(getButton(page, 'End')).toBeVisible();

  await startBroadcast(teacher, classroom);
  await expect(page.getByText('Another teacher took over the broadcast')).toBeVisible();
  await capture(page, 'taken-over', { viewportNames: ['phone', 'tabletLandscape'] });
});

for (const [name, permissions, text] of [
  ['camera-denied', ['microphone'], 'Camera access is off'],
  ['microphone-denied', ['camera'], 'Microphone access is off'],
  ['camera-and-microphone-denied', [], 'Camera and microphone access are off'],
]) {
  test(name, async ({ teacher, classroom, openDevice, capture }) => {
    const { page } = await openDevice({ url: `/join/${classroom.roomId}`, permissions });
    await submitCredentials(page, teacher);
    await expect(getButton(page, 'Go live')).toBeVisible();
    await expect(page.getByText(text).last()).toBeVisible();
    await capture(page, name);
  });
}

test('failures', async ({ teacher, scanInBrowser, capture }) => {
  const { page, camera, context } = await scanInBrowser(teacher);
  await showTeacher({ page, camera });
  for (const [part, state, text] of [
    ['camera', 'interrupted', 'The camera is paused'],
    ['microphone', 'interrupted', 'The microphone is paused'],
    ['camera', 'failed', 'The camera didn’t start'],
    ['microphone', 'failed', 'The microphone didn’t start'],
    ['page', 'failed', 'Couldn’t set up the broadcast'],
  ]) {
    await page.evaluate(failure => globalThis.reportCaptureFailure(...failure), [part, state]);
    await expect(page.getByText(text).last()).toBeVisible();
    await capture(page, `${part}-${state}`);
    await getButton(page, 'Try again').tap();
  }

  await context.setOffline(true);
  await expect(getButton(page, 'Go live')).toBeDisabled();
  await capture(page, 'preview-offline', { viewportNames: ['phone', 'phoneLandscape'] });
});

test('waiting for the media server', async ({
  teacher,
  student,
  classroom,
  scanInBrowser,
  openViewer,
  capture,
  capturePage,
}) => {
  const { page: viewer } = await openViewer(student);
  await expectViewerMessage(viewer, 'Waiting for the teacher');
  const { page, camera } = await scanInBrowser(teacher);
  await showTeacher({ page, camera });
  // A request whose handler does nothing stays pending.
  await viewer.route('**/watchBroadcast', () => {});
  await page.route('**/publishFeed', () => {});

  await getButton(page, 'Go live').tap();
  await expect(page.getByText('Off air')).toBeVisible();
  await capture(page, 'off-air', { viewportNames: ['phone'] });

  await startBroadcast(teacher, classroom);
  await expectViewerMessage(viewer, 'Connecting…');
  await capturePage(viewer, 'viewer-connecting');
});

test('watching', async ({ teacher, student, classroom, openViewer, capture, capturePage }) => {
  const { page } = await openViewer(student);
  async function captureMessage(title, name) {
    await expectViewerMessage(page, title);
    await capturePage(page, `viewer-${name}`);
  }
  await captureMessage('Waiting for the teacher', 'waiting');

  const broadcaster = await startBroadcast(teacher, classroom);
  await expectPlayback(page);
  await capturePage(page, 'viewer-tap-to-unmute');
  await getButton(page, 'Tap to unmute').click();
  await capturePage(page, 'viewer-live');

  // A window cannot be resized in full screen.
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await getButton(page, 'Full screen').click();
  await expect(getButton(page, 'Exit full screen')).toBeVisible();
  await capture(page, 'viewer-full-screen', { viewportNames: ['tabletLandscape'] });
  await getButton(page, 'Exit full screen').click();
  await expect(getButton(page, 'Full screen')).toBeVisible();

  await page.evaluate(() => globalThis.simulateWeakLink());
  await captureMessage('Video paused: weak connection', 'video-paused');

  broadcaster.setPermissions({ hasCameraAccess: false, hasMicrophoneAccess: true });
  await captureMessage('Sound only', 'sound-only');
  broadcaster.setInBackground(true);
  await captureMessage('The broadcast is paused', 'paused');
  await broadcaster.leave();
  await captureMessage('The broadcast has ended', 'finished');
  await firestore.doc(`classrooms/${classroom.roomId}`).update({ state: 'ended' });
  await captureMessage('This class has ended', 'ended');
});

test('a full broadcast, then a lost connection', async ({
  teacher,
  student,
  classroom,
  openViewer,
  capturePage,
}) => {
  await startBroadcast(teacher, classroom);
  await storeViewers(classroom);
  const { page, context } = await openViewer(student);
  await expectViewerMessage(page, 'This broadcast is full');
  await capturePage(page, 'viewer-full');

  await page.clock.install();
  await context.setOffline(true);
  await expectViewerMessage(page, 'Reconnecting…');
  await capturePage(page, 'viewer-reconnecting');
  await page.clock.fastForward(RECONNECT_TIMEOUT_MS);
  await expectViewerMessage(page, 'Couldn’t reconnect');
  await capturePage(page, 'viewer-reconnect-failed');
});

test('the invitation, and another school', async ({ classroom, openViewer, capturePage }) => {
  const { page } = await openViewer(await createTestSchool().addStudent());
  await expectViewerMessage(page, 'You can’t watch this broadcast');
  await capturePage(page, 'viewer-unavailable');

  await page.goto(`/join/${classroom.roomId}`);
  await expect(page.getByRole('link', { name: 'Watch the broadcast' })).toBeVisible();
  await capturePage(page, 'invitation');
});
