import { numberParts } from '../records/ids.js';
import { SHEET_TABLES } from '../records/sheet.js';
import { shiftIdIn } from './volume.js';

const DIGESTS = 'digests';

/** What a search can find among records. `counters` is the span of numbers for each prefix. */
function digestOf(records) {
  const distinct = (field) => [...new Set(records.map((record) => record[field]))].filter(Boolean);
  const counters = new Map();
  for (const { prefix, counter } of distinct('number').map(numberParts)) {
    const [, first, last] = counters.get(prefix) ?? [prefix, counter, counter];
    counters.set(prefix, [prefix, Math.min(first, counter), Math.max(last, counter)]);
  }
  return {
    employeeIds: distinct('employeeId'),
    customerIds: distinct('customerId'),
    states: distinct('state'),
    counters: [...counters.values()],
  };
}

async function holdDigests(volumes) {
  const volume = await volumes.hold(DIGESTS);
  // An old digest could hide a record, where a shift with none is only read for nothing.
  if (volume.isDamaged) volume.clear();
  return volume;
}

/** Gives the look-up of a closed shift's digest, which lets a search pass over its file. */
export async function loadDigests(volumes) {
  const volume = await holdDigests(volumes);
  return (shift) => (shift.state === 'closed' ? volume.get(DIGESTS, shift.id) : undefined);
}

/** Adds to a commit's changes a new digest for each closed shift that they touch. */
export async function addDigests(volumes, changes) {
  const digests = [];
  for (const [name, own] of changes) {
    const shiftId = shiftIdIn(name);
    if (!shiftId) continue;
    const volume = await volumes.hold(name);
    const oldAndNew = (table) => [
      ...volume.list(table),
      ...own.flatMap(([changed, , record]) => (changed === table && record) || []),
    ];
    if (oldAndNew('shifts').at(-1)?.state !== 'closed') continue;
    digests.push([DIGESTS, shiftId, digestOf(SHEET_TABLES.flatMap(oldAndNew))]);
  }
  if (digests.length === 0) return;
  await holdDigests(volumes);
  changes.set(DIGESTS, digests);
}
