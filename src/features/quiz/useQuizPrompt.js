import { getServerTimeMs } from '@chalkbell/client/classroom/classroomStore';

import { playSuccessHaptic } from '../../utils/haptics';
import { useActivityViews } from '../activities/ActivityViews';
import { useOnChange } from '../activities/useOnChange';
import { useSession } from '../classroom/ClassroomContext';

// A student who arrives later than this after the close is not interrupted by the result.
const RESULT_LIFETIME_MS = 2 * 60_000;

/** Expands the student's sheet once for an open quiz, and once for its result. */
export function useQuizPrompt(quiz) {
  const { store } = useSession();
  const { expandView, isResultUnseen, markResultSeen } = useActivityViews();
  // Before that, a student who has answered would see the options unlocked for a moment.
  const isLoaded = quiz.responses !== null;
  const openId = isLoaded && quiz.phase === 'open' ? quiz.id : null;
  const unseenResultId = isLoaded && isResultUnseen('quiz', quiz) ? quiz.id : null;

  useOnChange(openId, () => {
    if (!openId) return;
    playSuccessHaptic();
    expandView('quiz');
  });

  useOnChange(unseenResultId, () => {
    if (!unseenResultId) return;
    markResultSeen('quiz', unseenResultId);
    if (getServerTimeMs(store.getState()) - quiz.closedAtMs < RESULT_LIFETIME_MS) {
      expandView('quiz');
    }
  });
}
