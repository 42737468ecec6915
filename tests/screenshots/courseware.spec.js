import { pinchOut } from '../e2e/support/gestures.js';
import { getButton, getDialog, getRemoteVideo } from '../e2e/support/locators.js';
import { expectPageShown, expectPlayersInSync, pickFile } from '../e2e/support/playback.js';
import { VIEWPORTS } from '../e2e/support/viewports.js';
import { addCourseware } from '../support/courseware.js';
import { expect, test } from './support/fixtures.js';
import { joinAsLead } from './support/joinAsLead.js';

const MAIN_VIEWPORTS = { viewportNames: ['phone', 'phoneLandscape', 'tabletLandscape'] };

async function addSamples(classroom) {
  await addCourseware(classroom, 'document', { name: 'Homework week 3.docx', status: 'failed' });
  // With a lease, so that a running converter leaves it alone.
  await addCourseware(classroom, 'slides', {
    name: 'Weather maps.pptx',
    status: 'converting',
    leaseExpiresAtMs: Date.now() + 3_600_000,
  });
  const samples = {};
  samples.book = await addCourseware(classroom, 'document', {
    name: 'Lab worksheets for the whole spring term, second edition.docx',
    kind: 'doc',
    pageCount: 117,
  });
  for (const name of ['document', 'audio', 'video', 'slides']) {
    samples[name] = await addCourseware(classroom, name);
  }
  return samples;
}

test('the lead', async ({ classroom, teacher, student, joinInBrowser, capture }) => {
  const { page } = await joinAsLead({ joinInBrowser, teacher, student });
  await getButton(page, 'Courseware').tap();
  await expect(page.getByText('No files yet')).toBeVisible();
  await capture(page, 'lead-picker-empty', MAIN_VIEWPORTS);
  await getButton(page, 'Close').tap();

  const { slides, video, book } = await addSamples(classroom);
  await pickFile(page, slides.name);
  await getButton(page, 'Next page').tap();
  await expectPageShown([page], slides, 2);
  await capture(page, 'lead-slides');

  await getButton(page, 'Full screen').tap();
  await capture(page, 'lead-slides-full-screen', MAIN_VIEWPORTS);
  await getButton(page, 'Exit full screen').tap();

  await getButton(page, 'Courseware').tap();
  await expect(page.getByText('Playing', { exact: true })).toBeVisible();
  await capture(page, 'lead-picker');
  await getButton(page, 'Close').tap();

  await pickFile(page, book.name);
  await getButton(page, 'Page 1 of 117. Go to page').tap();
  await expect(getDialog(page, 'Go to page')).toBeVisible();
  await capture(page, 'lead-go-to-page', MAIN_VIEWPORTS);
  await getButton(page, 'Close').tap();

  await page.route('**/video.mp4*', route => route.abort());
  await pickFile(page, video.name);
  await expect(getButton(page, 'Pick another file')).toBeVisible();
  await capture(page, 'lead-load-error');

  await page.unroute('**/video.mp4*');
  await getButton(page, 'Retry').tap();
  await getButton(page, 'Pause').tap();
  await expectPlayersInSync([page], classroom, { isPlaying: false });
  await capture(page, 'lead-video');

  await page.setViewportSize(VIEWPORTS.phoneLandscape);
  await getButton(page, 'Show chat and roster').tap();
  await capture(page, 'lead-video-panel-open', { viewportNames: ['phoneLandscape'] });
});

test('a student', async ({
  school,
  classroom,
  teacher,
  student,
  otherStudent,
  joinInBrowser,
  joinInNode,
  capture,
}) => {
  const samples = await addSamples(classroom);
  const lead = await joinInNode(teacher);
  const { page } = await joinInBrowser(student);

  await page.route('**/page-*', () => {});
  await lead.playCourseware(samples.book);
  await expect(page.getByLabel('Loading the file')).toBeVisible();
  await capture(page, 'student-loading', MAIN_VIEWPORTS);
  await page.unroute('**/page-*');

  await lead.playCourseware(samples.slides);
  await lead.goToPage(3);
  await expectPageShown([page], samples.slides, 3);
  await capture(page, 'student-slides');

  await getButton(page, 'Swap videos').tap();
  await capture(page, 'student-swapped', MAIN_VIEWPORTS);

  await lead.playCourseware(samples.audio);
  await lead.seekMedia(8);
  await expect(page.getByText('Listen together')).toBeVisible();
  await capture(page, 'student-audio', MAIN_VIEWPORTS);

  await page.route('**/video.mp4*', route => route.abort());
  await lead.playCourseware(samples.video);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'student-load-error', MAIN_VIEWPORTS);

  await lead.playCourseware(samples.document);
  const priya = await joinInNode(await school.addStudent({ displayName: 'Priya N.' }));
  await joinInNode(otherStudent);
  await lead.setParticipantStage(priya.id, 'voice');
  await lead.setParticipantStage(otherStudent.id, 'video');
  await expect(getRemoteVideo(page, otherStudent)).toBeVisible();
  await capture(page, 'student-document-with-speakers', MAIN_VIEWPORTS);

  await page.setViewportSize(VIEWPORTS.phone);
  await getButton(page, 'Full screen').tap();
  await capture(page, 'student-full-screen', MAIN_VIEWPORTS);
  await pinchOut(page.getByTestId('large-video'));
  await capture(page, 'student-zoomed', { viewportNames: ['phone', 'phoneLandscape'] });
});
