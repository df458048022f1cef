import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasWideContent } from '../hooks/useIsWide';
import { colors, space } from '../styles/theme';

export function Stack({ gap = 'md', grow, style, ...props }) {
  return <View style={[{ gap: space[gap] }, grow && styles.share, style]} {...props} />;
}

export function Inline({ gap = 'sm', spread, wrap, equal, style, children, ...props }) {
  const look = [spread && styles.spread, wrap && styles.wrap, !equal && styles.centred];
  return (
    <View style={[styles.row, { gap: space[gap] }, look, style]} {...props}>
      {equal
        ? Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)
        : children}
    </View>
  );
}

export function Grid({ columns = 2, wideColumns = columns * 2, gap = 'md', children, ...props }) {
  const count = useHasWideContent() ? wideColumns : columns;
  return (
    <Stack gap={gap} {...props}>
      {chunk(Children.toArray(children), count).map((cells, row) => (
        <View key={row} style={[styles.row, { gap: space[gap] }]}>
          {times(count, (column) => (
            <View key={column} style={styles.share}>
              {cells[column]}
            </View>
          ))}
        </View>
      ))}
    </Stack>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  centred: { alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  share: { flex: 1 },
  divider: { backgroundColor: colors.hairline, height: 1 },
});
