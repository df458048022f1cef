import { decimal, isZero } from '@fuel-station/core/money.js';
import { hasUninvoicedLitres } from '@fuel-station/core/settlement/meterSales.js';
import { StyleSheet, View } from 'react-native';
import { Field, FieldFrame, Icon, Row, Stack, Text, Touchable } from '../../components';
import { useLocale } from '../../hooks';
import { useGapFixes } from '../../hooks/settlement/useGapFixes';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { radius, space, tones } from '../../styles/theme';

const GAP_TONES = {
  meterSales: 'good',
  accepted: 'neutral',
  small: 'neutral',
  uninvoiced: 'warning',
  overInvoiced: 'warning',
};

function kindOfGap(line, openGaps) {
  if (!openGaps.some(({ meterId }) => meterId === line.meterId)) return line.gapOutcome ?? 'small';
  return hasUninvoicedLitres(line) ? 'uninvoiced' : 'overInvoiced';
}

function Gap({ count, line }) {
  const { t, litres, moneyIn, inOneLine } = useLocale();
  const names = useShiftNames();
  const explain = useGapFixes(count);
  const kind = kindOfGap(line, count.gaps);
  const tone = GAP_TONES[kind];
  const { color, tint, icon } = tones[tone];
  const title = t(`settlement.gap.kinds.${kind}`);
  const size = inOneLine([litres(line.gapQty), moneyIn(line.gapValue)]);
  const look = [styles.gap, { backgroundColor: tint }];
  const content = (
    <>
      <Icon name={icon} color={color} />
      <Stack gap="none" grow>
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        <Text variant="secondary" tone={tone}>
          {size}
        </Text>
      </Stack>
    </>
  );
  if (!count.isEditing) return <View style={look}>{content}</View>;
  return (
    <Touchable
      label={t('settlement.gap.explain', { meter: names.meter(line.meterId) })}
      accessibilityHint={`${title}, ${size}`}
      onPress={() => explain(line)}
      style={look}
    >
      {content}
      <Icon name="ellipsis-horizontal" color={color} />
    </Touchable>
  );
}

export function MeterLine({ count, line, readings }) {
  const { t, litres, number, price } = useLocale();
  const names = useShiftNames();
  const problem = count.problems[`gaps.${line.meterId}`];
  const asksReason = count.isEditing && line.gapOutcome === 'accepted';
  const less = (key, qty) =>
    !isZero(qty) && <Row label={t(key)} value={litres(decimal(qty).neg())} />;
  const runOf = ({ opening, closing, unitPrice }) =>
    t(closing ? 'settlement.ran' : 'settlement.running', {
      opening: number(opening),
      closing: closing && number(closing),
      price: price(unitPrice),
    });

  return (
    <Stack gap="xs">
      <Row strong label={names.nozzle(readings[0])} value={litres(line.qty)} />
      <Text variant="caption">{readings.map(runOf).join('\n')}</Text>
      {less('slip.tested', line.testQty)}
      {less('slip.invoiced', line.invoicedQty)}
      {!isZero(line.gapQty) && (
        <FieldFrame problem={asksReason ? undefined : problem}>
          <Gap count={count} line={line} />
        </FieldFrame>
      )}
      {asksReason && (
        <Field
          {...names.labelsOn(line.meterId)(t('common.reason'))}
          value={count.form.gaps[line.meterId].reason}
          problem={problem}
          onChangeText={(reason) => count.setGap(line, { outcome: 'accepted', reason })}
        />
      )}
      {!asksReason && Boolean(line.gapReason) && <Text variant="secondary">{line.gapReason}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  gap: {
    alignItems: 'center',
    borderRadius: radius.input,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
