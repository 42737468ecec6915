import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Avatar, Icon } from '../../components';
import { borderWidths, colors, radii, sizes, spacing, useLayout } from '../../theme';
import { useClassroom } from '../classroom/ClassroomContext';
import { useSpeaker } from './useSpeaker';

function selectVoiceSpeakerIds(state) {
  return state.speakers
    .filter(speaker => speaker.stage === 'voice')
    .sort((first, second) => first.stageStartedAtMs - second.stageStartedAtMs)
    .map(speaker => speaker.id);
}

/** The row below the large video. `reservedWidth` is kept free for the small video. */
export default function VoiceSpeakers({ reservedWidth }) {
  const speakerIds = useClassroom(selectVoiceSpeakerIds);
  const { isPhone } = useLayout();
  if (speakerIds.length === 0) return null;

  return (
    <ScrollView
      testID="voice-speakers"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, { marginRight: reservedWidth }]}
      contentContainerStyle={[styles.row, isPhone && styles.phoneRow]}
    >
      {!isPhone && (
        <AppText variant="overline" color={colors.textOnStageSecondary}>
          On voice
        </AppText>
      )}
      {speakerIds.map(id => (
        <VoiceChip key={id} participantId={id} isSmall={isPhone} />
      ))}
    </ScrollView>
  );
}

function getStatus({ isSilent, isSpeaking }) {
  if (isSilent) return { text: 'muted', icon: 'mic-off', color: colors.textOnStageSecondary };
  if (isSpeaking) return { text: 'speaking', icon: 'volume-2', color: colors.accentStage };
  return { text: 'on voice', icon: 'mic', color: colors.textOnStageSecondary };
}

function VoiceChip({ participantId, isSmall }) {
  const speaker = useSpeaker(participantId);
  const label = speaker.isSelf ? 'You' : speaker.name;
  const status = getStatus(speaker);

  return (
    <View
      accessible
      aria-label={`${label}, ${status.text}`}
      style={[styles.chip, isSmall && styles.smallChip, speaker.isSpeaking && styles.speakingChip]}
    >
      <Avatar accountId={participantId} name={speaker.name} size={isSmall ? 24 : 30} />
      <AppText
        variant={isSmall ? 'labelStrong' : 'captionStrong'}
        color={colors.textOnStage}
        numberOfLines={1}
        style={{ maxWidth: isSmall ? 64 : 120 }}
      >
        {label}
      </AppText>
      <Icon name={status.icon} size={sizes.iconBadge} color={status.color} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
    paddingHorizontal: spacing.sm,
  },
  phoneRow: { gap: spacing.xxs, paddingTop: 6, paddingBottom: 2, paddingHorizontal: spacing.xxs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xxs,
    paddingRight: spacing.sm,
    backgroundColor: colors.stageRaised,
    borderWidth: borderWidths.regular,
    borderColor: colors.stageRaised,
    borderRadius: radii.pill,
  },
  smallChip: { gap: spacing.xxs, padding: 2, paddingRight: spacing.xs },
  speakingChip: { borderColor: colors.accentStage },
});
