import range from 'lodash/range.js';
import { addDays, DAY_MS } from '../time.js';

const DAYS_IN_WEEK = 7;
const DAYS_IN_MONTH = 31;
const MONTHS_IN_YEAR = 12;

/** The usual date ranges by name. In a fiscal year that has ended, they run to its last day. */
export function periodsIn({ start, end }, today) {
  const to = [start, today, end].sort()[1];
  const since = (from) => ({ from: from > start ? from : start, to });
  return {
    ...(to === today && { today: since(to) }),
    week: since(addDays(to, 1 - DAYS_IN_WEEK)),
    month: since(to.replace(/\d\d$/, '01')),
    year: { from: start, to: end },
  };
}

/** A period as at most `most` spans of equal length, each at least `leastDays` long but the last. */
export function spansOf({ from, to }, most, leastDays = 1) {
  const days = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
  const length = Math.max(leastDays, Math.ceil(days / most));
  return range(0, days, length).map((first) => ({
    from: addDays(from, first),
    to: addDays(from, Math.min(first + length, days) - 1),
  }));
}

/** A long period is asked of the server about a month at a time, so that no request times out. */
export const partsOf = (period) =>
  period.from && period.to ? spansOf(period, MONTHS_IN_YEAR, DAYS_IN_MONTH) : [{}];
