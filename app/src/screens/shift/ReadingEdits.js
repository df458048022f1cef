import { Card, Row } from '../../components';
import { useLocale } from '../../hooks';

export function ReadingEdits({ reading }) {
  const { t, dateTime } = useLocale();
  if (!reading.edits) return null;
  return (
    <Card title={t('shift.changes')}>
      {reading.edits.map(({ revision, by, at, reason }) => (
        <Row key={revision} label={dateTime(at)} note={reason} value={by} />
      ))}
    </Card>
  );
}
