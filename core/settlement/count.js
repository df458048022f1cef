import isEmpty from 'lodash/isEmpty.js';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { checkField, fail } from '../errors.js';
import { plain } from '../money.js';
import { isBlank, parseNumber } from '../numbers.js';
import { isRunning } from '../shifts/meters.js';
import { parseReason } from '../text.js';
import { figuresOf, openGaps } from './figures.js';
import { hasUninvoicedLitres } from './meterSales.js';
import { valueOfNotes } from './notes.js';
import { countIn } from './record.js';

// A form is a count as it is typed. Its `baseRevision` is that of the settlement which it
// revises, for a `reason`, or 0. A drawer keeps both `amount` and `notes`, and `isByNotes` chooses.

export const BLANK_FORM = { baseRevision: 0, gaps: {}, drawers: {}, slips: {} };

/** The form that revises a settlement. `spell` writes its numbers in the user's digits. */
export function revisionForm(settlement, spell = String) {
  const { drawers, slips, ...count } = countIn(settlement);
  const spellAll = (numbers) => mapValues(numbers, (number) => spell(String(number)));
  return {
    ...count,
    baseRevision: settlement.revision,
    slips: spellAll(slips),
    drawers: mapValues(drawers, ({ amount, rate, notes }) => ({
      amount: spell(amount),
      rate,
      notes: spellAll(notes),
      isByNotes: Boolean(notes),
    })),
  };
}

/** Whether a form began from the settlement that is posted now, or from none where none is. */
export const isFormFor = (form, posted) => form?.baseRevision === (posted?.revision ?? 0);

// A reason explains the gap that it was given for, not whatever that gap becomes later.
const isAccepted = (gap, line) => gap?.outcome === 'accepted' && gap.qty === line.gapQty;

export const withGap = (form, { meterId, gapQty }, gap) => ({
  ...form,
  gaps: { ...form.gaps, [meterId]: { ...gap, qty: gapQty } },
});

/** The one tap: all uninvoiced litres that have no other explanation become meter sales. */
export const withMeterSales = (form, employee) =>
  employee.lines
    .filter((line) => hasUninvoicedLitres(line) && !isAccepted(form.gaps[line.meterId], line))
    .reduce((next, line) => withGap(next, line, { outcome: 'meterSales' }), form);

function readGaps(employee, form, problems) {
  const gaps = {};
  for (const line of employee.lines) {
    const gap = form.gaps[line.meterId];
    if (gap?.outcome === 'meterSales') gaps[line.meterId] = gap;
    if (!isAccepted(gap, line)) continue;
    const reason = checkField(problems, `gaps.${line.meterId}`, () => parseReason(gap.reason));
    gaps[line.meterId] = { outcome: 'accepted', reason };
  }
  return gaps;
}

function parsePieces(text) {
  const pieces = isBlank(text) ? 0 : Number(parseNumber(text, { places: 2 }));
  return Number.isInteger(pieces) ? pieces : fail('wholePieces');
}

function readDrawer(typed, { id, decimals }, problems) {
  const field = `drawers.${id}`;
  const pieces = mapValues(typed.isByNotes ? typed.notes : {}, (text, value) =>
    checkField(problems, `${field}.${value}`, () => parsePieces(text)),
  );
  if (Object.values(pieces).includes(undefined)) return undefined;
  const notes = pickBy(pieces);
  const text = typed.isByNotes ? plain(valueOfNotes(notes)) : typed.amount;
  const amount = checkField(problems, field, () => parseNumber(text, { places: decimals }));
  return amount && { amount, rate: typed.rate, notes: isEmpty(notes) ? undefined : notes };
}

const isUncounted = (typed = {}) =>
  typed.isByNotes ? Object.values(typed.notes ?? {}).every(isBlank) : isBlank(typed.amount);

function readDrawers(employee, form, master, problems) {
  for (const { currencyId } of employee.currencies) {
    if (!isUncounted(form.drawers[currencyId])) continue;
    const { code } = master.need('currencies', currencyId);
    problems[`drawers.${currencyId}`] = { code: 'cashNotCounted', params: { code } };
  }
  const drawers = Object.entries(form.drawers)
    .filter(([, typed]) => !isUncounted(typed))
    .map(([id, typed]) => [id, readDrawer(typed, master.need('currencies', id), problems)]);
  return Object.fromEntries(drawers.filter(([, drawer]) => drawer));
}

function readSlips(form, { decimals }, problems) {
  const slips = {};
  for (const [kind, text] of Object.entries(form.slips)) {
    if (isBlank(text)) continue;
    slips[kind] = checkField(problems, `slips.${kind}`, () =>
      parseNumber(text, { places: decimals }),
    );
  }
  return slips;
}

/**
 * Works out a settlement as far as it is typed: `{ count, figures, isCounted, problems }`.
 * `isCounted` says that every amount could be read, so the difference means something.
 */
export function reviewCount(employee, form, context) {
  const gapProblems = {};
  const amountProblems = {};
  const count = {
    gaps: readGaps(employee, form, gapProblems),
    slips: readSlips(form, context.base, amountProblems),
    drawers: readDrawers(employee, form, context.master, amountProblems),
    shortageOutcome: form.shortageOutcome,
  };
  const figures = figuresOf(employee, count, context);
  for (const { meterId, gapQty } of openGaps(employee, figures)) {
    gapProblems[`gaps.${meterId}`] = { code: 'gapUnexplained', params: { qty: plain(gapQty) } };
  }

  const problems = {};
  if (employee.readings.some(isRunning)) problems.readings = { code: 'metersRunning', params: {} };
  Object.assign(problems, gapProblems, amountProblems);
  if (form.baseRevision > 0) checkField(problems, 'reason', () => parseReason(form.reason));
  return { count, figures, isCounted: Object.keys(amountProblems).length === 0, problems };
}
