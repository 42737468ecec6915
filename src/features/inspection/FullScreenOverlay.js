import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay, useOverlayTransition } from '../../components';
import { spacing } from '../../theme';

/** A page above the classroom, which keeps running behind it. `children` exist only while it shows. */
export default function FullScreenOverlay({ isVisible, label, color, onClose, children }) {
  const { isMounted, progress } = useOverlayTransition(isVisible);
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  if (!isMounted) return null;

  const safeAreaStyle = {
    paddingTop: Math.max(insets.top, spacing.xs),
    paddingBottom: Math.max(insets.bottom, spacing.xs),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Overlay
      isVisible={isVisible}
      progress={progress}
      label={label}
      scrimColor={color}
      onDismiss={onClose}
    >
      <Animated.View style={[styles.page, safeAreaStyle, fadeStyle]}>{children}</Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
