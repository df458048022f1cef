import { fail } from '@fuel-station/core/errors.js';
import { openDB } from 'idb';

const STORES = ['heads', 'texts'];
// Long enough for a page that is being reloaded to let go.
const LOCK_WAIT_MS = 4000;

let lock;

/**
 * A database cannot be upgraded while another tab has it open, so the tab that upgraded it last
 * is the only one. Unlike a Web Lock, this also works on a station's plain http address.
 */
async function waitForLock() {
  const last = await openDB('lock');
  last.close();
  let isMine = false;
  const db = await openDB('lock', last.version + 1, { upgrade: () => (isMine = true) });
  if (isMine) return db;
  db.close();
  return waitForLock();
}

/** Refuses a second tab, which would count invoices on its own. */
export async function openFlushedLog() {
  lock ??= waitForLock();
  const timeUp = new Promise((resolve) => setTimeout(resolve, LOCK_WAIT_MS));
  if (!(await Promise.race([lock, timeUp]))) fail('openInAnotherTab');
  // Asks the browser not to clear unsynced sales when it runs short of space.
  navigator.storage?.persist();
  const db = await openDB('log', 1, {
    upgrade: (created) => STORES.forEach((store) => created.createObjectStore(store)),
  });

  async function flush(requestsOn) {
    const tx = db.transaction(STORES, 'readwrite', { durability: 'strict' });
    await Promise.all([...requestsOn(STORES.map((store) => tx.objectStore(store))), tx.done]);
  }

  return {
    heads: () => db.getAll('heads'),
    text: (seq) => db.get('texts', seq),
    put: (seq, head, text) =>
      flush(([heads, texts]) => [heads.put({ seq, head }, seq), texts.put(text, seq)]),
    keep(first, last) {
      const outside = [IDBKeyRange.upperBound(first, true), IDBKeyRange.lowerBound(last, true)];
      return flush((stores) =>
        stores.flatMap((store) => outside.map((keys) => store.delete(keys))),
      );
    },
  };
}
