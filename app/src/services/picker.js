import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { readable } from './readable';

/** `{ name, size, bytes() }`, so that a file can be refused unread. Undefined if none is picked. */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return undefined;
  return { name: assets[0].name, ...readable(new File(assets[0].uri)) };
}
