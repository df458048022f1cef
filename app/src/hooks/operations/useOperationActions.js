import { mayChangeDraft } from '@fuel-station/core/phone/sales.js';
import { isDraft } from '@fuel-station/core/records/sheet.js';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAction, useApi, usePrinting, useUser, useWorkplace } from '..';
import { useVoidDraft } from '../sale/useVoidDraft';

/** Gives the function that lists what the user can do with an operation, as handlers by name. */
export function useOperationActions() {
  const { navigate } = useNavigation();
  const user = useUser();
  const api = useApi();
  const { readOnly } = useWorkplace();
  const { printReceipt, printSlip } = usePrinting();
  const voidDraft = useVoidDraft();

  const { run: print } = useAction(async ({ store }, { entity, record }) => {
    const { shiftId } = record;
    const sheet = (await store.loadSheet(shiftId)) ?? (await api.get(`/shifts/${shiftId}/sheet`));
    await (entity === 'invoices' ? printReceipt : printSlip)(sheet, record);
  });

  return useCallback(
    (operation) => {
      const { entity, record } = operation;
      const { id, shiftId, employeeId } = record;
      const opening = (route, params) => () => navigate(route, { shiftId, ...params });
      const printable = (open) => ({ print: () => print(operation), open });

      if (entity === 'readings') return { open: opening('Reading', { readingId: id }) };
      if (entity === 'settlements') return printable(opening('Settlement', { employeeId }));
      if (record.number) return printable(opening('Receipt', { invoiceId: id }));
      if (readOnly || !isDraft(record) || !mayChangeDraft(user, record)) return {};
      return { void: () => voidDraft(record), resume: opening('NewSale', { draftId: id }) };
    },
    [navigate, print, voidDraft, user, readOnly],
  );
}
