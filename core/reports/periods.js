import { addDays } from '../time.js';

const DAYS_IN_WEEK = 7;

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
