import { SqliteDialect } from 'kysely';
import attempt from 'lodash/attempt.js';
import { LruMap } from 'toad-cache';

// A record takes over a kilobyte, so larger pages waste less room and take fewer writes.
const PAGE_BYTES = 16 * 1024;
const CHECKPOINT_PAGES = { inLull: 250, atLatest: 4000 };
const LULL_MS = 50;
const KEPT_STATEMENTS = 100;

// A failed statement fails its whole commit, so SQLite need not copy pages to undo that one alone.
const withoutUndo = (text) => text.replace(/^insert into/, 'insert or fail into');

/** Kysely would have each statement prepared anew. */
function preparerOf(connection) {
  const statements = new LruMap(KEPT_STATEMENTS);
  return (text) => {
    if (!statements.get(text)) statements.set(text, connection.prepare(withoutUndo(text)));
    return statements.get(text);
  };
}

/** Copies a long write-ahead log into the database. If that fails, all is still in the log. */
function checkpoint(connection) {
  if (!connection.open || connection.inTransaction) return;
  const [{ log, checkpointed }] = connection.pragma('wal_checkpoint(NOOP)');
  if (log - checkpointed >= CHECKPOINT_PAGES.inLull) connection.pragma('wal_checkpoint(PASSIVE)');
}

/** Sets a better-sqlite3 connection up for the station's work, and gives it as kysely's dialect. */
export function sqliteDialectOf(connection) {
  connection.pragma(`page_size = ${PAGE_BYTES}`);
  connection.pragma('journal_mode = WAL');
  // WAL's default does not flush each commit, and a phone forgets what the server acknowledged.
  connection.pragma('synchronous = FULL');
  connection.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES.atLatest}`);

  const prepare = preparerOf(connection);
  // Left to SQLite, a checkpoint runs inside a commit, while a phone waits for its answer.
  const lull = setTimeout(() => attempt(checkpoint, connection), LULL_MS).unref();
  return new SqliteDialect({
    database: {
      prepare(text) {
        lull.refresh();
        return prepare(text);
      },
      get inTransaction() {
        return connection.inTransaction;
      },
      close: () => connection.close(),
    },
  });
}
