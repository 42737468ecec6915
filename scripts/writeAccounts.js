import { appendFileSync, rmSync, writeFileSync } from 'node:fs';

import {
  createAccountImport,
  summarizeImport,
} from '@chalkbell/client/accountImport/importAccounts';
import { formatCsv, formatCsvRows } from '@chalkbell/client/admin/formatCsv';
import { selectNewPasswords } from '@chalkbell/client/admin/passwordBatch';
import { getPasswordCsvRow, PASSWORD_CSV_HEADER } from '@chalkbell/client/admin/passwordExports';
import { markPasswordsSaved } from '@chalkbell/functions/src/schools/confirmPasswordsSaved';
import { createSchoolAccounts } from '@chalkbell/functions/src/schools/createAccounts';

import { connectToProject, findSchool } from './firebaseProject.js';
import { CommandError, printOutput, printStatus } from './runCommand.js';

const PROGRESS_ROW_INTERVAL = 200;

function createPasswordsFile(passwordsPath) {
  try {
    writeFileSync(passwordsPath, formatCsv([PASSWORD_CSV_HEADER]), { flag: 'wx', mode: 0o600 });
  } catch (error) {
    throw new CommandError(`--passwords must name a new file: ${error.message}`);
  }
}

function printSummary({ createdCount, existingCount, skippedRows }) {
  for (const { rowNumber, reason } of skippedRows) printOutput(`Row ${rowNumber}: ${reason}`);
  printOutput(
    `${createdCount} created, ${existingCount} already existed, ${skippedRows.length} skipped.`
  );
}

/** Creates the accounts from readAccountFile, and appends each password to its file once it is set. */
export async function writeAccounts(contents, { projectId, schoolId, passwordsPath }) {
  const services = connectToProject(projectId);
  const school = await findSchool(services, schoolId);
  createPasswordsFile(passwordsPath);

  const batch = createAccountImport(contents.accounts, input =>
    createSchoolAccounts(services, school.id, input)
  );
  let doneCount = 0;
  async function handleResults(results) {
    const newPasswords = selectNewPasswords(results);
    if (newPasswords.length > 0) {
      appendFileSync(passwordsPath, formatCsvRows(newPasswords.map(getPasswordCsvRow)));
      const accountIds = newPasswords.map(({ id }) => id);
      await markPasswordsSaved(services, school.id, { batchId: batch.batchId, accountIds });
    }
    doneCount += results.length;
    if (doneCount % PROGRESS_ROW_INTERVAL === 0) printStatus(`${doneCount} of ${batch.totalCount}`);
  }

  // Ctrl-C lets the calls in flight finish, so that their passwords reach the file.
  const controller = new AbortController();
  process.on('SIGINT', () => controller.abort());

  printStatus(`Importing ${batch.totalCount} accounts into ${school.name}.`);
  try {
    await batch.run({ signal: controller.signal, onResults: handleResults });
  } finally {
    printSummary(summarizeImport(batch.getResults(), contents.skippedRows));
    const passwordCount = selectNewPasswords(batch.getResults()).length;
    if (passwordCount === 0) rmSync(passwordsPath);
    else printOutput(`${passwordCount} generated passwords are in ${passwordsPath}`);
  }
  if (doneCount < batch.totalCount) {
    throw new CommandError('Interrupted. Run the command again to import the remaining rows.');
  }
}
