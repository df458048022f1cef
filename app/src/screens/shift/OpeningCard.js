import { plain } from '@fuel-station/core/money.js';
import { latinDigits } from '@fuel-station/core/numbers.js';
import { Card, Dropdown, Field, NumberField, Text } from '../../components';
import { useLocale } from '../../hooks';
import { holderOf } from '../../hooks/shift/useOpenShiftForm';
import { useShiftNames } from '../../hooks/shift/useShiftNames';

export function OpeningCard({ next, team, readOnly, entry, problem, onChange, input }) {
  const { t, price, typed } = useLocale();
  const names = useShiftNames();
  const labels = names.labelsOn(next.meterId);
  const last = plain(next.opening);
  const { opening = typed(last) } = entry;
  return (
    <Card
      title={names.nozzle(next)}
      aside={
        <Text variant="strong" tone="accent">
          {price(next.unitPrice)}
        </Text>
      }
    >
      <NumberField
        {...labels(t('shift.opening'))}
        readOnly={readOnly}
        value={opening}
        problem={problem}
        onChangeText={(text) => onChange({ opening: text })}
        {...input}
      />
      {latinDigits(opening) !== last && (
        <Field
          {...labels(t('common.reason'))}
          value={entry.reason}
          onChangeText={(reason) => onChange({ reason })}
        />
      )}
      {team.length > 1 && (
        <Dropdown
          {...labels(t('common.employee'))}
          options={team.map((id) => ({ value: id, label: names.employee(id) }))}
          value={holderOf(entry, team)}
          onChange={(employeeId) => onChange({ employeeId })}
        />
      )}
    </Card>
  );
}
