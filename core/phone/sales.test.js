import assert from 'node:assert/strict';
import { test } from 'node:test';
import pick from 'lodash/pick.js';
import { fixed, sum } from '../money.js';
import { parseRecord } from '../records/index.js';
import { checkInvoice } from '../sales/checks.js';
import { syncStateOf } from '../sync/queue.js';
import { closeAt, createTestPhone, openAt, pay, saleForm, sell } from '../testing/phone.js';
import { masterTables, users } from '../testing/station.js';
import { openShift } from './openShift.js';
import { masterOf } from './phone.js';
import { creditWarning, reviewSaleOn, saveDraft, saveSale, voidDraft } from './sales.js';
import { signOff } from './signOff.js';

async function atThePump({ price = '2.330', ...options } = {}) {
  const products = masterTables.products.map((product) => ({ ...product, price }));
  const phone = await createTestPhone({ tables: { ...masterTables, products } });
  return { phone: { ...phone, ...options }, shift: await openAt(phone) };
}

const review = ({ phone, shift }, sale) =>
  reviewSaleOn(phone, phone.store.sheet(shift.id), saleForm(phone, shift, sale));

const taken = ({ payments }) => payments.map((p) => `${p.kind} ${p.amount} ${p.currencyId}`);

const FIGURES = [
  [{ qty: '10' }, {}, { total: '23.30', net: '20.26', tax: '3.04' }],
  [{ qty: '4.5' }, {}, { total: '10.49' }],
  [{ amount: '10.00' }, {}, { net: '8.70', tax: '1.30' }],
  [{ amount: '200.00' }, { price: '19.250' }, { qty: '10.390', total: '200.00' }],
  [{ qty: '10' }, { priceInclTax: false }, { net: '23.30', tax: '3.50', total: '26.80' }],
  [{ amount: '50' }, { priceInclTax: false }, { qty: '18.660', net: '43.48', total: '50.00' }],
  [{ qty: '١٢٫٥' }, {}, { qty: '12.500', total: '29.13' }],
  [{ qty: '12,5' }, {}, { qty: '12.500', total: '29.13' }],
];

for (const [sale, options, expected] of FIGURES) {
  test(`${JSON.stringify({ ...sale, ...options })} gives ${JSON.stringify(expected)}`, async () => {
    const { phone, shift } = await atThePump(options);
    const invoice = await sell(phone, shift, sale);
    assert.deepEqual(pick(invoice, Object.keys(expected)), expected);
    const context = { master: masterOf(phone.store), shift };
    assert.deepEqual(checkInvoice(parseRecord('invoices', invoice), context), invoice);
  });
}

const TENDERS = [
  ['23.30', [pay('cash', '50')], '26.70', ['cash 50.00 sar', 'cash -26.70 sar']],
  [
    '100',
    [pay('network', '60'), pay('cash', '50')],
    '10.00',
    ['network 60.00 sar', 'cash 50.00 sar', 'cash -10.00 sar'],
  ],
  ['50', [pay('cash', '20', 'usd')], '25.00', ['cash 20.00 usd', 'cash -25.00 sar']],
  [
    '100',
    [pay('cash', '50'), pay('cash', '20', 'usd')],
    '25.00',
    ['cash 50.00 sar', 'cash 20.00 usd', 'cash -25.00 sar'],
  ],
  ['100', [pay('cash'), pay('network', '60')], '0.00', ['cash 40.00 sar', 'network 60.00 sar']],
  ['10', [pay('cash', undefined, 'usd')], '0.01', ['cash 2.67 usd', 'cash -0.01 sar']],
  ['69.90', [pay('coupon', '100')], '0.00', ['coupon 69.90 sar']],
  ['23.30', [pay('network', '6.21', 'usd')], '0.00', ['network 6.21 usd']],
];

for (const [amount, payments, change, expected] of TENDERS) {
  test(`${amount} is paid as ${expected.join(', ')}`, async () => {
    const pump = await atThePump();
    const shown = pick(review(pump, { amount, payments }), ['balance', 'change', 'problems']);
    assert.deepEqual(shown, { balance: '0.00', change, problems: {} });
    assert.deepEqual(taken(await sell(pump.phone, pump.shift, { amount, payments })), expected);
  });
}

const REFUSALS = [
  [{ meterId: undefined, qty: '1' }, 'meterId', 'meterRequired'],
  [{ qty: '' }, 'qty', 'required'],
  [{ amount: '0' }, 'amount', 'mustBePositive'],
  [{ qty: '0.001' }, 'qty', 'saleTooSmall'],
  [{ qty: '20001' }, 'qty', 'saleTooLarge'],
  [{ qty: '10', payments: [] }, 'payments', 'paymentRequired'],
  [{ qty: '10', payments: [pay('cash', '23.28')] }, 'payments', 'balanceLeft'],
  [{ qty: '10', payments: [pay('cash', 'x')] }, 'payments.0.amount', 'notANumber'],
  [{ qty: '10', payments: [pay('network', '50')] }, 'payments.0.amount', 'onlyCashGivesChange'],
  [{ qty: '10', payments: [pay('coupon', '9', 'usd')] }, 'payments.0.amount', 'baseCurrencyOnly'],
  [{ qty: '10', methodId: 'credit' }, 'customerId', 'customerRequired'],
];

test('a sale that cannot be saved names the field, and takes no number', async () => {
  const { phone, shift } = await atThePump();
  for (const [sale, field, code] of REFUSALS) {
    await assert.rejects(sell(phone, shift, sale), (error) => error.problems[field].code === code);
  }
  assert.equal((await sell(phone, shift, { qty: '10' })).number, 'D03-0001');
});

test('a hundred sales of 10.00 hold tax of 130.00', async () => {
  const { phone, shift } = await atThePump();
  for (let sale = 0; sale < 100; sale += 1) await sell(phone, shift, { amount: '10' });
  const tax = sum(phone.store.sheet(shift.id).invoices, (invoice) => invoice.tax);
  assert.equal(fixed(tax, 2), '130.00');
});

test('dinars have three decimals, and a tolerance of one fils', async () => {
  const phone = await createTestPhone();
  const shift = await openShift(phone, { pointId: 'p4', employeeIds: ['e5'] });
  const paying = (amount) => ({ qty: '53.657', payments: [pay('cash', amount, 'kwd')] });
  await assert.rejects(sell(phone, shift, paying('5.630')), { params: { balance: '0.004' } });
  assert.equal((await sell(phone, shift, paying('5.633'))).total, '5.634');
});

test('Save tapped twice makes one invoice', async () => {
  const { phone, shift } = await atThePump();
  const form = saleForm(phone, shift, { qty: '10' });
  const [first, second] = await Promise.all([1, 2].map(() => saveSale(phone, shift.id, form)));
  assert.deepEqual(second, first);
  assert.deepEqual(phone.store.sheet(shift.id).invoices, [first]);
  assert.equal(syncStateOf(phone.store, 'invoices', first), 'saved');
});

test('numbers run on across shifts', async () => {
  const { phone, shift } = await atThePump();
  await sell(phone, shift, { qty: '10' });
  await closeAt(phone, shift, '1010');
  assert.equal((await sell(phone, await openAt(phone, '1010'), { qty: '1' })).number, 'D03-0002');
});

test('a coupon serial is taken once a shift, however it is typed', async () => {
  const { phone, shift } = await atThePump();
  const withCoupon = (serial) => ({ qty: '10', payments: [pay('coupon', '50', 'sar', serial)] });
  const [payment] = (await sell(phone, shift, withCoupon('a-12'))).payments;
  assert.deepEqual([payment.couponSerial, payment.faceValue], ['A-12', '50.00']);
  await assert.rejects(sell(phone, shift, withCoupon(' A-١٢')), { code: 'couponUsed' });
});

test('the credit warning counts sales that have not synced', async () => {
  const pump = await atThePump();
  const onCredit = (amount) => ({ amount, methodId: 'credit', customerId: 'c1' });
  const warningFor = (amount) =>
    creditWarning(pump.phone.store, {
      branchId: 'north',
      customerId: 'c1',
      payments: review(pump, onCredit(amount)).payments,
    });
  assert.equal(warningFor('1000'), undefined);
  await sell(pump.phone, pump.shift, onCredit('600'));
  assert.deepEqual(warningFor('400.01'), { balance: '5000.01', creditLimit: '5000.00' });
});

test('a draft has no number, blocks closing, and becomes a sale or is voided', async () => {
  const { phone, shift } = await atThePump();
  const [kept, dropped] = ['10', '1,'].map((qty) => saleForm(phone, shift, { qty }));
  assert.equal((await saveDraft(phone, shift.id, kept)).number, undefined);
  await saveDraft(phone, shift.id, dropped);
  await assert.rejects(closeAt(phone, shift, '1010'), { code: 'draftsOpen', params: { count: 2 } });

  await voidDraft(phone, shift.id, dropped.id);
  await assert.rejects(saveSale(phone, shift.id, dropped), { code: 'notADraft' });
  assert.equal((await saveSale(phone, shift.id, kept)).number, 'D03-0001');
  assert.equal((await closeAt(phone, shift, '1010')).state, 'closing');
});

test('a cashier sells in their own name only, and a manager not at all', async () => {
  const { phone, shift } = await atThePump();
  const sellAs = (user, employeeId) => sell({ ...phone, user }, shift, { qty: '1', employeeId });
  assert.equal((await sellAs(users.cashier2, 'e2')).employeeId, 'e2');
  await assert.rejects(sellAs(users.cashier2, 'e1'), { code: 'notOwnName' });
  await assert.rejects(sellAs(users.manager, 'e1'), { code: 'notPermitted' });
  await assert.rejects(sellAs(users.outsider, 'e1'), { code: 'branchNotAllowed' });
});

test('a phone signs off with its count and total, and a further sale undoes that', async () => {
  const { phone, shift } = await atThePump();
  const shown = () => pick(phone.store.sheet(shift.id).signOffs[0], ['state', 'count', 'total']);
  await sell(phone, shift, { qty: '10' });
  await sell(phone, shift, { qty: '20' });
  await signOff(phone, shift.id);
  assert.deepEqual(shown(), { state: 'signedOff', count: 2, total: '69.90' });
  await sell(phone, shift, { qty: '1' });
  assert.deepEqual(shown(), { state: 'selling' });
});
