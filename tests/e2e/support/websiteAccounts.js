import { readFile } from 'node:fs/promises';

import { getButton } from './locators.js';

export const getTableRows = (page, name) =>
  page.getByRole('table', { name, exact: true }).locator('tbody tr');

export async function selectAccountAction(page, { displayName }, actionName) {
  await getButton(page, `Actions for ${displayName}`).click();
  await getButton(page.locator(':popover-open'), actionName).click();
}

/** Account ids are unique across schools, so each of `names` gets one that ends in `idSuffix`. */
export function createRoster(idSuffix, names) {
  const rows = names.map((name, index) => `s${index}.${idSuffix},${name},student,7B`);
  return ['Username,Name,Role,Class', ...rows].join('\r\n');
}

export async function chooseFile(page, content, name = 'roster.csv') {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a file').press('Enter'),
  ]);
  await fileChooser.setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}

/** Resolves to the bytes of the file that the button `buttonName` saves. */
export async function readDownload(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    getButton(page, buttonName).click({ timeout: 60_000 }),
  ]);
  return readFile(await download.path());
}

export async function downloadPasswords(page) {
  const [, ...lines] = String(await readDownload(page, 'Download CSV'))
    .trim()
    .split('\r\n');
  return lines.map(line => {
    const [displayName, loginId, password, role] = line.split(',');
    return { displayName, loginId, password, role };
  });
}
