import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, surfaces, tones } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tappable card in a grid. With `selected` it is one of several choices. */
export function Tile({ title, label = title, subtitle, value, icon, badge, large, ...props }) {
  const { selected, disabledReason, disabled = Boolean(disabledReason), compact, onPress } = props;
  const isChoice = selected !== undefined;
  const { color, tint } = disabled || selected === false ? tones.neutral : tones.accent;
  const titleVariant = compact ? 'label' : 'strong';
  const note = disabledReason || subtitle;
  return (
    <Touchable
      label={label}
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      accessibilityHint={[value, note, badge].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.tile,
        compact && styles.compact,
        selected && surfaces.selected,
        disabled && styles.disabled,
      ]}
    >
      {icon && (
        <View style={!compact && [styles.well, { backgroundColor: tint }]}>
          <Icon name={icon} size={compact ? size.icon : size.iconLarge} color={color} />
        </View>
      )}
      <Text
        variant={large ? 'figure' : titleVariant}
        color={selected || disabled ? color : undefined}
        align="center"
      >
        {title}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" tone="neutral" align="center">
          {note}
        </Text>
      )}
      {Boolean(value) && (
        <Text variant="label" tone="accent" align="center">
          {value}
        </Text>
      )}
      {Boolean(badge) && (
        <View style={styles.badge}>
          <Text variant="label" color={colors.onDark} align="center">
            {badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...surfaces.card,
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    padding: space.md,
  },
  compact: { paddingHorizontal: space.xs, paddingVertical: space.sm },
  disabled: { backgroundColor: colors.fill },
  well: {
    alignItems: 'center',
    borderRadius: radius.card,
    height: size.target,
    justifyContent: 'center',
    marginBottom: space.xs,
    width: size.target,
  },
  badge: {
    backgroundColor: tones.bad.color,
    borderRadius: radius.pill,
    end: space.sm,
    justifyContent: 'center',
    minHeight: size.badge,
    minWidth: size.badge,
    paddingHorizontal: space.xs,
    position: 'absolute',
    top: space.sm,
  },
});
