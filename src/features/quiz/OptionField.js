import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import { Badge, controlStyles, FieldError, Icon, IconButton } from '../../components';
import { borderWidths, colors, radii, sizes, spacing, typography } from '../../theme';
import { getOptionLetter } from './OptionLetter';

// Editing one option can end or start another's duplicate error.
const RULES = { deps: 'options' };

/** `onRemove` and `onNext` are null where there is no such action. */
export default function OptionField({
  control,
  index,
  isCorrect,
  onMarkCorrect,
  onRemove,
  onNext,
}) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: `options.${index}.text`, rules: RULES });
  const [isFocused, setIsFocused] = useState(false);
  const letter = getOptionLetter(index);

  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          isCorrect && styles.correctBox,
          isFocused && styles.focusedBox,
          error && styles.invalidBox,
        ]}
      >
        <Pressable
          role="radio"
          aria-label={`Option ${letter} is correct`}
          aria-checked={isCorrect}
          onPress={onMarkCorrect}
          style={({ pressed }) => [styles.radio, pressed && controlStyles.flatPressed]}
        >
          <View style={[styles.circle, isCorrect && styles.checkedCircle]}>
            {isCorrect && <Icon name="check" size={sizes.iconBadge} color={colors.textOnStage} />}
          </View>
        </Pressable>
        <TextInput
          ref={ref}
          aria-label={`Option ${letter}`}
          aria-invalid={Boolean(error)}
          placeholder={`Option ${letter}`}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.textPrimary}
          maxFontSizeMultiplier={2}
          disableFullscreenUI
          value={value}
          returnKeyType={onNext ? 'next' : 'done'}
          submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={onNext}
          style={styles.input}
        />
        {isCorrect && (
          <Badge
            aria-hidden
            label="Correct"
            fill={colors.accentQuiz}
            style={!onRemove && styles.lastBadge}
          />
        )}
        {onRemove && (
          <IconButton
            variant="plain"
            icon="x"
            label={`Remove option ${letter}`}
            onPress={onRemove}
          />
        )}
      </View>
      {error && <FieldError message={error.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    padding: borderWidths.thick - borderWidths.regular,
    backgroundColor: colors.surface,
    borderWidth: borderWidths.regular,
    borderColor: colors.borderMuted,
    borderRadius: radii.small,
  },
  correctBox: { backgroundColor: colors.accentQuizTint, borderColor: colors.border },
  focusedBox: { padding: 0, borderWidth: borderWidths.thick, borderColor: colors.border },
  invalidBox: { padding: 0, borderWidth: borderWidths.thick, borderColor: colors.textError },
  radio: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  checkedCircle: { backgroundColor: colors.border },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: 0,
    paddingRight: spacing.xs,
    fontFamily: typography.field.fontFamily,
    fontSize: typography.field.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lastBadge: { marginRight: spacing.xs },
});
