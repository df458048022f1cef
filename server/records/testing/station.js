import assert from 'node:assert/strict';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import omitBy from 'lodash/omitBy.js';
import { fixed, isZero, sum } from '#core/money.js';
import { commit } from '../../db/commit.js';
import { currentMaster } from '../../master/current.js';
import { putMasterRows } from '../../master/rows.js';
import { startTestServer } from '../../testing/server.js';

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

  const changeMaster = (table, id, changes) =>
    commit(db, async (trx, { seq }) => {
      const row = (await currentMaster(trx)).get(table, id);
      await putMasterRows(trx, seq, table, [{ id, ...row, ...changes }]);
    });

  async function entries() {
    const rows = await db.selectFrom('journalEntries').selectAll().orderBy('position').execute();
    return rows.map((row) => ({ ...row, lines: JSON.parse(row.lines) }));
  }

  /** The accounts that have a balance, by job. Debits are above zero. */
  async function balances() {
    const byJob = groupBy(
      (await entries()).flatMap(({ lines }) => lines),
      'job',
    );
    const totalOf = (lines) =>
      fixed(
        sum(lines, ({ amount }) => amount),
        2,
      );
    return omitBy(mapValues(byJob, totalOf), isZero);
  }

  return {
    ...server,
    put,
    store,
    send: async (...args) => gist(await put(...args)),
    read: async (path, query) => (await server.as('admin').get(path, query)).body,
    masterRow: async (table, id) => (await currentMaster(db)).get(table, id),
    changeMaster,
    entries,
    balances,
  };
}
