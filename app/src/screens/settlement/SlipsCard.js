import { invoicedSlips } from '@fuel-station/core/settlement/meterSales.js';
import { Card, Inline, NumberField, Text } from '../../components';
import { useLocale } from '../../hooks';

export function SlipsCard({ count }) {
  const { t, money } = useLocale();
  return (
    <Card title={t('settlement.slips.title')}>
      <Inline equal gap="md">
        {Object.entries(invoicedSlips(count.employee)).map(([kind, invoiced]) => (
          <NumberField
            key={kind}
            label={t(`settlement.slips.${kind}`)}
            placeholder={money(invoiced)}
            value={count.form.slips[kind]}
            problem={count.problems[`slips.${kind}`]}
            onChangeText={(total) => count.setIn('slips', kind, total)}
          />
        ))}
      </Inline>
      <Text variant="caption">{t('settlement.slips.hint')}</Text>
    </Card>
  );
}
