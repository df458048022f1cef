import { reversalIn } from '@fuel-station/core/phone/corrections.js';
import { queueIdOf } from '@fuel-station/core/sync/queue.js';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components';
import { useLocale, useStored } from '../../hooks';

/** What became of an invoice after it was saved: a refusal, the server's doubts, a reversal. */
export function InvoiceNotices({ sheet, invoice }) {
  const navigation = useNavigation();
  const { t, code, reason } = useLocale();
  const item = useStored((store) => store.queueItem(queueIdOf('invoices', invoice.id)));
  const reversal = reversalIn(sheet, invoice);
  return (
    <>
      {item?.lastError && item.status !== 'pending' && (
        <Notice
          tone={item.status === 'waiting' ? 'warning' : 'bad'}
          message={reason(item.lastError)}
        />
      )}
      {invoice.flags?.map((flag) => (
        <Notice key={flag} message={t(`flags.${flag}`)} />
      ))}
      {reversal && (
        <Notice
          title={t('sale.reversedBy', { number: code(reversal.number) })}
          message={reversal.reason}
          actionLabel={t('sale.showReversal')}
          onAction={() =>
            navigation.push('Receipt', { shiftId: sheet.shift.id, invoiceId: reversal.id })
          }
        />
      )}
    </>
  );
}
