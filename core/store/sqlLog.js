// `fullfsync` is for iOS, where a plain flush leaves the bytes in the drive's own cache.
const SET_UP = `
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 4194304;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  CREATE TABLE IF NOT EXISTS log (seq INTEGER PRIMARY KEY, head TEXT NOT NULL, text TEXT NOT NULL);
`;

/** The store's flushed log, on a SQLite connection's `exec`, `run` and `all`. */
export async function openSqlLog({ exec, run, all }) {
  const [{ page_count: pages }] = await all('PRAGMA page_count', []);
  // Setting this is a write, which a start on a full disk must not need.
  if (pages === 0) await exec('PRAGMA auto_vacuum = FULL');
  await exec(SET_UP);
  return {
    heads: async () => all('SELECT seq, head FROM log ORDER BY seq', []),
    text: async (seq) => (await all('SELECT text FROM log WHERE seq = ?', [seq]))[0]?.text,
    put: async (...row) => run('INSERT OR REPLACE INTO log VALUES (?, ?, ?)', row),
    keep: async (first, last) => run('DELETE FROM log WHERE seq < ? OR seq > ?', [first, last]),
  };
}
