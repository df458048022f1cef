import { useNavigation } from '@react-navigation/native';
import { ClosedYearNotice, Notice } from '../../components';
import { MASTER_STALE_AFTER_MS } from '../../config/limits';
import { useAction, useLocale, useMay, useStored, useSync } from '../../hooks';
import { useNow } from '../../hooks/useNow';
import { EndedShiftNotices } from './EndedShiftNotices';

function StaleMasterNotice() {
  const { t, dateTime } = useLocale();
  const refreshedAt = useStored((store) => store.value('masterRefreshedAt'));
  const refresh = useAction(useSync().refreshMaster);
  const isStale = useNow() - Date.parse(refreshedAt) > MASTER_STALE_AFTER_MS;
  return (
    isStale && (
      <Notice
        message={t('home.staleMaster', { when: dateTime(refreshedAt) })}
        actionLabel={t('sync.refreshMaster')}
        busy={refresh.busy}
        onAction={refresh.run}
      />
    )
  );
}

function RefusedNotice() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { refused } = useSync();
  const mayFix = useMay('supervise');
  return (
    refused > 0 && (
      <Notice
        tone="bad"
        title={t('home.refused', { count: refused })}
        message={t(mayFix ? 'home.refusedHint' : 'home.refusedTellSupervisor')}
        actionLabel={t('home.reviewRefused')}
        onAction={mayFix ? () => navigation.navigate('Sync') : undefined}
      />
    )
  );
}

function DamageNotice() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isAdmin = useMay('administer');
  const count = useStored((store) => store.damage().length);
  return (
    count > 0 && (
      <Notice
        tone="bad"
        title={t('storage.damaged', { count })}
        message={t(isAdmin ? 'storage.restKept' : 'storage.tellAdmin')}
        actionLabel={t('home.reviewRefused')}
        onAction={isAdmin ? () => navigation.navigate('Backup') : undefined}
      />
    )
  );
}

export function HomeNotices() {
  return (
    <>
      <DamageNotice />
      <RefusedNotice />
      <EndedShiftNotices />
      <ClosedYearNotice />
      <StaleMasterNotice />
    </>
  );
}
