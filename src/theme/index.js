export {
  borderWidths,
  breakpoints,
  colors,
  durations,
  radii,
  shadows,
  sizes,
  spacing,
} from './tokens';
export { fontAssets, typography } from './typography';
export { useLayout } from './useLayout';
