import { FlatList, Pressable, StyleSheet, View } from 'react-native';

import { AppText, controlStyles } from '../../components';
import { borderWidths, colors, radii, spacing } from '../../theme';

const COLUMN_COUNT = 5;
const ROW_HEIGHT = 60;
const MAX_VISIBLE_ROW_COUNT = 6.5;
const ROW_COUNT_ABOVE_CURRENT = 2;

function getRowLayout(_pages, index) {
  return { index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT };
}

function getFirstRowIndex({ page, pageCount }) {
  const currentRowIndex = Math.floor((page - 1) / COLUMN_COUNT);
  const canScroll = Math.ceil(pageCount / COLUMN_COUNT) > MAX_VISIBLE_ROW_COUNT;
  return canScroll ? Math.max(0, currentRowIndex - ROW_COUNT_ABOVE_CURRENT) : 0;
}

/** Every page's number, scrolled to the current one. Thumbnails would download the whole file. */
export default function PageGrid({ playback, onSelect }) {
  const pages = Array.from({ length: playback.pageCount }, (_, index) => index + 1);

  const renderPage = ({ item: page }) => (
    <View style={styles.cell}>
      <Pressable
        role="button"
        aria-label={page === playback.page ? `Page ${page}, current` : `Page ${page}`}
        onPress={() => onSelect(page)}
        style={({ pressed }) => [
          styles.button,
          page === playback.page && styles.currentButton,
          pressed && controlStyles.flatPressed,
        ]}
      >
        <AppText variant="button" isTabular maxFontSizeMultiplier={1.5}>
          {page}
        </AppText>
      </Pressable>
    </View>
  );

  return (
    <FlatList
      data={pages}
      extraData={playback.page}
      keyExtractor={String}
      renderItem={renderPage}
      numColumns={COLUMN_COUNT}
      getItemLayout={getRowLayout}
      initialScrollIndex={getFirstRowIndex(playback)}
      style={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: { maxHeight: MAX_VISIBLE_ROW_COUNT * ROW_HEIGHT, marginHorizontal: -spacing.xxs },
  cell: { width: `${100 / COLUMN_COUNT}%`, height: ROW_HEIGHT, padding: spacing.xxs },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.small,
  },
  currentButton: {
    backgroundColor: colors.accentCourseware,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
  },
});
