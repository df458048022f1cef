import difference from 'lodash/difference.js';
import { timestamp } from '#core/time.js';
import { currentCursor, readTogether } from '../db/commit.js';
import { MIGRATIONS } from '../db/migrate.js';
import { writeValues } from './file.js';
import { ownTables } from './tables.js';

export const FORMAT = 'fuel-station-server';

// Without tokens, a restore cannot bring back one that has been revoked since.
const LEFT_OUT = ['migrations', 'tokens', 'failedSignIns'];
const ROWS_PER_LINE = 200;

async function* contentsOf(trx, tables, nowMs) {
  const cursor = await currentCursor(trx);
  yield { format: FORMAT, createdAt: timestamp(nowMs), cursor, migrations: MIGRATIONS, tables };
  for (const table of tables) {
    const rows = [];
    for await (const row of trx.selectFrom(table).selectAll().stream(ROWS_PER_LINE)) {
      if (rows.push(row) === ROWS_PER_LINE) yield { table, rows: rows.splice(0) };
    }
    if (rows.length > 0) yield { table, rows };
  }
}

/** Writes the database as one commit left it, while servers go on writing to it. */
export async function backUp(db, path, nowMs) {
  const tables = difference(await ownTables(), LEFT_OUT);
  await readTogether(db, (trx) => writeValues(path, contentsOf(trx, tables, nowMs)));
}
