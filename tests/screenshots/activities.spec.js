import { getStudentName } from '../../dev/students/names.js';
import { getButton, getDialog } from '../e2e/support/locators.js';
import { fillQuiz, getOption, submitAnswer } from '../e2e/support/quiz.js';
import { firestore } from '../support/index.js';
import { UNUSUAL_TEXT_QUIZ, WATER_QUIZ } from '../support/quizzes.js';
import { storeStudents } from '../support/storeStudents.js';
import { expect, test } from './support/fixtures.js';
import { joinAsLead } from './support/joinAsLead.js';

const STUDENT_NAMES = Array.from({ length: 24 }, (_, index) => getStudentName(index));
const ANSWER_COUNTS = [4, 12, 2, 1];
const PHONE_ONLY = { viewportNames: ['phone'] };

test("the lead's quiz", async ({ classroom, teacher, student, joinInBrowser, capture }) => {
  const { page } = await joinAsLead({ joinInBrowser, teacher, student });
  const { storeAnswers } = await storeStudents(classroom, STUDENT_NAMES);
  await getButton(page, 'Quiz').tap();
  await getButton(page, 'Start quiz').tap();
  await expect(page.getByText('Type a question.')).toBeVisible();
  await capture(page, 'quiz-composer-errors', PHONE_ONLY);

  await fillQuiz(page, WATER_QUIZ);
  await capture(page, 'quiz-composer');

  for (let stepCount = 0; stepCount < 6; stepCount++) await getButton(page, 'More time').tap();
  await getButton(page, 'Start quiz').tap();
  await expect(getDialog(page, 'Quiz is live')).toBeVisible();
  await storeAnswers(ANSWER_COUNTS.flatMap((count, index) => Array(count).fill(index)));
  await expect(page.getByLabel('Answered: 19')).toBeVisible();
  await capture(page, 'quiz-live');

  await getButton(page, 'End early').tap();
  await expect(getDialog(page, 'Quiz ended')).toBeVisible();
  await capture(page, 'quiz-results', PHONE_ONLY);
});

test("the lead's check-in", async ({ classroom, teacher, student, joinInBrowser, capture }) => {
  const { page } = await joinAsLead({ joinInBrowser, teacher, student });
  const { storeMarks } = await storeStudents(classroom, STUDENT_NAMES);
  await getButton(page, 'Check-in').tap();
  await page.getByRole('tab', { name: '5 min' }).tap();
  await capture(page, 'check-in-composer');

  await getButton(page, 'Start check-in').tap();
  await expect(getDialog(page, 'Check-in is live')).toBeVisible();
  await storeMarks(21);
  await expect(page.getByLabel('Present: 21')).toBeVisible();
  await capture(page, 'check-in-live', PHONE_ONLY);

  await getButton(page, 'Hide').tap();
  await capture(page, 'lead-chip');

  await getButton(page, 'Check-in').tap();
  await getButton(page, 'End early').tap();
  await expect(page.getByLabel('Absent: 3')).toBeVisible();
  await capture(page, 'check-in-closed');
});

test("a student's quiz", async ({
  classroom,
  teacher,
  student,
  joinInBrowser,
  joinInNode,
  capture,
}) => {
  const lead = await joinInNode(teacher);
  const { page } = await joinInBrowser(student);
  await lead.startQuiz(WATER_QUIZ);
  await getOption(page, 'B, Condensation').tap();
  await capture(page, 'answer-selected');

  await submitAnswer(page, 'A, Evaporation');
  await expect(page.getByText('Answer sent')).toBeVisible();
  await capture(page, 'answer-locked', PHONE_ONLY);

  await lead.closeQuiz();
  await expect(page.getByText('Not this time')).toBeVisible();
  await capture(page, 'result-wrong');

  await lead.startQuiz({ ...UNUSUAL_TEXT_QUIZ, correctIndex: 3 });
  await submitAnswer(page, 'D, None of them');
  await expect(page.getByText('Answer sent')).toBeVisible();
  await firestore
    .doc(`classrooms/${classroom.roomId}/quizzes/${lead.getState().quiz.id}`)
    .update({ closesAt: new Date() });
  await expect(page.getByText('Time’s up')).toBeVisible();
  await capture(page, 'time-up-unusual-text', PHONE_ONLY);

  await lead.closeQuiz();
  await expect(page.getByText('That’s right!')).toBeVisible();
  await capture(page, 'result-right', PHONE_ONLY);
});

test("a student's check-in", async ({ teacher, student, joinInBrowser, joinInNode, capture }) => {
  const lead = await joinInNode(teacher);
  const { page } = await joinInBrowser(student);
  await lead.startCheckIn({ durationSec: 600 });
  await expect(getButton(page, 'Check in')).toBeVisible();
  await capture(page, 'check-in-prompt');

  await lead.startQuiz(WATER_QUIZ);
  await expect(getDialog(page, 'Quiz')).toBeVisible();
  await capture(page, 'quiz-with-check-in', { viewportNames: ['phone', 'phoneLandscape'] });

  await getButton(page, 'Check in').tap();
  await expect(page.getByText('You’re checked in')).toBeVisible();
  await getButton(page, 'Hide').tap();
  await getButton(page, 'Full screen').tap();
  await expect(page.getByText('You’re checked in')).toBeHidden();
  await capture(page, 'chips-full-screen', { viewportNames: ['phone', 'phoneLandscape'] });

  await page.getByRole('button', { name: 'Check-in, done' }).tap();
  await capture(page, 'checked-in', PHONE_ONLY);
});
