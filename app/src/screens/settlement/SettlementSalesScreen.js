import { isZero, sum } from '@fuel-station/core/money.js';
import { stretchesOf } from '@fuel-station/core/shifts/meters.js';
import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import { Card, Divider, EmptyState, List, Row, Screen, Text } from '../../components';
import { useLocale } from '../../hooks';
import { useCount } from '../../hooks/settlement/useCount';
import { useOverview } from '../../hooks/settlement/useOverview';
import { useShiftNames } from '../../hooks/shift/useShiftNames';

const paymentsIn = (invoice, wanted) => invoice.payments.filter(({ kind }) => kind === wanted);

function invoicesOf(employee, { kind, meterId }) {
  const invoices = kind
    ? employee.invoices.filter((invoice) => paymentsIn(invoice, kind).length > 0)
    : stretchesOf(employee.readings, meterId).flatMap((reading) => reading.invoices);
  return orderBy(invoices, 'createdAt', 'desc');
}

function TypeTotal({ type }) {
  const { t, money, moneyIn } = useLocale();
  return (
    <Card>
      <Row label={t('slip.invoiced')} value={money(type.invoiced)} />
      {!isZero(type.meterSales) && (
        <Row label={t('slip.meterSales')} value={money(type.meterSales)} />
      )}
      <Divider />
      <Row strong label={t('common.total')} value={moneyIn(type.sales)} />
    </Card>
  );
}

function InvoiceCard({ invoice, kind, onPress }) {
  const { t, code, language, litres, money, time, inOneLine } = useLocale();
  const names = useShiftNames();
  const payments = paymentsIn(invoice, kind);
  const amount = money(kind ? sum(payments, (payment) => payment.baseAmount) : invoice.total);
  const details = [
    time(invoice.createdAt),
    kind ? names.meter(invoice.meterId) : names.employee(invoice.employeeId),
    litres(invoice.qty),
    invoice.names.customer?.[language],
    ...payments.map(
      ({ faceValue }) => faceValue && t('settlement.faceValue', { amount: money(faceValue) }),
    ),
  ];
  return (
    <Card
      title={code(invoice.number)}
      label={`${invoice.number} ${amount}`}
      aside={
        <Text variant="strong" tone={invoice.reversesId ? 'bad' : 'accent'}>
          {amount}
        </Text>
      }
      onPress={onPress}
    >
      <Text variant="secondary">{inOneLine(details)}</Text>
    </Card>
  );
}

function Sales({ sheet, base, member, kind, meterId, navigation }) {
  const { t } = useLocale();
  const { shiftId, employee, figures } = useCount(sheet, { base, member });
  const invoices = useMemo(
    () => invoicesOf(employee, { kind, meterId }),
    [employee, kind, meterId],
  );
  return (
    <List
      data={invoices}
      header={kind && <TypeTotal type={figures.types[kind]} />}
      empty={<EmptyState icon="receipt-outline" title={t('settlement.noInvoices')} />}
      renderItem={({ item }) => (
        <InvoiceCard
          invoice={item}
          kind={kind}
          onPress={() => navigation.navigate('Receipt', { shiftId, invoiceId: item.id })}
        />
      )}
    />
  );
}

/** The invoices behind one of an employee's figures: a sale type's (`kind`) or a meter's. */
export function SettlementSalesScreen({ sheet, employeeId, kind, meterId, navigation }) {
  const { t } = useLocale();
  const names = useShiftNames();
  const { team, base } = useOverview(sheet);
  // Voiding someone's only invoice takes them out of the shift.
  const member = team.find((one) => one.employeeId === employeeId);
  const title = kind
    ? t(`common.saleTypes.${kind}`)
    : t('slip.meter', { meter: names.meter(meterId) });
  return (
    <Screen title={title} subtitle={names.employee(employeeId)} scroll={false}>
      {member ? (
        <Sales {...{ sheet, base, member, kind, meterId, navigation }} />
      ) : (
        <EmptyState icon="wallet-outline" title={t('errors.notInShift')} />
      )}
    </Screen>
  );
}
