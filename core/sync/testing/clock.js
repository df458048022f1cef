import minBy from 'lodash/minBy.js';
import { MORNING_MS } from '../../testing/station.js';

/** Time that passes only by `pass(ms)`, which fires the timers that fall due and waits for each. */
export function createClock(startMs = MORNING_MS) {
  const pending = new Set();
  let nowMs = startMs;

  const timers = {
    setTimeout(fire, delayMs) {
      const timer = { fire, dueMs: nowMs + delayMs };
      pending.add(timer);
      return timer;
    },
    clearTimeout: (timer) => pending.delete(timer),
  };

  async function pass(ms = 0) {
    const endMs = nowMs + ms;
    for (;;) {
      const timer = minBy([...pending], 'dueMs');
      if (!(timer?.dueMs <= endMs)) break;
      pending.delete(timer);
      nowMs = Math.max(nowMs, timer.dueMs);
      await timer.fire();
    }
    nowMs = Math.max(nowMs, endMs);
  }

  return {
    now: () => nowMs,
    timers,
    pass,
    /** Time that passes while the app sleeps: no timer fires until the next `pass`. */
    skip: (ms) => (nowMs += ms),
  };
}
