import { fail } from '../errors.js';
import { businessDate } from '../time.js';

/** The business date and fiscal year of a shift that opens at an instant, by the branch's clock. */
export function periodOf(master, branchId, openedAt) {
  const { companyId, timeZone } = master.need('branches', branchId);
  const date = businessDate(openedAt, timeZone);
  const year = master.fiscalYearOn(companyId, date) ?? fail('noFiscalYear', { date });
  return { businessDate: date, fiscalYearId: year.id };
}

export function requireOpenYear(master, { fiscalYearId }) {
  if (master.need('fiscalYears', fiscalYearId).closed) fail('fiscalYearClosed');
}

/** Where a closed year's record is posted: the start of the next year that is open. */
export function firstOpenDate(master, shift) {
  const [start] = master
    .list('fiscalYears', { companyId: master.companyOf(shift.branchId).id, closed: false })
    .map((year) => year.start)
    .filter((date) => date > shift.businessDate)
    .sort();
  return start ?? fail('noOpenYear');
}
