import { setImmediate } from 'node:timers/promises';

/**
 * Starts one request for each turn of the event loop, oldest first. Node accepts one connection a
 * turn, and SQLite never yields, so otherwise busy phones would keep new ones from connecting.
 */
export function takeTurns(app) {
  let turn = Promise.resolve();
  app.addHook('preHandler', () => (turn = turn.then(() => setImmediate())));
}
