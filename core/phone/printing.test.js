import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entriesOf } from '../sync/entries.js';
import { createTestPhone, openAt, sell } from '../testing/phone.js';
import { countPrint, isReprint } from './printing.js';

test('only the first print of an invoice is an original, also after a restart', async () => {
  const phone = await createTestPhone();
  const invoice = await sell(phone, await openAt(phone), { qty: '10' });
  const queue = phone.store.queue();
  assert.equal(isReprint(phone.store, 'invoices', invoice), false);

  await countPrint(phone.store, 'invoices', invoice);
  assert.equal(phone.store.queue(), queue);
  phone.disk.kill();
  const { store } = await createTestPhone({ disk: phone.disk });
  assert.equal(isReprint(store, 'invoices', invoice), true);
});

test('an invoice made on another phone always prints as a copy, held here or not', async () => {
  const [seller, { store }] = [await createTestPhone(), await createTestPhone({ code: 'D04' })];
  const invoice = await sell(seller, await openAt(seller), { qty: '10' });
  await countPrint(store, 'invoices', invoice);
  assert.deepEqual([isReprint(store, 'invoices', invoice), store.shifts()], [true, []]);

  const entries = entriesOf(seller.store.sheet(invoice.shiftId));
  await store.commit((tx) => entries.forEach(({ entity, record }) => tx.put(entity, record)));
  assert.equal(isReprint(store, 'invoices', invoice), true);
});
