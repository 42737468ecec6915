import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTransitionProgress } from './useTransitionProgress';

const MARGIN_BY_EDGE = { top: 'marginTop', bottom: 'marginBottom', right: 'marginRight' };

/** Slides `children` out over the screen's `edge` and gives their space away. They stay mounted. */
export default function CollapsibleBar({ edge, isCollapsed, style, children }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const progress = useTransitionProgress(isCollapsed);
  const extent = edge === 'right' ? size.width : size.height;
  const marginName = MARGIN_BY_EDGE[edge];
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    [marginName]: -extent * progress.get(),
  }));

  return (
    <Animated.View
      aria-hidden={isCollapsed}
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[style, isCollapsed && styles.collapsed, collapseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  collapsed: { pointerEvents: 'none' },
});
