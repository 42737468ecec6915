import { countAnswers, splitStudents } from './results.js';

const createPerson = (displayName, classRole = 'student') => ({
  id: displayName,
  displayName,
  classRole,
});
const createAnswer = ({ id, ...person }, choiceIndex) => ({
  ...person,
  participantId: id,
  choiceIndex,
});
const createQuiz = (responses, expectedStudents = null) => ({
  options: ['a', 'b'],
  responses,
  expectedStudents,
});

const amara = createPerson('Amara');
const emile = createPerson('Émile');
const theo = createPerson('Theo');
const observer = createPerson('Mr. Anton', 'observer');

test('counts the answers of each option, and the connected students without one', () => {
  const quiz = createQuiz([createAnswer(amara, 1), createAnswer(theo, 1)]);
  expect(countAnswers(quiz, [amara, emile, theo])).toEqual({
    optionCounts: [0, 2],
    answeredCount: 2,
    unansweredCount: 1,
  });
});

test('an observer counts in no figure', () => {
  const quiz = createQuiz([createAnswer(observer, 0)]);
  expect(countAnswers(quiz, [observer])).toEqual({
    optionCounts: [0, 0],
    answeredCount: 0,
    unansweredCount: 0,
  });
  expect(splitStudents(quiz, [observer])).toEqual({ responded: [], missing: [] });
});

test('the unanswered count stays at zero when a student who answered has left', () => {
  expect(countAnswers(createQuiz([createAnswer(amara, 0)]), []).unansweredCount).toBe(0);
});

test('a closed quiz counts the expected students, not the connected ones', () => {
  const quiz = createQuiz([createAnswer(amara, 0)], [amara, theo]);
  expect(countAnswers(quiz, []).unansweredCount).toBe(1);
});

test('sorts names alphabetically, accents included', () => {
  expect(splitStudents(createQuiz([]), [theo, emile, amara]).missing).toEqual([amara, emile, theo]);
});
