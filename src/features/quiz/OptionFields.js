import { OPTION_COUNT } from '@chalkbell/functions/shared/activityRules';
import { useController, useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, FieldError } from '../../components';
import { colors, spacing } from '../../theme';
import OptionField from './OptionField';
import { getIndexAfterRemoval } from './quizForm';

export default function OptionFields({ form }) {
  const { control, setFocus, setValue, trigger } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  const {
    field: correctField,
    fieldState,
    formState: { isSubmitted },
  } = useController({ control, name: 'correctIndex' });

  function removeOption(index) {
    remove(index);
    setValue('correctIndex', getIndexAfterRemoval(correctField.value, index));
    if (isSubmitted) trigger();
  }

  return (
    <View style={styles.options}>
      <View style={styles.heading}>
        <AppText variant="captionStrong">Options</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          Tap a circle to mark the correct one
        </AppText>
      </View>
      {fieldState.error && <FieldError message={fieldState.error.message} />}
      {fields.map(({ id }, index) => (
        <OptionField
          key={id}
          control={control}
          index={index}
          isCorrect={index === correctField.value}
          onMarkCorrect={() => correctField.onChange(index)}
          onRemove={fields.length > OPTION_COUNT.min ? () => removeOption(index) : null}
          onNext={index + 1 < fields.length ? () => setFocus(`options.${index + 1}.text`) : null}
        />
      ))}
      {fields.length < OPTION_COUNT.max && (
        <Button
          variant="text"
          icon="plus"
          label="Add option"
          onPress={() => append({ text: '' })}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  addButton: { alignSelf: 'flex-start' },
});
