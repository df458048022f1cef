import { Button, Card, ClosedYearNotice, EmptyState, Screen, Text } from '../../components';
import { useLocale, useMaster, useMay, useStored, useWorkplace } from '../../hooks';
import { useOpenShifts } from '../../hooks/shift/useOpenShifts';
import { ShiftSummary } from './ShiftSummary';

const EARLIER_SHOWN = 10;

export function ShiftsScreen({ navigation }) {
  const { t, name } = useLocale();
  const { branch, branchId, fiscalYearId, readOnly } = useWorkplace();
  const mayOpen = useMay('sell');
  const points = useMaster().list('points', { branchId });
  const open = useOpenShifts();
  const earlier = useStored((store) =>
    store
      .shifts()
      .filter((shift) => shift.branchId === branchId && shift.fiscalYearId === fiscalYearId)
      .filter((shift) => !open.includes(shift))
      .slice(0, EARLIER_SHOWN),
  );
  const idle = points.filter(({ id }) => !open.some(({ pointId }) => pointId === id));
  const summary = (shift) => (
    <ShiftSummary
      key={shift.id}
      shift={shift}
      onPress={() => navigation.navigate('Shift', { shiftId: shift.id })}
    />
  );

  return (
    <Screen title={t('shift.meterReadings')} subtitle={name(branch)}>
      <ClosedYearNotice />
      {points.length === 0 && (
        <EmptyState
          icon="speedometer-outline"
          title={t('shift.noPoints')}
          hint={t('shift.noPointsHint')}
        />
      )}
      {open.map(summary)}
      {idle.map((point) => (
        <Card key={point.id} title={name(point)}>
          <Text variant="secondary">{t('shift.noneOpen')}</Text>
          {mayOpen && (
            <Button
              small
              label={t('shift.open')}
              accessibilityLabel={t('shift.openAt', { point: name(point) })}
              disabled={readOnly}
              onPress={() => navigation.navigate('OpenShift', { pointId: point.id })}
            />
          )}
        </Card>
      ))}
      {earlier.length > 0 && <Text variant="section">{t('shift.earlier')}</Text>}
      {earlier.map(summary)}
    </Screen>
  );
}
