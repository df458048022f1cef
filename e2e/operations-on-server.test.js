import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import noop from 'lodash/noop.js';
import { fail } from '#core/errors.js';
import { createOperationList } from '#core/operations/list.js';
import { createApi } from '#core/sync/api.js';
import { entriesOf } from '#core/sync/entries.js';
import { putSheet, sampleHistory } from '#core/testing/history.js';
import { createTestPhone } from '#core/testing/phone.js';
import { users } from '#core/testing/station.js';
import { ingest } from '../server/records/ingest.js';
import { startMemoryServer } from '../server/testing/server.js';

const history = [...sampleHistory({ shifts: 6, invoiceCount: 30 })];
const invoices = history.flatMap((sheet) => sheet.invoices);
const numbersOf = (records) => records.map(({ number }) => number).sort();

const server = await startMemoryServer();
after(server.close);
for (const sheet of history) await ingest(server.app, users.supervisor, entriesOf(sheet));
const token = await server.tokenFor('supervisor');
const { store } = await createTestPhone();
await putSheet(store, history.at(-1));

/** Reads a whole list through a network that loses every third request. */
async function findAll(filters) {
  let requests = 0;
  const get = async (path, query) =>
    ++requests % 3 === 0 ? fail('unreachable') : createApi(server.request).get(token, path, query);
  const list = createOperationList({ store, get, pause: noop }, { branchId: 'north', ...filters });
  list.subscribe(noop);
  while (list.state().hasMore) {
    await list.loadMore();
    assert.equal(list.state().error?.code ?? 'unreachable', 'unreachable');
  }
  return { requests, numbers: numbersOf(list.state().operations.map(({ record }) => record)) };
}

test('Operations lists each invoice once, whether the phone or only the server holds it', async () => {
  assert.deepEqual((await findAll({ entity: 'invoices' })).numbers, numbersOf(invoices));
});

test('a search by number or customer reaches the server', async () => {
  assert.deepEqual((await findAll({ search: 'd01-٧' })).numbers, ['D01-0007']);
  const ofCustomer = invoices.filter(({ customerId }) => customerId === 'c1');
  assert.deepEqual((await findAll({ search: 'desert' })).numbers, numbersOf(ofCustomer));
});

test('the server is not asked for what has not synced', async () => {
  assert.deepEqual(await findAll({ syncState: 'saved' }), { requests: 0, numbers: [] });
});
