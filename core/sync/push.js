import isEqual from 'lodash/isEqual.js';
import { timestamp } from '../time.js';
import { isAccepted } from './api.js';
import { backedOff } from './backoff.js';
import { encodeBatch } from './batch.js';
import { entryFor } from './entries.js';
import { askMaster, coverCredit } from './masterData.js';
import { replaceCopy } from './merge.js';
import { openingOf } from './outbox.js';
import { needsFix } from './queue.js';

const STATUS_BY_OUTCOME = { wait: 'waiting', refused: 'refused', conflict: 'conflict' };
const STORED = { outcome: 'stored' };
const ONLY_OPENED = { outcome: 'wait', code: 'awaitingOwnPhone' };

/** Reads the records in the write that marks them as sent, so that none is voided in between. */
const handOut = (store, sends) =>
  store.commit((tx) =>
    sends.flatMap(({ item: { id }, asOpening }) => {
      const item = store.queueItem(id);
      if (!item || needsFix(item) || (item.unproven && !asOpening)) return [];
      if (!item.sent || !item.released) tx.enqueue({ ...item, sent: true, released: true });
      const record = store.get(item.entity, item.entityId);
      const entry = entryFor(item.entity, asOpening ? openingOf(record) : record);
      return [{ id, record, entry, asOpening }];
    }),
  );

async function deliver(api, caller, entries, since) {
  if (entries.length === 1) {
    const result = await api.put(caller, entries[0]);
    return { cursor: result.cursor, results: [result] };
  }
  const { cursor, master, exceptions } = await api.batch(caller, encodeBatch(entries), since);
  return { cursor, master, results: entries.map((_, index) => exceptions[index] ?? STORED) };
}

function declined(item, result, now) {
  const { nextTryAt, theirs, ...tried } = backedOff(item, result, now);
  const status = STATUS_BY_OUTCOME[result.outcome];
  if (status === 'waiting') return { ...tried, status, nextTryAt };
  return { ...tried, status, ...(result.theirs && { theirs: result.theirs }) };
}

function settle({ store, now }, tx, { id, record, asOpening }, result) {
  const item = store.queueItem(id);
  if (!item || (asOpening && !item.unproven)) return;
  const current = store.get(item.entity, item.entityId);
  const wasEdited =
    current !== record && !isEqual(entryFor(item.entity, current), entryFor(item.entity, record));
  if (wasEdited) return;
  if (asOpening || !isAccepted(result)) {
    tx.enqueue(declined(item, isAccepted(result) ? ONLY_OPENED : result, now()));
    return;
  }
  if (result.record) replaceCopy({ store, tx }, item.entity, result.record);
  tx.dequeue(id);
}

/** Sends queue items in one request and settles them by its reply. Gives the accepted entries. */
export async function pushOnce(link, session, sends) {
  const { store, api, now } = link;
  const parcels = await handOut(store, sends);
  if (parcels.length === 0) return [];
  const entries = parcels.map(({ entry }) => entry);
  const caller = { token: session.token, seen: store.value('syncSeen') };
  const { since, take } = askMaster(link, session.user);
  const { cursor, master, results } = await deliver(api, caller, entries, since);
  const accepted = entries.filter((_, i) => isAccepted(results[i]) && !parcels[i].asOpening);
  const hasBalances = master && (await take(master));
  if (!hasBalances) await coverCredit(link, session, accepted);

  await store.commit((tx) => {
    parcels.forEach((parcel, index) => settle(link, tx, parcel, results[index]));
    if (cursor) tx.set('syncSeen', cursor);
    tx.set('lastSyncAt', timestamp(now()));
  });
  return accepted;
}
