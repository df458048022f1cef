import { useLocale } from '../hooks/useLocale';
import { useSheet } from '../hooks/useSheet';
import { EmptyState, Loading } from './EmptyState';
import { Screen } from './Screen';

/** A screen about one shift. It is drawn once the sheet is there, with its route's params. */
export function withSheet(Content, titleKey) {
  return function SheetScreen({ route, navigation }) {
    const { t, reason } = useLocale();
    const { sheet, remote, error, reload } = useSheet(route.params.shiftId);
    if (sheet) {
      const props = { ...route.params, title: t(titleKey), sheet, remote, navigation };
      return <Content {...props} />;
    }
    return (
      <Screen title={t(titleKey)}>
        {error ? (
          <EmptyState
            icon="cloud-offline-outline"
            title={reason(error)}
            actionLabel={t('common.retry')}
            onAction={reload}
          />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  };
}
