import { setTimeout as sleep } from 'node:timers/promises';
import isEqual from 'lodash/isEqual.js';
import { fail, StationError } from '#core/errors.js';
import { commit } from '../db/commit.js';
import { deliverNext } from './deliver.js';
import { changeLink, linkOf, listLinks } from './links.js';
import { dueEntries, retryAtOnce, rewindTo } from './outbox.js';
import { refreshFromBooks } from './refresh.js';
import { SYSTEMS } from './systems.js';
import { takeTurn } from './turns.js';

const LOOK_EVERY_MS = 1000;
const REFRESH_EVERY_MS = 60_000;
const PAUSE_AFTER_OUTAGE_MS = 15_000;

const isStale = (link, nowMs) =>
  !link.refreshedAtMs || Math.abs(nowMs - link.refreshedAtMs) >= REFRESH_EVERY_MS;

async function noteOutage(db, link, outage) {
  if (!isEqual(outage, link.outage))
    await commit(db, (trx) => changeLink(trx, link.companyId, { outage }));
}

/** Runs `task` on a company's books and notes whether they answered. False if it is another's turn. */
function workOn({ db, now, systems = SYSTEMS, signal }, link, task) {
  return takeTurn(db, link.companyId, async () => {
    try {
      await task({ db, now, link, books: systems[link.system](link.settings, signal) });
      await noteOutage(db, link, null);
    } catch (error) {
      const { code, params } =
        error instanceof StationError ? error : new StationError('serverError');
      if (!signal?.aborted) await noteOutage(db, link, { code, params });
      throw error;
    }
  });
}

/**
 * Sends all that waits, refused entries too, and takes the master data.
 * `recheck` goes through everything since the link was made, for books that have lost entries.
 */
export async function catchUp(server, companyId, { recheck = false } = {}) {
  const link = (await linkOf(server.db, companyId)) ?? fail('booksNotLinked');
  async function task(work) {
    await commit(work.db, (trx) => retryAtOnce(trx, companyId));
    if (recheck) await commit(work.db, (trx) => rewindTo(trx, companyId, link.startsAfter));
    while (await deliverNext(work));
    await refreshFromBooks(work);
  }
  while (!(await workOn(server, link, task))) await sleep(LOOK_EVERY_MS);
}

async function keepUp(server, link) {
  const { db, now } = server;
  const due = await dueEntries(db, link.companyId, now(), 1);
  if (due.length === 0 && !isStale(link, now())) return;
  const isStillLinked = async () =>
    isEqual((await linkOf(db, link.companyId))?.settings, link.settings);
  await workOn(server, link, async (work) => {
    while ((await deliverNext(work)) && !isStale(link, now()) && (await isStillLinked()));
    if (isStale(link, now())) await refreshFromBooks(work);
  });
}

/** Keeps every linked company's books up to date, each at its own pace, until it is stopped. */
export function startBooksLink({ log, ...server }) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = new Map();
  const pause = (ms) => sleep(ms, undefined, { signal }).catch(() => {});

  async function report(error, companyId) {
    if (signal.aborted) return;
    if (error instanceof StationError) log.warn({ companyId }, error.message);
    else log.error(error);
    await pause(PAUSE_AFTER_OUTAGE_MS);
  }

  function launch(link) {
    const { companyId } = link;
    if (running.has(companyId)) return;
    const run = keepUp({ ...server, signal }, link).catch((error) => report(error, companyId));
    running.set(
      companyId,
      run.finally(() => running.delete(companyId)),
    );
  }

  async function watch() {
    while (!signal.aborted) {
      await listLinks(server.db).then((links) => links.forEach(launch), report);
      await pause(LOOK_EVERY_MS);
    }
    await Promise.all(running.values());
  }

  const ended = watch();
  return {
    stop() {
      stopping.abort();
      return ended;
    },
  };
}
