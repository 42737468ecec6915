import { MAX_VOLUME } from '@chalkbell/client/broadcast/controls';
import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../components';
import { colors, sizes, spacing } from '../../theme';
import { useClassroom, useSession } from '../classroom/ClassroomContext';

export default function VolumeSlider({ style }) {
  const session = useSession();
  const volume = useClassroom(state => state.controls.volume);

  return (
    <View style={[styles.row, style]}>
      <Icon name={volume === 0 ? 'volume-x' : 'volume-2'} color={colors.textOnStage} />
      <Slider
        accessibilityLabel="Volume"
        aria-valuemin={0}
        aria-valuemax={MAX_VOLUME}
        aria-valuenow={volume}
        minimumValue={0}
        maximumValue={MAX_VOLUME}
        step={1}
        value={volume}
        onValueChange={session.setVolume}
        tapToSeek
        minimumTrackTintColor={colors.accentBroadcast}
        maximumTrackTintColor={colors.stageRaised}
        thumbTintColor={colors.surface}
        style={styles.slider}
      />
      <AppText
        aria-hidden
        variant="button"
        color={colors.textOnStage}
        isTabular
        style={styles.value}
      >
        {volume}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  slider: { flex: 1, height: sizes.touchTarget },
  value: { minWidth: spacing.xxl, textAlign: 'right' },
});
