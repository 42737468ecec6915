import { mergeConfig } from 'vite';

import { readSettings } from './src/config/settings.js';
import { BASE_CONFIG } from './vite/baseConfig.js';

// A missing setting stops the build, rather than the website in a teacher's browser.
const settingsCheck = {
  name: 'chalkbell-settings-check',
  configResolved(config) {
    readSettings(config.env);
  },
};

export default mergeConfig(BASE_CONFIG, {
  plugins: [settingsCheck],
  // The broadcast's capture page is separate, so that it loads neither React nor Firebase.
  build: { rolldownOptions: { input: ['index.html', 'capture.html'] } },
});
