import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MAX_PAGE_COUNT } from '@chalkbell/functions/shared/coursewareUploads';

import { createSandbox, requireSuccess, SANDBOX_DIRECTORY, SANDBOX_INPUT_PATH } from './sandbox.js';

const TIMEOUT_MS = 3 * 60_000;
const PROFILE_NAME = 'profile';

// Left to guess, LibreOffice would print a damaged file as plain text.
const FILTERS_BY_FORMAT = {
  pptx: { input: 'Impress MS PowerPoint 2007 XML', output: 'impress_pdf_Export' },
  ppt: { input: 'MS PowerPoint 97', output: 'impress_pdf_Export' },
  odp: { input: 'impress8', output: 'impress_pdf_Export' },
  docx: { input: 'MS Word 2007 XML', output: 'writer_pdf_Export' },
  doc: { input: 'MS Word 97', output: 'writer_pdf_Export' },
  odt: { input: 'writer8', output: 'writer_pdf_Export' },
  rtf: { input: 'Rich Text Format', output: 'writer_pdf_Export' },
};

// One page beyond the limit is enough to reject a document.
const EXPORT_OPTIONS = { PageRange: { type: 'string', value: `1-${MAX_PAGE_COUNT + 1}` } };

const SETTINGS = [
  ['Office.Common/Security/Scripting', 'DisableMacrosExecution', true],
  ['Office.Common/Security/Scripting', 'MacroSecurityLevel', 3],
  ['Office.Common/Security/Scripting', 'BlockUntrustedRefererLinks', true],
  // 2 means "never".
  ['Office.Writer/Content/Update', 'Link', 2],
];

async function writeProfile(directory) {
  const items = SETTINGS.map(
    ([node, name, value]) =>
      `<item oor:path="/org.openoffice.${node}"><prop oor:name="${name}"><value>${value}</value></prop></item>`
  );
  const userDirectory = path.join(directory, PROFILE_NAME, 'user');
  await mkdir(userDirectory, { recursive: true });
  await writeFile(
    path.join(userDirectory, 'registrymodifications.xcu'),
    `<oor:items xmlns:oor="http://openoffice.org/2001/registry">${items.join('')}</oor:items>`
  );
}

/** Resolves to the path of a PDF, which has neither speaker notes nor hidden slides. */
export async function convertOfficeToPdf(context, format) {
  const sandbox = await createSandbox(context);
  await writeProfile(sandbox.directory);
  const filters = FILTERS_BY_FORMAT[format];
  const args = [
    `-env:UserInstallation=file://${SANDBOX_DIRECTORY}/${PROFILE_NAME}`,
    ...['--headless', '--norestore', '--nolockcheck', `--infilter=${filters.input}`],
    ...['--convert-to', `pdf:${filters.output}:${JSON.stringify(EXPORT_OPTIONS)}`],
    ...['--outdir', SANDBOX_DIRECTORY, SANDBOX_INPUT_PATH],
  ];
  requireSuccess(await sandbox.run('soffice', args, { timeoutMs: TIMEOUT_MS }));
  return sandbox.getOutputPath(`${path.basename(SANDBOX_INPUT_PATH)}.pdf`);
}
