import { CompiledQuery, expressionBuilder, sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';

const ROWS_PER_INSERT = 50;
// Well within what both databases take as the parameters of one statement.
const VALUES_PER_QUERY = 5000;

/** An invoice's number as it is indexed, so that letter case tells no two apart. */
export const numberKeyOf = (number) => number.toWellFormed().toUpperCase();

export const recordIn = (row) => JSON.parse(row.body);

/** The few records that matter however old they are: unclosed shifts, and where a meter began anew. */
function landmarkOf(entity, { state, startedBy, openingReason }) {
  if (entity === 'shifts' && state !== 'closed') return state;
  return startedBy === 'replacement' || openingReason ? 'newOpening' : null;
}

/** A record is stored whole, as JSON. The other columns are there to find it by. */
const recordRow = ({ entity, record, digests, number }, shift, position) => ({
  id: record.id,
  entity,
  position,
  shiftId: shift.id,
  branchId: shift.branchId,
  pointId: shift.pointId,
  businessDate: shift.businessDate,
  at: Date.parse(record.createdAt ?? record.recordedAt ?? record.postedAt ?? shift.openedAt),
  employeeId: record.employeeId ?? null,
  customerId: record.customerId ?? null,
  number: number ?? null,
  followsId: record.previousId ?? record.previousShiftId ?? null,
  landmark: landmarkOf(entity, record),
  digests: digests.join(' ') || null,
  body: JSON.stringify(record),
});

const CHANGEABLE = ['position', 'at', 'employeeId', 'followsId', 'landmark', 'digests', 'body'];

/**
 * Inserts `rowOf(item, index)` for each item, and `finish` adds any further clauses. Every row must
 * have the same columns in the same order, none of them undefined: compiling a statement costs more
 * than running it, so one serves every part of its size.
 */
export async function insertAll(trx, table, items, { rowOf, finish = (insert) => insert }) {
  const statements = {};
  let index = 0;
  for (const part of chunk(items, ROWS_PER_INSERT)) {
    const rows = part.map((item) => rowOf(item, index++));
    statements[rows.length] ??= finish(trx.insertInto(table).values(rows)).compile().sql;
    const values = [].concat(...rows.map(Object.values));
    await trx.executeQuery(CompiledQuery.raw(statements[rows.length], values));
  }
}

/** The clause by which a row replaces `columns` of the one that has its `key`. */
export const replacing = (key, columns) => (insert) =>
  insert.onConflict((conflict) =>
    conflict
      .columns(key)
      .doUpdateSet(({ ref }) =>
        Object.fromEntries(columns.map((column) => [column, ref(`excluded.${column}`)])),
      ),
  );

/** Stores a desk's entries, which take the next positions in their order. */
export async function putRecords(trx, entries, shiftOf) {
  const last = await lastPosition(trx, 'records');
  const placed = entries.map((entry, index) => ({ entry, position: last + 1 + index }));
  const rowOf = ({ entry, position }) => recordRow(entry, shiftOf(entry), position);
  // An invoice is stored only once, and a plain insert is the quicker.
  const [invoices, others] = partition(placed, ({ entry }) => entry.entity === 'invoices');
  await insertAll(trx, 'records', invoices, { rowOf });
  await insertAll(trx, 'records', others, { rowOf, finish: replacing(['id'], CHANGEABLE) });
}

/** Runs a query for the rows whose `column` is among `values`, however many those are. */
export async function whereAmong(query, column, values) {
  const found = [];
  for (const part of chunk([...new Set(values)].filter(Boolean), VALUES_PER_QUERY)) {
    found.push(await query.where(column, 'in', part).execute());
  }
  return found.flat();
}

/** Writers take turns, so positions that count on from this one are in commit order. */
export async function lastPosition(db, table) {
  const { last } = await db
    .selectFrom(table)
    .select(({ fn }) => fn.max('position').as('last'))
    .executeTakeFirst();
  return last ?? 0;
}

/**
 * A condition that only sifts the rows which another finds. Written so, it draws SQLite to no
 * other index, and PostgreSQL expects most rows to pass it and keeps to the index's order.
 */
export const sifting = (...condition) =>
  sql`case when ${expressionBuilder()(...condition)} then 1 end is not null`;
