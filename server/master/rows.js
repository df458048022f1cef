import chunk from 'lodash/chunk.js';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import { withoutBlanks } from '#core/records/index.js';
import { newStamp } from '../db/commit.js';
import { currentMaster, latestVersion } from './current.js';

const ROWS_PER_INSERT = 1000;

export const UNSENT_NOTES = ['creditSales', 'importedBalance'];

/** What the server notes on a row. It outlives a rewrite of the row. */
export const SERVER_NOTES = [...UNSENT_NOTES, 'formerBranchIds'];

function withNotes(row, earlier) {
  const noted = { ...pick(earlier, SERVER_NOTES), ...withoutBlanks(row) };
  if (!earlier || earlier.branchId === row.branchId) return noted;
  return { ...noted, formerBranchIds: union(earlier.formerBranchIds, [earlier.branchId]) };
}

/** Adds or replaces whole rows inside a commit, and gives those that differed from the stored. */
export async function putMasterRows(trx, seq, table, rows) {
  if (rows.length === 0) return [];
  const master = await currentMaster(trx);
  const changed = [...new Map(rows.map((row) => [row.id, row])).values()]
    .map((row) => withNotes(row, master.get(table, row.id)))
    .filter((row) => !isEqual(row, master.get(table, row.id)));
  if (changed.length === 0) return [];

  const { last } = await trx
    .selectFrom('masterRows')
    .select((eb) => eb.fn.max('position').as('last'))
    .where('tableName', '=', table)
    .executeTakeFirst();
  const values = changed.map((row, index) => ({
    tableName: table,
    id: row.id,
    position: (last ?? 0) + 1 + index,
    seq,
    body: JSON.stringify(row),
  }));
  for (const part of chunk(values, ROWS_PER_INSERT)) await upsert(trx, seq, part);

  const version = ((await latestVersion(trx))?.version ?? 0) + 1;
  await trx.insertInto('masterVersions').values({ version, seq, stamp: newStamp() }).execute();
  return changed;
}

const upsert = (trx, seq, values) =>
  trx
    .insertInto('masterRows')
    .values(values)
    .onConflict((conflict) =>
      conflict
        .columns(['tableName', 'id'])
        .doUpdateSet((eb) => ({ seq, body: eb.ref('excluded.body') })),
    )
    .execute();

/** Takes rows out of use. They stay stored, because old records name them. */
export const removeMasterRows = (trx, seq, table, rows) =>
  putMasterRows(
    trx,
    seq,
    table,
    rows.map((row) => ({ ...row, removed: true })),
  );

export async function putMasterTables(trx, seq, tables) {
  for (const [table, rows] of Object.entries(tables)) await putMasterRows(trx, seq, table, rows);
}
