import { expect, test } from './support/fixtures.js';
import { expectClassroomScreen, expectScanScreen, leaveClassroom } from './support/joining.js';
import {
  getButton,
  getDialog,
  getHeading,
  getMessageInput,
  getRemoteVideo,
} from './support/locators.js';

test('a student waits with chat and hands closed until the lead joins', async ({
  joinInBrowser,
  joinInNode,
  teacher,
  student,
}) => {
  const { page } = await joinInBrowser(student);
  await expect(getHeading(page, 'Waiting for the teacher')).toBeVisible();
  await expect(getButton(page, 'Raise hand')).toBeDisabled();
  await expect(getMessageInput(page)).toBeDisabled();

  await joinInNode(teacher);

  await expect(getRemoteVideo(page, teacher)).toBeVisible();
  await expect(getButton(page, 'Raise hand')).toBeEnabled();
  await expect(getMessageInput(page)).toBeEditable();
});

test('Stay cancels leaving', async ({ joinInBrowser, student }) => {
  const { page } = await joinInBrowser(student);
  await getButton(page, 'Leave').tap();

  await getButton(getDialog(page, 'Leave this class?'), 'Stay').tap();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expectClassroomScreen(page);
});

test('a student who leaves disappears from the roster', async ({
  joinInBrowser,
  teacher,
  student,
}) => {
  const lead = await joinInBrowser(teacher);
  const { page } = await joinInBrowser(student);
  const rosterName = lead.page.getByTestId('roster').getByText(student.displayName);
  await expect(rosterName).toBeVisible();

  await leaveClassroom(page);

  await expect(rosterName).toBeHidden();
});

test('students stay when the lead only leaves', async ({ joinInBrowser, teacher, student }) => {
  const lead = await joinInBrowser(teacher);
  const { page } = await joinInBrowser(student);

  await leaveClassroom(lead.page);

  await expect(getHeading(page, 'The teacher stepped out')).toBeVisible();
});

test('Finish lesson returns everyone to Scan', async ({ joinInBrowser, teacher, student }) => {
  const lead = await joinInBrowser(teacher);
  const { page } = await joinInBrowser(student);

  await getButton(lead.page, 'Leave').tap();
  await getButton(lead.page, 'Finish lesson').tap();

  await expect(page.getByText('The lesson has finished')).toBeVisible();
  await expectScanScreen(page);
  await expectScanScreen(lead.page);
});
