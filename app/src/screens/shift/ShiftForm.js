import { Button, Screen, Text } from '../../components';
import { useLocale } from '../../hooks';
import { useShiftNames } from '../../hooks/shift/useShiftNames';

/** The frame of a supervisor's form in a shift: one line on what it is for, the fields, Save. */
export function ShiftForm({ title, sheet, hint, form, children }) {
  const { t } = useLocale();
  const names = useShiftNames();
  return (
    <Screen
      title={title}
      subtitle={names.point(sheet.shift.pointId)}
      narrow
      footer={<Button label={t('common.save')} {...form.button} />}
    >
      <Text variant="secondary">{hint}</Text>
      {children}
    </Screen>
  );
}
