import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** A folder of the app's own text files. Nothing written here is flushed. */
export async function openFiles(folderName) {
  const folder = new Directory(Paths.document, folderName);
  folder.create({ idempotent: true });

  // Through a handle, because on iOS `File.write` appends with a call that crashes on a full disk.
  const writing = (mode) => async (name, text) => {
    const file = new File(folder, name);
    if (!file.exists) file.create();
    const handle = file.open(mode);
    try {
      handle.writeBytes(new TextEncoder().encode(text));
    } finally {
      handle.close();
    }
  };

  return {
    append: writing(FileMode.Append),
    write: writing(FileMode.Truncate),
    list: async () => folder.list().map((entry) => entry.name),

    // As bytes, because on iOS `File.text` refuses a file that is torn inside a letter.
    async read(name) {
      const file = new File(folder, name);
      return file.exists ? new TextDecoder().decode(await file.bytes()) : undefined;
    },

    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
  };
}
