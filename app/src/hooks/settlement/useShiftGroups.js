import { mayEnterBranch } from '@fuel-station/core/roles.js';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { useLocale, useMaster, useStored, useUser, useWorkplace } from '..';

/**
 * The company's shifts on this phone, by branch and then by point, newest first.
 * The user's own branch leads, and so do the points with a shift that waits to be settled.
 */
export function useShiftGroups() {
  const master = useMaster();
  const user = useUser();
  const { name } = useLocale();
  const { companyId, branchId, fiscalYearId } = useWorkplace();
  const shifts = useStored((store) => store.shifts()).filter(
    (shift) =>
      mayEnterBranch(user, shift.branchId) &&
      master.get('branches', shift.branchId)?.companyId === companyId &&
      (shift.fiscalYearId === fiscalYearId || shift.state !== 'closed'),
  );

  function groupsOf(some, field, table, leads) {
    const groups = Object.entries(groupBy(some, field)).map(([id, own]) => ({
      id,
      name: name(master.get(table, id)),
      shifts: own,
    }));
    return sortBy(groups, [(group) => !leads(group), 'name']);
  }

  const isWaiting = (point) => point.shifts.some(({ state }) => state === 'closing');
  return groupsOf(shifts, 'branchId', 'branches', ({ id }) => id === branchId).map((branch) => ({
    ...branch,
    points: groupsOf(branch.shifts, 'pointId', 'points', isWaiting),
  }));
}
