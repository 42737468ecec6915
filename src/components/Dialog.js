import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing, useLayout } from '../theme';
import CenteredPanel from './CenteredPanel';
import Overlay from './Overlay';
import { useOverlayTransition } from './useOverlayTransition';

/** Render it last in the screen's root view. `label` is its accessible name. */
export default function Dialog({
  isVisible,
  onDismiss,
  label,
  scrimColor,
  contentStyle,
  children,
}) {
  const { isMounted, progress } = useOverlayTransition(isVisible);
  const isShort = useLayout().breakpoint === 'compactHeight';
  if (!isMounted) return null;

  return (
    <Overlay
      isVisible={isVisible}
      progress={progress}
      label={label}
      onDismiss={onDismiss}
      scrimColor={scrimColor}
    >
      <CenteredPanel progress={progress} width={isShort ? sizes.joinColumn : sizes.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isShort && styles.shortContent, contentStyle]}
        >
          {children}
        </ScrollView>
      </CenteredPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xl },
  shortContent: { padding: spacing.lg },
});
