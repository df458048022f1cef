import without from 'lodash/without.js';
import { revisedRecord } from '../phone/phone.js';
import { recountSignOff } from '../phone/signOff.js';
import { pendingAgain, queueIdOf } from './queue.js';

/** Whatever followed a reading that is gone now follows the one before that. */
function closeUp(phone, tx, gone) {
  for (const item of phone.store.queue()) {
    const next = phone.store.get(item.entity, item.entityId);
    if (next.previousId !== gone.id) continue;
    tx.put('readings', revisedRecord(phone, next, { previousId: gone.previousId }));
    tx.enqueue(pendingAgain(item));
  }
}

/** Takes a record that the server does not hold off the phone. */
export function discard(phone, work, { entity, entityId }) {
  const { tx, sheet } = work;
  const record = phone.store.get(entity, entityId);
  if (entity === 'readings') closeUp(phone, tx, record);
  if (entity === 'invoices') recountSignOff(phone, work, without(sheet.invoices, record));
  tx.remove(entity, record);
  tx.dequeue(queueIdOf(entity, entityId));
}
