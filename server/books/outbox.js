import chunk from 'lodash/chunk.js';
import clamp from 'lodash/clamp.js';
import { lastPosition } from '../records/table.js';
import { entriesWhere, journalOf, journalPages } from './journal.js';

// The journal is its own outbox, so taking a sale writes nothing here. A company's entries have
// left up to its progress, but for those that are set aside.

const MIN_RETRY_MS = 30_000;
const MAX_RETRY_MS = 30 * 60_000;

export const setAsideEntries = (db, companyId) =>
  db
    .selectFrom('booksSetAside')
    .innerJoin('journalEntries', 'journalEntries.position', 'booksSetAside.position')
    .where('booksSetAside.companyId', '=', companyId);

export async function progressOf(db, companyId) {
  const rows = db.selectFrom('booksProgress').select('position').where('companyId', '=', companyId);
  return (await rows.executeTakeFirst())?.position ?? 0;
}

export async function advanceTo(trx, companyId, position) {
  if (position <= (await progressOf(trx, companyId))) return;
  await trx
    .insertInto('booksProgress')
    .values({ companyId, position })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet({ position }))
    .execute();
}

export const rewindTo = (trx, companyId, position) =>
  trx.updateTable('booksProgress').set({ position }).where('companyId', '=', companyId).execute();

/** Which entries have not left, as `waitingPages` takes them. Read it in one transaction. */
export async function waitingIn(trx, companyId) {
  const setAside = await setAsideEntries(trx, companyId)
    .select('booksSetAside.position')
    .orderBy('booksSetAside.position')
    .execute();
  return {
    companyId,
    setAside: setAside.map(({ position }) => position),
    after: await progressOf(trx, companyId),
    through: await lastPosition(trx, 'journalEntries'),
  };
}

export async function* waitingPages(db, { setAside, ...range }) {
  for (const positions of chunk(setAside, 500)) {
    yield await entriesWhere(db, { position: positions });
  }
  yield* journalPages(db, range);
}

/** The entries that are due for another try, with their `sinceMs`, then the next new ones. */
export async function dueEntries(db, companyId, nowMs, limit) {
  const again = await setAsideEntries(db, companyId)
    .select(['booksSetAside.position', 'shiftId', 'source', 'sinceMs'])
    .where('nextTryAtMs', '<=', nowMs)
    .orderBy('nextTryAtMs')
    .limit(limit)
    .execute();
  const fresh = await journalOf(db, { companyId })
    .select(['position', 'shiftId', 'source'])
    .where('position', '>', await progressOf(db, companyId))
    .orderBy('position')
    .limit(limit)
    .execute();
  return [...again, ...fresh];
}

/** An entry waits as long again as it has waited so far. */
export function setAside(trx, { companyId, position, sinceMs }, { code, params }, nowMs) {
  const since = sinceMs ?? nowMs;
  const attempt = {
    problem: JSON.stringify({ code, params }),
    nextTryAtMs: nowMs + clamp(nowMs - since, MIN_RETRY_MS, MAX_RETRY_MS),
  };
  return trx
    .insertInto('booksSetAside')
    .values({ companyId, position, sinceMs: since, ...attempt })
    .onConflict((conflict) => conflict.column('position').doUpdateSet(attempt))
    .execute();
}

export const release = (trx, position) =>
  trx.deleteFrom('booksSetAside').where('position', '=', position).execute();

export const retryAtOnce = (trx, companyId) =>
  trx
    .updateTable('booksSetAside')
    .set({ nextTryAtMs: 0 })
    .where('companyId', '=', companyId)
    .execute();
