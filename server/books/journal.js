import { setImmediate } from 'node:timers/promises';

// Pages this small are freed by the quick garbage collection, which keeps the server's memory flat.
const POSITIONS_PER_READ = 100;

const COLUMNS = [
  'position',
  'reference',
  'entity',
  'source',
  'companyId',
  'branchId',
  'shiftId',
  'date',
  'description',
  'lines',
];

const entryFrom = (row) => Object.assign(row, { lines: JSON.parse(row.lines) });

/** A query for a company's entries, in some branches and between two dates where those are given. */
export const journalOf = (db, { companyId, branchIds, from, to }) =>
  db
    .selectFrom('journalEntries')
    .where('journalEntries.companyId', '=', companyId)
    .$if(branchIds, (query) => query.where('branchId', 'in', branchIds))
    .$if(from, (query) => query.where('date', '>=', from))
    .$if(to, (query) => query.where('date', '<=', to));

/** The entries whose columns are each among the values given for them. */
export async function entriesWhere(db, valuesByColumn) {
  const conditions = Object.entries(valuesByColumn);
  const rows = await db
    .selectFrom('journalEntries')
    .select(COLUMNS)
    .where((eb) => eb.and(conditions.map(([column, values]) => eb(column, 'in', values))))
    .orderBy('position')
    .execute();
  return rows.map(entryFrom);
}

/** The part of a span of positions in which its dates lie, so that a day costs no whole year. */
async function narrowed(db, { after, through, from, to }) {
  if (!from && !to) return { after, through };
  const { first, last } = await db
    .selectFrom('journalEntries')
    .select(({ fn }) => [fn.min('position').as('first'), fn.max('position').as('last')])
    .$if(from, (query) => query.where('date', '>=', from))
    .$if(to, (query) => query.where('date', '<=', to))
    .executeTakeFirst();
  return { after: Math.max(after, (first ?? 0) - 1), through: Math.min(through, last ?? 0) };
}

/**
 * The entries after one position and through another, some at a time. No read is long however few
 * entries match, and the phones are served in between.
 */
export async function* journalPages(db, filters) {
  const { after, through } = await narrowed(db, filters);
  for (let start = after; start < through; start += POSITIONS_PER_READ) {
    const rows = await journalOf(db, filters)
      .select(COLUMNS)
      .where('position', '>', start)
      .where('position', '<=', Math.min(start + POSITIONS_PER_READ, through))
      .orderBy('position')
      .execute();
    if (rows.length > 0) yield rows.map(entryFrom);
    await setImmediate();
  }
}
