import { createContext, use, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes } from '../theme';
import { useAndroidBack } from '../utils/useAndroidBack';
import { useOverlayStack } from './overlayStack';

const BASE_Z_INDEX = 100;

/** An element that the topmost overlay shows above its scrim, in a strip that its panel leaves free. */
export const OverlayBannerContext = createContext(null);

/**
 * The scrim and the modal behaviour of Dialog and Sheet. It is a view, not the native Modal: iOS
 * cannot stack those, and nothing can be drawn above one. Without `onDismiss`, the scrim and
 * Android's Back do not close it.
 */
export default function Overlay({
  isVisible,
  progress,
  label,
  onDismiss,
  scrimColor = colors.scrim,
  children,
}) {
  const { stackIndex, isTopmost } = useOverlayStack(isVisible);
  const banner = use(OverlayBannerContext);
  const insets = useSafeAreaInsets();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useAndroidBack(onDismiss, isTopmost && Boolean(onDismiss));

  // Otherwise the keyboard of an input behind the scrim would stay open.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      accessibilityViewIsModal={isTopmost}
      onAccessibilityEscape={onDismiss}
      style={[
        StyleSheet.absoluteFill,
        { zIndex: BASE_Z_INDEX + stackIndex },
        !isVisible && styles.closing,
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: scrimColor }, scrimStyle]}>
        <Pressable
          testID="scrim"
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={styles.scrim}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, banner && styles.belowBanner]}
      >
        {children}
      </KeyboardAvoidingView>
      {banner && isTopmost && <View style={[styles.banner, { top: insets.top }]}>{banner}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  scrim: { flex: 1 },
  content: { flex: 1, pointerEvents: 'box-none' },
  belowBanner: { paddingTop: sizes.touchTarget },
  banner: { position: 'absolute', alignSelf: 'center' },
});
