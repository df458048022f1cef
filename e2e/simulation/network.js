import assert from 'node:assert/strict';
import { setImmediate as quiet } from 'node:timers/promises';
import { TIMEOUT_MS } from '#core/sync/api.js';

const NOT_FROM_THE_SERVER = [
  { status: 200, body: '<html>Welcome to our Wi-Fi</html>' },
  { status: 200, body: { connected: true } },
  { status: 401, body: 'Sign in to the Wi-Fi' },
  { status: 408, body: '' },
  { status: 429, body: { code: 'busy' } },
  { status: 500, body: { code: 'serverError' } },
  { status: 502, body: 'Bad gateway' },
];

/**
 * A request waits here until `carry` moves it on, so that the seed alone decides the order of
 * everything, and people go on working while it is out.
 */
export function createNetwork(world) {
  const { dice, clock } = world;
  let flights = [];
  // Requests that reach the server after their phone has given up on them, or for a second time.
  const strays = [];

  async function deliver(call) {
    const reply = await world.server.request(call);
    assert.ok(reply.status < 500, `the server failed on ${call.method} ${call.path}`);
    if (call.method !== 'GET') await world.afterWrite();
    return reply;
  }

  async function complete(flight) {
    flight.answer(flight.reply ?? (await deliver(flight.call)));
  }

  const FAULTS = {
    dropRequest: (flight) => flight.timeOut(),
    dropReply: (flight) => deliver(flight.call).then(flight.timeOut),
    delayRequest: (flight) => flights.push(flight),
    delayReply: async (flight) => flights.push({ ...flight, reply: await deliver(flight.call) }),
    arriveTooLate: (flight) => strays.push(flight.call) && flight.timeOut(),
    repeat: (flight) => strays.push(flight.call) && complete(flight),
    intercept: (flight) => flight.answer(dice.pick(NOT_FROM_THE_SERVER)),
    replaceReply: (flight) => deliver(flight.call).then(() => FAULTS.intercept(flight)),
  };

  /** Moves every waiting request on, each meeting a fault at the given odds. */
  async function carry(faultOdds) {
    await quiet();
    const waiting = flights;
    flights = [];
    while (waiting.length > 0) {
      const [flight] = waiting.splice(dice.between(0, waiting.length - 1), 1);
      if (flight.isCutOff() || clock.now() - flight.leftMs > TIMEOUT_MS) flight.timeOut();
      else if (dice.chance(faultOdds)) await dice.pick(Object.values(FAULTS))(flight);
      else await complete(flight);
      await quiet();
    }
    if (strays.length > 0 && dice.chance(0.1)) {
      await deliver(strays.splice(dice.between(0, strays.length - 1), 1)[0]);
    }
  }

  return {
    carry,
    /** A phone's `request`. */
    line: (isCutOff) => (call) =>
      new Promise((answer, reject) => {
        const timeOut = () => reject(new Error('No response'));
        flights.push({ call, answer, timeOut, isCutOff, leftMs: clock.now() });
      }),
    async drain() {
      while (strays.length > 0) await deliver(strays.pop());
      do await carry(0);
      while (flights.length > 0);
    },
  };
}
