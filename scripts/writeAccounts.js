import { appendFileSync, rmSync, writeFileSync } from 'node:fs';

import { summarizeImport } from '@chalkbell/client/accountImport/importAccounts';
import { formatCsv, formatCsvRows } from '@chalkbell/client/admin/formatCsv';
import { getPasswordCsvRow, PASSWORD_CSV_HEADER } from '@chalkbell/client/admin/passwordExports';

import { connectToProject, findSchool } from './firebaseProject.js';
import { CommandError, printOutput, printStatus } from './runCommand.js';
import { runImport } from './runImport.js';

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

function formatFailure(error, unsavedLoginIds) {
  const summary = `Failed: ${error.message}\nRun the command again to import the remaining rows.`;
  if (unsavedLoginIds.length === 0) return summary;
  return (
    `${summary}\nThese accounts may exist without a saved password: ${unsavedLoginIds.join(', ')}. ` +
    'On the website, reset each one that is missing from the next passwords file.'
  );
}

/** Creates the accounts from readAccountFile, and appends each password to its file once it is set. */
export async function writeAccounts(contents, { projectId, schoolId, passwordsPath }) {
  const services = connectToProject(projectId);
  const school = await findSchool(services, schoolId);
  createPasswordsFile(passwordsPath);

  let passwordCount = 0;
  function savePasswords(newPasswords) {
    appendFileSync(passwordsPath, formatCsvRows(newPasswords.map(getPasswordCsvRow)));
    passwordCount += newPasswords.length;
  }

  const { accounts, skippedRows } = contents;
  function printProgress(doneCount) {
    if (doneCount % PROGRESS_ROW_INTERVAL === 0) printStatus(`${doneCount} of ${accounts.length}`);
  }

  // Ctrl-C lets the calls in flight finish, so that their passwords reach the file.
  const controller = new AbortController();
  process.on('SIGINT', () => controller.abort());

  printStatus(`Importing ${accounts.length} accounts into ${school.name}.`);
  const { results, unsavedLoginIds, error } = await runImport(services, school.id, {
    accounts,
    savePasswords,
    onProgress: printProgress,
    signal: controller.signal,
  });

  printSummary(summarizeImport(results, skippedRows));
  if (passwordCount === 0) rmSync(passwordsPath);
  else printOutput(`${passwordCount} generated passwords are in ${passwordsPath}`);

  if (error) throw new CommandError(formatFailure(error, unsavedLoginIds));
  if (results.length < accounts.length) {
    throw new CommandError('Interrupted. Run the command again to import the remaining rows.');
  }
}
