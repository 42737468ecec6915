import { screen, waitFor } from '@testing-library/react-native';

import { firestore } from '../../support/index.js';
import { WATER_QUIZ } from '../../support/quizzes.js';
import { storeStudents } from '../../support/storeStudents.js';
import { findHeading, pressButton, pressControl } from '../support/index.js';
import {
  createClass,
  enterAsLead,
  enterAsStudent,
  enterClassroom,
  findButton,
  queryButton,
  runRemotely,
} from './support.js';

const CHECK_IN_CHIP = /^Check-in, .* left$/;

describe('the lead', () => {
  async function startCheckIn() {
    await pressButton('Check-in');
    await pressButton('Start check-in');
    await findHeading('Check-in is live');
  }

  test('sets the duration with a preset and the stepper', async () => {
    const { student } = await enterAsLead();
    await pressButton('Check-in');
    await pressControl('tab', '2 min');
    await pressButton('More time');
    await pressButton('Start check-in');
    await waitFor(() => expect(student.getState().checkIn?.durationSec).toBe(150));
  });

  test('cannot go below 30 seconds', async () => {
    await enterAsLead();
    await pressButton('Check-in');
    await pressControl('tab', '30 sec');
    expect(queryButton('Less time')).toBeDisabled();
  });

  test('sees a student become present', async () => {
    const { student } = await enterAsLead();
    await startCheckIn();
    await screen.findByLabelText('Amara K.: Not yet');
    await student.waitForState(({ checkIn }) => checkIn?.responses);
    await runRemotely(student.markPresent);
    expect(await screen.findByLabelText('Amara K.: Present')).toBeOnTheScreen();
  });

  test('sees a student who left without checking in as absent', async () => {
    const { student } = await enterAsLead();
    await startCheckIn();
    await runRemotely(student.leave);
    await pressButton('End early');
    expect(await screen.findByLabelText('Amara K.: Absent')).toBeOnTheScreen();
  });

  test('renders only the visible rows of 300 students', async () => {
    const { classroom } = await enterAsLead();
    const displayNames = Array.from({ length: 299 }, (_, index) => `Student ${index}`);
    await storeStudents(classroom, displayNames);
    await startCheckIn();
    await screen.findByLabelText('Not yet: 300');
    expect((await screen.findAllByLabelText(/: Not yet$/)).length).toBeLessThan(60);
  });

  test('inherits both open activities, and reaches each from the other', async () => {
    const { school, classroom, nadia, join } = await createClass();
    const formerLead = await join(await school.addTeacher());
    await formerLead.startQuiz(WATER_QUIZ);
    await formerLead.startCheckIn({ durationSec: 600 });
    await formerLead.leave();
    await enterClassroom(nadia, classroom);

    await pressButton(CHECK_IN_CHIP);
    await findHeading('Check-in is live');
    await pressButton(/^Quiz, .* left$/);

    expect(await findHeading('Quiz is live')).toBeOnTheScreen();
  });
});

describe('a student', () => {
  async function receiveCheckIn() {
    const visit = await enterAsStudent();
    await runRemotely(() => visit.lead.startCheckIn({ durationSec: 600 }));
    await findHeading('Are you here, Amara?');
    await visit.lead.waitForState(({ checkIn }) => checkIn?.responses);
    return visit;
  }

  test('checks in with one tap, and keeps a chip that says so', async () => {
    const { lead } = await receiveCheckIn();
    await pressButton('Check in');
    await findButton(/^Check-in, done/);
    await waitFor(() => expect(lead.getState().checkIn.responses).toHaveLength(1));
  });

  test('returns to a hidden prompt through its chip', async () => {
    await receiveCheckIn();
    await pressButton('Hide');
    await pressButton(CHECK_IN_CHIP);
    expect(await findButton('Check in')).toBeOnTheScreen();
  });

  test('loses the prompt at an early end', async () => {
    const { lead } = await receiveCheckIn();
    await runRemotely(lead.closeCheckIn);
    await screen.findByText('You missed the check-in');
    expect(queryButton('Check in')).toBeNull();
  });

  test('loses the prompt at the deadline while the closing task is late', async () => {
    const { classroom, lead } = await receiveCheckIn();
    await firestore
      .doc(`classrooms/${classroom.roomId}/checkins/${lead.getState().checkIn.id}`)
      .update({ closesAt: new Date(0) });
    await waitFor(() => expect(queryButton('Check in')).toBeNull());
  });

  test('can check in and answer a quiz in one sheet', async () => {
    const { lead } = await receiveCheckIn();
    await runRemotely(() => lead.startQuiz(WATER_QUIZ));
    await pressControl('radio', 'B, Condensation');
    await pressButton('Check in');
    await screen.findByText('You’re checked in');
    await pressButton('Submit answer');
    expect(await screen.findByText('Answer sent')).toBeOnTheScreen();
  });
});
