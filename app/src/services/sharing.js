import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import castArray from 'lodash/castArray';

/** Opens the share sheet on a new file. `content` is text, bytes, or an array of such pieces. */
export async function shareFile({ fileName, mimeType, content }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.Append);
  try {
    for (const piece of castArray(content)) {
      handle.writeBytes(typeof piece === 'string' ? new TextEncoder().encode(piece) : piece);
    }
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
