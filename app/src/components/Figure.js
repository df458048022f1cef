import { StyleSheet, View } from 'react-native';
import { space, surfaces } from '../styles/theme';
import { Text } from './Text';

export function Figure({ label, value, note, tone = 'accent', children }) {
  return (
    <View role="group" aria-label={label} style={styles.figure}>
      <Text variant="secondary">{label}</Text>
      <Text variant="figure" tone={tone}>
        {value}
      </Text>
      {Boolean(note) && <Text variant="caption">{note}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { ...surfaces.card, flexGrow: 1, paddingVertical: space.md },
});
