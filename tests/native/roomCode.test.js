import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';
import { screen } from '@testing-library/react-native';

import { createTestSchool } from '../support/index.js';
import {
  findClassroom,
  findHeading,
  launchApp,
  openLink,
  pressButton,
  scanClassroom,
  setDevice,
  typeText,
} from './support/index.js';

const school = createTestSchool();
let classroom, endedClassroom;

beforeAll(async () => {
  classroom = await school.addClassroom();
  endedClassroom = await school.addClassroom({ state: 'ended' });
});

function getJoinLink({ roomId }) {
  return `chalkbell://join/${formatRoomCode(roomId)}`;
}

describe('the Room code screen', () => {
  beforeEach(async () => {
    await setDevice({ permissions: { camera: 'denied' } });
    await launchApp();
    await pressButton('Type a room code');
  });

  async function submitCode(text) {
    await typeText('Room code', text);
    await pressButton('Continue');
  }

  test('joins with a code typed in lower case', async () => {
    await submitCode(classroom.roomId.toLowerCase());
    expect(await findHeading('Sign in')).toBeOnTheScreen();
  });

  test('asks for the rest of an incomplete code', async () => {
    await submitCode('K7M');
    expect(screen.getByText('Type all 8 letters and numbers.')).toBeOnTheScreen();
  });

  test('rejects a letter that no code has', async () => {
    await submitCode('UUUUUUUU');
    expect(screen.getByText('Not a classroom code')).toBeOnTheScreen();
  });

  test('keeps an unknown code so that it can be corrected', async () => {
    await submitCode('ZZZZZZZZ');
    await screen.findByText('No class has this code');
    expect(screen.getByLabelText('Room code')).toHaveDisplayValue('ZZZZZZZZ');
  });

  test('says that a class has ended', async () => {
    await submitCode(endedClassroom.roomId);
    expect(await screen.findByText('This class has ended')).toBeOnTheScreen();
  });

  test('clears the error at the next edit', async () => {
    await submitCode('K7M');
    await typeText('Room code', 'K7M2');
    expect(screen.queryByText('Type all 8 letters and numbers.')).toBeNull();
  });

  test('takes the code from an invitation on the clipboard', async () => {
    await setDevice({ clipboardText: `Join Science 7B today: ${getJoinLink(classroom)}` });
    await pressButton('Paste');
    expect(screen.getByLabelText('Room code')).toHaveDisplayValue(classroom.roomId);
  });

  test('keeps what was typed when the clipboard has no code', async () => {
    await setDevice({ clipboardText: 'See you tomorrow' });
    await typeText('Room code', 'K7');
    await pressButton('Paste');
    expect(screen.getByText('There’s no room code in what you pasted.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Room code')).toHaveDisplayValue('K7');
  });

  test('disables Continue, with a banner, while offline', async () => {
    await setDevice({ isOnline: false });
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('a join link', () => {
  test('opens its class at a cold start', async () => {
    await setDevice({ launchUrl: getJoinLink(classroom) });
    await launchApp();
    expect(await findHeading('Sign in')).toBeOnTheScreen();
  });

  test('opens its class from another joining screen', async () => {
    await launchApp();
    await pressButton('Type a room code');
    await openLink(getJoinLink(classroom));
    expect(await findHeading('Sign in')).toBeOnTheScreen();
  });

  test('with a malformed code shows the invalid-code notice', async () => {
    await launchApp();
    await openLink('chalkbell://join/nope');
    expect(await screen.findByText('Not a classroom code')).toBeOnTheScreen();
  });

  test('does not close a running class', async () => {
    const student = await school.addStudent();
    await launchApp({ account: student });
    await scanClassroom(classroom);
    await findClassroom();
    await openLink(getJoinLink(endedClassroom));
    expect(screen.getByText('Leave this class first to join another one.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen();
  });
});
