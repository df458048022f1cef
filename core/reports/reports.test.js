import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reverseInvoice, voidInvoice } from '../phone/corrections.js';
import { openShift } from '../phone/openShift.js';
import { saveDraft } from '../phone/sales.js';
import { handOverMeters, replaceMeter } from '../phone/stretches.js';
import {
  MORNING_COUNT,
  settle,
  workShift,
  workWholeMorning,
} from '../settlement/testing/counts.js';
import {
  closeAt,
  closingsAt,
  createTestPhone,
  openAt,
  pay,
  runningIn,
  saleForm,
  sell,
  tickingClock,
} from '../testing/phone.js';
import { users } from '../testing/station.js';
import { reportOnPhone } from './onPhone.js';

function report(phone, name, filters) {
  const [subject, type] = name.split('/');
  return reportOnPhone(phone, { subject, type, companyId: 'sa', ...filters });
}

const read = (row, fields) => fields.replace(/\w+/g, (field) => row[field]);
const readAll = (rows, fields) => rows.map((row) => read(row, fields));

const morning = await createTestPhone();
await settle(morning, await workWholeMorning(morning), MORNING_COUNT);

test('every sales report of a whole morning has the same totals, meter sales included', async () => {
  for (const type of ['summary', 'detailed', 'financial', 'inventory']) {
    const { totals } = await report(morning, `sales/${type}`);
    assert.equal(read(totals, 'qty net tax total'), '1980.000 4011.66 601.74 4613.40', type);
  }
  const { totals } = await report(morning, 'sales/summary');
  assert.equal(read(totals, 'invoices meterSales'), '4 3927.50');
});

test('takings are given by sale type and currency, with each employee’s difference', async () => {
  const { rows, breakdowns } = await report(morning, 'sales/financial');
  assert.deepEqual(readAll(rows, 'kind currencyId amount takings'), [
    'cash sar 2837.50 2837.50',
    'cash usd 20.00 75.00',
    'credit sar 466.00 466.00',
    'coupon sar 69.90 69.90',
    'network sar 1165.00 1165.00',
  ]);
  assert.deepEqual(readAll(breakdowns.employees, 'employeeId cash netDifference'), [
    'e1 2912.50 -7.50',
  ]);
});

test('the settlement reports give the morning as it was posted', async () => {
  for (const [type, fields, expected] of [
    [
      'summary',
      'date settlements qty total surplus shortage',
      '2027-01-05 1 1980.000 4613.40 0.00 7.50',
    ],
    ['detailed', 'state expectedCash countedCash netDifference', 'posted 2912.50 2905.00 -7.50'],
    ['financial', 'cash credit coupon network charged', '2912.50 466.00 69.90 1165.00 7.50'],
    [
      'inventory',
      'opening closing testQty meterSalesQty qty',
      '100000.000 102000.000 20.000 1685.623 1980.000',
    ],
  ]) {
    assert.deepEqual(readAll((await report(morning, `settlements/${type}`)).rows, fields), [
      expected,
    ]);
  }
  const { currencies } = (await report(morning, 'settlements/financial')).breakdowns;
  assert.deepEqual(readAll(currencies, 'currencyId due drawer drawerDifference'), [
    'sar 1007.50 1000.00 -7.50',
    'usd 20.00 20.00 0.00',
  ]);
});

test('a hundred sales of 10.00 report the tax that their invoices charged', async () => {
  const phone = await createTestPhone();
  await workShift(phone, '1500', Array(100).fill({ amount: '10' }));
  assert.equal((await report(phone, 'sales/financial')).totals.tax, '130.00');
});

test('a reversal is listed and cancels its sale, and drafts and voids count for nothing', async () => {
  const phone = await createTestPhone();
  const shift = await openAt(phone);
  const split = { amount: '100', payments: [pay('network', '33.33'), pay('cash', '100')] };
  const [reversed, voided] = [await sell(phone, shift, split), await sell(phone, shift, split)];
  await sell(phone, shift, { qty: '10' });
  await reverseInvoice(phone, shift.id, { invoiceId: reversed.id, reason: 'wrong pump' });
  await voidInvoice(phone, shift.id, { invoiceId: voided.id, reason: 'twice' });
  await saveDraft(phone, shift.id, saleForm(phone, shift, { qty: '5' }));

  const { rows, totals, unsettledShifts } = await report(phone, 'sales/detailed');
  assert.deepEqual(readAll(rows, 'type total'), [
    'invoice 100.00',
    'invoice 23.30',
    'reversal -100.00',
  ]);
  assert.deepEqual([totals.total, unsettledShifts], ['23.30', 1]);
  assert.deepEqual(readAll((await report(phone, 'sales/financial')).rows, 'kind qty net tax'), [
    'cash 10.000 20.26 3.04',
    'network 0.000 0.00 0.00',
  ]);
});

test('a late invoice takes its litres out of meter sales, and marks the settlement', async () => {
  const phone = await createTestPhone();
  const shift = await workShift(phone, '1100');
  await settle(phone, shift, { sar: '186.40' });
  await sell(phone, shift, { qty: '20', methodId: 'network' });
  const { totals } = await report(phone, 'sales/summary');
  assert.equal(read(totals, 'qty meterSales total'), '100.000 186.40 233.00');
  assert.equal((await report(phone, 'settlements/detailed')).rows[0].state, 'needsRevision');
});

test('a break between shifts is reported, even when only the later shift is asked for', async () => {
  const phone = await createTestPhone();
  await workShift(phone, '1100');
  const skipped = await closeAt(phone, await openAt(phone, '1130'), '1200');
  await closeAt(phone, await openAt(phone, '500'), '605');

  const { rows, breakdowns } = await report(phone, 'sales/inventory');
  assert.deepEqual(readAll(rows, 'opening closing meteredQty breakQty'), [
    '1000.000 605.000 275.000 -670.000',
  ]);
  assert.deepEqual(readAll(breakdowns.breaks, 'lastClosing opening breakQty reason'), [
    '1100.000 1130.000 30.000 as read',
    '1200.000 500.000 -700.000 as read',
  ]);
  const alone = await report(phone, 'sales/inventory', { shiftId: skipped.id });
  assert.equal(read(alone.totals, 'meteredQty breakQty'), '70.000 30.000');
});

test('a rollover, a handover and a new meter skip no litres', async () => {
  const phone = await createTestPhone();
  const shift = await openAt(phone, '999990', ['e1', 'e2']);
  const running = () => runningIn(phone, shift)[0].id;
  const closings = (value) => closingsAt(phone, shift, value, { rolloverConfirmed: true });
  await handOverMeters(phone, shift.id, {
    readingIds: [running()],
    employeeId: 'e2',
    closings: closings('10'),
  });
  await replaceMeter(phone, shift.id, {
    readingId: running(),
    opening: '500',
    reason: 'leak',
    closings: closings('40'),
  });
  await closeAt(phone, shift, '505');

  const { rows, breakdowns } = await report(phone, 'sales/inventory');
  assert.deepEqual(readAll(rows, 'meteredQty breakQty'), ['55.000 0.000']);
  assert.deepEqual(readAll(breakdowns.breaks, 'isReplaced reason'), ['true leak']);
  const own = await report(phone, 'sales/inventory', { employeeId: 'e1' });
  assert.deepEqual(readAll(own.rows, 'opening closing meteredQty'), ['999990.000 10.000 20.000']);
});

test('a sale after midnight belongs to the day that its shift opened, by the branch’s clock', async () => {
  const phone = await createTestPhone({ now: tickingClock(Date.parse('2027-01-04T22:30:00Z')) });
  const shift = await openAt(phone);
  await sell({ ...phone, now: () => Date.parse('2027-01-05T22:00:00Z') }, shift, { qty: '10' });
  const totalOn = async (day) =>
    (await report(phone, 'sales/summary', { from: day, to: day })).totals.total;
  assert.deepEqual(await Promise.all(['2027-01-04', '2027-01-05', '2027-01-06'].map(totalOn)), [
    '0.00',
    '23.30',
    '0.00',
  ]);
});

test('a company’s report is in its own currency, and only of the user’s branches', async () => {
  const phone = await createTestPhone();
  await workShift(phone, '1010', [{ qty: '10' }]);
  await sell(phone, await openShift(phone, { pointId: 'p4', employeeIds: ['e5'] }), {
    qty: '53.657',
  });
  const totalFor = async (user, filters) =>
    (await report({ ...phone, user }, 'sales/summary', filters)).totals.total;

  assert.equal(await totalFor(users.supervisor, { companyId: 'kw' }), '5.634');
  assert.equal(await totalFor(users.supervisor), '23.30');
  assert.equal(await totalFor(users.outsider), '0.00');
  await assert.rejects(totalFor(users.outsider, { branchId: 'north' }), {
    code: 'branchNotAllowed',
  });
  await assert.rejects(totalFor(users.cashier), { code: 'notPermitted' });
});
