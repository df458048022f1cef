import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fail, reasonFor } from '#core/errors.js';
import { indexMaster } from '#core/master.js';
import { masterTables } from '#core/testing/station.js';
import { startMemoryServer } from '../testing/server.js';
import { connect } from './connect.js';
import { catchUp } from './link.js';
import { linkedCompanyIds } from './links.js';
import { startLinkedServer } from './testing/linkedServer.js';
import { morning, send } from './testing/morning.js';
import { createStandInBooks } from './testing/standInBooks.js';

async function refreshed(server) {
  await server.catchUp();
  return indexMaster(await server.master());
}

test('connecting names all that the books lack, and links nothing', async (t) => {
  const books = createStandInBooks();
  const server = await startMemoryServer();
  t.after(server.close);
  books.chart.accounts = books.chart.accounts
    .filter(({ code }) => code !== '4000')
    .map((account) => ({
      ...account,
      byParty: account.code === '1010' || account.code === '1100',
      receivable: false,
    }));
  books.master.currencies[0].decimals = 3;
  books.master.products.pop();
  books.master.products[0].netPrice = '2.33';
  books.master.employees[0].branchId = 'salmiya';

  const problems = await connect({ ...server, ...books }, { companyId: 'sa', ...books });
  assert.deepEqual(
    problems.map(({ code, params }) => reasonFor(code, params)),
    [
      'Account 1010 (safe) must not require a party.',
      'Account 1020 (employee cash) must require a party.',
      'Account 1100 (customers) must be of a receivable type.',
      'Account 1200 (employee dues) must require a party.',
      'The books have no open account 4000 (sales).',
      '"SAR" among the books’ currencies cannot be used: decimals: the station counts 2',
      '"91" among the books’ products cannot be used: it would sell at 2.680 with a tax rate of 0.15, but the station has 2.330 with a tax rate of 0.15. A list price is without tax.',
      'The books have no "diesel" among their products.',
      '"e1" among the books’ employees cannot be used: branchId: sa has no branch "salmiya"',
    ],
  );
  assert.deepEqual(await linkedCompanyIds(server.db), []);
});

test('changes in the books reach the master data under the same ids', async (t) => {
  const books = createStandInBooks();
  const server = await startLinkedServer(t, books);
  books.master.products[0].netPrice = '2.0870';
  books.master.currencies[1].rate = '3.76';
  books.master.fiscalYears.push({ start: '2028-01-01', end: '2028-12-31', closed: false });
  books.master.employees[1].branchId = 'south';
  books.master.customers[1] = { code: 'c3', name: 'Gulf Taxi', balance: '12.5', creditLimit: null };

  const master = await refreshed(server);
  assert.deepEqual(master.get('products', '91'), { ...masterTables.products[0], price: '2.400' });
  assert.equal(master.get('products', 'diesel').price, '1.660');
  assert.equal(master.get('currencies', 'usd').rate, '3.760000');
  assert.equal(master.fiscalYearOn('sa', '2028-06-01').closed, false);
  assert.equal(master.get('employees', 'e2').branchId, 'south');
  assert.deepEqual(
    master.list('customers').map(({ id, balance }) => [id, balance]),
    [
      ['c1', '0.00'],
      ['c3', '12.50'],
    ],
  );
});

test('a code that another company uses here gets an id of its own', async (t) => {
  const books = createStandInBooks();
  books.master.products.push({ code: 'super', name: 'Petrol 98', netPrice: '4', taxRate: '0.15' });
  const server = await startLinkedServer(t, books);
  await server.catchUp();

  const prices = (await refreshed(server)).list('products').map(({ id, price }) => [id, price]);
  assert.deepEqual(prices.slice(2), [
    ['super', '0.105'],
    ['sa:super', '4.600'],
  ]);
});

test('a product that a meter sells stays, and is reported without holding up the rest', async (t) => {
  const books = createStandInBooks();
  const server = await startLinkedServer(t, books);
  books.master.products = [{ ...books.master.products[0], netPrice: '2' }];

  const master = await refreshed(server);
  assert.deepEqual(
    master.list('products', { companyId: 'sa' }).map(({ price }) => price),
    ['2.300', '1.660'],
  );
  assert.equal((await server.status()).lastError.code, 'booksLackRow');
});

test('a customer’s balance counts a credit sale once, before and after it is in the books', async (t) => {
  const books = createStandInBooks();
  const server = await startLinkedServer(t, books);
  const balance = async () => (await refreshed(server)).get('customers', 'c1').balance;
  books.master.customers[0].balance = '100';
  const system = books.systems.standIn();
  const { readMaster } = system;
  const sellMeanwhile = async () => send(server, (await morning()).sales).then(readMaster);
  t.mock.method(system, 'readMaster', sellMeanwhile, { times: 1 });
  assert.equal(await balance(), '146.60');

  books.vet = () => fail('booksLackPeriod');
  assert.equal(await balance(), '146.60');
  books.vet = () => {};
  assert.equal(await balance(), '146.60');
  books.master.customers[0].balance = '0';
  assert.equal(await balance(), '46.60');
});

test('roles follow the books, and a user who loses theirs there is revoked', async (t) => {
  const books = createStandInBooks();
  const server = await startLinkedServer(t, books);
  const statusFor = async (username) =>
    (await server.as(username).get('/journal', { companyId: 'sa' })).status;
  assert.equal(await statusFor('cashier'), 403);

  books.master.users = [{ username: 'Cashier', role: 'manager' }];
  await server.catchUp();
  assert.equal(await statusFor('cashier'), 200);
  books.master.users = [];
  await server.catchUp();
  assert.deepEqual([await statusFor('cashier'), await statusFor('manager')], [401, 200]);
});

test('a company that is not linked cannot be refreshed', async (t) => {
  const server = await startLinkedServer(t, createStandInBooks());
  await assert.rejects(catchUp(server, 'kw'), { code: 'booksNotLinked' });
});
