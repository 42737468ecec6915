import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText, Badge } from '../../components';
import { colors, durations, radii, spacing } from '../../theme';
import { formatCount } from '../activities/formatCount';
import OptionLetter, { getOptionLetter } from './OptionLetter';

/** One option's row in the lead's results. `fraction` is its share of the answers. */
export default function OptionTally({ index, text, count, fraction, isCorrect, style }) {
  const barStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%`, { duration: durations.progress }),
  }));
  const name = `${getOptionLetter(index)}, ${text}${isCorrect ? ', correct' : ''}`;

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${formatCount(count, 'answer')}`}
      style={[styles.row, style]}
    >
      <OptionLetter index={index} fill={isCorrect ? colors.accentQuiz : colors.surfaceMuted} />
      <View style={styles.details}>
        <View style={styles.texts}>
          <View style={styles.option}>
            <AppText variant="buttonSmall" style={styles.optionText}>
              {text}
            </AppText>
            {isCorrect && (
              <Badge
                icon="check"
                label="Correct"
                fill="transparent"
                color={colors.textSuccess}
                style={styles.correct}
              />
            )}
          </View>
          <AppText variant="heading" isTabular>
            {count}
          </AppText>
        </View>
        <View style={styles.track}>
          <Animated.View style={[styles.bar, isCorrect && styles.correctBar, barStyle]} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flex: 1, gap: spacing.xxs },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  option: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  optionText: { flexShrink: 1 },
  correct: { minHeight: 0, paddingHorizontal: 0 },
  track: { height: 12, backgroundColor: colors.divider, borderRadius: radii.pill },
  bar: { height: '100%', backgroundColor: colors.borderMuted, borderRadius: radii.pill },
  correctBar: { backgroundColor: colors.accentQuiz },
});
