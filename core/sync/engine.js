import { fail, StationError } from '../errors.js';
import { isMasterDue, refreshMaster } from './masterData.js';
import { startOver } from './place.js';
import { pullOnce } from './pull.js';
import { createSender } from './sender.js';
import { createSessions } from './sessions.js';
import { createStatus } from './status.js';

const PULL_EVERY_MS = 5_000;
const PROBE_EVERY_MS = 15_000;

/**
 * Keeps a phone's store and the server in step, one request at a time.
 * A run works off a wish: `pull` also fetches, `atOnce` ends the backoff, and `all` sends
 * what would wait for the end of the shift.
 */
export function createSyncEngine({
  store,
  api,
  now,
  timers,
  getMode,
  getSessions,
  onUnauthorized,
}) {
  const link = { store, api, now };
  const status = createStatus();
  const sessions = createSessions(getSessions, onUnauthorized);
  const sender = createSender(link, { getMode, sessions, status });
  let unwatch, tick, nudge, wanted, currentRun, wasAway;

  const want = (wish) => (wanted = { ...wanted, ...wish });

  async function probe(wish) {
    try {
      await api.health();
    } catch (error) {
      wasAway = true;
      await sender.backOffDue(wish, error);
      throw error;
    }
    status.set({ online: true });
    sessions.tryAllAgain();
    want({ ...wish, pull: true, ...(wasAway && { atOnce: true }) });
    wasAway = false;
  }

  async function pull(session, wish) {
    if (isMasterDue(link, session.user)) await refreshMaster(link, session);
    const { entries, more } = await pullOnce(link, session, wish);
    sender.noteChanged(entries);
    want(more ? { pull: true } : {});
  }

  async function step(wish) {
    if (!status.get().online) {
      if (wish.pull || sender.hasDue(wish)) await probe(wish);
      return;
    }
    await sender.push(wish);
    const [session] = sessions.all();
    if (wish.pull && session) await sessions.use(session, () => pull(session, wish));
  }

  /** Gives the error that ended the step, unless the run can go on from it. */
  async function tryStep(wish) {
    try {
      await step(wish).catch(async (error) => {
        if (error.code !== 'serverRestored') throw error;
        await startOver(store);
        want({ ...wish, pull: true });
      });
      return undefined;
    } catch (error) {
      if (!(error instanceof StationError)) throw error;
      if (error.code === 'unreachable') status.set({ online: false });
      if (error.code === 'unauthorized') want(wish);
      return error;
    }
  }

  async function work() {
    let error;
    try {
      while (wanted) {
        const wish = wanted;
        wanted = undefined;
        const failure = await tryStep(wish);
        error = error?.code === 'unauthorized' ? (failure ?? error) : failure;
      }
      return { error };
    } finally {
      currentRun = undefined;
      status.set({ running: false, progress: undefined });
      rest(error);
    }
  }

  function run(wish) {
    want(wish);
    currentRun ??= Promise.resolve().then(work);
    return currentRun;
  }

  function rest(error) {
    if (!unwatch) return;
    const delay = error || !status.get().online ? PROBE_EVERY_MS : PULL_EVERY_MS;
    tick ??= timers.setTimeout(() => {
      tick = undefined;
      return run({ pull: true });
    }, delay);
  }

  // By a timer, so that the receipt shows before any sending begins.
  function onStoreChange() {
    nudge ??= timers.setTimeout(async () => {
      await currentRun;
      nudge = undefined;
      return unwatch && run({});
    }, 0);
  }

  const resume = (wish) => (unwatch ? run({ ...wish, pull: true }) : undefined);

  return {
    status: status.get,
    subscribe: status.subscribe,
    start() {
      unwatch ??= store.subscribe(onStoreChange);
      return resume();
    },
    /** Starts nothing more, and gives the run that is still under way. */
    stop() {
      unwatch?.();
      [tick, nudge].filter(Boolean).forEach((timer) => timers.clearTimeout(timer));
      unwatch = tick = nudge = undefined;
      return currentRun;
    },
    syncNow() {
      status.set({ running: true });
      return run({ pull: true, atOnce: true, all: true });
    },
    async refreshMaster() {
      const session = sessions.all()[0] ?? fail('unauthorized');
      try {
        await sessions.use(session, () => refreshMaster(link, session));
      } finally {
        resume();
      }
    },
    networkChanged(isConnected) {
      if (isConnected) return resume({ atOnce: true });
      return status.set({ online: false });
    },
  };
}
