import { decimal, fixed, greatest, isZero, LITRE_PLACES, multiply, negate, sum } from '../money.js';
import { isSold } from '../records/sheet.js';
import { hasMoved, intoDrawer } from '../settlement/cash.js';
import { mergeLines, reversed } from './lines.js';
import { bookedMeterSales } from './sales.js';

// Each function gives what its source should have posted in all. The context is `{ master, shift }`.

const SHORTAGE_LINES = {
  charged: (employeeId) => ({ job: 'employeeDues', employeeId }),
  writtenOff: () => ({ job: 'shortages' }),
};

function paymentLine({ kind, currencyId, amount: currencyAmount, baseAmount: amount }, sale) {
  if (kind === 'credit') return { job: 'customers', customerId: sale.customerId, amount };
  if (kind === 'coupon') return { job: 'coupons', amount };
  if (kind === 'network') return { job: 'cardClearing', amount };
  return { job: 'employeeCash', employeeId: sale.employeeId, currencyId, currencyAmount, amount };
}

const saleLines = (sale, places) => [
  ...sale.payments.map((payment) => paymentLine(payment, sale)),
  {
    job: 'sales',
    productId: sale.productId,
    qty: negate(sale.qty, LITRE_PLACES),
    amount: negate(sale.net, places),
  },
  { job: 'tax', amount: negate(sale.tax, places) },
];

function balancedBy(job, lines, places) {
  const left = sum(lines, (line) => line.amount);
  return mergeLines(isZero(left) ? lines : [...lines, { job, amount: negate(left, places) }]);
}

export function invoiceLines(invoice, { master, shift }) {
  if (!isSold(invoice)) return [];
  const { decimals } = master.baseCurrencyOf(shift.branchId);
  return balancedBy('rounding', saleLines(invoice, decimals), decimals);
}

export function movementLines(movement, { master, shift }) {
  if (!hasMoved(movement)) return [];
  const { kind, employeeId, currencyId, rate } = movement;
  const currencyAmount = fixed(
    intoDrawer(movement),
    master.need('currencies', currencyId).decimals,
  );
  const amount = multiply(currencyAmount, rate, master.baseCurrencyOf(shift.branchId).decimals);
  const cash = { currencyId, currencyAmount, amount };
  return mergeLines([
    { job: 'employeeCash', employeeId, ...cash },
    reversed(kind === 'expense' ? { job: 'expenses', amount } : { job: 'safe', ...cash }),
  ]);
}

// The drawer goes to the safe, and the employee's account gives up all that it should have held.
const drawerLines = ({ currencies, employeeId }, places) =>
  currencies.flatMap(({ currencyId, drawer, rate, due, dueBase }) => [
    { job: 'safe', currencyId, currencyAmount: drawer, amount: multiply(drawer, rate, places) },
    reversed({ job: 'employeeCash', employeeId, currencyId, currencyAmount: due, amount: dueBase }),
  ]);

function differenceLines({ types, netDifference, shortageOutcome, employeeId }, places) {
  // A lost coupon is owed at its face value, but the books hold only the part that was used.
  const coupons = greatest(types.coupon.difference, decimal(types.coupon.sales).neg());
  const bearer = SHORTAGE_LINES[shortageOutcome]?.(employeeId) ?? { job: 'otherIncome' };
  return [
    { job: 'cardClearing', amount: types.network.difference },
    { job: 'coupons', amount: fixed(coupons, places) },
    { job: 'otherIncome', amount: negate(coupons.minus(types.coupon.difference), places) },
    { ...bearer, amount: negate(netDifference, places) },
  ];
}

/**
 * A settlement with its late offsets, so it is due anew whenever the shift's `statement` changes.
 * What is left over comes from foreign cash that moved at different rates.
 */
export function settlementLines(settlement, statement) {
  const { decimals } = statement.base;
  const lines = [
    ...bookedMeterSales(settlement, statement).flatMap((sale) => saleLines(sale, decimals)),
    ...drawerLines(settlement, decimals),
    ...differenceLines(settlement, decimals),
  ];
  return balancedBy('exchange', lines, decimals);
}
