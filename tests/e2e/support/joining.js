import { createQrPayload } from '@chalkbell/functions/shared/roomCode';
import { expect } from '@playwright/test';

import { getButton, getHeading } from './locators.js';

const ROLE_LABELS = { lead: 'Lead teacher', observer: 'Observing teacher' };

function getDefaultClassRole(account) {
  return account.role === 'teacher' ? 'lead' : 'student';
}

/** Holds the classroom's QR code in front of the camera until the app has left Scan. */
export async function scanClassroom({ page, camera }, classroom) {
  await expectScanScreen(page);
  await camera.showQrCode(createQrPayload(classroom));
  await expect(getButton(page, 'Type a room code')).toBeHidden();
  await camera.clear();
}

export async function submitRoomCode(page, text) {
  await getButton(page, 'Type a room code').tap();
  await page.getByRole('textbox', { name: 'Room code' }).pressSequentially(text);
  await getButton(page, 'Continue').tap();
}

export async function submitCredentials(page, { loginId, password }) {
  await page.getByLabel('School account ID').fill(loginId);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').tap();
}

export async function chooseRole(page, classRole) {
  await page.getByRole('radio', { name: ROLE_LABELS[classRole] }).tap();
  await getButton(page, 'Join class').tap();
}

/** Goes from Sign-in into the classroom. */
export async function enterClassroom(page, account, classRole = getDefaultClassRole(account)) {
  await submitCredentials(page, account);
  if (classRole !== 'student') await chooseRole(page, classRole);
  await expectClassroomScreen(page);
}

export async function leaveClassroom(page) {
  await getButton(page, 'Leave').tap();
  await getButton(page.getByRole('dialog'), 'Leave').tap();
  await expectScanScreen(page);
}

export async function expectScanScreen(page) {
  await expect(getButton(page, 'Type a room code')).toBeVisible();
  await expect(page.getByTestId('stage')).toBeHidden();
}

export function expectSignInScreen(page) {
  return expect(getHeading(page, 'Sign in')).toBeVisible();
}

export function expectClassroomScreen(page) {
  return expect(page.getByTestId('stage')).toBeVisible();
}
