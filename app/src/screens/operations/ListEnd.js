import { Button, Loading, Notice } from '../../components';
import { useLocale } from '../../hooks';

/** Below the last card: more on its way, more to ask for, or why no more came. */
export function ListEnd({ loading, hasMore, error, loadMore }) {
  const { t, reason } = useLocale();
  if (loading) return <Loading />;
  if (error) {
    return (
      <Notice
        title={t('operations.incomplete')}
        message={reason(error)}
        actionLabel={t('common.retry')}
        onAction={loadMore}
      />
    );
  }
  return hasMore && <Button kind="secondary" label={t('operations.more')} onPress={loadMore} />;
}
