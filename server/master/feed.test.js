import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MASTER_TABLES } from '#core/master.js';
import { master, users } from '#core/testing/station.js';
import { putUser } from '../auth/users.js';
import { commit } from '../db/commit.js';
import { openDatabase } from '../db/database.js';
import { bareInvoice, bareShift, paid } from '../records/testing/bodies.js';
import { startStation } from '../records/testing/station.js';
import { currentMaster } from './current.js';
import { putMasterRows } from './rows.js';

const idsIn = (tables) =>
  MASTER_TABLES.flatMap((table) => tables[table].map(({ id }) => id)).join(' ');

async function start(t) {
  const station = await startStation(t);
  const feed = async (username, since) =>
    (await station.as(username).get('/master', { since })).body;
  return { ...station, feed, cursor: (await feed('admin')).cursor };
}

test('a user gets their branches and companies, in the order that they were entered', async (t) => {
  const { feed } = await start(t);
  assert.equal(
    idsIn(await feed('outsider')),
    'sa south sa-2026 sa-2027 p3 91 diesel m4 sar usd cash network credit coupon c1 c2 e4',
  );
  assert.equal(idsIn(await feed('admin')), idsIn(master.tables));
});

test('after a cursor come only the changes, with removals apart', async (t) => {
  const { feed, cursor, changeMaster } = await start(t);
  await changeMaster('products', '91', { price: '2.400' });
  await changeMaster('products', 'diesel', {});
  await changeMaster('products', 'super', { price: '0.110' });
  await changeMaster('customers', 'c2', { removed: true });

  const changes = await feed('cashier', cursor);
  assert.deepEqual([changes.full, idsIn(changes), idsIn(changes.removed)], [false, '91', 'c2']);
  assert.equal(changes.products[0].price, '2.400');
  assert.equal(idsIn(await feed('cashier', changes.cursor)), '');
});

test('an unknown cursor gets everything, with the removed rows that old records name', async (t) => {
  const { feed, changeMaster } = await start(t);
  await changeMaster('employees', 'e2', { removed: true });
  const { full, employees, removed } = await feed('cashier', '1.0123456789abcdef');
  assert.deepEqual([full, employees.length, removed.employees[0].name], [true, 2, 'Bilal']);
});

test('a user whose branch appears gets its company’s older rows too', async (t) => {
  const { db, feed, cursor, changeMaster } = await start(t);
  await commit(db, (trx) => putUser(trx, { ...users.manager, allowedBranchIds: ['jahra'] }));
  await changeMaster('branches', 'jahra', { ...master.get('branches', 'salmiya'), id: 'jahra' });
  assert.match(idsIn(await feed('manager', cursor)), /^kw jahra kw-2027 super kwd/);
});

test('both branches learn of an employee who moves', async (t) => {
  const { feed, cursor, changeMaster } = await start(t);
  await changeMaster('employees', 'e2', { branchId: 'south' });
  const moved = [
    { ...master.get('employees', 'e2'), branchId: 'south', formerBranchIds: ['north'] },
  ];
  assert.deepEqual((await feed('cashier', cursor)).employees, moved);
  assert.deepEqual((await feed('outsider', cursor)).employees, moved);
});

test('a credit sale reaches every branch of the company as a new balance', async (t) => {
  const { feed, cursor, store } = await start(t);
  const shift = await store('shifts', bareShift());
  await store(
    'invoices',
    bareInvoice(shift, { customerId: 'c1', payments: [paid('credit', 23.3)] }),
  );
  const { customers } = await feed('outsider', cursor);
  assert.deepEqual(customers, [{ ...master.get('customers', 'c1'), balance: '4023.30' }]);
});

test('the kept copy follows another connection, and forgets what was rolled back', async (t) => {
  const { db, dataDir, databaseUrl, masterRow } = await start(t);
  const setPrice = (trx, seq, id, price) =>
    putMasterRows(trx, seq, 'products', [{ ...master.get('products', id), price }]);

  const undone = commit(db, async (trx, { seq }) => {
    await setPrice(trx, seq, '91', '9.000');
    throw new Error(`undo ${(await currentMaster(trx)).get('products', '91').price}`);
  });
  await assert.rejects(undone, /undo 9.000/);
  const other = await openDatabase({ dataDir, databaseUrl });
  await commit(other, (trx, { seq }) => setPrice(trx, seq, 'diesel', '1.790'));
  await other.destroy();

  assert.equal((await masterRow('products', '91')).price, '2.330');
  assert.equal((await masterRow('products', 'diesel')).price, '1.790');
});
