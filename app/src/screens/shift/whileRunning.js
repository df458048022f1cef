import { isOpen } from '@fuel-station/core/records/sheet.js';
import { isRunning } from '@fuel-station/core/shifts/meters.js';
import { EmptyState, Screen } from '../../components';
import { useLocale } from '../../hooks';

export const isStillRunning = ({ shift, readings }) => isOpen(shift) || readings.some(isRunning);

/** A form about running meters. Another phone may close the shift while it is open. */
export function whileRunning(Form) {
  return function RunningForm(props) {
    const { title, sheet, shiftId, navigation } = props;
    const { t } = useLocale();
    if (isStillRunning(sheet)) return <Form {...props} />;
    return (
      <Screen title={title}>
        <EmptyState
          icon="speedometer-outline"
          title={t('shift.ended')}
          hint={t('shift.endedHint')}
          actionLabel={t('sync.links.openShift')}
          onAction={() => navigation.popTo('Shift', { shiftId })}
        />
      </Screen>
    );
  };
}
