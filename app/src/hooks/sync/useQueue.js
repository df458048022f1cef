import { needsFix } from '@fuel-station/core/sync/queue.js';
import sortBy from 'lodash/sortBy';
import { useAction, useDialog, useLocale, useStored, useSync } from '..';
import { succeeded } from '../../services/haptics';

/** The queue, with what needs a person first, and the Sync screen's two actions. */
export function useQueue() {
  const { t } = useLocale();
  const { alert } = useDialog();
  const { syncNow, refreshMaster, progress } = useSync();
  const queue = useStored((store) => store.queue());

  const sending = useAction(async () => {
    const { error } = await syncNow();
    if (error) throw error;
    succeeded();
  });

  const refreshing = useAction(async () => {
    await refreshMaster();
    alert({ tone: 'good', title: t('sync.masterRefreshed') });
  });

  return { items: sortBy(queue, (item) => !needsFix(item)), progress, sending, refreshing };
}
