import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, ScreenContent } from '../../components';
import { borderWidths, colors, sizes, spacing, useLayout } from '../../theme';

// How far the first card reaches into the brand band above it.
const BAND_OVERLAP = 48;
// On a tablet, the column starts where one of this height would be centered.
const TYPICAL_COLUMN_HEIGHT = 740;

/**
 * The frame of the screens between Scan and the classroom: Back, `intro`, `children` and `footer`.
 * They form one column, or two on a phone in landscape. `hasBand` puts `intro` on the brand color.
 */
export default function JoinLayout({ intro, footer, hasBand = false, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { breakpoint, isPhone, height } = useLayout();
  const isSideBySide = breakpoint === 'compactHeight';

  const header = (
    <View style={[styles.column, styles.header]}>
      <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
      {intro}
    </View>
  );

  return (
    <ScreenContent style={isSideBySide && styles.row}>
      {isSideBySide ? (
        <ScrollView
          style={[styles.side, hasBand && styles.sideBand]}
          contentContainerStyle={{ paddingTop: insets.top, paddingLeft: insets.left }}
        >
          {header}
        </ScrollView>
      ) : (
        <View style={[{ height: insets.top }, hasBand && styles.bandFill]} />
      )}
      {/* iOS moves the focused input above the keyboard through the scroll view's insets. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={[styles.main, isSideBySide && { marginTop: insets.top, paddingRight: insets.right }]}
      >
        <ScrollView
          automaticallyAdjustKeyboardInsets
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {!isSideBySide && (
            <View
              style={[
                hasBand && [styles.bandFill, styles.band],
                !isPhone && {
                  paddingTop: Math.max(spacing.md, (height - TYPICAL_COLUMN_HEIGHT) / 2),
                },
              ]}
            >
              {header}
            </View>
          )}
          <View
            style={[
              styles.column,
              styles.body,
              isSideBySide ? styles.sideBySideBody : hasBand && styles.overlappingBody,
              isPhone && styles.scrollContent,
              { paddingBottom: spacing.sm + (footer && isPhone ? 0 : insets.bottom) },
            ]}
          >
            {children}
            {!isPhone && footer}
          </View>
        </ScrollView>
        {isPhone && footer && (
          <View style={[styles.column, styles.footer, { marginBottom: insets.bottom }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  side: { flexGrow: 0, width: '42%' },
  sideBand: {
    backgroundColor: colors.accentBrand,
    borderRightWidth: borderWidths.thick,
    borderColor: colors.border,
  },
  main: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.joinColumn + 2 * spacing.screenInset,
    alignSelf: 'center',
    paddingHorizontal: spacing.screenInset,
  },
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  bandFill: { backgroundColor: colors.accentBrand },
  band: {
    paddingBottom: BAND_OVERLAP,
    borderBottomWidth: borderWidths.thick,
    borderColor: colors.border,
  },
  body: { gap: spacing.md },
  overlappingBody: { marginTop: -BAND_OVERLAP },
  sideBySideBody: { gap: spacing.sm, paddingTop: spacing.sm },
  footer: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
