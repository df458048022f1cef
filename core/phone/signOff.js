import { fail } from '../errors.js';
import { fixed, sum } from '../money.js';
import { signOffIdOf } from '../records/ids.js';
import { isDraft, isOpen, isSold } from '../records/sheet.js';
import { masterOf, newRecord, putAndQueue, revisedRecord, timeOn } from './phone.js';
import { workOnShift } from './shiftWork.js';

export function ownSignOff(store, sheet) {
  const { code } = store.value('device');
  return sheet.signOffs.find(({ deviceCode }) => deviceCode === code);
}

export function requireNoDrafts(sheet) {
  const count = sheet.invoices.filter(isDraft).length;
  if (count > 0) fail('draftsOpen', { count });
}

function writeSignOff(phone, { tx, sheet, shift }, content) {
  const device = phone.store.value('device');
  const earlier = ownSignOff(phone.store, sheet);
  if (earlier && Object.keys(content).every((field) => earlier[field] === content[field])) {
    return earlier;
  }
  const signOff = earlier
    ? revisedRecord(phone, earlier, content)
    : newRecord(phone, {
        id: signOffIdOf(shift.id, device.code),
        shiftId: shift.id,
        deviceName: device.name,
        createdAt: timeOn(phone),
        ...content,
      });
  // Only this phone writes it, so its revisions need no history to be told apart.
  delete signOff.edits;
  return putAndQueue(phone, tx, 'signOffs', signOff);
}

/** Signs this phone off with the count and total of its own among `invoices`. */
export function signOffWith(phone, work, invoices) {
  const { code } = phone.store.value('device');
  const own = invoices.filter((invoice) => isSold(invoice) && invoice.deviceCode === code);
  const { decimals } = work.master.baseCurrencyOf(work.shift.branchId);
  const total = sum(own, (invoice) => invoice.total);
  return writeSignOff(phone, work, {
    state: 'signedOff',
    count: own.length,
    total: fixed(total, decimals),
  });
}

/** A phone that has signed off stated a total, which has to follow a change in its `invoices`. */
export function recountSignOff(phone, work, invoices) {
  if (ownSignOff(phone.store, work.sheet)?.state === 'signedOff')
    signOffWith(phone, work, invoices);
}

/** Keeps the phone's sign-off true as `invoice` is written. */
export function noteSelling(phone, work, invoice) {
  const { sheet, shift } = work;
  if (isOpen(shift)) {
    writeSignOff(phone, work, { state: 'selling', count: undefined, total: undefined });
  } else {
    signOffWith(phone, work, [...sheet.invoices.filter(({ id }) => id !== invoice.id), invoice]);
  }
}

/** A phone that learns that its shift has ended signs off, unless a draft may still become a sale. */
export function signOffIfEnded({ store, now }, tx, sheet, shift) {
  const own = sheet && ownSignOff(store, sheet);
  if (isOpen(shift) || own?.state !== 'selling' || sheet.invoices.some(isDraft)) return;
  const phone = { store, now, user: { id: own.authorId } };
  signOffWith(phone, { tx, sheet, shift, master: masterOf(store) }, sheet.invoices);
}

export const signOff = (phone, shiftId) =>
  workOnShift(phone, { shiftId, duty: 'sell' }, (work) => {
    requireNoDrafts(work.sheet);
    return signOffWith(phone, work, work.sheet.invoices);
  });
