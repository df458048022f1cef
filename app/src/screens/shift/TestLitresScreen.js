import { addTestLitres } from '@fuel-station/core/phone/readings.js';
import { Card, Field, NumberField } from '../../components';
import { useLocale } from '../../hooks';
import { useRunningReadings } from '../../hooks/shift/useRunningReadings';
import { useForm } from '../../hooks/useForm';
import { RunningMeters } from './RunningMeters';
import { ShiftForm } from './ShiftForm';

export function TestLitresScreen({ title, sheet, shiftId }) {
  const { t } = useLocale();
  const readings = useRunningReadings(sheet);
  const form = useForm((phone, values) => addTestLitres(phone, shiftId, values));
  return (
    <ShiftForm title={title} sheet={sheet} form={form} hint={t('shift.hints.test')}>
      <RunningMeters readings={readings} {...form.choice('readingId')} />
      <Card>
        <NumberField label={t('common.qty')} {...form.text('qty')} />
        <Field label={t('common.note')} {...form.text('note')} />
      </Card>
    </ShiftForm>
  );
}
