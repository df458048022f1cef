import { users } from '#core/testing/station.js';
import { startMemoryServer } from '../../server/testing/server.js';
import { watchForSetbacks } from './checks.js';

const MINUTE_MS = 60_000;

function setCutOff(world, phone, isCutOff) {
  phone.isCutOff = isCutOff;
  // Wi-Fi that leads nowhere gives the phone no sign.
  if (world.dice.chance(0.5)) world.watch(phone.engine.networkChanged(!isCutOff));
}

/** What befalls a phone or the server. The network's own faults are in network.js. */
export const FAULTS = {
  loseNetwork: (world, phone) => setCutOff(world, phone, true),
  regainNetwork: (world, phone) => setCutOff(world, phone, false),
  cutPower: (_, phone) => phone.disk.powerCut(),
  cutPowerInAWrite: ({ dice }, phone) => phone.disk.cutPowerAfter(dice.between(0, 12)),
  fillDisk: ({ dice }, phone) =>
    phone.disk.fill(dice.pick([undefined, { files: true }, { flushed: true }])),
  jumpClock({ dice }, phone) {
    phone.clockErrorMs = dice.pick([0, 5, -5, 180, -180, 1500, -1500]) * MINUTE_MS;
  },
  switchUser: ({ dice }, phone) =>
    phone.signIn(users[dice.pick(['cashier', 'cashier2', 'supervisor', 'supervisor2'])]),
  expireTokens: ({ server }) => server.db.deleteFrom('tokens').execute(),
  async backUpOrRestoreServer(world) {
    const { backups, dice, clock } = world;
    if (backups.length === 0 || dice.chance(0.3)) return void backups.push(world.server.copy());
    await world.server.close();
    world.server = await startMemoryServer({ now: clock.now, from: dice.pick(backups) });
    world.afterWrite = watchForSetbacks(world.server);
  },
};
