import { addCourseware } from '../support/courseware.js';
import { expect, test } from './support/fixtures.js';
import { dragDown, pinchIn, pinchOut, swipeRight } from './support/gestures.js';
import { getButton, getDialog, getRemoteVideo } from './support/locators.js';
import { expectPageShown, getPageImage, pickFile } from './support/playback.js';
import { VIEWPORTS } from './support/viewports.js';

const PAGE_FILES = '**/courseware/*/page-*';

/** Marks the WebView's document, and returns a check that it has not been loaded again. */
async function markViewer(page) {
  await getPageImage(page).evaluate(() => (window.isMarked = true));
  return async () => expect(await getPageImage(page).evaluate(() => window.isMarked)).toBe(true);
}

test('the lead’s previous, next, jump and Stop reach a student', async ({
  joinInBrowser,
  classroom,
  teacher,
  student,
}) => {
  const slides = await addCourseware(classroom, 'slides');
  const [lead, { page }] = await Promise.all([joinInBrowser(teacher), joinInBrowser(student)]);

  await pickFile(lead.page, slides.name);
  await getButton(lead.page, 'Next page').tap();
  await expectPageShown([lead.page, page], slides, 2);

  await getButton(lead.page, 'Page 2 of 5. Go to page').tap();
  await getButton(getDialog(lead.page, 'Go to page'), 'Page 5').tap();
  await expectPageShown([lead.page, page], slides, 5);

  await getButton(lead.page, 'Previous page').tap();
  await expectPageShown([lead.page, page], slides, 4);

  await getButton(lead.page, 'Stop').tap();
  await expect(getRemoteVideo(page.getByTestId('large-video'), teacher)).toBeVisible();
});

test.describe('a student on a phone', () => {
  test.use({ viewport: VIEWPORTS.phone });

  let lead;
  let page;
  let slides;

  test.beforeEach(async ({ joinInBrowser, joinInNode, classroom, teacher, student }) => {
    slides = await addCourseware(classroom, 'slides');
    lead = await joinInNode(teacher);
    ({ page } = await joinInBrowser(student));
  });

  async function showFirstPage(record) {
    await lead.playCourseware(record);
    await expectPageShown([page], record, 1);
  }

  test('has the next page before it is turned to, in the same WebView', async () => {
    const preload = page.waitForEvent('requestfinished', request => /page-2/.test(request.url()));
    await showFirstPage(slides);
    await preload;
    const expectSameViewer = await markViewer(page);
    await page.route(PAGE_FILES, route => route.abort());

    await lead.goToPage(2);

    await expectPageShown([page], slides, 2);
    await expectSameViewer();
  });

  test('keeps the previous page while the new one loads', async () => {
    await page.route('**/page-5.jpg*', () => {});
    await showFirstPage(slides);

    await lead.goToPage(5);

    await expect(page.getByLabel('Loading the file')).toBeVisible();
    await expectPageShown([page], slides, 1);
  });

  test('sees the error after a failed load, and the page after Retry', async () => {
    await page.route(PAGE_FILES, route => route.abort());
    await lead.playCourseware(slides);
    await expect(page.getByText('Couldn’t load this file')).toBeVisible();
    await page.unroute(PAGE_FILES);

    await getButton(page, 'Retry').tap();

    await expectPageShown([page], slides, 1);
    await expect(page.getByText('Couldn’t load this file')).toBeHidden();
  });

  test('lands on the lead’s page after reconnecting', async () => {
    await showFirstPage(slides);
    await page.context().setOffline(true);
    await expect(page.getByText('Reconnecting…')).toBeVisible();
    await lead.goToPage(5);

    await page.context().setOffline(false);

    await expectPageShown([page], slides, 5);
  });

  test('has the teacher below the page, never over it', async ({ teacher }) => {
    await showFirstPage(slides);
    const smallVideo = page.getByTestId('small-video');
    await expect(getRemoteVideo(smallVideo, teacher)).toBeVisible();

    const pageBox = await page.getByTestId('courseware').boundingBox();
    expect((await smallVideo.boundingBox()).y).toBeGreaterThanOrEqual(pageBox.y + pageBox.height);
  });

  test('swaps the page with the teacher without loading it again', async ({ teacher }) => {
    await showFirstPage(slides);
    const expectSameViewer = await markViewer(page);

    await getButton(page, 'Swap videos').tap();

    await expect(getRemoteVideo(page.getByTestId('large-video'), teacher)).toBeVisible();
    expect((await page.getByTestId('courseware').boundingBox()).width).toBeLessThan(120);
    await expectSameViewer();
  });

  test('hides the panel with a swipe over the page', async () => {
    await showFirstPage(slides);
    await swipeRight(page.getByTestId('large-video'));
    await expect(getButton(page, 'Show chat and roster')).toBeVisible();
  });

  test('zooms and pans a portrait page in full screen, and exits only from fit scale', async ({
    classroom,
  }) => {
    await showFirstPage(await addCourseware(classroom, 'document'));
    const gestureArea = page.getByTestId('large-video');
    const exitButton = getButton(page, 'Exit full screen');
    const readViewerBox = () => page.getByTestId('page-viewer').boundingBox();
    const readScale = async () => (await readViewerBox()).width / VIEWPORTS.phone.width;
    await pinchOut(gestureArea);
    await expect(exitButton).toBeVisible();
    await expect.poll(readScale).toBeCloseTo(1);

    await pinchOut(gestureArea);
    await expect.poll(readScale).toBeGreaterThan(2);

    const { y } = await readViewerBox();
    await dragDown(gestureArea);
    await expect.poll(async () => (await readViewerBox()).y).toBeGreaterThan(y + 100);

    await expect(async () => {
      await pinchIn(gestureArea);
      expect(await readScale()).toBeLessThan(1.01);
    }).toPass();
    await expect(exitButton).toBeVisible();

    await pinchIn(gestureArea);
    await expect(exitButton).toBeHidden();
  });
});
