import { productsRepriced } from '@fuel-station/core/phone/stretches.js';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components';
import { useLocale, useMaster } from '../../hooks';
import { useMayChange } from '../../hooks/shift/useMayChange';

/** A new price reaches a running shift only with a reading, so that no litre is repriced. */
export function PriceNotices({ sheet }) {
  const navigation = useNavigation();
  const { t, name, price } = useLocale();
  const mayChange = useMayChange(sheet.shift, 'supervise');
  const change = (productId) => () =>
    navigation.navigate('PriceChange', { shiftId: sheet.shift.id, productId });

  return productsRepriced(sheet, useMaster()).map((product) => (
    <Notice
      key={product.id}
      message={t('shift.repriced', { product: name(product), price: price(product.price) })}
      actionLabel={t('shift.takeReadings')}
      onAction={mayChange ? change(product.id) : undefined}
    />
  ));
}
