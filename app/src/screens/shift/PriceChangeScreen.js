import { plain } from '@fuel-station/core/money.js';
import { changePrice } from '@fuel-station/core/phone/stretches.js';
import uniq from 'lodash/uniq';
import { Card, Chips, NumberField } from '../../components';
import { useLocale, useMaster } from '../../hooks';
import { useRunningReadings } from '../../hooks/shift/useRunningReadings';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { useForm } from '../../hooks/useForm';
import { ClosingCards } from './ClosingCards';
import { ShiftForm } from './ShiftForm';

/** Opened for a `productId`, it starts from that product's price in the master data. */
export function PriceChangeScreen({ title, sheet, shiftId, productId }) {
  const { t, price, typed } = useLocale();
  const names = useShiftNames();
  const listed = useMaster().get('products', productId)?.price;
  const readings = useRunningReadings(sheet);
  const productIds = uniq(readings.map((reading) => reading.productId));
  const form = useForm((phone, values) => changePrice(phone, shiftId, values), {
    initial: {
      productId: productId ?? productIds[0],
      price: listed && typed(plain(listed)),
      closings: {},
    },
  });
  const selling = readings.filter((reading) => reading.productId === form.values.productId);

  return (
    <ShiftForm title={title} sheet={sheet} form={form} hint={t('shift.hints.price')}>
      <Card title={t('common.product')}>
        <Chips
          wrap
          label={t('common.product')}
          options={productIds.map((value) => ({ value, label: names.product(value) }))}
          {...form.choice('productId')}
        />
        <NumberField
          label={t('shift.newPrice')}
          hint={selling[0] && t('shift.priceNow', { price: price(selling[0].unitPrice) })}
          {...form.text('price')}
        />
      </Card>
      <ClosingCards readings={selling} form={form} label={t('shift.readingNow')} />
    </ShiftForm>
  );
}
