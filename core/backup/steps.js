import pick from 'lodash/pick.js';
import { masterOf, revisedRecord } from '../phone/phone.js';
import { recountSignOff } from '../phone/signOff.js';
import { reconcile } from '../records/revisions.js';
import { replaceCopy } from '../sync/merge.js';
import { pendingAgain, queueItemFor } from '../sync/queue.js';

// The phone that made the backup may have sent the record since.
const itemFor = ({ entity, record, item }) =>
  pendingAgain({
    ...queueItemFor(entity, record, item),
    ...pick(item, 'unproven', 'released'),
    sent: true,
  });

function take({ store }, tx, step) {
  const { action, entity, record, mine, item } = step;
  const newer = action === 'update' ? reconcile(entity, mine, record).record : record;
  replaceCopy({ store, tx }, entity, newer);
  if (item) tx.enqueue(itemFor(step));
}

// As a revision, so that the record's history shows both who voided it and who brought it back.
const unvoided = (phone, { mine, record }) =>
  revisedRecord(
    phone,
    mine,
    { state: record.state, reason: record.reason },
    'Restored from a backup',
  );

const ACTIONS = {
  add: take,
  update: take,
  replaceDraft: take,
  dropDraft: (_phone, tx, { entity, record }) => tx.remove(entity, record),
  undoVoid: (phone, tx, step) => tx.put(step.entity, unvoided(phone, step)),
};

/** Whether a step replaces work that was done on this phone and never synced. */
export const replacesUnsynced = ({ action }) => action !== 'add' && action !== 'update';

async function countReturnedSales(phone, tx, steps) {
  const returned = steps.filter(
    ({ action, entity }) => action === 'undoVoid' && entity === 'invoices',
  );
  for (const shiftId of new Set(returned.map(({ record }) => record.shiftId))) {
    const sheet = await phone.store.loadSheet(shiftId);
    const own = returned.filter(({ record }) => record.shiftId === shiftId);
    const work = { tx, sheet, shift: sheet.shift, master: masterOf(phone.store) };
    recountSignOff(phone, work, [...sheet.invoices, ...own.map((step) => unvoided(phone, step))]);
  }
}

export async function applySteps(phone, tx, steps) {
  for (const step of steps) ACTIONS[step.action](phone, tx, step);
  await countReturnedSales(phone, tx, steps);
}
