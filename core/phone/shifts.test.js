import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseRecord } from '../records/index.js';
import { checkMovement, checkReading, checkShift } from '../shifts/checks.js';
import { meteredQty } from '../shifts/meters.js';
import {
  closeAt,
  closingsAt,
  createTestPhone,
  openAt,
  runningIn,
  sell,
  tickingClock,
} from '../testing/phone.js';
import { master, masterTables, users } from '../testing/station.js';
import { moveCash, voidMovement } from './cash.js';
import { nextOpenings, openShift } from './openShift.js';
import { addTestLitres, correctReading } from './readings.js';
import { changePrice, handOverMeters, replaceMeter } from './stretches.js';

async function opened(opening) {
  const phone = await createTestPhone();
  const shift = await openAt(phone, opening);
  return { phone, shift, readingId: runningIn(phone, shift)[0].id };
}

const stretches = (phone, shift) =>
  phone.store
    .sheet(shift.id)
    .readings.map((r) => `${r.employeeId} ${+r.opening}-${+r.closing || ''} at ${+r.unitPrice}`);

const nextOpening = async (phone) => (await nextOpenings(phone.store, 'p2'))[0];

test('a point has one open shift, and the next opens at the last closing', async () => {
  const { phone, shift } = await opened();
  await assert.rejects(openAt(phone), { code: 'pointAlreadyOpen' });
  await closeAt(phone, shift, '1120');
  await assert.rejects(openAt(phone, '1100'), { code: 'openingAlreadySold' });
  const next = await openShift(phone, { pointId: 'p2', employeeIds: ['e2'] });
  assert.equal(next.previousShiftId, shift.id);
  assert.deepEqual(stretches(phone, next), ['e2 1120- at 2.33']);
});

test('another opening takes a supervisor and a reason', async () => {
  const phone = await createTestPhone();
  const unexplained = { pointId: 'p2', employeeIds: ['e1'], meters: { m3: { opening: '1005' } } };
  await assert.rejects(openShift(phone, unexplained), { code: 'openingDiffers' });
  await assert.rejects(openAt({ ...phone, user: users.cashier }, '1005'), { code: 'notPermitted' });
  assert.equal((await openAt({ ...phone, user: users.cashier })).state, 'open');
});

test('a shift takes its date and year from the branch’s clock', async () => {
  const openOn = async (time) =>
    openAt(await createTestPhone({ now: tickingClock(+new Date(time)) }));
  const shift = await openOn('2027-01-01T01:30:00+03:00');
  assert.deepEqual([shift.businessDate, shift.fiscalYearId], ['2027-01-01', 'sa-2027']);
  await assert.rejects(openOn('2026-12-31T23:30:00+03:00'), { code: 'fiscalYearClosed' });
  await assert.rejects(openOn('2031-01-01T12:00:00+03:00'), { code: 'noFiscalYear' });
});

test('a rollover is sold only once it is confirmed', async () => {
  const { phone, shift } = await opened('999990');
  await assert.rejects(closeAt(phone, shift, '10'), { code: 'confirmRollover' });
  await closeAt(phone, shift, '10', { rolloverConfirmed: true });
  assert.equal(meteredQty(phone.store.sheet(shift.id).readings[0]), '20.000');
});

test('a blank, lower or implausible closing is challenged at its field', async () => {
  const { phone, shift, readingId } = await opened('102000');
  for (const [closing, code] of [
    ['', 'required'],
    ['101500', 'closingBelowOpening'],
    ['130000', 'implausibleReading'],
    ['1020000', 'aboveMeterMaximum'],
  ]) {
    await assert.rejects(
      closeAt(phone, shift, closing, { rolloverConfirmed: true }),
      (error) => error.problems[readingId].code === code,
    );
  }
  assert.equal((await closeAt(phone, shift, '130000', { reason: 'tankers' })).state, 'closing');
});

test('a handover, a new price and a new meter each start a stretch', async () => {
  const { phone, shift, readingId } = await opened('102000');
  const at = (closing) => closingsAt(phone, shift, closing);
  const handover = { readingIds: [readingId], employeeId: 'e2', closings: at('102700') };
  await handOverMeters(phone, shift.id, handover);
  await assert.rejects(handOverMeters(phone, shift.id, handover), { code: 'readingAlreadyClosed' });
  const [{ id }] = await changePrice(phone, shift.id, {
    productId: '91',
    price: '٢٫٤',
    closings: at('103000'),
  });
  const replacement = { readingId: id, opening: '5', reason: 'stuck', closings: at('103100') };
  await replaceMeter(phone, shift.id, replacement);

  assert.deepEqual(stretches(phone, shift), [
    'e1 102000-102700 at 2.33',
    'e2 102700-103000 at 2.33',
    'e2 103000-103100 at 2.4',
    'e2 5- at 2.4',
  ]);
  assert.equal((await sell(phone, shift, { qty: '10' })).total, '24.00');
  assert.deepEqual(checkShift(parseRecord('shifts', shift), { master }), shift);
  for (const reading of phone.store.sheet(shift.id).readings) {
    assert.deepEqual(checkReading(parseRecord('readings', reading), { master, shift }), reading);
  }
});

test('a price entered offline holds until the master data has a new one', async () => {
  const { phone, shift } = await opened();
  const closings = closingsAt(phone, shift, '1400');
  await changePrice(phone, shift.id, { productId: '91', price: '2.40', closings });
  await closeAt(phone, shift, '2000');
  assert.equal((await nextOpening(phone)).unitPrice, '2.400');

  const products = masterTables.products.map((product) => ({ ...product, price: '2.450' }));
  await phone.store.commit((tx) => tx.set('master', { ...masterTables, products }));
  assert.equal((await nextOpening(phone)).unitPrice, '2.450');
});

test('test litres add up, and cannot pass what the meter ran', async () => {
  const { phone, shift, readingId } = await opened();
  await addTestLitres(phone, shift.id, { readingId, qty: '20' });
  assert.equal((await addTestLitres(phone, shift.id, { readingId, qty: '5' })).testQty, '25.000');
  await assert.rejects(closeAt(phone, shift, '1024'), { code: 'testAboveMetered' });
});

test('a corrected closing carries on through idle shifts to the next opening', async () => {
  const { phone, shift, readingId } = await opened('102000');
  await closeAt(phone, shift, '103800');
  const idle = await openAt(phone, '103800');
  await closeAt(phone, idle, '103800');
  const busy = await openAt(phone, '103800');
  await closeAt(phone, busy, '104000');

  const correct = (closing, reason) =>
    correctReading(phone, shift.id, { readingId, closing, reason });
  await assert.rejects(correct('103500'), { code: 'reasonRequired' });
  await assert.rejects(correct('104500', 'typo'), { code: 'passesNextClosing' });
  const { edits } = await correct('103500', 'typo');

  assert.deepEqual([edits[0].by, edits[0].was], ['supervisor', { closing: '103800.000' }]);
  assert.deepEqual(
    [shift, idle, busy].flatMap((one) => stretches(phone, one)),
    ['e1 102000-103500 at 2.33', 'e1 103500-103500 at 2.33', 'e1 103500-104000 at 2.33'],
  );
});

test('cash moves once, by a supervisor, and an expense says what for', async () => {
  const { phone, shift } = await opened();
  const form = {
    id: phone.newId(),
    kind: 'drop',
    employeeId: 'e1',
    currencyId: 'usd',
    amount: '٢٠',
  };
  const move = (changes, user = phone.user) =>
    moveCash({ ...phone, user }, shift.id, { ...form, ...changes });
  await assert.rejects(move({}, users.cashier), { code: 'notPermitted' });
  await assert.rejects(move({ kind: 'expense' }), { code: 'reasonRequired' });

  const [drop] = await Promise.all([move(), move()]);
  assert.deepEqual(phone.store.sheet(shift.id).movements, [drop]);
  assert.deepEqual([drop.amount, drop.rate], ['20.00', '3.750000']);
  assert.deepEqual(checkMovement(parseRecord('movements', drop), { master, shift }), drop);

  const voided = await voidMovement(phone, shift.id, { movementId: drop.id, reason: 'wrong name' });
  assert.deepEqual([voided.state, voided.revision], ['voided', 2]);
});
