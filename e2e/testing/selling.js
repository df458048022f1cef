import { meterChoice } from './shiftWork.js';

export const onLine = (phone, part, line = 1) => phone.t(`sale.line.${part}`, { line });

async function typePayment(phone, { method, currency, amount, serial }, line) {
  if (line > 1) await phone.tap(phone.t('sale.addPayment'));
  if (method && line > 1) await phone.select(onLine(phone, 'method', line), method);
  else if (method) await phone.choose(method);
  if (currency)
    await phone.select(onLine(phone, 'currency', line), phone.locale.currency({ code: currency }));
  if (amount) await phone.fill(onLine(phone, 'amount', line), amount);
  if (serial) await phone.fill(onLine(phone, 'serial', line), serial);
}

/** On New sale. Methods, customers and sellers are named as the screen shows them. */
export async function typeSale(phone, { meter = '1A', qty, amount, payments = [], ...parties }) {
  await meterChoice(phone, meter).click();
  await phone.fill(phone.t(qty ? 'common.qty' : 'common.amount'), qty ?? amount);
  for (const [index, payment] of payments.entries()) await typePayment(phone, payment, index + 1);
  if (parties.customer) await phone.select(phone.t('common.customer'), parties.customer);
  if (parties.seller) await phone.select(phone.t('sale.seller'), parties.seller);
}

export async function saveSale(phone) {
  await phone.tap(phone.t('common.save'));
  await phone.at(phone.t('sale.receipt'));
}

/** On New sale: sells, sees the receipt and comes back for the next. */
export async function sell(phone, sale) {
  await typeSale(phone, sale);
  await saveSale(phone);
  await phone.tap(phone.t('sale.next'));
}
