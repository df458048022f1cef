import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { ownSignOff } from '../phone/signOff.js';
import { ENTITIES } from '../records/index.js';
import { isOpen } from '../records/sheet.js';
import { dutyToWrite, may, mayEnterBranch, mayWrite } from '../roles.js';
import { isBackingOff } from './backoff.js';
import { isSendable, queueIdOf } from './queue.js';

// What other phones need in order to join a shift, and to know that this one is selling in it.
const GOES_EARLY = ['shifts', 'readings', 'signOffs'];

function isReleased(store, item) {
  if (item.released || GOES_EARLY.includes(item.entity)) return true;
  const sheet = store.sheet(item.shiftId);
  return !isOpen(sheet.shift) || ownSignOff(store, sheet)?.state === 'signedOff';
}

/** Whether what held an item up has passed: the server is back, or an awaited shift changed. */
function causeHasPassed({ status, shiftId, lastError }, { online, changedIds }) {
  if (lastError.code === 'unreachable') return online;
  return (
    status === 'waiting' && [shiftId, lastError.params.shiftId].some((id) => changedIds.has(id))
  );
}

/** The queue items to send now. `atOnce` ends their backoff, and `all` the wait for the closing. */
export const dueItems = (store, { now, all, atOnce, ...news }) =>
  store
    .queue()
    .filter((item) => isSendable(item) && store.get('shifts', item.shiftId))
    .filter((item) => atOnce || !isBackingOff(item, now) || causeHasPassed(item, news))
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

export const openingOf = ({ closedAt, ...shift }) => ({ ...shift, state: 'open' });

function inStages(store, shift, sends) {
  const stageOf = ({ item }) => ENTITIES.indexOf(item.entity);
  const ordered = sortBy(sends, [stageOf, ({ session }) => session.user.id]);
  const [first, ...rest] = ordered;
  const item = store.queueItem(queueIdOf('shifts', shift.id));
  const opening = { item, session: first.session, asOpening: true };
  // Of a shift that came closed in a file, a cashier might still have written the opening.
  if (item?.unproven && dutyToWrite('shifts', openingOf(shift)) === 'sell') {
    return [opening, ...ordered];
  }
  const closesLast = first.item === item && !isOpen(shift) && rest.length > 0;
  return closesLast ? [opening, ...rest, first] : ordered;
}

/**
 * Puts `{ item, session }` pairs in the order of sending: shift by shift, parents first.
 * A shift that has ended goes twice: `asOpening` before its records, and as it is after them.
 */
export function inSendingOrder(store, sends) {
  const byShift = groupBy(sends, ({ item }) => item.shiftId);
  const shifts = Object.keys(byShift).map((shiftId) => store.sheet(shiftId).shift);
  return inShiftOrder(shifts).flatMap((shift) => inStages(store, shift, byShift[shift.id]));
}
