import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { AppText, controlStyles, Icon } from '../../components';
import { colors, sizes, spacing } from '../../theme';
import { playSelectionHaptic } from '../../utils/haptics';
import { useIsConnected, useSession } from '../classroom/ClassroomContext';
import { useAction } from '../classroom/useAction';

const ACTIONS_BY_STAGE = {
  video: { label: 'Video', icon: 'video' },
  voice: { label: 'Voice', icon: 'mic' },
};

/** A stage that the participant's permissions rule out has no button, unless they are on it. */
export default function StageActions({ participant }) {
  const { stage, hasMicrophoneAccess, hasCameraAccess } = participant;
  const hasVideoAction = stage === 'video' || (hasMicrophoneAccess && hasCameraAccess);
  const hasVoiceAction = stage === 'voice' || hasMicrophoneAccess;

  return (
    <View style={styles.actions}>
      {hasVideoAction && <StageAction participant={participant} stage="video" />}
      {hasVoiceAction && <StageAction participant={participant} stage="voice" />}
    </View>
  );
}

function StageAction({ participant, stage }) {
  const session = useSession();
  const isConnected = useIsConnected();
  const [setStage, isRunning] = useAction(session.setParticipantStage);
  const isActive = participant.stage === stage;
  const { label, icon } = isActive ? { label: 'Remove', icon: 'x' } : ACTIONS_BY_STAGE[stage];

  function toggleStage() {
    playSelectionHaptic();
    setStage(participant.id, isActive ? 'none' : stage);
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${participant.displayName}`}
      aria-busy={isRunning}
      disabled={isRunning || !isConnected}
      onPress={toggleStage}
      style={({ pressed }) => [
        styles.action,
        participant.handRaised && styles.handAction,
        isActive && styles.activeAction,
        pressed && controlStyles.flatPressed,
      ]}
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden color={colors.textPrimary} />
      ) : (
        <>
          <Icon name={icon} size={sizes.iconSmall} />
          <AppText variant="labelSmall" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.xxs },
  action: {
    minWidth: 58,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    backgroundColor: colors.surfaceMuted,
    borderRadius: spacing.sm,
  },
  handAction: { backgroundColor: colors.surface },
  activeAction: { backgroundColor: colors.accentStage },
});
