import { reviewClosing } from '@fuel-station/core/shifts/closing.js';
import { Card, Field, NumberField, SwitchRow, Text } from '../../components';
import { useLocale, useWorkplace } from '../../hooks';
import { useShiftNames } from '../../hooks/shift/useShiftNames';

const NEEDS_REASON = ['closingBelowOpening', 'implausibleReading'];
const NEEDS_CONFIRMING = ['closingBelowOpening', 'confirmRollover'];

/** A meter's closing with its live litres. A challenge adds the fields that answer it. */
export function ClosingCard({ reading, label, entry, problem, onChange, input }) {
  const { t, litres, number } = useLocale();
  const names = useShiftNames();
  const { branch } = useWorkplace();
  const labels = names.labelsOn(reading.meterId);
  const review = reviewClosing(reading, entry, branch);
  const asksReason = NEEDS_REASON.includes(problem?.code) || entry.reason !== undefined;
  const asksRollover =
    NEEDS_CONFIRMING.includes(problem?.code) || entry.rolloverConfirmed !== undefined;

  // An answer holds for the figure that was challenged, and not for the next one typed.
  const retype = (closing) =>
    onChange({ closing, reason: undefined, rolloverConfirmed: undefined });
  const answer = (changes) =>
    onChange({
      reason: asksReason ? (entry.reason ?? '') : undefined,
      rolloverConfirmed: asksRollover ? Boolean(entry.rolloverConfirmed) : undefined,
      ...changes,
    });

  return (
    <Card
      title={names.nozzle(reading)}
      aside={
        !review.problem && (
          <Text variant="strong" tone="accent">
            {litres(review.qty)}
          </Text>
        )
      }
    >
      <Text variant="secondary">
        {t('shift.openedBy', {
          name: names.employee(reading.employeeId),
          opening: number(reading.opening),
        })}
      </Text>
      <NumberField
        {...labels(label ?? t('shift.closing'))}
        value={entry.closing}
        problem={problem}
        onChangeText={retype}
        {...input}
      />
      {asksRollover && (
        <SwitchRow
          label={t('shift.rolledOver', { meter: names.meter(reading.meterId) })}
          hint={t('shift.rolloverHint', { max: number(reading.maxReading) })}
          value={Boolean(entry.rolloverConfirmed)}
          onChange={(rolloverConfirmed) => answer({ rolloverConfirmed })}
        />
      )}
      {asksReason && (
        <Field
          {...labels(t('shift.whySoMany'))}
          value={entry.reason}
          onChangeText={(reason) => answer({ reason })}
        />
      )}
    </Card>
  );
}
