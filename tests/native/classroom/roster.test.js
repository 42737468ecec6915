import { screen, waitFor, within } from '@testing-library/react-native';

import { firestore } from '../../support/index.js';
import { pressButton, pressControl, setWindowSize, WINDOW_SIZES } from '../support/index.js';
import {
  createClass,
  enterAsLead,
  enterAsStudent,
  enterClassroom,
  findButton,
  queryButton,
  runRemotely,
} from './support.js';

beforeEach(() => setWindowSize(WINDOW_SIZES.tablet));

describe('the lead', () => {
  test('sees the room code while no student has come', async () => {
    const { nadia, classroom } = await createClass();
    await enterClassroom(nadia, classroom);
    const roomCode = `${classroom.roomId.slice(0, 4)}-${classroom.roomId.slice(4)}`;
    expect(await screen.findByText(new RegExp(roomCode))).toBeOnTheScreen();
  });

  test('sees a raised hand in the badge and in its own section', async () => {
    const { student } = await enterAsLead();
    await runRemotely(student.raiseHand);
    expect(await screen.findByLabelText('1 hand up')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: 'Hands up · 1' })).toBeOnTheScreen();
  });

  test('brings a student on video from the roster', async () => {
    const { student, amara } = await enterAsLead();
    await runRemotely(student.raiseHand);
    await screen.findByRole('heading', { name: 'Hands up · 1' });
    await pressButton('Video: Amara K.');
    expect(await screen.findByTestId(`video-frame-${amara.id}`)).toBeOnTheScreen();
  });

  test('removes a speaker from the roster', async () => {
    await enterAsLead();
    await pressButton('Voice: Amara K.');
    await pressButton('Remove: Amara K.');
    expect(await findButton('Voice: Amara K.')).toBeOnTheScreen();
  });

  test('is offered only Voice for a student whose camera is denied', async () => {
    await enterAsLead({ permissions: { hasMicrophoneAccess: true, hasCameraAccess: false } });
    await screen.findByText('No camera access');
    expect(queryButton('Video: Amara K.')).toBeNull();
    expect(queryButton('Voice: Amara K.')).toBeOnTheScreen();
  });

  test('is offered no stage action for a student whose microphone is denied', async () => {
    await enterAsLead({ permissions: { hasMicrophoneAccess: false, hasCameraAccess: true } });
    await screen.findByText('No microphone access');
    expect(queryButton(/Amara K\./)).toBeNull();
  });

  test('blocks hands with the switch', async () => {
    const { student } = await enterAsLead();
    await pressControl('switch', 'Hands');
    await waitFor(() => expect(student.getState().classroom.handsAllowed).toBe(false));
  });

  test('sees a refused switch return to the server’s value, with an error', async () => {
    const { nadia } = await enterAsLead();
    await firestore.doc(`accounts/${nadia.id}`).update({ disabled: true });
    await pressControl('switch', 'Chat');
    await screen.findByText(/^Account disabled/);
    expect(screen.getByRole('switch', { name: 'Chat' })).toBeChecked();
  });

  test('gets the student toolbar when another teacher takes the lead', async () => {
    const { school, join } = await enterAsLead();
    await join(await school.addTeacher(), { shouldReplaceLead: true });
    expect(await findButton('Raise hand')).toBeOnTheScreen();
  });
});

describe('a student', () => {
  test('sees the roster without stage actions', async () => {
    await enterAsStudent();
    await pressControl('tab', 'Roster');
    const roster = within(await screen.findByTestId('roster'));
    expect(await roster.findByText('Amara K. (you)')).toBeOnTheScreen();
    expect(roster.queryByRole('button')).toBeNull();
  });

  test('sees their position in the hand queue', async () => {
    const { mateo, join } = await enterAsStudent();
    await runRemotely((await join(mateo)).raiseHand);
    await pressButton('Raise hand');
    expect(await screen.findByText(/You’re number 2 in line/)).toBeOnTheScreen();
  });

  test('lowers their own hand', async () => {
    const { lead } = await enterAsStudent();
    await pressButton('Raise hand');
    await waitFor(() => expect(lead.getState().raisedHands).toHaveLength(1));
    await pressButton('Lower hand');
    await waitFor(() => expect(lead.getState().raisedHands).toHaveLength(0));
  });

  test('has their hand lowered and the button disabled when hands are blocked', async () => {
    const { lead } = await enterAsStudent();
    await pressButton('Raise hand');
    await waitFor(() => expect(lead.getState().raisedHands).toHaveLength(1));
    await runRemotely(() => lead.updateSettings({ handsAllowed: false }));
    await findButton('Raise hand', { disabled: true });
    expect(screen.getByText('Your teacher has turned off hand raising.')).toBeOnTheScreen();
  });
});
