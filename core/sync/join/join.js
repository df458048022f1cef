import findLast from 'lodash/findLast.js';
import max from 'lodash/max.js';
import uniqBy from 'lodash/uniqBy.js';
import { newRecord, putAndQueue } from '../../phone/phone.js';
import { noteSelling, ownSignOff, signOffWith } from '../../phone/signOff.js';
import { withoutBlanks } from '../../records/index.js';
import { emptySheet, isDraft, isOpen } from '../../records/sheet.js';
import { pendingAgain, queueIdOf } from '../queue.js';
import { keepCountedMoney } from './counts.js';
import { hostsFor } from './hosts.js';
import { copyIdIn, joinedIdOf, planLitres } from './litres.js';
import { joinReadings, relinkFollowers } from './readings.js';

function sequelTo(phone, last, { revision, baseRevision, edits, ...second }, readings) {
  const openings = uniqBy(readings, 'meterId').map(({ meterId, opening }) => [meterId, opening]);
  // Another phone's sequel may have come and gone while this one was still selling in the second.
  const hadSequel = phone.store.get('shifts', joinedIdOf(second.id));
  return newRecord(phone, {
    ...second,
    id: hadSequel ? joinedIdOf(second.id, last.id) : joinedIdOf(second.id),
    previousShiftId: last.id,
    openings: Object.fromEntries(openings),
  });
}

/** The sheet in which the second shift lives on, with its shift written as the plan has it. */
function makeHome(phone, tx, { second, hosts, plan }) {
  const host = plan.place === 'first' ? hosts[0] : hosts.at(-1);
  const write = (shift) => putAndQueue(phone, tx, 'shifts', shift);
  if (plan.place === 'sequel') {
    return emptySheet(write(sequelTo(phone, host.shift, second.shift, plan.added)));
  }
  if (!plan.closesHost) return host;
  return {
    ...host,
    shift: write({ ...host.shift, state: 'closing', closedAt: second.shift.closedAt }),
  };
}

/** Gives the function that finds the sheet whose readings cover the time of a record. */
function sheetFinder({ second, hosts, home, plan }) {
  const originals = new Map(second.invoices.map((invoice) => [invoice.id, invoice]));
  return (record) => {
    // An invoice added after the closing is still for fuel that was pumped before it.
    const { createdAt } = originals.get(record.reversesId) ?? record;
    const time = createdAt > second.shift.closedAt ? second.shift.closedAt : createdAt;
    const isAtHome =
      isDraft(record) ||
      plan.place === 'first' ||
      (plan.place === 'sequel' &&
        max([time, second.shift.openedAt]) >= hosts.at(-1).shift.closedAt);
    if (isAtHome) return home;
    const host = findLast(
      hosts,
      (_, index) => index === 0 || hosts[index - 1].shift.closedAt < time,
    );
    return host.shift.id === home.shift.id ? home : host;
  };
}

function moveRecords({ store }, tx, joining, readings) {
  const sheetFor = sheetFinder(joining);
  const move = (entity) => (record) => {
    const shiftId = sheetFor(record).shift.id;
    const copyId = copyIdIn(joining.plan, record.readingId);
    const readingId = readings.find((one) => one.id === copyId && one.shiftId === shiftId)?.id;
    const moved = withoutBlanks({ ...record, shiftId, readingId });
    const item = store.queueItem(queueIdOf(entity, record.id));
    tx.put(entity, moved);
    if (item) tx.enqueue({ ...pendingAgain(item), shiftId });
    return moved;
  };
  joining.second.movements.forEach(move('movements'));
  return joining.second.invoices.map(move('invoices'));
}

function renewSignOffs(phone, { tx, master }, { second, hosts, home }, moved) {
  const signOff = ownSignOff(phone.store, second);
  for (const sheet of uniqBy([home, ...hosts], 'shift.id')) {
    const arrived = moved.filter(({ shiftId }) => shiftId === sheet.shift.id);
    const own = arrived.find(({ deviceCode }) => deviceCode === signOff?.deviceCode);
    const work = { tx, master, sheet, shift: sheet.shift };
    if (!own) continue;
    if (isOpen(sheet.shift) && signOff.state === 'selling') noteSelling(phone, work, own);
    else signOffWith(phone, work, [...sheet.invoices, ...arrived]);
  }
}

function dropSecond(tx, { shift, readings, signOffs, settlements }) {
  const dropped = { readings, signOffs, settlements, shifts: [shift] };
  for (const [entity, records] of Object.entries(dropped)) {
    for (const record of records) {
      tx.remove(entity, record);
      tx.dequeue(queueIdOf(entity, record.id));
    }
  }
}

/**
 * Dissolves a shift that the server refused because `firstId` claims the same litres.
 * Every sale is kept, and each litre counts once. Gives the id of the shift to go on in.
 */
export async function joinShifts(phone, work, firstId) {
  const { tx, sheet: second } = work;
  const hosts = await hostsFor(phone.store, second.shift, firstId);
  const plan = planLitres(second, hosts);
  const home = makeHome(phone, tx, { second, hosts, plan });
  const joining = { second, hosts, home, plan };

  const readings = joinReadings(phone, tx, joining);
  renewSignOffs(phone, work, joining, moveRecords(phone, tx, joining, readings));
  keepCountedMoney(phone.store, tx, joining);
  await relinkFollowers(phone, tx, joining, readings);
  dropSecond(tx, second);
  return home.shift.id;
}
