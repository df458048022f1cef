import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { decimal, fixed, LITRE_PLACES, litres, sum } from '../money.js';
import { employeeIdsOf, isSold } from '../records/sheet.js';
import { priceByQty } from '../sales/pricing.js';
import { isRunning, meteredQty } from '../shifts/meters.js';
import { readingFinder } from './attribution.js';
import { cashByCurrency, hasMoved } from './cash.js';
import { bySaleType, totalOf, totalsOf } from './totals.js';

const GAP_TOLERANCE = '0.5';
const READING_FIGURES = [
  'id',
  'meterId',
  'opening',
  'closing',
  'unitPrice',
  'qty',
  'testQty',
  'invoiced',
  'gap',
];

function readingStatement(reading, invoices, places) {
  const { net, total } = totalsOf(invoices, ['net', 'total'], places);
  const tax = fixed(decimal(total).minus(net), places);
  const invoiced = { qty: totalOf(invoices, 'qty', LITRE_PLACES), net, tax, total };
  const testQty = litres(reading.testQty ?? 0);
  // What a running reading has metered is not known yet, so it has no gap.
  const qty = isRunning(reading) ? litres(0) : meteredQty(reading);
  const gapQty = isRunning(reading) ? 0 : decimal(qty).minus(testQty).minus(invoiced.qty);
  return { ...reading, qty, testQty, invoiced, gap: priceByQty(gapQty, reading, places), invoices };
}

function meterLine(meterId, readings, invoices, places) {
  const payments = groupBy(
    invoices.flatMap((invoice) => invoice.payments),
    (payment) => payment.kind,
  );
  const gapQty = sum(readings, ({ gap }) => gap.qty);
  return {
    meterId,
    ...totalsOf(readings, ['qty', 'testQty'], LITRE_PLACES),
    invoicedQty: litres(sum(readings, ({ invoiced }) => invoiced.qty)),
    gapQty: litres(gapQty),
    gapValue: fixed(
      sum(readings, ({ gap }) => gap.total),
      places,
    ),
    flagged: gapQty.abs().gt(GAP_TOLERANCE),
    ...bySaleType((kind) => totalOf(payments[kind] ?? [], 'baseAmount', places)),
  };
}

function employeeStatement(employeeId, shiftRecords, { master, base }) {
  const own = (records) => records.filter((record) => record.employeeId === employeeId);
  const readings = own(shiftRecords.readings);
  const invoices = own(shiftRecords.invoices);
  const movements = own(shiftRecords.movements);
  const payments = invoices.flatMap((invoice) => invoice.payments);
  const paidBy = (wanted) => payments.filter(({ kind }) => kind === wanted);

  const meterIds = uniq([...readings, ...invoices].map(({ meterId }) => meterId)).sort();
  const lines = meterIds.map((meterId) => {
    const onMeter = (records) => records.filter((record) => record.meterId === meterId);
    return meterLine(meterId, onMeter(readings), onMeter(invoices), base.decimals);
  });
  const invoiced = bySaleType((kind) => totalOf(lines, kind, base.decimals));
  return {
    employeeId,
    expectedCash: invoiced.cash,
    lines,
    invoiced,
    couponFaceValue: totalOf(paidBy('coupon'), 'faceValue', base.decimals),
    currencies: cashByCurrency(paidBy('cash'), movements, { master, base }),
    readings,
    invoices,
    movements,
  };
}

/**
 * The shift as it stands: `{ base, readings, employees, settlements }`. Nothing that follows
 * from a count looks at an invoice again. An employee's `invoices` are those that they sold, and
 * a reading's are those whose litres it metered, whoever sold them.
 */
export function statementOf(sheet, master) {
  const base = master.baseCurrencyOf(sheet.shift.branchId);
  const invoices = sheet.invoices.filter(isSold);
  const readingOf = readingFinder(sheet);
  const byReading = groupBy(invoices, (invoice) => readingOf(invoice)?.id);
  const readings = sortBy(sheet.readings, ['meterId', 'recordedAt', 'id']).map((reading) =>
    readingStatement(reading, byReading[reading.id] ?? [], base.decimals),
  );
  const movements = sheet.movements.filter(hasMoved);
  // Someone whose records were all voided or given to another may still have a settlement.
  const settledIds = sheet.settlements.map(({ employeeId }) => employeeId);
  const employees = uniq([...employeeIdsOf(sheet), ...settledIds]).map((employeeId) =>
    employeeStatement(employeeId, { readings, invoices, movements }, { master, base }),
  );
  return { base, readings, employees, settlements: sheet.settlements };
}

export const employeeIn = (statement, employeeId) =>
  statement.employees.find((employee) => employee.employeeId === employeeId);

/** The statement's figures without the records behind them, as the API gives it. */
export const statementFigures = ({ employees }) => ({
  employees: employees.map(({ invoices, movements, readings, ...figures }) => ({
    ...figures,
    readings: readings.map((reading) => pick(reading, READING_FIGURES)),
  })),
});
