import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { MORNING_MS } from '#core/testing/station.js';
import { startMemoryServer } from '../../testing/server.js';
import { connect } from '../connect.js';
import { deliverNext } from '../deliver.js';
import { catchUp } from '../link.js';
import { linkOf } from '../links.js';
import { SYSTEMS } from '../systems.js';
import { balancesOn, journalOn } from './morning.js';

/**
 * A server whose link to `books` moves only when the test says so. It is linked already,
 * unless it is started `from` another's `copy()`.
 */
export async function startLinkedServer(t, { system, settings, systems = SYSTEMS }, from) {
  let nowMs = MORNING_MS;
  const server = { ...(await startMemoryServer({ now: () => nowMs, from })), systems };
  t.after(server.close);
  if (!from) assert.deepEqual(await connect(server, { companyId: 'sa', system, settings }), []);
  return {
    ...server,
    wait: (ms) => (nowMs += ms),
    catchUp: (options) => catchUp(server, 'sa', options),
    /** One step of a process that believes it has the turn. */
    deliver: async () =>
      deliverNext({
        ...server,
        link: await linkOf(server.db, 'sa'),
        books: systems[system](settings),
      }),
    status: async () =>
      (await server.as('supervisor').get('/books/status', { branchId: 'north' })).body,
    master: async () => (await server.as('admin').get('/master')).body,
  };
}

export async function assertEachEntryOnce(server, books) {
  const references = (await journalOn(server)).map(({ reference }) => reference);
  assert.ok(references.length > 0);
  assert.deepEqual((await books.references()).sort(), references.sort());
  assert.deepEqual(await books.trialBalance(), await balancesOn(server));
}

/** Waits for as long as the test's own timeout lets it. */
export async function until({ signal }, condition) {
  while (!(await condition())) await sleep(100, undefined, { signal });
}
