import { useWindowDimensions } from 'react-native';

import { breakpoints } from './tokens';

function getBreakpoint(width, height) {
  if (width > height && height < breakpoints.compactHeight) return 'compactHeight';
  if (width < breakpoints.medium) return 'compact';
  return width < breakpoints.expanded ? 'medium' : 'expanded';
}

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const breakpoint = getBreakpoint(width, height);
  const isPhone = breakpoint === 'compact' || breakpoint === 'compactHeight';
  return { breakpoint, isPhone, isLandscape: width > height, width, height };
}
