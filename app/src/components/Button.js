import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, opacity, radius, size, space, tones } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { backgroundColor: colors.accent, color: colors.onDark },
  secondary: { backgroundColor: colors.fill, color: colors.text, borderColor: colors.hairline },
  danger: { backgroundColor: tones.bad.color, color: colors.onDark },
  quiet: { backgroundColor: colors.clear, color: colors.accent },
  light: { backgroundColor: colors.card, color: colors.bar },
};

export function Button({ label, accessibilityLabel = label, kind = 'primary', ...props }) {
  const { icon, small, busy = false, disabled = false, onPress, style } = props;
  const { color, ...surface } = KINDS[kind];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, surface, small && styles.small, disabled && styles.disabled, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon && <Icon name={icon} color={color} />}
      <Text variant={small ? 'label' : 'strong'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, label, tone, onDark, disabled, onPress }) {
  const color = onDark ? colors.onDark : (tones[tone]?.color ?? colors.text);
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.iconButton, disabled && styles.disabled]}
    >
      <Icon name={icon} size={size.badge} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderColor: colors.clear,
    borderRadius: radius.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  small: { minHeight: size.target, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: opacity.disabled },
});
