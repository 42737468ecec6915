import { saveAccount } from '@chalkbell/client/account/accountStorage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { getReactNativePersistence } from 'firebase/auth';

import { saveRecentClass } from '../../src/features/scan/recentClasses.js';
import { createTestSchool, firestore, openBackend } from '../support/index.js';
import {
  failRequests,
  findClassroom,
  findHeading,
  holdRequests,
  launchApp,
  pressButton,
  quitApp,
  scanClassroom,
  setDevice,
  submitSignIn,
  typeText,
} from './support/index.js';

const school = createTestSchool();
let teacher, classroom;

beforeAll(async () => {
  teacher = await school.addTeacher({ displayName: 'Ms. Nadia' });
  classroom = await school.addClassroom();
});

async function openSignIn(options) {
  await launchApp(options);
  await scanClassroom(classroom);
  await findHeading('Sign in');
}

function findAccountButton(displayName) {
  return screen.findByRole('button', { name: `Signed in as ${displayName}. Not you?` });
}

describe('signing in', () => {
  test('names the class that is being joined', async () => {
    await openSignIn();
    expect(screen.getByText('Science 7B')).toBeOnTheScreen();
  });

  test('leads a teacher to Role choice', async () => {
    await openSignIn();
    await submitSignIn(teacher);
    expect(await findHeading('How are you joining today?')).toBeOnTheScreen();
  });

  test('leads a student into the classroom', async () => {
    const student = await school.addStudent();
    await openSignIn();
    await submitSignIn({ ...student, loginId: ` ${student.loginId.toUpperCase()} ` });
    expect(await findClassroom()).toBeOnTheScreen();
  });

  test('returns a student with a broadcast code to Scan with the notice', async () => {
    const student = await school.addStudent();
    const broadcast = await school.addClassroom({ mode: 'broadcast' });
    await launchApp();
    await scanClassroom(broadcast);
    await submitSignIn(student);
    expect(await screen.findByText('Broadcast is watched on the web')).toBeOnTheScreen();
  });

  test.each([
    ['Type your account ID.', '  ', 'secret'],
    ['Use at least 3 characters.', 'ab ', 'secret'],
    ['Use at most 64 characters.', 'a'.repeat(65), 'secret'],
    ['Type your password.', 'abc', ''],
    ['Use at least 6 characters.', 'abc', 'short'],
  ])('checks the fields first: %s', async (expectedMessage, loginId, password) => {
    await openSignIn();
    await submitSignIn({ loginId, password });
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('reports a wrong password and keeps what was typed', async () => {
    const student = await school.addStudent();
    await openSignIn();
    await submitSignIn({ ...student, password: 'wrong-password' });
    await screen.findByText('That ID or password isn’t right.');
    expect(screen.getByLabelText('School account ID')).toHaveDisplayValue(student.loginId);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong-password');
  });

  test('reports a disabled account', async () => {
    const student = await school.addStudent({ disabled: true });
    await openSignIn();
    await submitSignIn(student);
    expect(await screen.findByText(/^Account disabled/)).toBeOnTheScreen();
  });

  test('reports a network failure', async () => {
    await openSignIn();
    failRequests();
    await submitSignIn(teacher);
    expect(await screen.findByText(/^Couldn’t connect/)).toBeOnTheScreen();
  });

  test('is disabled, with a banner, while offline', async () => {
    await openSignIn();
    await setDevice({ isOnline: false });
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  test("is submitted by the keyboard's Go key", async () => {
    await openSignIn();
    await typeText('School account ID', teacher.loginId);
    await typeText('Password', teacher.password);
    await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');
    expect(await findHeading('How are you joining today?')).toBeOnTheScreen();
  });

  test('does not open the class for a user who went back meanwhile', async () => {
    const student = await school.addStudent();
    await openSignIn();
    await typeText('School account ID', student.loginId);
    await typeText('Password', student.password);
    const releaseRequests = holdRequests();
    await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');
    await pressButton('Back');
    await act(releaseRequests);
    expect(await findAccountButton(student.displayName)).toBeOnTheScreen();
  });
});

describe('the stored session', () => {
  function openPersistentBackend() {
    const authPersistence = getReactNativePersistence(AsyncStorage);
    return openBackend({ appName: 'persistent', authPersistence });
  }

  async function signInAndQuit() {
    await openSignIn({ backend: openPersistentBackend() });
    await submitSignIn(teacher);
    await findHeading('How are you joining today?');
    await quitApp();
  }

  test('skips Sign-in after a restart', async () => {
    await signInAndQuit();
    await launchApp({ backend: openPersistentBackend() });
    await scanClassroom(classroom);
    expect(await findHeading('How are you joining today?')).toBeOnTheScreen();
  });

  test('is restored offline', async () => {
    await signInAndQuit();
    failRequests();
    await setDevice({ isOnline: false });
    await launchApp({ backend: openPersistentBackend() });
    expect(await findAccountButton('Ms. Nadia')).toBeOnTheScreen();
  });

  test('is restored while the network stalls', async () => {
    await signInAndQuit();
    const releaseRequests = holdRequests();
    await launchApp({ backend: openPersistentBackend() });
    expect(await findAccountButton('Ms. Nadia')).toBeOnTheScreen();
    await act(releaseRequests);
  });

  test("gives way to the Auth SDK's user when the last stored account differs", async () => {
    await signInAndQuit();
    await saveAccount(AsyncStorage, { id: 'other', displayName: 'Mr. Anton', role: 'teacher' });
    const releaseRequests = holdRequests();
    await launchApp({ backend: openPersistentBackend() });
    await act(releaseRequests);
    expect(await findAccountButton('Ms. Nadia')).toBeOnTheScreen();
  });

  test('takes a changed name from the server', async () => {
    const student = await school.addStudent();
    await firestore.doc(`accounts/${student.id}`).update({ displayName: 'Zoë O.' });
    await launchApp({ account: student });
    expect(await findAccountButton('Zoë O.')).toBeOnTheScreen();
  });

  test.each([
    [/^Account disabled/, { disabled: true }],
    ['Please sign in again.', { tokensValidAfter: Timestamp.fromMillis(Date.now() + 3_600_000) }],
  ])('ends when the school revokes it: %s', async (expectedMessage, accountFields) => {
    const student = await school.addStudent();
    await firestore.doc(`accounts/${student.id}`).update(accountFields);
    const { backend } = await launchApp({ account: student });
    await screen.findByText(expectedMessage);
    expect(backend.auth.currentUser).toBeNull();
  });
});

describe('"Not you?" on Scan', () => {
  test("signs out and leaves only the device's id in storage", async () => {
    await saveRecentClass(teacher.id, classroom);
    await openSignIn();
    await submitSignIn(teacher);
    await findHeading('How are you joining today?');
    await pressButton('Back');

    await pressButton(/Not you\?/);
    await pressButton('Sign out');
    await scanClassroom(await school.addClassroom());
    await findHeading('Sign in');
    expect(await AsyncStorage.getAllKeys()).toEqual(['chalkbell/deviceId']);
  });

  test('keeps the session when cancelled', async () => {
    await launchApp({ account: teacher });
    await pressButton(/Not you\?/);
    await pressButton('Cancel');
    expect(await findAccountButton('Ms. Nadia')).toBeOnTheScreen();
  });
});
