import times from 'lodash/times.js';
import { decimal, divide, fixed, greatest, LITRE_PLACES, minorUnit } from '../money.js';
import { amountToCover, tender } from '../sales/payments.js';
import { priceByAmount, priceByQty } from '../sales/pricing.js';

const ROUND_DOWN = 0;
const ROUND_UP = 3;
const TANK_ML = { least: 8000, most: 62_000, average: 35_000 };

/** The round figure next to an amount: 43.10 lies between 40 and 50. */
export const roundFigureBelow = (amount, { decimals }) =>
  fixed(decimal(amount).prec(1, ROUND_DOWN).round(decimals, ROUND_DOWN), decimals);

export const roundFigureAbove = (amount, { decimals }) =>
  fixed(decimal(amount).prec(1, ROUND_UP).round(decimals, ROUND_UP), decimals);

// Each way gives what the customer hands over, or nothing where the station cannot take it.
const WAYS_TO_PAY = {
  cash: (total) => [{ kind: 'cash', amount: total }],
  largerNote: (total, { base }) => [{ kind: 'cash', amount: roundFigureAbove(total, base) }],
  card: (total) => [{ kind: 'network', amount: total }],
  cardAndCash: (total, { base }) => [
    { kind: 'network', amount: divide(total, 2, base.decimals) },
    { kind: 'cash', amount: roundFigureAbove(divide(total, 2, base.decimals), base) },
  ],
  credit: (total, { customers }) => customers.length > 0 && [{ kind: 'credit', amount: total }],
  coupon(total, { base, dice }) {
    const couponSerial = dice.uuid().slice(0, 8);
    return [{ kind: 'coupon', amount: roundFigureAbove(total, base), couponSerial }];
  },
  foreignNote(total, { foreignCurrencies, dice }) {
    const currency = dice.pick(foreignCurrencies);
    if (!currency) return undefined;
    const amount = roundFigureAbove(amountToCover(total, currency, 'cash'), currency);
    return [{ kind: 'cash', currencyId: currency.id, amount }];
  },
};

const SHARES = {
  cash: 28,
  largerNote: 18,
  card: 36,
  cardAndCash: 4,
  credit: 6,
  coupon: 5,
  foreignNote: 3,
};
const WAYS = Object.entries(SHARES).flatMap(([way, share]) => times(share, () => WAYS_TO_PAY[way]));

function handedOver(total, scene) {
  const { dice, methodIds, base } = scene;
  const offered = dice.pick(WAYS)(total, scene);
  const isTaken = offered && offered.every(({ kind }) => methodIds[kind]);
  return (isTaken ? offered : WAYS_TO_PAY.cash(total)).map((line) => ({
    methodId: methodIds[line.kind],
    currencyId: base.id,
    ...line,
  }));
}

function order(tariff, { dice, base, mlPerFill }) {
  // In a very busy shift the fills are smaller, so that its readings stay plausible.
  const scale = Math.min(1, mlPerFill / TANK_ML.average);
  const ml = Math.ceil(dice.between(TANK_ML.least, TANK_ML.most) * scale);
  const smallest = divide(minorUnit(base.decimals).times(4), tariff.unitPrice, LITRE_PLACES);
  const byQty = priceByQty(greatest(`${ml}e-3`, smallest), tariff, base.decimals);
  if (dice.chance(0.4)) return { enteredAs: 'qty', figures: byQty };
  const amount = roundFigureAbove(byQty.total, base);
  return { enteredAs: 'amount', figures: priceByAmount(amount, tariff, base.decimals) };
}

/** One customer's invoiced fill from a stretch of a meter. */
export function tellFill({ stretch, at, isReversed }, scene) {
  const { dice, odds, master, base } = scene;
  const { enteredAs, figures } = order(stretch.tariff, scene);
  const lines = handedOver(figures.total, scene);
  const { payments } = tender(lines, figures.total, { master, base, isCouponUsed: () => false });
  const [{ kind, currencyId }] = lines;
  const isPlainCash = payments.length === 1 && kind === 'cash' && currencyId === base.id;
  const helper = dice.chance(odds.helpingOut) && dice.pick(stretch.helpers);
  return {
    stretch,
    at,
    sellerId: helper || stretch.employeeId,
    customerId: kind === 'credit' ? dice.pick(scene.customers).id : undefined,
    enteredAs,
    figures,
    lines,
    payments,
    wasReallyCard: isPlainCash && dice.chance(odds.cardKeyedAsCash),
    isReversed,
  };
}
