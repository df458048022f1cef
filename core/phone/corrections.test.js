import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseRecord } from '../records/index.js';
import { checkInvoice } from '../sales/checks.js';
import { queueIdOf } from '../sync/queue.js';
import { closingsAt, createTestPhone, openAt, pay, sell } from '../testing/phone.js';
import { master } from '../testing/station.js';
import { fixInvoice, formOf, reverseInvoice, voidInvoice } from './corrections.js';
import { changePrice } from './stretches.js';

async function soldBeforeAPriceRise(sale) {
  const phone = await createTestPhone();
  const shift = await openAt(phone);
  const invoice = await sell(phone, shift, sale);
  const closings = closingsAt(phone, shift, '1100');
  await changePrice(phone, shift.id, { productId: '91', price: '2.40', closings });
  const item = phone.store.queueItem(queueIdOf('invoices', invoice.id));
  const queueAs = (changes) => phone.store.commit((tx) => tx.enqueue({ ...item, ...changes }));
  return { phone, shift, invoice, queueAs, why: { invoiceId: invoice.id, reason: 'wrong meter' } };
}

test('an invoice is voided only while the server cannot hold it, and keeps its number', async () => {
  const { phone, shift, queueAs, why } = await soldBeforeAPriceRise({ qty: '10' });
  const unexplained = { ...why, reason: ' ' };
  await assert.rejects(voidInvoice(phone, shift.id, unexplained), { code: 'reasonRequired' });
  await queueAs({ sent: true });
  await assert.rejects(voidInvoice(phone, shift.id, why), { code: 'invoiceLeftPhone' });
  await queueAs({ sent: true, status: 'refused' });
  const { state, number } = await voidInvoice(phone, shift.id, why);
  assert.deepEqual([state, number], ['voided', 'D03-0001']);
});

test('a reversal undoes an invoice at its own price and rates, once', async () => {
  const sale = { amount: '50', payments: [pay('cash', '20', 'usd')] };
  const { phone, shift, invoice, why } = await soldBeforeAPriceRise(sale);
  const reversal = await reverseInvoice(phone, shift.id, why);

  assert.deepEqual(
    [reversal.number, reversal.qty, reversal.total],
    ['D03-0002', '-21.459', '-50.00'],
  );
  assert.deepEqual(
    reversal.payments.map(({ amount }) => amount),
    ['-20.00', '25.00'],
  );
  const context = { master, shift, original: invoice };
  assert.deepEqual(checkInvoice(parseRecord('invoices', reversal), context), reversal);

  for (const invoiceId of [invoice.id, reversal.id]) {
    const again = reverseInvoice(phone, shift.id, { ...why, invoiceId });
    await assert.rejects(again, { code: 'notReversible' });
  }
});

test('a fixed invoice keeps its number, time and price', async () => {
  const sale = { qty: '10', methodId: 'credit', customerId: 'c1' };
  const { phone, shift, invoice } = await soldBeforeAPriceRise(sale);
  const form = formOf(invoice, { sheet: phone.store.sheet(shift.id), master });
  const fixed = await fixInvoice(phone, shift.id, { ...form, customerId: 'c2' });

  assert.deepEqual(
    [fixed.number, fixed.createdAt, fixed.total, fixed.names.customer.en],
    [invoice.number, invoice.createdAt, '23.30', '<b>A&B</b>'],
  );
  assert.deepEqual(checkInvoice(parseRecord('invoices', fixed), { master, shift }), fixed);
});
