import { isLockedFor } from '@fuel-station/core/shifts/calendar.js';
import { ClosedYearNotice, Notice } from '../../components';
import { useLocale, useMaster, useUser } from '../../hooks';

/** Why a shift cannot be changed: its own fiscal year is closed, or the chosen one is. */
export function YearNotice({ shift }) {
  const { t } = useLocale();
  const isStranded = isLockedFor(useUser(), useMaster(), shift) && shift.state !== 'closed';
  return isStranded ? <Notice message={t('shift.leftInClosedYear')} /> : <ClosedYearNotice />;
}
