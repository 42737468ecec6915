import { MAX_QUESTION_LENGTH } from '@chalkbell/functions/shared/activityRules';
import { screen, waitFor } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import { AccessibilityInfo } from 'react-native';

import { firestore } from '../../support/index.js';
import { WATER_QUIZ } from '../../support/quizzes.js';
import {
  failRequests,
  findHeading,
  launchApp,
  pressButton,
  pressControl,
  scanClassroom,
  setWindowSize,
  typeText,
  WINDOW_SIZES,
} from '../support/index.js';
import {
  createClass,
  enterAsLead,
  enterAsStudent,
  enterClassroom,
  findButton,
  findScanScreen,
  queryButton,
  runRemotely,
} from './support.js';

const QUIZ_CHIP = /^Quiz, .* left$/;

const findOption = (name, state) => screen.findByRole('radio', { name, ...state });

async function updateQuiz({ classroom, lead }, fields) {
  const { quiz } = await lead.waitForState(state => state.quiz && state);
  await firestore.doc(`classrooms/${classroom.roomId}/quizzes/${quiz.id}`).update(fields);
}

describe('the lead', () => {
  async function composeQuiz() {
    await pressButton('Quiz');
    await typeText('Question', 'Is x < 3?');
    await typeText('Option A', 'Yes');
    await typeText('Option B', 'No');
    await pressControl('radio', 'Option B is correct');
  }

  async function startQuiz() {
    const visit = await enterAsLead();
    await composeQuiz();
    await pressButton('Start quiz');
    await findHeading('Quiz is live');
    await visit.student.waitForState(({ quiz }) => quiz?.responses);
    return visit;
  }

  test('gets an error at each field that is missing', async () => {
    await enterAsLead();
    await pressButton('Quiz');
    await pressButton('Start quiz');
    expect(await screen.findByText('Type a question.')).toBeOnTheScreen();
    expect(screen.getAllByText('Type an answer.')).toHaveLength(2);
    expect(screen.getByText('Mark the correct option.')).toBeOnTheScreen();
  });

  test('keeps a question that is too long, with an error', async () => {
    const question = 'a'.repeat(MAX_QUESTION_LENGTH + 1);
    await enterAsLead();
    await composeQuiz();
    await typeText('Question', question);
    await pressButton('Start quiz');
    await screen.findByText(`Use ${MAX_QUESTION_LENGTH} characters or fewer.`);
    expect(screen.getByLabelText('Question')).toHaveDisplayValue(question);
  });

  test('clears a duplicate error by editing the other option', async () => {
    await enterAsLead();
    await composeQuiz();
    await typeText('Option B', 'Yes');
    await pressButton('Start quiz');
    await screen.findByText('This is the same as another option.');
    await typeText('Option A', 'No');
    await waitFor(() => expect(screen.queryByText(/same as another/)).toBeNull());
  });

  test('can have 2 to 6 options', async () => {
    await enterAsLead();
    await pressButton('Quiz');
    expect(queryButton(/^Remove option/)).toBeNull();
    for (let optionCount = 2; optionCount < 6; optionCount++) await pressButton('Add option');
    expect(queryButton('Add option')).toBeNull();
  });

  test('keeps the correct option when an earlier one is removed', async () => {
    const { student } = await enterAsLead();
    await composeQuiz();
    await pressButton('Add option');
    await typeText('Option C', 'Maybe');
    await pressButton('Remove option A');
    await pressButton('Start quiz');
    await pressButton('End early');
    await student.waitForState(({ quiz }) => quiz?.phase === 'closed');
    expect(student.getState().quiz).toMatchObject({ options: ['No', 'Maybe'], correctIndex: 0 });
  });

  test('finds the draft again after closing the composer', async () => {
    await enterAsLead();
    await composeQuiz();
    await pressButton('Close');
    await waitFor(() =>
      expect(screen.queryByLabelText('Question', { includeHiddenElements: true })).toBeNull()
    );
    await pressButton('Quiz');
    expect(await screen.findByLabelText('Question')).toHaveDisplayValue('Is x < 3?');
    expect(screen.getByLabelText('Option B')).toHaveDisplayValue('No');
    expect(await findOption('Option B is correct')).toBeChecked();
  });

  test('keeps the draft when the start fails', async () => {
    await enterAsLead();
    await composeQuiz();
    failRequests();
    await pressButton('Start quiz');
    await screen.findByText(/^Couldn’t connect/);
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('Is x < 3?');
  });

  test('sees the counts change as a student answers', async () => {
    const { student } = await startQuiz();
    await screen.findByLabelText('Not answered: 1');
    await runRemotely(() => student.answerQuiz(1));
    expect(await screen.findByLabelText('B, No, correct: 1 answer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Not answered: 0')).toBeOnTheScreen();
  });

  test('gets an empty composer after a quiz', async () => {
    await startQuiz();
    await pressButton('End early');
    await pressButton('Done');
    await pressButton('Quiz');
    expect(await screen.findByLabelText('Question')).toHaveDisplayValue('');
  });

  test('reaches the results of a hidden quiz through its chip', async () => {
    const { classroom, student } = await startQuiz();
    await pressButton('Hide');
    await findButton(QUIZ_CHIP);
    await firestore
      .doc(`classrooms/${classroom.roomId}/quizzes/${student.getState().quiz.id}`)
      .update({ state: 'closed' });
    await pressButton('Quiz results');
    expect(await findHeading('Quiz ended')).toBeOnTheScreen();
  });
});

describe('a student', () => {
  async function receiveQuiz() {
    const visit = await enterAsStudent();
    await runRemotely(() => visit.lead.startQuiz(WATER_QUIZ));
    await findHeading('Quiz');
    return visit;
  }

  async function submitAnswer(optionName) {
    await pressControl('radio', optionName);
    await pressButton('Submit answer');
  }

  /** Leaves, joins again and waits for a new check-in, which arrives after any quiz. */
  async function rejoinWithCheckIn({ classroom, lead }) {
    await pressButton('Leave');
    await findHeading('Leave this class?');
    await pressButton('Leave');
    await findScanScreen();
    await pressButton(new RegExp(classroom.title));
    await screen.findByTestId('stage');
    await runRemotely(() => lead.startCheckIn({ durationSec: 600 }));
    await findButton('Check in');
  }

  test('hears the question from the screen reader', async () => {
    await receiveQuiz();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      `Quiz. ${WATER_QUIZ.question}`
    );
  });

  test('cannot change a submitted answer', async () => {
    await receiveQuiz();
    await submitAnswer('B, Condensation');
    await screen.findByText('Answer sent');
    expect(await findOption('B, Condensation, Your answer')).toBeChecked();
    expect(screen.queryAllByRole('radio', { disabled: false })).toEqual([]);
  });

  test('is not told "Answer sent" before the server has it', async () => {
    const { nadia, amara, classroom, join } = await createClass();
    const lead = await join(nadia);
    await lead.startQuiz(WATER_QUIZ);
    const { backend } = await launchApp({ account: amara });
    await scanClassroom(classroom);
    await pressControl('radio', 'B, Condensation');
    await disableNetwork(backend.firestore);
    await pressButton('Submit answer');
    await screen.findByText('Sending your answer…');
    expect(screen.queryByText('Answer sent')).toBeNull();
  });

  test.each([
    ['A, Evaporation', 'Not this time'],
    ['B, Condensation', 'That’s right!'],
  ])('who answers "%s" is told "%s"', async (optionName, verdict) => {
    const { lead } = await receiveQuiz();
    await submitAnswer(optionName);
    await screen.findByText('Answer sent');
    await runRemotely(lead.closeQuiz);
    expect(await screen.findByText(verdict)).toBeOnTheScreen();
    expect(screen.getByText('The correct answer is B: Condensation')).toBeOnTheScreen();
  });

  test('cannot answer after the deadline while the closing task is late', async () => {
    const visit = await receiveQuiz();
    await updateQuiz(visit, { closesAt: new Date(0) });
    await screen.findByText('Time’s up');
    expect(queryButton('Submit answer')).toBeNull();
  });

  test.each(Object.keys(WINDOW_SIZES))(
    'returns to a hidden quiz from full screen on a %s',
    async windowName => {
      await setWindowSize(WINDOW_SIZES[windowName]);
      await receiveQuiz();
      await pressControl('radio', 'C, Precipitation');
      await pressButton('Hide');
      await pressButton('Full screen');
      await pressButton(QUIZ_CHIP);
      expect(await findOption('C, Precipitation')).toBeChecked();
    }
  );

  test('sees the result of a hidden quiz', async () => {
    const { lead } = await receiveQuiz();
    await pressButton('Hide');
    await runRemotely(lead.closeQuiz);
    expect(await screen.findByText('No answer from you')).toBeOnTheScreen();
  });

  test('is not shown a result again after rejoining', async () => {
    const visit = await receiveQuiz();
    await runRemotely(visit.lead.closeQuiz);
    await pressButton('Back to class');
    await rejoinWithCheckIn(visit);
    expect(screen.queryByText('Quiz ended')).toBeNull();
  });

  test('is not shown a result from long before joining', async () => {
    const { nadia, amara, classroom, join } = await createClass();
    const lead = await join(nadia);
    await lead.startQuiz(WATER_QUIZ);
    await updateQuiz(
      { classroom, lead },
      { state: 'closed', correctIndex: 1, closedAt: new Date(0) }
    );
    await enterClassroom(amara, classroom);
    await runRemotely(() => lead.startCheckIn({ durationSec: 600 }));
    await findButton('Check in');
    expect(screen.queryByText('Quiz ended')).toBeNull();
  });
});
