import { Pressable, StyleSheet, View } from 'react-native';

import { AppText, Badge, controlStyles, Icon } from '../../components';
import { borderWidths, colors, radii, spacing } from '../../theme';
import OptionLetter, { getOptionLetter } from './OptionLetter';

const APPEARANCES = {
  available: { letterFill: colors.accentQuizTint },
  selected: { isChosen: true, isRaised: true, fill: colors.accentQuiz, icon: 'check-circle' },
  locked: { isChosen: true, fill: colors.accentQuizTint, icon: 'lock', note: 'Your answer' },
  unavailable: { letterFill: colors.surfaceMuted, isMuted: true },
  wrong: { isChosen: true, fill: colors.accentBroadcastTint, icon: 'x', note: 'Your answer' },
  correct: { isRaised: true, fill: colors.accentCheckIn, icon: 'check', note: 'Correct answer' },
  chosenCorrect: {
    isChosen: true,
    isRaised: true,
    fill: colors.accentCheckIn,
    icon: 'check',
    note: 'Your answer',
  },
};

/** `appearance` is a key of APPEARANCES. Without `onPress` the option is disabled. */
export default function AnswerOption({ index, text, appearance, onPress, style }) {
  const {
    fill = colors.surface,
    letterFill = colors.surface,
    icon,
    note,
    isChosen = false,
    isRaised,
    isMuted,
  } = APPEARANCES[appearance];

  return (
    <Pressable
      role="radio"
      aria-label={[getOptionLetter(index), text, note].filter(Boolean).join(', ')}
      aria-checked={isChosen}
      disabled={!onPress}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        { backgroundColor: fill },
        isMuted && styles.muted,
        isRaised && controlStyles.raised,
        pressed && controlStyles.flatPressed,
        style,
      ]}
    >
      <OptionLetter index={index} fill={letterFill} />
      <View style={styles.texts}>
        <AppText
          variant="button"
          color={isMuted ? colors.textSecondary : colors.textPrimary}
          style={styles.text}
        >
          {text}
        </AppText>
        {note && <Badge icon={icon} label={note} fill="transparent" style={styles.note} />}
      </View>
      {icon && !note && <Icon name={icon} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    borderRadius: radii.medium,
  },
  muted: { borderColor: colors.divider },
  // The note moves below a long text.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  note: { minHeight: 0, paddingHorizontal: 0 },
});
