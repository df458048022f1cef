import { voidDraft } from '@fuel-station/core/phone/sales.js';
import { useAction, useDialog, useLocale } from '..';

/** Gives a function that asks, and then voids a draft. */
export function useVoidDraft() {
  const { t } = useLocale();
  const { confirm } = useDialog();
  const { run } = useAction(async (phone, draft) => {
    const question = { title: t('sale.voidDraft'), confirmLabel: t('sale.void'), tone: 'bad' };
    if (await confirm({ ...question, closeLabel: t('sale.keep') })) {
      await voidDraft(phone, draft.shiftId, draft.id);
    }
  });
  return run;
}
