import mapValues from 'lodash/mapValues.js';
import { decimal, fixed, sum, ZERO } from '../money.js';
import { cashIn, countCash } from './cash.js';
import {
  hasUninvoicedLitres,
  invoicedSlips,
  meterSalesOf,
  splitMeterSales,
  spreadSplit,
} from './meterSales.js';
import { bySaleType, totalOf } from './totals.js';

const EMPTY_DRAWER = { amount: ZERO };

const isSoldByMeter = (line) => line.gapOutcome === 'meterSales';

function withGapOutcome({ flagged, ...line }, gap) {
  if (gap?.outcome === 'accepted')
    return { ...line, gapOutcome: 'accepted', gapReason: gap.reason };
  const sold = gap?.outcome === 'meterSales' && hasUninvoicedLitres(line);
  return sold ? { ...line, gapOutcome: 'meterSales' } : line;
}

function withMeterSales(lines, split, { decimals }) {
  const parts = spreadSplit(
    split,
    lines.map((line) => (isSoldByMeter(line) ? line.gapValue : 0)),
  );
  return lines.map((line, i) => ({
    ...line,
    ...bySaleType((kind) => fixed(parts[i][kind].plus(line[kind]), decimals)),
  }));
}

function countCurrencies(employee, drawers, meterCash, context) {
  const { master, base } = context;
  const unexpected = Object.keys(drawers)
    .filter((id) => !employee.currencies.some(({ currencyId }) => currencyId === id))
    .sort()
    .map((id) => cashIn(master.need('currencies', id), base));
  return [...employee.currencies, ...unexpected].map((cash) => {
    const drawer = drawers[cash.currencyId] ?? EMPTY_DRAWER;
    return countCash(cash, drawer, cash.currencyId === base.id ? meterCash : ZERO, context);
  });
}

function compareSaleTypes(employee, { split, slips, currencies }, { decimals }) {
  const toHandIn = { ...employee.invoiced, ...invoicedSlips(employee) };
  const cashDifference = sum(currencies, (cash) => cash.differenceBase);
  return bySaleType((kind) => {
    const expected = split[kind].plus(toHandIn[kind]);
    const counted = kind === 'cash' ? expected.plus(cashDifference) : (slips[kind] ?? expected);
    const figures = {
      invoiced: employee.invoiced[kind],
      meterSales: split[kind],
      sales: split[kind].plus(employee.invoiced[kind]),
      expected,
      counted,
      difference: decimal(counted).minus(expected),
    };
    return mapValues(figures, (value) => fixed(value, decimals));
  });
}

/**
 * Everything that follows from an employee's statement and a count. The count is
 * `{ gaps: { [meterId]: { outcome, reason } }, drawers: { [currencyId]: { amount } }, slips }`,
 * with a `shortageOutcome`, and the context is `{ master, base }`.
 */
export function figuresOf(employee, count, context) {
  const { gaps = {}, drawers = {}, shortageOutcome = 'charged' } = count;
  const { base } = context;
  const slips = mapValues(count.slips, (total) => total && fixed(total, base.decimals));
  const lines = employee.lines.map((line) => withGapOutcome(line, gaps[line.meterId]));
  const meterSales = meterSalesOf(
    employee,
    lines.filter(isSoldByMeter).map(({ meterId }) => meterId),
  );
  const split = splitMeterSales(meterSales, employee, slips);
  const currencies = countCurrencies(employee, drawers, split.cash, context);
  const types = compareSaleTypes(employee, { split, slips, currencies }, base);
  const netDifference = totalOf(Object.values(types), 'difference', base.decimals);
  return {
    lines: withMeterSales(lines, split, base),
    meterSales,
    slips,
    currencies,
    types,
    expectedCash: types.cash.expected,
    countedCash: types.cash.counted,
    difference: types.cash.difference,
    netDifference,
    shortageOutcome: decimal(netDifference).lt(0) ? shortageOutcome : undefined,
  };
}

/** The flagged lines that the count leaves unexplained. Until there are none, nothing is final. */
export const openGaps = (employee, figures) =>
  employee.lines.filter((line, i) => line.flagged && !figures.lines[i].gapOutcome);
