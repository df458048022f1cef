import { fail } from '#core/errors.js';
import { isSold } from '#core/records/sheet.js';
import { checkInvoice, staleDataFlags } from '#core/sales/checks.js';
import { creditOf, passesCreditLimit } from '#core/sales/credit.js';
import { checkCompanyRow } from '#core/shifts/checks.js';
import { flagged } from './flags.js';

export function completeInvoice(body, context) {
  if (!body.reversesId) return checkInvoice(body, context);
  const original = context.sheet.invoices.find(({ id }) => id === body.reversesId);
  if (!original) fail('awaitingRecord', { entity: 'invoices', id: body.reversesId });
  return checkInvoice(body, { ...context, original });
}

/** `creditGiven` has each customer's credit from earlier in the same transaction. */
function takeCredit(invoice, { master, creditGiven }) {
  const { customerId } = invoice;
  const credit = creditOf(invoice);
  const given = credit.plus(creditGiven.get(customerId) ?? 0);
  creditGiven.set(customerId, given);
  return credit.gt(0) && passesCreditLimit(master.need('customers', customerId), given);
}

export function admitInvoice(invoice, context) {
  // A voided invoice moves no money, and a clash of numbers may be why it was voided.
  if (!isSold(invoice)) return [invoice];
  const { number, reversesId, customerId } = invoice;
  const { desk, master, sheet } = context;
  checkCompanyRow('products', invoice.productId, context);
  if (desk.hasNumber(number)) fail('numberTaken', { number });
  const reversal =
    reversesId && sheet.invoices.find((other) => other.reversesId === reversesId && isSold(other));
  if (reversal) fail('alreadyReversed', { number: reversal.number });

  const stale = reversesId ? [] : staleDataFlags(invoice, master);
  const passesLimit = customerId && takeCredit(invoice, context);
  return [flagged(invoice, [...stale, passesLimit && 'overCreditLimit'])];
}
