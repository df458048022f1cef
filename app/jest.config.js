import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

const SHIPPED_AS_SOURCE = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'make-plural',
];

// Each file there stands in for the package of its name.
const standIns = readdirSync(new URL('testing/native', import.meta.url)).map((file) => [
  `^${basename(file, '.js')}$`,
  `<rootDir>/testing/native/${file}`,
]);

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: {
    ...Object.fromEntries(standIns),
    '^\\./localeFiles$': '<rootDir>/testing/localeFiles.js',
    // Jest has no XMLHttpRequest, so requests reach the server by axios's build for Node.
    '^axios$': 'axios/dist/node/axios.cjs',
  },
});

export default { projects: ['android', 'ios'].map(project), testTimeout: 180_000 };
