import attempt from 'lodash/attempt.js';
import isEqual from 'lodash/isEqual.js';
import { decimal, fixed, multiply, sum } from '../money.js';
import { invoiceNumberOf, lineIdOf } from '../records/ids.js';
import { MAX_PAYMENT_LINES } from '../records/invoice.js';
import { priceByAmount, priceByQty } from '../sales/pricing.js';
import { timestamp } from '../time.js';

// A sale row is an invoice less all that follows from the rest: its number's spelling, the three
// figures that were not typed, its payments' ids and base amounts, and the last payment's amount.

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const FIGURE = /^-?\d{1,12}(\.\d{1,6})?$/;
const MONEY_PLACES = [0, 2, 3];

// Rows are calculated with before any schema has seen them, and "1e999999" would never finish.
function figure(text) {
  if (!FIGURE.test(text)) throw new RangeError('Not a figure');
  return text;
}

function paymentsOf({ id, tenders, tendered }, total, places) {
  const payments = [];
  const rest = () => decimal(total).minus(sum(payments, ({ baseAmount }) => baseAmount));
  for (const [index, tender] of tenders.entries()) {
    const payment = { id: lineIdOf(id, index), invoiceId: id, ...tender, ...tendered[index] };
    if (payment.amount === undefined) {
      payment.amount = payment.baseAmount = index === 0 ? total : fixed(rest(), places);
    } else {
      payment.baseAmount = multiply(figure(payment.amount), figure(payment.rate), places);
    }
    payments.push(payment);
  }
  return payments;
}

/** The invoice that a row stands for. Throws if the row is not one. */
export function invoiceOfRow(row) {
  const { id, time, counter, setting, typed } = row;
  const { places, fields } = setting;
  [fields.unitPrice, fields.taxRate].forEach(figure);
  if (!MONEY_PLACES.includes(places) || row.tenders.length > MAX_PAYMENT_LINES + 1) {
    throw new RangeError('Not a sale');
  }
  const figures = typed.endsWith('L')
    ? priceByQty(figure(typed.slice(0, -1)), fields, places)
    : priceByAmount(figure(typed), fields, places);
  return {
    id,
    ...fields,
    ...figures,
    number: invoiceNumberOf(fields.deviceCode, counter),
    createdAt: timestamp(time),
    payments: paymentsOf(row, figures.total, places),
  };
}

const asTyped = (text) => (text.includes('.') ? text.replace(/\.?0*$/, '') : text);

function shortestRow(invoice) {
  const { id, number, createdAt, qty, net, tax, total, payments, ...fields } = invoice;
  const row = {
    id,
    time: Date.parse(createdAt),
    counter: Number(/-(\d{1,9})$/.exec(number)[1]),
    setting: { places: total.split('.')[1]?.length ?? 0, fields },
    tenders: payments.map(({ id, invoiceId, amount, baseAmount, couponSerial, ...rest }) => rest),
    tendered: payments.map(({ amount, baseAmount, couponSerial }, index) => ({
      ...((index < payments.length - 1 || amount !== baseAmount) && { amount }),
      ...(couponSerial && { couponSerial }),
    })),
  };
  return [asTyped(total), `${asTyped(qty)}L`]
    .sort((a, b) => a.length - b.length)
    .map((typed) => ({ ...row, typed }))
    .find((candidate) => isEqual(invoiceOfRow(candidate), invoice));
}

/** An invoice's row, if that gives back exactly this invoice. Any other has to travel whole. */
export function rowOfInvoice(invoice) {
  const row = UUID.test(invoice.id) && attempt(shortestRow, invoice);
  return row && !(row instanceof Error) ? row : undefined;
}
