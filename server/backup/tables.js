import Sqlite from 'better-sqlite3';
import { openSqlite } from '../db/database.js';

/** The tables that the migrations make. Any others in the same database are not ours to touch. */
export async function ownTables() {
  const empty = await openSqlite(new Sqlite(':memory:'));
  const tables = await empty.introspection.getTables();
  await empty.destroy();
  return tables.map(({ name }) => name);
}
