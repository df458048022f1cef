import {
  canReverse,
  canVoid,
  reverseInvoice,
  voidInvoice,
} from '@fuel-station/core/phone/corrections.js';
import { syncStateOf } from '@fuel-station/core/sync/queue.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components';
import { ReasonDialog } from '../../components/ReasonDialog';
import { useLocale, useStored } from '../../hooks';
import { useMayChange } from '../../hooks/shift/useMayChange';

const CORRECTIONS = { voiding: voidInvoice, reversing: reverseInvoice };

export function InvoiceCorrections({ sheet, invoice }) {
  const navigation = useNavigation();
  const { t, code } = useLocale();
  const [asking, setAsking] = useState();
  const { shiftId, id: invoiceId } = invoice;
  const can = useStored((store) => ({
    fixing: syncStateOf(store, 'invoices', invoice) === 'syncError',
    voiding: canVoid(store, sheet, invoice),
    reversing: canReverse(sheet, invoice),
  }));
  if (!useMayChange(sheet.shift, 'supervise')) return null;

  function close(result) {
    setAsking(undefined);
    if (result?.reversesId) navigation.push('Receipt', { shiftId, invoiceId: result.id });
  }

  return (
    <>
      {can.fixing && can.voiding && (
        <Button
          label={t('sale.fix')}
          onPress={() => navigation.replace('NewSale', { shiftId, fixInvoiceId: invoiceId })}
        />
      )}
      {Object.keys(CORRECTIONS)
        .filter((kind) => can[kind])
        .map((kind) => (
          <Button
            key={kind}
            kind="quiet"
            label={t(`sale.${kind}.action`)}
            onPress={() => setAsking(kind)}
          />
        ))}
      {asking && (
        <ReasonDialog
          title={t(`sale.${asking}.title`, { number: code(invoice.number) })}
          message={t(`sale.${asking}.message`)}
          confirmLabel={t(`sale.${asking}.confirm`)}
          action={(phone, reason) => CORRECTIONS[asking](phone, shiftId, { invoiceId, reason })}
          onClose={close}
        />
      )}
    </>
  );
}
