import { chmodSync, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import { migrate } from './migrate.js';
import { sqliteDialectOf } from './sqlite.js';

const WAIT_FOR_WRITER_MS = 30_000;
const CONNECT_TIMEOUT_MS = 30_000;
// A server whose machine dies inside a commit would otherwise keep all the others waiting.
const ABANDONED_COMMIT_MS = 60_000;
const OWNER_ONLY = 0o600;

export const databaseFileIn = (dataDir) => join(dataDir, 'station.sqlite');

/** The station's database, brought up to date: PostgreSQL if given its URL, else a SQLite file. */
export function openDatabase({ dataDir, databaseUrl }) {
  if (databaseUrl) return openPostgres(databaseUrl);
  const file = databaseFileIn(dataDir);
  const isNew = !existsSync(file);
  mkdirSync(dataDir, { recursive: true });
  const connection = new Sqlite(file, { timeout: WAIT_FOR_WRITER_MS });
  if (isNew) chmodSync(file, OWNER_ONLY);
  return openSqlite(connection);
}

export function openSqlite(connection) {
  return connect(sqliteDialectOf(connection), async (db) => {
    await sql`begin immediate`.execute(db);
    await migrate(db);
    await sql`commit`.execute(db);
  });
}

function openPostgres(connectionString) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: ABANDONED_COMMIT_MS,
  });
  // A lost connection fails its own query and is replaced. Unheard, it would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return connect(new PostgresDialect({ pool, cursor: Cursor }), (db) =>
    db.transaction().execute(async (trx) => {
      await sql`select pg_advisory_xact_lock(hashtext(current_schema()))`.execute(trx);
      await migrate(trx);
    }),
  );
}

/** `migrateAlone` holds off other processes that start at the same moment. */
async function connect(dialect, migrateAlone) {
  const db = new Kysely({ dialect });
  try {
    await migrateAlone(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
