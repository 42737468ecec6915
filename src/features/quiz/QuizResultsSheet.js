import { countAnswers, countStudents } from '@chalkbell/client/classroom/activities/results';
import { StyleSheet } from 'react-native';

import { Card } from '../../components';
import { colors, spacing, useLayout } from '../../theme';
import { useAnnouncement } from '../../utils/useAnnouncement';
import CountTiles from '../activities/CountTiles';
import { formatCount } from '../activities/formatCount';
import ResultsSheet from '../activities/ResultsSheet';
import { useClassroom, useSession } from '../classroom/ClassroomContext';
import OptionTally from './OptionTally';
import Question from './Question';

export default function QuizResultsSheet() {
  const session = useSession();
  const { quiz, rosterPage } = useClassroom(state => ({
    quiz: state.quiz,
    rosterPage: state.rosterPage,
  }));
  const isShort = useLayout().breakpoint === 'compactHeight';
  const { optionCounts, answeredCount, unansweredCount } = countAnswers(quiz, rosterPage);
  const studentCount = answeredCount + unansweredCount;
  const isOpen = quiz.phase === 'open';
  const title = isOpen ? 'Quiz is live' : 'Quiz ended';
  const score = `${optionCounts[quiz.correctIndex] ?? 0} of ${studentCount} got it right`;
  useAnnouncement(title);

  return (
    <ResultsSheet
      kind="quiz"
      activity={quiz}
      title={title}
      subtitle={isOpen ? `${formatCount(countStudents(rosterPage), 'student')} in class` : score}
      onEndEarly={session.closeQuiz}
    >
      <Question text={quiz.question} />
      <Card style={[styles.tallies, isShort && styles.shortTallies]}>
        {quiz.options.map((text, index) => (
          <OptionTally
            key={index}
            index={index}
            text={text}
            count={optionCounts[index]}
            fraction={optionCounts[index] / Math.max(1, answeredCount)}
            isCorrect={index === quiz.correctIndex}
            style={isShort && styles.shortTally}
          />
        ))}
      </Card>
      <CountTiles
        isLoaded={Boolean(quiz.responses && rosterPage)}
        tiles={[
          { label: 'Answered', count: answeredCount, fill: colors.accentQuizTint },
          { label: 'Not answered', count: unansweredCount, fill: colors.surfaceMuted },
        ]}
      />
    </ResultsSheet>
  );
}

const styles = StyleSheet.create({
  tallies: { gap: spacing.md, padding: spacing.md, marginBottom: spacing.xxs },
  shortTallies: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    marginBottom: 0,
  },
  shortTally: { width: '48%' },
});
