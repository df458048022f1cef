import { isZero } from '@fuel-station/core/money.js';
import { isDraft } from '@fuel-station/core/records/sheet.js';
import { useIsFocused } from '@react-navigation/native';
import { ActionBar, Button, IconButton, Screen } from '../../components';
import { useLocale } from '../../hooks';
import { useFieldOrder } from '../../hooks/sale/useFieldOrder';
import { useSaleForm } from '../../hooks/sale/useSaleForm';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { YearNotice } from '../shift/YearNotice';
import { FillFields } from './FillFields';
import { MeterChoice } from './MeterChoice';
import { Payments } from './Payments';
import { SaleParties } from './SaleParties';

export function SaleForm({ title, sheet, navigation, points, ...params }) {
  const { t, money, moneyIn, number } = useLocale();
  const names = useShiftNames();
  const sale = useSaleForm(sheet, params);
  const focus = useFieldOrder(useIsFocused() && !sale.isTyped);
  const { figures, balance = 0, change = 0 } = sale.review;
  const drafts = params.isErrand ? 0 : sheet.invoices.filter(isDraft).length;
  const parts = { sale, sheet, focus };

  const owed = [
    t('sale.balance', { amount: money(balance) }),
    ...(isZero(change) ? [] : [t('sale.change', { amount: money(change) })]),
  ];

  return (
    <Screen
      dense
      title={params.fixInvoiceId ? t('sale.fix') : title}
      subtitle={names.point(sheet.shift.pointId)}
      actions={
        <>
          {drafts > 0 && (
            <Button
              kind="quiet"
              small
              label={t('sale.draftCount', { count: number(drafts) })}
              onPress={() => navigation.navigate('Drafts', { shiftId: sheet.shift.id })}
            />
          )}
          {!params.fixInvoiceId && (
            <IconButton
              icon="bookmark-outline"
              label={t('sale.keepDraft')}
              disabled={!sale.isTyped || !sale.form.meterId}
              onPress={sale.drafting.run}
            />
          )}
        </>
      }
      panel={<SaleParties {...parts}>{points}</SaleParties>}
      bar={
        <ActionBar
          label={t('common.total')}
          value={moneyIn(figures?.total ?? 0)}
          note={owed.join('\n')}
          actionLabel={t('common.save')}
          busy={sale.saving.busy}
          onPress={sale.saving.run}
        >
          {sale.isTyped && (
            <IconButton
              onDark
              icon="trash-outline"
              label={t('sale.clear')}
              onPress={sale.discard}
            />
          )}
          {!sale.isTyped && sale.showLastReceipt && (
            <IconButton
              onDark
              icon="receipt-outline"
              label={t('sale.lastReceipt')}
              onPress={sale.showLastReceipt}
            />
          )}
        </ActionBar>
      }
    >
      <YearNotice shift={sheet.shift} />
      <MeterChoice {...parts} />
      <FillFields {...parts} />
      <Payments {...parts} />
    </Screen>
  );
}
