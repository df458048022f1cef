import { setImmediate } from 'node:timers/promises';
import { fail } from '#core/errors.js';
import { reportFor, startReport } from '#core/reports/fold.js';
import { scopeOf } from '#core/reports/scope.js';
import { currentMaster } from '../master/current.js';
import { eachSheet } from '../records/sheets.js';
import { recordIn } from '../records/table.js';

async function branchOfShift(db, id) {
  const shift = await db
    .selectFrom('records')
    .select('branchId')
    .where((eb) => eb.and({ id, entity: 'shifts' }))
    .executeTakeFirst();
  return shift?.branchId;
}

async function readingsBefore(db, { pointId, businessDate, openedAt }) {
  const earlierShift = db
    .selectFrom('records')
    .select('id')
    .where((eb) => eb.and({ pointId, entity: 'shifts' }))
    .where('businessDate', '<=', businessDate)
    .where('at', '<', Date.parse(openedAt))
    .orderBy('businessDate', 'desc')
    .orderBy('at', 'desc')
    .limit(1);
  const rows = await db
    .selectFrom('records')
    .select('body')
    .where('shiftId', '=', earlierShift)
    .where('entity', '=', 'readings')
    .execute();
  return rows.map(recordIn);
}

export async function reportOnServer(db, user, query) {
  const master = await currentMaster(db);
  const branchId = query.branchId ?? (query.shiftId && (await branchOfShift(db, query.shiftId)));
  if (query.shiftId && !branchId && !query.companyId) fail('notFound');
  const scope = scopeOf(user, { ...query, branchId }, master);
  const report = startReport(scope, master);
  const { followsMeters } = reportFor(query);
  for await (const sheet of eachSheet(db, scope)) {
    if (query.exceptShiftIds?.includes(sheet.shift.id)) continue;
    const earlierReadings = followsMeters ? await readingsBefore(db, sheet.shift) : [];
    report.addSheet({ ...sheet, earlierReadings });
    // SQLite answers at once, so without this a long report would hold up every phone.
    await setImmediate();
  }
  return report.result();
}
