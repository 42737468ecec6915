import { openAsBlob, statSync } from 'node:fs';
import path from 'node:path';

import { ImportFileError, MissingRoleError } from '@chalkbell/client/accountImport/importFileError';
import { readAccountFile } from '@chalkbell/client/accountImport/readAccountFile';
import { ACCOUNT_ROLES } from '@chalkbell/functions/shared/accounts';

import { CommandError, printOutput, printStatus, runCommand } from './runCommand.js';

const USAGE = `Usage: npm run accounts:import -- <file.csv | file.xlsx> [options]

  --dry-run           Print the accounts and the skipped rows as JSON. Needs no backend.
  --role <role>       student or teacher, for rows without a role
  --school <id>       Needed when the project has several schools
  --passwords <file>  A new CSV file for generated passwords (default: passwords-<time>.csv)
  --project <id>      The Firebase project (default: GCLOUD_PROJECT)`;

const OPTIONS = {
  'dry-run': { type: 'boolean' },
  role: { type: 'string' },
  school: { type: 'string' },
  passwords: { type: 'string' },
  project: { type: 'string' },
};

// npm runs a script in the project's root, and names the operator's directory in INIT_CWD.
const resolvePath = filePath => path.resolve(process.env.INIT_CWD ?? '', filePath);

async function readInputFile(filePath, defaultRole) {
  if (defaultRole && !ACCOUNT_ROLES.includes(defaultRole)) {
    throw new CommandError(`--role is "${defaultRole}", expected student or teacher.`);
  }
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new CommandError(`${filePath} is not a file.`);
  }
  try {
    return await readAccountFile(await openAsBlob(filePath), { defaultRole });
  } catch (error) {
    if (error instanceof MissingRoleError) {
      throw new CommandError(
        'This file has no Role column. Pass --role student or --role teacher.'
      );
    }
    throw error instanceof ImportFileError ? new CommandError(error.message) : error;
  }
}

function printDryRun({ accounts, skippedRows }) {
  const profiles = accounts.map(({ loginId, displayName, role }) => ({
    loginId,
    displayName,
    role,
  }));
  printOutput(JSON.stringify({ accounts: profiles, skippedRows }, null, 2));
}

await runCommand(
  { usage: USAGE, options: OPTIONS, allowPositionals: true },
  async ({ values, positionals }) => {
    if (positionals.length !== 1) throw new CommandError(USAGE);
    const contents = await readInputFile(resolvePath(positionals[0]), values.role?.toLowerCase());
    printStatus(`Account IDs come from the "${contents.loginIdTitle}" column.`);
    if (values['dry-run']) {
      printDryRun(contents);
      return;
    }

    // Loaded on demand, so that a dry run does not wait for the Admin SDK.
    const { writeAccounts } = await import('./writeAccounts.js');
    const timeText = new Date().toISOString().replace(/\D/g, '');
    await writeAccounts(contents, {
      projectId: values.project,
      schoolId: values.school,
      passwordsPath: resolvePath(values.passwords ?? `passwords-${timeText}.csv`),
    });
  }
);
