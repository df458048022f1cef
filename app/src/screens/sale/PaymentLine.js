import { takesAnyCurrency } from '@fuel-station/core/sales/payments.js';
import { StyleSheet, View } from 'react-native';
import { Divider, Dropdown, ExactField, IconButton, Inline, NumberField } from '../../components';
import { useLocale, useMaster, useWorkplace } from '../../hooks';
import { size } from '../../styles/theme';

/** The first line's method is chosen on the tiles above it. A further line has its own list. */
export function PaymentLine({ index, line, filled, methods, problems, focus, ...on }) {
  const { t, number, options, typed, currency: signOf } = useLocale();
  const master = useMaster();
  const currencies = master.list('currencies', { companyId: useWorkplace().companyId });
  const { kind } = master.need('paymentMethods', line.methodId);
  const labelOf = (part) => t(`sale.line.${part}`, { line: number(index + 1) });

  return (
    <>
      {index > 0 && <Divider />}
      {index > 0 && (
        <Dropdown
          accessibilityLabel={labelOf('method')}
          options={options(methods)}
          value={line.methodId}
          onChange={on.onMethod}
        />
      )}
      <Inline style={styles.line}>
        <NumberField
          accessibilityLabel={labelOf('amount')}
          suffix={t(`sale.tendered.${kind}`)}
          value={line.amount ?? (filled && typed(filled))}
          problem={problems[`payments.${index}.amount`]}
          onChangeText={(amount) => on.onChange({ amount })}
          style={styles.amount}
          {...focus}
        />
        {takesAnyCurrency(kind) && currencies.length > 1 && (
          <View style={styles.currency}>
            <Dropdown
              accessibilityLabel={labelOf('currency')}
              options={options(currencies, signOf)}
              value={line.currencyId}
              onChange={(currencyId) => on.onChange({ currencyId })}
            />
          </View>
        )}
        <IconButton icon="close" tone="neutral" label={labelOf('remove')} onPress={on.onRemove} />
      </Inline>
      {kind === 'coupon' && (
        <ExactField
          label={t('sale.couponSerial')}
          accessibilityLabel={labelOf('serial')}
          value={line.couponSerial}
          problem={problems[`payments.${index}.couponSerial`]}
          onChangeText={(couponSerial) => on.onChange({ couponSerial })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  amount: { flex: 1 },
  currency: { width: 2 * size.target },
});
