import dropWhile from 'lodash/dropWhile.js';
import max from 'lodash/max.js';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import { derivedId } from '../../records/ids.js';
import { isOpen, isSold } from '../../records/sheet.js';
import { covers, isRunning, stretchesOf } from '../../shifts/meters.js';
import { timestamp } from '../../time.js';
import { isPast } from '../dial.js';

// Derived, so that every phone that holds the second shift makes the same records of it.
export const joinedIdOf = (...parts) => derivedId('joined', ...parts);

const isReplacement = ({ startedBy }) => startedBy === 'replacement';

/** For one meter: the second's `own` readings, the hosts' last one, and those `beyond` its mark. */
function compareMeter(meterId, second, hosts) {
  const own = stretchesOf(second.readings, meterId);
  const claimed = hosts.flatMap(({ readings }) => stretchesOf(readings, meterId));
  const tip = claimed.at(-1);
  const mark = tip?.closing ?? tip?.opening;
  const isNewMeter = (reading) => isReplacement(reading) && !claimed.some(isReplacement);
  const isClaimed = (reading) =>
    tip && !isRunning(reading) && !isPast(reading.closing, mark, reading) && !isNewMeter(reading);
  return { own, claimed, tip, mark, isNewMeter, beyond: dropWhile(own, isClaimed) };
}

// Two phones' clocks disagree, and a meter's readings are ordered by their times.
function endingAfterStart(reading) {
  const soonest = timestamp(Date.parse(reading.recordedAt) + 1);
  return isRunning(reading) ? reading : { ...reading, closedAt: max([reading.closedAt, soonest]) };
}

/** Copies of the second's readings, each starting where the one before it ended. */
function lineAfter(tip, readings, { isNewMeter }, startedBy) {
  const line = [];
  for (const reading of readings) {
    const previous = line.at(-1) ?? tip;
    const copy = {
      ...reading,
      id: joinedIdOf(reading.id, previous?.id, startedBy),
      sourceId: reading.id,
    };
    if (previous) {
      copy.previousId = previous.id;
      copy.recordedAt = max([reading.recordedAt, endingAfterStart(previous).closedAt]);
    }
    if (tip && previous === tip && !isNewMeter(reading)) {
      Object.assign(copy, { opening: tip.closing, startedBy: startedBy ?? reading.startedBy });
    }
    line.push(endingAfterStart(copy));
  }
  return line;
}

/** The second ran on after the hosts had ended: what is left of it is a shift of its own. */
const planSequel = (meters) => ({
  place: 'sequel',
  added: meters.flatMap((meter) => {
    const { own, tip, mark, beyond } = meter;
    const idle = { ...own.at(-1), closing: mark };
    return lineAfter(tip, beyond.length > 0 ? beyond : [idle], meter, 'shift');
  }),
});

/** It was the host that opened late, at stale readings: the second's readings go in front. */
function planPrelude(meters) {
  const lines = meters.map((meter) => lineAfter(undefined, meter.own, meter));
  const revised = meters.map(({ claimed: [reading] }, index) => {
    const { id, closing } = lines[index].at(-1);
    return { reading, changes: { opening: closing, previousId: id, startedBy: 'handover' } };
  });
  return { place: 'first', added: lines.flat(), revised };
}

const isHostAhead = ({ own, tip, mark }) =>
  tip && !isRunning(own.at(-1)) && isPast(mark, own.at(-1).closing, tip);

/** They ran side by side: the last host takes the readings that the second took beyond its own. */
function planOverlap(meters) {
  const plan = { place: 'last', added: [], ended: [] };
  for (const meter of meters) {
    const { own, tip, beyond } = meter;
    const [ending = own.at(-1), ...rest] = beyond;
    if (!tip || !isRunning(tip)) {
      const closed = beyond.filter((reading) => !isRunning(reading));
      plan.added.push(...lineAfter(tip, closed, meter, 'handover'));
    } else if (!isRunning(ending) && (beyond.length > 0 || !isHostAhead(meter))) {
      const closing = pick(ending, ['closing', 'closedAt', 'closingReason']);
      const ended = endingAfterStart({ ...tip, ...closing });
      plan.ended.push(ended);
      plan.added.push(...lineAfter(ended, rest, meter));
    }
  }
  return plan;
}

const soldAfter = (sheet, instant) =>
  sheet.invoices.some((invoice) => isSold(invoice) && invoice.createdAt > instant);

function fitsInFront({ own, claimed: [first] }) {
  const { closing } = own.at(-1);
  if (!first || closing === undefined || first.opening !== own[0].opening) return false;
  return isRunning(first) || covers(first, closing) || first.closing === closing;
}

/**
 * The second shift keeps only the litres that no host claims. Their `place` is the `first` or the
 * `last` host, or a `sequel` to it. Gives the readings `added` there, and the host's that are
 * `ended` or `revised`.
 */
export function planLitres(second, hosts) {
  const { shift } = second;
  const last = hosts.at(-1);
  const meterIds = uniq(second.readings.map(({ meterId }) => meterId));
  const meters = meterIds.map((meterId) => compareMeter(meterId, second, hosts));

  const hasPumped = second.readings.some(({ opening, closing }) => opening !== closing);
  if (shift.closedAt <= hosts[0].shift.openedAt && hasPumped && meters.every(fitsInFront)) {
    return planPrelude(meters);
  }
  if (!isOpen(last.shift)) {
    const { closedAt } = last.shift;
    const ranOn = shift.openedAt >= closedAt || (isOpen(shift) && soldAfter(second, closedAt));
    const isRead = meters.every(({ tip }) => !tip || !isRunning(tip));
    return ranOn && isRead ? planSequel(meters) : planOverlap(meters);
  }
  if (isOpen(shift)) return planOverlap(meters);

  // A host that ran on after the second had ended will cover all its litres with its own closing.
  const hostRanOn =
    last.shift.openedAt >= shift.closedAt ||
    soldAfter(last, shift.closedAt) ||
    meters.some(isHostAhead);
  return hostRanOn ? { place: 'last' } : { ...planOverlap(meters), closesHost: true };
}

/** The id that one of the second's readings has after the join, if it lives on. */
export const copyIdIn = ({ added = [] }, readingId) =>
  added.find(({ sourceId }) => sourceId === readingId)?.id;
