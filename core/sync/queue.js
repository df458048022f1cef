import { shiftIdOf } from '../records/index.js';
import { mayWrite } from '../roles.js';

export const queueIdOf = (entity, entityId) => `${entity}:${entityId}`;

/** The queue item for a record that was just written. `earlier` is the item that it replaces. */
export const queueItemFor = (entity, record, { authorId, earlier }) => ({
  id: queueIdOf(entity, record.id),
  entity,
  entityId: record.id,
  shiftId: shiftIdOf(entity, record),
  authorId,
  status: 'pending',
  attempts: 0,
  // Whether some copy may have left the phone, by a request or in a file.
  sent: earlier?.sent ?? false,
});

/** A record's state as people see it. Whether it has synced is known from the queue alone. */
export function syncStateOf(store, entity, record) {
  if (record.state === 'draft' || record.state === 'voided') return record.state;
  const item = store.queueItem(queueIdOf(entity, record.id));
  if (!item) return 'synced';
  return needsFix(item) ? 'syncError' : 'saved';
}

/** Whether the server is sure not to hold a record: it never left the phone, or was refused. */
export function isOnlyHere(store, entity, record) {
  const item = store.queueItem(queueIdOf(entity, record.id));
  return Boolean(item) && (!item.sent || item.status === 'refused');
}

/** Whether an item stays where it is until a person picks a fix. */
export const needsFix = ({ status }) => status === 'refused' || status === 'conflict';

/** Of all that is unproven, only a shift's opening is sent: a cashier might have written that. */
export const isSendable = (item) => !needsFix(item) && (!item.unproven || item.entity === 'shifts');

export const withStatus = (item, status, code, params = {}) => ({
  ...item,
  status,
  lastError: { code, params },
});

/** The item for a record that was written elsewhere, or long ago, and that `user` passes on. */
export function relayedItemFor(entity, record, user) {
  const authorId = mayWrite(user, entity, record) ? user.id : record.authorId;
  return { ...queueItemFor(entity, record, { authorId }), sent: true };
}

/** An item that starts afresh. One that is unproven still waits for its own phone. */
export function pendingAgain({ lastError, nextTryAt, ...item }) {
  if (item.unproven) return withStatus({ ...item, attempts: 0 }, 'waiting', 'awaitingOwnPhone');
  const { theirs, ...own } = item;
  return { ...own, status: 'pending', attempts: 0 };
}

/** Whether a record came in a file, and takes more than a cashier's role to write. */
export const isUnproven = (store, entity, record) =>
  Boolean(store.queueItem(queueIdOf(entity, record.id))?.unproven);
