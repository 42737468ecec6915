import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, radii, sizes, spacing } from '../theme';
import { clearToast, hideToast, useToast } from '../utils/toast';
import { useAnnouncement } from '../utils/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';
import { useOverlayTransition } from './useOverlayTransition';

const ICON_PROPS_BY_TONE = {
  success: { name: 'check-circle', color: colors.accentStage },
  error: { name: 'alert-circle', color: colors.accentBroadcast },
};

/** Shows the latest `showToast` at the top, where neither the keyboard nor a toolbar is. */
export default function ToastHost() {
  const { toast, isVisible } = useToast();
  const insets = useSafeAreaInsets();
  const { isMounted, progress } = useOverlayTransition(isVisible);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useAnnouncement(isVisible ? toast.message : null);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, durations.toastVisible);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => clearToast, []);

  if (!isMounted || !toast) return null;

  return (
    <View style={[styles.area, { top: insets.top + spacing.xs }]}>
      <Animated.View accessible role="alert" style={[styles.toast, fadeStyle]}>
        <Icon size={20} {...ICON_PROPS_BY_TONE[toast.tone]} />
        <AppText variant="buttonSmall" color={colors.textOnStage} style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.joinColumn,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.border,
    borderRadius: radii.medium,
  },
  message: { flex: 1 },
});
