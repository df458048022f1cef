import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { ownSignOff } from '../phone/signOff.js';
import { ENTITIES } from '../records/index.js';
import { isOpen } from '../records/sheet.js';
import { may, mayEnterBranch, mayWrite } from '../roles.js';
import { isBackingOff } from './backoff.js';
import { needsFix } from './queue.js';

// What other phones need in order to join a shift, and to know that this one is selling in it.
const GOES_EARLY = ['shifts', 'readings', 'signOffs'];

function isReleased(store, item) {
  if (item.released || GOES_EARLY.includes(item.entity)) return true;
  const sheet = store.sheet(item.shiftId);
  return !isOpen(sheet.shift) || ownSignOff(store, sheet)?.state === 'signedOff';
}

const mayStopWaiting = ({ status, shiftId, lastError }, changedShiftIds) =>
  status === 'waiting' &&
  (changedShiftIds.has(shiftId) || changedShiftIds.has(lastError.params.shiftId));

/** The queue items to send now. `atOnce` ends their backoff, and `all` the wait for the closing. */
export const dueItems = (store, { now, all, atOnce, changedShiftIds }) =>
  store
    .queue()
    .filter((item) => !needsFix(item) && !item.unproven && store.sheet(item.shiftId)?.shift)
    .filter((item) => atOnce || !isBackingOff(item, now) || mayStopWaiting(item, changedShiftIds))
    .filter((item) => all || isReleased(store, item));

/** The session that sends an item: its author's, or else a supervisor's of its branch. */
export function senderOf(store, item, sessions) {
  const { branchId } = store.sheet(item.shiftId).shift;
  const record = store.get(item.entity, item.entityId);
  const able = sessions.filter(
    ({ user }) => mayEnterBranch(user, branchId) && mayWrite(user, item.entity, record),
  );
  return (
    able.find(({ user }) => user.id === item.authorId) ??
    able.find(({ user }) => may(user, 'supervise'))
  );
}

/** Oldest first, and each after the one that it names as its previous, whatever the clocks said. */
export function inShiftOrder(shifts) {
  const unplaced = new Map(sortBy(shifts, 'openedAt').map((shift) => [shift.id, shift]));
  const ordered = [];
  for (const shift of unplaced.values()) {
    const line = [];
    for (let next = shift; next; next = unplaced.get(next.previousShiftId)) {
      unplaced.delete(next.id);
      line.unshift(next);
    }
    ordered.push(...line);
  }
  return ordered;
}

function inStages(shift, sends) {
  const stageOf = ({ item }) => ENTITIES.indexOf(item.entity);
  const [first, ...rest] = sortBy(sends, [stageOf, ({ session }) => session.user.id]);
  const closesLast = first.item.entity === 'shifts' && !isOpen(shift) && rest.length > 0;
  return closesLast ? [{ ...first, asOpening: true }, ...rest, first] : [first, ...rest];
}

/**
 * Puts `{ item, session }` pairs in the order of sending: shift by shift, parents first.
 * A shift that has ended goes twice: `asOpening` before its records, and as it is after them.
 */
export function inSendingOrder(store, sends) {
  const byShift = groupBy(sends, ({ item }) => item.shiftId);
  const shifts = Object.keys(byShift).map((shiftId) => store.sheet(shiftId).shift);
  return inShiftOrder(shifts).flatMap((shift) => inStages(shift, byShift[shift.id]));
}
