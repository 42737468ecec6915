import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';

import { getButton } from '../e2e/support/locators.js';
import { submitSignIn } from '../e2e/support/website.js';
import { getTopDialog, selectClassroomAction } from '../e2e/support/websiteClassrooms.js';
import {
  failRequests,
  FIRESTORE_URL,
  getCallableUrl,
  stallRequests,
} from '../e2e/support/websiteNetwork.js';
import { firestore } from '../support/index.js';
import { expect, test } from './support/website.js';

const DAY_MS = 24 * 60 * 60_000;
const OTHER_CLASSROOMS = [
  { title: 'Science 7A' },
  { title: 'Science club', mode: 'broadcast' },
  { title: 'Biology 8C' },
  { title: 'Science 7C', state: 'ended' },
  { title: 'Lab safety talk', mode: 'broadcast', state: 'ended' },
];

function createCapture(page, capturePage) {
  return async (name, text) => {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await capturePage(page, name);
  };
}

test.beforeEach(({ school }) =>
  firestore.doc(`schools/${school.schoolId}`).set({ name: 'Alder School' })
);

test('sign-in and password', async ({ openWebsite, capturePage, student }) => {
  const { page, context } = await openWebsite();
  const capture = createCapture(page, capturePage);
  await capture('sign-in', 'Use the account');
  await submitSignIn(page, { ...student, password: 'not-the-password' });
  await capture('sign-in-wrong-password', 'isn’t right');
  await context.setOffline(true);
  await capture('sign-in-offline', 'No connection');
  await context.setOffline(false);

  await submitSignIn(page, student);
  await capture('student-home', 'Join your class');
  await page.goto('/classrooms');
  await capture('no-access', 'This page is for teachers');
  await page.goto('/password');
  await capture('password', 'New password again');
  await getButton(page, 'Change password').click();
  await capture('password-invalid', 'Type a new password.');
  await page.goto('/unknown');
  await capture('page-not-found', 'Page not found');
});

test('classrooms', async ({ openWebsite, capturePage, school, teacher, student, joinInNode }) => {
  for (const [index, fields] of OTHER_CLASSROOMS.entries()) {
    await school.addClassroom({ ...fields, createdAt: new Date(Date.now() - index * DAY_MS) });
  }
  await joinInNode(teacher);
  await joinInNode(student);
  const { page } = await openWebsite({ account: teacher });
  const capture = createCapture(page, capturePage);
  await capture('list', '1 student in class');

  await page.getByRole('searchbox').fill('geography');
  await capture('list-no-match', 'No classrooms match');
  await page.getByRole('link', { name: 'Open classroom' }).click();
  await capture('classroom-live', 'A lesson is running');
  await getButton(page, 'More for Science 7B').click();
  await capture('classroom-menu', 'Duplicate');
  await page.keyboard.press('Escape');

  for (const actionName of ['Share invitation', 'Edit', 'Duplicate', 'End class', 'Delete']) {
    await selectClassroomAction(page, 'Science 7B', actionName);
    await capturePage(page, `dialog-${actionName.toLowerCase().replace(' ', '-')}`);
    await page.keyboard.press('Escape');
  }
  await page.emulateMedia({ media: 'print' });
  await capture('classroom-printed', 'Need the app?');
  await page.emulateMedia({ media: 'screen' });

  await page.goto('/classrooms');
  await page.getByRole('link', { name: 'Open Science 7C' }).click();
  await capture('classroom-ended', 'This code no longer works');
  await page.goto('/classrooms/00000000');
  await capture('classroom-not-found', 'Classroom not found');

  await page.setViewportSize({ width: 390, height: 844 });
  await getButton(page, 'Menu').click();
  await capture('menu', 'Live now');
});

test('the first classroom', async ({ openWebsite, capturePage, teacher }) => {
  const { page } = await openWebsite({ account: teacher });
  const capture = createCapture(page, capturePage);
  await capture('list-empty', 'No classrooms yet');

  await getButton(page, 'New classroom').click();
  await getButton(getTopDialog(page), 'Create classroom').click();
  await capture('dialog-create-invalid', 'Give the classroom a title.');
  await page
    .getByLabel('Title')
    .fill('Environmental Science and Sustainability, Year 7 (Tuesday afternoon group)');
  await failRequests(page, getCallableUrl('createClassroom'));
  await getButton(getTopDialog(page), 'Create classroom').click();
  await capture('dialog-create-failed', 'Couldn’t connect');
  await page.unroute(getCallableUrl('createClassroom'));
  await getButton(getTopDialog(page), 'Create classroom').click();
  await capture('classroom-new', 'Ready when you are');

  await stallRequests(page, FIRESTORE_URL);
  await page.goto('/classrooms');
  await expect(page.getByRole('status', { name: 'Loading classrooms' })).toBeVisible();
  await capturePage(page, 'list-loading');
  await failRequests(page, FIRESTORE_URL);
  await page.reload();
  await capture('list-failed', 'Couldn’t load your classrooms');
  await page.goto('/classrooms/00000000');
  await capture('classroom-failed', 'Couldn’t load this classroom');
});

test('invitation', async ({ openWebsite, capturePage, school, classroom }) => {
  const endedClassroom = await school.addClassroom({ title: 'History 6A', state: 'ended' });
  const { page } = await openWebsite({ path: `/join/${formatRoomCode(classroom.roomId)}` });
  const capture = createCapture(page, capturePage);
  await capture('join', 'Open in Chalkbell');

  await page.goto(`/join/${endedClassroom.roomId}`);
  await capture('join-ended', 'This class has ended');
  await page.goto('/join/0000-0000');
  await capture('join-unknown', 'No class has this code');
  await stallRequests(page, getCallableUrl('getClassroomSummary'));
  await page.reload();
  await capture('join-loading', 'Finding your class');
  await failRequests(page, getCallableUrl('getClassroomSummary'));
  await page.reload();
  await capture('join-failed', 'Couldn’t open the invitation');
});
