import chunk from 'lodash/chunk.js';
import { commit, isKnownCursor } from '../db/commit.js';
import { migrate } from '../db/migrate.js';
import { advanceDeviceCounter } from '../devices/devices.js';
import { FORMAT } from './backUp.js';
import { readValues } from './file.js';
import { ownTables } from './tables.js';

const ACCESS_TABLES = ['users', 'devices', 'tokens'];
const ROWS_PER_INSERT = 500;
const SPARE_CODES = 1000;

async function readAccess(trx) {
  const access = [];
  for (const table of ACCESS_TABLES) {
    access.push([table, await trx.selectFrom(table).selectAll().execute()]);
  }
  return access;
}

async function writeAccess(trx, access) {
  for (const [table, rows] of access) {
    await trx.deleteFrom(table).execute();
    for (const part of chunk(rows, ROWS_PER_INSERT))
      await trx.insertInto(table).values(part).execute();
  }
}

/** An older backup goes into the tables of its own time, and is then migrated like any database. */
async function replaceTables(trx, header, parts) {
  for (const table of await ownTables()) await trx.schema.dropTable(table).execute();
  await migrate(trx, header.migrations);
  for (const table of header.tables) await trx.deleteFrom(table).execute();
  for await (const { table, rows } of parts) await trx.insertInto(table).values(rows).execute();
  await migrate(trx);
}

// Nothing tells how many phones were set up after the backup, also on other servers restored from
// it. People set them up far slower than one a second, so this many codes is past them all.
const codesToSkip = ({ createdAt }, nowMs) =>
  SPARE_CODES + Math.ceil(Math.abs(nowMs - Date.parse(createdAt)) / 1000);

/**
 * Replaces the database with a backup, all or nothing. Where the database is a later state of that
 * backup, its users, phones and sign-ins are kept, so nothing revoked comes back.
 */
export async function restore(db, path, nowMs) {
  const values = readValues(path);
  const { value: header } = await values.next();
  if (header?.format !== FORMAT) throw new Error(`"${path}" is not a server's backup.`);

  return commit(db, async (trx) => {
    const keptAccess = await isKnownCursor(trx, header.cursor);
    const access = await readAccess(trx);
    const issuedHere = await advanceDeviceCounter(trx, 0);
    await replaceTables(trx, header, values);
    if (keptAccess) await writeAccess(trx, access);
    const issued = await advanceDeviceCounter(trx, keptAccess ? 0 : codesToSkip(header, nowMs));
    await advanceDeviceCounter(trx, Math.max(0, issuedHere - issued));
    return { createdAt: header.createdAt, keptAccess };
  });
}
