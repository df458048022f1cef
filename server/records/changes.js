import sortBy from 'lodash/sortBy.js';
import { addDays, businessDate } from '#core/time.js';
import { currentMaster } from '../master/current.js';
import { lastPosition, recordIn, sifting, whereAmong } from './table.js';

const RECENT_DAYS = 3;

/** Where the feed stands. A record takes a new position each time that it changes. */
export const headPosition = async (db) => String(await lastPosition(db, 'records'));

/** A page of the records changed after a position, in commit order. No `branchIds` means all. */
export async function changesAfter(db, { branchIds, after, limit }) {
  const head = await headPosition(db);
  if (head === after || branchIds?.length === 0)
    return { entries: [], position: head, more: false };
  const rows = await db
    .selectFrom('records')
    .select(['entity', 'position', 'body'])
    .where('position', '>', Number(after))
    .where('position', '<=', Number(head))
    .$if(Boolean(branchIds), (all) => all.where(sifting('branchId', 'in', branchIds)))
    .orderBy('position')
    .limit(limit + 1)
    .execute();
  const page = rows.slice(0, limit);
  const more = rows.length > limit;
  return {
    entries: page.map((row) => ({ entity: row.entity, record: recordIn(row) })),
    position: more ? String(page.at(-1).position) : head,
    more,
  };
}

/** What a new phone starts from: shifts not yet closed, recent ones, and each point's last. */
export async function startingShiftIds(db, { branchIds, now }) {
  const master = await currentMaster(db);
  const points = master.tables.points.filter(
    ({ branchId }) => branchIds?.includes(branchId) ?? true,
  );
  const records = db.selectFrom('records').select(['shiftId', 'at']);
  const found = [];
  for (const { id: pointId, branchId } of points) {
    const today = businessDate(now(), master.need('branches', branchId).timeZone);
    const ofBranch = records.where(sifting('branchId', '=', branchId));
    const here = ofBranch.where('pointId', '=', pointId);
    const shifts = here.where('entity', '=', 'shifts');
    const lastReadingIds = master.list('meters', { pointId }).map((meter) => meter.lastReadingId);
    found.push(
      await here.where('landmark', 'in', ['open', 'closing']).execute(),
      await shifts.where('businessDate', '>=', addDays(today, -RECENT_DAYS)).execute(),
      await shifts.orderBy('businessDate', 'desc').orderBy('at', 'desc').limit(1).execute(),
      // The last by the meters is another shift where a phone's clock was wrong.
      await whereAmong(ofBranch, 'id', lastReadingIds),
    );
  }
  return [...new Set(sortBy(found.flat(), 'at').map(({ shiftId }) => shiftId))];
}
