import { fileURLToPath } from 'node:url';

import { runnerImport } from 'vite';

const TOKENS_PATH = fileURLToPath(new URL('../../src/theme/tokens.js', import.meta.url));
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

function createTheme(tokens) {
  const { borderWidths, colors, durations, radii, shadows, sizes, spacing, typography } = tokens;
  const { medium, expanded } = tokens.breakpoints;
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
      async handler(stylesheet) {
        // Node would take tokens.js for CommonJS, since the app's package has no "type".
        const { module: tokens } = await runnerImport(TOKENS_PATH);
        this.addWatchFile(TOKENS_PATH);
        return { code: `${stylesheet}\n${createTheme(tokens)}`, map: null };
      },
    },
  };
}
