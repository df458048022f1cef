import map from 'lodash/map.js';
import { putAndQueue, revisedRecord } from '../phone/phone.js';
import { invoiceNumberOf } from '../records/ids.js';
import { highestCounter } from '../store/counter.js';

// A phone's own system can bring back an old copy of its storage, and the counter with it.

/** Moves the counter past this phone's numbers among the server's `entries`. */
export function countPast(store, tx, entries) {
  const highest = highestCounter(map(entries, 'record'), store.value('device'));
  if (highest > (store.value('invoiceCounter') ?? 0)) tx.set('invoiceCounter', highest);
}

export const hasTakenNumber = ({ lastError, entityId }, store) =>
  lastError?.code === 'numberTaken' &&
  store.get('invoices', entityId).deviceCode === store.value('device').code;

/** Each invoice whose number was taken gets the next one. Its history keeps the printed one. */
export function renumber(phone, { tx }) {
  const { store } = phone;
  let counter = store.value('invoiceCounter');
  for (const { entityId } of store.queue().filter((item) => hasTakenNumber(item, store))) {
    const invoice = store.get('invoices', entityId);
    counter += 1;
    const number = invoiceNumberOf(invoice.deviceCode, counter);
    putAndQueue(phone, tx, 'invoices', revisedRecord(phone, invoice, { number }));
  }
  tx.set('invoiceCounter', counter);
}
