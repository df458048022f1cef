import intersection from 'lodash/intersection';
import { Card, Divider, Row, Stack, Text } from '../../components';
import { useLocale } from '../../hooks';
import { useShiftNames } from '../../hooks/shift/useShiftNames';

export function ReadingEdits({ reading }) {
  const { t, code, dateTime, inOneLine, litres, number } = useLocale();
  const names = useShiftNames();
  if (!reading.edits) return null;

  const words = {
    opening: number,
    closing: number,
    testQty: litres,
    employeeId: names.employee,
  };
  const earlier = (field, value) => (value ? words[field](value) : t('common.none'));

  return (
    <Card title={t('shift.changes')}>
      {reading.edits.map(({ revision, by, at, reason, changed, was }) => (
        <Stack key={revision} gap="xs">
          <Divider />
          {intersection(Object.keys(words), changed).map((field) => (
            <Row
              key={field}
              label={t('shift.before', { field: t(`sync.fields.${field}`) })}
              value={earlier(field, was[field])}
            />
          ))}
          <Text variant="caption">{inOneLine([code(by), dateTime(at), reason])}</Text>
        </Stack>
      ))}
    </Card>
  );
}
