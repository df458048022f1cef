import { plain } from '@fuel-station/core/money.js';
import { correctReading, hasOwnOpening } from '@fuel-station/core/phone/readings.js';
import { isRunning, rolledOver } from '@fuel-station/core/shifts/meters.js';
import { Card, Dropdown, Field, NumberField } from '../../components';
import { useLocale } from '../../hooks';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { useForm } from '../../hooks/useForm';
import { ClosingCard } from './ClosingCard';
import { ReadingEdits } from './ReadingEdits';
import { ShiftForm } from './ShiftForm';

export function CorrectReadingScreen({ title, sheet, shiftId, readingId }) {
  const { t, typed } = useLocale();
  const names = useShiftNames();
  const reading = sheet.readings.find(({ id }) => id === readingId);
  const asTyped = (value) => value && typed(plain(value));
  const form = useForm((phone, values) => correctReading(phone, shiftId, values), {
    initial: {
      readingId,
      employeeId: reading.employeeId,
      opening: asTyped(reading.opening),
      closing: asTyped(reading.closing),
      testQty: asTyped(reading.testQty),
      closingReason: reading.closingReason,
      rolloverConfirmed: (!isRunning(reading) && rolledOver(reading)) || undefined,
    },
  });
  const { closing, closingReason, rolloverConfirmed } = form.values;

  function changeClosing({ reason, ...changes }) {
    const fields = Object.entries({ closing, ...changes, closingReason: reason });
    for (const [name, value] of fields) form.set(name)(value);
  }

  return (
    <ShiftForm title={title} sheet={sheet} form={form} hint={t('shift.hints.correction')}>
      {!isRunning(reading) && (
        <ClosingCard
          reading={reading}
          entry={{ closing, reason: closingReason, rolloverConfirmed }}
          problem={form.problems.closing}
          onChange={changeClosing}
        />
      )}
      <Card title={isRunning(reading) ? names.nozzle(reading) : undefined}>
        {hasOwnOpening(reading) && (
          <NumberField label={t('shift.opening')} {...form.text('opening')} />
        )}
        <NumberField label={t('shift.events.TestLitres')} {...form.text('testQty')} />
        <Dropdown
          label={t('common.employee')}
          options={names.staffOf(sheet)}
          {...form.choice('employeeId')}
        />
        <Field label={t('common.reason')} {...form.text('reason')} />
      </Card>
      <ReadingEdits reading={reading} />
    </ShiftForm>
  );
}
