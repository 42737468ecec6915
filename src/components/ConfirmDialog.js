import { StyleSheet, View } from 'react-native';

import { colors, spacing, useLayout } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';
import IconTile from './IconTile';

/** `children` appear below the two buttons, for a further choice. */
export default function ConfirmDialog({
  isVisible,
  icon,
  tint = colors.accentBrandTint,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  accent,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}) {
  const isShort = useLayout().breakpoint === 'compactHeight';

  return (
    <Dialog isVisible={isVisible} label={title} onDismiss={onCancel}>
      <View style={[styles.header, isShort && styles.shortHeader]}>
        <IconTile icon={icon} fill={tint} size={52} isOutlined />
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color={colors.textSecondary} style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>
        <Button variant="secondary" label={cancelLabel} onPress={onCancel} style={styles.action} />
        <Button
          label={confirmLabel}
          accent={accent}
          isLoading={isLoading}
          onPress={onConfirm}
          style={styles.action}
        />
      </View>
      {children ? <View style={styles.extra}>{children}</View> : null}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  shortHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  message: { marginTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.lg },
  // With large text, the buttons wrap onto separate rows.
  action: { flexGrow: 1, minWidth: '45%' },
  extra: { marginTop: spacing.sm },
});
