import maxBy from 'lodash/maxBy.js';
import { sum } from '../money.js';
import { periodText } from './cells.js';
import { spansOf } from './periods.js';

const MAX_BARS = 31;

const heightOf = ({ total }) => Math.max(0, total.toNumber());

/**
 * Rows of days as bars, each given as its share of the highest. A day with no sales keeps its
 * place, and a long period has several days a bar.
 */
export function trendOf(rows, { base, locale }) {
  if (rows.length < 2) return undefined;
  const [first, last] = [rows[0].date, rows.at(-1).date];
  const bars = spansOf({ from: first, to: last }, MAX_BARS).map(({ from, to }) => {
    const days = rows.filter(({ date }) => from <= date && date <= to);
    return { from, to, total: sum(days, ({ total }) => total) };
  });
  const top = maxBy(bars, heightOf);
  return {
    shares: bars.map((bar) => heightOf(bar) && heightOf(bar) / heightOf(top)),
    highest: locale.t('reports.highest', {
      value: locale.money(top.total, base),
      label: periodText(top.from, top.to, locale),
    }),
    first: locale.date(first),
    last: locale.date(last),
  };
}
