import partition from 'lodash/partition.js';
import takeWhile from 'lodash/takeWhile.js';
import { StationError } from '../errors.js';
import { shiftIdOf } from '../records/index.js';
import { backedOff } from './backoff.js';
import { MAX_BATCH_RECORDS } from './batch.js';
import { dueItems, inSendingOrder, senderOf } from './outbox.js';
import { pushOnce } from './push.js';
import { needsFix, withStatus } from './queue.js';

// None of these says that the records should be tried later: something else has to happen first.
const NOT_A_TRY = ['unauthorized', 'serverRestored', 'writeFailed'];

const TOO_LARGE = ['requestTooLarge', 'batchTooLarge'];

const countOf = (sends) => sends.filter(({ asOpening }) => !asOpening).length;

/** Works through the queue, in requests as large as the link has been able to carry. */
export function createSender(link, { getMode, sessions, onProgress }) {
  const { store, now } = link;
  const changedShiftIds = new Set();
  let batchSize = MAX_BATCH_RECORDS;

  const due = ({ all, atOnce }) =>
    dueItems(store, {
      now: now(),
      all: all || getMode() === 'perInvoice',
      atOnce,
      changedShiftIds,
    });

  async function update(items, change) {
    if (items.length === 0) return;
    await store.commit((tx) => {
      for (const id of new Set(items.map((item) => item.id))) {
        const item = store.queueItem(id);
        if (item && !needsFix(item) && !item.unproven) tx.enqueue(change(item));
      }
    });
  }

  const backOff = (items, error) => update(items, (item) => backedOff(item, error, now()));

  async function plan(wish) {
    const held = sessions.all();
    const all = due(wish).map((item) => ({ item, session: senderOf(store, item, held) }));
    changedShiftIds.clear();
    const [sends, stuck] = partition(all, ({ session }) => session);
    const ordered = inSendingOrder(store, sends);
    await update(
      stuck.map(({ item }) => item).filter((item) => item.lastError?.code !== 'awaitingSignIn'),
      (item) => withStatus(item, 'waiting', 'awaitingSignIn'),
    );
    return ordered;
  }

  /** Makes one request for the head of `sends`. Gives how many of them are dealt with. */
  async function sendNext(sends) {
    const [{ session }] = sends;
    const batch = takeWhile(sends.slice(0, batchSize), (send) => send.session === session);
    try {
      const accepted = await sessions.use(session, () => pushOnce(link, session, batch));
      for (const { entity, record } of accepted) changedShiftIds.add(shiftIdOf(entity, record));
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
      onProgress({ done: total - countOf(left), total });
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
    noteChanged: (shiftIds) => shiftIds.forEach((id) => changedShiftIds.add(id)),
  };
}
