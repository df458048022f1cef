import partition from 'lodash/partition.js';
import { decimal } from '#core/money.js';
import { timestamp } from '#core/time.js';
import { listUsers, plainUsername, putUser, revokeUser } from '../auth/users.js';
import { commit, readTogether } from '../db/commit.js';
import { currentMaster } from '../master/current.js';
import { putMasterRows, removeMasterRows } from '../master/rows.js';
import { linesOf } from './entries.js';
import { changeLink, LINKED_TABLES, listLinks } from './links.js';
import { compareTable, lackOf } from './masterRows.js';
import { waitingIn, waitingPages } from './outbox.js';
import { isRefusal } from './systems.js';

const creditSalesOf = (master, id) => decimal(master.get('customers', id)?.creditSales ?? 0);

/** Gives the sum of a customer's credit sales that have left. A long outbox is read unlocked. */
async function readDeliveredCredit(db, companyId) {
  const [master, waiting] = await readTogether(db, async (trx) => [
    await currentMaster(trx),
    await waitingIn(trx, companyId),
  ]);
  const undelivered = new Map();
  for await (const entries of waitingPages(db, waiting)) {
    for (const { customerId, amount } of linesOf(entries).filter((line) => line.customerId)) {
      undelivered.set(customerId, decimal(amount).plus(undelivered.get(customerId) ?? 0));
    }
  }
  return (id) => creditSalesOf(master, id).minus(undelivered.get(id) ?? 0);
}

async function takeTable(trx, seq, table, given, context) {
  const { rows, absent, problems } = compareTable(table, given, context);
  const isSold = ({ row }) =>
    table === 'products' && context.master.list('meters', { productId: row.id }).length > 0;
  const [needed, gone] = partition(absent, isSold);
  await putMasterRows(trx, seq, table, rows);
  await removeMasterRows(
    trx,
    seq,
    table,
    gone.map(({ row }) => row),
  );
  return [...problems, ...needed.map((item) => lackOf(table, item))];
}

/** A user whom the books stop giving a role is revoked. One whom they never named is left alone. */
async function takeRoles(trx, { link, otherLinks, nowMs }, given) {
  const roles = new Map(given.map(({ username, role }) => [plainUsername(username), role]));
  for (const user of await listUsers(trx)) {
    const role = roles.get(user.username);
    const names = ({ usernames }) => usernames.includes(user.username);
    if (role && role !== user.role) await putUser(trx, { ...user, role });
    if (!role && names(link) && !otherLinks.some(names))
      await revokeUser(trx, user.id, timestamp(nowMs));
  }
  await changeLink(trx, link.companyId, { usernames: [...roles.keys()] });
}

async function takeMaster({ db, books, now }, companyId) {
  const deliveredCredit = await readDeliveredCredit(db, companyId);
  const given = await books.readMaster();
  return commit(db, async (trx, { seq }) => {
    const [[link], otherLinks] = partition(await listLinks(trx), { companyId });
    // The company may have been disconnected while the books were answering.
    if (!link) return [];
    const master = await currentMaster(trx);
    const context = {
      master,
      company: master.need('companies', companyId),
      creditOnItsWay: (id) => creditSalesOf(master, id).minus(deliveredCredit(id)),
    };
    const problems = [];
    for (const table of LINKED_TABLES) {
      problems.push(...(await takeTable(trx, seq, table, given[table], context)));
    }
    await takeRoles(trx, { link, otherLinks, nowMs: now() }, given.users);
    return problems;
  });
}

/** Takes the company's master data and users' roles from its books, and notes the first problem. */
export async function refreshFromBooks(work) {
  const { companyId } = work.link;
  const [problem] = await takeMaster(work, companyId).catch((error) => {
    if (!isRefusal(error)) throw error;
    return [{ code: error.code, params: error.params }];
  });
  const changes = { refreshedAtMs: work.now(), masterProblem: problem ?? null };
  await commit(work.db, (trx) => changeLink(trx, companyId, changes));
}
