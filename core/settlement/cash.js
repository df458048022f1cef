import uniq from 'lodash/uniq.js';
import { decimal, divide, fixed, isZero, multiply, RATE_PLACES, sum } from '../money.js';
import { totalOf } from './totals.js';

export const hasMoved = (movement) => movement.state === 'saved';

export const hasMovements = ({ float, drops, expenses }) => ![float, drops, expenses].every(isZero);

/** What a movement adds to its employee's drawer, in its own currency. */
export const intoDrawer = ({ kind, amount }) =>
  kind === 'float' ? decimal(amount) : decimal(amount).neg();

function averageRate(items) {
  const amount = sum(items, (item) => item.amount);
  if (amount.lte(0)) return undefined;
  const value = sum(items, (item) => decimal(item.amount).times(item.rate));
  return divide(value, amount, RATE_PLACES);
}

/** One currency's part in an employee's cash payments and movements. */
export function cashIn(currency, base, allPayments = [], allMovements = []) {
  const inCurrency = ({ currencyId }) => currencyId === currency.id;
  const payments = allPayments.filter(inCurrency);
  const movements = allMovements.filter(inCurrency);
  const moved = (wanted) =>
    totalOf(
      movements.filter(({ kind }) => kind === wanted),
      'amount',
      currency.decimals,
    );
  const movedBase = sum(movements, (one) => multiply(intoDrawer(one), one.rate, base.decimals));
  return {
    currencyId: currency.id,
    // A missing note is worth what it was taken for, whatever its rate is by the time of the count.
    rate: currency.id === base.id ? base.rate : (averageRate(payments) ?? averageRate(movements)),
    taken: totalOf(payments, 'amount', currency.decimals),
    takenBase: totalOf(payments, 'baseAmount', base.decimals),
    float: moved('float'),
    drops: moved('drop'),
    expenses: moved('expense'),
    movedBase: fixed(movedBase, base.decimals),
  };
}

/** The base currency first, and then every other that passed through the employee's hands. */
export function cashByCurrency(payments, movements, { master, base }) {
  const used = uniq([...payments, ...movements].map(({ currencyId }) => currencyId)).sort();
  return uniq([base.id, ...used]).map((id) =>
    cashIn(master.need('currencies', id), base, payments, movements),
  );
}

/**
 * Sets a counted drawer, `{ amount, rate, notes }`, against one currency's cash.
 * `due` is what the drawer should hold, and `dueBase` what the books carry that at.
 */
export function countCash(cash, drawer, meterCash, { master, base }) {
  const currency = master.need('currencies', cash.currencyId);
  const inCurrency = (value) => fixed(value, currency.decimals);
  const { currencyId, float, drops, expenses } = cash;
  const rate = cash.rate ?? drawer.rate ?? currency.rate;
  const paidOut = decimal(drops).plus(expenses).minus(float);
  const expected = decimal(cash.taken).plus(meterCash);
  const counted = paidOut.plus(inCurrency(drawer.amount));
  return {
    currencyId,
    rate,
    expected: inCurrency(expected),
    float,
    drops,
    expenses,
    due: inCurrency(expected.minus(paidOut)),
    drawer: inCurrency(drawer.amount),
    notes: drawer.notes,
    counted: inCurrency(counted),
    difference: inCurrency(counted.minus(expected)),
    dueBase: fixed(sum([cash.takenBase, meterCash, cash.movedBase]), base.decimals),
    differenceBase: multiply(counted.minus(expected), rate, base.decimals),
  };
}
