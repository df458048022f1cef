import { useMaster, useMay, useStored, useWorkplace } from '..';

/** Whether the user may do a duty in a shift: it is on this phone, and in no closed year. */
export function useMayChange(shift, duty) {
  const hasDuty = useMay(duty);
  const { readOnly } = useWorkplace();
  const year = useMaster().get('fiscalYears', shift.fiscalYearId);
  const isHeld = useStored((store) => Boolean(store.get('shifts', shift.id)));
  return hasDuty && isHeld && !readOnly && !year?.closed;
}
