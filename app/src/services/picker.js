import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { readable } from './readable';

// Expo Go on Android may not read the picker's own copy, so there the app copies the original.
const OPTIONS = { copyToCacheDirectory: Platform.OS === 'ios' };

/** `{ name, size, bytes() }`, so that a file can be refused unread. Undefined if none is picked. */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync(OPTIONS);
  if (canceled) return undefined;
  const copy = new File(Paths.cache, 'picked');
  await new File(assets[0].uri).copy(copy, { overwrite: true });
  return { name: assets[0].name, ...readable(copy) };
}
