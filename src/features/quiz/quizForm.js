import {
  findOptionProblem,
  findQuestionProblem,
  isOptionIndex,
  MAX_OPTION_LENGTH,
  MAX_QUESTION_LENGTH,
} from '@chalkbell/functions/shared/activityRules';

export const EMPTY_QUIZ_FORM = {
  question: '',
  options: [{ text: '' }, { text: '' }],
  correctIndex: null,
  limitSec: 60,
};

const QUESTION_MESSAGES = {
  blank: 'Type a question.',
  tooLong: `Use ${MAX_QUESTION_LENGTH} characters or fewer.`,
};
const OPTION_MESSAGES = {
  blank: 'Type an answer.',
  tooLong: `Use ${MAX_OPTION_LENGTH} characters or fewer.`,
  duplicate: 'This is the same as another option.',
};

/** The react-hook-form resolver. A valid form's `values` are the input of `startQuiz`. */
export function resolveQuizForm(form) {
  const options = form.options.map(({ text }) => text);
  const errors = {};

  const questionProblem = findQuestionProblem(form.question);
  if (questionProblem) {
    errors.question = { type: questionProblem, message: QUESTION_MESSAGES[questionProblem] };
  }
  for (const index of options.keys()) {
    const problem = findOptionProblem(options, index);
    if (!problem) continue;
    errors.options ??= [];
    errors.options[index] = { text: { type: problem, message: OPTION_MESSAGES[problem] } };
  }
  if (!isOptionIndex(options, form.correctIndex)) {
    errors.correctIndex = { type: 'required', message: 'Mark the correct option.' };
  }

  return { errors, values: Object.keys(errors).length === 0 ? { ...form, options } : {} };
}

/** The correct option's index once `removedIndex` is gone, or null if it was that option. */
export function getIndexAfterRemoval(correctIndex, removedIndex) {
  if (correctIndex === null || correctIndex === removedIndex) return null;
  return correctIndex > removedIndex ? correctIndex - 1 : correctIndex;
}
