import { StyleSheet, View } from 'react-native';

import { ToolbarButton } from '../../components';
import { borderWidths, colors, sizes, spacing, useLayout } from '../../theme';
import ActivityButton from '../activities/ActivityButton';
import CoursewareButton from '../courseware/CoursewareButton';
import AccessHint from './AccessHint';
import ClassSwitches from './ClassSwitches';
import ControlRail, { railButtonStyle } from './ControlRail';
import { CameraButton, MicrophoneButton, SwitchCameraButton } from './DeviceButtons';

/** `onOpenOverlay(name)` opens one of the classroom's sheets. */
export default function LeadToolbar({ onOpenOverlay }) {
  const { breakpoint } = useLayout();
  const isExpanded = breakpoint === 'expanded';
  const hasRail = breakpoint === 'compactHeight';
  const buttonStyle = hasRail ? railButtonStyle : styles[`${breakpoint}Button`];

  const buttons = (
    <>
      <MicrophoneButton style={buttonStyle} />
      <CameraButton style={buttonStyle} />
      {isExpanded && <SwitchCameraButton style={buttonStyle} />}
      {isExpanded && <View style={styles.divider} />}
      <ActivityButton kind="quiz" style={buttonStyle} />
      <ActivityButton kind="checkIn" style={buttonStyle} />
      <CoursewareButton onPress={() => onOpenOverlay('courseware')} style={buttonStyle} />
      {!isExpanded && (
        <ToolbarButton
          icon="more-horizontal"
          label="More"
          onPress={() => onOpenOverlay('more')}
          style={buttonStyle}
        />
      )}
    </>
  );

  if (hasRail) {
    return (
      <ControlRail columnCount={2}>
        {buttons}
        <AccessHint isButton style={railButtonStyle} />
      </ControlRail>
    );
  }

  return (
    <View style={styles.toolbar}>
      <AccessHint />
      <View role="toolbar" style={[styles.row, breakpoint === 'compact' && styles.compactRow]}>
        {buttons}
        {isExpanded && (
          <View style={styles.switches}>
            <ClassSwitches switchStyle={styles.switch} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs },
  row: { flexDirection: 'row', justifyContent: 'center' },
  // Six labels need part of the screen's inset on a phone that is 360 wide.
  compactRow: { marginHorizontal: -spacing.xs },
  compactButton: { flexGrow: 1 },
  mediumButton: { width: 104 },
  expandedButton: { minWidth: 76, paddingHorizontal: spacing.xxs },
  divider: {
    width: borderWidths.thin,
    height: sizes.button,
    marginHorizontal: spacing.xs,
    backgroundColor: colors.divider,
  },
  switches: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  switch: { minWidth: 180 },
});
