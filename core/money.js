import Big from 'big.js';
import { remembering } from './remember.js';

export const LITRE_PLACES = 3;
export const PRICE_PLACES = 3;
export const RATE_PLACES = 6;

// A constructor of our own, so that no other user of big.js can change its rounding.
const Decimal = Big();
Decimal.RM = Decimal.roundHalfUp;

// Reading a figure costs more than calculating with it, and prices, rates and totals recur.
const read = remembering((figure) => new Decimal(figure));

/** An exact value to calculate with. Records hold the strings that `fixed` makes. */
export const decimal = (value) => (value instanceof Decimal ? value : read(value));

export const ZERO = decimal(0);

const NOT_ZERO = /^-?[0.]*[1-9]/;
const WRITTEN_OUT = /^(?!-[0.]*$)-?(?:0|[1-9]\d*)\.\d+$/;

// Most figures come from records and have their places already, which is cheap to see.
const hasPlaces = (value, places) =>
  typeof value === 'string' && value[value.length - places - 1] === '.' && WRITTEN_OUT.test(value);

/** Rounds halves away from zero. Rounding before formatting avoids "-0.00". */
export const fixed = (value, places) =>
  hasPlaces(value, places) ? value : decimal(value).round(places).toFixed(places);

export const litres = (value) => fixed(value, LITRE_PLACES);

// The rate of a base currency, in which most is paid.
const AT_PAR = fixed(1, RATE_PLACES);

export const multiply = (a, b, places) =>
  fixed(b === AT_PAR ? a : decimal(a).times(decimal(b)), places);

/** Rounds once, at `places`, where dividing and then rounding would round twice. */
export function divide(dividend, divisor, places) {
  Decimal.DP = places;
  return fixed(decimal(dividend).div(decimal(divisor)), places);
}

export const isZero = (value) =>
  !(typeof value === 'string' && NOT_ZERO.test(value)) && decimal(value).eq(ZERO);

export function negate(value, places) {
  const text = fixed(value, places);
  if (text.startsWith('-')) return text.slice(1);
  return isZero(text) ? text : `-${text}`;
}

export function sum(items, valueOf = (item) => item) {
  let total;
  for (const item of items) {
    const value = decimal(valueOf(item));
    total = total ? total.plus(value) : value;
  }
  return total ?? ZERO;
}

export const least = (a, b) => decimal(decimal(a).lte(b) ? a : b);

export const greatest = (a, b) => decimal(decimal(a).gte(b) ? a : b);

export const minorUnit = remembering((places) => decimal(`1e-${places}`));

/** Without trailing zeros, as a person would type it. */
export const plain = (value) => decimal(value).toFixed();
