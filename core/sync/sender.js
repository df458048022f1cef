import partition from 'lodash/partition.js';
import takeWhile from 'lodash/takeWhile.js';
import uniq from 'lodash/uniq.js';
import { fail, StationError } from '../errors.js';
import { shiftIdOf } from '../records/index.js';
import { backedOff } from './backoff.js';
import { MAX_BATCH_RECORDS } from './batch.js';
import { dueItems, followsDoubt, inSendingOrder, senderOf } from './outbox.js';
import { pushOnce } from './push.js';
import { isSendable, pendingAgain, withStatus } from './queue.js';

// None of these says that the records should be tried later: something else has to happen first.
const NOT_A_TRY = ['unauthorized', 'serverRestored', 'writeFailed'];

const TOO_LARGE = ['requestTooLarge', 'batchTooLarge'];

const countOf = (sends) => sends.filter(({ asOpening }) => !asOpening).length;

/** Works through the queue, in requests as large as the link has been able to carry. */
export function createSender(link, { getMode, sessions, status }) {
  const { store, now } = link;
  // The records, and their shifts, that changed on the server since the queue was last looked at.
  const changedIds = new Set();
  let batchSize = MAX_BATCH_RECORDS;

  function due(wish) {
    const all = wish.all || getMode() === 'perInvoice';
    return dueItems(store, { ...wish, all, now: now(), changedIds });
  }

  function noteChanged(entries) {
    for (const { entity, record } of entries) {
      changedIds.add(record.id).add(shiftIdOf(entity, record));
    }
  }

  /** Changes those of `items` that, by the time of the write, are still queued and `fit`. */
  async function update(items, fit, change) {
    if (!items.some(fit)) return;
    await store.commit((tx) => {
      const queued = uniq(items.map(({ id }) => store.queueItem(id)));
      for (const item of queued) if (item && fit(item)) tx.enqueue(change(item));
    });
  }

  const backOff = (items, error) =>
    update(items, isSendable, (item) => backedOff({ ...item, released: true }, error, now()));

  // A reading that was refused for another's litres may fit now that the other has changed.
  const mayFitNow = ({ lastError }) => changedIds.has(lastError?.params.readingId);

  const noteWait = (items, code) =>
    update(
      items,
      (item) => isSendable(item) && item.lastError?.code !== code,
      (item) => withStatus(pendingAgain(item), 'waiting', code),
    );

  async function plan(wish) {
    await update(store.queue(), mayFitNow, pendingAgain);
    const held = sessions.all();
    const [behind, free] = partition(due({ ...wish, online: true }), ({ shiftId }) =>
      followsDoubt(store, shiftId),
    );
    const [sends, stuck] = partition(
      free.map((item) => ({ item, session: senderOf(store, item, held) })),
      'session',
    );
    changedIds.clear();
    const ordered = inSendingOrder(store, sends);
    await noteWait(
      behind.filter(({ entity }) => entity === 'shifts'),
      'earlierShiftOpen',
    );
    await noteWait(
      stuck.map(({ item }) => item),
      'awaitingSignIn',
    );
    return ordered;
  }

  /** Makes one request for the head of `sends`. Gives how many of them are dealt with. */
  async function sendNext(sends) {
    const [{ session }] = sends;
    const batch = takeWhile(sends.slice(0, batchSize), (send) => send.session === session);
    try {
      noteChanged(await sessions.use(session, () => pushOnce(link, session, batch)));
      return batch.length;
    } catch (error) {
      if (!(error instanceof StationError) || NOT_A_TRY.includes(error.code)) throw error;
      const isAlone = batch.length === 1;
      if (!isAlone) batchSize = Math.ceil(batch.length / 2);
      if (!isAlone && TOO_LARGE.includes(error.code)) return 0;

      // One record that the server cannot digest must not hold up the ones behind it.
      const isToBlame = isAlone && [...TOO_LARGE, 'serverError'].includes(error.code);
      const delayed = (isToBlame ? batch : sends).map(({ item }) => item);
      await backOff(delayed, error);
      if (!isToBlame || sends.length === 1) throw error;
      batchSize = MAX_BATCH_RECORDS;
      return 1;
    }
  }

  async function sendAll(planned) {
    const total = countOf(planned);
    for (let left = planned; left.length > 0; left = left.slice(await sendNext(left))) {
      if (!status.get().online) fail('unreachable');
      status.set({ running: true, progress: { done: total - countOf(left), total } });
    }
    batchSize = MAX_BATCH_RECORDS;
  }

  return {
    /** Sends what is due, and then whatever was waiting for that. */
    async push({ all, atOnce }) {
      for (let sends = await plan({ all, atOnce }); sends.length > 0; sends = await plan({ all })) {
        await sendAll(sends);
      }
    },
    hasDue: (wish) => due(wish).length > 0,
    backOffDue: (wish, error) => backOff(due(wish), error),
    noteChanged,
  };
}
