import pick from 'lodash/pick.js';
import { decimal, isZero, litres } from '../money.js';
import { isOpen } from '../records/sheet.js';
import { settlementOf } from '../settlement/record.js';
import { isRunning, litresBetween, meteredQty, stretchesOf } from '../shifts/meters.js';
import { salesByMeter } from './saleFacts.js';

const meterOf = (reading) => pick(reading, ['employeeId', 'meterId', 'productId']);

/** Where each reading began and ended. A running one has no end yet. */
export const meterValues = ({ readings }) =>
  readings.map((reading) => ({
    ...meterOf(reading),
    opening: reading.opening,
    firstReadAt: reading.recordedAt,
    ...(!isRunning(reading) && { closing: reading.closing, lastReadAt: reading.recordedAt }),
  }));

/** A meter's row opens at its earliest reading and closes at its latest. */
export function firstAndLast(row, { opening, closing, firstReadAt, lastReadAt }) {
  const isFirst = firstReadAt && !(row.firstReadAt <= firstReadAt);
  const isLast = lastReadAt && !(row.lastReadAt > lastReadAt);
  return { ...(isFirst && { opening, firstReadAt }), ...(isLast && { closing, lastReadAt }) };
}

/** What was pumped against what was sold. The gap between them is unknown until the shift ends. */
export function litresPumpedAndSold(sheet, context) {
  const hasGap = !isOpen(sheet.shift);
  const pumped = sheet.readings
    .filter((reading) => !isRunning(reading))
    .map((reading) => ({
      ...meterOf(reading),
      meteredQty: meteredQty(reading),
      testQty: reading.testQty,
      gapQty: hasGap && decimal(meteredQty(reading)).minus(reading.testQty ?? 0),
    }));
  const sold = salesByMeter(sheet, context).map((fact) => ({
    ...fact,
    gapQty: hasGap && decimal(fact.qty).neg(),
  }));
  return [...pumped, ...sold];
}

/** From a closing to the next opening by the shorter way round the meter, backwards below zero. */
function litresSkipped(closing, { opening, maxReading }) {
  const forward = litresBetween(closing, opening, maxReading);
  return litres(forward.times(2).gt(maxReading) ? forward.minus(maxReading) : forward);
}

/** Each opening that is not the closing before it. A replaced meter skips no litres. */
export const breaks = ({ readings, earlierReadings }) =>
  readings.flatMap((reading) => {
    const stretches = [earlierReadings, readings].flatMap((all) =>
      stretchesOf(all, reading.meterId),
    );
    const lastClosing = stretches[stretches.indexOf(reading) - 1]?.closing;
    if (lastClosing === undefined) return [];
    const isReplaced = reading.startedBy === 'replacement';
    const breakQty = isReplaced ? 0 : litresSkipped(lastClosing, reading);
    if (!isReplaced && isZero(breakQty)) return [];
    const { opening, recordedAt, openingReason: reason } = reading;
    return { ...meterOf(reading), recordedAt, lastClosing, opening, breakQty, isReplaced, reason };
  });

/** The same facts, for only the employees who have been settled. */
export const ofSettled = (factsOf) => (sheet) =>
  factsOf(sheet).filter(({ employeeId }) => settlementOf(sheet, employeeId));
