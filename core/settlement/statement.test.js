import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { reverseInvoice, voidInvoice } from '../phone/corrections.js';
import { saveDraft } from '../phone/sales.js';
import { changePrice } from '../phone/stretches.js';
import {
  closeAt,
  closingsAt,
  createTestPhone,
  handOverAt,
  openAt,
  runningIn,
  saleForm,
  sell,
} from '../testing/phone.js';
import { statementFigures } from './statement.js';
import { viewOf } from './testing/counts.js';

let phone;
let shift;
beforeEach(async () => {
  phone = await createTestPhone();
  shift = await openAt(phone);
});

async function lineOf(employeeId, ...fields) {
  const [line] = (await viewOf(phone, shift, employeeId)).employee.lines;
  return fields.map((field) => line[field]);
}

test('an open shift shows what is invoiced so far, without drafts or voided invoices', async () => {
  await sell(phone, shift, { qty: '10' });
  await saveDraft(phone, shift.id, saleForm(phone, shift, { qty: '5' }));
  const mistake = await sell(phone, shift, { qty: '7' });
  await voidInvoice(phone, shift.id, { invoiceId: mistake.id, reason: 'Keyed twice' });
  const [figures] = statementFigures((await viewOf(phone, shift)).statement).employees;
  assert.equal(figures.expectedCash, '23.30');
  assert.equal(figures.invoices, undefined);
  assert.deepEqual(await lineOf('e1', 'invoicedQty', 'gapQty', 'flagged'), [
    '10.000',
    '0.000',
    false,
  ]);
});

for (const [closing, gapQty, gapValue, flagged] of [
  ['1010.5', '0.500', '1.17', false],
  ['1010.501', '0.501', '1.17', true],
  ['1009.5', '-0.500', '-1.17', false],
  ['1009.499', '-0.501', '-1.17', true],
]) {
  test(`a gap of ${gapQty} L is ${flagged ? 'flagged' : 'let through'}`, async () => {
    await sell(phone, shift, { qty: '10' });
    await closeAt(phone, shift, closing);
    assert.deepEqual(await lineOf('e1', 'gapQty', 'gapValue', 'flagged'), [
      gapQty,
      gapValue,
      flagged,
    ]);
  });
}

test('a sale keyed just after a handover counts against the seller’s own reading', async () => {
  await handOverAt(phone, shift, '1010', 'e2');
  await sell(phone, shift, { qty: '10', employeeId: 'e1' });
  await closeAt(phone, shift, '1030');
  assert.deepEqual(await lineOf('e1', 'gapQty', 'cash'), ['0.000', '23.30']);
  assert.deepEqual(await lineOf('e2', 'gapQty', 'cash'), ['20.000', '0.00']);
});

test('a helper owes the money, and the litres come off whoever held the meter then', async () => {
  await sell(phone, shift, { qty: '10', employeeId: 'e3' });
  await handOverAt(phone, shift, '1050', 'e2');
  await closeAt(phone, shift, '1100');
  assert.deepEqual(await lineOf('e3', 'qty', 'gapQty', 'cash'), ['0.000', '0.000', '23.30']);
  assert.deepEqual(await lineOf('e1', 'gapQty', 'cash'), ['40.000', '0.00']);
  assert.deepEqual(await lineOf('e2', 'gapQty'), ['50.000']);
});

test('a reversal gives the litres back to the reading of its original', async () => {
  const { id: invoiceId } = await sell(phone, shift, { qty: '10', employeeId: 'e3' });
  await handOverAt(phone, shift, '1050', 'e2');
  await reverseInvoice(phone, shift.id, { invoiceId, reason: 'Keyed twice' });
  await closeAt(phone, shift, '1100');
  assert.deepEqual(await lineOf('e1', 'gapQty'), ['50.000']);
  assert.deepEqual(await lineOf('e2', 'gapQty'), ['50.000']);
});

test('an invoice added afterwards counts against the reading that it names', async () => {
  const [{ id: readingId }] = runningIn(phone, shift);
  await changePrice(phone, shift.id, {
    productId: '91',
    price: '2.40',
    closings: closingsAt(phone, shift, '1010'),
  });
  await closeAt(phone, shift, '1030');
  await sell(phone, shift, { qty: '10', readingId });
  assert.deepEqual(await lineOf('e1', 'cash', 'gapQty', 'gapValue'), ['23.30', '20.000', '48.00']);
});

test('gaps on one meter are netted, each at its own price', async () => {
  await sell(phone, shift, { qty: '20' });
  await changePrice(phone, shift.id, {
    productId: '91',
    price: '2.40',
    closings: closingsAt(phone, shift, '1010'),
  });
  await closeAt(phone, shift, '1040');
  assert.deepEqual(await lineOf('e1', 'gapQty', 'gapValue'), ['20.000', '48.70']);
});
