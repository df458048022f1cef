import { fail } from '@fuel-station/core/errors.js';
import { openDB } from 'idb';

const ROWS = 'rows';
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
    upgrade: (created) => created.createObjectStore(ROWS, { keyPath: 'seq' }),
  });

  async function flush(requestsOn) {
    const tx = db.transaction(ROWS, 'readwrite', { durability: 'strict' });
    await Promise.all([...requestsOn(tx.store), tx.done]);
  }

  return {
    read: () => db.getAll(ROWS),
    put: (seq, text) => flush((rows) => [rows.put({ seq, text })]),
    keep: (first, last) =>
      flush((rows) => [
        rows.delete(IDBKeyRange.upperBound(first, true)),
        rows.delete(IDBKeyRange.lowerBound(last, true)),
      ]),
  };
}
