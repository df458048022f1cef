import { NativeModules } from 'react-native';

// Expo Go and browsers lack the native timer, and on iOS its package then throws as it loads.
const source = NativeModules.RNBackgroundTimer
  ? require('react-native-background-timer').default
  : globalThis;

export const timers = {
  setTimeout: (callback, delayMs) => source.setTimeout(callback, delayMs),
  clearTimeout: (timer) => source.clearTimeout(timer),
};
