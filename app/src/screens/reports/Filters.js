import { cellText } from '@fuel-station/core/reports/cells.js';
import { describeFilters } from '@fuel-station/core/reports/view.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  DateField,
  Dropdown,
  Icon,
  Inline,
  Segmented,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { useLocale, useMaster } from '../../hooks';
import { useFilterChoices } from '../../hooks/reports/useReportFilters';
import { colors, space } from '../../styles/theme';

export function FilterFields({ filters, periods, change }) {
  const locale = useLocale();
  const master = useMaster();
  const { t, name, options, inOneLine } = locale;
  const { branches, points, shifts, employees } = useFilterChoices(filters);

  const say = (field, row) => cellText(field, row, { master, locale });
  const inBranch = (row, ...texts) => ({
    value: row.id,
    label: inOneLine([...texts, !filters.branchId && say('branchId', row)]),
  });
  const field = (key, label) => ({
    label: t(`common.${label}`),
    value: filters[key],
    onChange: (value) => change({ [key]: value }),
  });
  const choice = (key, label) => ({ ...field(key, label), noneLabel: t('common.all') });

  return (
    <Stack>
      <Segmented
        label={t('reports.period')}
        options={Object.keys(periods).map((value) => ({
          value,
          label: t(`reports.periods.${value}`),
        }))}
        value={filters.period}
        onChange={(period) => change({ period, ...periods[period] })}
      />
      <Inline equal gap="md">
        <DateField {...field('from', 'from')} />
        <DateField {...field('to', 'to')} />
      </Inline>
      <Dropdown {...choice('branchId', 'branch')} options={options(branches)} />
      <Dropdown
        {...choice('pointId', 'point')}
        options={points.map((row) => inBranch(row, name(row)))}
      />
      <Dropdown
        {...choice('shift', 'shift')}
        options={shifts.map((row) => inBranch(row, say('openedAt', row), say('pointId', row)))}
        value={filters.shift?.id}
        onChange={(shiftId) => change({ shift: shifts.find(({ id }) => id === shiftId) })}
      />
      <Dropdown {...choice('employeeId', 'employee')} options={options(employees)} />
    </Stack>
  );
}

/** On a phone the filters fold away behind a line that says what they are. */
export function FilterCard(filtering) {
  const locale = useLocale();
  const master = useMaster();
  const [isOpen, setOpen] = useState(false);
  const [place, period] = describeFilters(filtering.filters, { master, locale });
  return (
    <Card style={[styles.card, isOpen && styles.open]}>
      <Touchable
        label={locale.t('reports.filters')}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.summary}
      >
        <Inline>
          <Icon name="funnel-outline" color={colors.accent} />
          <Stack gap="none" grow>
            <Text variant="label">{place}</Text>
            <Text variant="caption">{period}</Text>
          </Stack>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={colors.muted} />
        </Inline>
      </Touchable>
      {isOpen && <FilterFields {...filtering} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs, paddingTop: space.xs },
  open: { paddingBottom: space.lg },
  summary: { justifyContent: 'center' },
});
