import assert from 'node:assert/strict';
import { test } from 'node:test';
import { balancesOf } from '#core/journal/testing/books.js';
import { voidInvoice } from '#core/phone/corrections.js';
import { nextOpenings } from '#core/phone/openShift.js';
import { correctReading } from '#core/phone/readings.js';
import {
  MORNING_COUNT,
  settle,
  workShift,
  workWholeMorning,
} from '#core/settlement/testing/counts.js';
import { closeAt, createTestPhone, openAt, sell } from '#core/testing/phone.js';
import { users } from '#core/testing/station.js';
import { copyShift, push } from '../records/testing/phones.js';
import { startStation } from '../records/testing/station.js';

const HUNDRED_LITRES = { sales: '-202.61', tax: '-30.39' };
const reason = 'Misread';

async function setUp(t) {
  const station = await startStation(t);
  const send = async (...args) => assert.deepEqual(await push(station, ...args), []);
  return { station, send, phone: await createTestPhone() };
}

async function joinedBy(user, phone, shift) {
  const other = await createTestPhone({ user, code: 'D04', now: phone.now });
  await copyShift(phone, other, shift);
  return other;
}

function correctClosing(phone, shift, closing) {
  const [{ id: readingId }] = phone.store.sheet(shift.id).readings;
  return correctReading(phone, shift.id, { readingId, closing, reason });
}

test('the server takes a whole morning as the phone settled it', async (t) => {
  const { station, send, phone } = await setUp(t);
  const shift = await workWholeMorning(phone);
  const settlement = await settle(phone, shift, MORNING_COUNT);
  await send(phone, shift);
  assert.deepEqual(await station.read(`/settlements/${settlement.id}`), settlement);
  const { sales, tax, employeeDues, employeeCash } = await station.balances();
  assert.deepEqual(
    [sales, tax, employeeDues, employeeCash],
    ['-4011.66', '-601.74', '7.50', undefined],
  );
});

test('a closing corrected after it synced reverses 699.00 and moves the next opening', async (t) => {
  const { station, send, phone } = await setUp(t);
  const shift = await openAt(phone, '102700');
  await closeAt(phone, shift, '103800');
  await settle(phone, shift, { sar: '1864' });
  await send(phone, shift);
  await correctClosing(phone, shift, '103500');
  await settle(phone, shift, { reason });
  await send(phone, shift);

  const { lines } = (await station.entries()).at(-1);
  assert.deepEqual(balancesOf(lines), { sales: '607.83', tax: '91.17', employeeDues: '-699.00' });
  assert.equal((await nextOpenings(phone.store, 'p2'))[0].opening, '103500.000');
  assert.equal((await station.masterRow('meters', 'm3')).lastReading, '103500.000');
});

for (const first of ['settlement', 'invoice']) {
  test(`a late card invoice leaves sales at 233.00 when the ${first} arrives first`, async (t) => {
    const { station, send, phone } = await setUp(t);
    const shift = await openAt(phone);
    await send(phone, shift);
    const cashier = await joinedBy(users.cashier, phone, shift);
    const invoice = await sell(cashier, shift, { qty: '20', methodId: 'network' });
    await closeAt(phone, shift, '1100');
    assert.equal((await settle(phone, shift, { sar: '186.40' })).difference, '-46.60');

    for (const one of first === 'invoice' ? [cashier, phone] : [phone, cashier])
      await send(one, shift);
    const books = { ...HUNDRED_LITRES, safe: '186.40', cardClearing: '46.60' };
    assert.deepEqual(await station.balances(), {
      ...books,
      employeeDues: '46.60',
      employeeCash: '-46.60',
    });

    await phone.store.commit((tx) => tx.put('invoices', invoice));
    assert.equal((await settle(phone, shift, { reason })).difference, '0.00');
    await send(phone, shift);
    assert.deepEqual(await station.balances(), books);
  });
}

for (const [sar, replies] of [
  ['233', []],
  ['230', ['409 conflict editedElsewhere']],
]) {
  test(`two supervisors who count 233 and ${sar} offline put one settlement in the books`, async (t) => {
    const { station, send, phone } = await setUp(t);
    const shift = await workShift(phone, '1100');
    const other = await joinedBy(users.supervisor2, phone, shift);
    await settle(phone, shift, { sar: '233' });
    await settle(other, shift, { sar });
    await send(phone, shift);
    assert.deepEqual(await push(station, other, shift), replies);
    assert.deepEqual(await station.balances(), { ...HUNDRED_LITRES, safe: '233.00' });
  });
}

test('a shift closes when two phones have settled one employee each', async (t) => {
  const { station, send, phone } = await setUp(t);
  const shift = await workShift(phone, '1100', [{ qty: '10', employeeId: 'e2' }]);
  const other = await joinedBy(users.supervisor2, phone, shift);
  await settle(phone, shift, { sar: '209.70' });
  await settle(other, shift, { employeeId: 'e2', sar: '23.30' });
  await send(phone, shift);
  await send(other, shift);
  assert.equal((await station.read(`/shifts/${shift.id}`)).state, 'closed');
});

test('a settlement waits for each record that it counted', async (t) => {
  const { station, send, phone } = await setUp(t);
  const shift = await workWholeMorning(phone);
  const settlement = await settle(phone, shift, MORNING_COUNT);
  for (const entity of ['shifts', 'readings', 'movements', 'invoices']) {
    assert.equal(await station.send('settlements', settlement), '409 wait awaitingRecord');
    await send(phone, shift, [entity]);
  }
  assert.equal(await station.send('settlements', settlement), '200 stored');
});

test('a settlement is checked against its records as they were when it counted them', async (t) => {
  const { station, send, phone } = await setUp(t);
  const shift = await workShift(phone, '1100', [{ qty: '10' }]);
  await settle(phone, shift, { sar: '233' });
  await correctClosing(phone, shift, '1090');
  await voidInvoice(phone, shift.id, {
    invoiceId: phone.store.sheet(shift.id).invoices[0].id,
    reason,
  });
  await send(phone, shift);
  assert.deepEqual(await station.balances(), { ...HUNDRED_LITRES, safe: '233.00' });
});

test('a settlement with any figure wrong is refused by that figure’s name', async (t) => {
  const { station, send, phone } = await setUp(t);
  const shift = await workWholeMorning(phone);
  await send(phone, shift);
  const settlement = await settle(phone, shift, MORNING_COUNT);
  for (const [field, spoil] of [
    ['netDifference', (body) => (body.netDifference = '0.00')],
    ['countedCash', (body) => (body.countedCash = '2912.50')],
    ['lines.0.qty', (body) => (body.lines[0].qty = '1900')],
    ['meterSales.0.tax', (body) => (body.meterSales[0].tax = '0')],
    ['currencies.1.rate', (body) => (body.currencies[1].rate = '4')],
    ['drawer', (body) => (body.currencies[0].notes = { 500: 1 })],
    ['types', (body) => delete body.types],
  ]) {
    const body = structuredClone(settlement);
    spoil(body);
    const { outcome, params } = (await station.put('settlements', body)).body;
    assert.deepEqual([outcome, params.field], ['refused', field]);
  }
  const withNumbers = { ...settlement, countedCash: 2905, difference: -7.5 };
  assert.deepEqual((await station.put('settlements', withNumbers)).body.record, settlement);
});
