import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';

import { LOOPBACK_HOST, PORTS } from '../../dev/environment.js';
import { checkPortsAvailable } from '../../dev/launcher/checks.js';
import { ACCOUNTS, CLASSROOMS } from '../../dev/seed/school.js';
import { firestore } from '../support/index.js';
import { runScript, waitForOutput } from './support.js';

const EXPO_URL = `http://${LOOPBACK_HOST}:${PORTS.expo}`;
const WEBSITE_URL = `http://${LOOPBACK_HOST}:${PORTS.website}`;

// The tests share one launcher and run in order. The last one stops it.
let launcher;
let summary;

before(async () => {
  launcher = runScript('dev/launcher/startDev.js', ['--localhost']);
  summary = await waitForOutput(launcher, 'Chalkbell is running');
});

after(async () => {
  await firestore.terminate();
  launcher.kill();
  await launcher;
});

async function countConnectedParticipants() {
  const participants = firestore.collection(`classrooms/${CLASSROOMS[0].roomId}/participants`);
  const snapshot = await participants.where('connected', '==', true).get();
  return snapshot.size;
}

test('prints every login and room code, and the addresses', () => {
  const expectedTexts = [
    ...ACCOUNTS.map(({ loginId }) => loginId),
    ...CLASSROOMS.map(({ roomId }) => formatRoomCode(roomId)),
    EXPO_URL,
    WEBSITE_URL,
  ];

  assert.deepEqual(
    expectedTexts.filter(text => !summary.includes(text)),
    []
  );
});

test('serves the dev entry to a browser', async () => {
  const page = await (await fetch(EXPO_URL)).text();
  const [, bundlePath] = page.match(/<script src="([^"]+)"/);

  const bundle = await (await fetch(new URL(bundlePath, EXPO_URL))).text();

  assert.ok(bundle.includes('function createEmulatorBackend'), bundle.slice(0, 1_000));
});

test('serves the dev entry of the website', async () => {
  const entry = await (await fetch(`${WEBSITE_URL}/main.js`)).text();

  assert.ok(entry.includes('createEmulatorBackend'), entry.slice(0, 1_000));
});

test('gives Expo Go the host of the emulators', async () => {
  const headers = { 'expo-platform': 'android', accept: 'application/expo+json' };

  const manifest = await (await fetch(EXPO_URL, { headers })).json();

  assert.equal(manifest.extra.expoClient.hostUri, `${LOOPBACK_HOST}:${PORTS.expo}`);
});

test('simulated students stay connected until SIGINT', async context => {
  const students = runScript('dev/students/runStudents.js', ['3']);
  context.after(() => students.kill());
  await waitForOutput(students, '3 simulated students');
  assert.equal(await countConnectedParticipants(), 3);

  students.kill('SIGINT');
  await students;

  assert.equal(await countConnectedParticipants(), 0);
});

test('SIGINT stops every server', async () => {
  launcher.kill('SIGINT');
  const { exitCode } = await launcher;

  assert.equal(exitCode, 0);
  await assert.doesNotReject(checkPortsAvailable(PORTS, LOOPBACK_HOST));
});
