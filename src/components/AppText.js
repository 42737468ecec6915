import { StyleSheet, Text } from 'react-native';

import { colors, typography } from '../theme';

// WCAG 1.4.4 asks for 200%. iOS goes beyond 300%, where a single word no longer fits a phone.
const MAX_FONT_SCALE = 2;

export default function AppText({
  variant = 'body',
  color = colors.textPrimary,
  isTabular = false,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
