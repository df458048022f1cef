import { getDocumentAsync } from 'expo-document-picker';
import { readable } from './readable';

export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return undefined;
  return { name: assets[0].name, ...readable(assets[0].file) };
}
