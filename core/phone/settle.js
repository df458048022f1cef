import mapKeys from 'lodash/mapKeys.js';
import omit from 'lodash/omit.js';
import { fail, failOnProblems } from '../errors.js';
import { settlementIdOf } from '../records/ids.js';
import { withoutBlanks } from '../records/index.js';
import { sameContent } from '../records/revisions.js';
import { isFormFor, reviewCount } from '../settlement/count.js';
import { settlementFrom, settlementOf } from '../settlement/record.js';
import { employeeIn, statementOf } from '../settlement/statement.js';
import { isReadyToClose } from '../settlement/status.js';
import { parseReason } from '../text.js';
import { newRecord, putAndQueue, revisedRecord, timeOn } from './phone.js';
import { workOnShift } from './shiftWork.js';

// Half-done counts are a value of the store and no record, so they neither sync nor conflict.
const COUNTS = 'counts';

/** Keeps `forms` by employee id. An undefined form drops the one that was kept. */
export function setCounts(store, tx, shiftId, forms) {
  const changed = mapKeys(forms, (_, employeeId) => settlementIdOf(shiftId, employeeId));
  tx.set(COUNTS, withoutBlanks({ ...store.value(COUNTS), ...changed }));
}

/** The form of a half-done count, unless a settlement from another phone has overtaken it. */
export function keptCount(store, sheet, employeeId) {
  const form = store.value(COUNTS)?.[settlementIdOf(sheet.shift.id, employeeId)];
  return isFormFor(form, settlementOf(sheet, employeeId)) ? form : undefined;
}

/** An employee's standing on this phone, where one `notStarted` may be `counting`. */
export const stateOnPhone = (store, sheet, employeeId, state) =>
  state === 'notStarted' && keptCount(store, sheet, employeeId) ? 'counting' : state;

export const keepCount = (phone, shiftId, employeeId, form) =>
  workOnShift(phone, { shiftId, duty: 'supervise' }, ({ tx }) =>
    setCounts(phone.store, tx, shiftId, { [employeeId]: form }),
  );

function nextRecord(phone, posted, content, form) {
  if (!posted) {
    return newRecord(phone, { ...content, postedAt: timeOn(phone), postedBy: phone.user.username });
  }
  const changes = { shortageOutcome: undefined, reason: undefined, ...content };
  return revisedRecord(phone, omit(posted, 'printedCount'), changes, parseReason(form.reason));
}

/**
 * Posts a count, or with a `revisionForm` and its `reason`, revises the posted one.
 * The shift is `closed` with its last settlement.
 */
export const postSettlement = (phone, shiftId, employeeId, form) =>
  workOnShift(phone, { shiftId, duty: 'supervise' }, (work) => {
    const { tx, sheet, shift, master } = work;
    const statement = statementOf(sheet, master);
    const employee = employeeIn(statement, employeeId) ?? fail('notInShift');
    const { count, problems } = reviewCount(employee, form, { master, base: statement.base });
    failOnProblems(problems);

    const posted = settlementOf(sheet, employeeId);
    const content = settlementFrom(employee, count, { id: posted?.id, master, shift, statement });
    const isUnchanged = posted && sameContent(posted, content, ['reason']);
    if (!isFormFor(form, posted)) {
      // A second tap finds its own work done.
      return isUnchanged ? posted : fail('settledMeanwhile');
    }
    if (isUnchanged) fail('noChange');

    setCounts(phone.store, tx, shiftId, { [employeeId]: undefined });
    const record = putAndQueue(phone, tx, 'settlements', nextRecord(phone, posted, content, form));
    if (isReadyToClose({ ...sheet, settlements: [...sheet.settlements, record] })) {
      putAndQueue(phone, tx, 'shifts', { ...shift, state: 'closed' });
    }
    return record;
  });
