import { reasonFor } from '#core/errors.js';
import { timestamp } from '#core/time.js';
import { readTogether } from '../db/commit.js';
import { journalOf } from './journal.js';
import { progressOf, setAsideEntries } from './outbox.js';

const MAX_REFUSED_SHOWN = 50;

const explained = ({ code, params = {} }) => ({ code, params, reason: reasonFor(code, params) });

async function countOf(query) {
  const { count } = await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst();
  return count;
}

/** `{ waiting, refused }`: how many entries have not left, and the oldest of those set aside. */
export const outboxStatus = (db, filters) =>
  readTogether(db, async (trx) => {
    const { companyId, branchIds } = filters;
    const fresh = journalOf(trx, filters).where('position', '>', await progressOf(trx, companyId));
    const setAside = setAsideEntries(trx, companyId).$if(branchIds, (query) =>
      query.where('branchId', 'in', branchIds),
    );
    const oldest = await setAside
      .select(['reference', 'date', 'description', 'problem'])
      .orderBy('booksSetAside.position')
      .limit(MAX_REFUSED_SHOWN)
      .execute();
    return {
      waiting: (await countOf(fresh)) + (await countOf(setAside)),
      refused: oldest.map(({ problem, ...entry }) => ({
        ...entry,
        ...explained(JSON.parse(problem)),
      })),
    };
  });

/** What may be shown of a link. Its settings stay out. */
export function linkStatus({ system = null, outage, masterProblem, refreshedAtMs } = {}) {
  const problem = outage ?? masterProblem;
  return {
    system,
    refreshedAt: refreshedAtMs ? timestamp(refreshedAtMs) : null,
    lastError: problem ? explained(problem) : null,
  };
}
