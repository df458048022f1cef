import { openStore } from '#core/store/store.js';
import { createApi } from '#core/sync/api.js';
import { createSyncEngine } from '#core/sync/engine.js';
import { createDisk } from '#core/testing/disk.js';
import { createTestPhone } from '#core/testing/phone.js';

/** The real store and engine, on a disk and a network that the simulation controls. */
export async function createPhone(world, { code, user }) {
  const { dice, clock, network } = world;
  const disk = createDisk({ seed: dice.between(1, 1e9), now: clock.now });
  const mode = dice.pick(['perInvoice', 'endOfShift']);
  const phone = { code, clockErrorMs: 0, isCutOff: false, sessions: [] };
  const now = () => clock.now() + phone.clockErrorMs;
  Object.assign(phone, await createTestPhone({ code, now, disk }), { newId: dice.uuid });
  let powerCuts;

  // A run ends only when the network moves on, so nothing may wait for it.
  const setTimeout = (fire, ms) => clock.timers.setTimeout(() => world.watch(fire()), ms);

  phone.signIn = async (next) => {
    const session = { user: next, token: await world.server.tokenFor(next.username) };
    phone.user = next;
    phone.sessions = [session, ...phone.sessions.filter((held) => held.user !== next)];
  };

  /** Starts the app, at first and after each power cut. */
  phone.keepRunning = async () => {
    if (powerCuts === disk.powerCuts) return;
    powerCuts = disk.powerCuts;
    phone.engine?.stop();
    disk.free();
    phone.store = await openStore({ files: disk.files, flushed: disk.flushed, now });
    const life = powerCuts;
    phone.engine = createSyncEngine({
      store: phone.store,
      api: createApi(network.line(() => phone.isCutOff || life !== disk.powerCuts)),
      now,
      timers: { ...clock.timers, setTimeout },
      getMode: () => mode,
      getSessions: () => phone.sessions,
      onUnauthorized(expired) {
        phone.sessions = phone.sessions.filter((held) => held.user !== expired);
      },
    });
    world.watch(phone.engine.start());
  };

  await phone.signIn(user);
  await phone.keepRunning();
  return phone;
}
