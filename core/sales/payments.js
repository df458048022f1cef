import { checkField, fail } from '../errors.js';
import { decimal, divide, fixed, isZero, least, minorUnit, multiply, ZERO } from '../money.js';
import { latinDigits, parseNumber } from '../numbers.js';
import { MAX_CODE_LENGTH } from '../records/fields.js';
import { MAX_PAYMENT_LINES } from '../records/invoice.js';
import { parseNote } from '../text.js';

// Cash is taken last because only cash gives change, and a coupon covers what is left before it.
const TAKING_ORDER = ['network', 'credit', 'coupon', 'cash'];

export const takesAnyCurrency = (kind) => kind === 'cash' || kind === 'network';

/** On a sale, the one negative payment is the change. */
export const isChange = ({ amount }) => amount.startsWith('-');

export const withinTolerance = (difference, places) =>
  decimal(difference).abs().lte(minorUnit(places));

/** What pays `owed` in a currency. Cash rounds up, since the excess comes back as change. */
export function amountToCover(owed, currency, kind) {
  const amount = divide(owed, currency.rate, currency.decimals);
  const fallsShort = kind === 'cash' && decimal(amount).times(currency.rate).lt(owed);
  return fallsShort ? fixed(minorUnit(currency.decimals).plus(amount), currency.decimals) : amount;
}

function readLine(line, { master, base }) {
  const { id: methodId, kind } = master.need('paymentMethods', line.methodId);
  const currency = master.need('currencies', line.currencyId);
  if (currency.id !== base.id && !takesAnyCurrency(kind))
    fail('baseCurrencyOnly', { code: base.code });
  const amount = parseNumber(line.amount, { places: currency.decimals, positive: true });
  const { id: currencyId, rate } = currency;
  const baseAmount = multiply(amount, rate, base.decimals);
  return { methodId, kind, currencyId, amount, rate, baseAmount };
}

const readSerial = (text = '') => parseNote(latinDigits(text).toUpperCase(), MAX_CODE_LENGTH);

function take(payment, owed, { decimals }) {
  if (payment.kind === 'cash') return payment;
  if (payment.kind === 'coupon') {
    if (owed.lte(0)) fail('nothingLeftToPay');
    const used = fixed(least(payment.amount, owed), decimals);
    return { ...payment, faceValue: payment.amount, amount: used, baseAmount: used };
  }
  if (owed.plus(minorUnit(decimals)).lt(payment.baseAmount)) {
    fail('onlyCashGivesChange', { owed: fixed(owed, decimals) });
  }
  return payment;
}

/**
 * Turns typed lines, `{ methodId, currencyId, amount, couponSerial }`, into an invoice's payments.
 * Gives `{ payments, balance, change, problems }`; a coupon's typed amount is its face value.
 */
export function tender(lines, total, context) {
  const { base } = context;
  const problems = {};
  const inLine = (index, field, check) => checkField(problems, `payments.${index}.${field}`, check);
  const offered = lines.map((line, i) => inLine(i, 'amount', () => readLine(line, context)));
  const taken = [];
  let owed = decimal(total);

  for (const kind of TAKING_ORDER) {
    offered.forEach((offer, i) => {
      const payment = offer?.kind === kind && inLine(i, 'amount', () => take(offer, owed, base));
      if (!payment) return;
      if (kind === 'coupon') {
        payment.couponSerial = inLine(i, 'couponSerial', () => readSerial(lines[i].couponSerial));
      }
      taken[i] = payment;
      owed = owed.minus(payment.baseAmount);
    });
  }

  const serials = taken.map((payment) => payment.couponSerial);
  serials.forEach((serial, i) => {
    if (!serial || (serials.indexOf(serial) === i && !context.isCouponUsed(serial))) return;
    inLine(i, 'couponSerial', () => fail('couponUsed', { serial }));
  });

  const payments = taken.filter(Boolean);
  const cash = payments.find(({ kind }) => kind === 'cash');
  const change = cash && owed.lt(0) ? owed.neg() : ZERO;
  if (change.gt(0)) {
    const amount = fixed(owed, base.decimals);
    payments.push({ ...cash, currencyId: base.id, amount, rate: base.rate, baseAmount: amount });
  }

  const isPaid = withinTolerance(owed.plus(change), base.decimals);
  const balance = fixed(isPaid ? 0 : owed, base.decimals);
  checkField(problems, 'payments', () => {
    if (lines.length === 0) fail('paymentRequired');
    if (lines.length > MAX_PAYMENT_LINES) fail('tooManyPayments', { max: MAX_PAYMENT_LINES });
    if (!isPaid) fail('balanceLeft', { balance });
  });
  return { payments, balance, change: fixed(change, base.decimals), problems };
}

/** A line whose amount was never typed takes whatever the other lines leave to be paid. */
export function fillLines(lines, total, context) {
  const filled = [...lines];
  lines.forEach((line, index) => {
    if (line.amount !== undefined) return;
    const currency = context.master.need('currencies', line.currencyId);
    const { kind } = context.master.need('paymentMethods', line.methodId);
    const owed = lines.length === 1 ? total : tender(filled, total, context).balance;
    filled[index] = { ...line, amount: isZero(owed) ? '' : amountToCover(owed, currency, kind) };
  });
  return filled;
}
