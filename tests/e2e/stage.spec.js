import { readDocument } from '../support/index.js';
import { expect, test } from './support/fixtures.js';
import { enterClassroom, submitRoomCode } from './support/joining.js';
import { getButton, getDialog, getRemoteVideo } from './support/locators.js';
import { holdStageNotice } from './support/stageNotice.js';
import { watchTones } from './support/tones.js';

test('acceptance check 4: a student sees the classmate whom the lead brings on video', async ({
  joinInBrowser,
  teacher,
  student,
  otherStudent,
}) => {
  const lead = await joinInBrowser(teacher);
  await joinInBrowser(student);
  const { page } = await joinInBrowser(otherStudent);
  await expect(getRemoteVideo(page, teacher)).toBeVisible();
  await expect(getRemoteVideo(page, student)).toBeHidden();

  await getButton(lead.page, `Video: ${student.displayName}`).tap();

  await expect(getRemoteVideo(page.getByTestId('small-video'), student)).toBeVisible();
});

test('a second student on video replaces the first', async ({
  joinInBrowser,
  joinInNode,
  teacher,
  student,
  otherStudent,
}) => {
  const { page } = await joinInBrowser(teacher);
  await joinInNode(student);
  await joinInNode(otherStudent);
  await getButton(page, `Video: ${student.displayName}`).tap();
  await expect(getRemoteVideo(page, student)).toBeVisible();

  await getButton(page, `Video: ${otherStudent.displayName}`).tap();

  await expect(getRemoteVideo(page, otherStudent)).toBeVisible();
  await expect(getRemoteVideo(page, student)).toBeHidden();
});

test('a voice speaker is heard only while unmuted and on stage', async ({
  joinInBrowser,
  teacher,
  student,
}) => {
  const lead = await joinInBrowser(teacher);
  const countTones = await watchTones(lead.page);
  const { page } = await joinInBrowser(student);
  await getButton(page, 'Raise hand').tap();
  await expect(lead.page.getByLabel('1 hand up')).toBeVisible();
  expect(await countTones()).toBe(0);

  await getButton(lead.page, `Voice: ${student.displayName}`).tap();
  await expect.poll(countTones).toBe(1);
  await expect(getRemoteVideo(lead.page, student)).toBeHidden();

  await getButton(page, 'Mic on').tap();
  await expect.poll(countTones).toBe(0);

  await getButton(page, 'Muted').tap();
  await expect.poll(countTones).toBe(1);

  await getButton(lead.page, `Remove: ${student.displayName}`).tap();
  await expect.poll(countTones).toBe(0);
});

test('the lead’s video stops for students while the camera is off', async ({
  joinInBrowser,
  teacher,
  student,
}) => {
  const lead = await joinInBrowser(teacher);
  const { page } = await joinInBrowser(student);
  await expect(getRemoteVideo(page, teacher)).toBeVisible();

  await getButton(lead.page, 'Camera on').tap();

  await expect(page.getByText('Camera off')).toBeVisible();
  await expect(getRemoteVideo(page, teacher)).toBeHidden();
});

test('a student can switch the camera only while on video', async ({
  joinInBrowser,
  joinInNode,
  teacher,
  student,
}) => {
  const leadSession = await joinInNode(teacher);
  const { page } = await joinInBrowser(student);
  await expect(getButton(page, 'Switch camera')).toBeHidden();

  await leadSession.setParticipantStage(student.id, 'video');
  await getButton(page, 'Switch camera').tap();

  await expect(page.getByTestId('camera-preview-back')).toBeVisible();
});

test.describe('the notice for a student whose hand is down', () => {
  let page;
  let notice;

  test.beforeEach(async ({ joinInBrowser, joinInNode, teacher, student }) => {
    const leadSession = await joinInNode(teacher);
    ({ page } = await joinInBrowser(student));
    notice = getDialog(page, 'You’re going on video');
    await expect(getRemoteVideo(page, teacher)).toBeVisible();
    await holdStageNotice(page);
    await leadSession.setParticipantStage(student.id, 'video');
  });

  test('shows their preview and publishes nothing', async ({ classroom, student }) => {
    await expect(notice.getByTestId('camera-preview-front')).toBeVisible();

    expect(
      await readDocument(`classrooms/${classroom.roomId}/feeds/${student.id}`)
    ).toBeUndefined();
  });

  test('"Voice only" publishes audio without video', async ({ classroom, student }) => {
    await getButton(notice, 'Voice only').tap();

    await expect
      .poll(() => readDocument(`classrooms/${classroom.roomId}/feeds/${student.id}`))
      .toMatchObject({ hasAudio: true, hasVideo: false });
  });

  test('"Not now" gives up the stage', async () => {
    await getButton(notice, 'Not now').tap();

    await expect(getButton(page, 'Raise hand')).toBeEnabled();
  });
});

test('a student without microphone access gets a hint and no stage action', async ({
  joinInBrowser,
  teacher,
  student,
}) => {
  const lead = await joinInBrowser(teacher);

  const { page } = await joinInBrowser(student, { permissions: ['camera'] });

  await expect(page.getByText('Microphone access is off')).toBeVisible();
  const rosterRow = lead.page.getByTestId(`roster-row-${student.id}`);
  await expect(rosterRow).toContainText('No microphone access');
  await expect(rosterRow.getByRole('button')).toHaveCount(0);
});

test('a student without camera access can be brought on by voice only', async ({
  joinInBrowser,
  openDevice,
  classroom,
  teacher,
  student,
}) => {
  const lead = await joinInBrowser(teacher);
  const { page } = await openDevice({ permissions: ['microphone'] });

  await submitRoomCode(page, classroom.roomId);
  await enterClassroom(page, student);

  await expect(getButton(lead.page, `Voice: ${student.displayName}`)).toBeVisible();
  await expect(getButton(lead.page, `Video: ${student.displayName}`)).toBeHidden();
});
