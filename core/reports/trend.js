import chunk from 'lodash/chunk.js';
import keyBy from 'lodash/keyBy.js';
import maxBy from 'lodash/maxBy.js';
import times from 'lodash/times.js';
import { sum } from '../money.js';
import { addDays, DAY_MS } from '../time.js';
import { periodText } from './cells.js';

const MAX_BARS = 31;

const heightOf = ({ total }) => Math.max(0, total.toNumber());

/**
 * Rows of days as bars, each given as its share of the highest. A day with no sales keeps its
 * place, and a long period has several days a bar.
 */
export function trendOf(rows, { base, locale }) {
  if (rows.length < 2) return undefined;
  const [first, last] = [rows[0].date, rows.at(-1).date];
  const days = times((Date.parse(last) - Date.parse(first)) / DAY_MS + 1, (n) => addDays(first, n));
  const byDate = keyBy(rows, 'date');
  const bars = chunk(days, Math.ceil(days.length / MAX_BARS)).map((dates) => ({
    dates,
    total: sum(dates, (date) => byDate[date]?.total ?? 0),
  }));
  const top = maxBy(bars, heightOf);
  return {
    shares: bars.map((bar) => heightOf(bar) && heightOf(bar) / heightOf(top)),
    highest: locale.t('reports.highest', {
      value: locale.money(top.total, base),
      label: periodText(top.dates[0], top.dates.at(-1), locale),
    }),
    first: locale.date(first),
    last: locale.date(last),
  };
}
