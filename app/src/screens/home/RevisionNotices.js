import { useNavigation } from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy';
import { Notice } from '../../components';
import { useLocale, useStored, useWorkplace } from '../../hooks';
import { useListedSheet } from '../../hooks/settlement/useListedSheet';
import { useOverview } from '../../hooks/settlement/useOverview';
import { useShiftNames } from '../../hooks/shift/useShiftNames';

function RevisionNotice({ shift: { id: shiftId, pointId } }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const names = useShiftNames();
  const { sheet } = useListedSheet(shiftId);
  const isDue = useOverview(sheet)?.team.some(({ state }) => state === 'needsRevision');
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

/** Watches each point's last settled shift, which is where a late invoice usually lands. */
export function RevisionNotices() {
  const { branchId, fiscalYearId } = useWorkplace();
  const isSettledHere = (shift) =>
    shift.state === 'closed' && shift.branchId === branchId && shift.fiscalYearId === fiscalYearId;
  const shifts = useStored((store) => uniqBy(store.shifts().filter(isSettledHere), 'pointId'));
  return shifts.map((shift) => <RevisionNotice key={shift.id} shift={shift} />);
}
