import AsyncStorage from '@react-native-async-storage/async-storage';
import { fail } from '@fuel-station/core/errors.js';

export const readPreference = async (key) => JSON.parse(await AsyncStorage.getItem(key)) ?? {};

export const writePreference = (key, value) =>
  AsyncStorage.setItem(key, JSON.stringify(value)).catch(({ message }) =>
    fail('writeFailed', { detail: message }),
  );
