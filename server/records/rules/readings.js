import isEqual from 'lodash/isEqual.js';
import reject from 'lodash/reject.js';
import unionBy from 'lodash/unionBy.js';
import { fail } from '#core/errors.js';
import { plain } from '#core/money.js';
import { revise } from '#core/records/revisions.js';
import { may } from '#core/roles.js';
import { checkCompanyRow } from '#core/shifts/checks.js';
import { checkClosing, isRunning } from '#core/shifts/meters.js';
import { flagged } from './flags.js';
import { carryForward, followPrevious, previousOf } from './openings.js';
import { inPumpingOrder, overlapWith, pumped } from './stretches.js';

/** A meter's readings on the desk, in order, with `changed` in place of their stored copies. */
export function stretchesOn(desk, pointId, meterId, changed = []) {
  const held = desk.sheetsAt(pointId).flatMap(({ readings }) => readings);
  const own = held.filter((reading) => reading.meterId === meterId);
  return inPumpingOrder(unionBy(changed, own, 'id'));
}

/** A closing can meet a stored copy whose opening or test litres its phone had not seen. */
function withFittingClosing(reading, { sent, branch, stamp }) {
  if (isRunning(reading)) return reading;
  const stoodIdle = sent.opening === sent.closing && sent.closing === reading.closing;
  const fitted =
    stoodIdle && pumped(reading) ? revise(reading, { closing: reading.opening }, stamp) : reading;
  checkClosing(fitted, branch);
  return fitted;
}

function awaitPreviousClosing(reading, stretches) {
  if (!reading.previousId || previousOf(reading, stretches)?.closing) return;
  fail('awaitingRecord', { entity: 'readings', id: reading.previousId });
}

function requirePrefilled(reading, stretches, meter) {
  const last = previousOf(reading, stretches)?.closing ?? meter.lastReading;
  if ([last, meter.lastReading].includes(reading.opening)) return;
  awaitPreviousClosing(reading, stretches);
  fail('openingNotPrefilled', { last: plain(last) });
}

function requireOwnLitres(reading, stretches, desk) {
  // One that a closed shift left running from this opening holds no litres until it closes.
  const wasLeftRunning = (one) =>
    isRunning(one) &&
    one.opening === reading.opening &&
    one.shiftId !== reading.shiftId &&
    desk.sheet(one.shiftId).shift.state === 'closed';
  const other = overlapWith(reading, reject(stretches, wasLeftRunning));
  if (!other) return;
  // A reading that is not here may have gone in a join, and would be awaited for ever.
  if (previousOf(reading, stretches)) awaitPreviousClosing(reading, stretches);
  const { id: readingId, shiftId, opening } = other;
  fail('readingsOverlap', { readingId, shiftId, opening: plain(opening) });
}

function withFlags(reading, stretches, { desk, master }) {
  const meter = master.need('meters', reading.meterId);
  const had = (flag) => reading.flags?.includes(flag);
  const isNew = !desk.find(reading.id);
  const before = stretches[stretches.indexOf(reading) - 1];
  const isFirst = isNew && !before && !meter.lastReadingId;
  const last = isFirst ? meter.lastReading : before?.closing;
  const differs = last ? last !== reading.opening : had('openingDiffers');
  const { price } = master.need('products', reading.productId);
  return flagged(reading, [
    differs && 'openingDiffers',
    (isNew ? reading.unitPrice !== price : had('oldPrice')) && 'oldPrice',
  ]);
}

/** Fits a reading in among its meter's others. Gives it first, then those that it changes. */
export function admitReading(merged, context) {
  const { desk, master, shift, stored, user } = context;
  checkCompanyRow('products', merged.productId, context);
  const meter = master.need('meters', merged.meterId);
  const stretchesWith = (...changed) => stretchesOn(desk, shift.pointId, meter.id, changed);

  const closed = withFittingClosing(merged, context);
  const asSent = stretchesWith(closed);
  const reading = followPrevious(closed, asSent, context);
  const moved = [reading, ...carryForward(reading, stored?.closing, asSent, context)];
  const stretches = stretchesWith(...moved);

  if (reading.opening !== stored?.opening || reading.closing !== stored.closing) {
    requireOwnLitres(reading, stretches, desk);
  }
  if (!may(user, 'supervise')) requirePrefilled(reading, stretches, meter);

  const reflag = (one) => withFlags(one, stretches, context);
  const next = stretches[stretches.indexOf(moved.at(-1)) + 1];
  const reflagged = next && !isEqual(reflag(next), next) ? [next] : [];
  return unionBy(moved, reflagged, 'id').map(reflag);
}
