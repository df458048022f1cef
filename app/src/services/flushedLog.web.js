import { fail } from '@fuel-station/core/errors.js';
import { openDB } from 'idb';

const STORES = ['heads', 'texts'];
// Long enough for a page that is being reloaded to let go.
const LOCK_WAIT_MS = 2000;

let holdsLock = false;

/** Two tabs would each count invoices on their own. The lock lasts as long as the page. */
async function takeLock() {
  if (!window.isSecureContext) fail('pageNotSecure');
  holdsLock ||= await new Promise((resolve) => {
    const holdForever = () => new Promise(() => resolve(true));
    navigator.locks
      .request('table-store', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdForever)
      .catch(() => resolve(false));
  });
  if (!holdsLock) fail('openInAnotherTab');
}

export async function openFlushedLog() {
  await takeLock();
  // Asks the browser not to clear unsynced sales when it runs short of space.
  navigator.storage.persist();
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
