import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { reversalIdOf } from '../records/ids.js';
import { reconcile, sameContent } from '../records/revisions.js';
import { isForServer } from '../records/sheet.js';
import { pendingAgain, queueIdOf, relayedItemFor, withStatus } from './queue.js';

const PLACE = ['shiftId', 'readingId'];

// A reversal is taken only in the shift of the sale that it undoes.
function moveReversal({ store, tx }, sale) {
  const item = store.queueItem(queueIdOf('invoices', reversalIdOf(sale.id)));
  if (!item) return;
  const { readingId, ...reversal } = store.get('invoices', item.entityId);
  tx.put('invoices', { ...reversal, ...pick(sale, PLACE) });
  tx.enqueue({ ...pendingAgain(item), shiftId: sale.shiftId });
}

/** Puts another copy of a record in place of this phone's, whose print count stays. */
export function replaceCopy({ store, tx }, entity, other) {
  const mine = store.get(entity, other.id);
  const record = { ...other, ...pick(mine, 'printedCount') };
  if (!isEqual(mine, record)) tx.put(entity, record);
  if (mine && mine.shiftId !== record.shiftId) moveReversal({ store, tx }, record);
}

/** The item for a record that the server once had, and lost when it was restored. */
export const lostItemFor = (entity, record, user) => ({
  ...relayedItemFor(entity, record, user),
  released: true,
});

// Joining two shifts moves records as they are, and the server's word on their place stands.
export const wasMoved = (mine, theirs) =>
  mine.shiftId !== theirs.shiftId && sameContent(mine, theirs, PLACE);

function compare(entity, mine, theirs) {
  if (!mine || !isForServer(entity, mine) || wasMoved(mine, theirs)) return { outcome: 'stale' };
  return reconcile(entity, theirs, mine);
}

/**
 * Takes in the server's copy of a record whose sheet is loaded. The phone's copy is judged as the
 * server would judge it, so whatever it adds stays queued, and nothing else does.
 */
export function takeServerCopy({ store, tx, user }, { entity, record: theirs }) {
  const mine = store.get(entity, theirs.id);
  const item = store.queueItem(queueIdOf(entity, theirs.id));
  const { outcome, record } = compare(entity, mine, theirs);

  if (outcome === 'stored') {
    replaceCopy({ store, tx }, entity, record);
    if (!item) tx.enqueue(lostItemFor(entity, record, user));
    else if (item.status === 'refused' || item.unproven) tx.enqueue({ ...item, theirs });
  } else if (outcome === 'conflict' && !item?.unproven) {
    const disputed = item ?? lostItemFor(entity, mine, user);
    tx.enqueue({ ...withStatus(disputed, 'conflict', 'editedElsewhere'), theirs });
  } else {
    replaceCopy({ store, tx }, entity, theirs);
    if (item) tx.dequeue(item.id);
  }
}
