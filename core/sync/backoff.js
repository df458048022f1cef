import { timestamp } from '../time.js';

const FIRST_DELAY_MS = 30_000;
const LONGEST_DELAY_MS = 30 * 60_000;

const delayAfter = (attempts) => Math.min(FIRST_DELAY_MS * 2 ** (attempts - 1), LONGEST_DELAY_MS);

/** A queue item after one more try that did not settle it. */
export function backedOff(item, { code, params = {} }, now) {
  const attempts = item.attempts + 1;
  const nextTryAt = timestamp(now + delayAfter(attempts));
  return { ...item, attempts, nextTryAt, lastError: { code, params } };
}

export function isBackingOff({ attempts, nextTryAt }, now) {
  const left = Date.parse(nextTryAt) - now;
  // More time left than the whole delay means that the clock was set back.
  return left > 0 && left <= delayAfter(attempts);
}
