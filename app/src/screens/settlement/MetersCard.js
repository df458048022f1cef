import { isZero, sum } from '@fuel-station/core/money.js';
import { hasUninvoicedLitres } from '@fuel-station/core/settlement/meterSales.js';
import { inMeterOrder, isRunning, stretchesOf } from '@fuel-station/core/shifts/meters.js';
import partition from 'lodash/partition';
import { Fragment } from 'react';
import { Button, Card, Divider, Text } from '../../components';
import { useLocale, useMaster } from '../../hooks';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { MeterLine } from './MeterLine';

function MeterSalesOffer({ lines, onAccept }) {
  const { t, litres, moneyIn } = useLocale();
  const qty = litres(sum(lines, (line) => line.gapQty));
  const value = moneyIn(sum(lines, (line) => line.gapValue));
  return (
    <>
      <Text>{t('settlement.gap.offer', { qty, value })}</Text>
      <Button label={t('settlement.gap.fixes.meterSales')} onPress={onAccept} />
    </>
  );
}

export function MetersCard({ count }) {
  const { t, inOneLine } = useLocale();
  const names = useShiftNames();
  const readingsOf = ({ meterId }) => stretchesOf(count.readings, meterId);
  const isIdle = (line) =>
    [line.qty, line.invoicedQty].every(isZero) && !readingsOf(line).some(isRunning);

  const lines = inMeterOrder(count.figures.lines, useMaster());
  const [held, borrowed] = partition(lines, (line) => readingsOf(line).length > 0);
  const [idle, used] = partition(held, isIdle);
  const sellable = lines.filter((line) => hasUninvoicedLitres(line) && !line.gapOutcome);
  const footnote = (key, some) =>
    some.length > 0 && (
      <Text variant="caption">
        {t(key, { meters: inOneLine(some.map(({ meterId }) => names.meter(meterId))) })}
      </Text>
    );

  if (lines.length === 0) return null;
  return (
    <Card title={t('shift.meters')}>
      {count.isEditing && count.gaps.some(hasUninvoicedLitres) && (
        <MeterSalesOffer lines={sellable} onAccept={count.sellGaps} />
      )}
      {used.map((line) => (
        <Fragment key={line.meterId}>
          <Divider />
          <MeterLine count={count} line={line} readings={readingsOf(line)} />
        </Fragment>
      ))}
      {footnote('settlement.idleMeters', idle)}
      {footnote('settlement.borrowedMeters', borrowed)}
    </Card>
  );
}
