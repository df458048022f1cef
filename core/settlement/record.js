import { decimal } from '../money.js';
import { lineIdOf, settlementIdOf } from '../records/ids.js';
import { withoutBlanks } from '../records/index.js';
import { asOfRevision } from '../records/revisions.js';
import { nameRecords, recordsBehind } from './counted.js';
import { figuresOf } from './figures.js';

/**
 * An employee's one settlement. A phone holds two only when its own was refused because another
 * client's, under an id of that client's choosing, reached the server first.
 */
export function settlementOf({ shift, settlements }, employeeId) {
  const own = settlements.filter((settlement) => settlement.employeeId === employeeId);
  if (own.length < 2) return own[0];
  return own.find(({ id }) => id !== settlementIdOf(shift.id, employeeId));
}

/** The content of the settlement that a count makes. `context` is `{ master, shift, statement }`. */
export function settlementFrom(employee, count, context) {
  const { master, shift, statement } = context;
  const { employeeId } = employee;
  const id = context.id ?? settlementIdOf(shift.id, employeeId);
  const figures = figuresOf(employee, count, { master, base: statement.base });
  return withoutBlanks({
    id,
    shiftId: shift.id,
    employeeId,
    state: 'posted',
    ...figures,
    lines: figures.lines.map((line, i) => ({ id: lineIdOf(id, i), settlementId: id, ...line })),
    counted: nameRecords(recordsBehind(employee, statement)),
  });
}

/** The count that a settlement was made from. */
export function countIn({ lines, currencies = [], slips = {}, shortageOutcome }) {
  const gaps = lines
    .filter((line) => line.gapOutcome)
    .map(({ meterId, gapOutcome, gapReason, gapQty }) => [
      meterId,
      { outcome: gapOutcome, reason: gapReason, qty: gapQty },
    ]);
  const drawers = currencies.map(({ currencyId, drawer, rate, notes }) => [
    currencyId,
    { amount: drawer, rate, notes },
  ]);
  return {
    gaps: Object.fromEntries(gaps),
    drawers: Object.fromEntries(drawers),
    slips,
    shortageOutcome,
  };
}

/** The employee's readings as they stood when a settlement counted them. */
export const readingsAsCounted = ({ counted, employeeId }, sheet) =>
  sheet.readings
    .filter(({ id }) => counted.readings[id])
    .flatMap((reading) => asOfRevision(reading, counted.readings[reading.id]) ?? [])
    .filter((reading) => reading.employeeId === employeeId);

/** Each posting of a settlement, newest first: who, when, why, and the difference that it came to. */
export function historyOf({ edits = [], postedBy, postedAt, netDifference }) {
  const history = [];
  let difference = netDifference;
  for (const { revision, by, at, reason, was } of [...edits].reverse()) {
    history.push({ revision, by, at, reason, netDifference: difference });
    difference = was.netDifference ?? difference;
  }
  return [...history, { revision: 1, by: postedBy, at: postedAt, netDifference: difference }];
}

/** The word for a difference. */
export const verdictOf = (difference) =>
  ['shortage', 'balanced', 'surplus'][decimal(difference).cmp(0) + 1];
