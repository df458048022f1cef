import sortBy from 'lodash/sortBy.js';
import { sum } from '#core/money.js';
import { covers, isRunning, meteredQty } from '#core/shifts/meters.js';

export const pumped = (reading) => !isRunning(reading) && reading.closing !== reading.opening;

export const holds = (reading, value) => !isRunning(reading) && covers(reading, value);

/** A reading's closing, and those that it had before it was corrected. */
export const closingsOf = ({ closing, edits = [] }) => [
  closing,
  ...edits.map(({ was }) => was.closing),
];

/** One meter's readings by time, but each after the one that it names, whatever its clock said. */
export function inPumpingOrder(readings) {
  const byId = new Map(readings.map((reading) => [reading.id, reading]));
  const turns = new Map();
  function turnOf({ id, previousId, recordedAt }) {
    if (turns.has(id)) return turns.get(id);
    turns.set(id, Date.parse(recordedAt));
    const previous = byId.get(previousId);
    if (previous) turns.set(id, Math.max(turns.get(id), turnOf(previous) + 1));
    return turns.get(id);
  }
  return sortBy(readings, [turnOf, ({ opening }) => Number(opening), isRunning, pumped]);
}

// An explained opening that no earlier stretch reaches is a meter replaced between shifts.
function isNewMeter({ startedBy, opening, openingReason }, earlier) {
  if (startedBy === 'replacement') return true;
  return openingReason && !earlier.some((one) => one.closing === opening || holds(one, opening));
}

/** The stretches around a reading that are of the same physical meter. */
function runAround(reading, stretches) {
  let run = [];
  for (const stretch of stretches) {
    if (isNewMeter(stretch, run)) {
      if (run.includes(reading)) break;
      run = [];
    }
    run.push(stretch);
  }
  return run;
}

/** Whether the first and last of consecutive stretches claim the same litres. */
function endsOverlap(span) {
  const [earlier, later] = [span[0], span.at(-1)];
  if ([earlier, later].some(({ opening, closing }) => opening === closing)) return false;
  // A closing from an earlier shift may still be on its way, and is checked when it comes.
  if (isRunning(earlier)) {
    return earlier.shiftId === later.shiftId && (isRunning(later) || holds(later, earlier.opening));
  }
  // After a full turn the meter shows the same values for other litres.
  const litresOf = (stretches) => sum(stretches.filter(pumped), meteredQty);
  return (
    (holds(earlier, later.opening) && litresOf(span.slice(0, -1)).lt(earlier.maxReading)) ||
    (holds(later, earlier.opening) && litresOf(span).lte(earlier.maxReading))
  );
}

/** The stretch, among a meter's in order, that claims litres which `reading` claims too. */
export function overlapWith(reading, stretches) {
  const run = runAround(reading, stretches);
  const own = run.indexOf(reading);
  return run.find(
    (_, other) =>
      other !== own && endsOverlap(run.slice(Math.min(own, other), Math.max(own, other) + 1)),
  );
}
