import groupBy from 'lodash/groupBy.js';
import { indexMaster, MASTER_TABLES, withRows } from '#core/master.js';

const KEPT_VERSIONS = 8;
const NOTHING = {
  seq: 0,
  master: indexMaster(Object.fromEntries(MASTER_TABLES.map((table) => [table, []]))),
};

// Every change of the master data has a random stamp. A copy kept under that stamp is right for
// whoever sees it in the database, whatever other processes, rollbacks and restores have done.
const copies = new Map();

export const latestVersion = (db) =>
  db
    .selectFrom('masterVersions')
    .selectAll()
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();

/** The rows written by commits after `seq`, by table and in their tables' order. */
export async function masterRowsAfter(db, seq) {
  const stored = await db
    .selectFrom('masterRows')
    .select(['tableName', 'body'])
    .where('seq', '>', seq)
    .orderBy('position')
    .execute();
  const byTable = groupBy(stored, 'tableName');
  const rowsOf = (table) => (byTable[table] ?? []).map(({ body }) => JSON.parse(body));
  return Object.fromEntries(MASTER_TABLES.map((table) => [table, rowsOf(table)]));
}

async function nearestCopy(db) {
  if (copies.size === 0) return NOTHING;
  const versions = [...copies.values()].map(({ version }) => version);
  const history = await db
    .selectFrom('masterVersions')
    .select('stamp')
    .where('version', 'in', versions)
    .orderBy('version', 'desc')
    .execute();
  return history.map(({ stamp }) => copies.get(stamp)).find(Boolean) ?? NOTHING;
}

/** The master data as this connection or transaction sees it, indexed. Its rows are shared. */
export async function currentMaster(db) {
  const latest = await latestVersion(db);
  if (!latest) return NOTHING.master;
  if (copies.has(latest.stamp)) return copies.get(latest.stamp).master;

  const earlier = await nearestCopy(db);
  // The copy may date from the middle of its commit, so that commit is read again.
  const changed = await masterRowsAfter(db, earlier.seq - 1);
  const tableOf = (table) => [table, withRows(earlier.master.tables[table], changed[table])];
  const master = indexMaster(Object.fromEntries(MASTER_TABLES.map(tableOf)));

  copies.set(latest.stamp, { ...latest, master });
  if (copies.size > KEPT_VERSIONS) copies.delete(copies.keys().next().value);
  return master;
}
