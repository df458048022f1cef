import { timestamp } from '../time.js';
import { branchesKeyOf } from './masterData.js';
import { needsFix, pendingAgain } from './queue.js';

/**
 * Where the phone stands for a user's branches: `after` a position in the server's feed, with the
 * shifts that it has yet `toCompare` whole. `moveTo` goes in the write that takes a reply in.
 */
export function placeFor({ store, now }, user) {
  const branchesKey = branchesKeyOf(user);
  const places = store.value('syncPlaces');

  function moveTo(tx, place, cursor) {
    // Restoring a backup clears the places, and a reply that was on its way must not undo that.
    if (store.value('syncPlaces') === places)
      tx.set('syncPlaces', { ...places, [branchesKey]: place });
    tx.set('syncSeen', cursor);
    tx.set('lastSyncAt', timestamp(now()));
  }
  return { toCompare: [], ...places?.[branchesKey], moveTo };
}

/** With no place in the feed, the next pull compares every shift and resends what is missing. */
export const startOver = (store) =>
  store.commit((tx) => {
    for (const key of ['syncPlaces', 'syncSeen', 'syncMasterCursors']) tx.set(key, undefined);
    // What the server refused, and the copies that it showed, rested on records that may be gone.
    const judged = store.queue().filter((item) => needsFix(item) || item.theirs);
    for (const { theirs, ...item } of judged) tx.enqueue(pendingAgain(item));
  });
