import floor from 'lodash/floor';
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

/** One wrapping row, so that its cells keep their state when a tablet is turned. */
export function Grid({ columns = 2, wideColumns = columns * 2, gap = 'md', children, ...props }) {
  const count = useHasWideContent() ? wideColumns : columns;
  const cell = { padding: space[gap] / 2, width: `${floor(100 / count, 2)}%` };
  return (
    <View style={[styles.row, styles.wrap, { margin: -cell.padding }]} {...props}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </View>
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
