import {
  getIndicator,
  getPhotoTile,
  openGallery,
  storePhotographedStudents,
} from '../e2e/support/inspection.js';
import { getButton, getDialog, getHeading } from '../e2e/support/locators.js';
import { VIEWPORTS } from '../e2e/support/viewports.js';
import { skipFirstRound, storePhoto, storeStudent } from '../support/photos.js';
import { expect, test } from './support/fixtures.js';
import { joinAsLead } from './support/joinAsLead.js';

const MAIN_VIEWPORTS = { viewportNames: ['phone', 'tabletLandscape'] };

test('inspection for the lead', async ({ joinInBrowser, teacher, student, classroom, capture }) => {
  const { page } = await joinAsLead({ joinInBrowser, teacher, student });
  await openGallery(page);
  await expect(getHeading(page, 'Waiting for photos')).toBeVisible();
  await capture(page, 'gallery-waiting');

  await skipFirstRound(classroom);
  await expect(getHeading(page, 'No students yet')).toBeVisible();
  await capture(page, 'gallery-no-students', MAIN_VIEWPORTS);

  const [pupil] = await storePhotographedStudents(classroom, 21);
  await storeStudent(classroom, { id: 'bea', displayName: 'Bea L.', hasCameraAccess: false });
  await storeStudent(classroom, { id: 'cai', displayName: 'Cai-Alexander Featherstonehaugh' });
  await storePhoto(
    classroom,
    await storeStudent(classroom, { id: 'dev', displayName: 'Dev M.' }),
    null
  );
  await expect(getButton(page, 'Retry photo of Dev M.')).toBeVisible();
  await capture(page, 'gallery');

  await getPhotoTile(page, pupil).tap();
  await expect(page.getByTestId('enlarged-photo')).toBeVisible();
  await capture(page, 'enlarged');
  while (!(await getHeading(page, 'Dev M.').isVisible())) await getButton(page, 'Next photo').tap();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'enlarged-failed', MAIN_VIEWPORTS);
  await getButton(page, 'Close').tap();

  await getButton(page, 'Back to class').tap();
  await capture(page, 'lead-classroom', { viewportNames: ['tablet', 'tabletLandscape'] });
  await page.setViewportSize(VIEWPORTS.phone);
  await getButton(page, 'More').tap();
  await capture(page, 'lead-more', { viewportNames: ['phone', 'smallPhone'] });

  await getButton(page, 'View photos').tap();
  await getDialog(page, 'Photo inspection').getByRole('switch').tap();
  await expect(getHeading(page, 'Photo inspection is off')).toBeVisible();
  await capture(page, 'gallery-off', MAIN_VIEWPORTS);
});

test('inspection of 300 students', async ({ joinInBrowser, teacher, classroom, capture }) => {
  const { page } = await joinInBrowser(teacher);
  await openGallery(page);
  await storePhotographedStudents(classroom, 300);
  await expect(page.getByText('300 of 300 students')).toBeVisible({ timeout: 60_000 });

  await page.getByTestId('photo-grid').hover();
  await page.mouse.wheel(0, 4_000);
  const tilesWithoutImage = page
    .getByRole('button', { name: /^Photo of / })
    .filter({ hasNot: page.locator('img') });
  await expect(tilesWithoutImage).toHaveCount(0);
  await capture(page, 'gallery-300', { viewportNames: ['tabletLandscape'] });
});

test('inspection for a student', async ({
  joinInBrowser,
  joinInNode,
  teacher,
  student,
  capture,
}) => {
  const lead = await joinInNode(teacher);
  const { page } = await joinInBrowser(student);
  await lead.setInspectionOn(true);
  await getButton(page, 'Raise hand').tap();
  await expect(getIndicator(page)).toBeVisible();
  await capture(page, 'indicator');

  await getButton(page, 'Full screen').tap();
  await capture(page, 'indicator-full-screen');
  await getIndicator(page).tap();
  await expect(getDialog(page, 'About photo inspection')).toBeVisible();
  await capture(page, 'explanation');
});
