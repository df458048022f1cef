import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { masterTables, MORNING_MS } from '#core/testing/station.js';
import { buildServer } from '../../app.js';
import { openDemo } from '../../demo/database.js';
import { DEMO_PASSWORD } from '../../demo/station.js';
import { newDatabasePlace } from '../../testing/database.js';
import { startTestServer } from '../../testing/server.js';
import { linesOf } from '../entries.js';
import { balancesOf, balancesOn, sendMorning } from '../testing/morning.js';

const hledger = (input, ...args) =>
  execFileSync('hledger', ['--file', '-', ...args], {
    input,
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });

function checkedBalances(journal) {
  hledger(journal, 'check', '--strict');
  const rows = parse(hledger(journal, 'balance', '--no-total', '--output-format', 'csv'), {
    columns: true,
  });
  return balancesOf(
    rows.map(({ account, balance }) => ({
      account: /\d+/.exec(account)[0],
      amount: balance.split(' ')[0],
    })),
  );
}

test('hledger accepts the journal of each demo company, and comes to the same balances', async (t) => {
  const { dataDir, remove } = await newDatabasePlace();
  const db = await openDemo(dataDir, () => MORNING_MS);
  const app = buildServer({ db });
  t.after(() => db.destroy().then(remove));
  const signIn = await app
    .inject()
    .post('/auth/login')
    .body({ username: 'admin', password: DEMO_PASSWORD });
  const headers = { authorization: `Bearer ${signIn.json().token}` };
  const get = (path, query) => app.inject({ path, query, headers });

  const { companies } = (await get('/master')).json();
  assert.equal(companies.length, 2);
  for (const { id: companyId } of companies) {
    const ours = balancesOf(linesOf((await get('/journal', { companyId })).json().entries));
    assert.match(ours[4000], /^-\d{3}/);
    assert.deepEqual(
      checkedBalances((await get('/journal', { companyId, format: 'hledger' })).body),
      ours,
    );
  }
});

const AWKWARD_NAMES = [
  'two  spaces\t5 SAR',
  'no\u00A0\u00A0break\u2003\u2003 1 SAR',
  'a; date:never [1/99] | (b) @ 2 = 3',
  'x\n    assets:stolen  9 SAR\r\ninclude other.journal\u0085\u2028',
  ':;[]',
  '"شركة" * ! # % النقل\u200F',
];

for (const name of AWKWARD_NAMES) {
  test(`the name ${JSON.stringify(name)} changes nothing in hledger’s reading`, async (t) => {
    const renamed = (table) => masterTables[table].map((row) => ({ ...row, name }));
    const tables = {
      ...masterTables,
      customers: renamed('customers'),
      employees: renamed('employees'),
    };
    const server = await startTestServer({ tables });
    t.after(server.close);
    await sendMorning(server);
    const { body } = await server
      .as('admin')
      .get('/journal', { companyId: 'sa', format: 'hledger' });
    assert.deepEqual(checkedBalances(body), await balancesOn(server));
  });
}
