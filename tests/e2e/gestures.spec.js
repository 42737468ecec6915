import { expect, test } from './support/fixtures.js';
import { pinchIn, pinchOut, swipeLeft, swipeRight } from './support/gestures.js';
import { getButton, getRemoteVideo } from './support/locators.js';
import { VIEWPORTS } from './support/viewports.js';

let page;
let largeVideo;
let leadSession;

test.beforeEach(async ({ joinInBrowser, joinInNode, teacher, student }) => {
  leadSession = await joinInNode(teacher);
  ({ page } = await joinInBrowser(student));
  largeVideo = page.getByTestId('large-video');
  await expect(getRemoteVideo(largeVideo, teacher)).toBeVisible();
});

/** The share of the window's area that the large video covers. */
async function getVideoCoverage() {
  const { width, height } = await largeVideo.boundingBox();
  return (width * height) / (page.viewportSize().width * page.viewportSize().height);
}

async function expectFullScreen() {
  await expect.poll(getVideoCoverage).toBeGreaterThan(0.9);
  await expect(page.getByRole('toolbar')).toBeHidden();
}

async function expectNormalLayout() {
  await expect.poll(getVideoCoverage).toBeLessThan(0.6);
  await expect(page.getByRole('toolbar')).toBeVisible();
  await expect(page.getByRole('tablist')).toBeVisible();
}

for (const viewportName of ['tabletLandscape', 'phone']) {
  test.describe(viewportName, () => {
    test.use({ viewport: VIEWPORTS[viewportName] });

    test('acceptance check 11: a tap enters full screen and a pinch exits', async () => {
      await largeVideo.tap();
      await expectFullScreen();

      await pinchIn(largeVideo);
      await expectNormalLayout();
    });

    test('spreading two fingers enters full screen and a tap exits', async () => {
      await pinchOut(largeVideo);
      await expectFullScreen();

      await largeVideo.tap();
      await expectNormalLayout();
    });

    test('a swipe right hides the side panel and a swipe left shows it', async () => {
      await swipeRight(page.getByTestId('side-panel'));
      await expect(page.getByTestId('side-panel').locator('..')).toHaveCSS('opacity', '0');
      await expect.poll(getVideoCoverage).toBeGreaterThan(0.6);
      await expect(getButton(page, 'Show chat and roster')).toBeVisible();

      await swipeLeft(largeVideo);
      await expectNormalLayout();
    });

    test('a tap on the small video swaps it with the large one', async ({
      joinInNode,
      teacher,
      otherStudent,
    }) => {
      const smallVideo = page.getByTestId('small-video');
      await joinInNode(otherStudent);
      await leadSession.setParticipantStage(otherStudent.id, 'video');
      await expect(getRemoteVideo(smallVideo, otherStudent)).toBeVisible();

      await smallVideo.tap();

      await expect(getRemoteVideo(largeVideo, otherStudent)).toBeVisible();
      await expect(getRemoteVideo(smallVideo, teacher)).toBeVisible();
    });
  });
}
