import { checkField, fail } from '../errors.js';
import { LITRE_PLACES, plain } from '../money.js';
import { parseNumber } from '../numbers.js';
import { parseNote } from '../text.js';
import { checkClosing, checkMeterValue, meteredQty, rolledOver } from './meters.js';

export const parseMeterValue = (text, maxReading) =>
  checkMeterValue(parseNumber(text, { places: LITRE_PLACES }), maxReading);

/**
 * Reviews a typed closing: `{ closing, reason, rolloverConfirmed }`.
 * Gives `{ closing, closingReason, qty }` as far as they can be read, and any `problem`.
 */
export function reviewClosing(reading, entry = {}, branch) {
  const problems = {};
  const review = {};
  checkField(problems, 'closing', () => {
    review.closing = parseMeterValue(entry.closing, reading.maxReading);
    review.closingReason = parseNote(entry.reason);
    const closed = { ...reading, ...review };
    review.qty = meteredQty(closed);
    checkClosing(closed, branch);
    if (rolledOver(closed) && !entry.rolloverConfirmed) {
      fail('confirmRollover', { qty: plain(review.qty), opening: plain(reading.opening) });
    }
  });
  return { ...review, problem: problems.closing };
}
