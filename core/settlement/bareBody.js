import groupBy from 'lodash/groupBy.js';
import { decimal, fixed, LITRE_PLACES, sum } from '../money.js';
import { SALE_TYPES } from '../records/fields.js';
import { figuresOf } from './figures.js';
import { invoicedSlips } from './meterSales.js';
import { totalOf, totalsOf } from './totals.js';

// A bare body is a settlement from another client: three cash figures and its lines,
// with no count and no list of what it counted.

const CASH_FIGURES = ['expectedCash', 'countedCash', 'difference'];

const lineFor = (lines, meterId) => lines.find((line) => line.meterId === meterId);
const takingsOf = (line) => sum(SALE_TYPES, (kind) => line[kind]);

/** The body's lines, one for each meter. */
const claimedLines = (body, { decimals }) =>
  Object.entries(groupBy(body.lines, 'meterId')).map(([meterId, lines]) => ({
    meterId,
    qty: totalOf(lines, 'qty', LITRE_PLACES),
    ...totalsOf(lines, SALE_TYPES, decimals),
  }));

/** The count that a bare body implies. A line that took more than its invoices sold its gap. */
export function impliedCount(body, employee, context) {
  const { base } = context;
  const invoicedOn = ({ meterId }) => lineFor(employee.lines, meterId);
  const sold = claimedLines(body, base).filter(
    (line) => invoicedOn(line) && takingsOf(line).gt(takingsOf(invoicedOn(line))),
  );
  const gaps = {};
  for (const { meterId, flagged } of employee.lines) {
    if (lineFor(sold, meterId)) gaps[meterId] = { outcome: 'meterSales' };
    else if (flagged)
      gaps[meterId] = { outcome: 'accepted', reason: lineFor(body.lines, meterId)?.gapReason };
  }

  const slips = {};
  for (const [kind, invoiced] of Object.entries(invoicedSlips(employee))) {
    const share = sum(sold, (line) => decimal(line[kind]).minus(invoicedOn(line)[kind]));
    if (share.gt(0)) slips[kind] = share.plus(invoiced);
  }

  // It gives one sum for all currencies, so the whole difference falls on the base currency.
  const { currencies, expectedCash } = figuresOf(employee, { gaps, slips }, context);
  const difference = decimal(fixed(body.countedCash, base.decimals)).minus(expectedCash);
  const drawers = currencies.map(({ currencyId, due }) => [
    currencyId,
    { amount: currencyId === base.id ? difference.plus(due) : due },
  ]);
  const { shortageOutcome } = body;
  return { gaps, slips, drawers: Object.fromEntries(drawers), shortageOutcome };
}

function* comparisons(body, settlement, base) {
  const money = (value = 0) => fixed(value, base.decimals);
  const claimed = claimedLines(body, base);
  const own = claimed.map(({ meterId }) => lineFor(settlement.lines, meterId));
  for (const [i, line] of claimed.entries()) {
    const of = (field) => `${field} of meter ${line.meterId}`;
    yield [of('qty'), line.qty, fixed(own[i]?.qty ?? 0, LITRE_PLACES)];
    // Slips name no meter, so the client may have dealt them out among meter sales another way.
    const fixedKinds = own[i]?.gapOutcome === 'meterSales' ? ['credit'] : SALE_TYPES;
    for (const kind of fixedKinds) yield [of(kind), line[kind], money(own[i]?.[kind])];
    yield [of('total'), money(takingsOf(line)), money(own[i] && takingsOf(own[i]))];
  }
  for (const kind of SALE_TYPES) {
    const total = (lines) => money(sum(lines, (line) => line?.[kind] ?? 0));
    yield [`${kind} total`, total(claimed), total(own)];
  }
  for (const field of CASH_FIGURES) yield [field, money(body[field]), settlement[field]];
}

/** The first figure in which a bare body differs from a settlement: `{ field, given, expected }`. */
export function wrongClaim(body, settlement, base) {
  for (const [field, given, expected] of comparisons(body, settlement, base)) {
    if (given !== expected) return { field, given, expected };
  }
  return undefined;
}
