import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { fail } from '../errors.js';
import { decimal, fixed, multiply, sum, ZERO } from '../money.js';
import { lineIdOf } from '../records/ids.js';
import { withFields } from '../records/index.js';
import { checkCompanyRow, checkEmployee, checkMeter, checkRate } from '../shifts/checks.js';
import { invoiceNames, reversalOf } from './invoice.js';
import { isChange, withinTolerance } from './payments.js';
import { priceByAmount, priceByQty } from './pricing.js';

const FIGURES = ['qty', 'total', 'net', 'tax'];

function checkFigures(invoice, places) {
  const given = { qty: invoice.qty };
  for (const field of ['total', 'net', 'tax']) given[field] = fixed(invoice[field], places);
  const wrongIn = (expected) => FIGURES.find((field) => given[field] !== expected[field]);

  const byQty = priceByQty(invoice.qty, invoice, places);
  const field = wrongIn(byQty);
  if (field && wrongIn(priceByAmount(given.total, invoice, places))) {
    fail('wrongFigure', { field, given: given[field], expected: byQty[field] });
  }
  if (!invoice.reversesId && (decimal(given.qty).lte(ZERO) || decimal(given.total).lte(ZERO))) {
    fail('saleTooSmall');
  }
  return given;
}

function checkPayment(payment, base, context) {
  const { kind } = context.master.need('paymentMethods', payment.methodId);
  const currency = checkCompanyRow('currencies', payment.currencyId, context);
  checkRate(payment.rate, currency, context);
  const amount = fixed(payment.amount, currency.decimals);
  const baseAmount = multiply(amount, payment.rate, base.decimals);
  if (fixed(payment.baseAmount, base.decimals) !== baseAmount) {
    fail('wrongFigure', { field: 'baseAmount', given: payment.baseAmount, expected: baseAmount });
  }
  if (kind !== 'coupon') return withFields(payment, { kind, amount, baseAmount });

  const faceValue = fixed(payment.faceValue ?? baseAmount, base.decimals);
  if (decimal(faceValue).abs().lt(decimal(baseAmount).abs())) fail('couponOverdrawn');
  return withFields(payment, { kind, amount, baseAmount, faceValue });
}

function checkPayments({ id: invoiceId, payments }, base, context) {
  const checked = payments.map((payment, index) => {
    const id = payment.id ?? lineIdOf(invoiceId, index);
    return withFields(checkPayment(payment, base, context), { id, invoiceId });
  });
  return checked.every((payment, index) => payment === payments[index]) ? payments : checked;
}

function checkPaymentsAddUp({ payments, total, customerId, reversesId }, base) {
  if (payments.length === 0) fail('paymentRequired');
  const paid = sum(payments, (payment) => payment.baseAmount);
  if (!withinTolerance(paid.minus(decimal(total)), base.decimals)) {
    fail('paymentsDoNotAddUp', { paid: fixed(paid, base.decimals), total });
  }
  if (!customerId && payments.some(({ kind }) => kind === 'credit')) fail('customerRequired');

  const change = payments.filter(isChange);
  if (reversesId || change.length === 0) return;
  const cash = payments.filter(({ kind }) => kind === 'cash');
  const isBaseCash = ({ kind, currencyId }) => kind === 'cash' && currencyId === base.id;
  if (!change.every(isBaseCash) || sum(cash, (payment) => payment.baseAmount).lt(0)) {
    fail('changeWithoutCash');
  }
}

const moneyMoved = (invoice) => ({
  ...pick(invoice, ['shiftId', 'meterId', 'employeeId', 'customerId', 'unitPrice', ...FIGURES]),
  payments: invoice.payments.map((payment) =>
    pick(payment, ['kind', 'currencyId', 'amount', 'rate', 'faceValue']),
  ),
});

function checkReversal(reversal, { original, ...context }) {
  if (original.state !== 'saved' || original.reversesId) fail('notReversible');
  if (!isEqual(moneyMoved(reversal), moneyMoved(reversalOf(original, context)))) {
    fail('reversalDiffers', { number: original.number });
  }
}

/**
 * Recomputes a parsed invoice and gives it back complete.
 * The context is `{ master, shift, stored }`, with the `original` of a reversal.
 */
export function checkInvoice(body, context) {
  // It moves no money, and may have been voided for the very fault that a check would find.
  if (body.state === 'voided') return body;

  const { master, shift, stored, original } = context;
  checkEmployee(body.employeeId, context);
  checkMeter(body.meterId, context);
  if (body.customerId) checkCompanyRow('customers', body.customerId, context);
  const base = master.baseCurrencyOf(shift.branchId);
  const earlier = stored ?? original;
  const product = master.productOf(body.meterId);

  const productId = body.productId ?? earlier?.productId ?? product.id;
  const sale = withFields(body, {
    productId,
    taxRate: body.taxRate ?? earlier?.taxRate ?? product.taxRate,
    names: body.names ?? earlier?.names ?? invoiceNames(master, shift, { ...body, productId }),
  });
  const priced = withFields(sale, checkFigures(sale, base.decimals));
  const invoice = withFields(priced, { payments: checkPayments(body, base, context) });
  checkPaymentsAddUp(invoice, base);
  if (invoice.reversesId) checkReversal(invoice, context);
  return invoice;
}

/** The ways in which a real sale differs from the master data as it stands now. */
export function staleDataFlags(invoice, master) {
  const product = master.need('products', invoice.productId);
  const hasOldRate = ({ currencyId, rate }) => rate !== master.need('currencies', currencyId).rate;
  return [
    invoice.unitPrice !== product.price && 'oldPrice',
    invoice.taxRate !== product.taxRate && 'oldTaxRate',
    invoice.payments.some(hasOldRate) && 'oldRate',
  ].filter(Boolean);
}
