import assert from 'node:assert/strict';
import { test } from 'node:test';
import { master } from '#core/testing/station.js';
import { addLink } from '../books/links.js';
import { currentMaster } from '../master/current.js';
import { openOffice } from './testing/office.js';

test('a sheet changes only the rows and columns that it holds, and a blank clears', async (t) => {
  const { importFiles, masterRow } = await openOffice(t);
  const { notes } = await importFiles({ 'customers.csv': 'Id,Credit limit,Phone\nc1,,0500000000' });
  const { name, balance, creditLimit } = await masterRow('customers', 'c1');
  assert.deepEqual([name, balance, creditLimit], ['Desert Haulage', '4000', undefined]);
  assert.deepEqual(await masterRow('customers', 'c2'), master.get('customers', 'c2'));
  assert.deepEqual(notes, ['customers.csv: the column "Phone" is not known, and was left out.']);
});

test('one bad cell stops the whole import, and every one is named', async (t) => {
  const { db, importFiles } = await openOffice(t);
  const files = {
    'products.csv':
      'Price list\n\nId,Price,Tax rate\n91,2.40,15%\n\ndiesel,free,\ndiesel,1,0\n,1,0\nlpg,1,0',
    'meters.csv': 'Id,Product,Last reading\nm1,98,5\nm2,91,1,5',
  };
  const message = [
    'Nothing was imported.',
    'products.csv, row 7, Id: "diesel" is also the id of products.csv, row 6.',
    'products.csv, row 8, Id: Fill in this field.',
    'products.csv, row 6, Price: "free" is not a number.',
    'products.csv, row 6, Tax rate: Fill in this field.',
    'products.csv, row 9, Name: "lpg" is a new id, and a new row needs this column.',
    'products.csv, row 9, Company: "lpg" is a new id, and a new row needs this column.',
    'meters.csv, row 2, Product: No row of the products has the id "98".',
    'meters.csv, row 3: "5" is beyond the last header. Was a cell split in two?',
  ].join('\n');
  await assert.rejects(importFiles(files), { message });
  assert.deepEqual((await currentMaster(db)).tables, master.tables);
});

test('rows that would not fit together are refused', async (t) => {
  const { importFiles, changeMaster } = await openOffice(t);
  await changeMaster('products', 'old', {
    ...master.get('products', '91'),
    id: 'old',
    removed: true,
  });
  for (const [name, text, cause] of [
    ['companies', 'Id,Base currency\nsa,kwd', /another company/],
    ['companies', 'Id,Base currency\nsa,usd', /must be 1/],
    ['currencies', 'Id,Rate\nsar,2', /must be 1/],
    ['currencies', 'Id,Company,Code,Rate\ndollar,sa,usd,3.76', /also has USD/],
    ['currencies', 'Id,Decimals\nusd,1', /Decimals: This is not valid/],
    ['fiscal-years', 'Id,Start\nsa-2027,2026-12-31', /overlaps .* "sa-2026"/],
    ['fiscal-years', 'Id,End\nkw-2027,2026-12-31', /ends before it starts/],
    ['fiscal-years', 'Id,Closed\nsa-2027,soon', /not one of: yes, no/],
    ['branches', 'Id,Time zone\nnorth,Riyadh', /such as Asia\/Riyadh/],
    ['products', 'Id,Price\n91,0', /above zero/],
    ['products', 'Id,Price\n91,USD 2', /not a number/],
    ['products', 'Id,Removed\n91,yes', /while "m1" in Meters names it/],
    ['products', 'Id,Price,price\n91,2,3', /"price" is there twice/],
    ['products', 'Name,Price\nDiesel,2', /no row of headers with "Id"/],
    ['meters', 'Id,Product\nm1,super', /another company/],
    ['meters', 'Id,Product\nm1,old', /Product "old" is removed/],
    ['meters', 'Id,Label\nm1,1B', /same label/],
    ['meters', 'Id,Max reading\nm1,999', /row 2: .*999/],
    ['customers', 'Id,Balance\nc1,0.125', /at most 2 decimal/],
    ['list', 'Id,Branch,Name\nx,north,X', /what it holds: Points, Employees/],
    ['empty', '', /No sheet of master data/],
  ]) {
    await assert.rejects(importFiles({ [`${name}.csv`]: text }), cause);
  }
});

test('a point and its meters are removed together, and can come back', async (t) => {
  const { importFiles, read } = await openOffice(t);
  const mark = (word) =>
    importFiles({ 'points.csv': `Id,Removed\np2,${word}`, 'meters.csv': `Id,Removed\nm3,${word}` });
  await mark('نعم');
  assert.deepEqual(
    (await read('/master')).removed.meters.map(({ id }) => id),
    ['m3'],
  );
  await mark('no');
  assert.deepEqual((await read('/master')).meters, master.tables.meters);
});

test('where a row belongs can be corrected only until a phone is set up', async (t) => {
  const { as, importFiles } = await openOffice(t);
  await importFiles({ 'points.csv': 'Id,Branch\np2,south' });
  await as('admin').post('/devices', { name: 'Pump' });
  await assert.rejects(
    importFiles({ 'points.csv': 'Id,Branch\np2,north' }),
    /"Branch" cannot change/,
  );
  const { changes } = await importFiles({ 'employees.csv': 'Id,Branch\ne2,south' });
  assert.equal(changes.length, 1);
});

test('what a linked accounting system supplies is neither imported nor exported', async (t) => {
  const { app, db, exportTo, importFiles, importSaved, changeMaster } = await openOffice(t);
  // A running server would try to reach the linked system.
  await app.close();
  await addLink(db, { companyId: 'sa', system: 'tryton', settings: {}, startsAfter: 0 });
  for (const [name, text] of [
    ['products.csv', 'Id,Price\n91,2.40'],
    ['customers.csv', 'Id,Company,Name\nc3,sa,New'],
    ['employees.csv', 'Id,Branch\ne1,salmiya'],
  ]) {
    await assert.rejects(
      importFiles({ [name]: text }),
      /row 2: .* come from its accounting system/,
    );
  }
  const own = await importFiles({
    'products.csv': 'Id,Price\nsuper,0.11',
    'meters.csv': 'Id,Label\nm1,9A',
  });
  assert.equal(own.changes.length, 2);

  await exportTo('now.xlsx');
  await changeMaster('products', '91', { price: '2.400' });
  assert.deepEqual((await importSaved(['now.xlsx'])).changes, []);
});
