import { useState } from 'react';
import { Chips, ClosedYearNotice, EmptyState, Screen } from '../../components';
import { withSheet } from '../../components/withSheet';
import { useLocale, useStored, useWorkplace } from '../../hooks';
import { useInterruptedSale } from '../../hooks/sale/useInterruptedSale';
import { useOpenShifts } from '../../hooks/shift/useOpenShifts';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { InterruptedSale } from './InterruptedSale';
import { SaleForm } from './SaleForm';

const SaleInShift = withSheet(SaleForm, 'sale.title');

export function NewSaleScreen({ route, navigation }) {
  const { t } = useLocale();
  const names = useShiftNames();
  const { readOnly } = useWorkplace();
  const open = useOpenShifts();
  const interrupted = useInterruptedSale();
  const params = route.params ?? {};
  const asked = useStored((store) => params.shiftId && store.get('shifts', params.shiftId));
  // Selling follows the point, so that it goes on in the next shift when this one is closed.
  const [pointId, setPointId] = useState(asked?.pointId ?? open[0]?.pointId);
  // A draft, a fix or a missing invoice is one errand, in its own shift.
  const isErrand = Boolean(params.draftId ?? params.fixInvoiceId ?? params.meterId);
  const shift = isErrand ? asked : open.find((one) => !pointId || one.pointId === pointId);

  const points = !isErrand && open.some((one) => one !== shift) && (
    <Chips
      label={t('common.point')}
      options={open.map((one) => ({ value: one.pointId, label: names.point(one.pointId) }))}
      value={shift?.pointId}
      onChange={setPointId}
    />
  );

  if (interrupted && !isErrand && !readOnly) return <InterruptedSale {...interrupted} />;
  if (shift && !readOnly) {
    const sale = { ...params, shiftId: shift.id, isErrand, points };
    return <SaleInShift route={{ params: sale }} navigation={navigation} />;
  }
  return (
    <Screen title={t('sale.title')} top={!readOnly && points}>
      <ClosedYearNotice />
      {!readOnly && (
        <EmptyState
          icon="time-outline"
          title={t('shift.noneOpen')}
          hint={t('sale.needsShift')}
          actionLabel={t('shift.open')}
          onAction={() => navigation.navigate('OpenShift', { pointId })}
        />
      )}
    </Screen>
  );
}
