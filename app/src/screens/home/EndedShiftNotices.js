import { isOpen } from '@fuel-station/core/records/sheet.js';
import { useNavigation } from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy';
import { Notice } from '../../components';
import { useLocale, useStored, useWorkplace } from '../../hooks';
import { useListedSheet } from '../../hooks/settlement/useListedSheet';
import { useOverview } from '../../hooks/settlement/useOverview';
import { useMayChange } from '../../hooks/shift/useMayChange';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { DraftsNotice } from '../shift/DraftsNotice';

function RevisionNotice({ sheet }) {
  const { id: shiftId, pointId } = sheet.shift;
  const { t } = useLocale();
  const navigation = useNavigation();
  const names = useShiftNames();
  const isDue = useOverview(sheet).team.some(({ state }) => state === 'needsRevision');
  return (
    isDue && (
      <Notice
        message={t('home.revisionDue', { point: names.point(pointId) })}
        actionLabel={t('sync.links.openSettlement')}
        onAction={() => navigation.navigate('Settlement', { shiftId })}
      />
    )
  );
}

function ShiftNotices({ shift }) {
  const { sheet } = useListedSheet(shift.id);
  const maySell = useMayChange(shift, 'sell');
  const maySettle = useMayChange(shift, 'supervise');
  if (!sheet) return null;
  return (
    <>
      {maySell && <DraftsNotice sheet={sheet} />}
      {maySettle && sheet.settlements.length > 0 && <RevisionNotice sheet={sheet} />}
    </>
  );
}

/** What is left to do in the shifts that await settlement, and in each point's last settled one. */
export function EndedShiftNotices() {
  const { branchId } = useWorkplace();
  const shifts = useStored((store) =>
    uniqBy(
      store.shifts().filter((shift) => shift.branchId === branchId && !isOpen(shift)),
      ({ state, pointId, id }) => (state === 'closed' ? pointId : id),
    ),
  );
  return shifts.map((shift) => <ShiftNotices key={shift.id} shift={shift} />);
}
