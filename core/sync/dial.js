import { decimal } from '../money.js';
import { directionOf, isRunning, meteredQty } from '../shifts/meters.js';

/** On a dial that runs through zero, the shorter way round tells which value came later. */
export const isPast = (value, mark, { maxReading }) => directionOf(mark, value, maxReading) > 0;

export const holdsTest = (reading, testQty) =>
  isRunning(reading) || decimal(testQty).lte(meteredQty(reading));
