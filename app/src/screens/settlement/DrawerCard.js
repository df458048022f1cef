import { decimal, isZero } from '@fuel-station/core/money.js';
import { hasMovements } from '@fuel-station/core/settlement/cash.js';
import { denominationsOf } from '@fuel-station/core/settlement/notes.js';
import { Card, Divider, NumberField, Row, Segmented } from '../../components';
import { useLocale } from '../../hooks';
import { toneOf } from './looks';
import { NotesCounter } from './NotesCounter';

function DueRows({ cash, currency, movements }) {
  const { t, money, signedMoney, inOneLine } = useLocale();
  const term = (kind, key, amount) => {
    const own = movements.filter((one) => one.kind === kind && one.currencyId === currency.id);
    const note = inOneLine(own.map((movement) => movement.note));
    return (
      !isZero(amount) && <Row label={t(key)} note={note} value={signedMoney(amount, currency)} />
    );
  };
  return (
    <>
      {hasMovements(cash) && (
        <Row label={t('slip.cashTaken')} value={money(cash.expected, currency)} />
      )}
      {term('float', 'slip.float', cash.float)}
      {term('drop', 'slip.drops', decimal(cash.drops).neg())}
      {term('expense', 'slip.expenses', decimal(cash.expenses).neg())}
      {hasMovements(cash) && <Divider />}
      <Row strong label={t('slip.due')} value={money(cash.due, currency)} />
    </>
  );
}

function DrawerInput({ count, currency, total }) {
  const { t, typed, currency: signOf } = useLocale();
  const drawer = count.form.drawers[currency.id] ?? {};
  const setDrawer = (changes) => count.setIn('drawers', currency.id, { ...drawer, ...changes });
  const label = t('settlement.cash.counted');

  function countBy(way) {
    if (way === 'notes') setDrawer({ isByNotes: true });
    else setDrawer({ isByNotes: false, ...(total && { amount: typed(total) }) });
  }

  return (
    <>
      {denominationsOf(currency).length > 0 && (
        <Segmented
          label={t('settlement.cash.way', { code: currency.code })}
          options={['total', 'notes'].map((value) => ({
            value,
            label: t(`settlement.cash.ways.${value}`),
          }))}
          value={drawer.isByNotes ? 'notes' : 'total'}
          onChange={countBy}
        />
      )}
      {drawer.isByNotes ? (
        <NotesCounter
          currency={currency}
          notes={drawer.notes}
          problems={count.problems}
          onChange={(notes) => setDrawer({ notes })}
        />
      ) : (
        <NumberField
          large
          label={label}
          accessibilityLabel={`${label} ${currency.code}`}
          suffix={signOf(currency)}
          value={drawer.amount}
          problem={count.problems[`drawers.${currency.id}`]}
          onChangeText={(amount) => setDrawer({ amount })}
        />
      )}
    </>
  );
}

export function DrawerCard({ count, currency }) {
  const { t, number, money, moneyIn, signedMoney, currency: signOf } = useLocale();
  const cash = count.figures.currencies.find(({ currencyId }) => currencyId === currency.id);
  const isCounted = count.countedIds.includes(currency.id);
  const showsTotal = !count.isEditing || count.form.drawers[currency.id]?.isByNotes;
  const inBase =
    isCounted &&
    currency.id !== count.base.id &&
    !isZero(cash.difference) &&
    t('settlement.cash.atRate', { amount: moneyIn(cash.differenceBase), rate: number(cash.rate) });

  return (
    <Card title={t('slip.cash', { code: signOf(currency) })}>
      {cash && <DueRows cash={cash} currency={currency} movements={count.employee.movements} />}
      {count.isEditing && (
        <DrawerInput count={count} currency={currency} total={isCounted && cash.drawer} />
      )}
      {isCounted && showsTotal && (
        <Row strong label={t('slip.counted')} value={money(cash.drawer, currency)} />
      )}
      {isCounted && (
        <Row
          label={t('slip.difference')}
          note={inBase}
          value={signedMoney(cash.difference, currency)}
          tone={toneOf(cash.difference)}
        />
      )}
    </Card>
  );
}
