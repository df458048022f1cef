import { readingForSale } from '@fuel-station/core/sales/review.js';
import { meterIdsOf } from '@fuel-station/core/shifts/meters.js';
import { Dropdown, FieldFrame, Grid, Tile } from '../../components';
import { useLocale, useMaster } from '../../hooks';
import { useShiftNames } from '../../hooks/shift/useShiftNames';

const MOST_TILES = 12;

// Two rows where they fit, so that Save is reached without scrolling.
const columnsFor = (count) => (count <= 3 ? count : Math.min(Math.ceil(count / 2), 4));

export function MeterChoice({ sale, sheet, focus }) {
  const { t, price } = useLocale();
  const names = useShiftNames();
  const { form, review, problems } = sale;
  const readings = meterIdsOf(sheet.readings, useMaster()).map((meterId) =>
    readingForSale(sheet, { ...form, meterId }),
  );
  const holderId = review.reading?.employeeId;
  const isAnothers = holderId && form.employeeId && holderId !== form.employeeId;
  const hint = isAnothers && t('sale.heldBy', { name: names.employee(holderId) });

  function choose(meterId) {
    if (meterId !== form.meterId) sale.change({ meterId, readingId: undefined });
  }
  const moveOn = () => focus.moveOnFrom('meter');

  if (readings.length > MOST_TILES) {
    return (
      <Dropdown
        ref={focus.refOf('meter')}
        label={t('common.meter')}
        options={readings.map((one) => ({ value: one.meterId, label: names.nozzle(one) }))}
        value={form.meterId}
        problem={problems.meterId}
        hint={hint}
        onChange={choose}
        onDone={moveOn}
      />
    );
  }
  return (
    <FieldFrame outlined problem={problems.meterId} hint={hint}>
      <Grid columns={columnsFor(readings.length)} gap="sm">
        {readings.map((reading) => (
          <Tile
            key={reading.meterId}
            compact
            large
            title={names.meter(reading.meterId)}
            label={names.nozzle(reading)}
            subtitle={names.product(reading.productId)}
            value={price(reading.unitPrice)}
            selected={reading.meterId === form.meterId}
            onPress={() => {
              choose(reading.meterId);
              moveOn();
            }}
          />
        ))}
      </Grid>
    </FieldFrame>
  );
}
