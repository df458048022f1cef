import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { openOffice } from './testing/office.js';

const FORMULAS = [
  '=HYPERLINK("x";"y")',
  '+966 Transport',
  '-5',
  '@home',
  "'=quoted",
  "'tis",
  '＝1+1',
];

for (const [name, options] of [
  ['station.xlsx'],
  ['csv'],
  ['arabic.xlsx', { arabic: true }],
  ['arabic', { arabic: true }],
]) {
  test(`an export to ${name} changes nothing here, and makes the same station elsewhere`, async (t) => {
    const here = await openOffice(t);
    for (const text of FORMULAS)
      await here.changeMaster('employees', text, { branchId: 'north', name: text });
    await here.changeMaster('customers', 'c2', { balance: '-12.50', removed: true });
    await here.changeMaster('meters', 'm1', { lastReading: '120.125' });
    await here.exportTo(name, options);
    assert.deepEqual(await here.importSaved([name]), { changes: [], notes: [] });

    const elsewhere = await openOffice(t, { tables: {} });
    await elsewhere.importSaved([here.pathOf(name)]);
    const [ours, theirs] = [await here.read('/master'), await elsewhere.read('/master')];
    const customers = [{ ...ours.customers[0], creditLimit: '5000.00', balance: '4000.00' }];
    assert.deepEqual(theirs, { ...ours, customers, cursor: theirs.cursor });
  });
}

test('a name that looks like a formula is exported as text, and a negative amount as a number', async (t) => {
  const { changeMaster, exportTo, pathOf } = await openOffice(t);
  await changeMaster('customers', 'c2', { name: '=1+1', balance: '-12.50' });
  await exportTo('csv');
  await exportTo('station.xlsx');

  assert.match(
    await readFile(pathOf('csv/customers.csv'), 'utf8'),
    /^c2,sa,'=1\+1,,,-12\.5,0,\r$/m,
  );
  const xml = Object.values(unzipSync(await readFile(pathOf('station.xlsx'))))
    .map((part) => strFromU8(part))
    .join();
  assert.match(xml, /<t>=1\+1<\/t>/);
  assert.doesNotMatch(xml, /<f>/);
});
