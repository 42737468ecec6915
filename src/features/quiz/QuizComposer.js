import { OPTION_COUNT, QUIZ_LIMIT_SEC } from '@chalkbell/functions/shared/activityRules';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TextField } from '../../components';
import { borderWidths, colors, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { playErrorHaptic } from '../../utils/haptics';
import ComposerSheet from '../activities/ComposerSheet';
import DurationStepper from '../activities/DurationStepper';
import { useSession } from '../classroom/ClassroomContext';
import OptionFields from './OptionFields';
import { EMPTY_QUIZ_FORM, resolveQuizForm } from './quizForm';

/** The form lives outside the sheet, so the draft outlasts closing it. */
export default function QuizComposer() {
  const session = useSession();
  const form = useForm({ defaultValues: EMPTY_QUIZ_FORM, resolver: resolveQuizForm });
  const { control, formState, handleSubmit, reset, setError } = form;
  const { field: limitField } = useController({ control, name: 'limitSec' });

  async function startQuiz(quiz) {
    try {
      await session.startQuiz(quiz);
    } catch (error) {
      playErrorHaptic();
      setError('root', { message: getErrorMessage(error) });
    }
  }

  return (
    <ComposerSheet
      kind="quiz"
      subtitle={`One question, ${OPTION_COUNT.min} to ${OPTION_COUNT.max} options`}
      errorMessage={formState.errors.root?.message}
      isStarting={formState.isSubmitting}
      onStart={() => handleSubmit(startQuiz, playErrorHaptic)()}
      onOpened={() => reset({ ...EMPTY_QUIZ_FORM, limitSec: limitField.value })}
    >
      <QuestionField control={control} onSubmitEditing={() => form.setFocus('options.0.text')} />
      <OptionFields form={form} />
      <View style={styles.limit}>
        <DurationStepper
          label="Time limit"
          range={QUIZ_LIMIT_SEC}
          valueSec={limitField.value}
          onChange={limitField.onChange}
        />
      </View>
    </ComposerSheet>
  );
}

function QuestionField({ control, onSubmitEditing }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'question' });

  return (
    <TextField
      ref={ref}
      label="Question"
      placeholder="What do you want to ask?"
      value={value}
      error={fieldState.error?.message}
      multiline
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={onSubmitEditing}
      inputStyle={styles.question}
    />
  );
}

const styles = StyleSheet.create({
  question: { minHeight: 68, paddingVertical: spacing.sm, textAlignVertical: 'top' },
  limit: {
    paddingTop: spacing.sm,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.divider,
  },
});
