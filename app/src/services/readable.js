import { FileMode } from 'expo-file-system';

/** A file's size and bytes. `read` gives a part, for a file too large to hold in memory. */
export const readable = (file) => ({
  size: file.size,
  bytes: () => file.bytes(),
  async read(start, length) {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
});
