import { ImageZoom } from '@likashefqet/react-native-image-zoom';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Avatar, Button, EmptyState, IconButton } from '../../components';
import { colors, sizes, spacing } from '../../theme';
import { formatClockTime } from '../classroom/formatClockTime';
import { usePhotoImage } from './photoImages';

/** The enlarged photo of `entries[index]`. `onSelect(id)` shows another student's, or closes for null. */
export default function PhotoViewer({ entries, index, images, onSelect }) {
  const { id, displayName, photo } = entries[index];
  const selectNeighbor = step => onSelect(entries.at((index + step) % entries.length).id);

  return (
    <>
      <View style={styles.bar}>
        <Avatar accountId={id} name={displayName} size={sizes.touchTarget} />
        <View style={styles.titles}>
          <AppText variant="heading" role="heading" color={colors.textOnStage} numberOfLines={1}>
            {displayName}
          </AppText>
          <AppText variant="caption" color={colors.textOnStageSecondary}>
            {`Taken at ${formatClockTime(photo.takenAtMs)}`}
          </AppText>
        </View>
        <ViewerButton icon="x" label="Close" onPress={() => onSelect(null)} />
      </View>
      <View style={styles.picture}>
        <ZoomablePhoto key={id} photo={photo} name={displayName} images={images} />
      </View>
      {entries.length > 1 && (
        <View style={styles.bar}>
          <ViewerButton
            icon="chevron-left"
            label="Previous photo"
            onPress={() => selectNeighbor(-1)}
          />
          <AppText variant="bodyStrong" color={colors.textOnStage} isTabular style={styles.counter}>
            {`${index + 1} / ${entries.length}`}
          </AppText>
          <ViewerButton icon="chevron-right" label="Next photo" onPress={() => selectNeighbor(1)} />
        </View>
      )}
    </>
  );
}

function ZoomablePhoto({ photo, name, images }) {
  const { uri, hasFailed, retry } = usePhotoImage(images, photo);

  if (hasFailed) {
    return (
      <EmptyState
        isOnStage
        icon="alert-triangle"
        fill={colors.accentBroadcast}
        title="Couldn’t load this photo"
        message="Check your connection, then try again."
      >
        <Button variant="secondary" size="small" icon="refresh-cw" label="Retry" onPress={retry} />
      </EmptyState>
    );
  }
  if (!uri) return <ActivityIndicator aria-label="Loading photo" color={colors.textOnStage} />;
  return (
    <ImageZoom
      testID="enlarged-photo"
      accessible
      aria-label={`Photo of ${name}`}
      uri={uri}
      isDoubleTapEnabled
    />
  );
}

function ViewerButton(buttonProps) {
  return <IconButton variant="onStage" style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screenInset,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
  picture: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  counter: { flex: 1, textAlign: 'center' },
  button: { backgroundColor: colors.stageRaised },
});
