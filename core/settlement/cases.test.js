import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import mapValues from 'lodash/mapValues.js';
import { postSettlement } from '../phone/settle.js';
import { changePrice } from '../phone/stretches.js';
import {
  closeAt,
  closingsAt,
  createTestPhone,
  handOverAt,
  openAt,
  pay,
  sell,
  tickingClock,
} from '../testing/phone.js';
import { formWith, MORNING_COUNT, settle, workShift, workWholeMorning } from './testing/counts.js';

let phone;
beforeEach(async () => (phone = await createTestPhone()));

const byType = (settlement, figure) => mapValues(settlement.types, figure);

test('a whole morning is 7.50 short', async () => {
  const settlement = await settle(phone, await workWholeMorning(phone), MORNING_COUNT);
  const [{ qty, gapQty, gapValue }] = settlement.lines;
  assert.deepEqual([qty, gapQty, gapValue], ['2000.000', '1685.623', '3927.50']);
  assert.deepEqual(byType(settlement, 'meterSales'), {
    cash: '2762.50',
    credit: '0.00',
    coupon: '0.00',
    network: '1165.00',
  });
  assert.deepEqual(byType(settlement, 'sales'), {
    cash: '2912.50',
    credit: '466.00',
    coupon: '69.90',
    network: '1165.00',
  });
  assert.deepEqual(
    settlement.currencies.map(({ due }) => due),
    ['1007.50', '20.00'],
  );
  const { expectedCash, countedCash, difference, netDifference } = settlement;
  assert.deepEqual(
    [expectedCash, countedCash, difference, netDifference],
    ['2912.50', '2905.00', '-7.50', '-7.50'],
  );
});

test('a meter that rolled over sold 20 L, once that is confirmed', async () => {
  const shift = await openAt(phone, '999990');
  await assert.rejects(closeAt(phone, shift, '10'), { code: 'confirmRollover' });
  await closeAt(phone, shift, '10', { rolloverConfirmed: true });
  const { lines, netDifference } = await settle(phone, shift, { sar: '46.60' });
  assert.deepEqual([lines[0].qty, netDifference], ['20.000', '0.00']);
});

for (const [closing, code] of [
  ['101500', 'closingBelowOpening'],
  ['', 'required'],
]) {
  test(`a closing of "${closing}" after 102000 is refused, and leaves nothing to post`, async () => {
    const shift = await openAt(phone, '102000');
    await assert.rejects(closeAt(phone, shift, closing, { rolloverConfirmed: true }), { code });
    await assert.rejects(settle(phone, shift, { sar: '0' }), { code: 'metersRunning' });
  });
}

test('a handover splits a meter, and the one who left is settled at once', async () => {
  const shift = await openAt(phone, '102000', ['e2']);
  await handOverAt(phone, shift, '102700');
  const first = await settle(phone, shift, { employeeId: 'e2', sar: '1631' });
  assert.equal(phone.store.get('shifts', shift.id).state, 'open');
  await closeAt(phone, shift, '103500');
  const second = await settle(phone, shift, { employeeId: 'e3', sar: '1864' });
  assert.deepEqual([first.expectedCash, second.expectedCash], ['1631.00', '1864.00']);
});

test('litres on each side of a price change are sold at their own price', async () => {
  const shift = await openAt(phone);
  await changePrice(phone, shift.id, {
    productId: '91',
    price: '2.40',
    closings: closingsAt(phone, shift, '1400'),
  });
  await closeAt(phone, shift, '2000');
  const { meterSales, expectedCash } = await settle(phone, shift, { sar: '2372' });
  assert.deepEqual(
    meterSales.map(({ total }) => total),
    ['932.00', '1440.00'],
  );
  assert.equal(expectedCash, '2372.00');
});

test('a card sale keyed as cash is no shortage', async () => {
  const shift = await workShift(phone, '1042.918', [{ amount: '100' }]);
  const settlement = await settle(phone, shift, { sar: '0', network: '100' });
  assert.deepEqual(byType(settlement, 'difference'), {
    cash: '-100.00',
    credit: '0.00',
    coupon: '0.00',
    network: '100.00',
  });
  assert.deepEqual([settlement.netDifference, settlement.shortageOutcome], ['0.00', undefined]);
});

test('a shift opened at 01:30 on 1 January in Riyadh is settled in the new year', async () => {
  phone = await createTestPhone({ now: tickingClock(Date.parse('2026-12-31T22:30:00Z')) });
  const shift = await workShift(phone, '1100');
  await settle(phone, shift, { sar: '233' });
  const { state, businessDate, fiscalYearId } = phone.store.get('shifts', shift.id);
  assert.deepEqual([state, businessDate, fiscalYearId], ['closed', '2027-01-01', 'sa-2027']);
});

// 110 L were pumped: 10 L on a card invoice of 23.30, and 233.00 of meter sales.
for (const [slips, shares, differences] of [
  [{}, ['233.00', '0.00', '0.00'], ['0.00', '0.00']],
  [{ network: '123.30', coupon: '50' }, ['83.00', '100.00', '50.00'], ['0.00', '0.00']],
  [{ network: '223.30', coupon: '50' }, ['0.00', '200.00', '33.00'], ['0.00', '17.00']],
  [{ network: '300', coupon: '50' }, ['0.00', '233.00', '0.00'], ['43.70', '50.00']],
  [{ network: '20' }, ['233.00', '0.00', '0.00'], ['-3.30', '0.00']],
  [{ network: '0' }, ['233.00', '0.00', '0.00'], ['-23.30', '0.00']],
]) {
  test(`slips of ${JSON.stringify(slips)} share meter sales as cash, card, coupons ${shares}`, async () => {
    const shift = await workShift(phone, '1110', [{ qty: '10', methodId: 'network' }]);
    const { cash, network, coupon } = (await settle(phone, shift, { sar: '0', ...slips })).types;
    assert.deepEqual([cash.meterSales, network.meterSales, coupon.meterSales], shares);
    assert.deepEqual([network.difference, coupon.difference], differences);
  });
}

test('coupons are handed in at their face value', async () => {
  const shift = await openAt(phone);
  await sell(phone, shift, { qty: '30', payments: [pay('coupon', '100')] });
  await closeAt(phone, shift, '1030');
  const form = { ...formWith({ sar: '0' }), slips: { coupon: '100' } };
  const { types, netDifference } = await postSettlement(phone, shift.id, 'e1', form);
  assert.deepEqual(
    [types.coupon.sales, types.coupon.expected, netDifference],
    ['69.90', '100.00', '0.00'],
  );
});
