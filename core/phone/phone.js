import { indexMaster } from '../master.js';
import { withoutBlanks } from '../records/index.js';
import { revise } from '../records/revisions.js';
import { queueIdOf, queueItemFor } from '../sync/queue.js';
import { timestamp } from '../time.js';

// Every action takes a phone: `{ store, user, now(), newId() }`, with `priceInclTax`
// where an admin has set that switch.

const NO_TABLES = {};
const indexes = new WeakMap();

export function masterOf(store) {
  const tables = store.value('master') ?? NO_TABLES;
  if (!indexes.has(tables)) indexes.set(tables, indexMaster(tables));
  return indexes.get(tables);
}

export const timeOn = (phone) => timestamp(phone.now());

export const newRecord = (phone, fields) =>
  withoutBlanks({
    revision: 1,
    authorId: phone.user.id,
    deviceCode: phone.store.value('device').code,
    ...fields,
    id: fields.id ?? phone.newId(),
  });

export const revisedRecord = (phone, record, changes, reason) =>
  revise(record, changes, { by: phone.user.username, at: timeOn(phone), reason });

/** Stores a record and queues it, in the same write. An admin's `postOn` covers no later change. */
export function putAndQueue(phone, tx, entity, { postOn, ...record }) {
  const earlier = phone.store.queueItem(queueIdOf(entity, record.id));
  tx.put(entity, record);
  tx.enqueue(queueItemFor(entity, record, { authorId: phone.user.id, earlier }));
  return record;
}
