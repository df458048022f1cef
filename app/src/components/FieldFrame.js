import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useBadField } from '../hooks/useBadField';
import { useLocale } from '../hooks/useLocale';
import { radius, space, tones } from '../styles/theme';
import { Text } from './Text';

function Problem({ words }) {
  // A phone's screen reader does not speak an alert by its role, as a browser's does.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
  return (
    <Text role="alert" variant="secondary" tone="bad">
      {words}
    </Text>
  );
}

/** Puts a label above an input and its problem below, where a refused form can find it. */
export function FieldFrame({ label, problem, hint, outlined, style, children }) {
  const { reason } = useLocale();
  const frame = useBadField(Boolean(problem));
  return (
    <View ref={frame} collapsable={false} style={[styles.frame, style]}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      <View style={[styles.inputs, outlined && problem && styles.outlined]}>{children}</View>
      {problem && <Problem words={reason(problem)} />}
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
