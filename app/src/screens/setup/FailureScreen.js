import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../../components';
import { useLocale } from '../../hooks';
import { colors, surfaces } from '../../styles/theme';

/** Stands in for the whole app, after a failed `launch` or a `crash` of a screen. */
export function FailureScreen({ kind, error, onRetry }) {
  const { t, reason } = useLocale();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={surfaces.content}>
        <EmptyState
          tone="bad"
          title={t(`failure.${kind}`)}
          hint={`${reason(error)}\n${t('failure.nothingLost')}`}
          actionLabel={t('common.retry')}
          onAction={onRetry}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page, flex: 1 },
});
