import { fail, failAt } from '../errors.js';
import { isOpen } from '../records/sheet.js';
import { requireDuty } from '../roles.js';
import { isLockedFor } from '../shifts/calendar.js';
import { masterOf } from './phone.js';

/**
 * Runs one write to a shift, after checking the user's duty, branch and fiscal year.
 * `work` gets `{ tx, sheet, shift, master }`, and sees no other write until its own is done.
 */
export function workOnShift(phone, { shiftId, duty }, work) {
  return phone.store.commit(async (tx) => {
    const sheet = (await phone.store.loadSheet(shiftId)) ?? fail('recordNotOnPhone');
    const master = masterOf(phone.store);
    requireDuty(phone.user, duty, sheet.shift.branchId);
    if (isLockedFor(phone.user, master, sheet.shift)) fail('fiscalYearClosed');
    return work({ tx, sheet, shift: sheet.shift, master });
  });
}

export const findIn = (records, id) =>
  records.find((record) => record.id === id) ?? fail('recordNotOnPhone');

export const chosenReading = (sheet, readingId) =>
  readingId ? findIn(sheet.readings, readingId) : failAt('readingId', 'meterRequired');

export function requireOpenShift(shift) {
  if (!isOpen(shift)) fail('shiftNotOpen');
}
