import without from 'lodash/without.js';
import { fail, failOnProblems } from '../errors.js';
import { fixed, sum } from '../money.js';
import { invoiceNumberOf } from '../records/ids.js';
import { isDraft, isOpen, isSold } from '../records/sheet.js';
import { may, maySellAs } from '../roles.js';
import { creditOf, passesCreditLimit } from '../sales/credit.js';
import { invoiceFrom } from '../sales/invoice.js';
import { reviewSale } from '../sales/review.js';
import { requireOpenYear } from '../shifts/calendar.js';
import { checkEmployee } from '../shifts/checks.js';
import { masterOf, newRecord, putAndQueue, timeOn } from './phone.js';
import { findIn, workOnShift } from './shiftWork.js';
import { noteSelling, signOffIfEnded } from './signOff.js';

export const reviewSaleOn = (phone, sheet, form) =>
  reviewSale(form, { sheet, master: masterOf(phone.store), priceInclTax: phone.priceInclTax });

/** The content of a form's invoice, or a refusal that carries each field's problem. */
export function saleContent(phone, work, form) {
  const review = reviewSaleOn(phone, work.sheet, form);
  failOnProblems(review.problems);
  const content = invoiceFrom(form, review, work);
  if (!maySellAs(phone.user, content.employeeId)) fail('notOwnName');
  checkEmployee(content.employeeId, work);
  return content;
}

/** The invoice, its number and its queue item go into one write. */
export function issueInvoice(phone, work, content) {
  const counter = (phone.store.value('invoiceCounter') ?? 0) + 1;
  const number = invoiceNumberOf(phone.store.value('device').code, counter);
  const invoice = newRecord(phone, { ...content, number, createdAt: timeOn(phone) });
  work.tx.set('invoiceCounter', counter);
  noteSelling(phone, work, invoice);
  return putAndQueue(phone, work.tx, 'invoices', invoice);
}

/** Saves the form under the id that it was started with, so saving twice makes one invoice. */
export const saveSale = (phone, shiftId, form) =>
  workOnShift(phone, { shiftId, duty: 'sell' }, (work) => {
    const earlier = phone.store.get('invoices', form.id);
    if (earlier && isSold(earlier)) return earlier;
    if (earlier && !isDraft(earlier)) fail('notADraft');
    // Fuel already pumped is invoiced even if another phone has closed the shift meanwhile.
    if (!isOpen(work.shift) && !earlier && !may(phone.user, 'supervise')) fail('shiftNotOpen');
    if (isOpen(work.shift) && !earlier) requireOpenYear(work.master, work.shift);
    return issueInvoice(phone, work, saleContent(phone, work, form));
  });

/** A draft keeps the form as typed. It has no number and stays on this phone. */
export const saveDraft = (phone, shiftId, form) =>
  workOnShift(phone, { shiftId, duty: 'sell' }, ({ tx, sheet }) => {
    const earlier = phone.store.get('invoices', form.id);
    if (earlier && !isDraft(earlier)) fail('notADraft');
    const { reading, tariff, figures, problems } = reviewSaleOn(phone, sheet, form);
    if (!reading) failOnProblems(problems);
    const draft = newRecord(phone, {
      id: form.id,
      shiftId,
      meterId: form.meterId,
      employeeId: form.employeeId ?? reading.employeeId,
      customerId: form.customerId,
      ...tariff,
      ...figures,
      payments: [],
      state: 'draft',
      createdAt: earlier?.createdAt ?? timeOn(phone),
      form,
    });
    tx.put('invoices', draft);
    return draft;
  });

export const mayChangeDraft = (user, draft) =>
  may(user, 'supervise') || (may(user, 'sell') && draft.authorId === user.id);

export const voidDraft = (phone, shiftId, draftId) =>
  workOnShift(phone, { shiftId, duty: 'sell' }, ({ tx, sheet }) => {
    const draft = findIn(sheet.invoices, draftId);
    if (!isDraft(draft)) fail('notADraft');
    if (!mayChangeDraft(phone.user, draft)) fail('notPermitted');
    tx.put('invoices', { ...draft, state: 'voided' });
    signOffIfEnded(phone, tx, { ...sheet, invoices: without(sheet.invoices, draft) }, sheet.shift);
  });

/** `{ balance, creditLimit }` if these payments take the customer past their limit. */
export function creditWarning(store, { branchId, customerId, payments }) {
  const credit = creditOf({ payments });
  if (!customerId || credit.lte(0)) return undefined;
  const master = masterOf(store);
  const customer = master.need('customers', customerId);
  const unsynced = store
    .queue()
    .filter(({ entity }) => entity === 'invoices')
    .map(({ entityId }) => store.get('invoices', entityId))
    .filter((invoice) => invoice?.customerId === customerId && isSold(invoice));
  const added = sum(unsynced, creditOf).plus(credit);
  if (!passesCreditLimit(customer, added)) return undefined;
  const { decimals } = master.baseCurrencyOf(branchId);
  return {
    balance: fixed(added.plus(customer.balance), decimals),
    creditLimit: fixed(customer.creditLimit, decimals),
  };
}
