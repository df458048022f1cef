import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { parseRecord } from '../records/index.js';
import { master } from '../testing/station.js';
import { checkInvoice, staleDataFlags } from './checks.js';

const shift = { id: randomUUID(), branchId: 'north', pointId: 'p1' };
const paid = (methodId, amount, more) => ({
  methodId,
  currencyId: 'sar',
  amount,
  rate: 1,
  baseAmount: amount,
  ...more,
});

const check = (changes) =>
  checkInvoice(
    parseRecord('invoices', {
      id: randomUUID(),
      number: 'X-1',
      shiftId: shift.id,
      meterId: 'm1',
      employeeId: 'e1',
      customerId: null,
      qty: 10,
      unitPrice: 2.33,
      priceInclTax: true,
      net: 20.26,
      tax: 23.3 - 20.26,
      total: 23.3,
      createdAt: '2027-01-05T06:00:00+03:00',
      payments: [paid('cash', 23.3)],
      ...changes,
    }),
    { master, shift },
  );

test('an invoice in plain numbers comes back complete, in exact text', () => {
  const { tax, total, taxRate, createdAt, payments, names } = check();
  assert.deepEqual(
    [tax, total, taxRate, createdAt, payments[0].kind, names.product.ar],
    ['3.04', '23.30', '0.15', '2027-01-05T03:00:00.000Z', 'cash', 'بنزين 91'],
  );
});

test('a wrong invoice is refused with its cause', () => {
  for (const [changes, code] of [
    [{ qty: 'ten' }, 'invalidRecord'],
    [{ tax: 3.5 }, 'wrongFigure'],
    [{ qty: 11 }, 'wrongFigure'],
    [{ qty: -10, net: -20.26, tax: -3.04, total: -23.3 }, 'saleTooSmall'],
    [{ meterId: 'm3' }, 'meterNotAtPoint'],
    [{ employeeId: 'e4' }, 'employeeNotInBranch'],
    [{ customerId: 'nobody' }, 'unknownReference'],
    [{ payments: [] }, 'paymentRequired'],
    [{ payments: [paid('cash', 23.28)] }, 'paymentsDoNotAddUp'],
    [{ payments: [paid('credit', 23.3)] }, 'customerRequired'],
    [{ payments: [paid('cash', 23.3, { amount: 10, rate: 2.33 })] }, 'wrongFigure'],
    [{ payments: [paid('cash', 23.3, { currencyId: 'usd', rate: 3.75 })] }, 'wrongFigure'],
    [{ payments: [paid('cash', 23.3, { currencyId: 'kwd' })] }, 'otherCompany'],
    [{ payments: [paid('coupon', 23.3, { faceValue: 20 })] }, 'couponOverdrawn'],
    [{ payments: [paid('network', 50), paid('cash', -26.7)] }, 'changeWithoutCash'],
  ]) {
    assert.throws(() => check(changes), { code }, JSON.stringify(changes));
  }
});

test('a sale at an old price is sound, and flagged', () => {
  const old = { unitPrice: 2.3, net: 20, tax: 3, total: 23, payments: [paid('cash', 23)] };
  assert.deepEqual(staleDataFlags(check(), master), []);
  assert.deepEqual(staleDataFlags(check(old), master), ['oldPrice']);
});
