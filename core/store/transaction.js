import { fail } from '../errors.js';
import { shiftIdOf } from '../records/index.js';
import { SHEET_TABLES } from '../records/sheet.js';
import { INDEX, shiftVolume, STATE, UNPROVEN, volumeOfValue } from './volume.js';

const FIT_FOR_FILE_NAME = /^[\w-]{1,64}$/;

/** Gathers a commit's changes by volume. `stored(entity, id)` finds a record as it is now. */
export function beginTransaction(stored) {
  const changes = new Map();

  function change(volume, table, key, value) {
    if (!changes.has(volume)) changes.set(volume, []);
    changes.get(volume).push(value === undefined ? [table, key] : [table, key, value]);
  }

  function changeInShift(entity, record, value) {
    const shiftId = shiftIdOf(entity, record);
    if (!FIT_FOR_FILE_NAME.test(shiftId ?? '')) {
      fail('invalidRecord', { field: 'shiftId', detail: 'expected a uuid' });
    }
    change(shiftVolume(shiftId), entity, record.id, value);
  }

  function changeRecord(entity, record, value) {
    changeInShift(entity, record, value);
    if (entity === 'shifts') change(INDEX, entity, record.id, value);
  }

  function changeQueue(id, item) {
    const earlier = stored('queue', id);
    if (earlier?.unproven) change(shiftVolume(earlier.shiftId), UNPROVEN, id);
    if (item?.unproven) change(shiftVolume(item.shiftId), UNPROVEN, id, item);
    change(STATE, 'queue', id, item);
  }

  const tx = {
    put(entity, record) {
      // A record that moves to another shift leaves its old one, or it would count twice.
      const earlier = stored(entity, record.id);
      if (earlier && earlier.shiftId !== record.shiftId) changeRecord(entity, earlier);
      changeRecord(entity, record, record);
    },
    remove: (entity, record) => changeRecord(entity, record),
    enqueue: (item) => changeQueue(item.id, item),
    dequeue: (id) => changeQueue(id),
    set: (key, value) => change(volumeOfValue(key), 'values', key, value),

    // More closed sheets than fit in memory can still arrive as one: each is staged, unseen, by a
    // commit of its own, and a last commit adopts them all.
    stage(sheet) {
      changeInShift('shifts', sheet.shift, sheet.shift);
      for (const table of SHEET_TABLES) {
        for (const record of sheet[table]) changeInShift(table, record, record);
      }
    },
    adopt: (shift) => change(INDEX, 'shifts', shift.id, shift),
  };

  return { tx, changes };
}
