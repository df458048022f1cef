import { StyleSheet } from 'react-native';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

/** A label at the start of a line and its value at the end. */
export function Row({ label, value, note, strong, tone }) {
  return (
    <Inline role="group" aria-label={label} gap="md">
      <Stack gap="none" grow>
        <Text variant={strong ? 'strong' : 'secondary'}>{label}</Text>
        {Boolean(note) && <Text variant="caption">{note}</Text>}
      </Stack>
      <Text variant={strong ? 'section' : 'body'} tone={tone} align="end" style={styles.value}>
        {value}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '65%' },
});
