import { StyleSheet, View } from 'react-native';
import { useLocale } from '../hooks/useLocale';

/** Lays its children out in the direction of the language. */
export function Direction({ style = styles.fill, children }) {
  const { direction } = useLocale();
  return <View style={[style, { direction }]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
