import { ScrollView, StyleSheet, View } from 'react-native';

import { breakpoints, colors, sizes, spacing, useLayout } from '../theme';
import AppText from './AppText';
import BottomPanel from './BottomPanel';
import CenteredPanel from './CenteredPanel';
import IconButton from './IconButton';
import IconTile from './IconTile';
import Overlay from './Overlay';
import { useOverlayTransition } from './useOverlayTransition';

// A phone in landscape has no height to spare, so its content spreads sideways.
const SHORT_CARD_WIDTH = 660;
const CLOSE_BUTTON = { icon: 'x', label: 'Close' };

/**
 * A bottom sheet, or a centered card on a wide window. Render it last in the screen's root view.
 * Without `onClose`, the user cannot close it. `children` scroll, and `footer` stays in view.
 * `closeButton` is `{icon, label}`, or null when the footer has one. A virtualized list among the
 * children needs `isScrollable={false}`.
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
  closeButton = CLOSE_BUTTON,
  isScrollable = true,
  children,
}) {
  const { isMounted, progress } = useOverlayTransition(isVisible);
  const { breakpoint, width } = useLayout();
  if (!isMounted) return null;

  const isShort = breakpoint === 'compactHeight';
  const contentStyle = [styles.content, isShort && styles.shortContent];
  const header = (
    <View style={[styles.header, isShort && styles.shortHeader]}>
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
      {onClose && closeButton && <IconButton variant="muted" {...closeButton} onPress={onClose} />}
    </View>
  );
  const body = (
    <>
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[contentStyle, styles.fixedContent]}>{children}</View>
      )}
      {footer ? <View style={contentStyle}>{footer}</View> : null}
    </>
  );

  return (
    <Overlay isVisible={isVisible} progress={progress} label={title} onDismiss={onClose}>
      {width >= breakpoints.medium ? (
        <CenteredPanel
          progress={progress}
          width={isShort ? SHORT_CARD_WIDTH : sizes.sheetCard}
          style={styles.card}
        >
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
  shortHeader: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  titles: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  shortContent: { gap: spacing.xs, paddingBottom: spacing.sm },
  fixedContent: { flexShrink: 1 },
});
