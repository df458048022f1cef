import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain. Its storage is private to the page's origin.
export const { getItem: readSecret, setItem: writeSecret, removeItem: removeSecret } = AsyncStorage;
