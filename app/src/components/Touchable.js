import { Pressable, StyleSheet } from 'react-native';
import { tick } from '../services/haptics';
import { opacity, size } from '../styles/theme';

/** What every control is made of: a label, a role, a thumb's room, a pressed look and a tick. */
export function Touchable({ label, role = 'button', onPress, style, ...props }) {
  function press() {
    tick();
    onPress();
  }

  return (
    <Pressable
      aria-label={label}
      role={role}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: opacity.pressed },
});
