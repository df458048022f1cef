import { decimal } from '@fuel-station/core/money.js';
import { receiptOf } from '@fuel-station/core/printing/receipt.js';
import { isChange } from '@fuel-station/core/sales/payments.js';
import { syncStateOf } from '@fuel-station/core/sync/queue.js';
import { Button, EmptyState, Figure, Inline, Screen, SyncPill } from '../../components';
import { Ticket } from '../../components/Ticket';
import { useLocale, useMaster, useStored } from '../../hooks';
import { usePrinting } from '../../hooks/usePrinting';
import { InvoiceCorrections } from './InvoiceCorrections';
import { InvoiceNotices } from './InvoiceNotices';

/** A sale's receipt, and any invoice's detail view. `isNew` is for one that was just saved. */
export function ReceiptScreen({ title, sheet, invoiceId, isNew, navigation }) {
  const locale = useLocale();
  const { t, moneyIn } = locale;
  const master = useMaster();
  const { printReceipt, saveReceiptPdf, isPrinting } = usePrinting();
  const invoice = sheet.invoices.find(({ id }) => id === invoiceId);
  const state = useStored((store) => invoice && syncStateOf(store, 'invoices', invoice));

  if (!invoice) {
    return (
      <Screen title={title}>
        <EmptyState icon="receipt-outline" title={t('errors.recordNotOnPhone')} />
      </Screen>
    );
  }

  const change = invoice.payments.find(isChange);
  const print = {
    icon: 'print-outline',
    label: t('print.print'),
    busy: isPrinting,
    onPress: () => printReceipt(sheet, invoice),
  };
  const savePdf = {
    kind: 'secondary',
    icon: 'download-outline',
    label: t('print.savePdf'),
    onPress: () => saveReceiptPdf(sheet, invoice),
  };
  const nextSale = { label: t('sale.next'), onPress: navigation.goBack };
  const [lesser, main] = isNew ? [print, nextSale] : [savePdf, print];

  return (
    <Screen
      narrow
      title={title}
      actions={<SyncPill state={state} />}
      footer={
        <>
          <Button {...lesser} kind="secondary" />
          <Button {...main} />
        </>
      }
    >
      {isNew && (
        <Inline equal gap="md">
          <Figure label={t('common.total')} value={moneyIn(invoice.total)} />
          {change && (
            <Figure
              tone="good"
              label={t('sale.changeDue')}
              value={moneyIn(decimal(change.amount).neg())}
            />
          )}
        </Inline>
      )}
      <InvoiceNotices sheet={sheet} invoice={invoice} />
      <Ticket ticket={receiptOf(invoice, { sheet, master, locale })} />
      {isNew && <Button {...savePdf} />}
      <InvoiceCorrections sheet={sheet} invoice={invoice} />
    </Screen>
  );
}
