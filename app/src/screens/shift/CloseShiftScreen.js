import { sum } from '@fuel-station/core/money.js';
import { reviewClosing } from '@fuel-station/core/shifts/closing.js';
import { ActionBar, Screen } from '../../components';
import { useLocale, useWorkplace } from '../../hooks';
import { useClosingForm } from '../../hooks/shift/useClosingForm';
import { useRunningReadings } from '../../hooks/shift/useRunningReadings';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { ClosingCards } from './ClosingCards';
import { DraftsNotice } from './DraftsNotice';

export function CloseShiftScreen({ title, sheet, shiftId }) {
  const { t, litres } = useLocale();
  const names = useShiftNames();
  const { branch } = useWorkplace();
  const readings = useRunningReadings(sheet);
  const form = useClosingForm(shiftId, readings);
  const metered = sum(readings, (reading) => {
    const { qty, problem } = reviewClosing(reading, form.values.closings[reading.id], branch);
    return problem ? 0 : qty;
  });

  return (
    <Screen
      title={title}
      subtitle={names.point(sheet.shift.pointId)}
      bar={
        <ActionBar
          label={t('shift.metered')}
          value={litres(metered)}
          actionLabel={t('shift.close')}
          {...form.button}
        />
      }
    >
      <DraftsNotice sheet={sheet} />
      <ClosingCards readings={readings} form={form} />
    </Screen>
  );
}
