import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import some from 'lodash/some.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { fail } from '../errors.js';
import { nextOpenings } from '../phone/openShift.js';
import { masterOf } from '../phone/phone.js';
import { signOffIfEnded } from '../phone/signOff.js';
import { ENTITIES, parseRecord, shiftIdOf } from '../records/index.js';
import { isSold } from '../records/sheet.js';
import { dutyToWrite, requireDuty } from '../roles.js';
import { totalOf } from '../settlement/totals.js';
import { decodeBatch, encodeBatch } from './batch.js';
import { entriesOf } from './entries.js';
import { isTaken, reviewEntries } from './handOverReview.js';
import { replaceCopy } from './merge.js';
import { queueIdOf, relayedItemFor, withStatus } from './queue.js';

const MAX_HAND_OVER_RECORDS = 10_000;

const NO_CHANGES = { added: 0, updated: 0, known: 0, differing: 0, invalid: 0 };

/** All that this phone holds of a shift, but its drafts, as `{ fileName, bytes }`. */
export const exportShift = ({ store, user }, shiftId) =>
  store.commit(async (tx) => {
    const sheet = (await store.loadSheet(shiftId)) ?? fail('recordNotOnPhone');
    requireDuty(user, 'sell', sheet.shift.branchId);
    const { bytes } = encodeBatch(entriesOf(sheet), MAX_HAND_OVER_RECORDS);
    // Another phone may now upload them, so these sales can no longer be voided.
    const leaving = store.queue().filter((item) => item.shiftId === shiftId && !item.sent);
    for (const item of leaving) tx.enqueue({ ...item, sent: true });
    const name = [sheet.shift.businessDate, shiftId.slice(0, 8), store.value('device').code];
    return { fileName: `shift-${name.join('-')}.handover`, bytes };
  });

/** A file's records, the shift first and each reversal after the sales. */
function readFile(bytes) {
  const entries = decodeBatch(bytes, MAX_HAND_OVER_RECORDS).entries.map(({ entity, record }) => ({
    entity,
    record: parseRecord(entity, record),
  }));
  const ordered = sortBy(entries, [
    ({ entity }) => ENTITIES.indexOf(entity),
    ({ record }) => Boolean(record.reversesId),
  ]);
  const isOneShift =
    ordered[0]?.entity === 'shifts' &&
    ordered.every(({ entity, record }) => shiftIdOf(entity, record) === ordered[0].record.id) &&
    uniqBy(ordered, ({ record }) => record.id).length === ordered.length;
  return isOneShift ? ordered : fail('notOneShift');
}

/** A file proves no role, so this phone uploads only what any cashier might have written. */
async function markUnproven(store, shift, entries) {
  const prefilled = await nextOpenings(store, shift.pointId);
  const isCashiers = ({ entity, record }) =>
    dutyToWrite(entity, record) === 'sell' &&
    (entity !== 'readings' || some(prefilled, pick(record, 'meterId', 'opening')));
  return entries.map((entry) => ({ ...entry, unproven: isTaken(entry) && !isCashiers(entry) }));
}

function salesIn(entries, { decimals }) {
  const sold = entries
    .flatMap(({ entity, record }) => (entity === 'invoices' ? record : []))
    .filter(isSold);
  return Object.values(groupBy(sold, 'employeeId')).map((own) => ({
    employeeId: own[0].employeeId,
    count: own.length,
    total: totalOf(own, 'total', decimals),
  }));
}

/** What taking a file in would change: `{ shift, counts, sales, entries }`. */
export async function previewHandOver({ store, user }, bytes) {
  const inFile = readFile(bytes);
  requireDuty(user, 'sell', inFile[0].record.branchId);
  const { shift, entries: reviewed } = await reviewEntries(store, inFile);
  const entries = await markUnproven(store, shift, reviewed);
  const unproven = entries.filter((entry) => entry.unproven).length;
  const counts = { ...NO_CHANGES, ...countBy(entries, 'change'), unproven };
  const sales = salesIn(entries.filter(isTaken), masterOf(store).baseCurrencyOf(shift.branchId));
  return { shift, counts, sales, entries };
}

function itemFor({ store, user }, { entity, record, unproven }) {
  const item = relayedItemFor(entity, record, user);
  if (!unproven) return item;
  const earlier = store.queueItem(queueIdOf(entity, record.id));
  const theirs = earlier ? earlier.theirs : store.get(entity, record.id);
  const waiting = withStatus(item, 'waiting', 'awaitingOwnPhone');
  return { ...waiting, unproven, ...(theirs && { theirs }) };
}

/** Stores and queues what the preview showed, in one write. Taking a file again changes nothing. */
export const takeHandOver = (phone, bytes) =>
  phone.store.commit(async (tx) => {
    const preview = await previewHandOver(phone, bytes);
    for (const entry of preview.entries.filter(isTaken)) {
      replaceCopy({ store: phone.store, tx }, entry.entity, entry.record);
      tx.enqueue(itemFor(phone, entry));
    }
    const [{ record: shift }] = preview.entries;
    signOffIfEnded(phone, tx, phone.store.sheet(shift.id), shift);
    return preview;
  });
