import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import { ENTITIES, shiftIdOf } from '../records/index.js';
import { reconcile } from '../records/revisions.js';
import { isDraft, isForServer, isSold } from '../records/sheet.js';
import { isOnlyHere, queueIdOf } from '../sync/queue.js';

const MOVED_BY_A_JOIN = ['invoices', 'movements'];

const recordsOf = (sheet, entity) => (entity === 'shifts' ? [sheet.shift] : sheet[entity]);

/** What a restore does with the backup's `record`, given the phone's copy. Nothing, if undefined. */
function actionFor(store, { entity, record, mine }) {
  if (!mine) return 'add';
  if (JSON.stringify(mine) === JSON.stringify(record) || isEqual(mine, record)) return undefined;
  if (!isForServer(entity, mine)) return 'replaceDraft';
  if (!isForServer(entity, record)) return undefined;
  const isVoidedSince = mine.state === 'voided' && isSold(record);
  if (isVoidedSince && isOnlyHere(store, entity, mine)) return 'undoVoid';
  return reconcile(entity, mine, record).outcome === 'stored' ? 'update' : undefined;
}

/**
 * Gives the function that plans the restore of one sheet, as steps of
 * `{ action, entity, record, mine, item }`. `item` is the record's queue item in the backup.
 */
export function createPlanner(store) {
  const idsHeldAt = memoize(async (pointId) => {
    const ids = new Set();
    for (const shift of store.shifts().filter((one) => one.pointId === pointId)) {
      const sheet = await store.readSheet(shift.id);
      for (const entity of MOVED_BY_A_JOIN) sheet?.[entity].forEach(({ id }) => ids.add(id));
    }
    return ids;
  });

  // An unsynced shift that the phone no longer holds may since have been joined to another, which
  // has its sales and litres. Bringing it back would count them twice.
  async function withoutJoined(shift, steps) {
    const moved = await idsHeldAt(shift.pointId);
    const left = steps.filter(({ record }) => !moved.has(record.id));
    const wasJoined = left.length < steps.length || shift.deviceCode === store.value('device').code;
    return wasJoined && !left.some(({ entity }) => MOVED_BY_A_JOIN.includes(entity)) ? [] : left;
  }

  return async function plan(sheet) {
    const { shift } = sheet;
    const held = await store.readSheet(shift.id);
    const items = new Map(sheet.queue.map((item) => [item.id, item]));
    let steps = ENTITIES.flatMap((entity) => {
      const own = new Map(held && recordsOf(held, entity).map((record) => [record.id, record]));
      return recordsOf(sheet, entity).flatMap((record) => {
        const step = { entity, record, mine: own.get(record.id) };
        const action = actionFor(store, step);
        return action ? { ...step, action, item: items.get(queueIdOf(entity, record.id)) } : [];
      });
    });
    if (!held && items.has(queueIdOf('shifts', shift.id)))
      steps = await withoutJoined(shift, steps);
    const isElsewhere = ({ entity, record }) =>
      shiftIdOf(entity, store.get(entity, record.id) ?? record) !== shift.id;
    return steps.filter((step) => !isElsewhere(step));
  };
}

/** Steps that drop the phone's drafts, other than those with one of `keptIds`. */
export async function planDraftRemoval(store, keptIds) {
  const digestOf = await store.loadDigests();
  const steps = [];
  for (const shift of store.shifts()) {
    if (digestOf(shift)?.states.includes('draft') === false) continue;
    for (const record of (await store.readSheet(shift.id))?.invoices.filter(isDraft) ?? []) {
      if (!keptIds.has(record.id)) steps.push({ action: 'dropDraft', entity: 'invoices', record });
    }
  }
  return steps;
}
