import { ScrollView, StyleSheet, View } from 'react-native';

import { breakpoints, colors, sizes, spacing, useLayout } from '../theme';
import AppText from './AppText';
import BottomPanel from './BottomPanel';
import CenteredPanel from './CenteredPanel';
import IconButton from './IconButton';
import IconTile from './IconTile';
import Overlay from './Overlay';
import { useOverlayTransition } from './useOverlayTransition';

/**
 * A bottom sheet, or a centered card on a wide window. Render it last in the screen's root view.
 * Without `onClose`, the user cannot close it. `children` scroll, and `footer` stays in view.
 */
export default function Sheet({
  isVisible,
  title,
  subtitle,
  icon,
  accent,
  accessory,
  footer,
  onClose,
  children,
}) {
  const { isMounted, progress } = useOverlayTransition(isVisible);
  const { width } = useLayout();
  if (!isMounted) return null;

  const header = (
    <View style={styles.header}>
      {icon && <IconTile icon={icon} fill={accent} isOutlined />}
      <View style={styles.titles}>
        <AppText variant={icon ? 'heading' : 'title'} role="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {accessory}
      {onClose && <IconButton variant="muted" icon="x" label="Close" onPress={onClose} />}
    </View>
  );
  const body = (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.content}>{footer}</View> : null}
    </>
  );

  return (
    <Overlay isVisible={isVisible} progress={progress} label={title} onDismiss={onClose}>
      {width >= breakpoints.medium ? (
        <CenteredPanel progress={progress} width={sizes.sheetCard} style={styles.card}>
          {header}
          {body}
        </CenteredPanel>
      ) : (
        <BottomPanel progress={progress} header={header} onClose={onClose}>
          {body}
        </BottomPanel>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
});
