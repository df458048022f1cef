import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import mapValues from 'lodash/mapValues.js';
import { createTestPhone } from '../testing/phone.js';
import { master } from '../testing/station.js';
import { BLANK_FORM, reviewCount, withGap, withMeterSales } from './count.js';
import { denominationsOf } from './notes.js';
import { formWith, viewOf, workShift, workWholeMorning } from './testing/counts.js';

const context = { master, base: master.get('currencies', 'sar') };

async function employeeAfter(work) {
  const phone = await createTestPhone();
  return (await viewOf(phone, await work(phone))).employee;
}

let morning;
let sold;
before(async () => {
  morning = await employeeAfter(workWholeMorning);
  sold = formWith({ sar: '1000', usd: '20' }, withMeterSales(BLANK_FORM, morning));
});

const problemsOf = (form, employee = morning) =>
  mapValues(reviewCount(employee, form, context).problems, 'code');

test('a blank is not zero, and a flagged gap must be explained', () => {
  assert.deepEqual(problemsOf(BLANK_FORM), {
    'gaps.m3': 'gapUnexplained',
    'drawers.sar': 'cashNotCounted',
    'drawers.usd': 'cashNotCounted',
  });
  assert.equal(reviewCount(morning, BLANK_FORM, context).isCounted, false);
  assert.deepEqual(problemsOf(sold), {});
});

test('the difference is worked out while a gap is still open', () => {
  const { isCounted, figures } = reviewCount(morning, { ...sold, gaps: {} }, context);
  assert.deepEqual([isCounted, figures.netDifference], [true, '2755.00']);
});

test('each bad amount is named at its own field', () => {
  const form = {
    ...formWith({ sar: '12.345', usd: '-1' }, sold),
    slips: { network: 'abc', coupon: ' ' },
  };
  assert.deepEqual(problemsOf(form), {
    'slips.network': 'notANumber',
    'drawers.sar': 'tooManyDecimals',
    'drawers.usd': 'mustNotBeNegative',
  });
});

test('notes and coins add up, in Arabic digits too, and set a typed total aside', () => {
  const sar = {
    amount: '5',
    isByNotes: true,
    notes: { 500: '٢', 5: '1', 0.25: '10', 1: '', 2: '0' },
  };
  const form = { ...sold, drawers: { ...sold.drawers, sar } };
  const [{ drawer, notes }] = reviewCount(morning, form, context).figures.currencies;
  assert.deepEqual([drawer, notes], ['1007.50', { 500: 2, 5: 1, 0.25: 10 }]);
});

test('half a note is refused at that note', () => {
  const form = {
    ...sold,
    drawers: { ...sold.drawers, sar: { isByNotes: true, notes: { 100: '1.5' } } },
  };
  assert.deepEqual(problemsOf(form), { 'drawers.sar.100': 'wholePieces' });
  assert.equal(reviewCount(morning, form, context).count.drawers.sar, undefined);
});

test('a currency is counted only in coins that its decimals can hold', () => {
  assert.equal(denominationsOf({ code: 'KWD', decimals: 3 }).at(-1), '0.005');
  assert.equal(denominationsOf({ code: 'SAR', decimals: 0 }).at(-1), '1');
  assert.deepEqual(denominationsOf({ code: 'XAF', decimals: 0 }), []);
});

test('a gap is accepted with a reason, which lapses if the gap changes', () => {
  const [line] = morning.lines;
  const accepting = (reason, gapQty = line.gapQty) =>
    withGap(sold, { ...line, gapQty }, { outcome: 'accepted', reason });
  assert.deepEqual(problemsOf(accepting('Leak')), {});
  assert.deepEqual(problemsOf(accepting(' ')), { 'gaps.m3': 'reasonRequired' });
  assert.deepEqual(problemsOf(accepting('Leak', '3.000')), { 'gaps.m3': 'gapUnexplained' });
  assert.deepEqual(withMeterSales(accepting('Leak'), morning), accepting('Leak'));
});

test('litres invoiced beyond the meter cannot be meter sales', async () => {
  const employee = await employeeAfter((phone) => workShift(phone, '1005', [{ qty: '10' }]));
  const form = withGap(formWith({ sar: '23.30' }), employee.lines[0], { outcome: 'meterSales' });
  assert.deepEqual(problemsOf(form, employee), { 'gaps.m3': 'gapUnexplained' });
});

test('a count is worked out without the invoices', () => {
  const bare = {
    ...morning,
    invoices: undefined,
    readings: morning.readings.map((reading) => ({ ...reading, invoices: undefined })),
  };
  assert.deepEqual(reviewCount(bare, sold, context), reviewCount(morning, sold, context));
});
