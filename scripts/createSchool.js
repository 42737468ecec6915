import { generatePassword } from '@chalkbell/client/admin/generatePassword';
import { getLoginIdProblem, getNameProblem } from '@chalkbell/functions/shared/accounts';
import { hashPassword } from '@chalkbell/functions/src/accounts/passwords';
import { createSchool, createSchoolAdmin } from '@chalkbell/functions/src/schools/createSchool';

import { connectToProject, findSchool } from './firebaseProject.js';
import { CommandError, printOutput, runCommand } from './runCommand.js';

const USAGE = `Usage: npm run school:create -- --name <school> --admin-id <id> --admin-name <name>

Creates a school and its first admin, and prints the admin's generated password once.

  --school <id>    In place of --name: add an admin to this school, if its admins are locked out
  --project <id>   The Firebase project (default: GCLOUD_PROJECT)`;

const OPTIONS = {
  name: { type: 'string' },
  school: { type: 'string' },
  'admin-id': { type: 'string', default: '' },
  'admin-name': { type: 'string', default: '' },
  project: { type: 'string' },
};

function validateOptions(values) {
  if (values.name && values.school) throw new CommandError('Pass --name or --school, not both.');
  const problemByOption = {
    name: values.school ? undefined : getNameProblem(values.name ?? ''),
    'admin-id': getLoginIdProblem(values['admin-id']),
    'admin-name': getNameProblem(values['admin-name']),
  };
  const lines = Object.entries(problemByOption)
    .filter(([, problem]) => problem)
    .map(([option, problem]) => `--${option}: ${problem}`);
  if (lines.length > 0) throw new CommandError(`${lines.join('\n')}\n\n${USAGE}`);
}

async function addAdmin(services, schoolId, adminFields) {
  const school = await findSchool(services, schoolId);
  return { school, admin: await createSchoolAdmin(services, school.id, adminFields) };
}

await runCommand({ usage: USAGE, options: OPTIONS }, async ({ values }) => {
  validateOptions(values);
  const services = connectToProject(values.project);
  const password = generatePassword();
  const adminFields = {
    loginId: values['admin-id'],
    displayName: values['admin-name'],
    passwordHash: await hashPassword(password),
  };
  const { school, admin } = values.school
    ? await addAdmin(services, values.school, adminFields)
    : await createSchool(services, { name: values.name }, adminFields);

  printOutput(`School:     ${school.name}
School ID:  ${school.id}
Account ID: ${admin.loginId}
Password:   ${password}

The password is not shown again. The admin can change it on the website.`);
});
