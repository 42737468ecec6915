import { randomUUID } from 'node:crypto';

import { joinClassroom } from '@chalkbell/client/callables';
import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';
import { screen } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';

import { createTestSchool, firestore, readDocument, signIn } from '../support/index.js';
import {
  findClassroom,
  findHeading,
  launchApp,
  pressButton,
  pressControl,
  scanClassroom,
  setDevice,
} from './support/index.js';

const school = createTestSchool();
let teacher, otherTeacher, classroom;

beforeEach(async () => {
  teacher = await school.addTeacher({ displayName: 'Ms. Nadia' });
  otherTeacher = await school.addTeacher({ displayName: 'Mr. Anton' });
  classroom = await school.addClassroom();
});

async function openRoleChoice() {
  await launchApp({ account: teacher });
  await scanClassroom(classroom);
  await findHeading('How are you joining today?');
}

async function connectOtherLead() {
  const { roomId } = classroom;
  const input = { roomId, sessionId: randomUUID(), classRole: 'lead', shouldReplaceLead: false };
  await joinClassroom(await signIn(otherTeacher), input);
  // This teacher sends no heartbeats, and must stay connected however slow the test is.
  await firestore
    .doc(`classrooms/${roomId}/heartbeats/${otherTeacher.id}`)
    .update({ lastSeenAt: Timestamp.fromMillis(Date.now() + 600_000) });
}

async function readClassRole(account) {
  const participant = await readDocument(
    `classrooms/${classroom.roomId}/participants/${account.id}`
  );
  return participant?.classRole;
}

async function returnFromBackground() {
  await setDevice({ appState: 'background' });
  await setDevice({ appState: 'active' });
}

describe('without a lead in the class', () => {
  beforeEach(openRoleChoice);

  test('names the class and offers both roles, with the lead preselected', () => {
    expect(
      screen.getByText(`Interactive class · ${formatRoomCode(classroom.roomId)}`)
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Lead teacher' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Observing teacher' })).not.toBeChecked();
  });

  test('joins as the lead', async () => {
    await pressButton('Join class');
    await findClassroom();
    expect(await readClassRole(teacher)).toBe('lead');
  });

  test('joins as an observer', async () => {
    await pressControl('radio', 'Observing teacher');
    await pressButton('Join class');
    await findClassroom();
    expect(await readClassRole(teacher)).toBe('observer');
  });

  test('offers the replacement when another teacher took the lead first', async () => {
    await pressControl('radio', 'Lead teacher');
    await connectOtherLead();
    await pressButton('Join class');
    expect(await screen.findByText('Lead teacher (replace)')).toBeOnTheScreen();
  });

  test('returns to Scan when the class has ended meanwhile', async () => {
    await firestore.doc(`classrooms/${classroom.roomId}`).update({ state: 'ended' });
    await returnFromBackground();
    expect(await screen.findByText('This class has ended')).toBeOnTheScreen();
  });

  test('disables joining, with a banner, while offline', async () => {
    await setDevice({ isOnline: false });
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join class' })).toBeDisabled();
  });

  test('"Not you?" leads to Sign-in', async () => {
    await pressButton('Not you?');
    expect(await findHeading('Sign in')).toBeOnTheScreen();
  });
});

describe('with another lead in the class', () => {
  beforeEach(async () => {
    await connectOtherLead();
    await openRoleChoice();
  });

  async function askToReplace() {
    await pressControl('radio', 'Lead teacher (replace)');
    await pressButton('Join class');
    await findHeading('Replace Mr. Anton?');
  }

  test('names that lead and does not preselect the replacement', () => {
    expect(screen.getByText('Mr. Anton is leading now')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Lead teacher (replace)' })).not.toBeChecked();
  });

  test('replaces the lead after a confirmation', async () => {
    await askToReplace();
    await pressButton('Replace');
    await findClassroom();
    expect(await readClassRole(teacher)).toBe('lead');
    expect(await readClassRole(otherTeacher)).toBe('observer');
  });

  test('keeps the lead when the confirmation is cancelled', async () => {
    await askToReplace();
    await pressButton('Cancel');
    expect(await findHeading('How are you joining today?')).toBeOnTheScreen();
    expect(await readClassRole(otherTeacher)).toBe('lead');
  });
});
