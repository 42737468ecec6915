import { addCourseware } from '../support/courseware.js';
import { expect, test } from './support/fixtures.js';
import { dragHorizontally } from './support/gestures.js';
import { getButton } from './support/locators.js';
import {
  expectPlayersInSync,
  getMediaElement,
  pickFile,
  readPlayback,
  readPlayer,
} from './support/playback.js';

const VIDEO_FILE = '**/video.mp4*';
const PLAYING = { isPlaying: true };
const PAUSED = { isPlaying: false };

test('the lead’s pause, seek and play reach a student', async ({
  joinInBrowser,
  classroom,
  teacher,
  student,
}) => {
  const video = await addCourseware(classroom, 'video');
  const devices = await Promise.all([joinInBrowser(teacher), joinInBrowser(student)]);
  const pages = devices.map(({ page }) => page);
  const [leadPage] = pages;
  await pickFile(leadPage, video.name);

  await getButton(leadPage, 'Pause').tap();
  await expectPlayersInSync(pages, classroom, PAUSED);

  await dragHorizontally(leadPage.getByTestId('position-slider'), 0.1, 0.5);
  await expect.poll(async () => (await readPlayback(classroom)).positionSec).toBeGreaterThan(25);
  await expectPlayersInSync(pages, classroom, PAUSED);
  // The drag was not taken for the swipe that hides the panel.
  await expect(leadPage.getByRole('tablist')).toBeVisible();

  await getButton(leadPage, 'Play').tap();
  await expectPlayersInSync(pages, classroom, PLAYING);
});

test.describe('a student', () => {
  let lead;
  let page;
  let video;

  test.beforeEach(async ({ joinInBrowser, joinInNode, classroom, teacher, student }) => {
    video = await addCourseware(classroom, 'video');
    lead = await joinInNode(teacher);
    ({ page } = await joinInBrowser(student));
  });

  test('hears audio at the class’s position', async ({ classroom }) => {
    await lead.playCourseware(await addCourseware(classroom, 'audio'));
    await expect(page.getByText('Listen together')).toBeVisible();
    await expectPlayersInSync([page], classroom, PLAYING);
  });

  test('whose download hangs stalls nobody, and then catches up', async ({
    joinInBrowser,
    classroom,
    otherStudent,
  }) => {
    const other = await joinInBrowser(otherStudent);
    const heldRoutes = [];
    await page.route(VIDEO_FILE, route => heldRoutes.push(route));
    await lead.playCourseware(video);
    await expect.poll(async () => (await readPlayer(other.page)).positionSec).toBeGreaterThan(3);
    await expect(page.getByLabel('Loading the file')).toBeVisible();

    await Promise.all(heldRoutes.map(route => route.continue()));
    await page.unroute(VIDEO_FILE);

    await expectPlayersInSync([page, other.page], classroom, PLAYING);
  });

  test('stops on the last frame, and follows a replay', async ({ classroom }) => {
    await lead.playCourseware(video);
    await lead.seekMedia(video.durationSec - 3);
    await expect(page.getByText('Ended · 1:00 / 1:00')).toBeVisible();
    await expectPlayersInSync([page], classroom, PAUSED);

    await lead.resumeMedia();

    await expectPlayersInSync([page], classroom, PLAYING);
  });

  test('keeps the same player through a swap and full screen', async ({ classroom }) => {
    await lead.playCourseware(video);
    await expectPlayersInSync([page], classroom, PLAYING);
    const element = await getMediaElement(page).elementHandle();

    await getButton(page, 'Swap videos').tap();
    await getButton(page, 'Swap videos').tap();
    await page.getByTestId('large-video').tap();

    await expect(getButton(page, 'Exit full screen')).toBeVisible();
    expect(await element.evaluate(node => node.isConnected && !node.paused)).toBe(true);
  });

  test('joins the class’s position after a failed load and Retry', async ({ classroom }) => {
    await page.route(VIDEO_FILE, route => route.abort());
    await lead.playCourseware(video);
    await expect(page.getByText('Couldn’t load this file')).toBeVisible();
    await page.unroute(VIDEO_FILE);

    await getButton(page, 'Retry').tap();

    await expectPlayersInSync([page], classroom, PLAYING);
  });
});

test('a lead whose clock is ten minutes fast pauses at the true position', async ({
  joinInBrowser,
  classroom,
  teacher,
}) => {
  const video = await addCourseware(classroom, 'video');
  const { page } = await joinInBrowser(teacher, { clockErrorMs: 10 * 60_000 });
  await pickFile(page, video.name);
  await expectPlayersInSync([page], classroom, PLAYING);
  const started = await readPlayback(classroom);

  await getButton(page, 'Pause').tap();

  await expectPlayersInSync([page], classroom, PAUSED);
  const paused = await readPlayback(classroom);
  const elapsedSec = (paused.updatedAtMs - started.updatedAtMs) / 1000;
  expect(Math.abs(paused.positionSec - elapsedSec)).toBeLessThan(2);
});
