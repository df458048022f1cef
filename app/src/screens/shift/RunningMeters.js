import { Card, Chips, FieldFrame } from '../../components';
import { useLocale } from '../../hooks';
import { useShiftNames } from '../../hooks/shift/useShiftNames';

/** Chooses one of a shift's running readings or, with `multiple`, several. */
export function RunningMeters({ readings, problem, ...choice }) {
  const { t } = useLocale();
  const names = useShiftNames();
  const label = t(choice.multiple ? 'shift.meters' : 'common.meter');
  const options = readings.map((reading) => ({ value: reading.id, label: names.nozzle(reading) }));
  return (
    <Card title={label}>
      <FieldFrame problem={problem}>
        <Chips wrap label={label} options={options} {...choice} />
      </FieldFrame>
    </Card>
  );
}
