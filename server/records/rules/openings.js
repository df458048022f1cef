import takeWhile from 'lodash/takeWhile.js';
import { checkField, fail } from '#core/errors.js';
import { revise } from '#core/records/revisions.js';
import { carryClosing } from '#core/shifts/carry.js';
import { checkClosing, directionOf, isRunning } from '#core/shifts/meters.js';
import { closingsOf, holds, pumped } from './stretches.js';

/** The reading that one names as before it or, if it names none, the one before it in order. */
export function previousOf(reading, stretches) {
  const earlier = takeWhile(stretches, ({ id }) => id !== reading.id);
  if (!reading.previousId) return earlier.at(-1);
  // Whoever opened the next shift may not have known of a handover in the last one.
  const goesOn = (last, next) =>
    last &&
    next.previousId === last.id &&
    next.shiftId === last.shiftId &&
    next.shiftId !== reading.shiftId;
  return earlier.reduce(
    (last, next) => (goesOn(last, next) ? next : last),
    earlier.find(({ id }) => id === reading.previousId),
  );
}

function fitsClosing(moved, reading, { branch }) {
  if (!pumped(moved)) return true;
  const movesOn = directionOf(reading.opening, moved.opening, reading.maxReading) > 0;
  const problems = {};
  checkField(problems, 'closing', () => checkClosing(moved, branch));
  return !problems.closing && (!movesOn || holds(reading, moved.opening));
}

/** A reading revised to open where `previous` closed, in the name of whoever corrected that. */
function openedAfter(previous, reading, context) {
  const [carried] = carryClosing({ ...previous, closing: reading.opening }, previous.closing, [
    { ...reading, previousId: previous.id },
  ]);
  if (!carried) return reading;
  const correction = previous.edits?.findLast(({ changed }) => changed.includes('closing'));
  const moved = revise(reading, carried.changes, correction ?? context.stamp);
  return fitsClosing(moved, reading, context) ? moved : undefined;
}

/** An arriving reading, with its opening moved if the closing that it copied no longer stands. */
export function followPrevious(reading, stretches, context) {
  const previous = previousOf(reading, stretches);
  if (!previous || isRunning(previous) || reading.openingReason) return reading;
  // A handover from a closing that was never stored is in dispute, and is left to a supervisor.
  const isBound = reading.previousId && (context.stored || reading.startedBy === 'shift');
  if (!isBound && !closingsOf(previous).includes(reading.opening)) return reading;
  return openedAfter(previous, reading, context) ?? reading;
}

/** The stored readings that move because `reading` no longer closes at `formerClosing`. */
export function carryForward(reading, formerClosing, stretches, context) {
  if (reading.closing === formerClosing) return [];
  // Moved back from where another stretch ends, it would claim that one's litres too.
  const endsAt = (value) =>
    stretches.some((one) => one.id !== reading.id && pumped(one) && one.closing === value);
  const copiedIt = ({ opening, previousId, openingReason }) =>
    opening === formerClosing || (previousId && !openingReason && !endsAt(opening));
  const later = stretches.slice(stretches.findIndex(({ id }) => id === reading.id) + 1);
  return later
    .filter((next) => previousOf(next, stretches)?.id === reading.id && copiedIt(next))
    .flatMap((next) => {
      const moved = openedAfter(reading, next, context) ?? fail('passesNextClosing');
      return moved === next
        ? []
        : [moved, ...carryForward(moved, next.closing, stretches, context)];
    });
}
