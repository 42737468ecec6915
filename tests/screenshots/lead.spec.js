import { getButton, getDialog, getRemoteVideo } from '../e2e/support/locators.js';
import { VIEWPORTS } from '../e2e/support/viewports.js';
import { expect, test } from './support/fixtures.js';
import { joinAsLead } from './support/joinAsLead.js';
import { populateClassroom } from './support/populateClassroom.js';

test('a full class', async ({
  school,
  classroom,
  teacher,
  student,
  joinInBrowser,
  joinInNode,
  capture,
}) => {
  const { page } = await joinAsLead({ joinInBrowser, teacher, student });
  await expect(page.getByText('No students yet')).toBeVisible();
  await capture(page, 'empty-class');

  const [mateo, priya, jonas] = await populateClassroom({ school, classroom, teacher, joinInNode });
  await getButton(page, `Video: ${mateo.account.displayName}`).tap();
  await getButton(page, `Voice: ${jonas.account.displayName}`).tap();
  await getButton(page, `Voice: ${priya.account.displayName}`).tap();
  await expect(getRemoteVideo(page, mateo.account)).toBeVisible();
  await expect(page.getByLabel('Priya N., speaking')).toBeVisible();
  await capture(page, 'roster');

  await page.setViewportSize(VIEWPORTS.phoneLandscape);
  await getButton(page, 'Show chat and roster').tap();
  await capture(page, 'roster-panel-open', { viewportNames: ['phoneLandscape'] });

  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await page.getByRole('tab', { name: 'Chat' }).tap();
  await capture(page, 'chat');

  await page.getByRole('switch', { name: 'Chat' }).tap();
  await getButton(page, 'Mic on').tap();
  await getButton(page, 'Camera on').tap();
  await expect(page.getByText('Chat is off for students')).toBeVisible();
  await capture(page, 'muted-camera-off-chat-blocked');
});

test('dialogs', async ({ teacher, student, joinInBrowser, capture }) => {
  const { page } = await joinAsLead(
    { joinInBrowser, teacher, student },
    { viewport: VIEWPORTS.phone }
  );
  await getButton(page, 'More').tap();
  await expect(getDialog(page, 'More')).toBeVisible();
  await capture(page, 'more', {
    viewportNames: ['phone', 'phoneLandscape', 'tablet', 'smallPhone'],
  });

  await page.route('**/updateClassroomSettings', route => route.abort());
  await page.getByRole('switch', { name: 'Hands' }).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'error-toast', { viewportNames: ['phone'] });
  await expect(page.getByRole('alert')).toBeHidden();

  await getButton(page, 'Close').tap();
  await getButton(page, 'Leave').tap();
  await expect(getButton(page, 'Finish lesson')).toBeVisible();
  await capture(page, 'leave');
});

test('microphone denied', async ({ teacher, student, joinInBrowser, capture }) => {
  const { page } = await joinAsLead(
    { joinInBrowser, teacher, student },
    { permissions: ['camera'] }
  );
  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await capture(page, 'microphone-denied');
});
