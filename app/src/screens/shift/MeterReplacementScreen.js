import { replaceMeter } from '@fuel-station/core/phone/stretches.js';
import { Card, Field, NumberField } from '../../components';
import { useLocale } from '../../hooks';
import { useRunningReadings } from '../../hooks/shift/useRunningReadings';
import { useForm } from '../../hooks/useForm';
import { ClosingCards } from './ClosingCards';
import { RunningMeters } from './RunningMeters';
import { ShiftForm } from './ShiftForm';

export function MeterReplacementScreen({ title, sheet, shiftId }) {
  const { t } = useLocale();
  const readings = useRunningReadings(sheet);
  const form = useForm((phone, values) => replaceMeter(phone, shiftId, values), {
    initial: { closings: {} },
  });
  const chosen = readings.filter(({ id }) => id === form.values.readingId);
  return (
    <ShiftForm title={title} sheet={sheet} form={form} hint={t('shift.hints.replacement')}>
      <RunningMeters readings={readings} {...form.choice('readingId')} />
      <ClosingCards readings={chosen} form={form} label={t('shift.oldMeter')} />
      <Card>
        <NumberField label={t('shift.newMeter')} {...form.text('opening')} />
        <Field label={t('common.reason')} {...form.text('reason')} />
      </Card>
    </ShiftForm>
  );
}
