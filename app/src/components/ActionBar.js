import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, size, space } from '../styles/theme';
import { Button } from './Button';
import { Text } from './Text';

/** The dark bar: a screen's headline figure beside its main action. */
export function ActionBar({ label, value, note, actionLabel, onPress, busy, disabled, children }) {
  const hasFigure = Boolean(label || value || note);
  return (
    <View style={styles.bar}>
      {hasFigure && (
        <View role="group" aria-label={label} style={styles.fill}>
          {Boolean(label) && (
            <Text variant="caption" color={colors.mutedOnDark}>
              {label}
            </Text>
          )}
          {Boolean(value) && (
            <Text variant="figure" color={colors.onDark}>
              {value}
            </Text>
          )}
          {Boolean(note) && (
            <Text variant="secondary" color={colors.mutedOnDark}>
              {note}
            </Text>
          )}
        </View>
      )}
      {children}
      {onPress && (
        <Button
          kind="light"
          label={actionLabel}
          busy={busy}
          disabled={disabled}
          onPress={onPress}
          style={hasFigure ? styles.action : styles.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shadows.floating,
    alignItems: 'center',
    backgroundColor: colors.bar,
    borderRadius: radius.bar,
    flexDirection: 'row',
    gap: space.sm,
    marginBottom: space.md,
    marginHorizontal: space.gutter,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  fill: { flex: 1 },
  action: { maxWidth: '50%', minWidth: 2 * size.target },
});
