import { colors } from '../../theme';
import { getOptionLetter } from './OptionLetter';

// `answer` is the user's answer as the server has it, or undefined.

export function canAnswer(quiz, answer) {
  return quiz.phase === 'open' && quiz.responses !== null && !answer && !quiz.pendingResponse;
}

export function getOptionAppearance({ quiz, answer, selectedIndex }, index) {
  const isAnswer = index === answer?.choiceIndex;
  if (quiz.phase === 'closed') {
    if (index === quiz.correctIndex) return isAnswer ? 'chosenCorrect' : 'correct';
    return isAnswer ? 'wrong' : 'unavailable';
  }
  if (answer) return isAnswer ? 'locked' : 'unavailable';
  if (quiz.phase === 'expired') return 'unavailable';
  if (index === selectedIndex) return 'selected';
  return quiz.pendingResponse ? 'unavailable' : 'available';
}

function getResultNote({ correctIndex, options }, answer) {
  const message = `The correct answer is ${getOptionLetter(correctIndex)}: ${options[correctIndex]}`;
  if (answer?.choiceIndex === correctIndex) {
    return { icon: 'award', title: 'That’s right!', message, fill: colors.accentCheckInTint };
  }
  const title = answer ? 'Not this time' : 'No answer from you';
  return { icon: 'info', title, message, fill: colors.accentQuizTint };
}

/** The props of the sheet's StatusNote, or null while an answer can be sent or is being sent. */
export function getStatusNote(quiz, answer) {
  if (quiz.phase === 'closed') return quiz.responses ? getResultNote(quiz, answer) : null;
  if (quiz.phase === 'expired') {
    return { icon: 'clock', title: 'Time’s up', message: 'The result is on its way.' };
  }
  if (!answer) return null;
  return {
    icon: 'check-circle',
    title: 'Answer sent',
    message: 'You’ll see the result when the quiz ends.',
  };
}
