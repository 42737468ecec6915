import { expect, test } from './support/fixtures.js';
import { getButton, getDialog, getHeading } from './support/locators.js';
import { VIEWPORTS } from './support/viewports.js';

test('acceptance check 5: blocking hands lowers a raised hand and disables the button', async ({
  joinInBrowser,
  teacher,
  student,
}) => {
  const lead = await joinInBrowser(teacher);
  const { page } = await joinInBrowser(student);
  await getButton(page, 'Raise hand').tap();
  await expect(lead.page.getByLabel('1 hand up')).toBeVisible();

  await lead.page.getByRole('switch', { name: 'Hands' }).tap();

  await expect(getButton(page, 'Raise hand')).toBeDisabled();
  await expect(page.getByText('Your teacher has turned off hand raising.')).toBeVisible();
  await expect(lead.page.getByLabel('1 hand up')).toBeHidden();
});

test('a student can lower their own hand', async ({
  joinInBrowser,
  joinInNode,
  teacher,
  student,
}) => {
  const leadSession = await joinInNode(teacher);
  const countRaisedHands = () => leadSession.store.getState().raisedHands.length;
  const { page } = await joinInBrowser(student);
  await getButton(page, 'Raise hand').tap();
  await expect.poll(countRaisedHands).toBe(1);

  await getButton(page, 'Lower hand').tap();

  await expect.poll(countRaisedHands).toBe(0);
});

test('the roster lists hands in the order that they were raised', async ({
  joinInBrowser,
  joinInNode,
  teacher,
  student,
  otherStudent,
}) => {
  const { page } = await joinInBrowser(teacher);
  const studentSession = await joinInNode(student);
  const otherSession = await joinInNode(otherStudent);
  const getRowTop = async account =>
    (await page.getByTestId(`roster-row-${account.id}`).boundingBox()).y;

  await otherSession.raiseHand();
  await studentSession.raiseHand();

  await expect(getHeading(page, 'Hands up · 2')).toBeVisible();
  await expect
    .poll(async () => (await getRowTop(student)) - (await getRowTop(otherStudent)))
    .toBeGreaterThan(0);
});

test('a lead on a phone blocks hands from More', async ({
  joinInBrowser,
  joinInNode,
  teacher,
  student,
}) => {
  const { page } = await joinInBrowser(teacher, { viewport: VIEWPORTS.phone });
  const studentSession = await joinInNode(student);

  await getButton(page, 'More').tap();
  await getDialog(page, 'More').getByRole('switch', { name: 'Hands' }).tap();

  await expect.poll(() => studentSession.store.getState().classroom.handsAllowed).toBe(false);
});

test('a failed change shows an error and the switch returns', async ({
  joinInBrowser,
  teacher,
}) => {
  const { page } = await joinInBrowser(teacher);
  const handsSwitch = page.getByRole('switch', { name: 'Hands' });
  await page.route('**/updateClassroomSettings', route => route.abort());

  await handsSwitch.tap();

  await expect(page.getByRole('alert')).toContainText('Couldn’t connect');
  await expect(handsSwitch).toBeChecked();
});
