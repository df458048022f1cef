import { setImmediate } from 'node:timers/promises';

const POSITIONS_PER_READ = 500;

export const entryFrom = ({ seq, lines, ...entry }) => ({ ...entry, lines: JSON.parse(lines) });

/** A query for a company's entries, in some branches and between two dates where those are given. */
export const journalOf = (db, { companyId, branchIds, from, to }) =>
  db
    .selectFrom('journalEntries')
    .where('journalEntries.companyId', '=', companyId)
    .$if(branchIds, (query) => query.where('branchId', 'in', branchIds))
    .$if(from, (query) => query.where('date', '>=', from))
    .$if(to, (query) => query.where('date', '<=', to));

export async function entriesWhere(db, companyId, column, values) {
  const rows = journalOf(db, { companyId }).selectAll().where(column, 'in', values);
  return (await rows.orderBy('position').execute()).map(entryFrom);
}

/**
 * The entries after one position and through another, some at a time. No read is long however few
 * entries match, and the phones are served in between.
 */
export async function* journalPages(db, { after, through, ...filters }) {
  for (let start = after; start < through; start += POSITIONS_PER_READ) {
    const rows = await journalOf(db, filters)
      .selectAll()
      .where('position', '>', start)
      .where('position', '<=', Math.min(start + POSITIONS_PER_READ, through))
      .orderBy('position')
      .execute();
    if (rows.length > 0) yield rows.map(entryFrom);
    await setImmediate();
  }
}
