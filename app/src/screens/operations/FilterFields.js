import { SYNC_STATES } from '@fuel-station/core/operations/query.js';
import { Button, DateField, Dropdown, Inline, Stack } from '../../components';
import { useLocale } from '../../hooks';
import { useFilterChoices } from '../../hooks/reports/useReportFilters';
import { useShiftNames } from '../../hooks/shift/useShiftNames';

export function FilterFields({ filters, isNarrowed, choose, clear }) {
  const { t, options, dateTime, inOneLine } = useLocale();
  const names = useShiftNames();
  const { points, shifts, employees } = useFilterChoices(filters);

  const field = (name, labelKey) => ({
    label: t(labelKey),
    value: filters[name],
    onChange: (value) => choose(name, value),
  });
  const choice = (name, labelKey) => ({ ...field(name, labelKey), noneLabel: t('common.all') });
  const shiftOption = ({ id, openedAt, pointId }) => ({
    value: id,
    label: inOneLine([dateTime(openedAt), names.point(pointId)]),
  });

  return (
    <Stack>
      <Inline equal>
        <DateField {...field('from', 'common.from')} />
        <DateField {...field('to', 'common.to')} />
      </Inline>
      <Inline equal>
        <Dropdown {...choice('pointId', 'common.point')} options={options(points)} />
        <Dropdown
          {...choice('syncState', 'operations.syncState')}
          options={SYNC_STATES.map((value) => ({ value, label: t(`common.syncStates.${value}`) }))}
        />
      </Inline>
      <Dropdown {...choice('shiftId', 'common.shift')} options={shifts.map(shiftOption)} />
      <Dropdown {...choice('employeeId', 'common.employee')} options={options(employees)} />
      {isNarrowed && <Button small kind="quiet" label={t('operations.clear')} onPress={clear} />}
    </Stack>
  );
}
