import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText, Avatar, Badge } from '../../components';
import { useServices } from '../../context';
import { borderWidths, colors, durations, radii, spacing, useLayout } from '../../theme';
import { useSpeaker } from './useSpeaker';

const FADE_IN = FadeIn.duration(durations.transition);

function getMissingVideoText({ isCameraOff, hasFeed, isLinkWeak }) {
  if (isCameraOff) return 'Camera off';
  if (!hasFeed) return 'Getting ready…';
  return isLinkWeak ? 'Video paused: weak connection' : 'Waiting for video…';
}

/** One speaker's video with their name, or their avatar while there is no picture. */
export default function SpeakerTile({ participantId, isSmall = false, fit = 'cover' }) {
  const { VideoView } = useServices();
  const speaker = useSpeaker(participantId);
  const { isPhone } = useLayout();
  const label = speaker.isSelf ? 'You' : speaker.name;
  const isTiny = isSmall && isPhone;
  const labelInset = (isSmall ? 6 : spacing.sm) * (isPhone ? 0.5 : 1);

  return (
    <Animated.View entering={FADE_IN} style={styles.tile}>
      {speaker.source ? (
        <VideoView
          source={speaker.source}
          isMirrored={speaker.isMirrored}
          isOverlay={isSmall}
          fit={fit}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={[styles.placeholder, isSmall && styles.smallPlaceholder]}>
          <Avatar
            accountId={participantId}
            name={speaker.name}
            isLead={speaker.isLead}
            size={(isSmall ? 56 : 112) * (isPhone ? 0.62 : 1)}
          />
          {!isTiny && (
            <AppText
              variant={isSmall ? 'label' : 'body'}
              color={colors.textOnStageSecondary}
              style={styles.placeholderText}
            >
              {getMissingVideoText(speaker)}
            </AppText>
          )}
        </View>
      )}
      {speaker.isSpeaking && !speaker.isLead && (
        <View testID="speaking-ring" style={styles.speakingRing} />
      )}
      <Badge
        accessible
        aria-label={speaker.isSilent ? `${label}, muted` : label}
        label={label}
        icon={isTiny && !speaker.isSilent ? undefined : 'mic'}
        isIconOff={speaker.isSilent}
        fill={speaker.isSpeaking && speaker.isLead ? colors.accentStage : colors.stage}
        color={speaker.isSpeaking && speaker.isLead ? colors.textPrimary : colors.textOnStage}
        style={[
          styles.label,
          isTiny && styles.tinyLabel,
          { left: labelInset, bottom: labelInset, maxWidth: isSmall ? '88%' : '55%' },
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radii.video, overflow: 'hidden', pointerEvents: 'none' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.stageRaised,
  },
  smallPlaceholder: { gap: spacing.xxs, paddingBottom: spacing.xl },
  placeholderText: { textAlign: 'center' },
  speakingRing: {
    position: 'absolute',
    inset: 0,
    borderWidth: borderWidths.thick,
    borderColor: colors.accentStage,
    borderRadius: radii.video,
  },
  label: { position: 'absolute' },
  tinyLabel: { minHeight: 18, paddingHorizontal: 6 },
});
