import memoize from 'lodash/memoize.js';

const clockFace = memoize(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

/** The one spelling of an instant in records, so that instants compare as text. */
export const timestamp = (instant) => new Date(instant).toISOString();

/** What the branch's wall clock showed at an instant, as YYYY-MM-DDTHH:mm. */
export function wallClock(instant, timeZone) {
  const parts = clockFace(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  // Hermes counts hours from 1 to 24 on Android, and may drop the leading zero on iOS.
  return `${year}-${month}-${day}T${String(hour % 24).padStart(2, '0')}:${minute}`;
}

export const businessDate = (instant, timeZone) => wallClock(instant, timeZone).slice(0, 10);

export const DAY_MS = 24 * 60 * 60 * 1000;

export const addDays = (date, days) => timestamp(Date.parse(date) + days * DAY_MS).slice(0, 10);
