import { namesOf } from '../master.js';
import { latinDigits } from '../numbers.js';
import { numberParts } from '../records/ids.js';

const VOWELS_AND_STRETCH = /[\u064B-\u0652\u0640]/g;
const PLAIN_LETTERS = { أ: 'ا', إ: 'ا', آ: 'ا', ة: 'ه', ى: 'ي' };

/** Text without the differences that people do not type: case, kind of digits, hamza and vowels. */
const plainly = (text) =>
  latinDigits(text)
    .toLowerCase()
    .replace(VOWELS_AND_STRETCH, '')
    .replace(/[أإآةى]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();

/** The test of whether a master row has `typed` in one of its names. */
export function namedLike(typed) {
  const text = plainly(typed);
  return (row) => Object.values(namesOf(row)).some((name) => plainly(name).includes(text));
}

/** A search for an invoice's whole number, its counter alone, or a part of its customer's name. */
export function createSearch(typed, master) {
  const customerIds = new Set(
    master.tables.customers?.filter(namedLike(typed)).map(({ id }) => id),
  );
  const wanted = numberParts(plainly(typed));
  const isInSpan = ([prefix, first, last]) =>
    [prefix, ''].includes(wanted.prefix) && first <= wanted.counter && wanted.counter <= last;

  function hasNumber({ number }) {
    const { prefix, counter } = numberParts(number);
    return isInSpan([prefix, counter, counter]);
  }

  return {
    finds: (invoice) =>
      customerIds.has(invoice.customerId) || (Boolean(invoice.number) && hasNumber(invoice)),
    mayFindIn: (digest) =>
      digest.customerIds.some((id) => customerIds.has(id)) || digest.counters.some(isInSpan),
  };
}
