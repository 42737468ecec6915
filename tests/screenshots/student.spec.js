import { enterClassroom } from '../e2e/support/joining.js';
import {
  getButton,
  getDialog,
  getHeading,
  getMessageInput,
  getRemoteVideo,
} from '../e2e/support/locators.js';
import { sendMessage } from '../e2e/support/messages.js';
import { holdStageNotice } from '../e2e/support/stageNotice.js';
import { expect, test } from './support/fixtures.js';
import { populateClassroom } from './support/populateClassroom.js';
import { readVideoPixels } from './support/readVideoPixels.js';

test.describe('in a full class', () => {
  let page;
  let camera;
  let leadSession;

  test.beforeEach(async ({ school, classroom, teacher, student, joinInBrowser, joinInNode }) => {
    leadSession = await joinInNode(teacher);
    const [mateo, priya, jonas] = await populateClassroom({
      school,
      classroom,
      teacher,
      joinInNode,
    });
    await leadSession.setParticipantStage(mateo.account.id, 'video');
    await leadSession.setParticipantStage(priya.account.id, 'voice');
    await leadSession.setParticipantStage(jonas.account.id, 'voice');
    ({ page, camera } = await joinInBrowser(student));
    await sendMessage(page, 'So that’s why my window fogs up in the morning!');
    await expect(getRemoteVideo(page, mateo.account)).toBeVisible();
    await camera.showPicture(await readVideoPixels(getRemoteVideo(page, mateo.account)));
    await expect(page.getByText('Sending…')).toBeHidden();
  });

  test('listening', async ({ capture }) => {
    await capture(page, 'chat');

    await getMessageInput(page).fill('A very long message. '.repeat(25));
    await capture(page, 'message-too-long', { viewportNames: ['phone', 'tabletLandscape'] });

    await getButton(page, 'Raise hand').tap();
    await page.getByRole('tab', { name: 'Roster' }).tap();
    await expect(getHeading(page, 'Hands up · 4')).toBeVisible();
    await capture(page, 'hand-raised-roster');

    await page.getByRole('tab', { name: 'Chat' }).tap();
    await leadSession.updateSettings({ handsAllowed: false, chatAllowed: false });
    await expect(getButton(page, 'Raise hand')).toBeDisabled();
    await capture(page, 'hands-and-chat-blocked');

    await getButton(page, 'Hide chat and roster').tap();
    await page.getByTestId('small-video').tap();
    await capture(page, 'panel-hidden-videos-swapped');

    await page.getByTestId('small-video').tap();
    await getButton(page, 'Full screen').tap();
    await capture(page, 'full-screen');
  });

  test('speaking', async ({ student, capture }) => {
    await leadSession.setParticipantStage(student.id, 'video');
    await expect(getButton(page, 'Switch camera')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
    await capture(page, 'on-video');

    await leadSession.setParticipantStage(student.id, 'voice');
    await getButton(page, 'Mic on').tap();
    await expect(getButton(page, 'Switch camera')).toBeHidden();
    await capture(page, 'on-voice-muted');

    await getButton(page, 'Leave stage').tap();
    await expect(getButton(page, 'Raise hand')).toBeVisible();
    await holdStageNotice(page);
    await leadSession.setParticipantStage(student.id, 'voice');
    await expect(getDialog(page, 'You’re going on voice')).toBeVisible();
    await capture(page, 'stage-notice-voice');

    await leadSession.setParticipantStage(student.id, 'video');
    await expect(getDialog(page, 'You’re going on video')).toBeVisible();
    await capture(page, 'stage-notice-video');
  });
});

test('without a teacher', async ({ teacher, student, joinInBrowser, joinInNode, capture }) => {
  const { page } = await joinInBrowser(student);
  await expect(getHeading(page, 'Waiting for the teacher')).toBeVisible();
  await capture(page, 'waiting');

  const leadSession = await joinInNode(teacher);
  await leadSession.leave();
  await expect(getHeading(page, 'The teacher stepped out')).toBeVisible();
  await capture(page, 'teacher-left');

  await getButton(page, 'Leave').tap();
  await capture(page, 'leave');

  await (await joinInNode(teacher)).finishLesson();
  await expect(page.getByText('The lesson has finished')).toBeVisible();
  await capture(page, 'lesson-finished');
});

test('observer', async ({ teacher, otherTeacher, joinInBrowser, joinInNode, capture }) => {
  await joinInNode(teacher);
  const { page } = await joinInBrowser(otherTeacher, { classRole: 'observer' });
  await expect(getRemoteVideo(page, teacher)).toBeVisible();
  await capture(page, 'observer');
});

test('microphone denied', async ({ teacher, student, joinInBrowser, joinInNode, capture }) => {
  await joinInNode(teacher);
  const { page } = await joinInBrowser(student, { permissions: ['camera'] });
  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await capture(page, 'microphone-denied');
});

test('camera denied', async ({ classroom, teacher, student, openDevice, joinInNode, capture }) => {
  const leadSession = await joinInNode(teacher);
  const { page } = await openDevice({
    url: `/join/${classroom.roomId}`,
    permissions: ['microphone'],
  });
  await enterClassroom(page, student);
  await leadSession.setParticipantStage(student.id, 'voice');
  await expect(getButton(page, 'Mic on')).toBeVisible();
  await capture(page, 'camera-denied');
});
