import { Figure, Grid, Inline, Pill } from '../../components';
import { useLocale, useSync } from '../../hooks';

const BADGES = {
  online: { tone: 'good', icon: 'cloud-done-outline' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
};

export function SyncFigures({ label, count }) {
  const { t, number, date, time } = useLocale();
  const { online, lastSyncAt } = useSync();
  const link = online ? 'online' : 'offline';
  return (
    <Grid wideColumns={2}>
      <Figure label={label} value={number(count)} tone={count > 0 ? 'warning' : 'good'}>
        <Inline>
          <Pill label={t(`sync.${link}`)} {...BADGES[link]} />
        </Inline>
      </Figure>
      <Figure
        label={t('sync.lastSync')}
        value={lastSyncAt ? time(lastSyncAt) : t('sync.never')}
        note={lastSyncAt && date(lastSyncAt)}
      />
    </Grid>
  );
}
