import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import { fail } from '#core/errors.js';
import { decimal } from '#core/money.js';
import { withoutBlanks } from '#core/records/index.js';
import { oneLine, sidesOf, sourceOf } from '../entries.js';
import { trytonDate, trytonDecimal } from './client.js';

const MOVE = 'account.move';
const ANY_UUID = '________-____-____-____-____________';
const LINE_FIELDS = [
  'description',
  'debit',
  'credit',
  'account.code',
  'party.code',
  'second_currency.code',
  'amount_second_currency',
].map((field) => `lines.${field}`);

// Tryton's searches leave out what is inactive, and a leaver's last shift must still be posted.
const ACTIVE_OR_NOT = ['active', 'in', [true, false]];

// A move's number is its entry's reference, and a line's description starts with its job.
const ofSources = ({ company }, sources) => [
  ['company', '=', company],
  ['OR', ...sources.map((source) => ['number', 'like', `${source}%`])],
];

const entryFrom = (move) => ({
  reference: move.number,
  lines: move['lines.'].map((line) =>
    withoutBlanks({
      job: line.description.split(':')[0],
      account: line['account.'].code,
      party: line['party.']?.code,
      amount: decimal(line.debit).minus(line.credit).toFixed(),
      currency: line['second_currency.']?.code,
      currencyAmount: line.amount_second_currency,
    }),
  ),
});

export async function postedFor(tryton, sources) {
  const domain = [...ofSources(tryton, sources), ['state', '=', 'posted']];
  const moves = await tryton.find(MOVE, domain, ['number', ...LINE_FIELDS]);
  return mapValues(
    groupBy(moves, ({ number }) => sourceOf(number)),
    (ofSource) => ofSource.map(entryFrom),
  );
}

async function idsByCode(tryton, model, codes, condition, errorCode) {
  const wanted = [...new Set(codes.filter(Boolean))];
  const domain = [['code', 'in', wanted], condition];
  const rows = keyBy(wanted.length > 0 ? await tryton.find(model, domain, ['code']) : [], 'code');
  return (code) => rows[code]?.id ?? fail(errorCode, { code });
}

async function lookUpIds(tryton, entries) {
  const codes = (field) => entries.flatMap(({ lines }) => lines.map((line) => line[field]));
  const ours = ['company', '=', tryton.company];
  const usable = [ours, ['type', '!=', null]];
  const open = [ours, ['type', '=', 'standard'], ['state', '=', 'open']];
  const [account, party, currency, periods] = await Promise.all([
    idsByCode(tryton, 'account.account', codes('account'), usable, 'booksLackAccount'),
    idsByCode(tryton, 'party.party', codes('party'), ACTIVE_OR_NOT, 'booksLackParty'),
    idsByCode(tryton, 'currency.currency', codes('currency'), ACTIVE_OR_NOT, 'booksLackCurrency'),
    tryton.find('account.period', open, ['start_date', 'end_date']),
  ]);
  const period = (date) =>
    periods.find((one) => one.start_date <= date && date <= one.end_date)?.id ??
    fail('booksLackPeriod', { date });
  return { account, party, currency, period };
}

// Tryton wants both amounts of a line on one side. A revision at a new rate can oppose them.
const onOneSide = (line) =>
  line.currency && decimal(line.amount).times(line.currencyAmount).lt(0)
    ? [
        { ...line, currencyAmount: '0' },
        { ...line, amount: '0' },
      ]
    : [line];

const moveLineFor = (line, idOf) => ({
  account: idOf.account(line.account),
  party: line.party && idOf.party(line.party),
  description: line.label ? `${line.job}: ${oneLine(line.label)}` : line.job,
  ...mapValues(sidesOf(line), trytonDecimal),
  ...(line.currency && {
    second_currency: idOf.currency(line.currency),
    amount_second_currency: trytonDecimal(line.currencyAmount),
  }),
});

const moveFor = ({ company, journal }, entry, idOf) => ({
  company,
  journal,
  number: entry.reference,
  description: oneLine(entry.description),
  date: trytonDate(entry.date),
  period: idOf.period(entry.date),
  lines: [['create', entry.lines.flatMap(onOneSide).map((line) => moveLineFor(line, idOf))]],
});

/** Without this right, every failed attempt would leave its drafts behind. */
export async function requireRightToDelete({ call }) {
  const rights = await call('ir.model.access', 'get_access', [MOVE]);
  if (!rights[MOVE].delete) fail('booksLackRight');
}

// A draft that cannot be deleted now is never posted, and goes with a later post.
const discard = (tryton, ids) => tryton.call(MOVE, 'delete', ids).catch(() => {});

/** Deletes the other drafts of these sources, and gives the ids of drafts left for any others. */
async function outlastRivals(tryton, additions, ownIds) {
  const sources = additions.map(({ source }) => source);
  const anyDraft = [
    ...ofSources(tryton, [ANY_UUID]),
    ['journal', '=', tryton.journal],
    ['state', '=', 'draft'],
  ];
  const domain = [
    ['id', 'not in', ownIds],
    ['OR', ofSources(tryton, sources), anyDraft],
  ];
  const moves = await tryton.find(MOVE, domain, ['number', 'state']);
  const kindOf = ({ number, state }) => (sources.includes(sourceOf(number)) ? state : 'stray');
  const idsOf = (kind) => moves.filter((move) => kindOf(move) === kind).map(({ id }) => id);

  if (idsOf('posted').length !== sumBy(additions, 'after')) fail('booksChanged');
  if (idsOf('draft').length > 0) await tryton.call(MOVE, 'delete', idsOf('draft'));
  return idsOf('stray');
}

/**
 * Tryton takes the same number twice, so the condition is kept with drafts. Each sender creates
 * its own, then looks, and deletes all others before it posts. Of two senders at least one sees the
 * other, and Tryton neither posts a deleted move nor deletes a posted one. A draft left by a crash
 * is just another rival.
 */
export async function post(tryton, additions) {
  const entries = additions.flatMap((addition) => addition.entries);
  const [idOf] = await Promise.all([lookUpIds(tryton, entries), requireRightToDelete(tryton)]);
  const drafts = entries.map((entry) => moveFor(tryton, entry, idOf));
  const ids = await tryton.call(MOVE, 'create', drafts);
  try {
    const strayIds = await outlastRivals(tryton, additions, ids);
    await tryton.call(MOVE, 'post', ids);
    if (strayIds.length > 0) await discard(tryton, strayIds);
  } catch (error) {
    await discard(tryton, ids);
    throw error;
  }
}
