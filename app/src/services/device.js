import Constants from 'expo-constants';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';

export const appVersion = Constants.expoConfig?.version;

export const suggestedDeviceName = modelName ?? '';

/** The web build is served by the server that it will talk to. */
export const suggestedServerUrl = Platform.OS === 'web' ? window.location.origin : '';
