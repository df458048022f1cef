import xor from 'lodash/xor';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, size, space, tones } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Chip({ option, role, checked, onPress }) {
  const color = checked ? colors.onDark : tones.neutral.color;
  return (
    <Touchable
      label={option.label}
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, checked && styles.checked]}>
        {option.icon && <Icon name={option.icon} size={size.iconSmall} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {option.label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One choice, or with `multiple` an array of them. The row scrolls unless it may `wrap`. */
export function Chips({ label, options, value, onChange, multiple, wrap }) {
  const row = (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.row, wrap && styles.wrap]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          option={option}
          role={multiple ? 'checkbox' : 'radio'}
          checked={multiple ? value.includes(option.value) : value === option.value}
          onPress={() => onChange(multiple ? xor(value, [option.value]) : option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return row;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { columnGap: space.sm, flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  target: { flexShrink: 1, justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.xs,
    justifyContent: 'center',
    minHeight: size.chip,
    paddingHorizontal: space.lg,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
});
