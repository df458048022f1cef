import sortBy from 'lodash/sortBy.js';
import { fail } from '../errors.js';
import { decimal, litres, plain } from '../money.js';

export const isRunning = (reading) => reading.closing === undefined;

export const rolledOver = ({ opening, closing }) => decimal(closing).lt(opening);

/** The litres that a meter runs from one value to another, through zero if need be. */
export function litresBetween(from, to, maxReading) {
  const run = decimal(to).minus(from);
  return run.lt(0) ? run.plus(maxReading) : run;
}

/** 1 if the short way from one meter value to another is forward, -1 if it is back, else 0. */
export const directionOf = (from, to, maxReading) =>
  litresBetween(to, from, maxReading).cmp(litresBetween(from, to, maxReading));

/** What a closed reading metered, test litres included. */
export const meteredQty = ({ opening, closing, maxReading }) =>
  litres(litresBetween(opening, closing, maxReading));

/** Whether a meter's value lies within a closed reading: at its opening or before its closing. */
export const covers = (reading, value) =>
  litresBetween(reading.opening, value, reading.maxReading).lt(meteredQty(reading));

/** One meter's readings, oldest first. */
export const stretchesOf = (readings, meterId) =>
  sortBy(
    readings.filter((reading) => reading.meterId === meterId),
    ['recordedAt', 'id'],
  );

/** Readings as the meters stand in the master data, and each meter's oldest first. */
export function inMeterOrder(readings, master) {
  const placeOf = ({ meterId }) => master.tables.meters.indexOf(master.get('meters', meterId));
  return sortBy(readings, [placeOf, 'recordedAt']);
}

export const meterIdsOf = (readings, master) => [
  ...new Set(inMeterOrder(readings, master).map(({ meterId }) => meterId)),
];

export function checkMeterValue(value, maxReading) {
  if (decimal(value).gt(maxReading)) fail('aboveMeterMaximum', { max: plain(maxReading) });
  return value;
}

/** Refuses a closing that the meter cannot show, or a likely typo that has no reason. */
export function checkClosing(reading, { readingLimit }) {
  const { opening, closing, maxReading, testQty = 0, closingReason } = reading;
  checkMeterValue(closing, maxReading);
  const qty = meteredQty(reading);
  if (decimal(qty).gt(readingLimit) && !closingReason) {
    const params = { qty: plain(qty), opening: plain(opening), limit: plain(readingLimit) };
    fail(rolledOver(reading) ? 'closingBelowOpening' : 'implausibleReading', params);
  }
  if (decimal(testQty).gt(qty)) fail('testAboveMetered', { testQty: plain(testQty) });
}
