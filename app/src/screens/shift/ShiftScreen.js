import { sum } from '@fuel-station/core/money.js';
import { isSold } from '@fuel-station/core/records/sheet.js';
import { useMemo } from 'react';
import { ActionBar, Screen } from '../../components';
import { useLocale, useMay } from '../../hooks';
import { useMayChange } from '../../hooks/shift/useMayChange';
import { DraftsNotice } from './DraftsNotice';
import { MovementsCard } from './MovementsCard';
import { PhonesCard } from './PhonesCard';
import { PriceNotices } from './PriceNotices';
import { ReadingsCard } from './ReadingsCard';
import { ShiftEvents } from './ShiftEvents';
import { ShiftSummary } from './ShiftSummary';
import { isStillRunning } from './whileRunning';
import { YearNotice } from './YearNotice';

export function ShiftScreen({ title, sheet, shiftId, navigation }) {
  const { shift } = sheet;
  const { t, moneyIn, number } = useLocale();
  const maySell = useMayChange(shift, 'sell');
  const maySupervise = useMayChange(shift, 'supervise');
  const readsSettlements = useMay('report');
  const sold = useMemo(() => sheet.invoices.filter(isSold), [sheet.invoices]);

  function nextStep() {
    if (!isStillRunning(sheet)) return readsSettlements && ['Settlement', 'shift.settle'];
    return maySupervise ? ['CloseShift', 'shift.close'] : maySell && ['NewSale', 'sale.title'];
  }
  const [screen, labelKey] = nextStep() || [];

  return (
    <Screen
      title={title}
      panel={<PhonesCard sheet={sheet} maySell={maySell} />}
      bar={
        <ActionBar
          label={t('shift.invoiceCount', { count: number(sold.length) })}
          value={moneyIn(sum(sold, (invoice) => invoice.total))}
          actionLabel={screen && t(labelKey)}
          onPress={screen && (() => navigation.navigate(screen, { shiftId }))}
        />
      }
    >
      <YearNotice shift={shift} />
      {maySell && <DraftsNotice sheet={sheet} />}
      <PriceNotices sheet={sheet} />
      <ShiftSummary shift={shift} />
      <ReadingsCard sheet={sheet} mayCorrect={maySupervise} />
      <MovementsCard sheet={sheet} mayVoid={maySupervise} />
      {maySupervise && <ShiftEvents shift={shift} />}
    </Screen>
  );
}
