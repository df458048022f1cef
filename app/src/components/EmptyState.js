import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocale } from '../hooks/useLocale';
import { colors, space } from '../styles/theme';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Text } from './Text';

export function EmptyState({ icon, tone = 'neutral', title, hint, actionLabel, onAction }) {
  return (
    <View style={styles.centre}>
      <IconDisc name={icon} tone={tone} />
      <Text variant="section" align="center">
        {title}
      </Text>
      {Boolean(hint) && (
        <Text variant="secondary" align="center">
          {hint}
        </Text>
      )}
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

export function Loading() {
  const { t } = useLocale();
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    alignItems: 'center',
    flexGrow: 1,
    gap: space.sm,
    justifyContent: 'center',
    padding: space.xl,
  },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});
