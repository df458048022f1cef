import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { emptySheet } from '#core/records/sheet.js';
import { recordIn, whereAmong } from './table.js';

const SHEETS_PER_QUERY = 10;

function sheetFrom(rows) {
  const sheet = emptySheet();
  for (const row of sortBy(rows, ['at', 'position'])) {
    if (row.entity === 'shifts') sheet.shift = recordIn(row);
    else sheet[row.entity].push(recordIn(row));
  }
  return sheet;
}

/** The sheets of those among `shiftIds` that are stored, in that order. */
export async function readSheets(db, shiftIds) {
  const query = db.selectFrom('records').select(['entity', 'shiftId', 'at', 'position', 'body']);
  const rows = groupBy(await whereAmong(query, 'shiftId', shiftIds), 'shiftId');
  return shiftIds.filter((id) => Object.hasOwn(rows, id)).map((id) => sheetFrom(rows[id]));
}

export const readSheet = async (db, shiftId) => (await readSheets(db, [shiftId]))[0];

/** The ids of the shifts that pass every filter given, oldest first. */
export async function findShiftIds(db, { branchIds, pointId, shiftId, from, to }) {
  const query = db
    .selectFrom('records')
    .select(['id', 'businessDate', 'at'])
    .where((eb) => eb.and({ entity: 'shifts', id: shiftId, pointId }))
    .$if(Boolean(from), (shifts) => shifts.where('businessDate', '>=', from))
    .$if(Boolean(to), (shifts) => shifts.where('businessDate', '<=', to));
  const rows = await (branchIds ? whereAmong(query, 'branchId', branchIds) : query.execute());
  return sortBy(rows, ['businessDate', 'at', 'id']).map(({ id }) => id);
}

/** Those shifts' sheets, a few in memory at a time. Each is whole as one commit left it. */
export async function* eachSheet(db, filters = {}) {
  for (const ids of chunk(await findShiftIds(db, filters), SHEETS_PER_QUERY)) {
    yield* await readSheets(db, ids);
  }
}
