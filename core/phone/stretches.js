import pick from 'lodash/pick.js';
import { checkField, fail } from '../errors.js';
import { PRICE_PLACES } from '../money.js';
import { parseNumber } from '../numbers.js';
import { derivedId } from '../records/ids.js';
import { tariffOf } from '../sales/pricing.js';
import { checkEmployee } from '../shifts/checks.js';
import { parseMeterValue } from '../shifts/closing.js';
import { isRunning } from '../shifts/meters.js';
import { parseReason } from '../text.js';
import { endReadings } from './closeShift.js';
import { newRecord, putAndQueue } from './phone.js';
import { chosenReading, findIn, requireOpenShift, workOnShift } from './shiftWork.js';

const CARRIED_ON = ['shiftId', 'meterId', 'productId', 'employeeId', 'maxReading', 'listPrice'];

/** Ends each reading at its typed closing and starts the next, with `changes`, from there. */
function startNext(phone, work, { readings, closings, changes, problems }) {
  requireOpenShift(work.shift);
  if (!readings.every(isRunning)) fail('readingAlreadyClosed');
  return endReadings(phone, work, readings, closings, problems).map((ended) => {
    const next = newRecord(phone, {
      // Derived, so that two phones that end the same reading cannot start two after it.
      id: derivedId('reading after', ended.id),
      ...pick(ended, CARRIED_ON),
      ...tariffOf(ended),
      opening: ended.closing,
      previousId: ended.id,
      recordedAt: ended.closedAt,
      ...changes,
    });
    return putAndQueue(phone, work.tx, 'readings', next);
  });
}

export const handOverMeters = (phone, shiftId, { readingIds, employeeId, closings }) =>
  workOnShift(phone, { shiftId, duty: 'supervise' }, (work) => {
    const readings = readingIds.map((id) => findIn(work.sheet.readings, id));
    const problems = {};
    checkField(problems, 'readingIds', () => readings.length > 0 || fail('meterRequired'));
    checkField(problems, 'employeeId', () => {
      checkEmployee(employeeId ?? fail('required'), work);
      if (readings.some((reading) => reading.employeeId === employeeId)) fail('sameEmployee');
    });
    const changes = { startedBy: 'handover', employeeId };
    return startNext(phone, work, { readings, closings, changes, problems });
  });

const readingsSelling = (sheet, productId) =>
  sheet.readings.filter((reading) => isRunning(reading) && reading.productId === productId);

/** The products whose price in the master data has changed under a running reading. */
export const productsRepriced = (sheet, master) =>
  master
    .list('products')
    .filter(({ id, price }) =>
      readingsSelling(sheet, id).some((one) => one.unitPrice !== price && one.listPrice !== price),
    );

/** A new price takes a reading of every meter that sells the product. */
export const changePrice = (phone, shiftId, { productId, price, closings }) =>
  workOnShift(phone, { shiftId, duty: 'supervise' }, (work) => {
    const readings = readingsSelling(work.sheet, productId);
    const problems = {};
    const unitPrice = checkField(problems, 'price', () => {
      const typed = parseNumber(price, { places: PRICE_PLACES, positive: true });
      return readings.every((reading) => reading.unitPrice === typed) ? fail('samePrice') : typed;
    });
    const listed = work.master.need('products', productId).price;
    const listPrice = unitPrice === listed ? undefined : listed;
    const changes = { startedBy: 'price', unitPrice, listPrice };
    return startNext(phone, work, { readings, closings, changes, problems });
  });

export const replaceMeter = (phone, shiftId, { readingId, opening, reason, closings }) =>
  workOnShift(phone, { shiftId, duty: 'supervise' }, (work) => {
    const reading = chosenReading(work.sheet, readingId);
    const problems = {};
    const changes = {
      startedBy: 'replacement',
      opening: checkField(problems, 'opening', () => parseMeterValue(opening, reading.maxReading)),
      openingReason: checkField(problems, 'reason', () => parseReason(reason)),
    };
    return startNext(phone, work, { readings: [reading], closings, changes, problems });
  });
