import { isZero } from '@fuel-station/core/money.js';
import { inOneLine } from '@fuel-station/core/printing/bidi.js';
import { toneOf } from '@fuel-station/core/reports/cells.js';
import partition from 'lodash/partition';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Divider, Inline, Pill, Stack, Text } from '../../components';
import { useLocale } from '../../hooks';
import { colors, radius, space } from '../../styles/theme';

const FIRST_ROWS = 7;
const MORE_ROWS = 30;

function Detail({ column, row }) {
  return (
    <Inline gap="xs">
      <Text variant="caption">{column.label}</Text>
      <Text variant="caption" tone={toneOf(column.field, row) ?? 'neutral'}>
        {column.textIn(row)}
      </Text>
    </Inline>
  );
}

function ReportRow({ row, rank, share, lead, columns }) {
  const [figures, words] = partition(columns, 'isFigure');
  const [name, ...about] = words.map(({ textIn }) => textIn(row));
  const details = figures.filter((one) => one !== lead && !isZero(row[one.field] ?? 0));
  return (
    <Stack role="group" aria-label={name} gap="xs">
      <Inline>
        {rank && <Pill label={rank} tone="neutral" />}
        <Text variant="label" grow>
          {name}
        </Text>
        <Text variant="strong" tone={toneOf(lead.field, row)}>
          {lead.textIn(row)}
        </Text>
      </Inline>
      {share > 0 && <View style={[styles.bar, { width: `${100 * share}%` }]} />}
      {about.length > 0 && <Text variant="caption">{inOneLine(about)}</Text>}
      <Inline wrap style={styles.details}>
        {details.map((column) => (
          <Detail key={column.field} column={column} row={row} />
        ))}
      </Inline>
    </Stack>
  );
}

/** A table as a small screen takes it: each row's lead figure, with the others in small print. */
export function ReportRows({ title, columns, rows, lead, ranked }) {
  const { t, number } = useLocale();
  const [shown, setShown] = useState(FIRST_ROWS);
  const leadColumn = columns.find(({ field }) => field === lead);
  const isRanking = ranked && rows.length > 1 && rows[0][lead] > 0;
  return (
    <Card title={title} aside={<Text variant="caption">{leadColumn.label}</Text>}>
      {rows.slice(0, shown).map((row, place) => (
        <Fragment key={place}>
          <Divider />
          <ReportRow
            row={row}
            lead={leadColumn}
            columns={columns}
            {...(isRanking && { rank: number(place + 1), share: row[lead] / rows[0][lead] })}
          />
        </Fragment>
      ))}
      {shown < rows.length && (
        <Button
          small
          kind="quiet"
          label={t('reports.showMore')}
          accessibilityLabel={t('reports.showMoreOf', { title })}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.accent, borderRadius: radius.pill, height: space.xs },
  details: { columnGap: space.md, rowGap: space.none },
});
