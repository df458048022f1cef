import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import some from 'lodash/some.js';
import { decimal, fixed, greatest, least, LITRE_PLACES, sum, ZERO } from '../money.js';

/** Only litres that were pumped and not invoiced can be sold. */
export const hasUninvoicedLitres = (line) => decimal(line.gapQty).gt(0);

/** The gaps of these meters as sales: one for each reading, at that reading's price. */
export const meterSalesOf = (employee, meterIds) =>
  employee.readings
    .filter(({ meterId }) => meterIds.includes(meterId))
    .map((reading) => ({
      readingId: reading.id,
      ...pick(reading, ['meterId', 'productId', 'unitPrice', 'invoiced']),
      ...reading.gap,
    }));

/** What the employee should hand in for their invoices, in card slips and in coupons. */
export const invoicedSlips = (employee) => ({
  network: employee.invoiced.network,
  coupon: employee.couponFaceValue,
});

// The card takes its share first, then coupons, and the rest is cash.
function share(total, offered) {
  const upTo = (limit, amount) => greatest(ZERO, least(limit, amount));
  const network = upTo(total, offered.network);
  const coupon = upTo(total.minus(network), offered.coupon);
  return { cash: total.minus(network).minus(coupon), credit: ZERO, coupon, network };
}

/** How meter sales were paid, told by what the typed `slips` hold beyond the invoices. */
export function splitMeterSales(sales, employee, slips) {
  const invoiced = invoicedSlips(employee);
  const excess = (kind) => decimal(slips[kind] ?? invoiced[kind]).minus(invoiced[kind]);
  const total = sum(sales, (sale) => sale.total);
  return share(total, { network: excess('network'), coupon: excess('coupon') });
}

/** Deals a split out over the totals that make it up. Slips name no meter, so it goes in order. */
export function spreadSplit(split, totals) {
  let { network, coupon } = split;
  return totals.map((total) => {
    const part = share(decimal(total), { network, coupon });
    network = network.minus(part.network);
    coupon = coupon.minus(part.coupon);
    return part;
  });
}

function lessLateInvoices(sale, statement) {
  const { invoiced } = statement.readings.find(({ id }) => id === sale.readingId) ?? sale;
  const left = (field, places = statement.base.decimals) =>
    fixed(decimal(sale[field]).plus(sale.invoiced[field]).minus(invoiced[field]), places);
  const qty = left('qty', LITRE_PLACES);
  return { ...sale, invoiced, qty, net: left('net'), tax: left('tax'), total: left('total') };
}

/** Whether a sale's reading has since gone to another employee, whose settlement sells it too. */
function isSoldByAnother({ readingId }, sellerId, { readings, settlements }) {
  const { employeeId } = readings.find(({ id }) => id === readingId) ?? {};
  return employeeId !== sellerId && some(settlements, { employeeId, meterSales: [{ readingId }] });
}

/**
 * A settlement's meter sales, less what has been invoiced against them since. A late reversal
 * gives its litres back to them. They can be used up, but never go below nothing.
 */
export function standingMeterSales(settlement, statement) {
  const sales = settlement.meterSales
    .filter((sale) => !isSoldByAnother(sale, settlement.employeeId, statement))
    .map((sale) => lessLateInvoices(sale, statement));
  const byMeter = groupBy(sales, (sale) => sale.meterId);
  return sales.filter(({ meterId }) => sum(byMeter[meterId], (sale) => sale.qty).gt(0));
}
