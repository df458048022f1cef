import { Card, Divider, Notice, Row, Stack, Text } from '../../components';
import { useLocale } from '../../hooks';

/** What waits for the accounting system, and what it has refused. */
export function BooksCard({ books }) {
  const { t, number, date, reason, inOneLine } = useLocale();
  const { system, waiting, lastError, refused } = books;
  if (!system) return null;
  return (
    <Card title={t('posting.books')}>
      <Row
        label={t('posting.waiting')}
        value={number(waiting)}
        tone={waiting > 0 ? 'warning' : 'good'}
      />
      {lastError && <Notice message={reason(lastError)} />}
      {refused.map((entry) => (
        <Stack key={entry.reference} gap="xs">
          <Divider />
          <Text variant="label">{inOneLine([entry.description, date(entry.date)])}</Text>
          <Text variant="secondary" tone="bad">
            {reason(entry)}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}
