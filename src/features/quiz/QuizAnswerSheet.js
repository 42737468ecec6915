import { findOwnResponse } from '@chalkbell/client/classroom/activities/results';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Sheet, showToast } from '../../components';
import { colors, spacing, useLayout } from '../../theme';
import { playSelectionHaptic } from '../../utils/haptics';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { ACTIVITY_THEMES } from '../activities/activityThemes';
import { useActivityViews } from '../activities/ActivityViews';
import CountdownRing from '../activities/CountdownRing';
import StatusNote from '../activities/StatusNote';
import CheckInBanner from '../checkIn/CheckInBanner';
import { useClassroom, useSession } from '../classroom/ClassroomContext';
import AnswerOption from './AnswerOption';
import { canAnswer, getOptionAppearance, getStatusNote } from './answerStatus';
import Question from './Question';
import { useQuizPrompt } from './useQuizPrompt';

const { icon, accent } = ACTIVITY_THEMES.quiz;
const HIDE_BUTTON = { icon: 'chevron-down', label: 'Hide' };

export default function QuizAnswerSheet() {
  const session = useSession();
  const quiz = useClassroom(state => state.quiz);
  const answer = useClassroom(state => findOwnResponse(state.quiz, state.accountId));
  const { isExpanded, collapseView } = useActivityViews();
  const isShort = useLayout().breakpoint === 'compactHeight';
  const [selection, setSelection] = useState(null);
  const selectedIndex = selection?.quizId === quiz.id ? selection.index : null;
  const isVisible = isExpanded('quiz');
  const isClosed = quiz.phase === 'closed';
  const note = getStatusNote(quiz, answer);
  const collapse = () => collapseView('quiz');

  useQuizPrompt(quiz);
  const announcement = note ? `${note.title}. ${note.message}` : `Quiz. ${quiz.question}`;
  useAnnouncement(isVisible ? announcement : null);

  function selectOption(index) {
    playSelectionHaptic();
    setSelection({ quizId: quiz.id, index });
  }

  function submitAnswer() {
    session
      .answerQuiz(selectedIndex)
      .catch(() => showToast({ message: 'Your answer wasn’t sent.', tone: 'error' }));
  }

  function renderFooter() {
    if (isClosed) return <Button label="Back to class" accent={accent} onPress={collapse} />;
    if (note) return <StatusNote {...note} />;
    return (
      <>
        <Button
          label="Submit answer"
          accent={accent}
          isDisabled={selectedIndex === null}
          isLoading={Boolean(quiz.pendingResponse)}
          onPress={submitAnswer}
        />
        {!isShort && (
          <AppText variant="caption" color={colors.textSecondary} style={styles.hint}>
            {quiz.pendingResponse ? 'Sending your answer…' : 'You can only answer once.'}
          </AppText>
        )}
      </>
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={isClosed ? 'Quiz ended' : 'Quiz'}
      subtitle={`From ${quiz.leadName}`}
      icon={icon}
      accent={accent}
      accessory={!isClosed && <CountdownRing activity={quiz} color={accent} />}
      closeButton={isClosed ? undefined : HIDE_BUTTON}
      onClose={collapse}
      footer={renderFooter()}
    >
      <CheckInBanner />
      {isClosed && note && <StatusNote {...note} />}
      <Question text={quiz.question} />
      <View role="radiogroup" style={[styles.options, isShort && styles.shortOptions]}>
        {quiz.options.map((text, index) => (
          <AnswerOption
            key={index}
            index={index}
            text={text}
            appearance={getOptionAppearance({ quiz, answer, selectedIndex }, index)}
            onPress={canAnswer(quiz, answer) ? () => selectOption(index) : null}
            style={isShort && styles.shortOption}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: 10, marginTop: spacing.xxs },
  shortOptions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 0 },
  shortOption: { flexBasis: '45%', flexGrow: 1, minHeight: 48 },
  hint: { textAlign: 'center' },
});
