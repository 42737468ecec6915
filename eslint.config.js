const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js'];

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|tests)/|^@chalkbell/dev',
  message: 'Production code must not import dev/ or tests/.',
};
const SERVER_IMPORTS = {
  regex: '^@chalkbell/functions($|/src)|^zod|^firebase-(admin|functions)',
  message: 'Only @chalkbell/functions/shared/* may be imported outside the server.',
};
const FIREBASE_IMPORTS = {
  regex: '^firebase/',
  message: 'Views reach Firebase through @chalkbell/client.',
};
const SCREEN_IMPORTS = { regex: '/screens/', message: 'Only navigation imports a screen.' };
const FEATURE_IMPORTS = { regex: '/features/', message: 'The UI kit must not import a feature.' };
const REACT_IMPORTS = {
  regex: '^(react|expo)|^@(react|expo)',
  message: 'client/ must not depend on React or Expo.',
};
const CLIENT_IMPORTS = { regex: '^@chalkbell/client', message: 'The server has no client.' };
const PACKAGE_IMPORTS = { regex: '^[^.]|^\\.\\./', message: 'shared/ must have no dependency.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }],
    },
  };
}

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'playwright-report/'] },
  ...expoConfig,
  prettierConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: [
      '*.config.js',
      '**/*.cjs',
      'converter/**',
      'functions/**',
      'dev/**',
      'scripts/**',
      'tests/**',
      'benchmarks/**',
    ],
    languageOptions: { globals: globals.node },
  },
  restrictImports(['index.js', 'App.js'], [SERVER_IMPORTS]),
  restrictImports(['src/**'], [SERVER_IMPORTS, FIREBASE_IMPORTS]),
  restrictImports(['src/features/**'], [SERVER_IMPORTS, FIREBASE_IMPORTS, SCREEN_IMPORTS]),
  restrictImports(
    ['src/components/**'],
    [SERVER_IMPORTS, FIREBASE_IMPORTS, SCREEN_IMPORTS, FEATURE_IMPORTS]
  ),
  restrictImports(['website/**'], [SERVER_IMPORTS]),
  restrictImports(['website/src/**'], [SERVER_IMPORTS, FIREBASE_IMPORTS]),
  restrictImports(
    ['website/src/components/**'],
    [SERVER_IMPORTS, FIREBASE_IMPORTS, FEATURE_IMPORTS]
  ),
  restrictImports(['client/**'], [SERVER_IMPORTS, REACT_IMPORTS]),
  restrictImports(['scripts/**'], []),
  restrictImports(['converter/**', 'functions/**'], [CLIENT_IMPORTS]),
  restrictImports(['functions/shared/**'], [PACKAGE_IMPORTS]),
  {
    files: ['src/**', 'website/src/**'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colors come from src/theme.',
        },
      ],
    },
  },
  {
    ...jestPlugin.configs['flat/recommended'],
    files: [...TEST_FILES, 'tests/**'],
    // These run under Playwright Test or node:test.
    ignores: ['tests/{bundles,converter,e2e,launcher,screenshots,servers}/**'],
    rules: {
      ...jestPlugin.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*'] }],
    },
  },
];
