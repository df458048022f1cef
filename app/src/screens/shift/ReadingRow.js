import { isRunning, meteredQty } from '@fuel-station/core/shifts/meters.js';
import { Inline, Stack, Text } from '../../components';
import { useLocale } from '../../hooks';
import { useShiftNames } from '../../hooks/shift/useShiftNames';

export function ReadingRow({ reading }) {
  const { t, litres, number, price } = useLocale();
  const names = useShiftNames();
  const opening = number(reading.opening);
  const notes = [
    reading.testQty && t('shift.tested', { qty: litres(reading.testQty) }),
    ...(reading.flags ?? []).map((flag) => t(`flags.${flag}`)),
    reading.openingReason,
    reading.closingReason,
  ].filter(Boolean);

  return (
    <Stack gap="none" grow>
      <Inline>
        <Text variant="label" grow>
          {names.nozzle(reading)}
        </Text>
        {!isRunning(reading) && (
          <Text variant="strong" tone="accent">
            {litres(meteredQty(reading))}
          </Text>
        )}
      </Inline>
      <Text>
        {isRunning(reading)
          ? t('shift.runningFrom', { opening })
          : t('shift.ran', { opening, closing: number(reading.closing) })}
      </Text>
      <Text variant="caption">
        {t('shift.heldAt', {
          name: names.employee(reading.employeeId),
          price: price(reading.unitPrice),
        })}
      </Text>
      {notes.length > 0 && (
        <Text variant="caption" tone="warning">
          {notes.join('\n')}
        </Text>
      )}
    </Stack>
  );
}
