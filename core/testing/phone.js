import { randomUUID } from 'node:crypto';
import { closeShift } from '../phone/closeShift.js';
import { openShift } from '../phone/openShift.js';
import { saveSale } from '../phone/sales.js';
import { handOverMeters } from '../phone/stretches.js';
import { isRunning } from '../shifts/meters.js';
import { openStore } from '../store/store.js';
import { createDisk } from './disk.js';
import { masterTables, MORNING_MS, users } from './station.js';

/** A clock that moves on a second whenever it is read, so that no two records share a time. */
export function tickingClock(startMs = MORNING_MS) {
  let nowMs = startMs;
  return () => (nowMs += 1000);
}

/** A phone that is set up and signed in, with the real store on a simulated disk. */
export async function createTestPhone({
  user = users.supervisor,
  code = 'D03',
  tables = masterTables,
  now = tickingClock(),
  disk = createDisk({ now }),
} = {}) {
  const store = await openStore({ files: disk.files, flushed: disk.flushed, now });
  await store.commit((tx) => {
    tx.set('device', { code, name: `Phone ${code}` });
    tx.set('master', tables);
  });
  return { store, user, now, newId: randomUUID, disk };
}

/** Opens point `p2`, whose one meter is `m3`. */
export const openAt = (phone, opening = '1000', employeeIds = ['e1']) =>
  openShift(phone, { pointId: 'p2', employeeIds, meters: { m3: { opening, reason: 'as read' } } });

export const pay = (methodId, amount, currencyId = 'sar', couponSerial) => ({
  methodId,
  amount,
  currencyId,
  couponSerial,
});

/** A sale form for `{ qty }` or `{ amount }`, paid exactly in cash unless it has `payments`. */
export const saleForm = (phone, shift, { qty, amount, methodId = 'cash', ...fields }) => ({
  id: phone.newId(),
  meterId: phone.store.sheet(shift.id).readings[0].meterId,
  enteredAs: qty === undefined ? 'amount' : 'qty',
  value: qty ?? amount,
  payments: [pay(methodId)],
  ...fields,
});

export async function sell(phone, shift, sale) {
  await phone.store.loadSheet(shift.id);
  return saveSale(phone, shift.id, saleForm(phone, shift, sale));
}

export const runningIn = (phone, shift) => phone.store.sheet(shift.id).readings.filter(isRunning);

/** The same typed closing for every running reading. */
export const closingsAt = (phone, shift, closing, more) =>
  Object.fromEntries(runningIn(phone, shift).map(({ id }) => [id, { closing, ...more }]));

export const handOverAt = (phone, shift, closing, employeeId = 'e3') =>
  handOverMeters(phone, shift.id, {
    readingIds: runningIn(phone, shift).map(({ id }) => id),
    employeeId,
    closings: closingsAt(phone, shift, closing),
  });

export const closeAt = (phone, shift, closing, more) =>
  closeShift(phone, shift.id, { closings: closingsAt(phone, shift, closing, more) });
