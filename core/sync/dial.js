import { decimal } from '../money.js';
import { isRunning, litresBetween, meteredQty } from '../shifts/meters.js';

/** On a dial that runs through zero, the shorter way round tells which value came later. */
export const isPast = (value, mark, { maxReading }) =>
  litresBetween(mark, value, maxReading).lt(litresBetween(value, mark, maxReading));

export const holdsTest = (reading, testQty) =>
  isRunning(reading) || decimal(testQty).lte(meteredQty(reading));
