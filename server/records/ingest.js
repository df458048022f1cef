import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';
import { StationError } from '#core/errors.js';
import { uuid } from '#core/records/fields.js';
import { parseWith, SCHEMAS, shiftIdOf } from '#core/records/index.js';
import { mayEnterBranch } from '#core/roles.js';
import { timestamp } from '#core/time.js';
import { commit } from '../db/commit.js';
import { postChanges } from '../journal/post.js';
import { currentMaster } from '../master/current.js';
import { putMasterRows } from '../master/rows.js';
import { accept } from './accept.js';
import { openDesk, saveDesk } from './desk.js';
import { metersMovedOn } from './meters.js';
import { noteRefusals } from './refusals.js';

const WAITS = ['awaitingRecord', 'earlierShiftOpen', 'serverError'];
const CONFLICTS = ['editedElsewhere', 'recordMoved', 'invoiceStored', 'alreadyReversed'];

const compiledSchema = memoize((entity) => z.compile(SCHEMAS[entity]));

/** What `work` gives, or its `error`. A fault of ours holds up that one record, not its batch. */
function attempt(log, work) {
  try {
    return work();
  } catch (error) {
    if (error instanceof StationError) return { error };
    log.error(error);
    return { error: new StationError('serverError') };
  }
}

function parse({ entity, record: body }, log) {
  const { record, error } = attempt(log, () => ({
    record: parseWith(compiledSchema(entity), body),
  }));
  const shiftId = record ? shiftIdOf(entity, record) : uuid.safeParse(body?.shiftId).data;
  return { entity, body, id: (record ?? body)?.id, shiftId, record, error };
}

/** The order that they came in, but each shift's readings oldest first, as corrections carry. */
function inWorkingOrder(sends) {
  const isReading = ({ entity, record }) => entity === 'readings' && record;
  const readings = groupBy(sortBy(sends.filter(isReading), 'record.recordedAt'), 'shiftId');
  return sends.map((send) => (isReading(send) ? readings[send.shiftId].shift() : send));
}

function refusalOf({ code, message: reason, params }, { entity, id }, { desk, user }) {
  const held = desk.find(id);
  const isVisible =
    held?.entity === entity &&
    mayEnterBranch(user, desk.sheet(shiftIdOf(entity, held.record)).shift.branchId);
  const refusal = { id, outcome: WAITS.includes(code) ? 'wait' : 'refused', code, reason, params };
  if (!isVisible) return refusal;
  return {
    ...refusal,
    ...(CONFLICTS.includes(code) && { outcome: 'conflict' }),
    theirs: held.record,
  };
}

function resultOf(send, intake, { vet, log, cursor }) {
  const { entity, id, record: sent } = send;
  const decide = () => {
    vet?.(entity, sent);
    return { outcome: accept(entity, sent, intake) };
  };
  const { outcome, error } = send.error ? send : attempt(log, decide);
  if (error) return refusalOf(error, send, intake);
  const { record } = intake.desk.find(id);
  const result = { id, outcome, revision: record.revision, cursor };
  return isEqual(record, sent) ? result : { ...result, record };
}

/**
 * The one way in for records, alone or in a batch. In one transaction it checks and stores
 * `[{ entity, record }]` and posts them to the journal. Each gets its own result, and sees those
 * before it. `vet` may refuse a record before any rule does.
 */
export async function ingest({ db, now, vet, log = console }, user, entries) {
  const sends = entries.map((entry) => parse(entry, log));
  return commit(db, async (trx, { seq, cursor }) => {
    const master = await currentMaster(trx);
    const desk = await openDesk(trx, master, sends);
    const stamp = { by: user.username, at: timestamp(now()) };
    const intake = { desk, master, user, stamp, creditGiven: new Map() };
    for (const send of inWorkingOrder(sends))
      send.result = resultOf(send, intake, { vet, log, cursor });

    await saveDesk(trx, desk);
    await postChanges(trx, seq, { desk, master });
    await putMasterRows(trx, seq, 'meters', metersMovedOn(desk, master));
    await noteRefusals(trx, sends, intake);
    return { cursor, results: sends.map(({ result }) => result) };
  });
}
