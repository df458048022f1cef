import groupBy from 'lodash/groupBy.js';
import { isRunning } from '#core/shifts/meters.js';
import { stretchesOn } from './rules/readings.js';

/** The master rows of the meters whose last closing is among the desk's changes. */
export function metersMovedOn(desk, master) {
  const closings = desk
    .changes()
    .filter(({ entity, record }) => entity === 'readings' && !isRunning(record))
    .map(({ record }) => record);

  return Object.entries(groupBy(closings, 'meterId')).flatMap(([meterId, changed]) => {
    const meter = master.need('meters', meterId);
    const closed = stretchesOn(desk, meter.pointId, meterId).filter((one) => !isRunning(one));
    const followed = new Set(closed.map(({ previousId }) => previousId));
    const last = closed.findLast(
      (one) => !followed.has(one.id) && (changed.includes(one) || one.id === meter.lastReadingId),
    );
    if (!changed.includes(last)) return [];
    const { id: lastReadingId, closing: lastReading, recordedAt: lastReadingAt } = last;
    return { ...meter, lastReading, lastReadingId, lastReadingAt };
  });
}
