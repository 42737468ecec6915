import { expect } from '@playwright/test';

import { expectScanScreen, leaveClassroom } from '../../e2e/support/joining.js';
import { getButton } from '../../e2e/support/locators.js';
import {
  expectAudioEnergy,
  expectNoPackets,
  getCapture,
  getOpenConnectionCount,
  getStats,
} from '../support/mediaStatistics.js';
import { NO_CAPTURE } from '../support/peer.js';
import { test as appTest } from './fixtures.js';

const FRAME_COUNT = 3;

/** Waits until the video element inside `testId` has presented FRAME_COUNT more frames. */
async function expectPresentedFrames(page, testId) {
  const video = page.getByTestId(testId).locator('video');
  const countFrames = () =>
    video.evaluate(element => element.getVideoPlaybackQuality().totalVideoFrames);
  const initialCount = await countFrames();
  await expect.poll(countFrames).toBeGreaterThan(initialCount + FRAME_COUNT);
}

async function bringOnStage(leadPage, studentPage, student, actionLabel) {
  await getButton(studentPage, 'Raise hand').tap();
  await expect(leadPage.getByLabel('1 hand up')).toBeVisible();
  await getButton(leadPage, `${actionLabel}: ${student.displayName}`).tap();
}

function setVisibility(page, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

const test = appTest.extend({
  /** A lesson whose student has just been brought on video. */
  async videoLesson({ joinInBrowser, teacher, student }, provide) {
    const [leadPage, speakerPage] = await Promise.all([teacher, student].map(joinInBrowser));
    await bringOnStage(leadPage, speakerPage, student, 'Video');
    await provide({ leadPage, speakerPage });
  },
});

test('acceptance check 4: a student decodes the video of the classmate on stage', async ({
  joinInBrowser,
  teacher,
  student,
  otherStudent,
}) => {
  const [leadPage, speakerPage, viewerPage] = await Promise.all(
    [teacher, student, otherStudent].map(joinInBrowser)
  );
  await expectPresentedFrames(viewerPage, 'large-video');

  await getButton(leadPage, `Video: ${student.displayName}`).tap();

  await expect(viewerPage.getByTestId('small-video')).toContainText('Amara');
  await expectPresentedFrames(viewerPage, 'small-video');
  expect(await getCapture(speakerPage)).toEqual({ audio: true, video: 'front' });
  expect(await getCapture(viewerPage)).toEqual(NO_CAPTURE);
});

test('a voice student is heard with no video', async ({ joinInBrowser, teacher, student }) => {
  const [leadPage, speakerPage] = await Promise.all([teacher, student].map(joinInBrowser));

  await bringOnStage(leadPage, speakerPage, student, 'Voice');

  await expectAudioEnergy(leadPage);
  await expect(leadPage.getByLabel(/Amara.*, speaking/i)).toBeVisible();
  expect(await getStats(leadPage, 'inbound-rtp', 'video')).toEqual([]);
  expect(await getCapture(speakerPage)).toEqual({ audio: true, video: null });
});

test('the class resumes by itself after Janus is killed, and a mute stays', async ({
  videoLesson: { leadPage, speakerPage },
  janus,
}) => {
  const pages = [leadPage, speakerPage];
  await expectPresentedFrames(speakerPage, 'large-video');
  await getButton(speakerPage, 'Mic on').tap();

  await janus.kill();
  for (const page of pages) await expect(page.getByText('Reconnecting…')).toBeVisible();
  await janus.restart();

  for (const page of pages) await expect(page.getByText('Reconnecting…')).toBeHidden();
  await expectPresentedFrames(speakerPage, 'large-video');
  await expectAudioEnergy(speakerPage);
  await expectPresentedFrames(leadPage, 'small-video');
  await expect(getButton(speakerPage, 'Muted')).toBeVisible();
  expect(await getCapture(speakerPage)).toEqual({ audio: false, video: 'front' });
});

test('finishing the lesson stops every track and leaves nothing in Janus', async ({
  videoLesson: { leadPage, speakerPage },
  janus,
}) => {
  const pages = [leadPage, speakerPage];
  await expect.poll(janus.getSessionCount, 'two publishers and two subscribers').toBe(4);

  await getButton(leadPage, 'Leave').tap();
  await getButton(leadPage, 'Finish lesson').tap();

  await expect.poll(janus.getSessionCount).toBe(0);
  await expect.poll(janus.listRoomIds).toEqual([]);
  for (const page of pages) {
    await expectScanScreen(page);
    expect(await getCapture(page)).toEqual(NO_CAPTURE);
    expect(await getOpenConnectionCount(page)).toBe(0);
  }
});

test('removal from the stage, the background and Leave each stop capture', async ({
  videoLesson: { leadPage, speakerPage },
  student,
}) => {
  await expectAudioEnergy(leadPage);

  await test.step('removal', async () => {
    await getButton(leadPage, `Remove: ${student.displayName}`).tap();
    await expect.poll(() => getCapture(speakerPage)).toEqual(NO_CAPTURE);
  });

  await test.step('background', async () => {
    await setVisibility(leadPage, 'hidden');
    await expect.poll(() => getCapture(leadPage)).toEqual(NO_CAPTURE);
    await expectNoPackets(speakerPage, 'audio');
    await setVisibility(leadPage, 'visible');
    await expectAudioEnergy(speakerPage);
  });

  await test.step('Leave', async () => {
    await leaveClassroom(leadPage);
    expect(await getCapture(leadPage)).toEqual(NO_CAPTURE);
  });
});
