import { firstOpenDate } from '#core/shifts/calendar.js';

/** Whether a date lies in an open fiscal year, and not before the shift. */
export function mayPostOn(master, shift, date) {
  if (!date || date < shift.businessDate) return false;
  return master.fiscalYearOn(master.companyOf(shift.branchId).id, date)?.closed === false;
}

/** The shift's business date or, once that year has closed, a date in an open one. */
export function postingDate(master, shift, { postOn }) {
  if (!master.need('fiscalYears', shift.fiscalYearId).closed) return shift.businessDate;
  return mayPostOn(master, shift, postOn) ? postOn : firstOpenDate(master, shift);
}
