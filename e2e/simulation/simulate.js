import noop from 'lodash/noop.js';
import { StationError } from '#core/errors.js';
import { may } from '#core/roles.js';
import { createDice } from '#core/sample/dice.js';
import { createClock } from '#core/sync/testing/clock.js';
import { master, users } from '#core/testing/station.js';
import { startMemoryServer } from '../../server/testing/server.js';
import { checkOutcome, watchForSetbacks } from './checks.js';
import { FAULTS } from './faults.js';
import { createNetwork } from './network.js';
import { createPhone } from './phone.js';
import { fixOne, windDown } from './repairs.js';
import { ANYONE, SUPERVISOR } from './staff.js';

const STEPS = 80;
const HOLDERS = [users.supervisor, users.supervisor2, users.cashier, users.cashier2];
const ACTS = { ...ANYONE, ...SUPERVISOR, ...FAULTS, fixOne };

const often = (name, times) => Array(times).fill(name);
const BY_CASHIER = [...often('sell', 6), ...Object.keys(ANYONE)];
const BY_SUPERVISOR = [
  ...BY_CASHIER,
  ...Object.keys(SUPERVISOR),
  ...often('close', 2),
  ...often('settle', 2),
  ...often('fixOne', 4),
];

async function createWorld(seed, log) {
  const clock = createClock();
  const meters = master.list('meters').map(({ id, lastReading }) => [id, lastReading]);
  const world = {
    clock,
    dice: createDice(seed),
    server: await startMemoryServer({ now: clock.now }),
    backups: [],
    phones: [],
    meters: Object.fromEntries(meters),
    receipts: new Map(),
    crashes: [],
    watch: (run) => void run?.catch((error) => world.crashes.push(error)),
    /** Gives whether the act went through. The app may refuse one, but never fail otherwise. */
    async attempt(phone, name, act) {
      const who = `${phone.code} ${phone.user.username} ${name}`;
      try {
        await act();
        log(who);
        return true;
      } catch (error) {
        if (!(error instanceof StationError)) throw error;
        log(`${who}: ${error.code}`);
        return false;
      }
    },
  };
  world.afterWrite = watchForSetbacks(world.server);
  world.network = createNetwork(world);
  for (const [index, user] of HOLDERS.entries()) {
    world.phones.push(await createPhone(world, { code: `D0${index + 1}`, user }));
  }
  return world;
}

async function step(world, roughness) {
  const { dice, clock, network, phones } = world;
  const phone = dice.pick(phones);
  const work = may(phone.user, 'supervise') ? BY_SUPERVISOR : BY_CASHIER;
  const name = dice.pick(dice.chance(roughness) ? Object.keys(FAULTS) : work);
  if (dice.chance(0.5)) phone.disk.free();
  if (!phone.isCutOff && phone.sessions[0]?.user !== phone.user) await phone.signIn(phone.user);
  await world.attempt(phone, name, () => ACTS[name](world, phone));

  clock.skip(dice.chance(0.1) ? dice.between(20_000, 4 * 3_600_000) : dice.between(100, 1000));
  await clock.pass();
  await network.carry(roughness);
  for (const each of phones) await each.keepRunning();
}

/**
 * Runs four phones and a server through some days of work and faults, all decided by the seed.
 * Throws if a guarantee broke, and else gives the server's sheets.
 */
export async function simulate(seed, log = noop) {
  const world = await createWorld(seed, log);
  try {
    const roughness = world.dice.pick([0.1, 0.2, 0.35]);
    for (let count = 0; count < STEPS; count += 1) await step(world, roughness);
    await windDown(world);
    if (world.crashes.length > 0) throw world.crashes[0];
    return await checkOutcome(world);
  } finally {
    await world.server.close();
  }
}
