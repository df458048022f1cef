import { StyleSheet, View } from 'react-native';
import { useBadField } from '../hooks/useBadField';
import { useLocale } from '../hooks/useLocale';
import { radius, space, tones } from '../styles/theme';
import { Text } from './Text';

/** Puts a label above an input and its problem below, where a refused form can find it. */
export function FieldFrame({ label, problem, hint, outlined, style, children }) {
  const { reason } = useLocale();
  const frame = useBadField(Boolean(problem));
  return (
    <View ref={frame} collapsable={false} style={[styles.frame, style]}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      <View style={[styles.inputs, outlined && problem && styles.outlined]}>{children}</View>
      {problem && (
        <Text role="alert" aria-live="polite" variant="secondary" tone="bad">
          {reason(problem)}
        </Text>
      )}
      {!problem && Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  inputs: { gap: space.sm },
  outlined: {
    borderColor: tones.bad.color,
    borderRadius: radius.bar,
    borderWidth: 2,
    padding: space.sm,
  },
});
