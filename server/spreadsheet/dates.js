import uniq from 'lodash/uniq.js';
import moment from 'moment';
import { latinDigits } from '#core/numbers.js';
import { refuse } from './problems.js';

const TIME_OF_DAY = /[T ]\d{1,2}:\d{2}.*$/;
// Below this a year is Hijri, or a small number that Excel took for a date.
const FIRST_YEAR = 1950;

const EITHER_ORDER = [
  'YYYY M D',
  'YYYYMMDD',
  'D MMM YYYY',
  'D MMM YY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
];
const FORMATS = {
  dmy: [...EITHER_ORDER, 'D M YYYY', 'D M YY'],
  mdy: [...EITHER_ORDER, 'M D YYYY', 'M D YY'],
};

export const DATE_ORDERS = Object.keys(FORMATS);

function dateIn(order, cell) {
  const words = (cell instanceof Date ? cell.toISOString() : latinDigits(String(cell)))
    .replace(TIME_OF_DAY, '')
    .replace(/[\s,،./-]+/g, ' ')
    .replace(/\b0(?=\d\b)/g, '')
    .trim();
  return ['en', 'ar']
    .map((language) => moment.utc(words, FORMATS[order], language, true))
    .find((date) => date.year() >= FIRST_YEAR)
    ?.toISOString()
    .slice(0, 10);
}

const readingsOf = (cell, orders) =>
  uniq(orders.map((order) => dateIn(order, cell)).filter(Boolean));

/** The orders of day and month that fit every date among the cells: 31/12 rules one out. */
export function dateOrdersIn(cells) {
  const dates = cells.filter((cell) => readingsOf(cell, DATE_ORDERS).length > 0);
  return DATE_ORDERS.filter((order) => dates.every((cell) => dateIn(order, cell)));
}

export function readDate(cell, { dateOrder }) {
  const [date, other] = readingsOf(cell, dateOrder ? [dateOrder] : DATE_ORDERS);
  if (other)
    refuse(`"${cell}" can be ${date} or ${other}. Write it that way, or give --date-order.`);
  return date ?? refuse(`"${cell}" is not a Gregorian date. Write it as year-month-day.`);
}
