import { checkField } from '#core/errors.js';
import { uuid } from '#core/records/fields.js';
import { withoutBlanks } from '#core/records/index.js';
import { mayEnterBranch } from '#core/roles.js';
import { insertAll, lastPosition, recordIn, replacing, whereAmong } from './table.js';

export const REFUSALS_PER_BRANCH = 1000;
const MAX_COPY_LENGTH = 32_000;

// Filed under one of the sender's own branches, so that nobody can crowd out another's.
function branchOf(body, { desk, master, user }) {
  const named = desk.sheet(body.shiftId)?.shift.branchId ?? body.branchId;
  const isOwn = master.get('branches', named) && mayEnterBranch(user, named);
  return isOwn ? named : (user.allowedBranchIds[0] ?? '');
}

/** Undefined for a body that is too long or too deeply nested to keep. */
function copyOf(body) {
  const copy = checkField({}, 'record', () => withoutBlanks(body));
  return copy && JSON.stringify(copy).length <= MAX_COPY_LENGTH ? copy : undefined;
}

function rowOf({ entity, body, result }, intake) {
  const { id, outcome, code, reason, params } = result;
  const { by: sentBy, at: refusedAt } = intake.stamp;
  const branchId = branchOf(body, intake);
  const record = copyOf(body);
  const refusal = {
    id,
    entity,
    branchId,
    outcome,
    code,
    reason,
    params,
    sentBy,
    refusedAt,
    record,
  };
  return { id: id.toLowerCase(), branchId, body: JSON.stringify(refusal) };
}

function dropOldest(trx, branchId) {
  const firstDropped = trx
    .selectFrom('refusals')
    .select('position')
    .where('branchId', '=', branchId)
    .orderBy('position', 'desc')
    .limit(1)
    .offset(REFUSALS_PER_BRANCH);
  return trx
    .deleteFrom('refusals')
    .where('branchId', '=', branchId)
    .where('position', '<=', firstDropped)
    .execute();
}

/** Keeps the latest refused copy of each record for managers, until some copy of it is stored. */
export async function noteRefusals(trx, sends, intake) {
  const refused = new Map();
  const storedIds = [];
  for (const send of sends) {
    const { id, outcome } = send.result;
    if (outcome === 'stored') {
      refused.delete(id);
      storedIds.push(id);
    } else if (['refused', 'conflict'].includes(outcome) && uuid.safeParse(id).success) {
      refused.set(id.toLowerCase(), rowOf(send, intake));
    }
  }

  const last = await lastPosition(trx, 'refusals');
  if (last > 0) await whereAmong(trx.deleteFrom('refusals'), 'id', storedIds);
  const rows = [...refused.values()];
  await insertAll(trx, 'refusals', rows, {
    rowOf: (row, index) => ({ position: last + 1 + index, ...row }),
    finish: replacing(['id', 'branchId'], ['position', 'body']),
  });
  for (const branchId of new Set(rows.map((row) => row.branchId))) await dropOldest(trx, branchId);
}

/** A page of refusals, newest first. No `branchIds` means all. */
export async function listRefusals(db, { branchIds, after, limit }) {
  if (branchIds?.length === 0) return { items: [], next: null };
  const rows = await db
    .selectFrom('refusals')
    .select(['position', 'body'])
    .$if(Boolean(branchIds), (all) => all.where('branchId', 'in', branchIds))
    .$if(Boolean(after), (all) => all.where('position', '<', after))
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  const page = rows.slice(0, limit);
  return {
    items: page.map(recordIn),
    next: rows.length > limit ? String(page.at(-1).position) : null,
  };
}
