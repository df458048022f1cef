import { useNavigation } from '@react-navigation/native';
import {
  ActionBar,
  Button,
  Card,
  EmptyState,
  List,
  Notice,
  ProgressBar,
  Row,
  Screen,
  Stack,
} from '../../components';
import { useIsWide, useLocale, useSettings, useStored } from '../../hooks';
import { usePosting } from '../../hooks/sync/usePosting';
import { useQueue } from '../../hooks/sync/useQueue';
import { BooksCard } from './BooksCard';
import { QueueCard } from './QueueCard';
import { SyncFigures } from './SyncFigures';

function Tools({ posting, refreshing }) {
  const { t, dateTime } = useLocale();
  const navigation = useNavigation();
  const refreshedAt = useStored((store) => store.value('masterRefreshedAt'));
  return (
    <Stack>
      {posting?.refusedElsewhere > 0 && (
        <Notice
          message={t('sync.refusedElsewhere', { count: posting.refusedElsewhere })}
          actionLabel={t('posting.title')}
          onAction={() => navigation.navigate('Posting')}
        />
      )}
      {posting && <BooksCard books={posting.books} />}
      <Card>
        <Row
          label={t('sync.masterAsOf')}
          value={refreshedAt ? dateTime(refreshedAt) : t('sync.never')}
        />
        <Button
          small
          kind="secondary"
          icon="refresh"
          label={t('sync.refreshMaster')}
          busy={refreshing.busy}
          onPress={refreshing.run}
        />
      </Card>
    </Stack>
  );
}

export function SyncScreen({ navigation }) {
  const { t } = useLocale();
  const isWide = useIsWide();
  const { syncMode } = useSettings();
  const { items, progress, sending, refreshing, resendable, resending } = useQueue();
  const posting = usePosting();
  const syncNow = () => sending.run().then(posting.reload);
  const tools = <Tools posting={posting.value} refreshing={refreshing} />;

  return (
    <Screen
      title={t('sync.title')}
      scroll={false}
      actions={
        <Button
          small
          kind="quiet"
          icon="document-attach-outline"
          label={t('handOver.title')}
          onPress={() => navigation.navigate('HandOver')}
        />
      }
      panel={tools}
      bar={
        <ActionBar
          label={t(progress ? 'sync.running' : 'settings.syncMode.title')}
          note={progress ? t('sync.progress', progress) : t(`settings.syncMode.${syncMode}`)}
          actionLabel={t('sync.now')}
          busy={sending.busy}
          onPress={syncNow}
        />
      }
    >
      <List
        data={items}
        renderItem={({ item }) => <QueueCard item={item} />}
        onRefresh={syncNow}
        header={
          <>
            <SyncFigures label={t('sync.recordsWaiting')} count={items.length} />
            {progress && <ProgressBar label={t('sync.progress', progress)} {...progress} />}
            {!isWide && tools}
            {resendable > 1 && (
              <Button
                small
                kind="secondary"
                label={t('sync.resendAll', { count: resendable })}
                busy={resending.busy}
                onPress={resending.run}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            tone="good"
            icon="cloud-done"
            title={t('sync.empty')}
            hint={t('sync.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
