import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { PORTS } from '../../../dev/environment.js';
import { getButton } from './locators.js';

export const FILE_SERVER_URL = `http://*:${PORTS.files}/**`;

// LibreOffice starts slowly on a busy machine, and other tests share the converter.
const CONVERSION_TIMEOUT_MS = 90_000;

/** The running test's directory for the files of tests/support/coursewareFixtures.js. */
export async function createFixtureDirectory() {
  const directory = test.info().outputPath('fixtures');
  await mkdir(directory, { recursive: true });
  return directory;
}

export function getCoursewareCard(page) {
  return page.getByRole('region', { name: 'Courseware' });
}

export function getFileRow(page, name) {
  return getCoursewareCard(page).getByRole('listitem').filter({ hasText: name });
}

/** `files` are paths, or `{name, mimeType, buffer}`. `page` shows a classroom on the website. */
export async function chooseFiles(page, files, button = getButton(page, 'Choose files')) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(files);
}

export function expectConversionResult(page, name, text) {
  return expect(getFileRow(page, name)).toContainText(text, { timeout: CONVERSION_TIMEOUT_MS });
}

/** Uploads the files at `filePaths` on the classroom's `page`, and waits until they are ready. */
export async function uploadCourseware(page, filePaths) {
  await chooseFiles(page, filePaths);
  for (const filePath of filePaths) {
    await expectConversionResult(page, path.basename(filePath), 'Ready');
  }
}

export function createFile(name, content) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export async function selectFileAction(page, name, actionName) {
  await getButton(page, `More for ${name}`).click();
  await getButton(page.locator(':popover-open'), actionName).click();
}

export async function limitUploadSpeed({ context, page }, bytesPerSecond) {
  const session = await context.newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSecond,
  });
}

/** Dispatches `eventName` on the page with one file, as a drag from the desktop does. */
export async function dragFile(page, eventName, { name, buffer }) {
  const dataTransfer = await page.evaluateHandle(
    ([fileName, bytes]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], fileName));
      return transfer;
    },
    [name, [...buffer]]
  );
  await getCoursewareCard(page).dispatchEvent(eventName, { dataTransfer });
}
