/* vite/designTokens.js appends the theme, which it generates from src/theme/tokens.js. */
@import 'tailwindcss' source('.');
@import '@fontsource-variable/inter/wght.css';

@theme {
  --font-sans: 'Inter Variable', system-ui, sans-serif;
  --animate-enter: enter var(--transition-duration-transition) ease-out;
  --animate-pulse: pulse var(--transition-duration-skeleton-pulse) ease-in-out infinite;

  @keyframes enter {
    from {
      translate: 0 --spacing(3);
    }
  }
}

@layer base {
  body {
    @apply bg-background text-body text-text-primary antialiased print:bg-transparent;
    print-color-adjust: exact;
  }

  body:has(dialog:modal) {
    @apply overflow-hidden;
  }

  :focus-visible {
    outline: var(--border-width-thick) solid var(--color-border);
    outline-offset: var(--border-width-thick);
  }

  /* Only a script focuses these, to move a screen reader to new content. */
  :is(main, dialog, h1, h2):focus-visible {
    outline: none;
  }

  button:enabled,
  select:enabled {
    @apply cursor-pointer;
  }

  @media screen {
    [data-print-area] {
      display: none;
    }
  }

  @media print {
    body:has(> [data-print-area]) > :not([data-print-area]) {
      display: none;
    }
  }

  input {
    accent-color: var(--color-border);
  }
}

@utility anchored-popover {
  margin: auto;

  @supports (position-area: bottom) {
    inset: auto;
    margin: --spacing(2) 0;
    position-anchor: auto;
    position-area: bottom span-left;
    position-try-fallbacks: flip-block, flip-inline;
  }
}
