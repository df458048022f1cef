import { StyleSheet } from 'react-native';
import { space } from '../styles/theme';
import { Stack } from './Layout';
import { Text } from './Text';

export function SectionTitle({ title, hint }) {
  return (
    <Stack gap="none" style={styles.section}>
      <Text role="heading" aria-level={2} variant="section">
        {title}
      </Text>
      {Boolean(hint) && <Text variant="secondary">{hint}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.xs },
});
