import {
  countAnswers,
  findOwnResponse,
  splitStudents,
} from '@chalkbell/client/classroom/activities/results';
import { getServerTimeMs } from '@chalkbell/client/classroom/classroomStore';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { respondToActivities } from '../../dev/students/respondToActivities.js';
import { firestore, waitUntil } from '../support/index.js';
import { WATER_QUIZ } from '../support/quizzes.js';
import { closeSessionsAfterEach, joinSession, startLesson } from './support.js';

closeSessionsAfterEach();

const getOwnAnswer = session => findOwnResponse(session.getState().quiz, session.id);
const waitForQuiz = session => session.waitForState(({ quiz }) => quiz?.responses);
const getCounts = lead => countAnswers(lead.getState().quiz, lead.getState().rosterPage);

async function startQuizLesson() {
  const lesson = await startLesson();
  const account = await lesson.school.addStudent();
  const student = await joinSession(account, lesson.classroom);
  await lesson.lead.startQuiz(WATER_QUIZ);
  await Promise.all([lesson.lead, student].map(waitForQuiz));
  const quizzes = firestore.collection(`classrooms/${lesson.classroom.roomId}/quizzes`);
  return { ...lesson, account, student, quizRef: quizzes.doc(student.getState().quiz.id) };
}

test('a student learns the correct option only when the quiz closes', async () => {
  const { lead, student } = await startQuizLesson();
  expect(student.getState().quiz).not.toHaveProperty('correctIndex');
  await lead.closeQuiz();
  await student.waitForState(({ quiz }) => quiz.phase === 'closed');
  expect(student.getState().quiz.correctIndex).toBe(WATER_QUIZ.correctIndex);
});

test('ten fast answers count once, as the first', async () => {
  const { lead, student } = await startQuizLesson();
  await Promise.all([2, 0, 1, 3, 0, 1, 3, 0, 1, 3].map(student.answerQuiz));
  await lead.waitForState(({ quiz }) => quiz.responses.length > 0);
  expect(getCounts(lead).optionCounts).toEqual([0, 0, 1, 0]);
});

test('a student receives only their own answer', async () => {
  const { student, joinStudent } = await startQuizLesson();
  const classmate = await joinStudent();
  await waitForQuiz(classmate);
  await classmate.answerQuiz(0);
  await student.answerQuiz(1);
  await waitUntil(() => getOwnAnswer(student));
  expect(student.getState().quiz.responses).toHaveLength(1);
});

test('a restarted app has the open quiz and the locked answer', async () => {
  const { account, classroom, student } = await startQuizLesson();
  await student.answerQuiz(3);
  const restartedSession = await joinSession(account, classroom);
  await waitForQuiz(restartedSession);
  expect(restartedSession.getState().quiz.phase).toBe('open');
  expect(getOwnAnswer(restartedSession).choiceIndex).toBe(3);
});

test('an answer is pending, not sent, until the server has it', async () => {
  const { student } = await startQuizLesson();
  await disableNetwork(student.backend.firestore);
  const answerRequest = student.answerQuiz(1);
  expect(student.getState().quiz).toMatchObject({
    pendingResponse: { choiceIndex: 1 },
    responses: [],
  });
  await enableNetwork(student.backend.firestore);
  await answerRequest;
  expect(await waitUntil(() => getOwnAnswer(student))).toMatchObject({ choiceIndex: 1 });
});

test('an answer that arrives after the deadline is refused and never shows as sent', async () => {
  const { student, quizRef } = await startQuizLesson();
  const ownAnswers = [];
  student.store.subscribe(() => ownAnswers.push(getOwnAnswer(student)));
  await quizRef.update({ closesAt: new Date(0) });

  await expect(student.answerQuiz(1)).rejects.toMatchObject({ reason: 'write-refused' });

  expect(ownAnswers.filter(Boolean)).toEqual([]);
  expect(student.getState().quiz.pendingResponse).toBeNull();
});

test('an answer that was stored without acknowledgement counts as sent', async () => {
  const { student, quizRef } = await startQuizLesson();
  await disableNetwork(student.backend.firestore);
  await quizRef
    .collection('answers')
    .doc(`${quizRef.id}_${student.id}`)
    .set({ participantId: student.id, choiceIndex: 1 });
  const answerRequest = student.answerQuiz(1);
  await enableNetwork(student.backend.firestore);
  await expect(answerRequest).resolves.toBeUndefined();
});

test('a quiz expires on the device when the closing task is late', async () => {
  const { student, quizRef, lead, classroom } = await startQuizLesson();
  const lateQuiz = (await quizRef.get()).data();
  await lead.closeQuiz();
  const closesAt = new Date(Date.now() + 2_000);
  await firestore
    .doc(`classrooms/${classroom.roomId}/quizzes/late`)
    .set({ ...lateQuiz, openedAt: new Date(), closesAt });

  await student.waitForState(({ quiz }) => quiz.phase === 'expired');

  expect(getServerTimeMs(student.getState())).toBeGreaterThanOrEqual(closesAt.getTime());
});

test('a quiz that ran out in the background has expired on return', async () => {
  const { student } = await startQuizLesson();
  student.setInBackground(true);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + WATER_QUIZ.limitSec * 1_000 + 1_000);
  student.setInBackground(false);
  expect(student.getState().quiz.phase).toBe('expired');
});

test('a repeated start opens one quiz', async () => {
  const { lead, classroom } = await startLesson();
  await Promise.all([lead.startQuiz(WATER_QUIZ), lead.startQuiz(WATER_QUIZ)]);
  const quizzes = await firestore.collection(`classrooms/${classroom.roomId}/quizzes`).get();
  expect(quizzes.size).toBe(1);
});

test('the same question can be asked again, with no earlier answer', async () => {
  const { lead, student, quizRef } = await startQuizLesson();
  await student.answerQuiz(0);
  await lead.closeQuiz();
  await lead.startQuiz(WATER_QUIZ);
  await student.waitForState(({ quiz }) => quiz.id !== quizRef.id && quiz.responses);
  expect(student.getState().quiz).toMatchObject({ responses: [], pendingResponse: null });
});

describe('when another teacher takes the lead', () => {
  async function replaceLead() {
    const lesson = await startQuizLesson();
    await lesson.student.answerQuiz(2);
    const teacher = await lesson.school.addTeacher();
    const newLead = await joinSession(teacher, lesson.classroom, { shouldReplaceLead: true });
    return { ...lesson, newLead };
  }

  test('they inherit the answers and the answer key', async () => {
    const { newLead } = await replaceLead();
    await newLead.waitForState(({ quiz }) => quiz?.responses && quiz.correctIndex === 1);
    expect(getCounts(newLead).optionCounts).toEqual([0, 0, 1, 0]);
  });

  test("the former lead stays connected without the students' answers", async () => {
    const { lead } = await replaceLead();
    await lead.waitForState(({ self, quiz }) => self.classRole === 'observer' && quiz.responses);
    expect(lead.getState()).toMatchObject({
      connectionState: 'connected',
      quiz: { responses: [] },
    });
  });
});

test('a closed check-in keeps its list when students leave and join', async () => {
  const { lead, joinStudent } = await startLesson();
  const [presentStudent, absentStudent] = await Promise.all([joinStudent(), joinStudent()]);
  await lead.startCheckIn({ durationSec: 600 });
  await presentStudent.waitForState(({ checkIn }) => checkIn?.responses);
  await presentStudent.markPresent();
  await lead.waitForState(({ checkIn }) => checkIn?.responses?.length === 1);
  await lead.closeCheckIn();

  await Promise.all([presentStudent.leave(), absentStudent.leave()]);
  const lateStudent = await joinStudent();
  await lead.waitForState(
    ({ checkIn, rosterPage }) =>
      checkIn.expectedStudents && rosterPage.some(({ id }) => id === lateStudent.id)
  );

  expect(splitStudents(lead.getState().checkIn, lead.getState().rosterPage)).toMatchObject({
    responded: [{ id: presentStudent.id }],
    missing: [{ id: absentStudent.id }],
  });
});

test('a simulated student answers a quiz and checks in', async () => {
  const { lead, student } = await startQuizLesson();
  const onError = jest.fn();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  respondToActivities(student, onError);
  await lead.startCheckIn({ durationSec: 600 });
  await lead.waitForState(({ quiz, checkIn }) => quiz.responses[0] && checkIn?.responses?.[0]);
  expect(onError).not.toHaveBeenCalled();
});
