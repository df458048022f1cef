import pick from 'lodash/pick.js';
import { putAndQueue, revisedRecord } from '../phone/phone.js';
import { carryIntoLater } from '../phone/readings.js';
import { reconcile, sameContent } from '../records/revisions.js';
import { isRunning, stretchesOf } from '../shifts/meters.js';
import { replaceCopy } from './merge.js';
import { needsFix, queueIdOf } from './queue.js';

// Reasons are stored as typed, and nobody types this one, so it is in both of the app's languages.
const KEPT_MINE = 'Kept over another phone’s copy / اعتُمدت بدل نسخة هاتف آخر';

/** One meter's readings depend on each other, so one choice decides all of them in a shift. */
function decidedTogether(store, sheet, item) {
  if (item.entity !== 'readings') return [item];
  return stretchesOf(sheet.readings, item.theirs.meterId)
    .map(({ id }) => store.queueItem(queueIdOf('readings', id)))
    .filter((other) => other === item || (other?.theirs && needsFix(other)));
}

/** The next opening followed the closing that lost, and now has to follow the one that won. */
async function carryChoice(phone, work, { kept, lost }) {
  const isFollowed = ({ previousId, opening }) =>
    previousId === kept.id && opening === kept.closing;
  if (isRunning(kept) || isRunning(lost) || work.sheet.readings.some(isFollowed)) return;
  await carryIntoLater(phone, work, lost, kept.closing);
}

const choosing = (choose) => async (phone, work, item) => {
  const choices = decidedTogether(phone.store, work.sheet, item).map((each) =>
    choose(phone, work.tx, each, phone.store.get(each.entity, each.entityId)),
  );
  if (item.entity === 'readings') await carryChoice(phone, work, choices.at(-1));
};

/** This phone's content becomes the next revision of the server's copy, which keeps its history. */
export const keepMine = choosing((phone, tx, { entity, theirs }, mine) => {
  const changes = Object.keys({ ...theirs, ...mine })
    .filter((field) => !sameContent(pick(mine, field), pick(theirs, field)))
    .map((field) => [field, mine[field]]);
  const revised = revisedRecord(phone, theirs, Object.fromEntries(changes), KEPT_MINE);
  const kept = putAndQueue(phone, tx, entity, reconcile(entity, theirs, revised).record);
  return { kept, lost: theirs };
});

export const keepTheirs = choosing((phone, tx, { id, entity, theirs }, mine) => {
  replaceCopy(tx, entity, mine, theirs);
  tx.dequeue(id);
  return { kept: theirs, lost: mine };
});
