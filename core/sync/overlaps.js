import { fail } from '../errors.js';
import { putAndQueue, revisedRecord } from '../phone/phone.js';
import { isOpen } from '../records/sheet.js';
import { isRunning } from '../shifts/meters.js';
import { holdsTest, isPast } from './dial.js';
import { discard } from './discard.js';
import { queueIdOf } from './queue.js';

/** The changes that leave a reading the litres before or after another's, if it has any. */
function trimmedBy(other, reading, shift) {
  if (isPast(other.opening, reading.opening, reading)) {
    return { closing: other.opening, closedAt: reading.closedAt ?? other.recordedAt };
  }
  if (isRunning(other)) return undefined;
  const runsOn = isRunning(reading)
    ? isOpen(shift)
    : isPast(reading.closing, other.closing, reading);
  return runsOn ? { opening: other.closing, previousId: other.id } : undefined;
}

/**
 * The changes that leave a reading with no litres, if it has to stay: the server keeps all that it
 * has taken, and without a shift's first reading its sales from that meter would show no gap.
 */
function emptied(reading, other, stored) {
  const at = (value, previousId) => ({
    opening: value,
    closing: value,
    closedAt: reading.closedAt ?? reading.recordedAt,
    previousId,
  });
  if (stored) return at(stored.opening, stored.previousId);
  if (reading.startedBy !== 'shift') return undefined;
  return isRunning(other) ? at(other.opening, other.previousId) : at(other.closing, other.id);
}

/** For a reading refused because another claims some of its litres: it gives those up. */
export async function trimReading(phone, work, item) {
  const { shiftId, readingId } = item.lastError.params;
  await phone.store.loadSheet(shiftId);
  const reading = phone.store.get('readings', item.entityId);
  const other =
    phone.store.queueItem(queueIdOf('readings', readingId))?.theirs ??
    phone.store.get('readings', readingId) ??
    fail('recordNotOnPhone');
  const changes = trimmedBy(other, reading, work.shift) ?? emptied(reading, other, item.theirs);
  if (!changes) return discard(phone, work, item);
  if (!holdsTest({ ...reading, ...changes }, reading.testQty ?? 0)) changes.testQty = undefined;
  return putAndQueue(phone, work.tx, 'readings', revisedRecord(phone, reading, changes));
}
