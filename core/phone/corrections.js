import { fail } from '../errors.js';
import { plain } from '../money.js';
import { withoutBlanks } from '../records/index.js';
import { isSold } from '../records/sheet.js';
import { reversalOf } from '../sales/invoice.js';
import { isChange } from '../sales/payments.js';
import { priceByQty } from '../sales/pricing.js';
import { isOnlyHere } from '../sync/queue.js';
import { requireReason } from '../text.js';
import { putAndQueue, revisedRecord } from './phone.js';
import { issueInvoice, saleContent } from './sales.js';
import { findIn, workOnShift } from './shiftWork.js';
import { noteSelling } from './signOff.js';

export const reversalIn = (sheet, invoice) =>
  sheet.invoices.find((other) => other.reversesId === invoice.id && isSold(other));

export const canReverse = (sheet, invoice) =>
  isSold(invoice) && !invoice.reversesId && !reversalIn(sheet, invoice);

/** An invoice can be voided or fixed only while the server is sure not to hold it. */
export const canVoid = (store, sheet, invoice) =>
  canReverse(sheet, invoice) && isOnlyHere(store, 'invoices', invoice);

function changeInvoice(phone, work, invoiceId, changes) {
  const invoice = findIn(work.sheet.invoices, invoiceId);
  if (!canVoid(phone.store, work.sheet, invoice)) fail('invoiceLeftPhone');
  const changed = revisedRecord(phone, invoice, changes, changes.reason);
  noteSelling(phone, work, changed);
  return putAndQueue(phone, work.tx, 'invoices', changed);
}

export const voidInvoice = (phone, shiftId, { invoiceId, reason }) =>
  workOnShift(phone, { shiftId, duty: 'supervise' }, (work) =>
    changeInvoice(phone, work, invoiceId, { state: 'voided', reason: requireReason(reason) }),
  );

/** Replaces a refused invoice's content with the form's. It keeps its number and time. */
export const fixInvoice = (phone, shiftId, form) =>
  workOnShift(phone, { shiftId, duty: 'supervise' }, (work) => {
    const { priceInclTax } = findIn(work.sheet.invoices, form.id);
    const content = saleContent({ ...phone, priceInclTax }, work, form);
    return changeInvoice(phone, work, form.id, { ...content, ...withoutBlanks(content) });
  });

export const reverseInvoice = (phone, shiftId, { invoiceId, reason }) =>
  workOnShift(phone, { shiftId, duty: 'supervise' }, (work) => {
    const original = findIn(work.sheet.invoices, invoiceId);
    if (!canReverse(work.sheet, original)) fail('notReversible');
    const content = { ...reversalOf(original, work), reason: requireReason(reason) };
    return issueInvoice(phone, work, content);
  });

/** The sale form that gives an invoice again, at its own price, for fixing it. */
export function formOf(invoice, { sheet, master }) {
  const { id, meterId, employeeId, customerId, qty, total, unitPrice } = invoice;
  const { decimals } = master.baseCurrencyOf(sheet.shift.branchId);
  const byQty = priceByQty(qty, invoice, decimals).total === total;
  const atItsPrice = sheet.readings.filter(
    (reading) => reading.meterId === meterId && reading.unitPrice === unitPrice,
  );
  const reading = atItsPrice.find((one) => one.employeeId === employeeId) ?? atItsPrice[0];
  return {
    id,
    meterId,
    employeeId,
    customerId,
    readingId: invoice.readingId ?? reading?.id,
    enteredAs: byQty ? 'qty' : 'amount',
    value: plain(byQty ? qty : total),
    payments: invoice.payments
      .filter((payment) => !isChange(payment))
      .map(({ methodId, currencyId, amount, faceValue, couponSerial }) => ({
        methodId,
        currencyId,
        amount: faceValue ?? amount,
        couponSerial,
      })),
  };
}
