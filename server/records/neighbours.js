import { addDays } from '#core/time.js';
import { whereAmong } from './table.js';

const NEARBY_DAYS = 2;

/**
 * The stored shifts that a shift or its `readings` could follow, precede or collide with. Dates
 * find most. Links and the meters' last closings find those from a phone whose clock was wrong.
 */
export async function neighbourShiftIds(trx, master, shift, readings) {
  const { pointId, previousShiftId } = shift;
  const records = trx.selectFrom('records').select('shiftId');
  const here = records.where('pointId', '=', pointId);
  const shifts = here.where('entity', '=', 'shifts');
  const links = [previousShiftId, ...readings.map(({ previousId }) => previousId)];
  const lastReadingIds = master.list('meters', { pointId }).map((meter) => meter.lastReadingId);

  const found = [
    await here.where('liveState', '=', 'open').execute(),
    await shifts
      .where('businessDate', '>=', addDays(shift.openedAt, -NEARBY_DAYS))
      .where('businessDate', '<=', addDays(shift.openedAt, NEARBY_DAYS))
      .execute(),
    await whereAmong(records, 'id', [...links, ...lastReadingIds]),
    await whereAmong(records, 'followsId', [...links, shift.id, ...readings.map(({ id }) => id)]),
    // A shift that names none before it takes itself for the point's first.
    previousShiftId ? [] : await shifts.orderBy('businessDate').orderBy('at').limit(1).execute(),
  ];
  return found.flat().map(({ shiftId }) => shiftId);
}
