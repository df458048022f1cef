import { openDB } from 'idb';

const STORES = ['names', 'pieces'];

const piecesOf = (name) => IDBKeyRange.bound([name, 0], [name, Infinity]);

/** A folder of text files in IndexedDB. A file is its pieces, so an append does not copy it. */
export async function openFiles(folderName) {
  const db = await openDB(folderName, 1, {
    upgrade: (created) => STORES.forEach((store) => created.createObjectStore(store)),
  });

  async function change(work) {
    const tx = db.transaction(STORES, 'readwrite', { durability: 'relaxed' });
    await Promise.all([work(...STORES.map((store) => tx.objectStore(store))), tx.done]);
  }

  return {
    list: () => db.getAllKeys('names'),

    async read(name) {
      const pieces = await db.getAll('pieces', piecesOf(name));
      return pieces.length > 0 ? pieces.join('') : undefined;
    },

    append: (name, text) =>
      change(async (names, pieces) => {
        const count = (await names.get(name)) ?? 0;
        await Promise.all([pieces.put(text, [name, count]), names.put(count + 1, name)]);
      }),

    write: (name, text) =>
      change((names, pieces) =>
        Promise.all([
          pieces.delete(piecesOf(name)),
          pieces.put(text, [name, 0]),
          names.put(1, name),
        ]),
      ),

    remove: (name) =>
      change((names, pieces) => Promise.all([pieces.delete(piecesOf(name)), names.delete(name)])),
  };
}
