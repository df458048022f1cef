import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../styles/theme';

export function ProgressBar({ label, done, total, tone = 'accent' }) {
  const percent = total > 0 ? clamp(Math.round((100 * done) / total), 0, 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { backgroundColor: tones[tone].color, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.hairline, borderRadius: radius.pill },
  fill: { borderRadius: radius.pill, height: space.sm },
});
