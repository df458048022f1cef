import { StyleSheet } from 'react-native';
import { Icon, Stack, Text, Touchable } from '../../components';
import { colors, size, space, surfaces, tones } from '../../styles/theme';

/** Home's main action: a tile as wide as the screen, which a thumb cannot miss. */
export function MainTile({ title, icon, disabledReason, onPress }) {
  const disabled = Boolean(disabledReason);
  const color = disabled ? tones.neutral.color : colors.onDark;
  return (
    <Touchable
      label={title}
      accessibilityHint={disabledReason}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, !disabled && styles.enabled]}
    >
      <Icon name={icon} size={size.iconLarge} color={color} />
      <Stack gap="none" grow>
        <Text variant="figure" color={color}>
          {title}
        </Text>
        {disabled && (
          <Text variant="caption" color={color}>
            {disabledReason}
          </Text>
        )}
      </Stack>
      <Icon name={disabled ? 'lock-closed-outline' : 'arrow-forward'} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...surfaces.card,
    alignItems: 'center',
    backgroundColor: colors.fill,
    flexDirection: 'row',
    gap: space.md,
    padding: space.gutter,
  },
  enabled: { backgroundColor: colors.accent, borderColor: colors.accent },
});
