import { handOverMeters } from '@fuel-station/core/phone/stretches.js';
import { Card, Dropdown } from '../../components';
import { useLocale } from '../../hooks';
import { useRunningReadings } from '../../hooks/shift/useRunningReadings';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { useForm } from '../../hooks/useForm';
import { ClosingCards } from './ClosingCards';
import { RunningMeters } from './RunningMeters';
import { ShiftForm } from './ShiftForm';

export function MeterHandoverScreen({ title, sheet, shiftId }) {
  const { t } = useLocale();
  const names = useShiftNames();
  const readings = useRunningReadings(sheet);
  const form = useForm((phone, values) => handOverMeters(phone, shiftId, values), {
    initial: { readingIds: [], closings: {} },
  });
  const chosen = readings.filter(({ id }) => form.values.readingIds.includes(id));
  return (
    <ShiftForm title={title} sheet={sheet} form={form} hint={t('shift.hints.handover')}>
      <Card>
        <Dropdown
          label={t('shift.takesOver')}
          options={names.staffOf(sheet)}
          {...form.choice('employeeId')}
        />
      </Card>
      <RunningMeters multiple readings={readings} {...form.choice('readingIds')} />
      <ClosingCards readings={chosen} form={form} label={t('shift.readingNow')} />
    </ShiftForm>
  );
}
