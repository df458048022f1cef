import noop from 'lodash/noop.js';
import orderBy from 'lodash/orderBy.js';
import { SHEET_TABLES } from '../records/sheet.js';
import { repair } from './repair.js';
import { beginTransaction } from './transaction.js';
import { INDEX, MASTER, shiftIdIn, shiftVolume, STATE, volumeOfValue } from './volume.js';
import { openVolumes } from './volumes.js';

const CACHED_SHEETS = 12;

/** Works a result out once for each list. A volume gives a new list when its table changes. */
function perList(derive) {
  const results = new WeakMap();
  return (list) => results.get(list) ?? results.set(list, derive(list)).get(list);
}

const newestFirst = perList((shifts) => orderBy(shifts, ['openedAt', 'id'], ['desc', 'desc']));
const shiftIdsOf = perList((queue) => new Set(queue.map((item) => item.shiftId)));
const sheets = new WeakMap();

function sheetOf(shift, volume) {
  if (!shift || !volume) return undefined;
  const last = sheets.get(volume);
  const isCurrent = (table) => last[table] === volume.list(table);
  if (last?.shift === shift && SHEET_TABLES.every(isCurrent)) return last;
  const sheet = { shift };
  for (const table of SHEET_TABLES) sheet[table] = volume.list(table);
  sheets.set(volume, sheet);
  return sheet;
}

/**
 * The phone's tables. Reads give committed state, as objects that keep their identity until they
 * change. Shifts that are not closed, or have records in the queue, are always loaded.
 *
 * `files` has `read`, `append`, `write`, `remove` and `list`. `flushed` has `read()`,
 * `put(seq, text)` and `keep(first, last)`, and what it has taken survives a power cut.
 */
export async function openStore({ files, flushed, now }) {
  const listeners = new Set();
  const notify = () => [...listeners].forEach((listener) => listener());
  const volumes = await openVolumes({ files, flushed, now }, notify);
  const { held } = volumes;
  const index = await volumes.hold(INDEX);
  const state = await volumes.hold(STATE);
  await volumes.hold(MASTER);
  let lastCommit = Promise.resolve();
  let isCommitting = false;

  const shiftOf = (shiftId) => index.get('shifts', shiftId);
  const value = (key) => held.get(volumeOfValue(key)).get('values', key);
  const queuedShiftIds = () => shiftIdsOf(state.list('queue'));
  const isUnclosed = (shift) => shift !== undefined && shift.state !== 'closed';
  const isInUse = (shiftId) => isUnclosed(shiftOf(shiftId)) || queuedShiftIds().has(shiftId);

  const checkpoint = () => ({
    device: value('device'),
    invoiceCounter: value('invoiceCounter'),
    queuedShiftIds: [...queuedShiftIds()],
  });

  function get(entity, id) {
    if (entity === 'shifts') return shiftOf(id);
    for (const volume of held.values()) {
      const record = volume.get(entity, id);
      if (record) return record;
    }
    return undefined;
  }

  function releaseIdleSheets() {
    if (isCommitting || held.size <= CACHED_SHEETS) return;
    const idle = [...held.keys()].map(shiftIdIn).filter((id) => id && !isInUse(id));
    for (const shiftId of idle.slice(0, -CACHED_SHEETS)) held.delete(shiftVolume(shiftId));
  }

  async function fetchSheet(shiftId, fetchVolume) {
    if (!shiftOf(shiftId)) return undefined;
    const volume = await fetchVolume(shiftVolume(shiftId));
    releaseIdleSheets();
    return sheetOf(shiftOf(shiftId), volume);
  }

  async function runCommit(work, onProgress) {
    const { tx, changes } = beginTransaction(get);
    isCommitting = true;
    try {
      const result = await work(tx);
      if (changes.size === 0) return result;
      for (const [table, , item] of changes.get(STATE) ?? []) {
        if (table === 'queue' && item) await volumes.hold(shiftVolume(item.shiftId));
      }
      await volumes.write(changes, { checkpoint, onProgress });
      // Apart from the commit, so that a listener's fault cannot make a saved sale look failed.
      Promise.resolve().then(notify);
      return result;
    } finally {
      isCommitting = false;
      releaseIdleSheets();
    }
  }

  async function holdShiftsInUse() {
    const unclosed = index.list('shifts').filter(isUnclosed);
    const inUse = [...unclosed.map(({ id }) => id), ...queuedShiftIds()];
    for (const shiftId of inUse) await volumes.hold(shiftVolume(shiftId));
  }

  await holdShiftsInUse();
  // Reading a volume finds out which of the log's lines its file lacks.
  for (const name of volumes.recentNames()) await volumes.read(name);
  if ([...held.values()].some((volume) => volume.isDamaged)) {
    await volumes.write(await repair(volumes), { checkpoint });
    await holdShiftsInUse();
  }

  return {
    get,
    value,
    shifts: () => newestFirst(index.list('shifts')),
    sheet: (shiftId) => sheetOf(shiftOf(shiftId), held.get(shiftVolume(shiftId))),
    loadSheet: (shiftId) => fetchSheet(shiftId, volumes.hold),
    /** For scans of the history: the sheet is not kept in memory. */
    readSheet: (shiftId) => fetchSheet(shiftId, volumes.read),
    queue: () => state.list('queue'),
    queueItem: (id) => state.get('queue', id),
    /** Each file that was found damaged and set aside: `{ file, part, shiftId }`. */
    damage: volumes.damage,

    /** Runs `work(tx)` when no other commit is running, and writes all of its changes or none. */
    commit(work, { onProgress } = {}) {
      const result = lastCommit.then(() => runCommit(work, onProgress));
      lastCommit = result.catch(noop);
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
