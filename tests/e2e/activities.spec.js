import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { firestore } from '../support/index.js';
import { UNUSUAL_TEXT_QUIZ, WATER_QUIZ } from '../support/quizzes.js';
import { expect, test } from './support/fixtures.js';
import { enterClassroom, scanClassroom } from './support/joining.js';
import { getButton, getDialog } from './support/locators.js';
import { fillQuiz, getOption, submitAnswer } from './support/quiz.js';
import { VIEWPORTS } from './support/viewports.js';

// The activity's 30 s, plus the usual wait for a change.
const UNTIL_DEADLINE = { timeout: 50_000 };

const getLabel = (page, label) => page.getByLabel(label, { exact: true });

test('acceptance check 7: an answer counts once, and a second one is refused', async ({
  joinInBrowser,
  joinInNode,
  classroom,
  teacher,
  student,
}) => {
  test.slow();
  const [lead, { page }] = await Promise.all([joinInBrowser(teacher), joinInBrowser(student)]);
  await getButton(lead.page, 'Quiz').tap();
  await fillQuiz(lead.page, WATER_QUIZ);
  await getButton(lead.page, 'Less time').tap();
  await getButton(lead.page, 'Less time').tap();
  await expect(getLabel(lead.page, 'Time limit: 30 seconds')).toBeVisible();
  await getButton(lead.page, 'Start quiz').tap();
  await expect(getLabel(lead.page, 'A, Evaporation: 0 answers')).toBeVisible();

  await submitAnswer(page, 'A, Evaporation');

  await expect(getLabel(lead.page, 'A, Evaporation: 1 answer')).toBeVisible();
  await expect(getOption(page, 'B, Condensation')).toBeDisabled();
  await expect(getButton(page, 'Submit answer')).toBeHidden();

  // The same student forces a second answer through the API, from another device.
  const session = await joinInNode(student);
  const quiz = await session.waitForState(state => state.quiz);
  const answerPath = `classrooms/${classroom.roomId}/quizzes/${quiz.id}/answers/${quiz.id}_${student.id}`;
  const firstAnswer = (await firestore.doc(answerPath).get()).data();
  await expect(
    setDoc(doc(session.backend.firestore, answerPath), {
      ...firstAnswer,
      choiceIndex: 1,
      answeredAt: serverTimestamp(),
    })
  ).rejects.toMatchObject({ code: 'permission-denied' });

  await expect(getDialog(lead.page, 'Quiz ended')).toBeVisible(UNTIL_DEADLINE);
  await expect(getLabel(lead.page, 'A, Evaporation: 1 answer')).toBeVisible();
  await expect(getLabel(lead.page, 'B, Condensation, correct: 0 answers')).toBeVisible();
});

test('acceptance check 8: a 30-second check-in lists 1 present and 1 absent', async ({
  joinInBrowser,
  teacher,
  student,
  otherStudent,
}) => {
  test.slow();
  const [lead, present, absent] = await Promise.all(
    [teacher, student, otherStudent].map(account => joinInBrowser(account))
  );
  await getButton(lead.page, 'Check-in').tap();
  await lead.page.getByRole('tab', { name: '30 sec' }).tap();
  await getButton(lead.page, 'Start check-in').tap();
  await expect(getButton(absent.page, 'Check in')).toBeVisible();

  await getButton(present.page, 'Check in').tap();

  await expect(getDialog(lead.page, 'Check-in closed')).toBeVisible(UNTIL_DEADLINE);
  for (const label of ['Present: 1', 'Absent: 1', 'Amara K.: Present', 'Mateo R.: Absent']) {
    await expect(getLabel(lead.page, label)).toBeVisible();
  }
  await expect(getButton(absent.page, 'Check in')).toBeHidden();
});

test('the correct answer appears when the time limit runs out', async ({
  joinInBrowser,
  joinInNode,
  teacher,
  student,
}) => {
  const lead = await joinInNode(teacher);
  const { page } = await joinInBrowser(student);

  await lead.startQuiz({ ...WATER_QUIZ, limitSec: 10 });

  await expect(getOption(page, 'B, Condensation, Correct answer')).toBeVisible(UNTIL_DEADLINE);
});

for (const clockErrorMin of [10, -10]) {
  test(`a restart with a clock ${clockErrorMin} minutes off shows the true time and the locked answer`, async ({
    openDevice,
    joinInNode,
    classroom,
    teacher,
    student,
  }) => {
    const lead = await joinInNode(teacher);
    const device = await openDevice();
    const { page } = device;
    await page.clock.setSystemTime(Date.now() + clockErrorMin * 60_000);
    await scanClassroom(device, classroom);
    await enterClassroom(page, student);
    await lead.startQuiz(WATER_QUIZ);
    await submitAnswer(page, 'C, Precipitation');
    await expect(page.getByText('Answer sent')).toBeVisible();

    await page.reload();
    await scanClassroom(device, classroom);

    await expect(getOption(page, 'C, Precipitation, Your answer')).toBeDisabled();
    async function getTimerErrorSec() {
      const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':').map(Number);
      const expectedSec = (lead.getState().quiz.closesAtMs - Date.now()) / 1_000;
      return Math.abs(minutes * 60 + seconds - expectedSec);
    }
    await expect.poll(getTimerErrorSec).toBeLessThan(5);
  });
}

test('symbols, emoji, long and right-to-left text appear as typed', async ({
  joinInBrowser,
  joinInNode,
  teacher,
  student,
}) => {
  const lead = await joinInNode(teacher);
  const { page } = await joinInBrowser(student, { viewport: VIEWPORTS.phone });

  await lead.startQuiz(UNUSUAL_TEXT_QUIZ);

  const { question, options } = UNUSUAL_TEXT_QUIZ;
  for (const text of [question, ...options]) {
    const element = page.getByText(text, { exact: true });
    await element.scrollIntoViewIfNeeded();
    await expect(element).toBeInViewport({ ratio: 0.99 });
  }
  await expect(page.getByText(options[2])).toHaveCSS('direction', 'rtl');
});
