import { renderHook } from '@testing-library/react-native';

import { setWindowSize } from '../../tests/native/support/device';
import { useLayout } from './useLayout';

test.each([
  [699, 900, 'compact'],
  [700, 900, 'medium'],
  [1099, 500, 'medium'],
  [1100, 500, 'expanded'],
  [1100, 499, 'compactHeight'],
  [320, 480, 'compact'],
])('a %d × %d window is %s', async (width, height, expectedBreakpoint) => {
  await setWindowSize({ width, height });
  expect(renderHook(useLayout).result.current.breakpoint).toBe(expectedBreakpoint);
});
