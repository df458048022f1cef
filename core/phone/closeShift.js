import { failOnProblems } from '../errors.js';
import { withoutBlanks } from '../records/index.js';
import { isOpen } from '../records/sheet.js';
import { reviewClosing } from '../shifts/closing.js';
import { isRunning } from '../shifts/meters.js';
import { timestamp } from '../time.js';
import { putAndQueue } from './phone.js';
import { workOnShift } from './shiftWork.js';
import { ownSignOff, requireNoDrafts, signOffWith } from './signOff.js';

// What ends something is stamped after its start, even on a phone whose clock is behind.
const timeAfter = (phone, instant) => timestamp(Math.max(phone.now(), Date.parse(instant) + 1));

/**
 * Adds the typed closings to running readings. `closings` holds
 * `{ closing, reason, rolloverConfirmed }` by reading id, and so do the refusal's problems.
 */
export function endReadings(phone, { tx, shift, master }, readings, closings, problems = {}) {
  const branch = master.need('branches', shift.branchId);
  const ended = readings.map((reading) => {
    const { closing, closingReason, problem } = reviewClosing(
      reading,
      closings[reading.id],
      branch,
    );
    if (problem) problems[reading.id] = problem;
    const closedAt = timeAfter(phone, reading.recordedAt);
    return withoutBlanks({ ...reading, closing, closingReason, closedAt });
  });
  failOnProblems(problems);
  return ended.map((reading) => putAndQueue(phone, tx, 'readings', reading));
}

/** Closings as they are being typed, by reading id. They are no record, and never sync. */
export const keptClosings = (store) => store.value('closings') ?? {};

export const keepClosings = (store, closings) => store.commit((tx) => tx.set('closings', closings));

/** Ends every running reading and frees the point. The shift is `closing` until it is settled. */
export const closeShift = (phone, shiftId, { closings }) =>
  workOnShift(phone, { shiftId, duty: 'supervise' }, (work) => {
    const { tx, sheet, shift } = work;
    requireNoDrafts(sheet);
    endReadings(phone, work, sheet.readings.filter(isRunning), closings);
    if (ownSignOff(phone.store, sheet)) signOffWith(phone, work, sheet.invoices);
    if (!isOpen(shift)) return shift;
    const closedAt = timeAfter(phone, shift.openedAt);
    return putAndQueue(phone, tx, 'shifts', { ...shift, state: 'closing', closedAt });
  });
