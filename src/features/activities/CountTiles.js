import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { radii, spacing, useLayout } from '../../theme';

/** Each tile is `{label, count, fill}`. Until `isLoaded`, a dash stands for every count. */
export default function CountTiles({ tiles, isLoaded }) {
  const isShort = useLayout().breakpoint === 'compactHeight';

  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, count, fill }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${isLoaded ? count : 'loading'}`}
          style={[styles.tile, isShort && styles.shortTile, { backgroundColor: fill }]}
        >
          <AppText variant={isShort ? 'heading' : 'display'} isTabular>
            {isLoaded ? count : '–'}
          </AppText>
          <AppText variant="captionStrong">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.medium,
  },
  shortTile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.small,
  },
});
