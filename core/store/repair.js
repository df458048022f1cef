import { ENTITIES } from '../records/index.js';
import { queueItemFor } from '../sync/queue.js';
import { isForServer } from './records.js';
import { beginTransaction } from './transaction.js';
import { INDEX, shiftIdIn, shiftVolume, STATE } from './volume.js';

/** Every shift is also in its own file. */
async function rebuildIndex(volumes, changes) {
  for (const name of volumes.names().filter(shiftIdIn)) {
    const volume = await volumes.read(name);
    const [shift] = volume.list('shifts');
    if (shift) changes.push(['shifts', shift.id, shift]);
    else if (!volume.isDamaged) changes.push(['shifts', shiftIdIn(name)]);
  }
}

async function recoverCounter(volumes, tx, checkpoint) {
  const state = volumes.held.get(STATE);
  const device = state.get('values', 'device') ?? checkpoint?.device;
  if (!device) return;
  const prefix = `${device.code}-`;
  let counter = Math.max(
    state.get('values', 'invoiceCounter') ?? 0,
    checkpoint?.invoiceCounter ?? 0,
  );
  for (const name of volumes.names().filter(shiftIdIn)) {
    for (const { number } of (await volumes.read(name)).list('invoices')) {
      if (number?.startsWith(prefix))
        counter = Math.max(counter, Number(number.slice(prefix.length)) || 0);
    }
  }
  tx.set('device', device);
  tx.set('invoiceCounter', counter);
}

/** Sending a record again is harmless, where a queue item that is lost would lose a sale. */
async function queueAgain(volumes, tx, checkpoint) {
  const state = volumes.held.get(STATE);
  const names = checkpoint?.queuedShiftIds.map(shiftVolume) ?? volumes.names();
  for (const name of new Set([...names, ...volumes.held.keys()].filter(shiftIdIn))) {
    const volume = await volumes.read(name);
    for (const entity of ENTITIES) {
      for (const record of volume.list(entity).filter((one) => isForServer(entity, one))) {
        const item = queueItemFor(entity, record, { authorId: record.authorId });
        tx.enqueue({ ...item, ...state.get('queue', item.id), sent: true });
      }
    }
  }
}

function dropItemsOfLostRecords({ held }, tx) {
  for (const { id, entity, entityId, shiftId } of held.get(STATE).list('queue')) {
    const volume = held.get(shiftVolume(shiftId));
    if (volume.isDamaged && entity !== 'shifts' && !volume.get(entity, entityId)) tx.dequeue(id);
  }
}

/** The changes that make the volumes agree again, after damage was found in those held at start. */
export async function repair(volumes) {
  const { tx, changes } = beginTransaction(() => undefined);
  const index = volumes.held.get(INDEX);
  for (const { name, isDamaged } of volumes.held.values()) if (isDamaged) changes.set(name, []);

  if (index.isDamaged) await rebuildIndex(volumes, changes.get(INDEX));
  if (changes.has(STATE)) {
    const checkpoint = index.get('notes', 'checkpoint');
    await recoverCounter(volumes, tx, checkpoint);
    await queueAgain(volumes, tx, index.isDamaged ? undefined : checkpoint);
  }
  dropItemsOfLostRecords(volumes, tx);
  return changes;
}
