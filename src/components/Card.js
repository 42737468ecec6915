import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, shadows, spacing } from '../theme';

export default function Card({ style, ...viewProps }) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: borderWidths.thick,
    borderColor: colors.border,
    borderRadius: radii.large,
    boxShadow: shadows.card,
  },
});
