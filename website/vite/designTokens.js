import {
  borderWidths,
  breakpoints,
  colors,
  durations,
  radii,
  shadows,
  sizes,
  spacing,
  typography,
} from '../../src/theme/tokens.js';

const STYLESHEET_PATTERN = /\/website\/src\/styles\.css(\?|$)/;
const ROOT_FONT_SIZE = 16;

// Lengths in rem follow the user's text size.
const formatRem = pixels => `${pixels / ROOT_FONT_SIZE}rem`;
const formatPixels = pixels => `${pixels}px`;
const formatKebabCase = name => name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

function declareVariables(namespace, tokens, formatValue = String) {
  return Object.entries(tokens)
    .filter(([, value]) => typeof value !== 'object')
    .map(([name, value]) => `--${namespace}-${formatKebabCase(name)}: ${formatValue(value)};`);
}

function declareTextStyle([name, { fontSize, lineHeight, fontWeight, letterSpacing = 0 }]) {
  const variable = `--text-${formatKebabCase(name)}`;
  return [
    `${variable}: ${formatRem(fontSize)};`,
    `${variable}--line-height: ${formatRem(lineHeight)};`,
    `${variable}--font-weight: ${fontWeight};`,
    `${variable}--letter-spacing: ${formatRem(letterSpacing)};`,
  ];
}

function createTheme() {
  const { medium, expanded } = breakpoints;
  const declarations = [
    // Removes Tailwind's own values, so that only a token can be used.
    ...['color', 'text', 'radius', 'shadow', 'breakpoint'].map(name => `--${name}-*: initial;`),
    `--spacing: ${formatRem(spacing.xxs)};`,
    ...declareVariables('color', colors),
    ...Object.entries(typography).flatMap(declareTextStyle),
    ...declareVariables('spacing', sizes, formatRem),
    ...declareVariables('radius', radii, formatPixels),
    ...declareVariables('border-width', borderWidths, formatPixels),
    ...declareVariables('shadow', shadows),
    ...declareVariables('transition-duration', durations, duration => `${duration}ms`),
    ...declareVariables('breakpoint', { medium, expanded }, formatRem),
  ];
  return `@theme {\n${declarations.join('\n')}\n}`;
}

/** A Vite plugin that appends the app's design tokens to styles.css as Tailwind's theme. */
export function createDesignTokensPlugin() {
  return {
    name: 'chalkbell-design-tokens',
    enforce: 'pre',
    transform: {
      filter: { id: STYLESHEET_PATTERN },
      handler: stylesheet => ({ code: `${stylesheet}\n${createTheme()}`, map: null }),
    },
  };
}
