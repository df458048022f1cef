import { periodsIn } from '@fuel-station/core/reports/periods.js';
import { coversShift } from '@fuel-station/core/reports/scope.js';
import { mayEnterBranch } from '@fuel-station/core/roles.js';
import { businessDate } from '@fuel-station/core/time.js';
import omit from 'lodash/omit';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import { useCallback, useState } from 'react';
import { useApi, useLoaded, useMaster, usePhone, useStored, useSync, useWorkplace } from '..';

const MAX_SHIFT_CHOICES = 200;

// What may no longer fit once a filter has changed.
const DEPENDENTS = {
  branchId: ['pointId', 'shift', 'employeeId'],
  pointId: ['shift'],
  from: ['shift', 'period'],
  to: ['shift', 'period'],
};

function changed(filters, changes) {
  const stale = Object.keys(changes).flatMap((field) => DEPENDENTS[field] ?? []);
  const next = { ...omit(filters, stale), ...changes };
  const picked = changes.from ?? changes.to;
  return next.from > next.to ? { ...next, from: picked, to: picked } : next;
}

/** Which report is wanted, and of what. It starts as the branch's sales of the last week. */
export function useReportFilters() {
  const { now } = usePhone();
  const { companyId, branchId, branch, fiscalYear } = useWorkplace();
  const [periods] = useState(() => periodsIn(fiscalYear, businessDate(now(), branch.timeZone)));
  const [filters, setFilters] = useState({
    subject: 'sales',
    type: 'summary',
    companyId,
    branchId,
    period: 'week',
    ...periods.week,
  });
  return { filters, periods, change: (changes) => setFilters((last) => changed(last, changes)) };
}

/** What each filter can be set to, given the others. Online, that includes the server's shifts. */
export function useFilterChoices({ companyId, branchId, pointId, from, to }) {
  const { user } = usePhone();
  const master = useMaster();
  const api = useApi();
  const { online } = useSync();
  const held = useStored((store) => store.shifts());
  const listed = useLoaded(
    useCallback(
      () => online && api.get('/shifts', { branchId, pointId, from, to, limit: MAX_SHIFT_CHOICES }),
      [api, online, branchId, pointId, from, to],
    ),
  );

  const branches = master
    .list('branches', { companyId })
    .filter(({ id }) => mayEnterBranch(user, id));
  const branchIds = branchId ? [branchId] : branches.map(({ id }) => id);
  const inBranches = (table) =>
    master.list(table).filter((row) => branchIds.includes(row.branchId));
  const shifts = unionBy(held, listed.value?.items, 'id').filter((shift) =>
    coversShift({ branchIds, pointId, from, to }, shift),
  );
  return {
    branches,
    points: inBranches('points'),
    employees: inBranches('employees'),
    shifts: orderBy(shifts, 'openedAt', 'desc').slice(0, MAX_SHIFT_CHOICES),
  };
}
