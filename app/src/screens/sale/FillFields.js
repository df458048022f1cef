import { plain } from '@fuel-station/core/money.js';
import { commonAmounts } from '@fuel-station/core/sales/commonAmounts.js';
import { Inline, NumberField, Segmented } from '../../components';
import { useLocale, useWorkplace } from '../../hooks';

/** Amount and litres. The one that was typed is kept, and the other follows from it. */
export function FillFields({ sale, sheet, focus }) {
  const { t, number, typed, currency: signOf } = useLocale();
  const { currency } = useWorkplace();
  const { form, problems } = sale;
  const { figures } = sale.review;
  const enter = (enteredAs) => (value) => sale.change({ enteredAs, value });
  const field = (name, derived) => ({
    large: true,
    label: t(`common.${name}`),
    value: form.enteredAs === name ? form.value : derived && typed(derived),
    problem: problems[name],
    onChangeText: enter(name),
    ...focus.typed(name),
  });
  const amounts = commonAmounts(sheet.readings.map((reading) => reading.unitPrice));

  return (
    <>
      <Inline equal>
        <NumberField
          {...field('amount', figures?.total)}
          label={t('sale.amountIn', { currency: signOf(currency) })}
          accessibilityLabel={t('common.amount')}
        />
        <NumberField {...field('qty', figures && plain(figures.qty))} />
      </Inline>
      <Segmented
        label={t('sale.commonAmounts')}
        options={amounts.map((value) => ({ value, label: number(value) }))}
        value={form.enteredAs === 'amount' && form.value}
        onChange={enter('amount')}
      />
    </>
  );
}
