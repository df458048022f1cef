import assert from 'node:assert/strict';
import { test } from 'node:test';
import { voidMovement } from '#core/phone/cash.js';
import { fixInvoice, formOf, reverseInvoice, voidInvoice } from '#core/phone/corrections.js';
import { correctReading } from '#core/phone/readings.js';
import { saveDraft, voidDraft } from '#core/phone/sales.js';
import { awaitedPhones } from '#core/settlement/status.js';
import { move, settle, viewOf, workShift } from '#core/settlement/testing/counts.js';
import { closeAt, openAt, pay, saleForm, sell } from '#core/testing/phone.js';
import { master, masterTables } from '#core/testing/station.js';
import { openForecourt } from './testing/forecourt.js';

const reason = 'Keyed wrongly';

/** A supervisor's phone that is offline, and knows a customer whom the server does not. */
async function outOfTouch(t) {
  const forecourt = await openForecourt(t);
  const phone = await forecourt.phone('supervisor');
  phone.goOffline();
  const customers = [{ ...masterTables.customers[0], id: 'stranger' }];
  await phone.store.commit((tx) => tx.set('master', { ...masterTables, customers }));
  return { forecourt, phone, shift: await openAt(phone) };
}

const REFUSED_SALE = { qty: '10', methodId: 'credit', customerId: 'stranger' };

const CHANGES = {
  voided: (phone, shift, { id }) => voidInvoice(phone, shift.id, { invoiceId: id, reason }),
  fixed: (phone, shift, invoice) =>
    fixInvoice(phone, shift.id, {
      ...formOf(invoice, { sheet: phone.store.sheet(shift.id), master }),
      customerId: undefined,
      value: '20',
      payments: [pay('cash')],
    }),
};

for (const [changed, change] of Object.entries(CHANGES)) {
  test(`a settlement is taken though an invoice that it counted was ${changed} since`, async (t) => {
    const { forecourt, phone, shift } = await outOfTouch(t);
    const invoice = await sell(phone, shift, REFUSED_SALE);
    await closeAt(phone, shift, '1100');
    await settle(phone, shift, { sar: '233' });
    await change(phone, shift, invoice);
    await phone.goOnline();
    assert.deepEqual(phone.store.queue(), []);
    assert.equal((await viewOf(phone, shift)).state, 'needsRevision');
    assert.equal((await forecourt.balances()).sales, '-202.61');

    assert.equal((await settle(phone, shift, { reason })).netDifference, '0.00');
    await forecourt.settle();
    assert.deepEqual(await forecourt.balances(), {
      safe: '233.00',
      sales: '-202.61',
      tax: '-30.39',
    });
  });
}

test('the reversal of a refused sale can be removed, so that the sale can be voided', async (t) => {
  const { forecourt, phone, shift } = await outOfTouch(t);
  const invoice = await sell(phone, shift, REFUSED_SALE);
  await reverseInvoice(phone, shift.id, { invoiceId: invoice.id, reason });
  await assert.rejects(phone.fix('discard'), { code: 'fixNotOffered' });
  await phone.goOnline();
  await phone.fix('discard');
  await CHANGES.voided(phone, shift, invoice);
  await forecourt.settle();
  assert.deepEqual([phone.store.queue(), await forecourt.balances()], [[], {}]);
});

test('a phone whose reversal gave way to another’s is not awaited for it', async (t) => {
  const forecourt = await openForecourt(t);
  const [first, second] = [
    await forecourt.phone('supervisor'),
    await forecourt.phone('supervisor2'),
  ];
  const shift = await openAt(first);
  const { id: invoiceId } = await sell(first, shift, { qty: '10' });
  await closeAt(first, shift, '1000');
  await forecourt.settle();
  second.goOffline();
  for (const phone of [first, second]) await reverseInvoice(phone, shift.id, { invoiceId, reason });
  await forecourt.settle();
  await second.goOnline();
  await second.fix('keepTheirs');
  await forecourt.settle();
  assert.deepEqual(awaitedPhones(first.store.sheet(shift.id)), []);
});

test('a phone that voids its last draft after the closing is awaited no longer', async (t) => {
  const forecourt = await openForecourt(t);
  const [supervisor, cashier] = [
    await forecourt.phone('supervisor'),
    await forecourt.phone('cashier'),
  ];
  const shift = await openAt(supervisor);
  await forecourt.settle();
  await sell(cashier, shift, { qty: '10' });
  const draft = await saveDraft(cashier, shift.id, saleForm(cashier, shift, { qty: '5' }));
  await closeAt(supervisor, shift, '1010');
  await forecourt.settle();
  assert.equal(awaitedPhones(supervisor.store.sheet(shift.id)).length, 1);
  await voidDraft(cashier, shift.id, draft.id);
  await forecourt.settle();
  assert.deepEqual(awaitedPhones(supervisor.store.sheet(shift.id)), []);
});

test('a shift closes when the only record of its last unsettled employee is voided', async (t) => {
  const forecourt = await openForecourt(t);
  const phone = await forecourt.phone('supervisor');
  const shift = await openAt(phone, '1000', ['e2']);
  const { id: movementId } = await move(phone, shift, 'float', '200');
  await closeAt(phone, shift, '1100');
  await settle(phone, shift, { employeeId: 'e2', sar: '233' });
  await forecourt.settle();
  assert.equal(phone.store.get('shifts', shift.id).state, 'closing');
  await voidMovement(phone, shift.id, { movementId, reason });
  await forecourt.settle();
  assert.equal(phone.store.get('shifts', shift.id).state, 'closed');
});

test('a settled reading that goes to another employee is sold once, before any revision', async (t) => {
  const forecourt = await openForecourt(t);
  const phone = await forecourt.phone('supervisor');
  const shift = await workShift(phone, '1100');
  await settle(phone, shift, { sar: '0' });
  const [{ id: readingId }] = phone.store.sheet(shift.id).readings;
  await correctReading(phone, shift.id, { readingId, employeeId: 'e2', reason });
  await settle(phone, shift, { employeeId: 'e2', sar: '233' });
  await forecourt.settle();
  assert.equal((await forecourt.balances()).sales, '-202.61');

  await settle(phone, shift, { reason });
  await forecourt.settle();
  assert.deepEqual(await forecourt.balances(), { safe: '233.00', sales: '-202.61', tax: '-30.39' });
});
