import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { DEVICE_ID } from './adminSupport.js';
import { createServer } from './harness.js';

const ROSTER = 'Username,Name,Role\namara.k,Amara K.,student\nx,Mateo R.,student\n';

let server;
let directory;

beforeEach(async () => {
  server = createServer();
  directory = await mkdtemp(path.join(os.tmpdir(), 'chalkbell-import-'));
  await writeFile(path.join(directory, 'roster.csv'), ROSTER);
});

afterEach(() => rm(directory, { recursive: true }));

async function runScript(name, args, environment = process.env) {
  const env = { ...environment, INIT_CWD: directory };
  const scriptPath = `scripts/${name}.js`;
  const { stdout } = await promisify(execFile)(process.execPath, [scriptPath, ...args], { env });
  return stdout;
}

const runOnProject = (name, args) =>
  runScript(name, [...args, '--project', server.firestore.projectId]);

const createSchool = (args = ['--name', 'Alder School']) =>
  runOnProject('createSchool', [
    ...args,
    '--admin-id',
    randomBytes(4).toString('hex'),
    '--admin-name',
    'Ms. Nadia',
  ]);

const readField = (output, label) => output.match(new RegExp(`^${label}: +(.*)$`, 'm'))[1];

const signIn = (loginId, password) =>
  server.call('schoolSignIn', null, { loginId, password, deviceId: DEVICE_ID });

test('a dry run prints JSON and needs no settings', async () => {
  expect(JSON.parse(await runScript('importAccounts', ['roster.csv', '--dry-run'], {}))).toEqual({
    accounts: [{ loginId: 'amara.k', displayName: 'Amara K.', role: 'student' }],
    skippedRows: [{ rowNumber: 3, reason: 'The account ID needs at least 3 characters.' }],
  });
});

test('the ID column is named on stderr', async () => {
  const args = ['scripts/importAccounts.js', path.join(directory, 'roster.csv'), '--dry-run'];
  const { stderr } = await promisify(execFile)(process.execPath, args);
  expect(stderr).toContain('"Username" column');
});

test('a file without a role column names --role', async () => {
  await writeFile(path.join(directory, 'roster.csv'), 'Username,Name\namara.k,Amara K.');
  await expect(runScript('importAccounts', ['roster.csv', '--dry-run'])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--role student'),
  });
});

test('--school adds an admin to an existing school', async () => {
  const schoolId = readField(await createSchool(), 'School ID');
  const output = await createSchool(['--school', schoolId]);
  const { account } = await signIn(readField(output, 'Account ID'), readField(output, 'Password'));
  expect(account.schoolId).toBe(schoolId);
});

describe('an import', () => {
  let importRoster;

  beforeEach(async () => {
    const schoolId = readField(await createSchool(), 'School ID');
    importRoster = fileName =>
      runOnProject('importAccounts', ['roster.csv', '--school', schoolId, '--passwords', fileName]);
    await importRoster('passwords.csv');
  });

  test('writes working passwords to a private file', async () => {
    const passwordsPath = path.join(directory, 'passwords.csv');
    const [, loginId, password] = (await readFile(passwordsPath, 'utf8'))
      .split('\r\n')[1]
      .split(',');
    await expect(signIn(loginId, password)).resolves.toBeDefined();
    expect((await stat(passwordsPath)).mode & 0o777).toBe(0o600);
  });

  test('duplicates nothing the second time', async () => {
    expect(await importRoster('second.csv')).toContain('0 created, 1 already existed, 1 skipped.');
  });

  test('never overwrites a passwords file', async () => {
    await expect(importRoster('passwords.csv')).rejects.toThrow('must name a new file');
  });
});
