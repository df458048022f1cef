import { isOpen } from '../../records/sheet.js';
import { directionOf, stretchesOf } from '../../shifts/meters.js';
import { inShiftOrder } from '../outbox.js';
import { needsFix, queueIdOf } from '../queue.js';

/** Some meter opens at the sheet's closing, and none opens behind it. */
function startsWhereItEnded(next, sheet) {
  const steps = next.readings.flatMap(({ meterId }) => {
    const { closing, maxReading } = stretchesOf(sheet.readings, meterId).at(-1) ?? {};
    const [{ opening }] = stretchesOf(next.readings, meterId);
    return closing ? directionOf(closing, opening, maxReading) : [];
  });
  return Math.min(...steps) === 0;
}

/** The sheets that a second shift can be joined to: the first one, and each that followed it. */
export async function hostsFor(store, second, firstId) {
  const hosts = [await store.loadSheet(firstId)];
  const shifts = inShiftOrder(store.shifts().filter(({ pointId }) => pointId === second.pointId));
  const secondLine = new Set([second.id]);
  for (const shift of shifts) if (secondLine.has(shift.previousShiftId)) secondLine.add(shift.id);

  for (const shift of shifts.slice(shifts.findIndex(({ id }) => id === firstId) + 1)) {
    const last = hosts.at(-1);
    const item = store.queueItem(queueIdOf('shifts', shift.id));
    if (isOpen(last.shift)) break;
    if (secondLine.has(shift.id) || (item && needsFix(item))) continue;
    const sheet = await store.loadSheet(shift.id);
    const follows = shift.previousShiftId
      ? shift.previousShiftId === last.shift.id
      : startsWhereItEnded(sheet, last);
    if (follows) hosts.push(sheet);
  }
  return hosts;
}
