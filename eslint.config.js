import { builtinModules } from 'node:module';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/*.services.js', '**/testing/**'];
const APP_CODE = ['**/app/**', '@fuel-station/app'];
const SERVER_CODE = ['**/server/**'];
const NODE = { regex: `^(node:|(${builtinModules.join('|')})$)` };
const DEVICE = ['expo-*', '!expo-status-bar', 'axios', '@react-native-async-storage/*'];

const forbid = (files, message, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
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

  forbid(['core/**/*.js'], 'Core is handed its clock, files, ids and HTTP.', NODE, {
    group: ['react', 'react-*', 'expo', ...DEVICE, ...APP_CODE, ...SERVER_CODE],
  }),
  forbid(['server/**/*.js'], 'The server and the app share core only.', { group: APP_CODE }),
  forbid(['app/**/*.js'], 'The server and the app share core only.', { group: SERVER_CODE }),
  forbid(['app/src/{screens,components}/**/*.js'], 'The device is reached through a service.', {
    group: [...SERVER_CODE, ...DEVICE],
  }),
]);
