import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../hooks/useLocale';
import { colors, radius, size as sizes, tones } from '../styles/theme';

const POINTS_SIDEWAYS = /back|forward|undo|redo|^(log-|send|enter|exit)/;

export function Icon({ name, size = sizes.icon, color = colors.muted }) {
  const { direction } = useLocale();
  const mirrored = direction === 'rtl' && POINTS_SIDEWAYS.test(name);
  return (
    <Ionicons aria-hidden name={name} size={size} color={color} style={mirrored && styles.mirror} />
  );
}

export function IconDisc({ tone = 'accent', name = tones[tone].icon }) {
  return (
    <View style={[styles.disc, { backgroundColor: tones[tone].tint }]}>
      <Icon name={name} size={sizes.iconLarge} color={tones[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirror: { transform: [{ scaleX: -1 }] },
  disc: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: radius.pill,
    height: sizes.disc,
    justifyContent: 'center',
    width: sizes.disc,
  },
});
