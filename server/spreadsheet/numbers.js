import memoize from 'lodash/memoize.js';
import { decimal, plain } from '#core/money.js';
import { latinDigits, parseNumber } from '#core/numbers.js';
import { refuse } from './problems.js';

const EXCEL_DIGITS = 15;
const PERCENT_SIGN = /[%٪]/;
const NEGATIVE_IN_ACCOUNTS = /^\((.*)\)$|^(.+)-$/;
const THOUSAND_OR_FRACTION = /^[-+−]?[1-9]\d{0,2}([.,])\d{3}$/;

const SHOWS_MARK = {
  '.': /^[\d,]*\.\d+$|,\d{3},\d{3}$/,
  ',': /^[\d.]*,\d+$|\.\d{3}\.\d{3}$/,
};

/** The decimal marks that cells show beyond doubt: 2,33 and 1.000.000 show a comma, 1,250 none. */
export function decimalMarksIn(cells) {
  const telling = cells
    .filter((cell) => typeof cell === 'string')
    .map((cell) => /\d[\d.,]*\d/.exec(latinDigits(cell).replace(/[\s'’]/g, ''))?.[0] ?? '')
    .filter((digits) => !THOUSAND_OR_FRACTION.test(digits));
  return Object.keys(SHOWS_MARK).filter((mark) =>
    telling.some((digits) => SHOWS_MARK[mark].test(digits)),
  );
}

/** Settles 1.250 and 1,250 by how the rest of the sheet is written. */
function unambiguous(text, places, { decimalMark, mayGroupWithDots }) {
  const [, mark] = THOUSAND_OR_FRACTION.exec(text) ?? [];
  if (!mark) return text;
  const [whole, fraction] = [text.replace(mark, ''), text.replace(mark, '.')];
  if (decimalMark) return mark === decimalMark ? fraction : whole;
  if (mark === ',' && places < 3) return whole;
  if (mark === '.' && places >= 3 && !mayGroupWithDots) return fraction;
  return refuse(
    `"${text}" can be ${whole} or a number with decimals. Say which with --decimal-mark.`,
  );
}

/** Excel writes a long number to CSV as it shows it, so a VAT number comes as 3.10122E+14. */
export function requireUnshortened(text) {
  if (/^-?\d([.,]\d+)?E[-+]\d+$/i.test(text)) {
    refuse(`"${text}" may have lost digits. Format the cell as text and type it in full.`);
  }
  return text;
}

export function readNumber(cell, rules, notation) {
  // A formula's result carries binary noise past the digits that Excel shows.
  if (typeof cell === 'number') return parseNumber(plain(cell.toPrecision(EXCEL_DIGITS)), rules);
  if (cell instanceof Date)
    refuse('This is a date. Format the cell as a number and type it again.');
  const text = latinDigits(String(cell))
    .trim()
    .replace(NEGATIVE_IN_ACCOUNTS, (_, bracketed, trailed) => `-${(bracketed ?? trailed).trim()}`);
  return parseNumber(unambiguous(requireUnshortened(text), rules.places, notation), rules);
}

const signsOf = memoize((currency) => {
  const signIn = (locale) =>
    new Intl.NumberFormat(locale, { style: 'currency', currency })
      .formatToParts(0)
      .find(({ type }) => type === 'currency').value;
  const arabic = latinDigits(signIn('ar'));
  return [currency, arabic, arabic.replace(/\.$/, ''), signIn('en')];
});

/** A cell without the sign of its own currency. Another currency's stays, and is refused. */
export const withoutSign = (cell, currencyCode) =>
  typeof cell === 'string' && currencyCode
    ? signsOf(currencyCode)
        .reduce((text, sign) => text.replace(sign, ''), cell)
        .replace(/^-\s+/, '-')
    : cell;

/** 15%, 15 and 0.15 are the same rate, since no tax is 100% or more. */
export function readPercentage(cell, notation) {
  const hasSign = PERCENT_SIGN.test(cell);
  const value = decimal(
    readNumber(hasSign ? cell.replace(PERCENT_SIGN, '') : cell, { places: 6 }, notation),
  );
  return plain(hasSign || value.gte(1) ? value.times('0.01') : value);
}
