import { SHEET_TABLES } from '../records/sheet.js';
import { createSampler } from '../sample/sampler.js';
import { master } from './station.js';

const FIRST_MORNING_MS = Date.parse('2027-01-01T03:00:00Z');
const SHIFT_MS = 8 * 3_600_000;

/** Settled shifts at points `p1` and `p2` side by side, three a day from the first of January. */
export function* sampleHistory({ shifts, invoiceCount, seed = 1, deviceCode = 'D01', ...more }) {
  const sampler = createSampler({ master, seed, deviceCode, ...more });
  for (let index = 0; index < shifts; index += 1) {
    const openedAt = FIRST_MORNING_MS + (index >> 1) * SHIFT_MS + index;
    yield sampler.nextShift({ pointId: ['p1', 'p2'][index % 2], openedAt, invoiceCount }).sheet;
  }
}

/** Stores a sheet as one that has synced. */
export const putSheet = (store, sheet) =>
  store.commit((tx) => {
    tx.put('shifts', sheet.shift);
    for (const table of SHEET_TABLES) for (const record of sheet[table]) tx.put(table, record);
  });
