// What a story really came to, in BigInt and with none of core's arithmetic,
// so that a mistake there cannot hide behind the same mistake here.

const UNIT = 10n ** 12n;

/** Odds at which nearly every shift has a bit of everything. */
export const EVENTFUL_ODDS = {
  priceChange: 0.4,
  handover: 0.5,
  testLitres: 0.4,
  uninvoiced: 0.7,
  helpingOut: 0.2,
  cardKeyedAsCash: 0.05,
  reversal: 0.1,
  expense: 0.5,
  looseCoupons: 0.5,
  shortage: 0.5,
  surplus: 0.5,
};

function exact(text) {
  const [whole, fraction = ''] = text.split('.');
  return BigInt(whole + fraction.padEnd(12, '0'));
}

function rounded(dividend, divisor, places) {
  const step = UNIT / 10n ** BigInt(places);
  return ((2n * dividend + divisor * step) / (2n * divisor * step)) * step;
}

function spelled(value, places) {
  const digits = String(value < 0n ? -value : value).padStart(13, '0');
  const text = `${digits.slice(0, -12)}.${digits.slice(-12, places - 12)}`.replace(/\.$/, '');
  return value < 0n ? `-${text}` : text;
}

const grossFactor = ({ taxRate, priceInclTax }) => (priceInclTax ? UNIT : UNIT + exact(taxRate));

function costOf(qty, tariff, places) {
  const value = rounded(qty * exact(tariff.unitPrice), UNIT, places);
  return rounded(value * grossFactor(tariff), UNIT, places);
}

function pumpedFor({ enteredAs, figures, stretch: { tariff } }, places) {
  const [qty, total] = [exact(figures.qty), exact(figures.total)];
  if (enteredAs === 'qty') return { qty, total: costOf(qty, tariff, places) };
  return {
    total,
    qty: rounded(total * UNIT * UNIT, exact(tariff.unitPrice) * grossFactor(tariff), 3),
  };
}

function tally({ stretches, fills }, till, places) {
  const sums = { pumped: 0n, cash: 0n, credit: 0n, coupon: 0n, network: 0n };
  for (const fill of fills.filter(({ isReversed }) => !isReversed)) {
    const { qty, total } = pumpedFor(fill, places);
    if (fill.stretch.employeeId === till.employeeId) sums.pumped += qty;
    if (fill.sellerId !== till.employeeId) continue;
    const [first, second] = fill.lines;
    const part = second ? exact(first.amount) : total;
    sums[fill.wasReallyCard ? 'network' : first.kind] += part;
    if (second) sums[second.kind] += total - part;
  }
  for (const { employeeId, uninvoicedQty, testQty = '0', tariff } of stretches) {
    if (employeeId !== till.employeeId) continue;
    sums.pumped += exact(uninvoicedQty) + exact(testQty);
    sums.cash += costOf(exact(uninvoicedQty), tariff, places);
  }
  sums.network += exact(till.uninvoicedCard);
  sums.coupon += exact(till.uninvoicedCoupons);
  sums.cash -= exact(till.uninvoicedCard) + exact(till.uninvoicedCoupons);
  return sums;
}

/** What an employee really `pumped`, `took` by each sale type, and came out over or short by. */
export function truthOf(story, employeeId, places) {
  const till = story.tills.find((one) => one.employeeId === employeeId);
  const { pumped, ...took } = tally(story, till, places);
  return {
    pumped: spelled(pumped, 3),
    took: Object.fromEntries(
      Object.entries(took).map(([kind, sum]) => [kind, spelled(sum, places)]),
    ),
    netDifference: spelled(-exact(till.pocketed), places),
  };
}
