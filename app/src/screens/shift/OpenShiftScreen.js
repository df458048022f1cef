import {
  ActionBar,
  Card,
  Chips,
  ClosedYearNotice,
  EmptyState,
  FieldFrame,
  Notice,
  Screen,
  Text,
} from '../../components';
import { useLocale, useMay, useWorkplace } from '../../hooks';
import { useOpenShiftForm } from '../../hooks/shift/useOpenShiftForm';
import { useNextKey } from '../../hooks/useNextKey';
import { OpeningCard } from './OpeningCard';

export function OpenShiftScreen({ route, navigation }) {
  const { t, number, options } = useLocale();
  const { readOnly } = useWorkplace();
  const isSupervisor = useMay('supervise');
  const { form, points, employees, openings, openedElsewhere } = useOpenShiftForm(
    route.params?.pointId,
  );
  const inputAt = useNextKey(openings.length);

  if (points.length === 0) {
    return (
      <Screen title={t('shift.new')}>
        <EmptyState
          icon="time-outline"
          title={t('shift.noFreePoint')}
          hint={t('shift.noFreePointHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('shift.new')}
      bar={
        <ActionBar
          label={t('shift.meters')}
          value={number(openings.length)}
          actionLabel={t('shift.open')}
          disabled={readOnly || Boolean(openedElsewhere)}
          {...form.button}
        />
      }
    >
      <ClosedYearNotice />
      {openedElsewhere && (
        <Notice
          message={t('shift.openedElsewhere')}
          actionLabel={t('sync.links.openShift')}
          onAction={() => navigation.replace('Shift', { shiftId: openedElsewhere.id })}
        />
      )}
      <Card title={t('common.point')}>
        <Chips
          wrap
          label={t('common.point')}
          options={options(points)}
          {...form.choice('pointId')}
        />
      </Card>
      <Card title={t('shift.team')}>
        <FieldFrame problem={form.problems.employeeIds}>
          <Chips
            wrap
            multiple
            label={t('shift.team')}
            options={options(employees)}
            {...form.choice('employeeIds')}
          />
        </FieldFrame>
      </Card>
      <Text variant="section">{t('shift.openingReadings')}</Text>
      {!isSupervisor && <Text variant="secondary">{t('shift.supervisorChangesOpenings')}</Text>}
      {openings.map((next, index) => (
        <OpeningCard
          key={next.meterId}
          next={next}
          team={form.values.employeeIds}
          readOnly={!isSupervisor}
          input={inputAt(index)}
          {...form.row('meters', next.meterId)}
        />
      ))}
    </Screen>
  );
}
