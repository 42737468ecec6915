import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenContent } from '../../components';
import { sizes, spacing, useLayout } from '../../theme';

const MIN_VIEWFINDER_HEIGHT_RATIO = 0.42;
const TABLET_VIEWFINDER_HEIGHT_RATIO = 0.48;

/**
 * One column, or the viewfinder beside the rest on a phone in landscape. `viewfinder` keeps its
 * position in the tree, so that rotating the device does not restart the camera.
 */
export default function ScanLayout({ header, viewfinder, children }) {
  const insets = useSafeAreaInsets();
  const { breakpoint, isPhone, height } = useLayout();
  const isSideBySide = breakpoint === 'compactHeight';

  return (
    <ScreenContent
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          isSideBySide ? styles.row : styles.column,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        {!isSideBySide && header}
        <View
          style={[
            isSideBySide && [
              styles.half,
              { minHeight: height - insets.top - insets.bottom - 2 * spacing.md },
            ],
            !isPhone && { minHeight: height * TABLET_VIEWFINDER_HEIGHT_RATIO },
            breakpoint === 'compact' && {
              flexGrow: 1,
              minHeight: height * MIN_VIEWFINDER_HEIGHT_RATIO,
            },
          ]}
        >
          {viewfinder}
        </View>
        <View style={[styles.actions, isSideBySide && styles.half]}>
          {isSideBySide && header}
          {children}
        </View>
      </ScrollView>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenInset },
  column: {
    width: '100%',
    maxWidth: sizes.joinColumn + 2 * spacing.screenInset,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl, paddingTop: spacing.md },
  half: { flex: 1 },
  actions: { gap: spacing.sm },
});
