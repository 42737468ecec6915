import { ScrollView, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../theme';

const BUTTON_WIDTH = 72;

/** The toolbar of a phone in landscape. Each child takes `railButtonStyle`. */
export default function ControlRail({ columnCount, children }) {
  return (
    <ScrollView
      role="toolbar"
      style={[styles.rail, { width: columnCount * BUTTON_WIDTH + 2 * spacing.xxs }]}
      contentContainerStyle={styles.buttons}
    >
      {children}
    </ScrollView>
  );
}

export const railButtonStyle = { width: BUTTON_WIDTH };

const styles = StyleSheet.create({
  rail: { backgroundColor: colors.background, borderRadius: radii.medium },
  buttons: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    justifyContent: 'center',
    rowGap: spacing.xs,
    padding: spacing.xxs,
  },
});
