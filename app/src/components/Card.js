import { StyleSheet, View } from 'react-native';
import { space, surfaces } from '../styles/theme';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Card({ title, aside, label = title, selected, onPress, style, children }) {
  const look = [styles.card, selected && surfaces.selected, style];
  const heading = Boolean(title) && (
    <Inline>
      <Text variant="strong" role="heading" aria-level={2} grow>
        {title}
      </Text>
      {aside}
    </Inline>
  );
  return onPress ? (
    <Touchable label={label} aria-selected={selected} onPress={onPress} style={look}>
      {heading}
      {children}
    </Touchable>
  ) : (
    <View role="group" aria-label={label} style={look}>
      {heading}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, gap: space.sm },
});
