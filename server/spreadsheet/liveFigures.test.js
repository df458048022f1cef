import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { bareInvoice, bareReading, bareShift, paid } from '../records/testing/bodies.js';
import { openOffice } from './testing/office.js';

/** Customer c1 owes 4,000, and a shift of 5 January is open. */
async function start(t) {
  const office = await openOffice(t);
  const shift = await office.store('shifts', bareShift());
  const onCredit = { customerId: 'c1', payments: [paid('credit', 23.3)] };
  const owed = async () => (await office.masterRow('customers', 'c1')).balance;
  async function owedAfter(text, options) {
    await office.importFiles({ 'customers.csv': text }, options);
    return owed();
  }
  return {
    ...office,
    shift,
    owed,
    owedAfter,
    sell: () => office.store('invoices', bareInvoice(shift, onCredit)),
  };
}

test('an old export rewinds no meter, and neither loses nor doubles a credit sale', async (t) => {
  const { shift, sell, owed, store, exportTo, importSaved, masterRow } = await start(t);
  await exportTo('first.xlsx');
  await sell();
  await exportTo('second.xlsx');
  await sell();
  await store('readings', bareReading(shift, { closing: 1120 }));

  for (const name of ['second.xlsx', 'first.xlsx', 'second.xlsx']) {
    assert.deepEqual(await importSaved([name]), {
      changes: [],
      notes: ['Meters, row 4: the meter stays at 1120, where its last shift closed it.'],
    });
  }
  assert.equal(await owed(), '4046.60');
  assert.equal((await masterRow('meters', 'm3')).lastReading, '1120.000');
});

test('a meter’s highest figure, typed as its Max reading, gets a note', async (t) => {
  const { importFiles } = await start(t);
  const { notes } = await importFiles({ 'meters.csv': 'Id,Max reading\nm3,999999.99' });
  assert.match(notes.join(), /row 2: Max reading .* probably 1000000\.$/);
});

test('a payment typed into an export counts once, whatever is sold meanwhile', async (t) => {
  const { sell, owedAfter, exportTo, pathOf } = await start(t);
  await sell();
  await exportTo('csv');
  const edited = (await readFile(pathOf('csv/customers.csv'), 'utf8')).replace('4023.3', '1023.3');
  await sell();
  assert.equal(await owedAfter(edited), '1046.60');
  await sell();
  assert.equal(await owedAfter(edited), '1069.90');
  await assert.rejects(owedAfter(edited, { balancesAt: '2027-01-04' }), /not both/);
});

test('opening balances imported again keep the sales made since', async (t) => {
  const { sell, owedAfter } = await start(t);
  await owedAfter('Id,Balance\nc1,4000');
  await sell();
  assert.equal(await owedAfter('Id,Balance\nc1,4000'), '4023.30');
});

test('a new balance from elsewhere needs its date, and gains the sales after it', async (t) => {
  const { sell, owedAfter } = await start(t);
  const statement = 'Id,Balance\nc1,700';
  await sell();
  await assert.rejects(owedAfter(statement), /row 2: .* --balances-at/);
  assert.equal(await owedAfter(statement, { balancesAt: '2027-01-04' }), '723.30');
  assert.equal(await owedAfter(statement, { balancesAt: '2027-01-05' }), '700.00');

  // A phone that was offline brings a sale of that day, which the statement cannot have included.
  await sell();
  assert.equal(await owedAfter(statement, { balancesAt: '2027-01-05' }), '723.30');
});
