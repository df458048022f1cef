import min from 'lodash/min.js';
import uniq from 'lodash/uniq.js';
import { derivedId } from '../../records/ids.js';
import { isRunning, stretchesOf } from '../../shifts/meters.js';
import { timestamp } from '../../time.js';
import { isPast } from '../dial.js';

const leadingIdOf = ({ id }) => derivedId('leading', id);

function leadUpTo(first, own) {
  const before = own.filter(({ opening }) => isPast(first.opening, opening, first));
  return before.map((reading, index) => {
    const isCut = isRunning(reading) || isPast(reading.closing, first.opening, first);
    const latest = timestamp(Date.parse(first.recordedAt) - before.length + index);
    return {
      ...reading,
      id: leadingIdOf(reading),
      shiftId: first.shiftId,
      previousId: index > 0 ? leadingIdOf(before[index - 1]) : reading.previousId,
      closing: isCut ? first.opening : reading.closing,
      recordedAt: min([reading.recordedAt, latest]),
      closedAt: min([reading.closedAt, first.recordedAt]),
    };
  });
}

/** A host's first reading can be waiting for one of the second's, but its shift has the opening. */
function awaitedFirst({ shift }, second, [reading]) {
  const opening = shift.openings?.[reading.meterId];
  const isNext = [second.shift.id, second.shift.previousShiftId].includes(shift.previousShiftId);
  if (!opening || !isNext) return undefined;
  return { ...reading, opening, shiftId: shift.id, recordedAt: shift.openedAt };
}

/** Readings for the litres that only the second shift has, because the host opened further on. */
export const leadingReadings = (second, host) =>
  uniq(second.readings.map(({ meterId }) => meterId)).flatMap((meterId) => {
    const own = stretchesOf(second.readings, meterId);
    const [first = awaitedFirst(host, second, own)] = stretchesOf(host.readings, meterId);
    // A host that follows any other reading has a third shift's litres in front of it.
    const isNext = [own[0].previousId, ...own.map(({ id }) => id)].includes(first?.previousId);
    return first && isNext ? leadUpTo(first, own) : [];
  });
