import { Text as NativeText, StyleSheet } from 'react-native';
import { useLocale } from '../hooks/useLocale';
import { textAlign, tones, type } from '../styles/theme';

export function Text({ variant = 'body', tone, color, align = 'start', grow, style, ...props }) {
  const { direction } = useLocale();
  const look = {
    color: color ?? tones[tone]?.color ?? type[variant].color,
    textAlign: textAlign[align],
    writingDirection: direction,
  };
  return <NativeText style={[type[variant], look, grow && styles.grow, style]} {...props} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
