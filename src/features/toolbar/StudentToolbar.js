import { selectCanRaiseHand, selectOwnStage } from '@chalkbell/client/classroom/selectors';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, IconTile, ToolbarButton } from '../../components';
import { colors, sizes, spacing, useLayout } from '../../theme';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { useClassroom } from '../classroom/ClassroomContext';
import AccessHint from './AccessHint';
import ControlRail, { railButtonStyle } from './ControlRail';
import { CameraButton, MicrophoneButton, SwitchCameraButton } from './DeviceButtons';
import { selectStudentStatus } from './selectStudentStatus';
import { useStudentAction } from './useStudentAction';

/** The toolbar of a student and of an observing teacher. */
export default function StudentToolbar() {
  const { breakpoint } = useLayout();
  const action = useStudentAction();
  const status = useClassroom(selectStudentStatus);
  const ownStage = useClassroom(selectOwnStage);
  const isCameraOff = useClassroom(state => state.isCameraOff);
  const areHandsClosed = !useClassroom(selectCanRaiseHand) && ownStage === 'none';
  const hasRail = breakpoint === 'compactHeight';
  const isCompact = breakpoint === 'compact';
  const buttonStyle = hasRail ? railButtonStyle : styles.deviceButton;
  useAnnouncement(ownStage === 'none' ? null : `${status.title}. ${status.message}`);

  const deviceButtons = (
    <>
      {ownStage !== 'none' && <MicrophoneButton style={buttonStyle} />}
      {/* A camera that failed to start is off, and its button tries it again. */}
      {ownStage === 'video' &&
        (isCameraOff ? (
          <CameraButton style={buttonStyle} />
        ) : (
          <SwitchCameraButton style={buttonStyle} />
        ))}
    </>
  );

  if (hasRail) {
    return (
      <ControlRail columnCount={1}>
        {deviceButtons}
        <View style={railButtonStyle}>
          <ToolbarButton {...action} />
          {areHandsClosed && <Hint variant="labelSmall" text="is turned off" />}
        </View>
        <AccessHint isButton style={railButtonStyle} />
      </ControlRail>
    );
  }

  return (
    <View style={styles.toolbar}>
      <AccessHint />
      <View role="toolbar" style={styles.row}>
        {!isCompact && <StudentStatus {...status} />}
        {deviceButtons}
        <Button {...action} isIconOff={areHandsClosed} style={styles[`${breakpoint}Action`]} />
      </View>
      {isCompact && (areHandsClosed || ownStage !== 'none') && (
        <Hint variant="caption" text={status.message} />
      )}
    </View>
  );
}

function StudentStatus({ icon, fill, title, message }) {
  return (
    <View style={styles.status}>
      <IconTile icon={icon} fill={fill} size={52} />
      <View style={styles.statusTexts}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

function Hint({ variant, text }) {
  return (
    <AppText variant={variant} color={colors.textSecondary} style={styles.hint}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusTexts: { flex: 1 },
  deviceButton: { minWidth: 56 },
  compactAction: { flex: 1 },
  mediumAction: { width: 240 },
  expandedAction: { width: sizes.sidePanel },
  hint: { textAlign: 'center' },
});
