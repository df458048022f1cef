import { hash } from 'node:crypto';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { checkField, fail } from '#core/errors.js';
import { shiftIdOf, withFields } from '#core/records/index.js';
import { asOfRevision, differingFields, reconcile, sameContent } from '#core/records/revisions.js';
import { dutyToWrite, may, mayWrite, requireDuty } from '#core/roles.js';
import { requireOpenYear } from '#core/shifts/calendar.js';
import { mayPostOn } from '../journal/dates.js';
import { flagged } from './rules/flags.js';
import { RULES } from './rules/index.js';
import { closeIfSettled, mayFinishShift } from './rules/shifts.js';

const isRepeat = ({ outcome }) => outcome === 'same' || outcome === 'stale';

const digestOf = (body) => hash('sha256', JSON.stringify(body), 'base64url').slice(0, 22);

function requirePermission({ entity, sent, stored, shift, desk, user }) {
  const duty = dutyToWrite(entity, sent);
  requireDuty(user, duty, shift?.branchId);
  if (stored) requireDuty(user, duty, desk.sheet(shiftIdOf(entity, stored)).shift.branchId);
  if (!mayWrite(user, entity, sent)) fail('notOwnName');
}

/**
 * Tells a repeat without the master data, which may have changed since it was first checked.
 * A body that the server had to complete is known by its digest.
 */
function repeatOf({ entity, sent, stored, desk }) {
  const meeting = reconcile(entity, stored, sent);
  if (isRepeat(meeting)) return meeting;
  const { digests } = desk.find(sent.id);
  const index = digests.indexOf(digestOf(sent));
  if (index < 0) return undefined;
  const isLatest = index === digests.length - 1 && sent.revision === stored.revision;
  return { outcome: isLatest ? 'same' : 'stale' };
}

/** A stored invoice takes nothing but itself in another spelling, such as 23.3 for "23.30". */
function meetStoredInvoice(context) {
  const { sent, stored } = context;
  const completed = checkField({}, 'invoice', () => RULES.invoices.complete(sent, context));
  if (completed && sameContent(stored, completed)) return { outcome: 'same' };
  return fail(stored.reversesId ? 'alreadyReversed' : 'invoiceStored', { number: stored.number });
}

/** A revision that does not say what it replaced is given that history here. */
function withHistory(record, { entity, stored, stamp }) {
  if (!stored || entity === 'signOffs' || asOfRevision(record, stored.revision)) return record;
  const changed = differingFields(stored, record);
  const edit = {
    ...pick(record, 'revision', 'reason'),
    ...stamp,
    changed,
    was: pick(stored, changed),
  };
  return { ...record, edits: [...(stored.edits ?? []), edit] };
}

/** Flags are the server's, and only a supervisor's word is taken for who wrote a record. */
function withServerFields(record, { stored, user }) {
  const claimed = may(user, 'supervise') ? record.authorId : undefined;
  const authorId = stored?.authorId ?? claimed ?? user.id;
  return flagged(withFields(record, { authorId }), stored?.flags ?? []);
}

function meet(context) {
  const { entity, sent, stored } = context;
  const { fixed, complete } = RULES[entity];
  const field = stored && fixed.find((name) => sent[name] !== stored[name]);
  if (field) fail('recordMoved', { field });

  if (stored && entity === 'invoices') return meetStoredInvoice(context);
  const meeting = reconcile(entity, stored, complete(sent, context));
  return meeting.outcome === 'conflict' ? fail('editedElsewhere') : meeting;
}

/**
 * Decides on one parsed record, and puts what it changes on the desk. Gives the outcome, or
 * throws with the desk as it was. `intake` is `{ desk, master, user, stamp, creditGiven }`.
 */
export function accept(entity, sent, intake) {
  const { desk, master } = intake;
  const held = desk.find(sent.id);
  const stored = held?.entity === entity ? held.record : undefined;
  const sheet = desk.sheet(shiftIdOf(entity, sent));
  const shift = entity === 'shifts' ? sent : sheet?.shift;
  const branch = master.get('branches', shift?.branchId);
  const context = { entity, sent, stored, sheet, shift, branch, ...intake };

  requirePermission(context);
  if (held && !stored) fail('idTaken');
  if (!shift && !stored) fail('awaitingRecord', { entity: 'shifts', id: sent.shiftId });
  const meeting = (stored && repeatOf(context)) ?? meet(context);
  if (isRepeat(meeting)) return meeting.outcome;

  const period = sheet?.shift ?? meeting.record;
  if (!mayPostOn(master, period, sent.postOn)) requireOpenYear(master, period);
  const merged = withServerFields(withHistory(meeting.record, context), context);
  const [record, ...others] = RULES[entity].admit(merged, context);
  if (isEqual(record, sent)) desk.put(entity, sent);
  else desk.put(entity, record, digestOf(sent));
  for (const other of others) desk.put(entity, other);
  if (mayFinishShift(entity, sent)) closeIfSettled(shift.id, desk);
  return 'stored';
}
