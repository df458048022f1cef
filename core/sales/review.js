import { checkField, fail } from '../errors.js';
import { decimal, isZero, LITRE_PLACES, plain } from '../money.js';
import { parseNumber } from '../numbers.js';
import { isSold } from '../records/sheet.js';
import { isRunning, stretchesOf } from '../shifts/meters.js';
import { fillLines, tender } from './payments.js';
import { priceByAmount, priceByQty, tariffOf } from './pricing.js';

/** The reading that prices a sale: the running one or, after closing, the seller's last. */
export function readingForSale(sheet, { meterId, employeeId, readingId }) {
  const stretches = stretchesOf(sheet.readings, meterId).reverse();
  return (
    stretches.find(({ id }) => id === readingId) ??
    stretches.find(isRunning) ??
    stretches.find((reading) => reading.employeeId === employeeId) ??
    stretches[0]
  );
}

function readFigures({ enteredAs, value }, tariff, { base, branch }) {
  const [places, price] =
    enteredAs === 'qty' ? [LITRE_PLACES, priceByQty] : [base.decimals, priceByAmount];
  const figures = price(parseNumber(value, { places, positive: true }), tariff, base.decimals);
  if (isZero(figures.qty) || isZero(figures.total)) fail('saleTooSmall');
  if (decimal(figures.qty).gt(branch.readingLimit)) {
    fail('saleTooLarge', { limit: plain(branch.readingLimit) });
  }
  return figures;
}

// A reversal gives its coupon back, so uses and reversals cancel out.
const couponUses = (invoices, serial) =>
  invoices
    .filter((invoice) => invoice.payments.some(({ couponSerial }) => couponSerial === serial))
    .reduce((uses, invoice) => uses + (invoice.reversesId ? -1 : 1), 0);

/**
 * Works out a sale as far as it is typed. The form is
 * `{ id, meterId, employeeId, customerId, enteredAs: 'qty' | 'amount', value, payments }`.
 * Gives `{ reading, tariff, figures, lines, payments, balance, change }`, and `problems` by field.
 */
export function reviewSale(form, { sheet, master, priceInclTax }) {
  const reading = readingForSale(sheet, form);
  if (!reading) return { problems: { meterId: { code: 'meterRequired', params: {} } } };

  const { branchId } = sheet.shift;
  const base = master.baseCurrencyOf(branchId);
  const tariff = { ...tariffOf(reading), priceInclTax: priceInclTax ?? reading.priceInclTax };
  const problems = {};
  const figures = checkField(problems, form.enteredAs, () =>
    readFigures(form, tariff, { base, branch: master.need('branches', branchId) }),
  );
  if (!figures) return { reading, tariff, problems };

  const isCouponUsed = (serial) => {
    const others = sheet.invoices.filter((invoice) => isSold(invoice) && invoice.id !== form.id);
    return couponUses(others, serial) > 0;
  };
  const context = { master, base, isCouponUsed };
  const lines = fillLines(form.payments, figures.total, context);
  const paid = tender(lines, figures.total, context);
  checkField(paid.problems, 'customerId', () => {
    if (form.customerId) master.need('customers', form.customerId);
    else if (paid.payments.some(({ kind }) => kind === 'credit')) fail('customerRequired');
  });
  return { reading, tariff, figures, lines, ...paid };
}
