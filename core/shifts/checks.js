import { fail } from '../errors.js';
import { fixed, isZero } from '../money.js';
import { periodOf } from './calendar.js';
import { checkClosing, checkMeterValue, isRunning } from './meters.js';

// Each check takes a parsed record and `{ master, shift, stored }`, and gives it back complete.
// What a body leaves out comes from the stored copy first, so a repeat equals its first send.

export function checkShift(shift, { master, stored }) {
  const { branchId, pointId, employeeIds = [] } = shift;
  if (master.need('points', pointId).branchId !== branchId) fail('pointNotInBranch');
  if (stored) {
    const { businessDate, fiscalYearId } = stored;
    return { ...shift, businessDate, fiscalYearId };
  }
  for (const id of employeeIds) master.need('employees', id);
  const named = master.need('fiscalYears', shift.fiscalYearId);
  const period = periodOf(master, branchId, shift.openedAt);
  // A phone derives both date and year, from a calendar that may have been corrected since.
  if (named.id !== period.fiscalYearId && !shift.businessDate) {
    fail(named.closed ? 'fiscalYearClosed' : 'wrongFiscalYear', { date: period.businessDate });
  }
  return { ...shift, ...period };
}

/** A record can arrive, or be corrected, after its employee has moved to another branch. */
export function checkEmployee(employeeId, { master, shift }) {
  const { branchId, formerBranchIds = [] } = master.need('employees', employeeId);
  const hasWorkedHere = branchId === shift.branchId || formerBranchIds.includes(shift.branchId);
  if (!hasWorkedHere && !shift.employeeIds?.includes(employeeId)) fail('employeeNotInBranch');
  return employeeId;
}

export function checkMeter(meterId, { master, shift }) {
  const meter = master.need('meters', meterId);
  if (meter.pointId !== shift.pointId && !shift.openings?.[meterId]) fail('meterNotAtPoint');
  return meter;
}

export function checkCompanyRow(table, id, { master, shift }) {
  const row = master.need(table, id);
  if (row.companyId !== master.companyOf(shift.branchId).id) fail('otherCompany', { id });
  return row;
}

export function checkRate(rate, currency, { master, shift }) {
  const isBase = currency.id === master.baseCurrencyOf(shift.branchId).id;
  if (isBase && rate !== currency.rate) {
    fail('wrongFigure', { field: 'rate', given: rate, expected: currency.rate });
  }
}

export function checkReading(body, context) {
  const { master, shift, stored } = context;
  checkEmployee(body.employeeId, context);
  const meter = checkMeter(body.meterId, context);
  const product = master.productOf(meter.id);
  const reading = {
    productId: stored?.productId ?? product.id,
    unitPrice: stored?.unitPrice ?? product.price,
    taxRate: stored?.taxRate ?? product.taxRate,
    priceInclTax: stored?.priceInclTax ?? master.companyOf(shift.branchId).priceInclTax,
    maxReading: stored?.maxReading ?? meter.maxReading,
    ...body,
  };
  checkMeterValue(reading.opening, reading.maxReading);
  if (!isRunning(reading)) checkClosing(reading, master.need('branches', shift.branchId));
  return reading;
}

export function checkMovement(movement, context) {
  checkEmployee(movement.employeeId, context);
  const currency = checkCompanyRow('currencies', movement.currencyId, context);
  const amount = fixed(movement.amount, currency.decimals);
  if (isZero(amount)) fail('mustBePositive');
  const rate = movement.rate ?? context.stored?.rate ?? currency.rate;
  checkRate(rate, currency, context);
  return { ...movement, amount, rate };
}
