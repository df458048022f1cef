import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import { may, mayEnterBranch } from '#core/roles.js';
import { currentCursor, isKnownCursor, readTogether, seqOf } from '../db/commit.js';
import { currentMaster, masterRowsAfter } from './current.js';
import { UNSENT_NOTES } from './rows.js';

/** For each table, whether a user may see one of its rows. */
function visibilityFor(user, master) {
  const inBranch = (branchId) => mayEnterBranch(user, branchId);
  const companyIds = user.allowedBranchIds.map((id) => master.get('branches', id)?.companyId);
  const inCompany = (companyId) => may(user, 'administer') || companyIds.includes(companyId);
  const ofCompany = (row) => inCompany(row.companyId);
  // A branch's old shifts still name an employee who has moved on.
  const ofBranch = (row) => [row.branchId, ...(row.formerBranchIds ?? [])].some(inBranch);
  return {
    companies: ({ id }) => inCompany(id),
    branches: ({ id }) => inBranch(id),
    fiscalYears: ofCompany,
    points: ofBranch,
    products: ofCompany,
    meters: ({ pointId }) => ofBranch(master.need('points', pointId)),
    currencies: ofCompany,
    paymentMethods: () => true,
    customers: ofCompany,
    employees: ofBranch,
  };
}

/** The rows changed after `since`, or undefined where those would not bring a phone up to date. */
async function changesFor(trx, user, since) {
  if (!(await isKnownCursor(trx, since))) return undefined;
  const changes = await masterRowsAfter(trx, seqOf(since));
  // A branch imported again after a restore opens its company's older rows to the user.
  return changes.branches.some(({ id }) => user.allowedBranchIds.includes(id))
    ? undefined
    : changes;
}

/** What a user may see of the master data: the changes after `since`, or else all of it. */
export const masterFeed = (db, user, since) =>
  readTogether(db, async (trx) => {
    const master = await currentMaster(trx);
    const changes = await changesFor(trx, user, since);
    const isVisible = visibilityFor(user, master);
    const rowsWhere = (wanted) =>
      mapValues(changes ?? master.tables, (rows, table) =>
        rows
          .filter((row) => wanted(row) && isVisible[table](row))
          .map((row) => omit(row, UNSENT_NOTES)),
      );
    return {
      cursor: await currentCursor(trx),
      full: !changes,
      ...rowsWhere((row) => !row.removed),
      removed: rowsWhere((row) => row.removed),
    };
  });
