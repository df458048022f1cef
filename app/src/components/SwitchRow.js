import { StyleSheet, View } from 'react-native';
import { colors, opacity, radius, shadows, size, space } from '../styles/theme';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The whole row is the switch, since a switch alone is too small for a thumb. */
export function SwitchRow({ label, hint, value, onChange, disabled }) {
  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={Boolean(value)}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <Stack gap="none" grow>
        <Text variant="strong">{label}</Text>
        {Boolean(hint) && <Text variant="secondary">{hint}</Text>}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: space.md },
  disabled: { opacity: opacity.disabled },
  track: {
    backgroundColor: colors.muted,
    borderRadius: radius.pill,
    padding: space.xs,
    width: size.target,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    ...shadows.card,
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    height: size.icon,
    width: size.icon,
  },
});
