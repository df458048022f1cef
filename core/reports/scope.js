import uniq from 'lodash/uniq.js';
import { fail } from '../errors.js';
import { mayEnterBranch, requireDuty } from '../roles.js';

/**
 * A report's filters with the `companyId` and `branchIds` that they reach for this user.
 * Companies differ in currency, so no report adds two together.
 */
export function scopeOf(user, filters, master) {
  const { companyId, pointId, employeeId, from, to } = filters;
  const branchId = filters.branchId ?? (pointId && master.need('points', pointId).branchId);
  requireDuty(user, 'report', branchId);
  if (from > to) fail('datesReversed');
  if (companyId) master.need('companies', companyId);

  const namedBranchId = branchId ?? (employeeId && master.need('employees', employeeId).branchId);
  const wanted = companyId ?? (namedBranchId && master.companyOf(namedBranchId).id);
  // Removed branches too, since their sales are still in the books.
  const branches = (master.tables.branches ?? [])
    .filter(({ id }) => mayEnterBranch(user, id) && (!branchId || id === branchId))
    .filter((branch) => !wanted || branch.companyId === wanted);
  const companyIds = uniq(branches.map((branch) => branch.companyId));
  if (companyIds.length !== 1) fail(branches.length > 0 ? 'companyRequired' : 'branchNotAllowed');
  return { ...filters, companyId: companyIds[0], branchIds: branches.map(({ id }) => id) };
}

export const coversShift = ({ branchIds, pointId, shiftId, from, to }, shift) =>
  (!branchIds || branchIds.includes(shift.branchId)) &&
  (!pointId || shift.pointId === pointId) &&
  (!shiftId || shift.id === shiftId) &&
  (!from || shift.businessDate >= from) &&
  (!to || shift.businessDate <= to);
