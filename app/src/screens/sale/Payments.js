import { SALE_TYPES } from '@fuel-station/core/records/fields.js';
import sortBy from 'lodash/sortBy';
import { Button, FieldFrame, Grid, Inline, Stack, Text, Tile } from '../../components';
import { useLocale, useMaster } from '../../hooks';
import { PaymentLine } from './PaymentLine';

const ICONS = {
  cash: 'cash-outline',
  credit: 'document-text-outline',
  coupon: 'ticket-outline',
  network: 'card-outline',
};

export function Payments({ sale, focus }) {
  const { t, name, money } = useLocale();
  const methods = sortBy(useMaster().list('paymentMethods'), ({ kind }) =>
    SALE_TYPES.indexOf(kind),
  );
  const { form, review, problems, lineFor } = sale;
  const lines = form.payments;
  const { net = 0, tax = 0 } = review.figures ?? {};

  const replace = (index, ...line) =>
    sale.change({ payments: [...lines.slice(0, index), ...line, ...lines.slice(index + 1)] });

  function chooseMethod(index, methodId) {
    const line = lineFor(methodId, lines[index]?.currencyId);
    const keepsAmount = lines.length > 1 && line.currencyId === lines[index].currencyId;
    replace(index, keepsAmount ? { ...line, amount: lines[index].amount } : line);
  }

  return (
    <Stack role="group" aria-label={t('sale.payment')} aria-invalid={Boolean(problems.payments)}>
      <FieldFrame outlined problem={problems.payments}>
        <Grid columns={4} wideColumns={4} gap="sm">
          {methods.map((method) => (
            <Tile
              key={method.id}
              compact
              icon={ICONS[method.kind]}
              title={name(method)}
              selected={lines[0]?.methodId === method.id}
              onPress={() => chooseMethod(0, method.id)}
            />
          ))}
        </Grid>
        {lines.map((line, index) => (
          <PaymentLine
            key={index}
            index={index}
            line={line}
            filled={review.lines?.[index].amount}
            methods={methods}
            problems={problems}
            focus={index === 0 ? focus.typed('payment') : undefined}
            onMethod={(methodId) => chooseMethod(index, methodId)}
            onChange={(changes) => replace(index, { ...line, ...changes })}
            onRemove={() => replace(index)}
          />
        ))}
        <Inline>
          <Text variant="secondary" grow>
            {t('sale.netAndTax', { net: money(net), tax: money(tax) })}
          </Text>
          <Button
            kind="quiet"
            small
            icon="add"
            label={t('sale.addPayment')}
            onPress={() => replace(lines.length, lineFor())}
          />
        </Inline>
      </FieldFrame>
    </Stack>
  );
}
