import { expressionBuilder, sql } from 'kysely';
import chunk from 'lodash/chunk.js';

// Well within what both databases take as the parameters of one statement.
const ROWS_PER_INSERT = 500;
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
export const rowOf = ({ entity, record, digests, number }, shift, position) => ({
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

/** Inserts rows in bulk. `finish` adds any further clauses to each statement. */
export async function insertAll(trx, table, rows, finish = (insert) => insert) {
  for (const part of chunk(rows, ROWS_PER_INSERT)) {
    await finish(trx.insertInto(table).values(part)).execute();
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

export const putRows = (trx, rows) =>
  insertAll(trx, 'records', rows, replacing(['id'], CHANGEABLE));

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
