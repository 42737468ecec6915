import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { getClassroomSummary, schoolSignIn } from '@chalkbell/client/callables';
import { ConnectionState } from '@chalkbell/client/classroom/connection/connectionMachine';
import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import { MAX_CONNECTED_PARTICIPANTS } from '@chalkbell/functions/shared/limits';
import { parseRoomCode } from '@chalkbell/functions/shared/roomCode';
import { createAccount } from '@chalkbell/functions/src/accounts/createAccount';
import { hashPassword } from '@chalkbell/functions/src/accounts/passwords';
import { signInWithCustomToken } from 'firebase/auth';
import pMap from 'p-map';

import { createEmulatorBackend } from '../emulatorBackend.js';
import { createDevServices } from '../functions/services.js';
import {
  printError,
  printLine,
  runCommandLine,
  UsageError,
  waitForAbort,
} from '../launcher/runCommandLine.js';
import { CLASSROOMS, PASSWORD, SCHOOL_ID } from '../seed/school.js';
import { performRandomAction } from './behavior.js';
import { getStudentName } from './names.js';
import { respondToActivities } from './respondToActivities.js';
import { joinSimulatedSession } from './simulatedSession.js';

// The Functions emulator runs 4 calls at a time.
const CALL_CONCURRENCY = 4;
const ACTION_INTERVAL_MS = 4_000;

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { room: { type: 'string', default: CLASSROOMS[0].roomId } },
  });
  const count = Number(positionals[0]);
  if (!Number.isInteger(count) || count < 1 || count > MAX_CONNECTED_PARTICIPANTS) {
    throw new UsageError(
      `Usage: npm run dev:students -- <count from 1 to ${MAX_CONNECTED_PARTICIPANTS}> [--room <code>]`
    );
  }
  const roomId = parseRoomCode(values.room);
  if (!roomId) throw new UsageError(`--room "${values.room}" is not a room code.`);
  return { count, roomId };
}

function throwUsageError(error) {
  if (error.reason === ErrorReason.NETWORK_UNAVAILABLE) {
    throw new UsageError('The emulators did not answer. Start them first with: npm run dev');
  }
  throw error.reason ? new UsageError(`The server refused: ${error.reason}`) : error;
}

async function signInNewStudent(services, { displayName, passwordHash }) {
  const loginId = `simulated.${randomBytes(6).toString('hex')}`;
  await createAccount(services, {
    schoolId: SCHOOL_ID,
    role: 'student',
    loginId,
    displayName,
    passwordHash,
  });

  const backend = createEmulatorBackend({ appName: loginId });
  const { customToken } = await schoolSignIn(backend, {
    loginId,
    password: PASSWORD,
    deviceId: randomUUID(),
  });
  await signInWithCustomToken(backend.auth, customToken);
  return backend;
}

/** Adds each session to `sessions` as it joins, and stops early when `signal` aborts. */
async function joinStudents(sessions, { count, roomId, signal }) {
  const services = createDevServices();
  const passwordHash = await hashPassword(PASSWORD);
  const displayNames = Array.from({ length: count }, (_, index) => getStudentName(index));
  const joinStudent = async displayName => {
    if (signal.aborted) return;
    const backend = await signInNewStudent(services, { displayName, passwordHash });
    sessions.push(await joinSimulatedSession(backend, roomId));
  };
  await pMap(displayNames, joinStudent, { concurrency: CALL_CONCURRENCY });
}

function waitForClose({ store }) {
  return new Promise(resolve => {
    const checkState = state => state.connectionState === ConnectionState.CLOSED && resolve();
    store.subscribe(checkState);
    checkState(store.getState());
  });
}

await runCommandLine(async ({ signal, addCleanup }) => {
  const { count, roomId } = parseOptions();
  const { title } = await getClassroomSummary(createEmulatorBackend(), { roomId }).catch(
    throwUsageError
  );

  const sessions = [];
  addCleanup(() => pMap(sessions, session => session.leave(), { concurrency: CALL_CONCURRENCY }));
  await joinStudents(sessions, { count, roomId, signal }).catch(throwUsageError);
  signal.throwIfAborted();
  printLine(`${count} simulated students are in ${title}. Press Ctrl-C to make them leave.`);

  sessions.forEach(session => respondToActivities(session, error => printError(error.message)));
  const timer = setInterval(
    () => performRandomAction(sessions[randomInt(count)]).catch(error => printError(error.message)),
    ACTION_INTERVAL_MS
  );
  addCleanup(() => clearInterval(timer));

  await Promise.race([waitForAbort(signal), Promise.all(sessions.map(waitForClose))]);
  if (!signal.aborted) printLine('The lesson has finished.');
});
