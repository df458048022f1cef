import { use } from 'react';
import { Text as NativeText, Platform, StyleSheet } from 'react-native';
import { useLocale } from '../hooks/useLocale';
import { TextScaleContext } from '../providers/contexts';
import { textAlign, tones, type } from '../styles/theme';

const RIGHT_TO_LEFT_SCRIPT = /[\u0590-\u08FF]/;

// Android ignores `writingDirection` and orders a line by its first letter, often a name's.
function leadingMark(direction, words) {
  if (Platform.OS !== 'android') return undefined;
  if (direction === 'rtl') return '\u200F';
  return RIGHT_TO_LEFT_SCRIPT.test(words) ? '\u200E' : undefined;
}

export function Text({ variant = 'body', tone, color, align = 'start', grow, ...props }) {
  const { style, children, ...native } = props;
  const { direction } = useLocale();
  const look = {
    color: color ?? tones[tone]?.color ?? type[variant].color,
    textAlign: textAlign[align],
    writingDirection: direction,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={use(TextScaleContext)}
      style={[type[variant], look, grow && styles.grow, style]}
      {...native}
    >
      {leadingMark(direction, children)}
      {children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
