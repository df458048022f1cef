import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import range from 'lodash/range.js';
import { newDatabasePlace } from '../testing/database.js';
import { startMemoryServer } from '../testing/server.js';
import { commit, currentCursor, isKnownCursor } from './commit.js';
import { databaseFileIn, openDatabase } from './database.js';

async function emptyDatabase(t, overrides) {
  const place = await newDatabasePlace();
  const db = await openDatabase({ ...place, ...overrides });
  t.after(() => db.destroy().then(place.remove));
  return { db, place };
}

const emptyCommit = (db) => commit(db, async (_trx, position) => position);

test('commits made at once take turns, with no gap in their numbers', async (t) => {
  const { db } = await emptyDatabase(t);
  const order = [];
  await Promise.all(range(30).map(() => commit(db, async (_trx, { seq }) => order.push(seq))));
  assert.deepEqual(order, range(1, 31));
});

test('a commit that fails leaves nothing, not even its cursor', async (t) => {
  const { db } = await emptyDatabase(t);
  const before = await currentCursor(db);
  const failing = commit(db, async (trx) => {
    await trx.insertInto('devices').values({ code: 'D01', registeredAt: 'now' }).execute();
    throw new Error('power cut');
  });
  await assert.rejects(failing, /power cut/);
  assert.equal(await currentCursor(db), before);
  assert.deepEqual(await db.selectFrom('devices').selectAll().execute(), []);
});

test('an insert that fails part of the way leaves none of its rows', async (t) => {
  const { db } = await emptyDatabase(t);
  const devices = ['D01', 'D02', 'D01'].map((code) => ({ code, registeredAt: 'now' }));
  const failing = commit(db, (trx) => trx.insertInto('devices').values(devices).execute());
  await assert.rejects(failing, /unique/i);
  assert.deepEqual(await db.selectFrom('devices').selectAll().execute(), []);
});

test('a database that went back in time knows no later cursor, even once it has caught up', async (t) => {
  const server = await startMemoryServer();
  const shared = await currentCursor(server.db);
  const restored = await startMemoryServer({ from: server.copy() });
  t.after(() => Promise.all([server.close(), restored.close()]));
  const lost = await emptyCommit(server.db);

  assert.equal((await emptyCommit(restored.db)).seq, lost.seq);
  assert.equal(await isKnownCursor(restored.db, shared), true);
  for (const cursor of [lost.cursor, undefined, '', '1', '2027-01-01', `${'9'.repeat(30)}.ab`]) {
    assert.equal(await isKnownCursor(restored.db, cursor), false, cursor);
  }
});

test('a database from a newer version is refused', async (t) => {
  const { db, place } = await emptyDatabase(t);
  await db.insertInto('migrations').values({ name: '999-from-the-future' }).execute();
  await assert.rejects(openDatabase(place), /newer version/);
});

test('SQLite copies a long log into the database in a lull', { timeout: 30_000 }, async (t) => {
  const { db, place } = await emptyDatabase(t, { databaseUrl: undefined });
  const refusal = { id: 'long', branchId: '', position: 1, body: 'x'.repeat(5_000_000) };
  const isCopied = () => statSync(databaseFileIn(place.dataDir)).size > refusal.body.length;
  await commit(db, (trx) => trx.insertInto('refusals').values(refusal).execute());
  assert.equal(isCopied(), false);
  while (!isCopied()) await setTimeout(20, undefined, { signal: t.signal });
});

test('SQLite flushes every commit', async (t) => {
  const { db } = await emptyDatabase(t, { databaseUrl: undefined });
  const FULL = 2;
  assert.deepEqual((await sql`pragma synchronous`.execute(db)).rows, [{ synchronous: FULL }]);
});
