import { getButton } from '../e2e/support/locators.js';
import {
  chooseFiles,
  createFile,
  dragFile,
  FILE_SERVER_URL,
  getCoursewareCard,
  limitUploadSpeed,
  selectFileAction,
} from '../e2e/support/websiteCourseware.js';
import { failRequests, getCallableUrl, restoreRequests } from '../e2e/support/websiteNetwork.js';
import { addCourseware } from '../support/courseware.js';
import { firestore } from '../support/index.js';
import { expect, test } from './support/website.js';

const SLIDES_NAME = 'The water cycle.pptx';
const LONG_NAME = '七年级科学_第三单元_水循环与天气_课后练习与答案_最终修订版_2027年春季学期.pdf';

async function openClassroom({ openWebsite, capturePage, teacher, classroom }) {
  const device = await openWebsite({ account: teacher, path: `/classrooms/${classroom.roomId}` });
  async function capture(name, text) {
    await expect(device.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await capturePage(device.page, name);
  }
  return { device, page: device.page, capture };
}

test('courseware card', async ({ openWebsite, capturePage, teacher, classroom }) => {
  const { device, page, capture } = await openClassroom({
    openWebsite,
    capturePage,
    teacher,
    classroom,
  });
  await capture('empty', 'No files yet');
  await dragFile(page, 'dragover', createFile('a.pdf', 'a'));
  await capture('dragging', 'Drop to upload');
  await dragFile(page, 'dragleave', createFile('a.pdf', 'a'));

  for (const sampleName of ['audio', 'document', 'slides'])
    await addCourseware(classroom, sampleName);
  const failure = {
    name: 'Homework week 3.docx',
    status: 'failed',
    failureReason: 'password-protected',
  };
  await addCourseware(classroom, 'document', failure);
  await addCourseware(classroom, 'slides', { name: 'Weather maps.pptx', status: 'converting' });
  await limitUploadSpeed(device, 500_000);
  await chooseFiles(page, createFile('Cloud in a jar.mp4', Buffer.alloc(20_000_000)));
  await capture('uploading', /Uploading · \d\d%/);
  await getButton(page, 'Cancel uploading Cloud in a jar.mp4').click();

  await addCourseware(classroom, 'video', { status: 'failed', failureReason: 'missing-ffmpeg' });
  await failRequests(page, FILE_SERVER_URL);
  await chooseFiles(page, [createFile('Marks.xlsx', 'a'), createFile(LONG_NAME, 'a')]);
  await capture('problems', 'Couldn’t connect');

  await firestore.doc(`classrooms/${classroom.roomId}`).update({ state: 'ended' });
  await page.reload();
  await expect(getCoursewareCard(page)).toContainText(SLIDES_NAME);
  await capture('ended', 'Uploads are closed');
});

test('courseware dialogs', async ({ openWebsite, capturePage, school, teacher, classroom }) => {
  const { page, capture } = await openClassroom({ openWebsite, capturePage, teacher, classroom });
  for (const sampleName of ['audio', 'video', 'document', 'slides']) {
    const { name } = await addCourseware(classroom, sampleName);
    await getButton(page, name).click();
    const isLoaded = element => element.naturalWidth > 0 || element.readyState === 4;
    await expect
      .poll(() => page.locator('dialog :is(img, video, audio)').evaluate(isLoaded))
      .toBe(true);
    await capturePage(page, `preview-${sampleName}`);
    await page.keyboard.press('Escape');
  }

  await failRequests(page, getCallableUrl('createDownloadUrls'));
  await getButton(page, SLIDES_NAME).click();
  await getButton(page, 'Next page').click();
  await capture('preview-failed', 'Couldn’t load the preview');
  await page.keyboard.press('Escape');
  await restoreRequests(page);

  await getButton(page, `Delete ${SLIDES_NAME}`).click();
  await capture('delete', 'If it’s playing');
  await page.keyboard.press('Escape');

  await selectFileAction(page, SLIDES_NAME, 'Also add to…');
  await capture('copy-no-classrooms', 'You have no other');
  for (const title of ['Science 7A', 'Biology 8C']) await school.addClassroom({ title });
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await getButton(page, 'Add').click();
  await capture('copy-nothing-chosen', 'Choose at least one');
  await page.getByRole('checkbox', { name: 'Science 7A' }).check();
  await capture('copy', 'Each classroom gets');
  await failRequests(page, getCallableUrl('copyCourseware'));
  await getButton(page, 'Add').click();
  await capture('copy-failed', 'Couldn’t add it');
});
