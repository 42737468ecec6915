import { expect, test } from './support/fixtures.js';
import {
  chooseRole,
  expectClassroomScreen,
  expectScanScreen,
  scanClassroom,
  submitCredentials,
} from './support/joining.js';
import { getButton, getDialog, getRemoteVideo } from './support/locators.js';

test('acceptance check 3: an observing teacher gets the student toolbar', async ({
  joinInBrowser,
  teacher,
}) => {
  const { page } = await joinInBrowser(teacher, { classRole: 'observer' });

  await expect(getButton(page.getByRole('toolbar'), 'Raise hand')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
});

test('replacing the lead needs a confirmation and makes them an observer', async ({
  joinInBrowser,
  openDevice,
  classroom,
  teacher,
  otherTeacher,
}) => {
  const formerLead = await joinInBrowser(teacher);
  const newLead = await openDevice();
  await scanClassroom(newLead, classroom);
  await submitCredentials(newLead.page, otherTeacher);
  await expect(
    newLead.page.getByRole('radio', { name: 'Lead teacher (replace)' })
  ).not.toBeChecked();

  await chooseRole(newLead.page, 'lead');
  await getButton(getDialog(newLead.page, 'Replace Ms. Nadia?'), 'Replace').tap();

  await expect(newLead.page.getByRole('switch', { name: 'Hands' })).toBeVisible();
  await expect(getButton(formerLead.page, 'Raise hand')).toBeVisible();
  await expect(getRemoteVideo(formerLead.page, otherTeacher)).toBeVisible();
});

test('a second device takes over, and the first says why', async ({ joinInBrowser, student }) => {
  const firstDevice = await joinInBrowser(student);

  const secondDevice = await joinInBrowser(student);

  await expect(firstDevice.page.getByText('You joined this class on another device')).toBeVisible();
  await expectScanScreen(firstDevice.page);
  await expectClassroomScreen(secondDevice.page);
});
