import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, IconButton, Inline, Stack, SyncPill, Text } from '../../components';
import { useLocale, useMaster } from '../../hooks';
import { useSettlementWords } from '../../hooks/settlement/useSettlementWords';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { space } from '../../styles/theme';
import { SUMMARIES } from './summaries';

function Actions({ actions }) {
  const { t } = useLocale();
  return (
    <>
      {actions.print && (
        <IconButton
          icon="print-outline"
          tone="neutral"
          label={t('common.print')}
          onPress={actions.print}
        />
      )}
      {actions.open && (
        <Button small kind="secondary" label={t('operations.open')} onPress={actions.open} />
      )}
      {actions.void && (
        <IconButton icon="trash-outline" tone="bad" label={t('sale.void')} onPress={actions.void} />
      )}
      {actions.resume && <Button small label={t('common.continue')} onPress={actions.resume} />}
    </>
  );
}

/** `startsShift` puts the shift's name above the first of its cards. */
export const OperationCard = memo(function OperationCard({ operation, startsShift, actionsOf }) {
  const { entity, record, shift, at, syncState } = operation;
  const locale = useLocale();
  const { inOneLine } = locale;
  const master = useMaster();
  const names = useShiftNames();
  const words = useSettlementWords();
  const { title, details, label, figure, tone } = SUMMARIES[entity](record, {
    locale,
    master,
    names,
    words,
  });

  return (
    <Stack gap="sm">
      {startsShift && (
        <Text variant="label" tone="neutral">
          {inOneLine([names.point(shift.pointId), words.hours(shift)])}
        </Text>
      )}
      <Card title={title} aside={<SyncPill state={syncState} />} style={styles.card}>
        <Text variant="caption">
          {inOneLine([names.employee(record.employeeId), locale.dateTime(at)])}
        </Text>
        <Text variant="secondary" tone="neutral">
          {inOneLine(details)}
        </Text>
        <Inline gap="xs">
          <Stack gap="none" grow>
            {label.some(Boolean) && <Text variant="caption">{inOneLine(label)}</Text>}
            <Text variant="section" tone={tone} style={syncState === 'voided' && styles.voided}>
              {figure}
            </Text>
          </Stack>
          <Actions actions={actionsOf(operation)} />
        </Inline>
      </Card>
    </Stack>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs },
  voided: { textDecorationLine: 'line-through' },
});
