import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '../../components';
import { colors, spacing } from '../../theme';
import { playSelectionHaptic } from '../../utils/haptics';
import { formatDuration } from '../classroom/formatDuration';
import { describeDuration } from './formatCount';

const STEPS_SEC = [10, 20, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 420, 480, 540, 600];

/** `range` is `{min, max}`, in seconds like `valueSec`. */
export default function DurationStepper({ label, range, valueSec, onChange }) {
  const shorterSec = STEPS_SEC.findLast(stepSec => stepSec < valueSec && stepSec >= range.min);
  const longerSec = STEPS_SEC.find(stepSec => stepSec > valueSec && stepSec <= range.max);

  function selectStep(stepSec) {
    playSelectionHaptic();
    onChange(stepSec);
  }

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="buttonSmall">{label}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {`${describeDuration(range.min)} to ${describeDuration(range.max)}`}
        </AppText>
      </View>
      <IconButton
        icon="minus"
        label="Less time"
        isDisabled={!shorterSec}
        onPress={() => selectStep(shorterSec)}
      />
      <AppText
        variant="heading"
        isTabular
        aria-label={`${label}: ${describeDuration(valueSec)}`}
        aria-live="polite"
        style={styles.value}
      >
        {formatDuration(valueSec)}
      </AppText>
      <IconButton
        icon="plus"
        label="More time"
        isDisabled={!longerSec}
        onPress={() => selectStep(longerSec)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1 },
  value: { minWidth: 56, textAlign: 'center' },
});
