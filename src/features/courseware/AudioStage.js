import { StyleSheet, View } from 'react-native';

import { AppText, IconTile } from '../../components';
import { colors, radii, spacing } from '../../theme';
import { useMediaState } from './useMediaState';

// Decorative: fractions of the row's height, not the levels of the file.
const BAR_HEIGHTS = [
  0.2, 0.35, 0.6, 0.4, 0.75, 1, 0.65, 0.4, 0.55, 0.85, 0.5, 0.3, 0.45, 0.7, 0.95, 0.6, 0.8, 0.45,
  0.3, 0.55, 0.9, 0.7, 0.4, 0.6, 0.35, 0.5, 0.3, 0.2,
];
const MIN_ROOMY_HEIGHT = 300;

function getHeading({ isPlaying, hasEnded }) {
  if (hasEnded) return 'That’s the end';
  return isPlaying ? 'Listen together' : 'Paused';
}

/** What the class sees while audio plays. The bars fill with the position. */
export default function AudioStage({ playback, isSmall, height }) {
  const mediaState = useMediaState(playback);
  const isRoomy = height >= MIN_ROOMY_HEIGHT;
  const filledBarCount = (mediaState.positionSec / playback.durationSec) * BAR_HEIGHTS.length;
  const icon = mediaState.isPlaying || mediaState.hasEnded ? 'music' : 'pause';

  return (
    <View testID="audio-stage" style={[styles.stage, isRoomy && styles.roomyStage]}>
      <IconTile icon={icon} fill={colors.accentCourseware} size={isRoomy ? 88 : 44} isOutlined />
      {!isSmall && (
        <>
          <AppText variant={isRoomy ? 'title' : 'heading'}>{getHeading(mediaState)}</AppText>
          <View style={[styles.bars, { height: isRoomy ? 88 : 40 }]}>
            {BAR_HEIGHTS.map((barHeight, index) => (
              <View
                key={index}
                style={[
                  styles.bar,
                  { height: `${barHeight * 100}%` },
                  index < filledBarCount && styles.filledBar,
                ]}
              />
            ))}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.accentCoursewareTint,
  },
  roomyStage: { gap: spacing.lg },
  bars: {
    width: '76%',
    maxWidth: 460,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: '2%', backgroundColor: colors.accentCourseware, borderRadius: radii.pill },
  filledBar: { backgroundColor: colors.border },
});
