import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { readRecentClasses, saveRecentClass } from '../../src/features/scan/recentClasses.js';
import { createTestSchool } from '../support/index.js';
import {
  failRequests,
  findClassroom,
  findHeading,
  holdRequests,
  launchApp,
  pressButton,
  restoreRequests,
  scanClassroom,
  scanQrCode,
  setDevice,
  setWindowSize,
  WINDOW_SIZES,
} from './support/index.js';

const school = createTestSchool();
let teacher, student, classroom, broadcast, endedClassroom;

beforeAll(async () => {
  teacher = await school.addTeacher({ displayName: 'Ms. Nadia' });
  student = await school.addStudent({ displayName: 'Amara K.' });
  classroom = await school.addClassroom();
  broadcast = await school.addClassroom({ mode: 'broadcast' });
  endedClassroom = await school.addClassroom({ title: 'History 6A', state: 'ended' });
});

function queryScanner() {
  return screen.queryByTestId('scanner', { includeHiddenElements: true });
}

describe('scanning', () => {
  test.each(Object.keys(WINDOW_SIZES))('shows the scanner and its hint on a %s', async sizeName => {
    await setWindowSize(WINDOW_SIZES[sizeName]);
    await launchApp();
    expect(await screen.findByTestId('scanner')).toBeOnTheScreen();
    expect(screen.getByText('Scan classroom code')).toBeOnTheScreen();
  });

  test('stays on Scan for a QR code that is not a classroom code', async () => {
    await launchApp();
    await scanQrCode('https://example.com/menu');
    expect(screen.getByRole('alert', { name: 'Not a classroom code' })).toBeOnTheScreen();
    expect(queryScanner()).toBeOnTheScreen();
  });

  test('says when no class has the code', async () => {
    await launchApp();
    await scanClassroom({ roomId: 'ZZZZZZZZ', mode: 'interactive' });
    expect(await screen.findByText('No class has this code')).toBeOnTheScreen();
  });

  test('says that a class has ended without asking for a sign-in', async () => {
    await launchApp();
    await scanClassroom(endedClassroom);
    expect(await screen.findByText('This class has ended')).toBeOnTheScreen();
  });

  test("sends a student to the web for a broadcast, whatever the QR code's mode says", async () => {
    await launchApp({ account: student });
    await scanClassroom({ roomId: broadcast.roomId, mode: 'interactive' });
    expect(await screen.findByText('Broadcast is watched on the web')).toBeOnTheScreen();
  });

  test('takes a teacher to the preview of a broadcast', async () => {
    await launchApp({ account: teacher });
    await scanClassroom(broadcast);
    expect(await screen.findByRole('button', { name: 'Go live' })).toBeOnTheScreen();
  });

  test('takes a signed-in student straight into the classroom', async () => {
    await launchApp({ account: student });
    await scanClassroom(classroom);
    expect(await findClassroom()).toBeOnTheScreen();
  });

  test('shows a banner while the device is offline', async () => {
    await setDevice({ isOnline: false });
    await launchApp();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('clears a notice at the next action', async () => {
    await launchApp();
    await scanClassroom(endedClassroom);
    await screen.findByText('This class has ended');
    await pressButton('Type a room code');
    await pressButton('Scan instead');
    expect(await screen.findByText('Scan classroom code')).toBeOnTheScreen();
  });

  test('does not reopen a code that is still in view until the user asks', async () => {
    await launchApp();
    await scanClassroom(classroom);
    await pressButton('Back');
    await scanClassroom(classroom);
    expect(screen.queryByText('Finding your class…')).toBeNull();

    await pressButton('Use this code again');
    expect(await findHeading('Sign in')).toBeOnTheScreen();
  });

  test('does not rejoin a class that was just left while its code is still in view', async () => {
    await launchApp({ account: student });
    await scanClassroom(classroom);
    await pressButton('Leave');
    await findHeading('Leave this class?');
    await pressButton('Leave');
    await scanClassroom(classroom);
    expect(await screen.findByRole('button', { name: 'Use this code again' })).toBeOnTheScreen();
    expect(queryScanner()).toBeOnTheScreen();
  });
});

describe('the lookup', () => {
  test('shows its progress and ignores other codes meanwhile', async () => {
    await launchApp();
    const releaseRequests = holdRequests();
    await scanClassroom(classroom);
    await scanClassroom(endedClassroom);
    expect(screen.getByText('Finding your class…')).toBeOnTheScreen();

    await act(releaseRequests);
    expect(await findHeading('Sign in')).toBeOnTheScreen();
  });

  test('is discarded once the user has moved to another screen', async () => {
    await launchApp();
    const releaseRequests = holdRequests();
    await scanClassroom(classroom);
    await pressButton('Type a room code');
    await act(releaseRequests);
    expect(screen.getByRole('heading', { name: 'Type the room code' })).toBeOnTheScreen();
  });

  test('can be retried after a network failure', async () => {
    await launchApp();
    failRequests();
    await scanClassroom(classroom);
    await screen.findByText(/Couldn’t connect/);

    restoreRequests();
    await pressButton('Use this code again');
    expect(await findHeading('Sign in')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('starts after the user allows it on first launch', async () => {
    await setDevice({ permissions: { camera: 'undetermined' } });
    await launchApp();
    expect(await screen.findByTestId('scanner')).toBeOnTheScreen();
  });

  test('is replaced by an explanation and a link to Settings when refused', async () => {
    await setDevice({ permissions: { camera: 'undetermined' }, promptAnswer: 'denied' });
    await launchApp();
    await findHeading('Camera access is off');
    await pressButton('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(queryScanner()).toBeNull();
  });

  test('starts when the user returns from allowing it in Settings', async () => {
    await setDevice({ permissions: { camera: 'denied' } });
    await launchApp();
    await findHeading('Camera access is off');
    await setDevice({ appState: 'background', permissions: { camera: 'granted' } });
    await setDevice({ appState: 'active' });
    expect(await screen.findByTestId('scanner')).toBeOnTheScreen();
  });

  test('can be started again after it failed', async () => {
    await launchApp();
    await fireEventAsync(await screen.findByTestId('scanner'), 'mountError', { message: 'In use' });
    await findHeading('The camera didn’t start');
    await pressButton('Try again');
    expect(queryScanner()).toBeOnTheScreen();
  });

  test('stops while another screen covers Scan', async () => {
    await launchApp();
    await screen.findByTestId('scanner');
    await pressButton('Type a room code');
    expect(queryScanner()).toBeNull();
  });

  test('stops in the background', async () => {
    await launchApp();
    await screen.findByTestId('scanner');
    await setDevice({ appState: 'background' });
    expect(queryScanner()).toBeNull();
  });
});

describe('recent classes', () => {
  test('gain a class that the account has joined', async () => {
    await launchApp({ account: student });
    await scanClassroom(classroom);
    await findClassroom();
    await waitFor(async () =>
      expect(await readRecentClasses(student.id)).toMatchObject([
        { roomId: classroom.roomId, title: 'Science 7B', ownerName: 'Ms. Nadia' },
      ])
    );
  });

  test('join with one tap', async () => {
    await saveRecentClass(student.id, { ...classroom, ownerName: 'Ms. Nadia' });
    await launchApp({ account: student });
    await pressButton('Science 7B, Ms. Nadia, Today');
    expect(await findClassroom()).toBeOnTheScreen();
  });

  test("omit another account's classes", async () => {
    await saveRecentClass(teacher.id, endedClassroom);
    await saveRecentClass(student.id, classroom);
    await launchApp({ account: student });
    await screen.findByText('Science 7B');
    expect(screen.queryByText('History 6A')).toBeNull();
  });

  test('lose a class that has ended', async () => {
    await saveRecentClass(student.id, endedClassroom);
    await launchApp({ account: student });
    await pressButton(/History 6A/);
    await screen.findByText('This class has ended');
    await waitFor(() => expect(screen.queryByText('History 6A')).toBeNull());
  });
});
