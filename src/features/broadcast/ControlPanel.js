import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, useLayout } from '../../theme';
import { useClassroom } from '../classroom/ClassroomContext';
import CameraButtons from './CameraButtons';
import StageButton from './StageButton';
import VolumeSlider from './VolumeSlider';

/** A denied device has no controls. `onEnd` is given while live, and `children` before. */
export default function ControlPanel({ onEnd, children }) {
  const { hasCameraAccess, hasMicrophoneAccess } = useClassroom(
    state => state.systemAccess ?? { hasCameraAccess: true, hasMicrophoneAccess: true }
  );
  // A phone in landscape has room for one row only.
  const isRow = useLayout().breakpoint === 'compactHeight';

  return (
    <View
      style={[
        styles.panel,
        !hasMicrophoneAccess && styles.panelWithoutSlider,
        isRow && styles.rowPanel,
      ]}
    >
      {hasMicrophoneAccess && <VolumeSlider style={isRow && styles.rowItem} />}
      {(hasCameraAccess || onEnd) && (
        <View style={styles.buttons}>
          {hasCameraAccess && <CameraButtons />}
          {onEnd && (
            <StageButton
              icon="stop-circle"
              label="End"
              accent={colors.accentBroadcast}
              onPress={onEnd}
            />
          )}
        </View>
      )}
      {children && <View style={isRow && styles.rowActions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: sizes.joinColumn,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    backgroundColor: colors.stage,
    borderRadius: radii.large,
  },
  panelWithoutSlider: { paddingTop: spacing.sm },
  rowPanel: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
  },
  rowItem: { flex: 2 },
  rowActions: { flex: 3 },
  buttons: { flexDirection: 'row' },
});
