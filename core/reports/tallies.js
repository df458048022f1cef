import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { decimal, fixed, ZERO } from '../money.js';
import { addsAcrossRows, placesOf, unitOf } from './fields.js';

// A tally takes facts one at a time and gives rows. Its rows are facts again, which is how
// the server's report and the phone's unsynced shifts are added together.

function sumsIn(group, sums, context) {
  const figure = (field, total = ZERO) =>
    unitOf(field) === 'count'
      ? total.toNumber()
      : fixed(total, placesOf(field, group.row, context));
  return Object.fromEntries(sums.map((field) => [field, figure(field, group.sums[field])]));
}

/** A row for each value of the fields `by`. `carry(row, fact)` gives whatever is not a sum. */
export function groupTally({ by, sums, carry, order = by }, context) {
  const groups = new Map();
  return {
    add(fact) {
      const key = by.map((field) => fact[field]).join('\n');
      if (!groups.has(key)) groups.set(key, { row: pick(fact, by), sums: {} });
      const group = groups.get(key);
      Object.assign(group.row, carry?.(group.row, fact));
      for (const field of sums) {
        if (fact[field]) group.sums[field] = decimal(fact[field]).plus(group.sums[field] ?? ZERO);
      }
    },
    rows: () =>
      sortBy(
        [...groups.values()].map((group) => ({ ...group.row, ...sumsIn(group, sums, context) })),
        order,
      ),
  };
}

/** A row for each fact, of which one page is kept. */
export function pageTally(after, limit) {
  let rows = [];
  let count = 0;
  return {
    add(fact) {
      if (count >= after && rows.length < limit) rows.push(fact);
      count += 1;
    },
    addFirstPage(page) {
      rows = sortBy([...rows, ...page.rows], ['date', 'openedAt', 'shiftId']).slice(0, limit);
      count += page.rowCount;
    },
    page: () => ({ rows, rowCount: count, next: after + limit < count ? after + limit : null }),
  };
}

export function groupRows(facts, table, context) {
  const tally = groupTally(table, context);
  facts.forEach(tally.add);
  return tally.rows();
}

/** The sums over all of these facts, which are zero where there are none. */
export const totalsRow = (facts, sums, context) =>
  groupRows([{}, ...facts], { by: [], sums: sums.filter(addsAcrossRows) }, context)[0];
