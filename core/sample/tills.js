import mapValues from 'lodash/mapValues.js';
import { decimal, fixed, greatest, isZero, least, multiply, sum, ZERO } from '../money.js';
import { priceByQty } from '../sales/pricing.js';
import { roundFigureAbove, roundFigureBelow } from './fills.js';

const EXPENSES = ['Drinking water', 'Cleaning supplies', 'Receipt paper'];

// A reversed invoice was a slip of the finger: no fuel was pumped for it, and no money taken.
function takingsOf(fills, base) {
  const takings = { cash: { [base.id]: ZERO }, network: ZERO, coupon: ZERO };
  for (const { payments, wasReallyCard } of fills.filter(({ isReversed }) => !isReversed)) {
    for (const { kind, currencyId, amount, faceValue } of payments) {
      if (kind === 'network' || wasReallyCard) takings.network = takings.network.plus(amount);
      else if (kind === 'coupon') takings.coupon = takings.coupon.plus(faceValue);
      else if (kind === 'cash')
        takings.cash[currencyId] = sum([takings.cash[currencyId] ?? 0, amount]);
    }
  }
  return takings;
}

function movementsOf(cash, litrePrice, { dice, odds, master, base, start, halfTime, end }) {
  const worth = (qty) => roundFigureAbove(decimal(litrePrice).times(qty), base);
  // Change for foreign notes can take more than came in, and then there has to be a float.
  const lacking = greatest(ZERO, cash[base.id].neg());
  const float = {
    kind: 'float',
    at: start,
    amount: roundFigureAbove(lacking.plus(worth(80)), base),
  };
  const expense = {
    kind: 'expense',
    at: halfTime,
    amount: worth(dice.between(4, 16)),
    note: dice.pick(EXPENSES),
  };
  const drops = Object.entries(cash).map(([currencyId, held]) => ({
    kind: 'drop',
    at: dice.between(halfTime, end - 1),
    currencyId,
    amount: roundFigureBelow(
      greatest(ZERO, held).times('0.7'),
      master.need('currencies', currencyId),
    ),
  }));
  const hasFloat = lacking.gt(0) || dice.chance(odds.float);
  return [
    ...(hasFloat ? [float] : []),
    ...(hasFloat && dice.chance(odds.expense) ? [expense] : []),
    ...drops.filter(({ amount }) => !isZero(amount) && dice.chance(odds.drop)),
  ].map((movement) => ({ currencyId: base.id, ...movement }));
}

function pocketedFrom(drawer, litrePrice, { dice, odds, base }) {
  const amount = multiply(litrePrice, `${dice.between(5, 120)}e-1`, base.decimals);
  if (dice.chance(odds.shortage)) return least(amount, drawer);
  return dice.chance(odds.surplus) ? decimal(amount).neg() : ZERO;
}

/** The money that passes through one employee's hands, and what they hand in at the end. */
export function tellTill(employeeId, { stretches, fills }, scene) {
  const { dice, odds, base } = scene;
  const litrePrice = stretches[0].tariff.unitPrice;
  const { cash, network, coupon } = takingsOf(
    fills.filter(({ sellerId }) => sellerId === employeeId),
    base,
  );

  const uninvoiced = sum(
    stretches.filter((stretch) => stretch.employeeId === employeeId),
    ({ uninvoicedQty, tariff }) => priceByQty(uninvoicedQty, tariff, base.decimals).total,
  );
  const uninvoicedCard = multiply(uninvoiced, `${dice.between(0, 45)}e-2`, base.decimals);
  const uninvoicedCoupons = roundFigureBelow(
    uninvoiced.times(dice.chance(odds.looseCoupons) ? '0.1' : 0),
    base,
  );
  cash[base.id] = cash[base.id].plus(uninvoiced).minus(uninvoicedCard).minus(uninvoicedCoupons);

  const movements = movementsOf(cash, litrePrice, scene);
  for (const { kind, currencyId, amount } of movements) {
    cash[currencyId] =
      kind === 'float' ? cash[currencyId].plus(amount) : cash[currencyId].minus(amount);
  }
  const pocketed = pocketedFrom(cash[base.id], litrePrice, scene);
  cash[base.id] = cash[base.id].minus(pocketed);
  return {
    employeeId,
    movements,
    uninvoicedCard,
    uninvoicedCoupons,
    pocketed: fixed(pocketed, base.decimals),
    drawers: mapValues(cash, (amount) => ({ amount })),
    slips: { network: network.plus(uninvoicedCard), coupon: coupon.plus(uninvoicedCoupons) },
    shortageOutcome: dice.chance(0.8) ? 'charged' : 'writtenOff',
  };
}
