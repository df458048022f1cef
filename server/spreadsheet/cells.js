import { decimal, LITRE_PLACES, plain, PRICE_PLACES, RATE_PLACES } from '#core/money.js';
import { latinDigits } from '#core/numbers.js';
import { readDate } from './dates.js';
import { readNumber, readPercentage, requireUnshortened, withoutSign } from './numbers.js';
import { refuse } from './problems.js';
import { isOneOf, withoutLeadingZeros } from './words.js';

// The kinds of cell. Each writes with `csv` and `xlsx`, and reads with
// `read(cell, { stored, row, draft, notation })`. A cell that only respells `stored` leaves it.

const MOST_MONEY_PLACES = 3;

const asTextCell = (value) => ({ value, type: String, format: '@' });

const textual = (read, show = String) => ({
  read,
  csv: show,
  xlsx: (value) => asTextCell(show(value)),
});

function readText(cell) {
  if (cell instanceof Date) refuse('This is a date. Format the cell as text and type it again.');
  return String(cell)
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

const readCode = (cell) => requireUnshortened(latinDigits(readText(cell)).trim());

export const text = textual(readText);

export const code = textual((cell, { stored }) => {
  const typed = readCode(cell);
  return stored && typed === withoutLeadingZeros(stored) ? stored : typed;
});

export const currencyCode = textual((cell) => readCode(cell).toUpperCase());

export const timeZone = textual(
  (cell) =>
    Intl.supportedValuesOf('timeZone').find((zone) => isOneOf(cell, [zone])) ?? readCode(cell),
);

export const reference = (target) => ({
  ...textual((cell, { draft }) => {
    const id = readCode(cell);
    return draft.idOf(target, id) ?? refuse(`No row of the ${target} has the id "${id}".`);
  }),
  target,
});

/** Each choice is its value, then the words for it. The first word is the one that is written. */
function choice(...choices) {
  const expected = choices.map(([, word]) => word).join(', ');
  const read = (cell) =>
    choices.find(([, ...words]) => isOneOf(cell, words))?.[0] ??
    refuse(`"${cell}" is not one of: ${expected}.`);
  return textual(read, (chosen) => choices.find(([value]) => value === chosen)[1]);
}

export const yesNo = choice(
  [true, 'yes', 'y', 'true', '1', 'نعم'],
  [false, 'no', 'n', 'false', '0', 'لا'],
);

export const saleType = choice(
  ['cash', 'cash', 'نقدي', 'نقد'],
  ['credit', 'credit', 'آجل'],
  ['coupon', 'coupon', 'كوبون'],
  ['network', 'network', 'card', 'شبكة'],
);

const numeric = (readValue) => ({
  isNumber: true,
  read(cell, context) {
    const value = readValue(cell, context);
    return context.stored && decimal(value).eq(context.stored) ? context.stored : value;
  },
  csv: plain,
  xlsx: Number,
});

const baseCurrencyOf = ({ row, draft }) =>
  draft.get('currencies', draft.get('companies', row.companyId)?.baseCurrencyId);

const number = (rules) => numeric((cell, { notation }) => readNumber(cell, rules, notation));

const money = (rules) =>
  numeric((cell, context) => {
    const currency = baseCurrencyOf(context);
    const places = currency?.decimals ?? MOST_MONEY_PLACES;
    return readNumber(withoutSign(cell, currency?.code), { places, ...rules }, context.notation);
  });

export const litres = number({ places: LITRE_PLACES });
export const rate = number({ places: RATE_PLACES, positive: true });
export const count = numeric((cell, { notation }) =>
  Number(readNumber(cell, { places: 0 }, notation)),
);
export const price = money({ places: PRICE_PLACES, positive: true });
export const amount = money({});
export const signedAmount = money({ signed: true });

export const percentage = {
  ...numeric((cell, { notation }) => readPercentage(cell, notation)),
  csv: (value) => `${plain(decimal(value).times(100))}%`,
  xlsx: (value) => ({ value: Number(value), format: '0.00%' }),
};

export const date = {
  read: (cell, { notation }) => readDate(cell, notation),
  csv: String,
  xlsx: (value) => ({ value: new Date(value), format: 'yyyy-mm-dd' }),
};
