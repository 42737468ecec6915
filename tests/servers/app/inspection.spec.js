import { expect } from '@playwright/test';

import { openGallery, watchCameraTracks } from '../../e2e/support/inspection.js';
import { getButton } from '../../e2e/support/locators.js';
import { setInspectionInterval } from '../../support/photos.js';
import { test } from './fixtures.js';

test('a student on video is photographed from the track that Janus receives', async ({
  joinInBrowser,
  teacher,
  student,
  classroom,
}) => {
  await setInspectionInterval(classroom, 3);
  const [leadPage, studentPage] = await Promise.all([teacher, student].map(joinInBrowser));
  const getTrackStates = await watchCameraTracks(studentPage);
  await getButton(leadPage, `Video: ${student.displayName}`).tap();
  await expect(leadPage.getByTestId('small-video').locator('video')).toBeVisible();

  await openGallery(leadPage);

  const photo = leadPage.getByTestId(`photo-${student.id}`).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 640);
  expect(await getTrackStates()).toEqual(['live']);
});
