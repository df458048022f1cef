import { checkField, fail, failAt, failOnProblems } from '../errors.js';
import { decimal, isZero, LITRE_PLACES, litres } from '../money.js';
import { isBlank, parseNumber } from '../numbers.js';
import { carryClosing } from '../shifts/carry.js';
import { checkEmployee } from '../shifts/checks.js';
import { parseMeterValue, reviewClosing } from '../shifts/closing.js';
import { checkClosing, isRunning } from '../shifts/meters.js';
import { parseNote, parseReason } from '../text.js';
import { putAndQueue, revisedRecord } from './phone.js';
import { chosenReading, workOnShift } from './shiftWork.js';

/** Adds litres that were pumped to test the meter and poured back into the tank. */
export const addTestLitres = (phone, shiftId, { readingId, qty, note }) =>
  workOnShift(phone, { shiftId, duty: 'supervise' }, ({ tx, sheet, shift, master }) => {
    const reading = chosenReading(sheet, readingId);
    const problems = {};
    const testQty = checkField(problems, 'qty', () => {
      const added = parseNumber(qty, { places: LITRE_PLACES, positive: true });
      const tested = { ...reading, testQty: litres(decimal(added).plus(reading.testQty ?? 0)) };
      if (!isRunning(reading)) checkClosing(tested, master.need('branches', shift.branchId));
      return tested.testQty;
    });
    const reason = checkField(problems, 'note', () => parseNote(note));
    failOnProblems(problems);
    return putAndQueue(phone, tx, 'readings', revisedRecord(phone, reading, { testQty }, reason));
  });

/** An opening that is another reading's closing in the same shift is corrected on that one. */
export const hasOwnOpening = ({ startedBy }) =>
  startedBy === 'shift' || startedBy === 'replacement';

function readCorrection(reading, typed, work) {
  const entry = { ...reading, ...typed };
  const problems = {};
  const reason = checkField(problems, 'reason', () => parseReason(typed.reason));
  const changes = {
    employeeId: checkField(problems, 'employeeId', () => checkEmployee(entry.employeeId, work)),
    opening: checkField(problems, 'opening', () =>
      hasOwnOpening(reading) ? parseMeterValue(entry.opening, reading.maxReading) : reading.opening,
    ),
    testQty: checkField(problems, 'testQty', () => {
      if (isBlank(entry.testQty)) return undefined;
      const testQty = parseNumber(entry.testQty, { places: LITRE_PLACES });
      return isZero(testQty) ? undefined : testQty;
    }),
  };
  if (changes.opening !== reading.opening) changes.openingReason = reason;

  if (!isRunning(reading) && !problems.opening) {
    const { closing, closingReason, problem } = reviewClosing(
      { ...reading, ...changes },
      { ...entry, reason: entry.closingReason },
      work.master.need('branches', work.shift.branchId),
    );
    if (problem) problems.closing = problem;
    Object.assign(changes, { closing, closingReason });
  }
  failOnProblems(problems);
  if (Object.keys(changes).every((field) => changes[field] === reading[field])) fail('noChange');
  return { changes, reason };
}

/** The readings that a corrected closing can reach: the shift's own and those after it. */
async function readingsFrom(store, sheet, reading) {
  const readings = [...sheet.readings];
  const pumped = (one) => one.meterId === reading.meterId && one.closing !== one.opening;
  const later = store
    .shifts()
    .filter(({ pointId, id }) => pointId === sheet.shift.pointId && id !== sheet.shift.id)
    .filter((one) => one.previousShiftId === sheet.shift.id || one.openedAt > sheet.shift.openedAt)
    .reverse();
  for (const shift of later) {
    const next = await store.loadSheet(shift.id);
    readings.push(...next.readings);
    if (next.readings.some(pumped)) break;
  }
  return readings;
}

/** Moves the opening that follows `reading`, in this shift or a later one, to its new closing. */
export async function carryIntoLater(
  phone,
  { tx, sheet, shift, master },
  reading,
  closing,
  reason,
) {
  const later = await readingsFrom(phone.store, sheet, reading);
  for (const carried of carryClosing(reading, closing, later)) {
    const next = revisedRecord(phone, carried.reading, carried.changes, reason);
    const problems = {};
    checkField(problems, 'closing', () => {
      if (!isRunning(next)) checkClosing(next, master.need('branches', shift.branchId));
    });
    if (problems.closing) failAt('closing', 'passesNextClosing');
    putAndQueue(phone, tx, 'readings', next);
  }
}

/** Revises a reading's `opening`, `closing`, `testQty` or `employeeId`, with a `reason`. */
export const correctReading = (phone, shiftId, { readingId, ...typed }) =>
  workOnShift(phone, { shiftId, duty: 'supervise' }, async (work) => {
    const reading = chosenReading(work.sheet, readingId);
    const { changes, reason } = readCorrection(reading, typed, work);
    await carryIntoLater(phone, work, reading, changes.closing, reason);
    return putAndQueue(phone, work.tx, 'readings', revisedRecord(phone, reading, changes, reason));
  });
