import { MASTER_TABLES, withRows } from '../master.js';
import { mayEnterBranch } from '../roles.js';
import { timestamp } from '../time.js';

const REFRESH_EVERY_MS = 15 * 60_000;

/** Users who see the same branches share their cursors. */
export const branchesKeyOf = (user) =>
  user.role === 'admin' ? 'all' : JSON.stringify([...user.allowedBranchIds].sort());

/** Whether a full reply for this user would list a row, if the server still had it. */
function wouldList(reply, user, table, row) {
  const lists = (parents, id) => reply[parents].some((parent) => parent.id === id);
  if (user.role === 'admin' || table === 'paymentMethods') return true;
  if (table === 'branches') return mayEnterBranch(user, row.id);
  return (
    lists('companies', row.companyId) ||
    lists('branches', row.branchId) ||
    lists('points', row.pointId)
  );
}

// A removed row is only marked, because old records name it. Other users' rows are left alone.
function mergeTable(table, held = [], reply, user) {
  const gone = reply.full ? held.filter((row) => wouldList(reply, user, table, row)) : [];
  const removed = [...gone, ...(reply.removed?.[table] ?? [])];
  return withRows(held, [...removed.map((row) => ({ ...row, removed: true })), ...reply[table]]);
}

// Cursors mean nothing once the tables themselves were lost to damage.
const cursorsIn = (store) => store.value('master') && store.value('syncMasterCursors');

export function isMasterDue({ store, now }, user) {
  const age = Math.abs(now() - Date.parse(store.value('masterRefreshedAt')));
  return !(cursorsIn(store)?.[branchesKeyOf(user)] && age < REFRESH_EVERY_MS);
}

/** A question for the master data's changes `since` a cursor, and the way to `take` its reply. */
export function askMaster({ store, now }, user) {
  const branchesKey = branchesKeyOf(user);
  const before = cursorsIn(store);

  const take = (reply) =>
    store.commit((tx) => {
      // Of two replies that crossed, there is no telling which is newer.
      if (cursorsIn(store) !== before) return false;
      const held = store.value('master') ?? {};
      const tables = MASTER_TABLES.map((name) => [name, mergeTable(name, held[name], reply, user)]);
      if (tables.some(([name, rows]) => rows !== held[name])) {
        tx.set('master', Object.fromEntries(tables));
      }
      tx.set('syncMasterCursors', { ...before, [branchesKey]: reply.cursor });
      tx.set('masterRefreshedAt', timestamp(now()));
      return true;
    });
  return { since: before?.[branchesKey], take };
}

export async function refreshMaster(link, { user, token }) {
  const { since, take } = askMaster(link, user);
  const isTaken = await take(await link.api.master({ token }, since));
  if (!isTaken) await refreshMaster(link, { user, token });
}

const isOnCredit = ({ entity, record }) =>
  entity === 'invoices' && record.payments.some(({ kind }) => kind === 'credit');

/**
 * The credit warning adds the queue to the customer's balance. So the balances are fetched
 * before a credit sale that the server holds leaves the queue, and no sale is ever in neither.
 */
export async function coverCredit(link, session, entries) {
  if (entries.some(isOnCredit)) await refreshMaster(link, session);
}
