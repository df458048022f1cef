import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import random from 'lodash/random.js';
import sample from 'lodash/sample.js';
import times from 'lodash/times.js';
import { withoutBlanks } from '#core/records/index.js';
import { createApi } from '#core/sync/api.js';
import { createSyncEngine } from '#core/sync/engine.js';
import { createTestPhone, openAt, pay, sell } from '#core/testing/phone.js';
import { TEST_PASSWORD } from '../testing/server.js';
import { linesOf } from './entries.js';
import { installStation } from './testing/installedStation.js';
import { until } from './testing/linkedServer.js';
import { balancesOf } from './testing/morning.js';
import { createTrytonCompany } from './testing/trytonCompany.js';

const KILLS = 50;
const LONGEST_LIFE_MS = 1200;
const SALES = [
  { qty: '10' },
  { amount: '75', methodId: 'network' },
  { qty: '20', methodId: 'credit', customerId: 'c1' },
  { amount: '50', payments: [pay('cash', '20', 'usd')] },
];

/** Requests go to any of the servers, as through a load balancer. Error codes are kept. */
function apiOver(servers, codes) {
  return createApi(async ({ method, path, query = {}, headers, body }) => {
    const isJson = body && !(body instanceof Uint8Array);
    const reply = await fetch(
      `${sample(servers).url}${path}?${new URLSearchParams(withoutBlanks(query))}`,
      {
        method,
        headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
        body: isJson ? JSON.stringify(body) : body,
      },
    );
    const answer = await reply.json();
    if (answer.code) codes.add(answer.code);
    return { status: reply.status, body: answer };
  });
}

async function signedInPhone(api, username, code) {
  const session = await api.login({ username, password: TEST_PASSWORD });
  const phone = await createTestPhone({ user: session.user, code });
  const engine = createSyncEngine({
    ...phone,
    api,
    getMode: () => 'perInvoice',
    getSessions: () => [session],
  });
  return { ...phone, engine };
}

async function sellUntil(isOver, phone, shift) {
  const sold = [];
  while (!isOver()) {
    sold.push(
      (await sell(phone, shift, { ...sample(SALES), employeeId: phone.user.employeeId })).id,
    );
    for (let round = 0; round < 5; round += 1) {
      await phone.engine.syncNow();
      await sleep(random(200));
    }
  }
  return sold;
}

async function killAgainAndAgain({ signal }, station, servers, index) {
  for (let kill = 0; kill < KILLS / servers.length; kill += 1) {
    await sleep(random(LONGEST_LIFE_MS * servers.length), undefined, { signal });
    await servers[index].stop('SIGKILL');
    servers[index] = await station.serve();
  }
}

async function endure(t, { serverCount, onPostgres }) {
  const books = await createTrytonCompany();
  const station = await installStation(t, { onPostgres });
  assert.equal((await station.connect(books.settings)).status, 0);
  const servers = await Promise.all(times(serverCount, station.serve));
  const errorCodes = new Set();
  const api = apiOver(servers, errorCodes);
  const { token } = await api.login({ username: 'manager', password: TEST_PASSWORD });
  const usernames = ['supervisor', 'cashier', 'cashier2'];
  const phones = await Promise.all(
    usernames.map((name, i) => signedInPhone(api, name, `D0${i + 1}`)),
  );
  const syncAll = () => Promise.all(phones.map(({ engine }) => engine.syncNow()));
  const shift = await openAt(phones[0], '1000', ['e1', 'e2', 'e3']);
  await syncAll().then(syncAll);

  let isOver = false;
  const killing = Promise.all(
    servers.map((_, index) => killAgainAndAgain(t, station, servers, index)),
  );
  const selling = Promise.all(phones.map((phone) => sellUntil(() => isOver, phone, shift)));
  const [soldByPhone] = await Promise.all([selling, killing.finally(() => (isOver = true))]);
  const sold = soldByPhone.flat().sort();
  t.diagnostic(`${sold.length} sales, ${(await books.references()).length} moves by the last kill`);
  await syncAll().then(syncAll);

  // A server that had lost what it acknowledged would have answered `serverRestored`.
  assert.deepEqual([...errorCodes], []);
  for (const { store } of phones) {
    assert.deepEqual(store.queue(), []);
    assert.deepEqual(
      store
        .sheet(shift.id)
        .invoices.map(({ id }) => id)
        .sort(),
      sold,
    );
  }
  const { entries } = await api.get(token, '/journal', { companyId: 'sa' });
  assert.deepEqual(entries.map(({ reference }) => reference).sort(), sold);

  await until(
    t,
    async () => (await api.get(token, '/books/status', { branchId: 'north' })).waiting === 0,
  );
  assert.deepEqual((await books.references()).sort(), sold);
  assert.deepEqual(await books.trialBalance(), balancesOf(linesOf(entries)));
}

const options = { timeout: 15 * 60_000 };

test(`a server on SQLite that is killed ${KILLS} times loses and doubles nothing`, options, (t) =>
  endure(t, { serverCount: 1, onPostgres: false }),
);

test(
  `two servers on one PostgreSQL that are killed ${KILLS} times lose and double nothing`,
  options,
  (t) => endure(t, { serverCount: 2, onPostgres: true }),
);
