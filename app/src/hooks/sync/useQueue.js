import { applyFix, fixesFor } from '@fuel-station/core/sync/fixes.js';
import { needsFix } from '@fuel-station/core/sync/queue.js';
import sortBy from 'lodash/sortBy';
import { useAction, useDialog, useLocale, usePhone, useStored, useSync } from '..';
import { succeeded } from '../../services/haptics';

/** The queue, with what needs a person first, and the actions on all of it. */
export function useQueue() {
  const { t } = useLocale();
  const { alert } = useDialog();
  const { syncNow, refreshMaster, progress } = useSync();
  const queue = useStored((store) => store.queue());

  const phone = usePhone();
  const isResendable = (item) =>
    item?.status === 'refused' && fixesFor(phone, item)[0] === 'resend';
  const resendable = queue.filter(isResendable);

  const resending = useAction(async () => {
    for (const { id } of resendable) {
      if (isResendable(phone.store.queueItem(id))) await applyFix(phone, id, 'resend');
    }
  });

  const sending = useAction(async () => {
    const { error } = await syncNow();
    if (error) throw error;
    succeeded();
  });

  const refreshing = useAction(async () => {
    await refreshMaster();
    alert({ tone: 'good', title: t('sync.masterRefreshed') });
  });

  return {
    items: sortBy(queue, (item) => !needsFix(item)),
    progress,
    resendable: resendable.length,
    sending,
    resending,
    refreshing,
  };
}
