import { selectIsLead } from '@chalkbell/client/classroom/selectors';

import AttendanceSheet from '../checkIn/AttendanceSheet';
import CheckInComposer from '../checkIn/CheckInComposer';
import CheckInPrompt from '../checkIn/CheckInPrompt';
import { useClassroom } from '../classroom/ClassroomContext';
import QuizAnswerSheet from '../quiz/QuizAnswerSheet';
import QuizComposer from '../quiz/QuizComposer';
import QuizResultsSheet from '../quiz/QuizResultsSheet';

export default function ActivityOverlays() {
  const isLead = useClassroom(selectIsLead);
  const hasQuiz = useClassroom(state => state.quiz !== null);
  const hasCheckIn = useClassroom(state => state.checkIn !== null);

  if (isLead) {
    return (
      <>
        <QuizComposer />
        <CheckInComposer />
        {hasQuiz && <QuizResultsSheet />}
        {hasCheckIn && <AttendanceSheet />}
      </>
    );
  }
  return (
    <>
      {hasQuiz && <QuizAnswerSheet />}
      {hasCheckIn && <CheckInPrompt />}
    </>
  );
}
