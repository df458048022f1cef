import noop from 'lodash/noop.js';
import orderBy from 'lodash/orderBy.js';
import { failingAs } from '../errors.js';
import { SHEET_TABLES } from '../records/sheet.js';
import { addDigests, loadDigests } from './digest.js';
import { compareWithServer, repairsOf } from './repair.js';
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
 * `files` has `read`, `append`, `write`, `remove` and `list`. `flushed` has `heads()`,
 * `text(seq)`, `put(seq, head, text)` and `keep(first, last)`, and survives a power cut.
 */
export async function openStore({ files, flushed, now }) {
  const listeners = new Set();
  const notify = () => [...listeners].forEach((listener) => listener());
  let onDamage = noop;
  const volumes = await openVolumes({ files, flushed, now }, () => onDamage());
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

  async function runCommit(work) {
    const { tx, changes } = beginTransaction(get);
    releaseIdleSheets();
    isCommitting = true;
    try {
      const result = await work(tx);
      if (changes.size === 0) return result;
      for (const [table, , item] of changes.get(STATE) ?? []) {
        if (table === 'queue' && item) await volumes.hold(shiftVolume(item.shiftId));
      }
      await addDigests(volumes, changes);
      await volumes.write(changes, checkpoint);
      // Apart from the commit, so that a listener's fault cannot make a saved sale look failed.
      Promise.resolve().then(notify);
      return result;
    } finally {
      isCommitting = false;
    }
  }

  /** Runs `work(tx)` when no other commit is running, and writes all of its changes or none. */
  function commit(work) {
    const result = lastCommit.then(() => runCommit(work));
    lastCommit = result.catch(noop);
    return result;
  }

  async function holdShiftsInUse() {
    const unclosed = index.list('shifts').filter(isUnclosed);
    const inUse = [...unclosed.map(({ id }) => id), ...queuedShiftIds()];
    for (const shiftId of inUse) await volumes.hold(shiftVolume(shiftId));
  }

  await holdShiftsInUse();
  const repairs = await repairsOf(volumes);
  if (repairs.size > 0) await volumes.write(repairs, checkpoint).then(holdShiftsInUse);
  onDamage = () => commit(compareWithServer).catch(notify);
  volumes.checkFiles();

  return {
    commit,
    get,
    value,
    shifts: () => newestFirst(index.list('shifts')),
    sheet: (shiftId) => sheetOf(shiftOf(shiftId), held.get(shiftVolume(shiftId))),
    loadSheet: (shiftId) => fetchSheet(shiftId, volumes.hold),
    /** For scans of the history: the sheet is not kept in memory. */
    readSheet: (shiftId) => fetchSheet(shiftId, volumes.read),
    loadDigests: () => loadDigests(volumes),
    queue: () => state.list('queue'),
    queueItem: (id) => state.get('queue', id),
    /** Each file that was found damaged and set aside: `{ file, part, shiftId }`. */
    damage: volumes.damage.reports,
    dismissDamage: () => volumes.damage.dismiss().then(notify, failingAs('writeFailed')),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
