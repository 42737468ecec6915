import { endClassroom } from '@chalkbell/client/callables';

import {
  listClassroomFiles,
  readStoredPhoto,
  setInspectionInterval,
  skipFirstRound,
  storePhoto,
} from '../support/photos.js';
import { expect, test } from './support/fixtures.js';
import { pinchOut } from './support/gestures.js';
import {
  getIndicator,
  getPhotoTile,
  openGallery,
  storePhotographedStudents,
  watchCameraTracks,
} from './support/inspection.js';
import { getButton, getDialog, getHeading } from './support/locators.js';
import { VIEWPORTS } from './support/viewports.js';

const SHORT_INTERVAL_SEC = 3;

function getPhotoImage(page, student) {
  return page.getByTestId(`photo-${student.id}`).locator('img');
}

/** Resolves to the labels of the controls in `scope` that overlap the indicator. */
async function findCoveredControls(page, scope) {
  const box = await getIndicator(page).boundingBox();
  return scope.getByRole('button').evaluateAll(
    (buttons, { x, y, width, height }) =>
      buttons
        .filter(button => {
          const { left, right, top, bottom } = button.getBoundingClientRect();
          return left < x + width && right > x && top < y + height && bottom > y;
        })
        .map(button => button.ariaLabel),
    box
  );
}

test('acceptance check 9: after 130 s each student has a photo and sees the indicator', async ({
  joinInBrowser,
  teacher,
  student,
  otherStudent,
}) => {
  test.setTimeout(300_000);
  const { page } = await joinInBrowser(teacher);
  const devices = [await joinInBrowser(student), await joinInBrowser(otherStudent)];

  await openGallery(page);
  const deadlineMs = Date.now() + 130_000;
  await expect(getHeading(page, 'Waiting for photos')).toBeVisible();
  await expect(page.getByText('On · every 2 minutes')).toBeVisible();

  for (const account of [student, otherStudent]) {
    const timeout = Math.max(deadlineMs - Date.now(), 1);
    await expect(getPhotoImage(page, account)).toHaveJSProperty('naturalWidth', 640, { timeout });
  }
  for (const device of devices) await expect(getIndicator(device.page)).toBeVisible();
});

const studentTest = test.extend({
  /** The student's page and the lead's session, with inspection still off. */
  async visit({ joinInBrowser, joinInNode, teacher, student, classroom }, provide) {
    const lead = await joinInNode(teacher);
    const { page } = await joinInBrowser(student);
    async function waitForPhoto() {
      await setInspectionInterval(classroom, SHORT_INTERVAL_SEC);
      await lead.setInspectionOn(true);
      await lead.waitForState(state => state.inspectionPhotos?.length === 1, { timeoutMs: 60_000 });
      return readStoredPhoto(classroom, student);
    }
    await provide({ page, lead, waitForPhoto });
  },
});

studentTest('a photo is a JPEG without an EXIF segment', async ({ visit }) => {
  const photo = await visit.waitForPhoto();
  expect(photo.toString('hex', 0, 2)).toBe('ffd8');
  expect(photo.includes('Exif')).toBe(false);
});

studentTest('the camera is closed between photos', async ({ visit }) => {
  const getTrackStates = await watchCameraTracks(visit.page);
  await visit.waitForPhoto();
  await expect.poll(async () => [...new Set(await getTrackStates())]).toEqual(['ended']);
});

studentTest(
  'a student on video is photographed from the open camera',
  async ({ visit, student }) => {
    const { page, lead } = visit;
    const getTrackStates = await watchCameraTracks(page);
    await getButton(page, 'Raise hand').tap();
    await lead.waitForState(state => state.raisedHands.length === 1);
    await lead.setParticipantStage(student.id, 'video');
    await expect.poll(getTrackStates).toEqual(['live']);

    await visit.waitForPhoto();
    expect(await getTrackStates()).toEqual(['live']);
  }
);

studentTest('the store holds no photo after the classroom ends', async ({ visit, classroom }) => {
  await visit.waitForPhoto();
  await endClassroom(visit.lead.backend, { roomId: classroom.roomId });
  await expect.poll(() => listClassroomFiles(classroom)).toEqual([]);
});

studentTest('the indicator is on top and covers no control, on every layout', async ({ visit }) => {
  const { page, lead } = visit;
  await lead.setInspectionOn(true);
  await getButton(page, 'Raise hand').tap();

  async function expectClearIndicator(scope) {
    // A trial tap fails if another element would receive it.
    await getIndicator(page).tap({ trial: true });
    await expect(getIndicator(page)).toBeInViewport({ ratio: 1 });
    await expect.poll(() => findCoveredControls(page, scope)).toEqual(['Photo inspection on']);
  }

  for (const viewport of Object.values(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await expectClearIndicator(page);

    await getButton(page, 'Full screen').tap();
    await expectClearIndicator(page);
    await getIndicator(page).tap();
    await expectClearIndicator(getDialog(page, 'About photo inspection'));
    await getButton(page, 'Got it').tap();
    await getButton(page, 'Exit full screen').tap();
  }
});

test('the gallery reads "Camera off" for a student who denied the camera', async ({
  joinInBrowser,
  joinInNode,
  teacher,
  student,
  classroom,
}) => {
  const { page } = await joinInBrowser(teacher);
  await joinInNode(student, { permissions: { hasMicrophoneAccess: true, hasCameraAccess: false } });
  await openGallery(page);
  await skipFirstRound(classroom);

  await expect(page.getByLabel('Amara K., Camera off')).toHaveText(/Camera off/);
});

const galleryTest = test.extend({
  /** The lead's page, with the gallery open. */
  async leadPage({ joinInBrowser, teacher }, provide) {
    const { page } = await joinInBrowser(teacher);
    await openGallery(page);
    await provide(page);
  },
});

galleryTest(
  'spreading two fingers zooms an enlarged photo',
  async ({ leadPage: page, classroom }) => {
    const [pupil] = await storePhotographedStudents(classroom, 1);
    await getPhotoTile(page, pupil).tap();
    const photo = page.getByTestId('enlarged-photo');
    const { width } = await photo.boundingBox();

    await pinchOut(photo);
    await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(width * 1.2);
  }
);

galleryTest('a photo that failed to load can be retried', async ({ leadPage: page, classroom }) => {
  await page.route('**/photos/**', route => route.abort(), { times: 1 });
  const [pupil] = await storePhotographedStudents(classroom, 1);

  await getButton(page, `Retry photo of ${pupil.displayName}`).tap();
  await expect(getPhotoImage(page, pupil)).toHaveJSProperty('naturalWidth', 480);
});

galleryTest(
  "a student's new photo replaces their previous one",
  async ({ leadPage: page, classroom }) => {
    const [pupil] = await storePhotographedStudents(classroom, 1);
    await expect(getPhotoImage(page, pupil)).toHaveJSProperty('naturalWidth', 480);

    const newPhoto = await page.screenshot({
      type: 'jpeg',
      clip: { x: 0, y: 0, width: 64, height: 48 },
      scale: 'css',
    });
    await storePhoto(classroom, pupil, newPhoto);
    await expect(getPhotoImage(page, pupil)).toHaveJSProperty('naturalWidth', 64);
  }
);

test('with 300 students, only the photos near the screen are mounted and downloaded', async ({
  joinInBrowser,
  joinInNode,
  teacher,
  classroom,
}) => {
  const firstDevice = await joinInNode(teacher);
  await firstDevice.setInspectionOn(true);
  await storePhotographedStudents(classroom, 300);
  const { page } = await joinInBrowser(teacher);
  const downloadUrls = [];
  page.on(
    'request',
    request => request.url().includes('/photos/') && downloadUrls.push(request.url())
  );

  await getButton(page, 'View photos').tap();
  await expect(page.getByText('300 of 300 students')).toBeVisible();
  const tiles = page.getByRole('button', { name: /^Photo of / });
  await expect(tiles.nth(23).locator('img')).toBeAttached();
  expect(await tiles.count()).toBeLessThan(80);
  expect(downloadUrls.length).toBeLessThan(80);
});
