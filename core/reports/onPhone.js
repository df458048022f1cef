import { masterOf } from '../phone/phone.js';
import { MAX_SHIFTS_LEFT_OUT, reportFor, startReport } from './fold.js';
import { coversShift, scopeOf } from './scope.js';

/** The shifts that the phone holds, oldest first, each with the id of the one before at its point. */
function shiftsInOrder(store) {
  const lastAt = new Map();
  return [...store.shifts()].reverse().map((shift) => {
    const earlierId = lastAt.get(shift.pointId);
    lastAt.set(shift.pointId, shift.id);
    return { shift, earlierId };
  });
}

async function addShifts(report, store, shifts, { followsMeters, onProgress, signal }) {
  const lastAt = new Map();
  async function readingsBefore({ pointId }, earlierId) {
    if (!followsMeters || !earlierId) return [];
    const last = lastAt.get(pointId);
    return (last?.id === earlierId ? last : await store.readSheet(earlierId)).readings;
  }
  for (const [done, { shift, earlierId }] of shifts.entries()) {
    await onProgress?.({ done, total: shifts.length });
    if (signal?.aborted) throw new Error('The report is no longer wanted.');
    const sheet = await store.readSheet(shift.id);
    // It may have been joined to another shift since the list was made.
    if (!sheet) continue;
    report.addSheet({ ...sheet, earlierReadings: await readingsBefore(shift, earlierId) });
    lastAt.set(shift.pointId, { id: shift.id, readings: sheet.readings });
  }
}

async function serverPart(api, { subject, type, ...filters }, leftOut) {
  if (!api || leftOut.length > MAX_SHIFTS_LEFT_OUT) return undefined;
  const exceptShiftIds = leftOut.map(({ shift }) => shift.id).join();
  try {
    return await api.get(`/reports/${subject}/${type}`, { ...filters, exceptShiftIds });
  } catch (error) {
    if (error.code === 'unreachable') return undefined;
    throw error;
  }
}

/**
 * A report, with its `coverage`. Given an `api`, the `server` adds up every shift but those with
 * records that are still to leave this phone, which adds them itself (`both`). Otherwise the
 * `phone` adds up all that it holds. `onProgress` is awaited before each shift, and `signal` ends the work.
 */
export async function reportOnPhone({ store, user }, query, { api, ...pacing } = {}) {
  const master = masterOf(store);
  const scope = scopeOf(user, query, master);
  const shifts = shiftsInOrder(store).filter(({ shift }) => coversShift(scope, shift));
  const queuedIds = new Set(store.queue().map(({ shiftId }) => shiftId));
  const unsynced = shifts.filter(({ shift }) => queuedIds.has(shift.id));

  const fromServer = await serverPart(api, query, unsynced);
  if (fromServer && unsynced.length === 0) return { ...fromServer, coverage: 'server' };
  const report = startReport(query, master);
  const { followsMeters } = reportFor(query);
  await addShifts(report, store, fromServer ? unsynced : shifts, { followsMeters, ...pacing });
  if (fromServer) report.addResult(fromServer);
  return { ...report.result(), coverage: fromServer ? 'both' : 'phone' };
}
