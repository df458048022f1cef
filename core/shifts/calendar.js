import { fail } from '../errors.js';
import { may } from '../roles.js';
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

/** A closed year is read-only, but an admin may finish a shift that it left open or unsettled. */
export const isLockedFor = (user, master, shift) =>
  Boolean(master.get('fiscalYears', shift.fiscalYearId)?.closed) &&
  (shift.state === 'closed' || !may(user, 'administer'));

/** Where a closed year's record is posted: the start of the next year that is open. */
export function firstOpenDate(master, shift) {
  const [start] = master
    .list('fiscalYears', { companyId: master.companyOf(shift.branchId).id, closed: false })
    .map((year) => year.start)
    .filter((date) => date > shift.businessDate)
    .sort();
  return start ?? fail('noOpenYear');
}
