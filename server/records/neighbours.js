import { addDays } from '#core/time.js';
import { whereAmong } from './table.js';

const NEARBY_DAYS = 2;
const NEW_OPENINGS = 10;

const first = (query, direction = 'asc') =>
  query.orderBy('businessDate', direction).orderBy('at', direction).limit(1);

function byDate(here, { openedAt, openings, previousShiftId }) {
  const shifts = here.where('entity', '=', 'shifts');
  const [from, to] = [addDays(openedAt, -NEARBY_DAYS), addDays(openedAt, NEARBY_DAYS)];
  return [
    shifts.where('businessDate', '>=', from).where('businessDate', '<=', to),
    first(shifts.where('businessDate', '<', from), 'desc'),
    first(shifts.where('businessDate', '>', to)),
    // A phone's shift that names none before it takes itself for the point's first.
    ...(openings && !previousShiftId ? [first(shifts)] : []),
  ];
}

// A corrected closing carries on for as long as its meter stood idle.
const byOpening = (here, { openedAt }, closing) =>
  here
    .where('entity', '=', 'readings')
    .where('businessDate', '>=', addDays(openedAt, NEARBY_DAYS))
    .where('body', 'like', `%"opening":"${closing}"%`);

/**
 * The stored shifts that a shift or its `readings` could follow, precede or collide with. Dates
 * find most. Links and the meters' last closings find those from a phone whose clock was wrong.
 */
export async function neighbourShiftIds(trx, { master, desk }, shift, readings) {
  const { pointId, previousShiftId } = shift;
  const records = trx.selectFrom('records').select('shiftId');
  const here = records.where('pointId', '=', pointId);
  const links = [previousShiftId, ...readings.map(({ previousId }) => previousId)];
  const lastReadingIds = master.list('meters', { pointId }).map((meter) => meter.lastReadingId);
  const correctedClosings = readings.flatMap(({ id, closing }) => {
    const stored = desk.find(id)?.record.closing;
    return stored && closing && stored !== closing ? stored : [];
  });

  const found = [
    await whereAmong(records, 'id', [...links, ...lastReadingIds]),
    await whereAmong(records, 'followsId', [...links, shift.id, ...readings.map(({ id }) => id)]),
  ];
  const queries = [
    here.where('landmark', '=', 'open'),
    here.where('landmark', '=', 'newOpening').orderBy('at', 'desc').limit(NEW_OPENINGS),
    ...byDate(here, shift),
    ...correctedClosings.map((closing) => byOpening(here, shift, closing)),
  ];
  for (const query of queries) found.push(await query.execute());
  return found.flat().map(({ shiftId }) => shiftId);
}
