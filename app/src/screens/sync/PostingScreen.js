import { Card, EmptyState, List, Loading, Screen, SectionTitle, Text } from '../../components';
import { useLocale, useWorkplace } from '../../hooks';
import { usePosting } from '../../hooks/sync/usePosting';
import { useRecordFacts } from '../../hooks/sync/useRecordFacts';
import { BooksCard } from './BooksCard';
import { Facts } from './Facts';

function RefusalCard({ refusal }) {
  const { t, dateTime, reason } = useLocale();
  const { entity, record, branchId, sentBy, refusedAt } = refusal;
  const { title, facts } = useRecordFacts()(entity, record, branchId);
  return (
    <Card title={title}>
      <Text variant="secondary" tone="bad">
        {reason(refusal)}
      </Text>
      <Facts facts={facts} />
      <Text variant="caption">
        {t('posting.sentBy', { user: sentBy, when: dateTime(refusedAt) })}
      </Text>
    </Card>
  );
}

/** For managers: what any of the branch's phones sent that is not in the books. */
export function PostingScreen() {
  const { t, name, reason } = useLocale();
  const { branch } = useWorkplace();
  const { value, error, loading, reload } = usePosting();
  return (
    <Screen title={t('posting.title')} subtitle={name(branch)} scroll={false}>
      {loading && <Loading />}
      {error && (
        <EmptyState
          icon="cloud-offline-outline"
          title={reason(error)}
          actionLabel={t('common.retry')}
          onAction={reload}
        />
      )}
      {value && (
        <List
          data={value.refusals}
          renderItem={({ item }) => <RefusalCard refusal={item} />}
          onRefresh={reload}
          header={
            <>
              <BooksCard books={value.books} />
              <SectionTitle title={t('posting.refused')} hint={t('posting.refusedHint')} />
            </>
          }
          empty={
            <EmptyState
              tone="good"
              title={t('posting.noRefusals')}
              hint={t('posting.noRefusalsHint')}
            />
          }
        />
      )}
    </Screen>
  );
}
