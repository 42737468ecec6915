const { TestEnvironment } = require('jest-environment-node');

/** React Native's environment, plus the Node globals that jest-expo replaces with inert mocks. */
module.exports = class NativeEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, performance, TextDecoder, URL, URLSearchParams };
  }
};
