import { Stack, Text } from '../../components';

export function Welcome({ title, hint }) {
  return (
    <Stack gap="xs">
      <Text variant="title" align="center">
        {title}
      </Text>
      <Text variant="secondary" align="center">
        {hint}
      </Text>
    </Stack>
  );
}
