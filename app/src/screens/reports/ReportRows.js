import { isZero } from '@fuel-station/core/money.js';
import { toneOf } from '@fuel-station/core/reports/cells.js';
import partition from 'lodash/partition';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Divider,
  Grid,
  Icon,
  Inline,
  Pill,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { useLocale } from '../../hooks';
import { colors, radius, size, space } from '../../styles/theme';

const FIRST_ROWS = 7;
const MORE_ROWS = 30;

function Details({ columns, row }) {
  const known = columns.filter(({ field }) => !isZero(row[field] ?? 0));
  return (
    <Grid gap="sm">
      {known.map(({ field, label, textIn }) => (
        <Stack key={field} gap="none">
          <Text variant="caption">{label}</Text>
          <Text variant="label" tone={toneOf(field, row) ?? 'neutral'}>
            {textIn(row)}
          </Text>
        </Stack>
      ))}
    </Grid>
  );
}

function ReportRow({ row, rank, share, lead, columns, startsOpen }) {
  const { inOneLine } = useLocale();
  const [isOpen, setOpen] = useState(startsOpen);
  const [figures, words] = partition(columns, 'isFigure');
  const [name, ...about] = words.map(({ textIn }) => textIn(row));
  return (
    <Stack role="group" aria-label={name} gap="xs">
      <Touchable
        label={[name, ...about, lead.textIn(row)].filter(Boolean).join(', ')}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.head}
      >
        <Inline>
          {rank && <Pill label={rank} tone="neutral" />}
          <Text variant="label" grow>
            {name}
          </Text>
          <Text variant="strong" tone={toneOf(lead.field, row)}>
            {lead.textIn(row)}
          </Text>
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            size={size.iconSmall}
            color={colors.muted}
          />
        </Inline>
        {about.length > 0 && <Text variant="caption">{inOneLine(about)}</Text>}
        {share > 0 && <View style={[styles.bar, { width: `${100 * share}%` }]} />}
      </Touchable>
      {isOpen && <Details columns={figures.filter((column) => column !== lead)} row={row} />}
    </Stack>
  );
}

/** A table as a small screen takes it: each row's lead figure, which opens to the others. */
export function ReportRows({ title, columns, rows, lead, ranked, startsOpen }) {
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
            startsOpen={startsOpen}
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
  head: { gap: space.xs, justifyContent: 'center' },
  bar: { backgroundColor: colors.accent, borderRadius: radius.pill, height: space.xs },
});
