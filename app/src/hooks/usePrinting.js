import { countPrint, isReprint } from '@fuel-station/core/phone/printing.js';
import { receiptOf } from '@fuel-station/core/printing/receipt.js';
import { slipOf } from '@fuel-station/core/printing/slip.js';
import { ticketDocument } from '@fuel-station/core/printing/ticketPage.js';
import { useLocale } from './useLocale';
import { usePrinter } from './usePrinter';
import { useSettings } from './useSettings';
import { useMaster } from './useStored';

/** Prints receipts and slips. None of these rejects: a failure is said in the dialog. */
export function usePrinting() {
  const locale = useLocale();
  const master = useMaster();
  const { paperMm, autoPrint } = useSettings();
  const { print, save, isPrinting } = usePrinter();

  const jobFor = (entity, ticketOf) => (sheet, record) => ({
    render({ store }, fonts) {
      const isCopy = isReprint(store, entity, record);
      const ticket = ticketOf(record, { sheet, master, locale, isCopy });
      return ticketDocument(ticket, { paperMm, locale, fonts });
    },
    onIssued: ({ store }) => countPrint(store, entity, record),
  });
  const receipt = jobFor('invoices', receiptOf);
  const slip = jobFor('settlements', slipOf);

  return {
    printReceipt: (sheet, invoice) => print(receipt(sheet, invoice)),
    saveReceiptPdf: (sheet, invoice) => save(receipt(sheet, invoice)),
    autoPrint: async (sheet, invoice) => autoPrint && print(receipt(sheet, invoice)),
    printSlip: (sheet, settlement) => print(slip(sheet, settlement)),
    saveSlipPdf: (sheet, settlement) => save(slip(sheet, settlement)),
    isPrinting,
  };
}
