import { builtinModules, createRequire } from 'node:module';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const core = createRequire(import.meta.url)('./core/package.json');

const TESTS = ['**/*.test.js', '**/*.services.js', '**/testing/**'];
const APP_CODE = ['**/app/**', '@fuel-station/app'];
const SERVER_CODE = ['**/server/**'];
const NODE = { regex: `^(node:|(${builtinModules.join('|')})$)` };
const BEYOND_CORE = { regex: `^(?!(\\.\\.?|${Object.keys(core.dependencies).join('|')})(/|$))` };
const DEVICE = ['expo-*', '!expo-status-bar', 'axios', '@react-native-async-storage/*'];
const NOT_ON_HERMES = ['toSorted', 'toReversed', 'findLast', 'findLastIndex'];
const HANDED_IN = 'Core is handed its clock, files, ids and HTTP.';

const forbid = (files, message, ...patterns) => ({
  files,
  ignores: [...TESTS, '**/*.config.js'],
  rules: {
    // The rule below does not see `import()`.
    'no-restricted-syntax': ['error', 'ImportExpression > Literal'],
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group: ['**/testing/**'], message: 'The product does not use its test tools.' },
          ...patterns.map((pattern) => ({ ...pattern, message })),
        ],
      },
    ],
  },
});

export default defineConfig([
  globalIgnores(['app/dist', 'app/.expo', 'app/android', 'app/ios', 'data', 'e2e/output']),
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { files: ['app/**'], extends: [expo] },
  { files: ['core/**'], languageOptions: { globals: globals['shared-node-browser'] } },
  { ignores: ['app/**', 'core/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.node } },
  { files: TESTS.map((tests) => ['app/**', tests]), languageOptions: { globals: globals.jest } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },

  forbid(['core/**/*.js'], 'Core imports only itself and its own dependencies.', BEYOND_CORE, {
    group: [...APP_CODE, ...SERVER_CODE],
  }),
  {
    files: ['core/**/*.js'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'crypto'].map((name) => ({ name, message: HANDED_IN })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: HANDED_IN },
        { object: 'Math', property: 'random', message: HANDED_IN },
        ...NOT_ON_HERMES.map((property) => ({
          property,
          message: 'Use lodash: phones may lack it.',
        })),
      ],
    },
  },
  // It measures the time that work takes, which no handed clock tells.
  { files: ['core/pace.js'], rules: { 'no-restricted-properties': 'off' } },
  forbid(['server/**/*.js'], 'The server and the app share core only.', { group: APP_CODE }),
  forbid(['app/**/*.js'], 'The server and the app share core only.', NODE, { group: SERVER_CODE }),
  forbid(
    ['app/src/{screens,components}/**/*.js'],
    'The device is reached through a service.',
    NODE,
    {
      group: [...SERVER_CODE, ...DEVICE],
    },
  ),
]);
