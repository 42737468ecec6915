import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import AppText from './AppText';
import IconTile from './IconTile';

/** `size` is `regular` or `large`. `children` are the actions below the message. */
export default function EmptyState({
  icon,
  fill,
  title,
  message,
  size = 'regular',
  isOnStage = false,
  style,
  children,
}) {
  const isLarge = size === 'large';

  return (
    <View style={[styles.state, style]}>
      {icon && (
        <View style={isLarge ? styles.largeIcon : styles.icon}>
          <IconTile icon={icon} fill={fill} size={isLarge ? 80 : 52} />
        </View>
      )}
      <AppText
        variant={isLarge ? 'title' : 'heading'}
        role="heading"
        color={isOnStage ? colors.textOnStage : colors.textPrimary}
        style={styles.text}
      >
        {title}
      </AppText>
      {message ? (
        <AppText
          variant={isLarge ? 'body' : 'caption'}
          color={isOnStage ? colors.textOnStageSecondary : colors.textSecondary}
          style={[styles.text, isLarge && styles.largeMessage]}
        >
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.md,
  },
  icon: { marginBottom: spacing.xs },
  largeIcon: { marginBottom: spacing.md },
  text: { maxWidth: 290, textAlign: 'center' },
  largeMessage: { marginTop: spacing.xxs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.md,
  },
});
