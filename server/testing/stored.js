import { balancesOf } from '#core/journal/testing/books.js';
import { commit } from '../db/commit.js';
import { currentMaster } from '../master/current.js';
import { putMasterRows } from '../master/rows.js';

export const changeMasterRow = (db, table, id, changes) =>
  commit(db, async (trx, { seq }) => {
    const row = (await currentMaster(trx)).get(table, id);
    await putMasterRows(trx, seq, table, [{ id, ...row, ...changes }]);
  });

export async function journalEntries(db) {
  const rows = await db.selectFrom('journalEntries').selectAll().orderBy('position').execute();
  return rows.map((row) => ({ ...row, lines: JSON.parse(row.lines) }));
}

/** The accounts that have a balance, by job. Debits are above zero. */
export const journalBalances = async (db) =>
  balancesOf((await journalEntries(db)).flatMap(({ lines }) => lines));
