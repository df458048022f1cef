import { fail } from '../errors.js';
import { masterOf } from '../phone/phone.js';
import { may, mayEnterBranch } from '../roles.js';
import { firstOpenDate } from '../shifts/calendar.js';
import { keepMine, keepTheirs } from './conflicts.js';
import { discard } from './discard.js';
import { joinShifts } from './join/join.js';
import { hasTakenNumber, renumber } from './numbering.js';
import { trimReading } from './overlaps.js';
import { needsFix, pendingAgain, queueIdOf } from './queue.js';

const refusedFor = (item, ...codes) => needsFix(item) && codes.includes(item.lastError.code);

// A cashier's opening may follow a reading that went in a join. A supervisor's needs none.
const awaitsLostReading = ({ entity, lastError }, store) =>
  entity === 'readings' &&
  lastError?.params.entity === 'readings' &&
  !store.get('readings', lastError.params.id);

// While its reversal stands, a refused sale can be neither fixed nor voided.
function reversesRefusedSale({ entity, entityId }, store) {
  const { reversesId } = store.get(entity, entityId);
  return store.queueItem(queueIdOf('invoices', reversesId))?.status === 'refused';
}

// Cut to fit another shift's closing that then lost its conflict, it would leave litres unread.
function followsDispute({ shiftId, lastError }, store) {
  const other = store.queueItem(queueIdOf('readings', lastError.params.readingId));
  return other?.status === 'conflict' && other.shiftId !== shiftId;
}

const inOwnName = ({ user }, item) => ({ ...pendingAgain(item), authorId: user.id });

const itemsOfShift = ({ store }, { shiftId }) =>
  store.queue().filter((other) => other.shiftId === shiftId);

function postInOpenYear(phone, { tx, shift, master }, item) {
  const postOn = firstOpenDate(master, shift);
  // The rest of the shift would be refused in its turn, so it all goes at once.
  for (const each of itemsOfShift(phone, item).filter(({ unproven }) => !unproven)) {
    tx.put(each.entity, { ...phone.store.get(each.entity, each.entityId), postOn });
    tx.enqueue(inOwnName(phone, each));
  }
}

const FIXES = {
  joinShift: {
    fits: (item, store) =>
      refusedFor(item, 'pointOpenedTwice') &&
      item.entity === 'shifts' &&
      store.get('shifts', item.lastError.params.shiftId),
    apply: (phone, work, item) => joinShifts(phone, work, item.lastError.params.shiftId),
  },
  postInOpenYear: {
    duty: 'administer',
    fits: (item) => refusedFor(item, 'fiscalYearClosed') && !item.unproven,
    apply: postInOpenYear,
  },
  trimReading: {
    fits: (item, store) => refusedFor(item, 'readingsOverlap') && !followsDispute(item, store),
    apply: trimReading,
  },
  renumber: { fits: hasTakenNumber, apply: renumber },
  keepMine: {
    // An invoice on the server never changes.
    fits: (item) =>
      refusedFor(item, 'editedElsewhere') && item.theirs && item.entity !== 'invoices',
    apply: keepMine,
  },
  keepTheirs: {
    fits: (item) => item.theirs && (needsFix(item) || item.unproven),
    apply: keepTheirs,
  },
  resend: {
    fits: (item, store) =>
      !item.unproven && (item.status === 'refused' || awaitsLostReading(item, store)),
    apply: (phone, { tx }, item) => tx.enqueue(inOwnName(phone, item)),
  },
  // For a record from a file whose own phone is lost: a supervisor answers for it.
  vouch: {
    fits: ({ unproven }) => unproven,
    apply: (phone, { tx }, { unproven, ...item }) => tx.enqueue(inOwnName(phone, item)),
  },
  discard: {
    // Neither a shift nor its first readings can go, since its sales rest on them.
    fits: (item, store) =>
      !item.theirs &&
      item.entity !== 'shifts' &&
      store.get(item.entity, item.entityId).startedBy !== 'shift' &&
      (item.unproven ||
        refusedFor(item, 'alreadySettled', 'notReversible', 'reversalDiffers') ||
        reversesRefusedSale(item, store)),
    apply: discard,
  },
};

/** The names of the fixes that this user may apply to a queue item, the likeliest first. */
export function fixesFor({ store, user }, item) {
  if (!mayEnterBranch(user, store.get('shifts', item.shiftId)?.branchId)) return [];
  return Object.entries(FIXES)
    .filter(([, { duty = 'supervise', fits }]) => may(user, duty) && fits(item, store))
    .map(([name]) => name);
}

export const applyFix = (phone, itemId, name) =>
  phone.store.commit((tx) => {
    const { store } = phone;
    const item = store.queueItem(itemId);
    if (!item || !fixesFor(phone, item).includes(name)) fail('fixNotOffered');
    const sheet = store.sheet(item.shiftId);
    return FIXES[name].apply(
      phone,
      { tx, sheet, shift: sheet.shift, master: masterOf(store) },
      item,
    );
  });
