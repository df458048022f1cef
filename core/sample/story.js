import { decimal, fixed, litres, PRICE_PLACES } from '../money.js';
import { tellFill } from './fills.js';
import { tellTill } from './tills.js';

/** How likely each thing is: for a shift, a meter, an employee or a fill, as fits. */
export const USUAL_ODDS = {
  priceChange: 0,
  handover: 0.08,
  testLitres: 0.08,
  uninvoiced: 0.85,
  helpingOut: 0.03,
  cardKeyedAsCash: 0.01,
  reversal: 0.005,
  float: 0.7,
  drop: 0.5,
  expense: 0.15,
  looseCoupons: 0.2,
  shortage: 0.25,
  surplus: 0.1,
};

function stretchesOfMeter(meter, index, priceChangesAt, scene) {
  const { dice, odds, master, team, start, end, priceInclTax, limitMl } = scene;
  const { price, taxRate } = master.productOf(meter.id);
  const tariff = { unitPrice: price, taxRate, priceInclTax };
  const starts = [
    { from: start, startedBy: 'shift', employeeId: team[index % team.length], tariff },
  ];
  if (priceChangesAt) {
    const unitPrice = fixed(decimal(price).times('1.03'), PRICE_PLACES);
    const repriced = { listPrice: price, tariff: { ...tariff, unitPrice } };
    starts.push({ ...starts[0], from: priceChangesAt, startedBy: 'price', ...repriced });
  }
  if (team.length > 1 && dice.chance(odds.handover)) {
    const from = dice.between(scene.halfTime + 1, end - 2);
    const employeeId = team[(index + 1) % team.length];
    starts.push({ ...starts.at(-1), from, startedBy: 'handover', employeeId });
  }
  return starts.map((stretch, i) => ({
    ...stretch,
    meter,
    to: starts[i + 1]?.from ?? end,
    helpers: team.filter((id) => starts.every(({ employeeId }) => employeeId !== id)),
    testQty: dice.chance(odds.testLitres) ? litres(dice.pick([5, 10, 20])) : undefined,
    uninvoicedQty: litres(
      dice.chance(odds.uninvoiced) ? `${dice.between(1000, limitMl / 40)}e-3` : 0,
    ),
  }));
}

function tellFills(invoiceCount, stretchesByMeter, scene) {
  const { dice, odds, start, end } = scene;
  const fills = [];
  for (let left = invoiceCount; left > 0;) {
    const at = dice.between(start + 1, end - 2);
    const stretch = dice.pick(stretchesByMeter).find(({ to }) => at < to);
    const isReversed = left > 1 && dice.chance(odds.reversal);
    fills.push(tellFill({ stretch, at, isReversed }, scene));
    left -= isReversed ? 2 : 1;
  }
  return fills.sort((a, b) => a.at - b.at);
}

/** What really happens in a shift, before any record is made of it: `{ stretches, fills, tills }`. */
export function tellShift(invoiceCount, setting) {
  const { dice, odds, meters, team, start, end, branch } = setting;
  const limitMl = Number(branch.readingLimit) * 1000;
  const halfTime = Math.floor((start + end) / 2);
  const scene = {
    ...setting,
    limitMl,
    halfTime,
    mlPerFill: (limitMl * meters.length) / 2 / invoiceCount,
  };

  const priceChangesAt = dice.chance(odds.priceChange) && dice.between(start + 1, halfTime);
  const byMeter = meters.map((meter, i) => stretchesOfMeter(meter, i, priceChangesAt, scene));
  const fills = tellFills(invoiceCount, byMeter, scene);
  const stretches = byMeter.flat();
  return { stretches, fills, tills: team.map((id) => tellTill(id, { stretches, fills }, scene)) };
}
