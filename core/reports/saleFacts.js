import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { decimal, divide, isZero, sum } from '../money.js';
import { placesOf } from './fields.js';
import { groupRows } from './tallies.js';

// Facts are what one shift adds to a report. Each function takes the sheet, with the `sales`
// that it has in the books, and `{ master, base }`. Every fact names an employee.

export const SALE_SUMS = ['qty', 'net', 'tax', 'total'];

function typeOf(sale) {
  if (sale.settlementId) return 'meterSale';
  return sale.reversesId ? 'reversal' : 'invoice';
}

export const eachSale = ({ sales }) =>
  sortBy(sales(), ['createdAt', 'number']).map((sale) => ({
    type: typeOf(sale),
    id: sale.id ?? sale.settlementId,
    number: sale.number,
    createdAt: sale.createdAt,
    employeeId: sale.employeeId,
    customerId: sale.customerId,
    meterId: sale.meterId,
    productId: sale.productId,
    paidBy: uniq(sale.payments.map(({ kind }) => kind)),
    unitPrice: sale.unitPrice,
    qty: sale.qty,
    net: sale.net,
    tax: sale.tax,
    total: sale.total,
  }));

/** A shift's sales added up once, so that each of a report's tables has few facts to add. */
export function salesByMeter({ sales }) {
  const keyOf = (sale) => `${sale.employeeId}\n${sale.meterId}\n${sale.productId}\n${typeOf(sale)}`;
  return Object.values(groupBy(sales(), keyOf)).map((alike) => {
    const [{ employeeId, meterId, productId }] = alike;
    const [qty, net, total] = ['qty', 'net', 'total'].map((field) =>
      sum(alike, (sale) => sale[field]),
    );
    const ofItsType = {
      invoice: { invoices: alike.length },
      meterSale: { meterSales: total },
      reversal: { reversals: total },
    }[typeOf(alike[0])];
    return { employeeId, meterId, productId, qty, net, tax: total.minus(net), total, ...ofItsType };
  });
}

/** Shares a sale's figures among its payments. The last takes what is left, so nothing is lost. */
function sharesOf(sale, context) {
  const { employeeId, payments } = sale;
  const left = { qty: sale.qty, net: sale.net, tax: sale.tax };
  const paid = payments.length > 1 && sum(payments, ({ baseAmount }) => baseAmount);
  const take = (baseAmount) => {
    const share = {};
    for (const field of Object.keys(left)) {
      const weighted = decimal(sale[field]).times(baseAmount);
      share[field] = isZero(paid) ? 0 : divide(weighted, paid, placesOf(field, sale, context));
      left[field] = decimal(left[field]).minus(share[field]);
    }
    return share;
  };
  return payments.map(({ kind, currencyId, amount, baseAmount }, index) => ({
    employeeId,
    kind,
    currencyId,
    amount,
    takings: baseAmount,
    ...(index === payments.length - 1 ? left : take(baseAmount)),
  }));
}

// Meter sales of a few drops are worth nothing, and so have litres but no payment.
const withPayment = (sale, base) =>
  sale.payments.length > 0 ? sale : { ...sale, payments: [{ kind: 'cash', currencyId: base.id }] };

export function takings({ sales }, context) {
  const shares = sales().flatMap((sale) => sharesOf(withPayment(sale, context.base), context));
  const table = {
    by: ['employeeId', 'kind', 'currencyId'],
    sums: ['amount', 'takings', 'qty', 'net', 'tax'],
  };
  return groupRows(shares, table, context).map((fact) => ({
    ...fact,
    total: decimal(fact.net).plus(fact.tax),
    [fact.kind]: fact.takings,
  }));
}
