import assert from 'node:assert/strict';
import { test } from 'node:test';
import { indexMaster } from '#core/master.js';
import { createSampler } from '#core/sample/sampler.js';
import { entriesOf } from '#core/sync/entries.js';
import { createTestPhone, openAt, sell } from '#core/testing/phone.js';
import { masterTables, MORNING_MS } from '#core/testing/station.js';
import { DAY_MS } from '#core/time.js';
import { listUsers } from '../../auth/users.js';
import { differenceOf } from '../entries.js';
import { testExactlyOnce } from '../testing/exactlyOnce.js';
import { assertEachEntryOnce, startLinkedServer } from '../testing/linkedServer.js';
import { morning, send, sendMorning } from '../testing/morning.js';
import { createTrytonCompany } from '../testing/trytonCompany.js';
import { trytonDate, trytonDecimal } from './client.js';
import { openTryton } from './index.js';

testExactlyOnce(createTrytonCompany);

const lost = () => Promise.reject(new TypeError('fetch failed'));

/** Posts sale after sale. Each time `strike` gets a later request, and `afterwards` the rest. */
async function withMishapAtEachRequest(t, { strike, afterwards }) {
  const books = await createTrytonCompany();
  const server = await startLinkedServer(t, books);
  const phone = await createTestPhone();
  const shift = await openAt(phone);
  const realFetch = fetch;
  let countdown = Infinity;
  t.mock.method(globalThis, 'fetch', (...args) => {
    const request = () => realFetch(...args);
    countdown -= 1;
    if (countdown >= 0) return request();
    return countdown === -1 ? strike(request, server) : afterwards(request);
  });

  for (let step = 0, struck = true; struck; step += 1) {
    await sell(phone, shift, { qty: '10' });
    await send(server, entriesOf(phone.store.sheet(shift.id)));
    countdown = step;
    await server.deliver().catch(({ code }) => assert.match(code, /^books(Unreachable|Changed)$/));
    struck = countdown < 0;
    countdown = Infinity;
    server.wait(DAY_MS);
    await server.deliver();
  }
  assert.ok((await books.references()).length > 6);
  await assertEachEntryOnce(server, books);
}

test('a crash after any request doubles nothing, and its drafts are cleared', (t) =>
  withMishapAtEachRequest(t, {
    async strike(request) {
      await request();
      return lost();
    },
    afterwards: lost,
  }));

test('a server that stalls before any request, while another posts, doubles nothing', (t) =>
  withMishapAtEachRequest(t, {
    async strike(request, server) {
      assert.equal(await server.deliver(), true);
      return request();
    },
    afterwards: (request) => request(),
  }));

test('an expired session is renewed, and a wrong password is named', async (t) => {
  const { settings } = await createTrytonCompany();
  t.mock.method(globalThis, 'fetch', async () => new Response(null, { status: 401 }), { times: 1 });
  assert.equal((await openTryton(settings).readChart()).currency, 'SAR');
  const mistyped = openTryton({ ...settings, password: 'mistyped' });
  await assert.rejects(mistyped.readChart(), { code: 'booksSignInRefused' });
});

test('a week of varied shifts is taken whole', async (t) => {
  const books = await createTrytonCompany();
  const server = await startLinkedServer(t, books);
  const sampler = createSampler({ master: indexMaster(masterTables), seed: 7 });
  for (let day = 0; day < 7; day += 1) {
    const openedAt = MORNING_MS + day * DAY_MS;
    await send(
      server,
      entriesOf(sampler.nextShift({ pointId: 'p1', openedAt, invoiceCount: 15 }).sheet),
    );
  }
  await server.catchUp();
  await assertEachEntryOnce(server, books);
});

test('lines carry their party and their second currency', async (t) => {
  const books = await createTrytonCompany();
  const server = await startLinkedServer(t, books);
  await send(server, (await morning()).sales);
  await server.catchUp();

  const fields = ['debit', 'party.code', 'second_currency.code', 'amount_second_currency'];
  const domain = [
    ['move.company', '=', books.settings.company],
    ['debit', '>', 0],
  ];
  const lines = await books.admin.find('account.move.line', domain, fields);
  assert.deepEqual(
    lines.map((line) => [
      line.debit,
      line['party.'].code,
      line['second_currency.']?.code,
      line.amount_second_currency,
    ]),
    [
      ['23.30', 'e1', undefined, null],
      ['46.60', 'c1', undefined, null],
      ['75.00', 'e1', 'USD', '20.00'],
    ],
  );
});

test('a line whose two amounts have opposite signs is taken, and reads back the same', async () => {
  const tryton = openTryton((await createTrytonCompany()).settings);
  const lines = [
    { job: 'safe', account: '1010', amount: '0.25', currency: 'USD', currencyAmount: '-1.00' },
    { job: 'exchange', account: '5910', amount: '-0.25', label: 'two\nlines' },
  ];
  const entries = [{ reference: 'a/2', date: '2027-01-05', description: 'تسوية\tمعدلة', lines }];
  await tryton.post([{ source: 'a', after: 0, entries }]);
  assert.deepEqual(differenceOf(entries, (await tryton.postedFor(['a'])).a), []);
});

test('what Tryton refuses waits with Tryton’s reason, and goes once the cause is gone', async (t) => {
  const books = await createTrytonCompany();
  const server = await startLinkedServer(t, books);
  const setClosed = (closed) =>
    books.admin.call('account.account', 'write', [books.accounts.customers], { closed });
  await setClosed(true);
  await sendMorning(server);
  await server.catchUp();

  const { waiting, refused } = await server.status();
  assert.deepEqual([waiting, refused[0].description], [1, 'Sale D03-0002']);
  assert.match(refused[0].reason, /^The accounting system refused: .*"Account"/);
  await setClosed(false);
  await server.catchUp();
  await assertEachEntryOnce(server, books);
});

test('master data, balances and roles come from Tryton', async (t) => {
  const books = await createTrytonCompany();
  const { change, create } = books.admin;
  const ours = ['company', '=', books.settings.company];
  const server = await startLinkedServer(t, books);
  await sendMorning(server);
  await server.catchUp();
  const { products, currencies, employees } = await server.master();
  assert.deepEqual(
    [products, currencies, employees],
    [masterTables.products, masterTables.currencies, masterTables.employees],
  );

  await change('product.template', [['code', '=', '91']], { list_price: trytonDecimal('2.0870') });
  await change('party.party', [['code', '=', 'c1']], { credit_limit_amount: trytonDecimal('900') });
  await change('company.employee', [ours, ['party.code', '=', 'e2']], {
    end_date: trytonDate('2001-01-01'),
  });
  const lines = [
    { account: '1010', amount: '40' },
    { account: '1100', party: 'c1', amount: '-40' },
  ];
  const payment = { reference: 'paid', date: '2027-01-06', description: 'Payment', lines };
  await openTryton(books.settings).post([{ source: 'paid', after: 0, entries: [payment] }]);
  const group = await create('res.group', { name: 'Fuel manager' });
  t.after(() => books.admin.call('res.group', 'delete', [group]));
  await change('res.user', [['login', '=', 'cashier']], { groups: [['add', [group]]] });
  await server.catchUp();

  const master = indexMaster(await server.master());
  const { balance, creditLimit } = master.get('customers', 'c1');
  assert.deepEqual([balance, creditLimit], ['6.60', '900']);
  assert.equal(master.get('products', '91').price, '2.400');
  assert.equal(master.get('employees', 'e2'), undefined);
  assert.deepEqual(master.list('fiscalYears', { companyId: 'sa' }), [masterTables.fiscalYears[1]]);
  assert.equal((await listUsers(server.db)).find(({ id }) => id === 'cashier').role, 'manager');
});

test('a link whose user has left the company removes no master data', async (t) => {
  const books = await createTrytonCompany();
  const server = await startLinkedServer(t, books);
  await books.admin.change('res.user', [['login', '=', books.settings.username]], {
    company: null,
  });
  await server.catchUp();
  assert.equal((await server.status()).lastError.code, 'booksLackCompany');
  assert.deepEqual((await server.master()).employees, masterTables.employees);
});
