import { createQrPayload } from '@chalkbell/functions/shared/roomCode';

import {
  chooseRole,
  expectClassroomScreen,
  expectSignInScreen,
  leaveClassroom,
  scanClassroom,
  submitCredentials,
} from '../e2e/support/joining.js';
import { getButton, getDialog, getHeading } from '../e2e/support/locators.js';
import { expect, test } from './support/fixtures.js';

test('scan', async ({ openDevice, school, capture }) => {
  const { page, camera, context } = await openDevice();
  await expect(page.getByText('Scan classroom code')).toBeVisible();
  await capture(page, 'scan');

  await camera.showQrCode('A shopping list');
  await expect(page.getByText('Not a classroom code')).toBeVisible();
  await capture(page, 'scan-invalid-code');

  await camera.showQrCode(createQrPayload(await school.addClassroom({ state: 'ended' })));
  await expect(page.getByText('This class has ended')).toBeVisible();
  await capture(page, 'scan-class-ended');

  await camera.clear();
  await page.reload();
  await expect(page.getByText('Scan classroom code')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('No connection')).toBeVisible();
  await capture(page, 'scan-offline');
});

test('scan when signed in', async ({ joinInBrowser, school, teacher, student, capture }) => {
  const device = await joinInBrowser(student);
  const { page, camera } = device;
  await leaveClassroom(page);
  await scanClassroom(device, await school.addClassroom({ owner: teacher, title: 'Math 7B' }));
  await expectClassroomScreen(page);
  await leaveClassroom(page);
  await expect(page.getByRole('button', { name: 'Math 7B' })).toBeVisible();
  await capture(page, 'scan-recent-classes');

  await camera.showQrCode(createQrPayload(await school.addClassroom({ mode: 'broadcast' })));
  await expect(page.getByText('Broadcast is watched on the web')).toBeVisible();
  await capture(page, 'scan-broadcast-notice');

  await page.getByRole('button', { name: 'Not you?' }).tap();
  await expect(getDialog(page, 'Sign out?')).toBeVisible();
  await capture(page, 'scan-sign-out');
});

test('camera denied and room code', async ({ openDevice, capture }) => {
  const { page } = await openDevice({ permissions: [] });
  await expect(getHeading(page, 'Camera access is off')).toBeVisible();
  await capture(page, 'scan-camera-denied');

  await getButton(page, 'Type a room code').tap();
  const codeInput = page.getByRole('textbox', { name: 'Room code' });
  await codeInput.pressSequentially('K7M29');
  await capture(page, 'room-code');

  await codeInput.pressSequentially('ZZZ');
  await getButton(page, 'Continue').tap();
  await expect(page.getByText('No class has this code')).toBeVisible();
  await capture(page, 'room-code-unknown');
});

test('sign-in', async ({ openDevice, classroom, school, capture }) => {
  const { page, context } = await openDevice({ url: `/join/${classroom.roomId}` });
  await expectSignInScreen(page);
  await capture(page, 'sign-in');

  await submitCredentials(page, { loginId: 'ab', password: '' });
  await expect(page.getByText('Type your password.')).toBeVisible();
  await capture(page, 'sign-in-invalid-fields');

  await submitCredentials(page, { loginId: 'nadia.r', password: 'wrong-password' });
  await expect(page.getByText('That ID or password isn’t right.')).toBeVisible();
  await capture(page, 'sign-in-wrong-credentials');

  await submitCredentials(page, await school.addStudent({ disabled: true }));
  await expect(page.getByText('Account disabled')).toBeVisible();
  await capture(page, 'sign-in-account-disabled');

  await context.setOffline(true);
  await expect(getButton(page, 'Sign in')).toBeDisabled();
  await capture(page, 'sign-in-offline');
});

test('role choice', async ({
  openDevice,
  joinInNode,
  classroom,
  teacher,
  otherTeacher,
  capture,
}) => {
  const { page } = await openDevice({ url: `/join/${classroom.roomId}` });
  await submitCredentials(page, teacher);
  await expect(getButton(page, 'Join class')).toBeVisible();
  await capture(page, 'role-choice');

  await joinInNode(otherTeacher);
  await page.reload();
  await expect(page.getByText('Mr. Anton is leading now')).toBeVisible();
  await capture(page, 'role-choice-lead-present');

  await chooseRole(page, 'lead');
  await expect(getDialog(page, 'Replace Mr. Anton?')).toBeVisible();
  await capture(page, 'role-choice-confirm');
});

test('joining', async ({ openDevice, classroom, student, capture }) => {
  const { page } = await openDevice({ url: `/join/${classroom.roomId}` });
  const routePromise = new Promise(resolve => page.route('**/joinClassroom', resolve));
  await submitCredentials(page, student);
  await expect(getHeading(page, 'Joining Science 7B…')).toBeVisible();
  await capture(page, 'joining');

  await (await routePromise).abort();
  await expect(getHeading(page, 'Couldn’t join Science 7B')).toBeVisible();
  await capture(page, 'joining-failed');
});
