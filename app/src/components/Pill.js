import { StyleSheet, View } from 'react-native';
import { useLocale } from '../hooks/useLocale';
import { fonts, radius, size, space, tones } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const SYNC_LOOKS = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  voided: { tone: 'neutral', icon: 'ban-outline' },
  saved: { tone: 'warning', icon: 'time-outline' },
  synced: { tone: 'good', icon: 'cloud-done-outline' },
  syncError: { tone: 'bad', icon: 'alert-circle-outline' },
};

export function Pill({ label, tone = 'neutral', icon }) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={size.iconSmall} color={tones[tone].color} />}
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function SyncPill({ state }) {
  const { t } = useLocale();
  return <Pill label={t(`common.syncStates.${state}`)} {...SYNC_LOOKS[state]} />;
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    borderRadius: radius.pill,
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  label: { fontFamily: fonts.semiBold },
});
