import { Figure, Grid, Inline, Pill } from '../../components';
import { useLocale, useSync } from '../../hooks';
import { useNow } from '../../hooks/useNow';

const BADGES = {
  online: { tone: 'good', icon: 'cloud-done-outline' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
};

export function SyncFigures({ label, count }) {
  const { t, number, date, time } = useLocale();
  const { online, lastSyncAt } = useSync();
  const today = date(useNow());
  const link = online ? 'online' : 'offline';
  const when = (instant) => (date(instant) === today ? time(instant) : date(instant));
  return (
    <Grid wideColumns={2}>
      <Figure
        label={label}
        value={number(count)}
        note={t(count > 0 ? 'sync.safeHere' : 'sync.nothingWaits')}
        tone={count > 0 ? 'warning' : 'good'}
      />
      <Figure label={t('sync.lastSync')} value={lastSyncAt ? when(lastSyncAt) : t('sync.never')}>
        <Inline>
          <Pill label={t(`sync.${link}`)} {...BADGES[link]} />
        </Inline>
      </Figure>
    </Grid>
  );
}
