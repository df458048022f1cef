import { StyleSheet, View } from 'react-native';
import { useLocale } from '../hooks/useLocale';

export function Direction({ style = styles.fill, children }) {
  const { direction, language } = useLocale();
  return (
    <View dir={direction} lang={language} style={style}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
