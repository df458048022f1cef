import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { ownSignOff } from '../phone/signOff.js';
import { ENTITIES } from '../records/index.js';
import { asOfRevision } from '../records/revisions.js';
import { isOpen } from '../records/sheet.js';
import { dutyToWrite, may, mayEnterBranch, mayWrite } from '../roles.js';
import { isBackingOff } from './backoff.js';
import { isSendable, queueIdOf } from './queue.js';

// What other phones need in order to join a shift, and to know that this one is selling in it.
const GOES_EARLY = ['shifts', 'readings', 'signOffs'];

/** Whether an item goes now even in end-of-shift mode. */
export function isReleased(store, item) {
  if (item.released || GOES_EARLY.includes(item.entity)) return true;
  const sheet = store.sheet(item.shiftId);
  return !isOpen(sheet.shift) || ownSignOff(store, sheet)?.state === 'signedOff';
}

/** Whether what held an item up has passed: the server is back, or an awaited shift changed. */
function causeHasPassed({ status, shiftId, lastError }, { online, changedIds }) {
  if (lastError.code === 'unreachable') return online && !lastError.params.busy;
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

/**
 * Whether a shift must wait for the server to take the one before it. Were that one opened twice,
 * this one would start on litres that are in dispute.
 */
export function followsDoubt(store, shiftId) {
  const itemOf = (id) => store.queueItem(queueIdOf('shifts', id));
  const earlier = itemOf(shiftId) && itemOf(store.get('shifts', shiftId).previousShiftId);
  if (!earlier) return false;
  const isUntried = earlier.status === 'pending' || (earlier.unproven && earlier.attempts === 0);
  return isUntried || ['pointOpenedTwice', 'earlierShiftOpen'].includes(earlier.lastError.code);
}

/** A shift as it was when it opened. */
export function openingOf(shift) {
  const { closedAt, edits, ...opened } = asOfRevision(shift, 1) ?? shift;
  return { ...opened, state: 'open' };
}

/** The session that sends an item: its author's, or else a supervisor's of its branch. */
export function senderOf(store, item, sessions) {
  const shift = store.get('shifts', item.shiftId);
  const record = item.unproven ? openingOf(shift) : store.get(item.entity, item.entityId);
  if (item.unproven && dutyToWrite('shifts', record) !== 'sell') return undefined;
  const able = sessions.filter(
    ({ user }) => mayEnterBranch(user, shift.branchId) && mayWrite(user, item.entity, record),
  );
  return (
    able.find(({ user }) => user.id === item.authorId || item.unproven) ??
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
  const opening = { ...first, asOpening: true };
  if (first.item.unproven) return [opening, ...rest];
  const closesLast = first.item.entity === 'shifts' && !isOpen(shift) && rest.length > 0;
  return closesLast ? [opening, ...rest, first] : [first, ...rest];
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
