import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';

import { firestore, readDocument } from '../support/index.js';
import { expectScanScreen } from './support/joining.js';
import { getButton } from './support/locators.js';
import { expect, expectAccessiblePage, expectPageHeading, test } from './support/website.js';
import { getTopDialog, selectClassroomAction } from './support/websiteClassrooms.js';
import {
  failRequests,
  FIRESTORE_URL,
  getCallableUrl,
  restoreRequests,
} from './support/websiteNetwork.js';

const getRows = page => page.locator('tbody tr');
const readClassroom = ({ roomId }) => readDocument(`classrooms/${roomId}`);

async function readOwnClassrooms(teacher) {
  const query = firestore.collection('classrooms').where('ownerTeacherId', '==', teacher.id);
  return (await query.get()).docs.map(snapshot => snapshot.data());
}

async function pressKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

test.describe('the list', () => {
  test.beforeEach(async ({ school, classroom: _classroom, teacher, otherTeacher }) => {
    await school.addClassroom({ title: 'Français 8', owner: teacher, state: 'ended' });
    await school.addClassroom({ title: 'Geography', owner: otherTeacher });
  });

  test("has the teacher's own classrooms, newest first", async ({ openWebsite, teacher }) => {
    const { page } = await openWebsite({ account: teacher });

    await expect(getRows(page)).toHaveText([/Français 8/, /Science 7B/]);
    await expectAccessiblePage(page);
  });

  test('is filtered by status with the arrow keys', async ({ openWebsite, teacher }) => {
    const { page } = await openWebsite({ account: teacher });

    await page.getByRole('radio', { name: 'All' }).press('ArrowRight');

    await expect(getRows(page)).toHaveText([/Science 7B/]);
  });

  test('is searched by title, ignoring case and accents', async ({ openWebsite, teacher }) => {
    const { page } = await openWebsite({ account: teacher });

    await page.getByRole('searchbox').fill('FRANCAIS');

    await expect(getRows(page)).toHaveText([/Français 8/]);
  });

  test('is searched by room code', async ({ openWebsite, teacher, classroom }) => {
    const { page } = await openWebsite({ account: teacher });

    await page.getByRole('searchbox').fill(formatRoomCode(classroom.roomId).toLowerCase());

    await expect(getRows(page)).toHaveText([/Science 7B/]);
  });

  test('shows a live class with its students', async ({
    openWebsite,
    teacher,
    student,
    joinInNode,
  }) => {
    const { page } = await openWebsite({ account: teacher });

    await joinInNode(student);
    await joinInNode(teacher);

    await expect(page.getByRole('article')).toContainText('1 student in class');
    await expect(page.getByRole('navigation').getByText('Science 7B')).toBeVisible();
    await expectAccessiblePage(page);
  });

  test('keeps the focus in the page when a row is deleted', async ({ openWebsite, teacher }) => {
    const { page } = await openWebsite({ account: teacher });

    await selectClassroomAction(page, 'Français 8', 'Delete');
    await getButton(getTopDialog(page), 'Delete').press('Enter');

    await expect(getRows(page)).toHaveText([/Science 7B/]);
    await expect(page.getByRole('main')).toBeFocused();
  });

  test('reports a lost connection, then recovers', async ({ openWebsite, teacher }) => {
    const { page } = await openWebsite({ account: teacher });
    await failRequests(page, FIRESTORE_URL);
    await page.reload();
    await expect(page.getByText('Couldn’t load your classrooms')).toBeVisible();

    await restoreRequests(page);

    await expect(getRows(page)).toHaveCount(2);
  });
});

test.describe('creating a classroom', () => {
  async function openCreateDialog(openWebsite, teacher) {
    const { page } = await openWebsite({ account: teacher });
    await getButton(page, 'New classroom').press('Enter');
    await page.keyboard.type('Biology 8C');
    return page;
  }

  test('works by keyboard alone', async ({ openWebsite, teacher }) => {
    const page = await openCreateDialog(openWebsite, teacher);
    await expectAccessiblePage(page);

    await pressKeys(page, 'Tab', 'Tab', 'ArrowDown', 'Tab', 'Tab', 'Enter');

    await expectPageHeading(page, 'Biology 8C');
    expect(await readOwnClassrooms(teacher)).toMatchObject([
      { title: 'Biology 8C', mode: 'interactive', inspectionIntervalSec: 300 },
    ]);
    await expectAccessiblePage(page);
  });

  test('needs a title', async ({ openWebsite, teacher }) => {
    const page = await openCreateDialog(openWebsite, teacher);

    await page.getByLabel('Title').fill('  ');
    await page.keyboard.press('Enter');

    await expect(page.getByLabel('Title')).toHaveAccessibleDescription(
      'Give the classroom a title.'
    );
  });

  test('asks before discarding typed text', async ({ openWebsite, teacher }) => {
    const page = await openCreateDialog(openWebsite, teacher);

    await page.keyboard.press('Escape');
    await expect(getButton(page, 'Keep editing')).toBeFocused();
    await page.keyboard.press('Escape');

    await expect(page.getByLabel('Title')).toHaveValue('Biology 8C');
    await expect(page.getByLabel('Title')).toBeFocused();
  });

  test('returns the focus to its button after discarding', async ({ openWebsite, teacher }) => {
    const page = await openCreateDialog(openWebsite, teacher);

    await page.keyboard.press('Escape');
    await getButton(page, 'Discard').press('Enter');

    await expect(getButton(page, 'New classroom')).toBeFocused();
  });

  test('makes one classroom when the first response is lost', async ({ openWebsite, teacher }) => {
    const page = await openCreateDialog(openWebsite, teacher);
    await page.route(getCallableUrl('createClassroom'), async route => {
      await route.fetch();
      await route.abort();
    });
    await page.keyboard.press('Enter');
    await expect(getTopDialog(page).getByText('Couldn’t connect.')).toBeVisible();

    await restoreRequests(page);
    await page.keyboard.press('Enter');

    await expectPageHeading(page, 'Biology 8C');
    expect(await readOwnClassrooms(teacher)).toHaveLength(1);
  });
});

test.describe("a classroom's page", () => {
  let page;

  test.beforeEach(async ({ openWebsite, teacher, classroom }) => {
    ({ page } = await openWebsite({ account: teacher, path: `/classrooms/${classroom.roomId}` }));
  });

  test('saves an edit', async ({ classroom }) => {
    await getButton(page, 'Edit').click();
    await page.getByLabel('Title').fill('x < 3 & <b>数学</b>');
    await page.getByRole('radio', { name: 'Broadcast' }).check();
    await getButton(page, 'Save changes').click();

    await expectPageHeading(page, 'x < 3 & <b>数学</b>');
    expect(await readClassroom(classroom)).toMatchObject({ mode: 'broadcast' });
  });

  test('locks the type during a lesson', async ({ teacher, joinInNode }) => {
    await getButton(page, 'Edit').click();

    await joinInNode(teacher);

    await expect(page.getByRole('radio', { name: 'Broadcast' })).toBeDisabled();
  });

  test('opens a duplicate that has a new code', async ({ classroom }) => {
    await selectClassroomAction(page, 'Science 7B', 'Duplicate');
    await getButton(getTopDialog(page), 'Duplicate').click();

    await expectPageHeading(page, 'Science 7B (copy)');
    await expect(page.getByText(formatRoomCode(classroom.roomId))).toHaveCount(0);
  });

  test('offers no invitation once the class is ended', async () => {
    await selectClassroomAction(page, 'Science 7B', 'End class');
    await expectAccessiblePage(page);
    await getButton(getTopDialog(page), 'End class').click();

    await expect(page.getByText('Class ended')).toBeVisible();
    await expect(getButton(page, 'Share invitation')).toBeHidden();
    await expectAccessiblePage(page);
  });

  test('dismisses a waiting student when it is deleted', async ({
    student,
    classroom,
    joinInBrowser,
  }) => {
    const { page: studentPage } = await joinInBrowser(student);

    await selectClassroomAction(page, 'Science 7B', 'Delete');
    await getButton(getTopDialog(page), 'Delete').click();

    await expectScanScreen(studentPage);
    await expect(page.getByText('No classrooms yet')).toBeVisible();
    expect(await readClassroom(classroom)).toBeUndefined();
  });

  test('shows a failed deletion in its dialog', async () => {
    await failRequests(page, getCallableUrl('deleteClassroom'));

    await selectClassroomAction(page, 'Science 7B', 'Delete');
    await getButton(getTopDialog(page), 'Delete').click();

    await expect(getTopDialog(page).getByRole('alert')).toContainText('Couldn’t connect.');
  });

  test('returns the focus to the menu when its dialog closes', async () => {
    await getButton(page, 'More for Science 7B').focus();
    await pressKeys(page, 'Enter', 'Tab', 'Enter');
    await expect(getButton(page, 'Copy message')).toBeFocused();

    await page.keyboard.press('Escape');

    await expect(getButton(page, 'More for Science 7B')).toBeFocused();
  });
});

test("another teacher's classroom is not found", async ({
  openWebsite,
  otherTeacher,
  classroom,
}) => {
  const path = `/classrooms/${classroom.roomId}`;

  const { page } = await openWebsite({ account: otherTeacher, path });

  await expect(page.getByText('Classroom not found')).toBeVisible();
  await expectAccessiblePage(page);
});
