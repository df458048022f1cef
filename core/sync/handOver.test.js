import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { StationError } from '../errors.js';
import { voidInvoice } from '../phone/corrections.js';
import { saveDraft } from '../phone/sales.js';
import { revise } from '../records/revisions.js';
import { statementOf } from '../settlement/statement.js';
import { standingOf } from '../settlement/status.js';
import { salesOf } from '../journal/sales.js';
import { closeAt, createTestPhone, openAt, saleForm, sell } from '../testing/phone.js';
import { master, users } from '../testing/station.js';
import { encodeBatch } from './batch.js';
import { exportShift, previewHandOver, takeHandOver } from './handOver.js';
import { altered, sampleEntries, SEEDED } from './testing/fuzz.js';

const fileOf = (...pairs) =>
  encodeBatch(pairs.map(([entity, record]) => ({ entity, record }))).bytes;

/** A cashier who joined by file, and a file of their one sale and one draft. */
async function cashiersFile() {
  const supervisor = await createTestPhone({ code: 'D01' });
  const cashier = await createTestPhone({ code: 'D02', user: users.cashier });
  const shift = await openAt(supervisor);
  await takeHandOver(cashier, (await exportShift(supervisor, shift.id)).bytes);
  const invoice = await sell(cashier, shift, { qty: '10' });
  await saveDraft(cashier, shift.id, saleForm(cashier, shift, { qty: '5' }));
  return { supervisor, cashier, shift, invoice, ...(await exportShift(cashier, shift.id)) };
}

test('a preview sums up the new sales, leaves drafts out and changes nothing', async () => {
  const { supervisor, shift, bytes } = await cashiersFile();
  const { counts, sales } = await previewHandOver(supervisor, bytes);
  assert.deepEqual(counts, {
    added: 2,
    updated: 0,
    known: 2,
    differing: 0,
    invalid: 0,
    unproven: 0,
  });
  assert.deepEqual(sales, [{ employeeId: 'e1', count: 1, total: '23.30' }]);
  assert.deepEqual(supervisor.store.sheet(shift.id).invoices, []);
});

test('a file taken twice, even at once, adds its sales once', async () => {
  const { supervisor, shift, invoice, bytes } = await cashiersFile();
  const taken = await Promise.all([
    takeHandOver(supervisor, bytes),
    takeHandOver(supervisor, bytes),
  ]);
  assert.deepEqual(
    taken.map(({ counts }) => counts.added),
    [2, 0],
  );
  assert.deepEqual(supervisor.store.sheet(shift.id).invoices, [invoice]);
});

test('a sale that left in a file can be voided on neither phone', async () => {
  const { supervisor, cashier, shift, invoice, bytes } = await cashiersFile();
  await takeHandOver(supervisor, bytes);
  for (const phone of [supervisor, { ...cashier, user: users.supervisor }]) {
    await assert.rejects(voidInvoice(phone, shift.id, { invoiceId: invoice.id, reason: 'typo' }), {
      code: 'invoiceLeftPhone',
    });
  }
});

test('a file changes no stored invoice, nor a closing typed on this phone', async () => {
  const { supervisor, shift, invoice, bytes } = await cashiersFile();
  await takeHandOver(supervisor, bytes);
  await closeAt(supervisor, shift, '1120');
  const before = supervisor.store.sheet(shift.id);
  const edit = { by: 'supervisor', at: invoice.createdAt, reason: 'forged' };
  const forged = fileOf(
    ['shifts', shift],
    ['invoices', revise(invoice, { state: 'voided' }, edit)],
    ['readings', { ...before.readings[0], closing: '1010.000' }],
  );
  assert.equal((await takeHandOver(supervisor, forged)).counts.differing, 2);
  assert.equal(supervisor.store.sheet(shift.id), before);
});

test('a sale with a wrong figure or a used number is left out, and the rest is taken', async () => {
  const { supervisor, cashier, shift, invoice } = await cashiersFile();
  const bytes = fileOf(
    ['shifts', shift],
    ['invoices', invoice],
    ['invoices', { ...invoice, id: cashier.newId() }],
    ['invoices', { ...invoice, id: cashier.newId(), number: 'D02-0002', qty: '99.000' }],
  );
  const { entries } = await takeHandOver(supervisor, bytes);
  assert.deepEqual(
    entries.flatMap(({ problem }) => problem?.code ?? []),
    ['numberOnPhone', 'wrongFigure'],
  );
  assert.deepEqual(supervisor.store.sheet(shift.id).invoices, [invoice]);
});

test('an opening that is not the prefilled one is not uploaded from a file', async () => {
  const { cashier, shift } = await cashiersFile();
  const [reading] = cashier.store.sheet(shift.id).readings;
  const bytes = fileOf(['shifts', shift], ['readings', { ...reading, opening: '1100.000' }]);
  const { entries } = await takeHandOver(await createTestPhone(), bytes);
  assert.deepEqual(
    entries.map(({ unproven }) => unproven),
    [false, true],
  );
});

test('a file is one shift, for someone who sells in its branch', async () => {
  const { supervisor, shift, invoice, bytes } = await cashiersFile();
  const refusals = [
    [users.outsider, bytes, 'branchNotAllowed'],
    [users.manager, bytes, 'notPermitted'],
    [users.supervisor, fileOf(), 'notOneShift'],
    [users.supervisor, fileOf(['invoices', invoice]), 'notOneShift'],
    [
      users.supervisor,
      fileOf(['shifts', shift], ['shifts', { ...shift, id: invoice.id }]),
      'notOneShift',
    ],
    [users.supervisor, new Uint8Array(), 'batchDamaged'],
  ];
  for (const [user, file, code] of refusals) {
    await assert.rejects(takeHandOver({ ...supervisor, user }, file), { code });
  }
});

test('whatever a file holds, it is refused or leaves a shift that can be worked out', async () => {
  const entries = sampleEntries({ invoiceCount: 5 });
  const records = altered(entries.map(({ record }) => record));
  const property = fc.asyncProperty(records, async (changed) => {
    const phone = await createTestPhone();
    const bytes = fileOf(...entries.map(({ entity }, index) => [entity, changed[index] ?? {}]));
    const taken = await takeHandOver(phone, bytes).catch((error) => {
      assert.ok(error instanceof StationError, error);
      assert.deepEqual(phone.store.queue(), []);
    });
    if (!taken) return;
    const sheet = await phone.store.loadSheet(taken.shift.id);
    const statement = statementOf(sheet, master);
    assert.ok(statement.employees.every((one) => standingOf(one, { sheet, statement }).state));
    assert.ok(salesOf(sheet, master).length >= taken.sales.length);
  });
  await fc.assert(property, SEEDED);
});
