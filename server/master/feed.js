import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import { may, mayEnterBranch } from '#core/roles.js';
import { currentCursor, isKnownCursor, readTogether, seqOf } from '../db/commit.js';
import { currentMaster, masterRowsAfter } from './current.js';
import { SERVER_NOTES } from './rows.js';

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

/** What a user may see of the master data: the changes after `since`, or else all of it. */
export const masterFeed = (db, user, since) =>
  readTogether(db, async (trx) => {
    const master = await currentMaster(trx);
    const full = !(await isKnownCursor(trx, since));
    const tables = full ? master.tables : await masterRowsAfter(trx, seqOf(since));
    const isVisible = visibilityFor(user, master);
    const rowsWhere = (wanted) =>
      mapValues(tables, (rows, table) =>
        rows
          .filter((row) => wanted(row) && isVisible[table](row))
          .map((row) => omit(row, SERVER_NOTES)),
      );
    return {
      cursor: await currentCursor(trx),
      full,
      ...rowsWhere((row) => !row.removed),
      removed: rowsWhere((row) => row.removed),
    };
  });
