const path = require('node:path');

const ESM_PACKAGES = [
  '@exodus/bytes',
  'is-network-error',
  'p-retry',
  'nanoevents',
  'p-limit',
  'p-map',
  'p-timeout',
  'yocto-queue',
];

// Packages that Metro would compile. A name matches as a prefix.
const UNCOMPILED_PACKAGES = [
  '@expo',
  '@firebase/(?!firestore)',
  '@likashefqet',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'standard-navigation',
  // Without the "node" export condition, the Admin SDK gets this package's ES module build.
  'uuid',
];

function getPackagePath(packageName, filePath) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);
}

function defineNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.js$': ['babel-jest', { caller: { name: 'metro', isServer: true } }] },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  };
}

function defineNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.js', '<rootDir>/tests/native/**/*.test.js'],
    testEnvironment: '<rootDir>/tests/native/support/environment.cjs',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/native/support/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${[...UNCOMPILED_PACKAGES, ...ESM_PACKAGES].join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    // Firestore's React Native build needs XMLHttpRequest, so these tests use its gRPC build.
    moduleNameMapper: {
      '^firebase/(app|auth|firestore|functions)$': getPackagePath(
        'firebase',
        '$1/dist/index.cjs.js'
      ),
      '^@firebase/firestore$': getPackagePath('@firebase/firestore', 'dist/index.node.cjs.js'),
      '^@firebase/util$': getPackagePath('@firebase/util', 'dist/index.node.cjs.js'),
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    defineNodeProject('unit', ['<rootDir>/(client|dev|functions)/**/*.test.js']),
    defineNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.js']),
    defineNodeProject('functions', ['<rootDir>/tests/functions/**/*.test.js']),
    defineNodeProject('client', ['<rootDir>/tests/client/**/*.test.js']),
    defineNativeProject('ios'),
    defineNativeProject('android'),
  ],
};
