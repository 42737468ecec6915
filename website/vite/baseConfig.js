import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';

import { createDesignTokensPlugin } from './designTokens.js';

/** The configuration of both entries. */
export const BASE_CONFIG = {
  // The tokens must be appended before Tailwind compiles.
  plugins: [createDesignTokensPlugin(), tailwindcss(), react()],
  build: {
    // Libraries change less often than the pages, so they stay in the browser's cache.
    rolldownOptions: {
      output: {
        codeSplitting: {
          groups: [
            { name: 'firestore', test: /node_modules\/@firebase\/(firestore|webchannel)/ },
            { name: 'react', test: /node_modules\/(react|react-dom|react-router)\// },
          ],
        },
      },
    },
  },
};
