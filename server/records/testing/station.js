import assert from 'node:assert/strict';
import { currentMaster } from '../../master/current.js';
import { startTestServer } from '../../testing/server.js';
import { changeMasterRow, journalBalances, journalEntries } from '../../testing/stored.js';

/** A reply in a few words, such as "409 wait awaitingRecord". */
export const gist = ({ status, body }) =>
  [status, body.outcome, body.code].filter(Boolean).join(' ');

/** A real server for one test, with what the tests of records keep asking of it. */
export async function startStation(t, options) {
  const server = await startTestServer(options);
  t.after(server.close);
  const { db } = server;

  const put = (entity, body, username = 'supervisor') =>
    server.as(username).put(`/${entity}/${body.id}`, body);

  async function store(entity, body, username) {
    const reply = await put(entity, body, username);
    assert.equal(gist(reply), '200 stored', reply.body.reason);
    return body;
  }

  return {
    ...server,
    put,
    store,
    send: async (...args) => gist(await put(...args)),
    read: async (path, query) => (await server.as('admin').get(path, query)).body,
    masterRow: async (table, id) => (await currentMaster(db)).get(table, id),
    changeMaster: (...change) => changeMasterRow(db, ...change),
    entries: () => journalEntries(db),
    balances: () => journalBalances(db),
  };
}
