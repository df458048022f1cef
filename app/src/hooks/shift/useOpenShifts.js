import { isOpen } from '@fuel-station/core/records/sheet.js';
import sortBy from 'lodash/sortBy';
import { useSettings, useStored, useUser, useWorkplace } from '..';

/** The branch's open shifts. Those that the user works in come first, then the default point. */
export function useOpenShifts() {
  const { branchId } = useWorkplace();
  const { defaultPointId } = useSettings();
  const { employeeId } = useUser();
  return useStored((store) => {
    const worksIn = (shift) =>
      shift.employeeIds?.includes(employeeId) ||
      store.sheet(shift.id).readings.some((reading) => reading.employeeId === employeeId);
    const open = store.shifts().filter((shift) => shift.branchId === branchId && isOpen(shift));
    return sortBy(open, [(shift) => !worksIn(shift), (shift) => shift.pointId !== defaultPointId]);
  });
}
