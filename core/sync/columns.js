import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';

// Like values side by side compress far better than rows do.

const plain = { pack: (values) => values, unpack: (values) => values };

const uuids = {
  pack: (ids) => ids.join('').replaceAll('-', ''),
  unpack: (hex, count) =>
    Array.from({ length: count }, (_, index) => {
      const digits = (from, to) => hex.slice(index * 32 + from, index * 32 + to);
      return [digits(0, 8), digits(8, 12), digits(12, 16), digits(16, 20), digits(20, 32)].join(
        '-',
      );
    }),
};

const steps = {
  pack: (numbers) => numbers.map((number, index) => number - (numbers[index - 1] ?? 0)),
  unpack(differences) {
    let number = 0;
    return differences.map((difference) => (number += Number(difference)));
  },
};

const dictionary = {
  pack(values) {
    const places = new Map();
    const distinct = [];
    const picks = values.map((value) => {
      const key = JSON.stringify(value);
      if (!places.has(key)) places.set(key, distinct.push(value) - 1);
      return places.get(key);
    });
    return { distinct, picks };
  },
  unpack: ({ distinct, picks }) => picks.map((pick) => distinct[pick]),
};

const COLUMNS = {
  setting: dictionary,
  tenders: dictionary,
  tendered: plain,
  typed: plain,
  counter: steps,
  time: steps,
  id: uuids,
};

export const packRows = (rows) =>
  mapValues(COLUMNS, ({ pack }, name) => pack(rows.map((row) => row[name])));

export function unpackRows(packed, count) {
  const rows = Array.from({ length: count }, () => ({}));
  for (const [name, { unpack }] of Object.entries(COLUMNS)) {
    const column = unpack(packed[name], count);
    rows.forEach((row, index) => (row[name] = column[index]));
  }
  return rows;
}

/** How many characters the dictionaries stand for, once every row has its own copy. */
export const repeatedLength = ({ setting, tenders }) =>
  sumBy([setting, tenders], ({ distinct, picks }) => {
    const lengths = distinct.map((value) => JSON.stringify(value).length);
    return sumBy(picks, (pick) => lengths[pick]);
  });
