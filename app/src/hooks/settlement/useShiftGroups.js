import { mayEnterBranch } from '@fuel-station/core/roles.js';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useLocale, useMaster, useStored, useUser, useWorkplace } from '..';

const isAllSettled = (point) => !point.shifts.some(({ state }) => state === 'closing');

/** One branch's shifts on this phone, by point and newest first. Points with one to settle lead. */
export function useShiftGroups() {
  const master = useMaster();
  const user = useUser();
  const { name, options } = useLocale();
  const { companyId, fiscalYearId, ...workplace } = useWorkplace();
  const [branchId, setBranchId] = useState(workplace.branchId);
  const branches = master
    .list('branches', { companyId })
    .filter(({ id }) => mayEnterBranch(user, id));

  const listed = useStored((store) => store.shifts())
    .filter((shift) => shift.branchId === branchId)
    .filter((shift) => shift.fiscalYearId === fiscalYearId || shift.state !== 'closed');
  const points = Object.entries(groupBy(listed, 'pointId')).map(([id, shifts]) => ({
    id,
    name: name(master.get('points', id)),
    shifts,
  }));
  return {
    branches: options(branches),
    branchId,
    setBranchId,
    points: sortBy(points, [isAllSettled, 'name']),
  };
}
