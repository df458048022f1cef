import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import { salesOf } from '../journal/sales.js';
import { REPORTS } from './definitions.js';
import { groupTally, pageTally, totalsRow } from './tallies.js';

export const MAX_PAGE_ROWS = 5000;

/** How many shifts a phone may ask the server to leave out, so that their ids fit in an address. */
export const MAX_SHIFTS_LEFT_OUT = 150;

export const reportFor = ({ subject, type }) => REPORTS[subject][type];

export const reportContext = ({ companyId }, master) => ({
  master,
  base: master.baseCurrencyOfCompany(companyId),
});

/** Gives a table's facts of one shift, each marked with that shift and worked out only once. */
function factFinder(sheet, { employeeId }, context) {
  const { id: shiftId, businessDate: date, openedAt, branchId, pointId } = sheet.shift;
  const withSales = { ...sheet, sales: once(() => salesOf(sheet, context.master)) };
  const factsFrom = memoize((factsOf) =>
    factsOf(withSales, context)
      .filter((fact) => !employeeId || fact.employeeId === employeeId)
      .map((fact) => Object.assign(fact, { date, shiftId, openedAt, branchId, pointId })),
  );
  return (table) => table.facts.flatMap((factsOf) => factsFrom(factsOf));
}

/**
 * Starts the report `{ subject, type, companyId, employeeId, after, limit }`. It is given its
 * shifts' sheets oldest first, and keeps none of them. A report that `followsMeters` needs each
 * sheet to come with the `earlierReadings` of the shift before it at its point.
 */
export function startReport(query, master) {
  const context = reportContext(query, master);
  const [[, main], ...others] = Object.entries(reportFor(query).tables);
  const breakdowns = Object.fromEntries(others);
  const tallies = mapValues(breakdowns, (table) => groupTally(table, context));
  const rows = main.by
    ? groupTally(main, context)
    : pageTally(query.after ?? 0, query.limit ?? MAX_PAGE_ROWS);
  let totals = totalsRow([], main.sums, context);
  let unsettledShifts = 0;

  return {
    addSheet(sheet) {
      const factsFor = factFinder(sheet, query, context);
      const facts = factsFor(main);
      facts.forEach(rows.add);
      totals = totalsRow([totals, ...facts], main.sums, context);
      for (const [name, table] of others) factsFor(table).forEach(tallies[name].add);
      if (sheet.shift.state !== 'closed') unsettledShifts += 1;
    },

    /** Adds the first page of the same report on other shifts, after the last sheet. */
    addResult(other) {
      if (main.by) other.rows.forEach(rows.add);
      else rows.addFirstPage(other);
      totals = totalsRow([totals, other.totals], main.sums, context);
      for (const [name] of others) other.breakdowns[name].forEach(tallies[name].add);
      unsettledShifts += other.unsettledShifts;
    },

    result: () => ({
      ...(main.by ? { rows: rows.rows() } : rows.page()),
      totals,
      breakdowns: mapValues(tallies, (tally) => tally.rows()),
      currencyId: context.base.id,
      unsettledShifts,
    }),
  };
}
