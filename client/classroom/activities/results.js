// The figures of an activity from the store. Observers can respond, but count in none of them.

const isStudent = ({ classRole }) => classRole === 'student';

const nameCollator = new Intl.Collator();
const compareNames = (first, second) => nameCollator.compare(first.displayName, second.displayName);

/** The user's response as the server has it, or undefined. */
export function findOwnResponse(activity, accountId) {
  return activity?.responses?.find(({ participantId }) => participantId === accountId);
}

/** `participants` is the lead's `rosterPage`, which is null until it has loaded. */
export function countStudents(participants) {
  return (participants ?? []).filter(isStudent).length;
}

/** The students who responded and those who did not, by name. `participants` are those connected. */
export function splitStudents({ responses, expectedStudents }, participants) {
  const responded = (responses ?? [])
    .filter(isStudent)
    .map(response => ({ ...response, id: response.participantId }));
  const respondedIds = new Set(responded.map(({ id }) => id));
  const students = expectedStudents ?? (participants ?? []).filter(isStudent);
  return {
    responded: responded.sort(compareNames),
    missing: students.filter(({ id }) => !respondedIds.has(id)).sort(compareNames),
  };
}

/** While the quiz is open, the unanswered count is the connected students minus the answers. */
export function countAnswers(quiz, participants) {
  const answers = (quiz.responses ?? []).filter(isStudent);
  return {
    optionCounts: quiz.options.map(
      (_, index) => answers.filter(({ choiceIndex }) => choiceIndex === index).length
    ),
    answeredCount: answers.length,
    unansweredCount: quiz.expectedStudents
      ? splitStudents(quiz, participants).missing.length
      : Math.max(0, countStudents(participants) - answers.length),
  };
}
