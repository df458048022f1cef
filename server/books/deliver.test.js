import assert from 'node:assert/strict';
import { once } from 'node:events';
import { join } from 'node:path';
import { test } from 'node:test';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import { fail } from '#core/errors.js';
import { master } from '#core/testing/station.js';
import { backUp } from '../backup/backUp.js';
import { restore } from '../backup/restore.js';
import { commit } from '../db/commit.js';
import { putMasterRows } from '../master/rows.js';
import { newDatabasePlace } from '../testing/database.js';
import { startTestServer } from '../testing/server.js';
import { connect } from './connect.js';
import { startBooksLink } from './link.js';
import { removeLink } from './links.js';
import { testExactlyOnce } from './testing/exactlyOnce.js';
import { assertEachEntryOnce, startLinkedServer, until } from './testing/linkedServer.js';
import { journalOn, morning, send, sendMorning } from './testing/morning.js';
import { createStandInBooks } from './testing/standInBooks.js';
import { takeTurn } from './turns.js';

const refuseCredit = ({ lines }) =>
  lines.some(({ party }) => party === 'c1') && fail('booksLackParty', { code: 'c1' });

testExactlyOnce(createStandInBooks);

test('entries whose answer was lost are not posted again', async (t) => {
  const books = createStandInBooks();
  const server = await startLinkedServer(t, books);
  await sendMorning(server);
  const system = books.systems.standIn();
  const { post } = system;
  const loseAnswer = (additions) =>
    post(additions).then(() => fail('booksUnreachable', { detail: 'ECONNRESET' }));
  t.mock.method(system, 'post', loseAnswer, { times: 1 });

  await assert.rejects(server.catchUp(), { code: 'booksUnreachable' });
  const status = await server.status();
  assert.equal(status.lastError.reason, 'The accounting system does not answer (ECONNRESET).');
  assert.equal(status.waiting, (await journalOn(server)).length);
  assert.ok(!JSON.stringify(status).includes(books.settings.password));

  await server.catchUp();
  await assertEachEntryOnce(server, books);
  assert.equal((await server.status()).lastError, null);
});

test('a refused entry blocks no other, shows its reason to its own branch, and is retried', async (t) => {
  const books = createStandInBooks();
  const server = await startLinkedServer(t, books);
  books.vet = refuseCredit;
  await sendMorning(server);
  await server.catchUp();

  const { waiting, refused } = await server.status();
  assert.equal(waiting, 1);
  assert.deepEqual(
    refused.map(({ description, reason }) => [description, reason]),
    [['Sale D03-0002', 'The books have no customer or employee with the code "c1".']],
  );
  const ask = (username, branchId) => server.as(username).get('/books/status', { branchId });
  assert.deepEqual((await ask('outsider', 'south')).body.refused, []);
  assert.equal((await ask('outsider', 'north')).status, 403);
  assert.equal((await ask('cashier', 'north')).status, 403);

  books.vet = () => {};
  assert.equal(await server.deliver(), false);
  server.wait(30_000);
  assert.equal(await server.deliver(), true);
  await assertEachEntryOnce(server, books);
});

test('an account code that is changed applies to all that has not left, and reposts nothing', async (t) => {
  const { sales, settlement, late } = await morning();
  const books = createStandInBooks();
  const server = await startLinkedServer(t, books);
  await send(server, sales, settlement);
  await server.catchUp();
  await send(server, late[0]);

  const company = master.need('companies', 'sa');
  const recoded = {
    ...company,
    accounts: { ...company.accounts, cardClearing: '1035', safe: '1015' },
  };
  await commit(server.db, (trx, { seq }) => putMasterRows(trx, seq, 'companies', [recoded]));
  await server.catchUp();
  const balances = await books.trialBalance();
  assert.deepEqual(pick(balances, [1010, 1015, 1030, 1035]), { 1010: '335', 1035: '46.6' });
  assert.equal((await server.status()).waiting, 0);
});

test('a restore while entries are on their way makes the link skip no later one', async (t) => {
  const books = createStandInBooks();
  const server = await startLinkedServer(t, books);
  const { dataDir, remove } = await newDatabasePlace();
  t.after(remove);
  const file = join(dataDir, 'backup.gz');
  await backUp(server.db, file, server.now());
  const { sales, late } = await morning();
  await send(server, sales);
  t.mock.method(books, 'vet', () => restore(server.db, file, server.now()), { times: 1 });
  await server.deliver();

  const [invoices, opening] = partition(sales, { entity: 'invoices' });
  await send(server, opening, ...late, invoices);
  await server.catchUp();
  await assertEachEntryOnce(server, books);
});

test('a recheck gives restored books what they lost, and nothing else', async (t) => {
  const { sales, settlement } = await morning();
  const [books, restoredBooks] = [createStandInBooks(), createStandInBooks()];
  const server = await startLinkedServer(t, books);
  await send(server, sales, settlement);
  await (await startLinkedServer(t, restoredBooks, server.copy())).catchUp();
  await sendMorning(server);
  await server.catchUp();

  const unaware = await startLinkedServer(t, restoredBooks, server.copy());
  await unaware.catchUp({ recheck: true });
  await assertEachEntryOnce(unaware, restoredBooks);
});

test('after a new link, books get only what has not left, whether or not they are the same', async (t) => {
  const { sales, settlement, late } = await morning();
  const [first, other] = [createStandInBooks(), createStandInBooks()];
  const server = await startLinkedServer(t, first);
  await send(server, sales, settlement);
  await server.catchUp();
  const earlier = await first.references();
  await commit(server.db, (trx) => removeLink(trx, 'sa'));

  for (const books of [first, other]) {
    const relinked = await startLinkedServer(t, books, server.copy());
    await connect(relinked, { companyId: 'sa', ...books });
    for (const step of late) {
      await send(relinked, step);
      await relinked.catchUp();
    }
    if (books === first) await assertEachEntryOnce(relinked, books);
  }
  assert.deepEqual([...earlier, ...(await other.references())], await first.references());
});

test(
  'the running link posts on its own, and books that hang hold up no sale',
  { timeout: 60_000 },
  async (t) => {
    const books = createStandInBooks();
    const server = await startLinkedServer(t, books);
    const { sales, settlement } = await morning();
    await send(server, sales);
    const gate = new EventTarget();
    const opened = once(gate, 'open');
    const vet = t.mock.method(books, 'vet', () => opened);
    const link = startBooksLink({ ...server, log: console });

    await until(t, () => vet.mock.callCount() > 0);
    await send(server, settlement);
    assert.equal((await server.status()).waiting, 4);
    gate.dispatchEvent(new Event('open'));
    await until(t, async () => (await server.status()).waiting === 0);
    await link.stop();
    await assertEachEntryOnce(server, books);
  },
);

test('one process at a time has a company’s turn', async (t) => {
  const server = await startLinkedServer(t, createStandInBooks());
  const tryTurn = () => takeTurn(server.db, 'sa', () => {});
  assert.equal(
    await takeTurn(server.db, 'sa', async () => assert.equal(await tryTurn(), false)),
    true,
  );
  assert.equal(await tryTurn(), true);
});

test('a company without a link has nothing to show', async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  await sendMorning(server);
  const { body } = await server.as('supervisor').get('/books/status', { branchId: 'north' });
  assert.deepEqual(body, {
    system: null,
    refreshedAt: null,
    lastError: null,
    waiting: 0,
    refused: [],
  });
});
