import { memo } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';

import { AppText, controlStyles, Icon } from '../../components';
import { colors, radii, spacing } from '../../theme';
import { formatClockTime } from '../classroom/formatClockTime';
import { usePhotoImage } from './photoImages';

export const TILE_MARGIN = 6;

function PhotoTile({ id, displayName, hasCameraAccess, photo, images, onEnlarge }) {
  const { uri, hasFailed, retry } = usePhotoImage(images, photo);

  if (!photo) {
    const status = hasCameraAccess ? 'Waiting' : 'Camera off';
    return (
      <View accessible role="group" aria-label={`${displayName}, ${status}`} style={styles.tile}>
        <Placeholder
          icon={hasCameraAccess ? 'clock' : 'camera-off'}
          text={status}
          isDark={!hasCameraAccess}
        />
        <Caption name={displayName} detail="No photo" />
      </View>
    );
  }

  const time = formatClockTime(photo.takenAtMs);
  return (
    <Pressable
      role="button"
      aria-label={hasFailed ? `Retry photo of ${displayName}` : `Photo of ${displayName}, ${time}`}
      onPress={hasFailed ? retry : () => onEnlarge(id)}
      style={({ pressed }) => [styles.tile, pressed && controlStyles.flatPressed]}
    >
      {hasFailed ? (
        <Placeholder icon="refresh-cw" text="Couldn’t load. Tap to retry." />
      ) : (
        <View style={styles.picture}>
          {/* Without the key, a recycled tile shows another student's face until it has decoded. */}
          {uri && <Image key={id} testID={`photo-${id}`} source={{ uri }} style={styles.image} />}
        </View>
      )}
      <Caption name={displayName} detail={time} />
    </Pressable>
  );
}

export default memo(PhotoTile);

function Placeholder({ icon, text, isDark = false }) {
  const color = isDark ? colors.textOnStage : colors.textSecondary;

  return (
    <View style={[styles.picture, isDark ? styles.darkPicture : styles.emptyPicture]}>
      <Icon name={icon} size={26} color={color} />
      <AppText variant="captionStrong" color={color} numberOfLines={2} style={styles.status}>
        {text}
      </AppText>
    </View>
  );
}

function Caption({ name, detail }) {
  return (
    <View style={styles.caption}>
      <AppText variant="captionStrong" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} isTabular>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xxs, marginHorizontal: TILE_MARGIN, marginBottom: spacing.md },
  picture: {
    aspectRatio: 10 / 7,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    backgroundColor: colors.divider,
    borderRadius: radii.video,
    overflow: 'hidden',
  },
  emptyPicture: { backgroundColor: colors.surfaceMuted },
  darkPicture: { backgroundColor: colors.stage },
  image: { position: 'absolute', width: '100%', height: '100%' },
  status: { paddingHorizontal: spacing.xl, textAlign: 'center' },
  caption: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.xxs },
  name: { flex: 1 },
});
