// The input rules of quizzes and check-ins, for the composers and the callables.
// Lengths are in UTF-16 units, after trimming.

export const MAX_QUESTION_LENGTH = 300;
export const MAX_OPTION_LENGTH = 150;
export const OPTION_COUNT = { min: 2, max: 6 };
export const QUIZ_LIMIT_SEC = { min: 10, max: 600 };
export const CHECK_IN_DURATION_SEC = { min: 30, max: 600 };

function findTextProblem(text, maxLength) {
  const { length } = text.trim();
  if (length === 0) return 'blank';
  return length > maxLength ? 'tooLong' : null;
}

/** Returns `blank`, `tooLong` or null. */
export function findQuestionProblem(question) {
  return findTextProblem(question, MAX_QUESTION_LENGTH);
}

/** Returns `blank`, `tooLong`, `duplicate` or null. Case matters: "Co" and "CO" are two options. */
export function findOptionProblem(options, index) {
  const text = options[index].trim();
  const isDuplicate = options.slice(0, index).some(option => option.trim() === text);
  return findTextProblem(text, MAX_OPTION_LENGTH) ?? (isDuplicate ? 'duplicate' : null);
}

export function isOptionIndex(options, index) {
  return Number.isInteger(index) && index >= 0 && index < options.length;
}
