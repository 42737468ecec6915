import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../components';
import { colors, sizes, spacing } from '../../theme';
import { useServerTime } from '../classroom/useServerTime';

const TEACHER_LABELS = { lead: 'Lead teacher', observer: 'Observing' };

/** The line below a name. `showsDeviceAccess` explains why a stage action is missing. */
export default function ParticipantStatus({ participant, showsDeviceAccess }) {
  const { classRole, stage, handRaised, handRaisedAtMs, isMuted } = participant;

  if (stage !== 'none') {
    const icon = stage === 'video' ? 'video' : 'mic';
    return (
      <Status icon={isMuted ? 'mic-off' : icon} text={`On ${stage}`} color={colors.textSuccess} />
    );
  }
  if (showsDeviceAccess && !participant.hasMicrophoneAccess) {
    return <Status icon="mic-off" text="No microphone access" />;
  }
  if (handRaised) return <HandWaitTime raisedAtMs={handRaisedAtMs} />;
  if (classRole !== 'student') return <Status text={TEACHER_LABELS[classRole]} />;
  if (showsDeviceAccess && !participant.hasCameraAccess) {
    return <Status icon="video-off" text="No camera access" />;
  }
  return null;
}

function HandWaitTime({ raisedAtMs }) {
  const minuteCount = Math.floor((useServerTime(10_000) - raisedAtMs) / 60_000);
  const text = minuteCount < 1 ? 'Just now' : `${minuteCount} min`;
  return <Status icon="hand" text={text} color={colors.textWarning} />;
}

function Status({ icon, text, color = colors.textSecondary }) {
  return (
    <View style={styles.status}>
      {icon && <Icon name={icon} size={sizes.iconBadge} color={color} />}
      <AppText variant="caption" color={color} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  text: { flexShrink: 1 },
});
