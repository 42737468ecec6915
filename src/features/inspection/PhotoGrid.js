import { FlashList } from '@shopify/flash-list';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../theme';
import PhotoTile, { TILE_MARGIN } from './PhotoTile';

const TARGET_COLUMN_WIDTH = 190;
const MIN_COLUMN_COUNT = 2;

const getEntryKey = entry => entry.id;

/** Only the visible tiles are mounted, and only they download their photos. */
function PhotoGrid({ entries, images, onEnlarge }) {
  const { width } = useLayout();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / TARGET_COLUMN_WIDTH));
  const renderTile = useCallback(
    ({ item }) => <PhotoTile {...item} images={images} onEnlarge={onEnlarge} />,
    [images, onEnlarge]
  );

  return (
    <View style={styles.grid}>
      <FlashList
        testID="photo-grid"
        data={entries}
        numColumns={columnCount}
        keyExtractor={getEntryKey}
        renderItem={renderTile}
        // A student who joins at the top of the alphabet must not end up above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}

export default memo(PhotoGrid);

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -TILE_MARGIN },
});
