import { randomUUID } from 'node:crypto';
import { MORNING_MS } from '#core/testing/station.js';
import { timestamp } from '#core/time.js';

// Bodies as another program would send them: the required fields only, with decimals as numbers.

const HOUR_MS = 3_600_000;

export const hoursIn = (hours) => timestamp(MORNING_MS + hours * HOUR_MS);

export const bareShift = (fields) => ({
  id: randomUUID(),
  branchId: 'north',
  pointId: 'p2',
  fiscalYearId: 'sa-2027',
  openedAt: hoursIn(0),
  closedAt: null,
  state: 'open',
  ...fields,
});

const within = (shift) => ({ id: randomUUID(), shiftId: shift.id, employeeId: 'e1' });

export const bareReading = (shift, fields) => ({
  ...within(shift),
  meterId: 'm3',
  opening: 1000,
  closing: null,
  recordedAt: shift.openedAt,
  ...fields,
});

export const paid = (methodId, amount, currencyId = 'sar', rate = 1) => ({
  methodId,
  currencyId,
  amount,
  rate,
  baseAmount: amount * rate,
});

let invoices = 0;

/** Ten litres at 2.33, paid in cash. */
export const bareInvoice = (shift, fields) => ({
  ...within(shift),
  number: `X-${(invoices += 1)}`,
  meterId: 'm3',
  customerId: null,
  qty: 10,
  unitPrice: 2.33,
  priceInclTax: true,
  net: 20.26,
  tax: 3.04,
  total: 23.3,
  state: 'saved',
  printedCount: 0,
  createdAt: shift.openedAt,
  payments: [paid('cash', 23.3)],
  ...fields,
});

export const bareReversal = (shift, original) =>
  bareInvoice(shift, {
    reversesId: original.id,
    customerId: original.customerId,
    qty: -10,
    net: -20.26,
    tax: -3.04,
    total: -23.3,
    payments: [paid(original.payments[0].methodId, -23.3)],
  });

export const bareMovement = (shift, fields) => ({
  ...within(shift),
  kind: 'float',
  currencyId: 'sar',
  amount: 200,
  createdAt: shift.openedAt,
  ...fields,
});

/** A settlement of one meter whose takings were all cash. */
export const bareSettlement = (
  shift,
  { qty, cash, counted = cash, meterId = 'm3', ...fields },
) => ({
  ...within(shift),
  expectedCash: cash,
  countedCash: counted,
  difference: (counted - cash).toFixed(2),
  state: 'posted',
  lines: [{ meterId, qty, cash, credit: 0, coupon: 0, network: 0 }],
  ...fields,
});
