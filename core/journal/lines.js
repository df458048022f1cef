import { decimal, fixed, isZero, plain } from '../money.js';

// A line is `{ job, amount }`: the account by its job, and an amount in the base currency, debits
// above zero. It may name an `employeeId`, `customerId` or `productId`. Cash names its
// `currencyId`, with the `currencyAmount` in it, and sales give their litres as `qty`, signed
// like the amount.

const DIMENSIONS = ['job', 'employeeId', 'customerId', 'productId', 'currencyId'];
const MEASURES = ['amount', 'currencyAmount', 'qty'];

const measuresIn = (line) => MEASURES.filter((measure) => line[measure] !== undefined);
const placesOf = (text) => text.split('.')[1]?.length ?? 0;

// Each measure keeps the places that it came with, which are its currency's.
function mapMeasures(line, valueOf) {
  const mapped = { ...line };
  for (const measure of measuresIn(line)) {
    const value = valueOf(decimal(line[measure]), measure);
    mapped[measure] = fixed(value, Math.max(placesOf(line[measure]), placesOf(plain(value))));
  }
  return mapped;
}

export const reversed = (line) => mapMeasures(line, (value) => value.neg());

const ofOneAccount = (a, b) => DIMENSIONS.every((dimension) => a[dimension] === b[dimension]);

const movesAnything = (line) => MEASURES.some((measure) => !isZero(line[measure] ?? 0));

/** Adds up the lines of each account, and leaves out those that come to nothing. */
export function mergeLines(lines) {
  const merged = [];
  for (const line of lines) {
    const index = merged.findIndex((other) => ofOneAccount(other, line));
    if (index < 0) merged.push(line);
    else merged[index] = mapMeasures(line, (value, name) => value.plus(merged[index][name]));
  }
  return merged.filter(movesAnything);
}

/** The entry that brings what is `posted` for a source to what is `due`. Empty if they agree. */
export const linesToPost = (due, posted) => mergeLines([...due, ...posted.map(reversed)]);
