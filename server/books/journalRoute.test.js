import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { createSampler } from '#core/sample/sampler.js';
import { entriesOf } from '#core/sync/entries.js';
import { master, masterTables, MORNING_MS, users } from '#core/testing/station.js';
import { DAY_MS } from '#core/time.js';
import { startMemoryServer, startTestServer } from '../testing/server.js';
import { journalOn, send, sendMorning } from './testing/morning.js';

const FORMULA = '=HYPERLINK("x", "شركة, النقل")';
let server;

const ask = (query, username = 'manager') =>
  server.as(username).get('/journal', { companyId: 'sa', ...query });
const valuesOf = ({ body }, field) => [...new Set(body.entries.map((entry) => entry[field]))];

before(async () => {
  const customers = masterTables.customers.map((customer) => ({ ...customer, name: FORMULA }));
  const southern = { ...users.outsider, id: 'southern', username: 'southern', role: 'manager' };
  server = await startTestServer({
    tables: { ...masterTables, customers },
    users: { ...users, southern },
  });
  await sendMorning(server);
  const sampler = createSampler({ master, seed: 1 });
  for (const [pointId, invoiceCount] of [
    ['p4', 5],
    ['p3', 600],
  ]) {
    const { sheet } = sampler.nextShift({ pointId, invoiceCount, openedAt: MORNING_MS - DAY_MS });
    await send(server, entriesOf(sheet));
  }
});
after(() => server.close());

test('the journal is whole by default, and pages by cursor add up to it', async () => {
  const whole = await journalOn(server);
  assert.equal(whole.filter(({ entity }) => entity === 'invoices').length, 605);

  const paged = [];
  let page = { more: true };
  while (page.more) {
    page = (await ask({ cursor: page.cursor, limit: 250 })).body;
    assert.equal(page.entries.length, Math.min(250, whole.length - paged.length));
    paged.push(...page.entries);
  }
  assert.deepEqual(paged, whole);
  assert.deepEqual((await ask({ cursor: page.cursor })).body.entries, []);
});

test('dates and a branch narrow it, and an empty filter does not', async () => {
  assert.deepEqual(valuesOf(await ask({ from: '2027-01-05' }), 'date'), ['2027-01-05']);
  assert.deepEqual(valuesOf(await ask({ to: '2027-01-04' }), 'date'), ['2027-01-04']);
  assert.deepEqual(valuesOf(await ask({ branchId: 'north' }), 'branchId'), ['north']);
  assert.deepEqual(valuesOf(await ask({ branchId: '', from: '' }), 'branchId'), ['north', 'south']);
  assert.equal((await ask({ from: '5/1/2027' })).body.params.field, 'from');
});

test('the company is needed only where there is a choice', async () => {
  const unnamed = { companyId: '', format: '' };
  assert.deepEqual(valuesOf(await ask(unnamed, 'southern'), 'branchId'), ['south']);
  assert.deepEqual(valuesOf(await ask({ ...unnamed, branchId: 'north' }), 'branchId'), ['north']);
  assert.equal((await ask(unnamed)).body.code, 'companyRequired');
});

test('only managers and admins read it, and only their own branches', async () => {
  assert.deepEqual(valuesOf(await ask({}, 'southern'), 'branchId'), ['south']);
  assert.equal((await ask({ branchId: 'north' }, 'southern')).status, 403);
  assert.equal((await ask({ companyId: 'kw' }, 'southern')).status, 403);
  assert.equal((await ask({}, 'supervisor')).status, 403);
});

test('in CSV, a name that starts with = stays text and negative figures stay numbers', async () => {
  const { body, headers } = await ask({ format: 'csv', limit: 2 });
  const rows = parse(body, { bom: true, columns: true }).filter(
    (row) => row.Description === 'Sale D03-0002',
  );
  assert.deepEqual(
    rows.map((row) => [row.Account, row.Party, row.Name, row.Debit, row.Credit, row.Litres]),
    [
      ['1100', 'c1', `'${FORMULA}`, '46.60', '0.00', ''],
      ['4000', '', 'Petrol 91', '0.00', '40.52', '-20.000'],
      ['2100', '', '', '0.00', '6.08', ''],
    ],
  );
  const [next] = (await ask({ cursor: headers['journal-cursor'] })).body.entries;
  assert.equal(next.description, 'Sale D03-0003');
});

test('a cursor from before a restore is refused, since entries after it would be skipped', async (t) => {
  const restored = await startMemoryServer();
  t.after(restored.close);
  await sendMorning(restored);
  const { cursor } = (await ask({ limit: 1 })).body;
  const { status, body } = await restored
    .as('manager')
    .get('/journal', { companyId: 'sa', cursor });
  assert.deepEqual([status, body.code], [409, 'serverRestored']);
});

test('an export that fails midway breaks off, so that it cannot pass for a whole one', async (t) => {
  const failing = await startTestServer();
  t.after(failing.close);
  await sendMorning(failing);
  const row = await failing.db.selectFrom('journalEntries').selectAll().executeTakeFirst();
  const damaged = { ...row, position: 5000, lines: '[' };
  await failing.db.insertInto('journalEntries').values(damaged).execute();

  const authorization = `Bearer ${await failing.tokenFor('admin')}`;
  for (const encoding of ['identity', 'gzip']) {
    const headers = { authorization, 'accept-encoding': encoding };
    const isWhole = await fetch(`${failing.url}/journal?companyId=sa&format=csv`, { headers })
      .then((reply) => reply.text().then(() => reply.ok))
      .catch(() => false);
    assert.equal(isWhole, false);
  }
});
