import { createQrPayload, formatRoomCode } from '@chalkbell/functions/shared/roomCode';

import { expect, test } from './support/fixtures.js';
import {
  expectClassroomScreen,
  expectScanScreen,
  expectSignInScreen,
  leaveClassroom,
  scanClassroom,
  submitCredentials,
  submitRoomCode,
} from './support/joining.js';
import { getButton, getHeading } from './support/locators.js';
import { VIEWPORTS } from './support/viewports.js';

test.use({ viewport: VIEWPORTS.phone });

test('acceptance check 1: a QR code that is not a classroom code stays on Scan', async ({
  openDevice,
}) => {
  const { page, camera } = await openDevice();
  await expect(page.getByText('Scan classroom code')).toBeVisible();

  await camera.showQrCode('A shopping list');

  await expect(page.getByRole('alert')).toContainText('Not a classroom code');
  await expectScanScreen(page);
});

test('a classroom code is accepted after an invalid one', async ({ openDevice, classroom }) => {
  const device = await openDevice();
  await device.camera.showQrCode('A shopping list');
  await expect(device.page.getByText('Not a classroom code')).toBeVisible();

  await scanClassroom(device, classroom);

  await expectSignInScreen(device.page);
});

test('a typed code ignores case and the dash', async ({ openDevice, classroom }) => {
  const { page } = await openDevice();

  await submitRoomCode(page, formatRoomCode(classroom.roomId).toLowerCase());

  await expectSignInScreen(page);
  await expect(page.getByText(classroom.title)).toBeVisible();
});

test('Paste takes the code from an invitation', async ({ openDevice, classroom }) => {
  const { page } = await openDevice({ permissions: ['clipboard-read', 'clipboard-write'] });
  const invitation = `Join Science 7B today.\nRoom code: ${formatRoomCode(classroom.roomId)}`;
  await page.evaluate(text => navigator.clipboard.writeText(text), invitation);
  await getButton(page, 'Type a room code').tap();

  await getButton(page, 'Paste').tap();

  await expect(page.getByRole('textbox', { name: 'Room code' })).toHaveValue(classroom.roomId);
});

test('an unknown code shows an error and keeps the typed text', async ({ openDevice }) => {
  const { page } = await openDevice();

  await submitRoomCode(page, 'ZZZZZZZZ');

  await expect(page.getByText('No class has this code')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Room code' })).toHaveValue('ZZZZZZZZ');
});

test('a join link opens Sign-in for its classroom', async ({ openDevice, classroom }) => {
  const { page } = await openDevice({ url: `/join/${classroom.roomId}` });

  await expectSignInScreen(page);
  await expect(page.getByText(classroom.title)).toBeVisible();
});

test('a denied camera offers Settings and the typed code', async ({ openDevice, classroom }) => {
  const { page } = await openDevice({ permissions: [] });

  await expect(getHeading(page, 'Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await submitRoomCode(page, classroom.roomId);
  await expectSignInScreen(page);
});

test('an ended class is reported without sign-in', async ({ openDevice, school }) => {
  const endedClassroom = await school.addClassroom({ state: 'ended' });
  const { page, camera } = await openDevice();

  await camera.showQrCode(createQrPayload(endedClassroom));

  await expect(page.getByRole('alert')).toContainText('This class has ended');
  await expectScanScreen(page);
});

test('a student is told that a broadcast is watched on the web', async ({
  openDevice,
  school,
  student,
}) => {
  const device = await openDevice();
  await scanClassroom(device, await school.addClassroom({ mode: 'broadcast' }));

  await submitCredentials(device.page, student);

  await expect(device.page.getByText('Broadcast is watched on the web')).toBeVisible();
  await expectScanScreen(device.page);
});

test('a recent class survives a restart and joins with one tap', async ({
  joinInBrowser,
  student,
}) => {
  const { page } = await joinInBrowser(student);
  await leaveClassroom(page);
  await page.reload();

  await getButton(page, 'Science 7B, Ms. Nadia, Today').tap();

  await expectClassroomScreen(page);
});
