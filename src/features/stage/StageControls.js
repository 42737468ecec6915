import { StyleSheet, View } from 'react-native';

import { AppText, Badge, IconButton } from '../../components';
import { colors, radii, sizes, spacing, useLayout } from '../../theme';
import ActivityChip from '../activities/ActivityChip';
import { useClassroom } from '../classroom/ClassroomContext';
import ElapsedTime from '../classroom/ElapsedTime';
import LeaveButton from '../classroom/LeaveButton';
import ConnectionQuality from '../connection/ConnectionQuality';
import ClassroomIndicator from '../inspection/ClassroomIndicator';
import RaisedHandBadge from '../roster/RaisedHandBadge';

/** The buttons over the large video. On a phone in landscape they include the top bar's content. */
export default function StageControls({ layoutState, inset, hasPanelButton, onLeave }) {
  const { isFullScreen, isPanelVisible, setFullScreen, setPanelOpen } = layoutState;
  const isHandRaised = useClassroom(state => state.self.handRaised);
  const hasCourseware = useClassroom(state => state.playback !== null);
  const { breakpoint, isPhone } = useLayout();
  const hasTopBarContent = breakpoint === 'compactHeight' && !isFullScreen;

  return (
    <View style={[styles.controls, { top: inset, left: inset, right: inset }]}>
      <View style={styles.status}>
        {hasTopBarContent && !isPanelVisible && <StatusPill />}
        {(isPhone || isFullScreen) && <ClassroomIndicator />}
        {isHandRaised && (
          <Badge label="Hand raised" icon="hand" fill={colors.accentBrand} isOutlined />
        )}
        <ActivityChip kind="quiz" />
        <ActivityChip kind="checkIn" />
      </View>
      {!isPanelVisible && <RaisedHandBadge style={styles.handBadge} />}
      {hasPanelButton && (
        <IconButton
          variant="onStage"
          icon="sidebar"
          label={isPanelVisible ? 'Hide chat and roster' : 'Show chat and roster'}
          onPress={() => setPanelOpen(!isPanelVisible)}
          style={hasCourseware && styles.raisedButton}
        />
      )}
      <IconButton
        variant="onStage"
        icon={isFullScreen ? 'minimize-2' : 'maximize-2'}
        label={isFullScreen ? 'Exit full screen' : 'Full screen'}
        onPress={() => setFullScreen(!isFullScreen)}
        style={(isFullScreen || hasCourseware) && styles.raisedButton}
      />
      {hasTopBarContent && <LeaveButton onPress={onLeave} />}
    </View>
  );
}

function StatusPill() {
  const title = useClassroom(state => state.classroom.title);

  return (
    <View style={styles.pill}>
      <AppText
        variant="captionStrong"
        role="heading"
        color={colors.textOnStage}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <ElapsedTime variant="caption" color={colors.textOnStageSecondary} />
      <ConnectionQuality isSmall isOnStage />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  status: { flex: 1, alignItems: 'flex-start', gap: spacing.xs, pointerEvents: 'box-none' },
  handBadge: { marginTop: (sizes.touchTarget - 26) / 2 },
  raisedButton: { backgroundColor: colors.stageRaised },
  pill: {
    maxWidth: '100%',
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.stage,
    borderRadius: radii.pill,
  },
  title: { flexShrink: 1 },
});
