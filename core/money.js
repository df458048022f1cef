import Big from 'big.js';

export const LITRE_PLACES = 3;
export const PRICE_PLACES = 3;
export const RATE_PLACES = 6;

// A constructor of our own, so that no other user of big.js can change its rounding.
const Decimal = Big();
Decimal.RM = Decimal.roundHalfUp;

/** An exact value to calculate with. Records hold the strings that `fixed` makes. */
export const decimal = (value) => (value instanceof Decimal ? value : new Decimal(value));

export const ZERO = decimal(0);

const WRITTEN_OUT = /^(?!-[0.]*$)-?(?:0|[1-9]\d*)\.\d+$/;

// Most figures come from records and have their places already, which is cheap to see.
const hasPlaces = (value, places) =>
  typeof value === 'string' && value[value.length - places - 1] === '.' && WRITTEN_OUT.test(value);

/** Rounds halves away from zero. Rounding before formatting avoids "-0.00". */
export const fixed = (value, places) =>
  hasPlaces(value, places) ? value : decimal(value).round(places).toFixed(places);

export const litres = (value) => fixed(value, LITRE_PLACES);

export const multiply = (a, b, places) => fixed(decimal(a).times(b), places);

/** Rounds once, at `places`, where dividing and then rounding would round twice. */
export function divide(dividend, divisor, places) {
  Decimal.DP = places;
  return fixed(new Decimal(dividend).div(divisor), places);
}

export const negate = (value, places) => fixed(decimal(value).neg(), places);

export function sum(items, valueOf = (item) => item) {
  let total = ZERO;
  for (const item of items) total = total.plus(valueOf(item));
  return total;
}

export const least = (a, b) => decimal(decimal(a).lte(b) ? a : b);

export const greatest = (a, b) => decimal(decimal(a).gte(b) ? a : b);

export const isZero = (value) => decimal(value).eq(ZERO);

export const minorUnit = (places) => decimal(`1e-${places}`);

/** Without trailing zeros, as a person would type it. */
export const plain = (value) => decimal(value).toFixed();
