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

export default mergeConfig(BASE_CONFIG, { plugins: [settingsCheck] });
