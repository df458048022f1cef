import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import { DAY_MS } from '#core/time.js';
import { commit, currentCursor, isKnownCursor, readTogether } from '../db/commit.js';
import { currentMaster } from '../master/current.js';
import { outgoing } from './entries.js';
import { entriesWhere } from './journal.js';
import { correctionFor, missingEntries } from './missing.js';
import { advanceTo, dueEntries, release, setAside } from './outbox.js';
import { isRefusal } from './systems.js';

const ENTRIES_PER_CALL = 25;

// Books that know more than a restored server are right, if the phones send it again in this time.
const WAIT_FOR_PHONES_MS = DAY_MS;

/** For each record of the due entries, `{ source, after, entries }`. No entries means to wait. */
async function planAdditions({ db, link, books, now }, due) {
  const dueBySource = groupBy(due, 'source');
  const sources = Object.keys(dueBySource);
  const inBooks = await books.postedFor(sources);
  const shiftId = due.map((entry) => entry.shiftId);
  const stored = groupBy(await entriesWhere(db, { shiftId, source: sources }), 'source');
  const master = await currentMaster(db);

  return Object.entries(dueBySource).map(([source, waiting]) => {
    const posted = inBooks[source] ?? [];
    // What left before this link was made may have gone to other books.
    const belongs = ({ position, reference }) =>
      position > link.startsAfter ||
      waiting.some((entry) => entry.position === position) ||
      posted.some((entry) => entry.reference === reference);
    const ours = stored[source].filter(belongs).map((entry) => outgoing(entry, master));
    const overdue = waiting.some(({ sinceMs }) => now() - sinceMs >= WAIT_FOR_PHONES_MS);
    const entries =
      missingEntries(ours, posted) ?? (overdue ? [correctionFor(ours, posted)] : undefined);
    return { source, after: posted.length, entries };
  });
}

/** Posts together, or one by one to find what is refused. Gives `[source, error]` for those. */
async function postAll(books, additions) {
  try {
    if (additions.length > 0) await books.post(additions);
    return [];
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (additions.length === 1) return [[additions[0].source, error]];
    const refusals = [];
    for (const addition of additions) refusals.push(...(await postAll(books, [addition])));
    return refusals;
  }
}

/**
 * Sends the next due entries, and says whether there were any. The books are asked first what they
 * hold, so it does not matter what a crash, a restore or another process did to the outbox.
 */
export async function deliverNext(work) {
  const { db, books, now } = work;
  const { companyId } = work.link;
  const [due, cursor] = await readTogether(db, async (trx) => [
    await dueEntries(trx, companyId, now(), ENTRIES_PER_CALL),
    await currentCursor(trx),
  ]);
  if (due.length === 0) return false;

  const [additions, ahead] = partition(await planAdditions(work, due), 'entries');
  const toPost = additions.filter(({ entries }) => entries.length > 0);
  const problems = new Map(await postAll(books, toPost));
  for (const { source } of ahead) problems.set(source, { code: 'booksAhead' });
  await commit(db, async (trx) => {
    // If the database was restored meanwhile, these positions will be other entries'.
    if (!(await isKnownCursor(trx, cursor))) return;
    for (const entry of due) {
      const problem = problems.get(entry.source);
      if (problem) await setAside(trx, { ...entry, companyId }, problem, now());
      else await release(trx, entry.position);
    }
    await advanceTo(trx, companyId, due.at(-1).position);
  });
  return true;
}
