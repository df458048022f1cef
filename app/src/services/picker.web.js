import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return undefined;
  const [{ name, size, file }] = assets;
  return { name, size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}
