import uniq from 'lodash/uniq.js';
import { decimal, negate } from '../money.js';
import { isSold } from '../records/sheet.js';
import { isChange } from '../sales/payments.js';
import { isolated } from './bidi.js';
import { taxQrText } from './taxQr.js';
import { section, ticket } from './ticket.js';

// A tax invoice says its required fields in this language, whatever the phone is set to.
const TAX_LANGUAGE = 'ar';

const unsigned = (amount) => amount.replace('-', '');

function wordsFor(invoice, company, { t, language }) {
  const languages = uniq([language, company.vatNumber ? TAX_LANGUAGE : language]);
  const required = (key) => languages.map((locale) => t(`print.${key}`, { locale }));
  const nameIn = (role, wanted) => invoice.names?.[role]?.[wanted] ?? invoice.names?.[role]?.en;
  return {
    required,
    named: (role) => nameIn(role, language),
    requiredName: (role) => uniq(languages.map((each) => nameIn(role, each))).join('\n'),
    requiredLine(key, value) {
      const [label, note] = required(key);
      return { label, note: note && isolated(note), value };
    },
  };
}

function identityLines(invoice, { sheet, company, words, locale: { t, code, dateTime } }) {
  const original = invoice.reversesId && sheet.invoices.find(({ id }) => id === invoice.reversesId);
  return [
    words.requiredLine('number', invoice.number && code(invoice.number)),
    words.requiredLine('date', dateTime(invoice.createdAt)),
    words.requiredLine('vatNumber', company.vatNumber && code(company.vatNumber)),
    words.requiredLine('reverses', original && code(original.number)),
    { label: t('common.meter'), value: words.named('meter') },
    { label: t('common.employee'), value: words.named('employee') },
    { label: t('common.customer'), value: words.named('customer') },
    { label: t('common.reason'), value: invoice.reason },
  ];
}

function saleSections(invoice, { base, company, words, locale }) {
  // A draft may have been set aside before any figure was typed.
  if (!invoice.total) return [];
  const { code, number, litres, price, money, moneyIn } = locale;
  const rate = code(`${number(decimal(invoice.taxRate ?? 0).times(100))}%`);
  const line = words.requiredLine;
  const tax = line(company.vatNumber ? 'vat' : 'tax', money(invoice.tax, base));
  return [
    section([
      line('product', words.requiredName('product')),
      line('qty', litres(invoice.qty)),
      line(invoice.priceInclTax ? 'price' : 'priceBeforeTax', price(invoice.unitPrice, base)),
    ]),
    section([
      line('net', money(invoice.net, base)),
      { ...tax, label: `${tax.label} ${rate}` },
      { ...line('total', moneyIn(invoice.total, base)), strong: true },
    ]),
  ];
}

function paymentLines(payment, invoice, { master, base, locale }) {
  const { t, name, code, number, money, moneyIn } = locale;
  const { amount, baseAmount, couponSerial, faceValue, rate } = payment;
  const currency = master.get('currencies', payment.currencyId);
  // A reversal has every sign turned.
  if (isChange(payment) !== Boolean(invoice.reversesId)) {
    return [{ label: t('print.change'), value: money(negate(amount, base.decimals), base) }];
  }
  const isForeign = payment.currencyId !== base.id;
  return [
    {
      label: name(master.get('paymentMethods', payment.methodId)),
      value: (isForeign ? moneyIn : money)(amount, currency),
    },
    {
      label: t('print.atRate', { rate: number(rate) }),
      value: isForeign && money(baseAmount, base),
    },
    { label: t('print.couponSerial'), value: couponSerial && code(couponSerial) },
    faceValue &&
      faceValue !== amount && { label: t('print.faceValue'), value: money(faceValue, base) },
  ];
}

const qrOf = ({ names, createdAt, total, tax }, { vatNumber }) =>
  taxQrText({
    seller: names.company[TAX_LANGUAGE],
    vatNumber,
    issuedAt: createdAt,
    total: unsigned(total),
    tax: unsigned(tax),
  });

/** An invoice's ticket, from the figures and names that it was made with. */
export function receiptOf(invoice, { sheet, master, locale, isCopy }) {
  const company = master.companyOf(sheet.shift.branchId);
  const base = master.baseCurrencyOf(sheet.shift.branchId);
  const words = wordsFor(invoice, company, locale);
  const context = { sheet, master, company, base, words, locale };
  const saleTitle = company.vatNumber ? 'taxInvoice' : 'invoice';
  return ticket({
    name: `${invoice.reversesId ? 'credit-note' : 'invoice'}-${invoice.number ?? 'draft'}`,
    heading: words.requiredName('company'),
    letterhead: [words.named('branch'), company.address],
    title: words.required(invoice.reversesId ? 'creditNote' : saleTitle).join('\n'),
    stamps: [
      !isSold(invoice) && locale.t(`print.${invoice.state}`),
      isCopy && locale.t('print.copy'),
    ],
    sections: [
      section(identityLines(invoice, context)),
      ...saleSections(invoice, context),
      section(invoice.payments.flatMap((payment) => paymentLines(payment, invoice, context))),
    ],
    qr: company.vatNumber && isSold(invoice) ? qrOf(invoice, company) : undefined,
    footer: isSold(invoice) && !invoice.reversesId ? locale.t('print.thanks') : undefined,
  });
}
