import { StyleSheet, View } from 'react-native';
import { Card, Inline, Text } from '../../components';
import { useLocale } from '../../hooks';
import { colors, size, space } from '../../styles/theme';

export function Trend({ shares, highest, first, last }) {
  const { t } = useLocale();
  return (
    <Card title={t('reports.trend')}>
      <Text variant="secondary">{highest}</Text>
      <View aria-hidden style={styles.bars}>
        {shares.map((share, place) => (
          <View key={place} style={[styles.bar, { height: share * size.chart }]} />
        ))}
      </View>
      <Inline spread>
        <Text variant="caption">{first}</Text>
        <Text variant="caption">{last}</Text>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: {
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.outline,
    flexDirection: 'row',
    gap: space.xs,
    justifyContent: 'space-around',
  },
  bar: {
    backgroundColor: colors.accent,
    borderTopEndRadius: space.xs,
    borderTopStartRadius: space.xs,
    flex: 1,
    maxWidth: size.disc,
  },
});
