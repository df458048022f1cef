import { fail } from '@fuel-station/core/errors.js';
import { printDocument, printFonts, savePdf } from '../services/print';
import { useAction } from './useAction';
import { useDialog } from './useDialog';
import { useLocale } from './useLocale';
import { useSettings } from './useSettings';

const toPdf = (document) =>
  savePdf(document).catch((error) => fail('pdfFailed', { detail: error.message }));

/** Prints a job, `{ render(phone, fonts), onIssued(phone) }`, or saves it as a PDF. */
export function usePrinter() {
  const { t } = useLocale();
  const { confirm } = useDialog();
  const { printerKind } = useSettings();

  async function offerPdf(document) {
    const isWanted = await confirm({
      icon: 'print-outline',
      title: t('print.failed'),
      message: t('print.failedHint'),
      confirmLabel: t('print.pdfInstead'),
    });
    return isWanted && toPdf(document);
  }
  const toPrinter = (document) => printDocument(document).catch(() => offerPdf(document));

  const { run, busy } = useAction(async (phone, job, send) => {
    const document = await job.render(phone, await printFonts());
    if (await send(document)) await job.onIssued?.(phone);
  });

  return {
    print: (job) => run(job, printerKind === 'pdf' ? toPdf : toPrinter),
    save: (job) => run(job, toPdf),
    isPrinting: busy,
  };
}
