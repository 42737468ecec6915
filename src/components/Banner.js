import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

/** The layout that OfflineBanner and PermissionHint share. `children` follow the text. */
export default function Banner({
  icon,
  title,
  message,
  messageColor,
  style,
  children,
  ...viewProps
}) {
  return (
    <View style={[styles.banner, style]} {...viewProps}>
      <Icon name={icon} isOff />
      <View style={styles.text}>
        <AppText variant="buttonSmall">{title}</AppText>
        <AppText variant="caption" color={messageColor}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.medium,
  },
  text: { flex: 1 },
});
