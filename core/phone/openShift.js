import omit from 'lodash/omit.js';
import { checkField, fail, failOnProblems } from '../errors.js';
import { plain } from '../money.js';
import { isOpen } from '../records/sheet.js';
import { may, requireDuty } from '../roles.js';
import { periodOf, requireOpenYear } from '../shifts/calendar.js';
import { checkEmployee } from '../shifts/checks.js';
import { parseMeterValue } from '../shifts/closing.js';
import { covers, isRunning, stretchesOf } from '../shifts/meters.js';
import { parseNote } from '../text.js';
import { masterOf, newRecord, putAndQueue, timeOn } from './phone.js';

export const openShiftAt = (store, pointId) =>
  store.shifts().find((shift) => shift.pointId === pointId && isOpen(shift));

// Shifts name the one before them, which holds where a phone's clock was wrong.
function lastShiftAt(store, pointId) {
  const shifts = store.shifts().filter((shift) => shift.pointId === pointId);
  const followed = new Set(shifts.map((shift) => shift.previousShiftId));
  return shifts.find((shift) => !followed.has(shift.id));
}

function nextOpening(meter, product, last) {
  const serverKnowsLater = meter.lastReadingAt > last?.recordedAt;
  const follows = last && !serverKnowsLater;
  // A price that a supervisor entered holds until the master data gets a new one.
  const keepsPrice = follows && last.productId === product.id && last.listPrice === product.price;
  return {
    previous: follows ? last : undefined,
    meterId: meter.id,
    productId: product.id,
    opening: follows ? last.closing : meter.lastReading,
    previousId: follows ? last.id : meter.lastReadingId,
    maxReading: meter.maxReading,
    unitPrice: keepsPrice ? last.unitPrice : product.price,
    listPrice: keepsPrice ? last.listPrice : undefined,
    taxRate: product.taxRate,
  };
}

/** What each of a point's meters would open at, and at what price. */
export async function nextOpenings(store, pointId) {
  const master = masterOf(store);
  const previous = lastShiftAt(store, pointId);
  const readings = previous ? (await store.loadSheet(previous.id)).readings : [];
  const closed = readings.filter((reading) => !isRunning(reading));
  return master
    .list('meters', { pointId })
    .map((meter) =>
      nextOpening(meter, master.productOf(meter.id), stretchesOf(closed, meter.id).at(-1)),
    );
}

function readOpening(user, { previous, ...next }, { opening: typed = next.opening, reason }) {
  const opening = parseMeterValue(typed, next.maxReading);
  if (opening === next.opening) return {};
  if (!may(user, 'supervise')) fail('notPermitted');
  const last = plain(next.opening);
  if (previous && covers(previous, opening)) fail('openingAlreadySold', { last });
  return { opening, openingReason: parseNote(reason) ?? fail('openingDiffers', { last }) };
}

/**
 * Opens a shift on all of a point's meters. `meters` holds `{ employeeId, opening, reason }` by
 * meter id; a meter left out goes to the first employee, at its last closing.
 */
export const openShift = (phone, { pointId, employeeIds, meters = {} }) =>
  phone.store.commit(async (tx) => {
    const master = masterOf(phone.store);
    const { branchId } = master.need('points', pointId);
    requireDuty(phone.user, 'sell', branchId);
    if (openShiftAt(phone.store, pointId)) fail('pointAlreadyOpen');
    const openedAt = timeOn(phone);
    const period = periodOf(master, branchId, openedAt);
    requireOpenYear(master, period);

    const problems = {};
    checkField(problems, 'employeeIds', () => employeeIds.length > 0 || fail('teamRequired'));
    const readings = (await nextOpenings(phone.store, pointId)).map((next) => {
      const entry = meters[next.meterId] ?? {};
      return {
        ...omit(next, 'previous'),
        ...checkField(problems, next.meterId, () => readOpening(phone.user, next, entry)),
        employeeId: entry.employeeId ?? employeeIds[0],
        priceInclTax: phone.priceInclTax ?? master.companyOf(branchId).priceInclTax,
        startedBy: 'shift',
        recordedAt: openedAt,
      };
    });
    failOnProblems(problems);
    if (readings.length === 0) fail('pointHasNoMeters');
    const team = [...new Set([...employeeIds, ...readings.map((one) => one.employeeId)])];

    const shift = newRecord(phone, {
      branchId,
      pointId,
      ...period,
      openedAt,
      state: 'open',
      employeeIds: team.map((id) => checkEmployee(id, { master, shift: { branchId } })),
      previousShiftId: lastShiftAt(phone.store, pointId)?.id,
      openings: Object.fromEntries(readings.map(({ meterId, opening }) => [meterId, opening])),
    });
    putAndQueue(phone, tx, 'shifts', shift);
    for (const reading of readings) {
      putAndQueue(phone, tx, 'readings', newRecord(phone, { ...reading, shiftId: shift.id }));
    }
    return shift;
  });
