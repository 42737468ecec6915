import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { FIT_TRANSFORM, getTopTransform, panTransform, scaleTransform } from './zoomTransform';

/**
 * The zoom of content with `aspectRatio` in a view of `size`. `style` transforms the content, and
 * `zoomBy` and `panBy` are worklets. A new `contentId` keeps the scale and starts at the top.
 */
export function useZoom({ isEnabled, size, aspectRatio, contentId }) {
  const transform = useSharedValue(FIT_TRANSFORM);
  const { width, height } = size;
  const frame = { width, height, aspectRatio };

  useEffect(() => {
    const topTransform = getTopTransform(transform.get(), { width, height, aspectRatio });
    transform.set(isEnabled ? topTransform : FIT_TRANSFORM);
  }, [aspectRatio, contentId, height, isEnabled, transform, width]);

  const style = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function getIsZoomed() {
    'worklet';
    return transform.get().scale > 1;
  }

  function zoomBy(factor, focalPoint) {
    'worklet';
    transform.set(scaleTransform(transform.get(), factor, focalPoint, frame));
  }

  function panBy(change) {
    'worklet';
    transform.set(panTransform(transform.get(), change, frame));
  }

  return { isEnabled, style, getIsZoomed, zoomBy, panBy };
}
