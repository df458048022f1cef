import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { voidMovement } from '../phone/cash.js';
import { reverseInvoice } from '../phone/corrections.js';
import {
  MORNING_COUNT,
  move,
  settle,
  workShift,
  workWholeMorning,
} from '../settlement/testing/counts.js';
import { totalsOf } from '../settlement/totals.js';
import { closeAt, createTestPhone, openAt, pay, sell } from '../testing/phone.js';
import { master, masterTables } from '../testing/station.js';
import { linesToPost } from './lines.js';
import { salesOf } from './sales.js';
import { balancesOf, dueLines } from './testing/books.js';

const HUNDRED_LITRES = { sales: '-202.61', tax: '-30.39' };
const reason = 'A mistake';

let phone;
beforeEach(async () => (phone = await createTestPhone()));

const linesOf = async (shift) => dueLines(await phone.store.loadSheet(shift.id), master);
const booksOf = async (shift) => balancesOf(await linesOf(shift));

function moveDollarTo(rate) {
  const currencies = masterTables.currencies.map((row) =>
    row.id === 'usd' ? { ...row, rate } : row,
  );
  return phone.store.commit((tx) => tx.set('master', { ...masterTables, currencies }));
}

test('the books of a whole morning', async () => {
  const shift = await workWholeMorning(phone);
  await settle(phone, shift, MORNING_COUNT);
  assert.deepEqual(await booksOf(shift), {
    safe: '2875.00',
    cardClearing: '1165.00',
    coupons: '69.90',
    customers: '466.00',
    expenses: '30.00',
    employeeDues: '7.50',
    sales: '-4011.66',
    tax: '-601.74',
  });
});

for (const [count, books] of [
  [{ sar: '200' }, { safe: '200.00', employeeDues: '33.00' }],
  [
    { sar: '200', shortageOutcome: 'writtenOff' },
    { safe: '200.00', shortages: '33.00' },
  ],
  [{ sar: '240' }, { safe: '240.00', otherIncome: '-7.00' }],
  [
    { sar: '0', network: '250' },
    { cardClearing: '250.00', otherIncome: '-17.00' },
  ],
]) {
  test(`100 L counted as ${JSON.stringify(count)}`, async () => {
    const shift = await workShift(phone, '1100');
    await settle(phone, shift, count);
    assert.deepEqual(await booksOf(shift), { ...HUNDRED_LITRES, ...books });
  });
}

test('the minor unit that a payment may be off by goes to rounding', async () => {
  const shift = await workShift(phone, '1100', [{ qty: '100', payments: [pay('cash', '232.99')] }]);
  await settle(phone, shift, { sar: '232.99' });
  assert.deepEqual(await booksOf(shift), { ...HUNDRED_LITRES, safe: '232.99', rounding: '0.01' });
});

test('a reversal and a voided movement leave nothing in the books', async () => {
  const shift = await openAt(phone);
  const sale = await sell(phone, shift, { amount: '50', payments: [pay('cash', '20', 'usd')] });
  const float = await move(phone, shift, 'float', '200');
  await reverseInvoice(phone, shift.id, { invoiceId: sale.id, reason });
  await voidMovement(phone, shift.id, { movementId: float.id, reason });
  assert.deepEqual(linesToPost(await linesOf(shift), []), []);
});

test('notes counted exactly are no difference when their rate moves', async () => {
  const shift = await openAt(phone);
  await sell(phone, shift, {
    qty: '50',
    payments: [pay('cash', '20', 'usd'), pay('cash', '41.50')],
  });
  await moveDollarTo('3.800000');
  await sell(phone, shift, {
    qty: '50',
    payments: [pay('cash', '20', 'usd'), pay('cash', '40.50')],
  });
  await moveDollarTo('4.000000');
  await move(phone, shift, 'drop', '10', 'usd');
  await closeAt(phone, shift, '1100');
  const { countedCash, netDifference } = await settle(phone, shift, { sar: '82', usd: '30' });
  assert.deepEqual([countedCash, netDifference], ['233.00', '0.00']);
  const { sales, tax, ...cash } = await booksOf(shift);
  assert.deepEqual(cash, { safe: '235.25', exchange: '-2.25' });
});

test('a missing note is owed at the rate that it was taken for', async () => {
  const shift = await workShift(phone, '1100', [
    { qty: '100', payments: [pay('cash', '20', 'usd'), pay('cash', '158')] },
  ]);
  await moveDollarTo('4.000000');
  await settle(phone, shift, { sar: '158', usd: '0' });
  assert.deepEqual(await booksOf(shift), {
    ...HUNDRED_LITRES,
    safe: '158.00',
    employeeDues: '75.00',
  });
});

test('a foreign note taken for an uninvoiced fill counts at the day’s rate', async () => {
  const shift = await workShift(phone, '1100');
  await settle(phone, shift, { sar: '158', usd: '20' });
  await moveDollarTo('4.000000');
  await settle(phone, shift, { sar: '157', reason });
  assert.deepEqual(await booksOf(shift), {
    ...HUNDRED_LITRES,
    safe: '232.00',
    employeeDues: '1.00',
  });
});

test('a lost coupon is owed at its face value, and leaves the coupon account at nothing', async () => {
  const shift = await workShift(phone, '1100', [{ qty: '100', payments: [pay('coupon', '250')] }]);
  await settle(phone, shift, { sar: '0', coupon: '0' });
  assert.deepEqual(await booksOf(shift), {
    ...HUNDRED_LITRES,
    employeeDues: '250.00',
    otherIncome: '-17.00',
  });
});

test('a late card invoice that the slips already held changes no balance', async () => {
  const shift = await workShift(phone, '1100');
  await settle(phone, shift, { sar: '186.40', network: '46.60' });
  await sell(phone, shift, { qty: '20', methodId: 'network' });
  assert.deepEqual(await booksOf(shift), {
    ...HUNDRED_LITRES,
    safe: '186.40',
    cardClearing: '46.60',
  });
});

for (const [event, happen, qty, total] of [
  [
    'by another employee',
    (shift) => sell(phone, shift, { qty: '4.5', employeeId: 'e2' }),
    '100.00',
    '233.00',
  ],
  [
    'for more than the meter sales',
    (shift) => sell(phone, shift, { qty: '120' }),
    '130.00',
    '302.90',
  ],
  [
    'that reverses a counted one',
    (shift, invoiceId) => reverseInvoice(phone, shift.id, { invoiceId, reason }),
    '100.00',
    '233.00',
  ],
]) {
  test(`a late invoice ${event} puts no litre in the books twice`, async () => {
    const shift = await workShift(phone, '1100', [{ qty: '10' }]);
    await settle(phone, shift, { sar: '233' });
    await happen(shift, phone.store.sheet(shift.id).invoices[0].id);
    const sales = salesOf(phone.store.sheet(shift.id), master);
    assert.deepEqual(totalsOf(sales, ['qty', 'total'], 2), { qty, total });
    assert.equal((await booksOf(shift)).sales, `-${totalsOf(sales, ['net'], 2).net}`);
  });
}

test('a revision posts only its difference', async () => {
  const shift = await workShift(phone, '1100');
  await settle(phone, shift, { sar: '200' });
  const posted = await linesOf(shift);
  await settle(phone, shift, { sar: '230', reason });
  assert.deepEqual(linesToPost(await linesOf(shift), posted), [
    { job: 'safe', currencyId: 'sar', currencyAmount: '30.00', amount: '30.00' },
    { job: 'employeeDues', employeeId: 'e1', amount: '-30.00' },
  ]);
});
