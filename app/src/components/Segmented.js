import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segmented({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            label={option.label}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, checked && styles.checked]}>
              <Text variant="label" tone={checked ? 'accent' : 'neutral'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.fill, borderRadius: radius.card, flexDirection: 'row' },
  target: { flex: 1, padding: space.xs },
  segment: { borderRadius: radius.input, flexGrow: 1, justifyContent: 'center' },
  checked: { ...shadows.card, backgroundColor: colors.card },
});
