import { masterOf } from '../phone/phone.js';
import { MAX_PAGE_ROWS, MAX_SHIFTS_LEFT_OUT, reportFor, startReport } from './fold.js';
import { partsOf } from './periods.js';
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

async function stepThrough(items, { onProgress, signal }, step) {
  for (const [done, item] of items.entries()) {
    await onProgress?.({ done, total: items.length });
    if (signal?.aborted) throw new Error('The report is no longer wanted.');
    await step(item);
  }
}

function shiftAdder(report, store, { followsMeters }) {
  const lastAt = new Map();
  async function readingsBefore({ pointId }, earlierId) {
    if (!followsMeters) return [];
    const last = lastAt.get(pointId);
    return (last?.id === earlierId ? last : await store.readSheet(earlierId))?.readings ?? [];
  }
  return async ({ shift, earlierId }) => {
    const sheet = await store.readSheet(shift.id);
    // It may have been joined to another shift since the list was made.
    if (!sheet) return;
    report.addSheet({ ...sheet, earlierReadings: await readingsBefore(shift, earlierId) });
    lastAt.set(shift.pointId, { id: shift.id, readings: sheet.readings });
  };
}

/** The server's result for each part of the period, or undefined if it cannot be reached. */
async function askServer(api, { subject, type, ...filters }, leftOut, pacing) {
  const exceptShiftIds = leftOut.map(({ shift }) => shift.id).join();
  const results = [];
  let limit = filters.limit ?? MAX_PAGE_ROWS;
  try {
    await stepThrough(partsOf(filters), pacing, async (part) => {
      const query = { ...filters, ...part, limit, exceptShiftIds };
      results.push(await api.get(`/reports/${subject}/${type}`, query));
      limit = Math.max(1, limit - results.at(-1).rows.length);
    });
    return results;
  } catch (error) {
    if (error.code === 'unreachable') return undefined;
    throw error;
  }
}

/**
 * A report, with its `coverage`. Given an `api`, the `server` adds up every shift but those with
 * records that are still to leave this phone, which adds them itself (`both`). Otherwise the
 * `phone` adds up all that it holds. `onProgress` is awaited between steps, and `signal` ends them.
 */
export async function reportOnPhone({ store, user }, query, { api, ...pacing } = {}) {
  const master = masterOf(store);
  const scope = scopeOf(user, query, master);
  const shifts = shiftsInOrder(store).filter(({ shift }) => coversShift(scope, shift));
  const queuedIds = new Set(store.queue().map(({ shiftId }) => shiftId));
  const unsynced = shifts.filter(({ shift }) => queuedIds.has(shift.id));
  const canAsk = api && unsynced.length <= MAX_SHIFTS_LEFT_OUT;
  const fromServer = canAsk && (await askServer(api, query, unsynced, pacing));

  const report = startReport(query, master);
  const addShift = shiftAdder(report, store, reportFor(query));
  await stepThrough(fromServer ? unsynced : shifts, pacing, addShift);
  if (!fromServer) return { ...report.result(), coverage: 'phone' };
  fromServer.forEach(report.addResult);
  return { ...report.result(), coverage: unsynced.length > 0 ? 'both' : 'server' };
}
