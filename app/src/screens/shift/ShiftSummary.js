import { Card, Pill, Text } from '../../components';
import { useLocale } from '../../hooks';
import { useShiftNames } from '../../hooks/shift/useShiftNames';

const TONES = { open: 'good', closing: 'warning', closed: 'neutral' };

export function ShiftSummary({ shift, onPress, children }) {
  const { t, dateTime, time, inOneLine } = useLocale();
  const names = useShiftNames();
  const point = names.point(shift.pointId);
  const state = t(`common.shiftStates.${shift.state}`);
  const hours = [dateTime(shift.openedAt), shift.closedAt && time(shift.closedAt)].filter(Boolean);
  return (
    <Card
      title={point}
      label={inOneLine([point, state, hours[0]])}
      aside={<Pill label={state} tone={TONES[shift.state]} />}
      onPress={onPress}
    >
      <Text variant="secondary">{hours.join(' – ')}</Text>
      {shift.employeeIds && <Text>{inOneLine(shift.employeeIds.map(names.employee))}</Text>}
      {children}
    </Card>
  );
}
