import difference from 'lodash/difference.js';
import differenceWith from 'lodash/differenceWith.js';
import find from 'lodash/find.js';
import flatMap from 'lodash/flatMap.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import unionBy from 'lodash/unionBy.js';
import { putAndQueue, revisedRecord } from '../phone/phone.js';
import { carryIntoLater } from '../phone/readings.js';
import { recountSignOff } from '../phone/signOff.js';
import {
  asOfRevision,
  CLOSING_FIELDS,
  differingFields,
  reconcile,
  sameContent,
} from '../records/revisions.js';
import { isRunning, stretchesOf } from '../shifts/meters.js';
import { holdsTest, isPast } from './dial.js';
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

const followerOf = ({ id, closing }, readings) =>
  find(readings, { previousId: id, opening: closing });

/** The next opening followed the closing that lost, and now has to follow the one that won. */
async function carryChoice(phone, work, { kept, lost }) {
  const { readings } = work.sheet;
  if (isRunning(kept) || isRunning(lost)) return;
  if (!followerOf(kept, readings)) {
    await carryIntoLater(phone, work, lost, kept.closing);
    return;
  }
  // Both phones handed the meter over. The server refuses an overlap of the two lines, not a gap.
  const line = new Set([kept]);
  for (const reading of line) line.add(followerOf(reading, readings) ?? reading);
  const end = [...line].at(-1);
  const stray = followerOf(lost, readings);
  if (!stray || isRunning(end) || !isPast(stray.opening, end.closing, stray)) return;
  const changes = { opening: end.closing, previousId: end.id };
  putAndQueue(phone, work.tx, 'readings', revisedRecord(phone, stray, changes));
}

const choosing = (choose) => async (phone, work, item) => {
  const choices = decidedTogether(phone.store, work.sheet, item).map((each) =>
    choose(phone, work.tx, each, phone.store.get(each.entity, each.entityId)),
  );
  if (item.entity === 'readings') await carryChoice(phone, work, choices.at(-1));
  if (item.entity === 'invoices') {
    recountSignOff(phone, work, unionBy([item.theirs], work.sheet.invoices, 'id'));
  }
};

/** What only the other phone changed in a reading, such as its test litres, is not in dispute. */
function withTheirEdits(mine, theirs) {
  const ownEdits = differenceWith(mine.edits, theirs.edits ?? [], isEqual);
  const changedIn = (edits) => flatMap(edits, 'changed');
  const undisputed = difference(changedIn(theirs.edits), changedIn(ownEdits), CLOSING_FIELDS);
  const merged = { ...omit(mine, undisputed), ...pick(theirs, undisputed) };
  const runsBackwards = !isRunning(merged) && isPast(merged.opening, merged.closing, merged);
  const beganAlike = sameContent(
    pick(asOfRevision(theirs, 1), undisputed),
    pick(asOfRevision(mine, 1), undisputed),
  );
  return beganAlike && !runsBackwards && holdsTest(merged, merged.testQty ?? 0) ? merged : mine;
}

/** This phone's content becomes the next revision of the server's copy, which keeps its history. */
export const keepMine = choosing((phone, tx, { entity, theirs }, own) => {
  const mine = entity === 'readings' ? withTheirEdits(own, theirs) : own;
  const changes = differingFields(theirs, mine).map((field) => [field, mine[field]]);
  const revised = revisedRecord(phone, theirs, Object.fromEntries(changes), KEPT_MINE);
  const kept = putAndQueue(phone, tx, entity, reconcile(entity, theirs, revised).record);
  return { kept, lost: theirs };
});

export const keepTheirs = choosing((phone, tx, { id, entity, theirs }, mine) => {
  replaceCopy({ store: phone.store, tx }, entity, theirs);
  tx.dequeue(id);
  return { kept: theirs, lost: mine };
});
