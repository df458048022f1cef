import { ENTITIES } from '../records/index.js';
import { isForServer } from '../records/sheet.js';
import { queueItemFor } from '../sync/queue.js';
import { highestCounter } from './counter.js';
import { beginTransaction } from './transaction.js';
import { INDEX, shiftIdIn, shiftVolume, STATE, UNPROVEN } from './volume.js';

// More sales than a phone can make before its files catch up with its log.
const NUMBERS_SKIPPED = 100;

/** Has the next sync compare every shift with the server's, and fill in what either lacks. */
export const compareWithServer = (tx) => tx.set('syncPlaces', undefined);

/** Every shift is also in its own file. */
async function indexOfFiles(volumes) {
  const changes = [];
  for (const name of volumes.names().filter(shiftIdIn)) {
    const volume = await volumes.read(name);
    const [shift] = volume.list('shifts');
    if (shift) changes.push(['shifts', shift.id, shift]);
    else if (!volume.isDamaged) changes.push(['shifts', shiftIdIn(name)]);
  }
  return changes;
}

async function recoverCounter(volumes, tx, checkpoint) {
  const state = volumes.held.get(STATE);
  const device = state.get('values', 'device') ?? checkpoint?.device;
  if (!device) return;
  const counters = [state.get('values', 'invoiceCounter') ?? 0, checkpoint?.invoiceCounter ?? 0];
  for (const name of volumes.names().filter(shiftIdIn)) {
    counters.push(highestCounter((await volumes.read(name)).list('invoices'), device));
  }
  tx.set('device', device);
  tx.set('invoiceCounter', Math.max(...counters) + (volumes.isLogDamaged ? NUMBERS_SKIPPED : 0));
}

/** Sending a record again is harmless, where a queue item that is lost would lose a sale. */
async function queueAgain(volumes, tx, names) {
  const state = volumes.held.get(STATE);
  for (const name of new Set(names.filter(shiftIdIn))) {
    const volume = await volumes.read(name);
    for (const entity of ENTITIES) {
      for (const record of volume.list(entity).filter((one) => isForServer(entity, one))) {
        const item = queueItemFor(entity, record, { authorId: record.authorId });
        const known = volume.get(UNPROVEN, item.id) ?? state.get('queue', item.id);
        tx.enqueue({ ...item, ...known, shiftId: item.shiftId, sent: true });
      }
    }
  }
}

function dropItemsOfLostRecords({ held }, tx) {
  for (const { id, entity, entityId, shiftId } of held.get(STATE).list('queue')) {
    const places = [held.get(shiftVolume(shiftId)), held.get(INDEX)];
    if (!places.some((volume) => volume.get(entity, entityId))) tx.dequeue(id);
  }
}

/** The changes that make the volumes held at start agree again. None, if none is damaged. */
export async function repairsOf(volumes) {
  const { tx, changes } = beginTransaction(() => undefined);
  for (const { name, isDamaged } of volumes.held.values()) if (isDamaged) changes.set(name, []);
  if (changes.size === 0 && !volumes.isLogDamaged) return changes;

  const index = volumes.held.get(INDEX);
  const isInDoubt = (name) => volumes.isLogDamaged || volumes.held.get(name).isDamaged;
  dropItemsOfLostRecords(volumes, tx);
  if (isInDoubt(INDEX)) changes.set(INDEX, await indexOfFiles(volumes));
  if (isInDoubt(STATE)) {
    const checkpoint = index.get('notes', 'checkpoint');
    const queued = !isInDoubt(INDEX) && checkpoint?.queuedShiftIds.map(shiftVolume);
    await recoverCounter(volumes, tx, checkpoint);
    await queueAgain(volumes, tx, queued || volumes.names());
  }
  compareWithServer(tx);
  return changes;
}
