const ESM_PACKAGES = ['nanoevents', 'p-limit', 'p-map', 'p-timeout', 'yocto-queue'];

function defineNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.js$': ['babel-jest', { caller: { name: 'metro', isServer: true } }] },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    defineNodeProject('unit', ['<rootDir>/(client|dev|functions)/**/*.test.js']),
    defineNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.js']),
    defineNodeProject('functions', ['<rootDir>/tests/functions/**/*.test.js']),
    defineNodeProject('client', ['<rootDir>/tests/client/**/*.test.js']),
  ],
};
