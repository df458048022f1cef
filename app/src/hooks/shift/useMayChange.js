import { isLockedFor } from '@fuel-station/core/shifts/calendar.js';
import { useMaster, useMay, useStored, useUser, useWorkplace } from '..';

/** Whether the user may do a duty in a shift: it is on this phone, and its year allows it. */
export function useMayChange(shift, duty) {
  const hasDuty = useMay(duty);
  const { readOnly } = useWorkplace();
  const isLocked = isLockedFor(useUser(), useMaster(), shift);
  const isHeld = useStored((store) => Boolean(store.get('shifts', shift.id)));
  return hasDuty && isHeld && !readOnly && !isLocked;
}
