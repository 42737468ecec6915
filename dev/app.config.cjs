const productionConfig = require('../app.config.js');

// Expo Go and a browser have no native build, so its plugins, icons and permissions do not apply.
const { android, icon, plugins, ...sharedConfig } = productionConfig;

module.exports = {
  ...sharedConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
