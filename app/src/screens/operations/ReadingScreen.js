import { isRunning, meteredQty } from '@fuel-station/core/shifts/meters.js';
import { queueIdOf, syncStateOf } from '@fuel-station/core/sync/queue.js';
import { Button, Card, EmptyState, Notice, Row, Screen, SyncPill } from '../../components';
import { useLocale, useStored } from '../../hooks';
import { useMayChange } from '../../hooks/shift/useMayChange';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { ReadingEdits } from '../shift/ReadingEdits';

function Figures({ reading }) {
  const { t, number, litres, price, dateTime } = useLocale();
  const names = useShiftNames();
  const noteOf = (at, reason) => [at && dateTime(at), reason].filter(Boolean).join('\n');
  return (
    <Card title={names.nozzle(reading)}>
      <Row label={t('common.employee')} value={names.employee(reading.employeeId)} />
      <Row label={t('common.price')} value={price(reading.unitPrice)} />
      <Row
        label={t('shift.opening')}
        note={noteOf(reading.recordedAt, reading.openingReason)}
        value={number(reading.opening)}
      />
      {!isRunning(reading) && (
        <>
          <Row
            label={t('shift.closing')}
            note={noteOf(reading.closedAt, reading.closingReason)}
            value={number(reading.closing)}
          />
          <Row strong tone="accent" label={t('slip.metered')} value={litres(meteredQty(reading))} />
        </>
      )}
      {reading.testQty && (
        <Row label={t('shift.events.TestLitres')} value={litres(reading.testQty)} />
      )}
    </Card>
  );
}

export function ReadingScreen({ title, sheet, shiftId, readingId, navigation }) {
  const { t, reason } = useLocale();
  const names = useShiftNames();
  const mayCorrect = useMayChange(sheet.shift, 'supervise');
  const reading = sheet.readings.find(({ id }) => id === readingId);
  const item = useStored((store) => store.queueItem(queueIdOf('readings', readingId)));
  const state = useStored((store) => reading && syncStateOf(store, 'readings', reading));

  if (!reading) {
    return (
      <Screen title={title}>
        <EmptyState icon="speedometer-outline" title={t('errors.recordNotOnPhone')} />
      </Screen>
    );
  }
  return (
    <Screen
      narrow
      title={title}
      subtitle={names.point(sheet.shift.pointId)}
      actions={<SyncPill state={state} />}
      footer={
        <>
          <Button
            kind="secondary"
            label={t('operations.showShift')}
            onPress={() => navigation.navigate('Shift', { shiftId })}
          />
          {mayCorrect && (
            <Button
              label={t('operations.correct')}
              onPress={() => navigation.navigate('CorrectReading', { shiftId, readingId })}
            />
          )}
        </>
      }
    >
      {state === 'syncError' && <Notice tone="bad" message={reason(item.lastError)} />}
      {reading.flags?.map((flag) => (
        <Notice key={flag} message={t(`flags.${flag}`)} />
      ))}
      <Figures reading={reading} />
      <ReadingEdits reading={reading} />
    </Screen>
  );
}
