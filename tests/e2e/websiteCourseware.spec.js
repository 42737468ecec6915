import { readFile } from 'node:fs/promises';

import { addCourseware } from '../support/courseware.js';
import { createDeck, createPdf, createVideo } from '../support/coursewareFixtures.js';
import { firestore } from '../support/index.js';
import { getButton, getDialog, getHeading } from './support/locators.js';
import { expect, expectAccessiblePage, test as websiteTest } from './support/website.js';
import { getTopDialog } from './support/websiteClassrooms.js';
import {
  chooseFiles,
  createFile,
  createFixtureDirectory,
  dragFile,
  expectConversionResult,
  FILE_SERVER_URL,
  getCoursewareCard,
  getFileRow,
  limitUploadSpeed,
  selectFileAction,
  uploadCourseware,
} from './support/websiteCourseware.js';
import { failRequests, restoreRequests } from './support/websiteNetwork.js';

const SLIDES_NAME = 'The water cycle.pptx';
const LARGE_VIDEO = createFile('Long.mp4', Buffer.alloc(20_000_000));

const test = websiteTest.extend({
  device: async ({ openWebsite, teacher, classroom }, provide) =>
    provide(await openWebsite({ account: teacher, path: `/classrooms/${classroom.roomId}` })),
  page: ({ device }, provide) => provide(device.page),
});

const createSmallPdf = async () => createPdf(await createFixtureDirectory());

async function countRecords({ roomId }) {
  return (await firestore.collection(`classrooms/${roomId}/courseware`).get()).size;
}

test('a deck, a PDF and a video that are chosen together become ready', async ({ page }) => {
  const directory = await createFixtureDirectory();
  const filePaths = await Promise.all([
    createDeck(directory),
    createPdf(directory, { name: '水循环.PDF', pageCount: 4 }),
    createVideo(directory),
  ]);
  await uploadCourseware(page, filePaths);
  await expect(getFileRow(page, 'deck.pptx')).toContainText('Slides · 3 pages');
  await expect(getFileRow(page, '水循环.PDF')).toContainText('PDF · 4 pages');
  await expect(getFileRow(page, 'clip.mp4')).toContainText('Video · 0:02');
});

test('a dropped file is uploaded', async ({ page }) => {
  await dragFile(page, 'drop', createFile('Dropped.pdf', await readFile(await createSmallPdf())));
  await expectConversionResult(page, 'Dropped.pdf', 'Ready');
});

test('an upload shows its progress, and cancelling leaves nothing', async ({
  device,
  page,
  classroom,
}) => {
  await limitUploadSpeed(device, 300_000);
  await chooseFiles(page, LARGE_VIDEO);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  const abortedRequest = page.waitForEvent('requestfailed', request => request.method() === 'PUT');
  await getButton(page, 'Cancel uploading Long.mp4').click();
  await abortedRequest;
  await expect(getCoursewareCard(page)).toContainText('No files yet');
  expect(await countRecords(classroom)).toBe(0);
});

test('an upload continues while the teacher visits another page', async ({ page, classroom }) => {
  const heldRoute = new Promise(resolve => page.route(FILE_SERVER_URL, resolve));
  await chooseFiles(page, await createSmallPdf());
  const route = await heldRoute;
  await page.getByRole('link', { name: 'Classrooms' }).first().click();
  await expect(getCoursewareCard(page)).toBeHidden();
  await route.continue();
  await expect.poll(() => countRecords(classroom)).toBe(1);
});

test('an interrupted upload succeeds with Try again', async ({ page }) => {
  await failRequests(page, FILE_SERVER_URL);
  await chooseFiles(page, await createSmallPdf());
  await expect(getFileRow(page, 'lesson.pdf')).toContainText('Couldn’t connect');
  await restoreRequests(page);
  await getButton(page, 'Try again').click();
  await expectConversionResult(page, 'lesson.pdf', 'Ready');
});

test('an empty or unsupported file is rejected without being uploaded', async ({
  page,
  classroom,
}) => {
  await chooseFiles(page, [createFile('Empty.pdf', ''), createFile('Marks.xlsx', 'marks')]);
  await expect(getFileRow(page, 'Empty.pdf')).toContainText('This file is empty.');
  await expect(getFileRow(page, 'Marks.xlsx')).toContainText('isn’t supported');
  expect(await countRecords(classroom)).toBe(0);
});

test('a damaged file says so, and Upload again replaces it', async ({ page }) => {
  await chooseFiles(page, createFile('Homework.docx', 'not a document'));
  await expectConversionResult(page, 'Homework.docx', 'This file is damaged');
  await chooseFiles(page, await createSmallPdf(), getButton(page, 'Upload again'));
  await expectConversionResult(page, 'lesson.pdf', 'Ready');
  await expect(getFileRow(page, 'Homework.docx')).toBeHidden();
});

test('the preview turns pages with the keyboard', async ({ page, classroom }) => {
  await addCourseware(classroom, 'slides');
  await getButton(page, SLIDES_NAME).press('Enter');
  await expect(page.getByRole('slider', { name: 'Page' })).toBeFocused();
  await page.keyboard.press('ArrowRight');
  const image = page.getByRole('img', { name: `Page 2 of ${SLIDES_NAME}` });
  await expect(image).toHaveJSProperty('naturalWidth', 1920);
});

test('the preview loads a video', async ({ page, classroom }) => {
  const { name } = await addCourseware(classroom, 'video');
  await selectFileAction(page, name, 'Preview');
  await expect(getDialog(page, name).locator('video')).toHaveJSProperty('videoWidth', 640);
});

test('deleting a file keeps the keyboard in the card', async ({ page, classroom }) => {
  await addCourseware(classroom, 'slides');
  await getButton(page, `Delete ${SLIDES_NAME}`).press('Enter');
  await getButton(getTopDialog(page), 'Delete').press('Enter');
  await expect(getFileRow(page, SLIDES_NAME)).toBeHidden();
  await expect(getHeading(page, 'Courseware')).toBeFocused();
});

test('"Also add to…" copies a file to the chosen classroom', async ({
  page,
  school,
  classroom,
}) => {
  await addCourseware(classroom, 'slides');
  const target = await school.addClassroom({ title: 'Science 7A' });
  await selectFileAction(page, SLIDES_NAME, 'Also add to…');
  await page.getByRole('checkbox', { name: 'Science 7A' }).check();
  await getButton(page, 'Add').click();
  await expect(page.getByText('Added to Science 7A')).toBeVisible();
  await page.goto(`/classrooms/${target.roomId}`);
  await expect(getFileRow(page, SLIDES_NAME)).toContainText('Ready');
});

test('the card and its dialogs are accessible', async ({ device, page, school, classroom }) => {
  await school.addClassroom({ title: 'Science 7A' });
  await addCourseware(classroom, 'slides');
  await addCourseware(classroom, 'audio', { status: 'converting' });
  await addCourseware(classroom, 'document', { status: 'failed', failureReason: 'damaged' });
  await limitUploadSpeed(device, 100_000);
  await chooseFiles(page, LARGE_VIDEO);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expectAccessiblePage(page);

  for (const actionName of ['Preview', 'Also add to…']) {
    await selectFileAction(page, SLIDES_NAME, actionName);
    await expectAccessiblePage(page);
    await page.keyboard.press('Escape');
  }
});
