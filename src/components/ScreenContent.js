import { StyleSheet, View } from 'react-native';

import { useHasOpenOverlay } from './overlayStack';

/**
 * Wraps everything that a screen renders before its dialogs and sheets. Android has no modal views,
 * so TalkBack would otherwise reach the controls behind an open overlay.
 */
export default function ScreenContent({ style, ...viewProps }) {
  const hasOpenOverlay = useHasOpenOverlay();
  return (
    <View
      aria-hidden={hasOpenOverlay}
      collapsable={false}
      style={[styles.content, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
