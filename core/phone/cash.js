import { checkField, fail, failOnProblems } from '../errors.js';
import { parseNumber } from '../numbers.js';
import { checkCompanyRow, checkEmployee } from '../shifts/checks.js';
import { parseNote, parseReason, requireReason } from '../text.js';
import { newRecord, putAndQueue, revisedRecord, timeOn } from './phone.js';
import { findIn, workOnShift } from './shiftWork.js';

/** Records a float, a safe drop or an expense. The form's `id` makes a second tap harmless. */
export const moveCash = (phone, shiftId, form) =>
  workOnShift(phone, { shiftId, duty: 'supervise' }, (work) => {
    const earlier = work.sheet.movements.find(({ id }) => id === form.id);
    if (earlier) return earlier;

    const currency = checkCompanyRow('currencies', form.currencyId, work);
    const readNote = form.kind === 'expense' ? parseReason : parseNote;
    const problems = {};
    const typed = {
      employeeId: checkField(problems, 'employeeId', () =>
        checkEmployee(form.employeeId ?? fail('required'), work),
      ),
      amount: checkField(problems, 'amount', () =>
        parseNumber(form.amount, { places: currency.decimals, positive: true }),
      ),
      note: checkField(problems, 'note', () => readNote(form.note)),
    };
    failOnProblems(problems);
    const movement = newRecord(phone, {
      id: form.id,
      shiftId,
      kind: form.kind,
      currencyId: currency.id,
      rate: currency.rate,
      ...typed,
      state: 'saved',
      createdAt: timeOn(phone),
    });
    return putAndQueue(phone, work.tx, 'movements', movement);
  });

export const voidMovement = (phone, shiftId, { movementId, reason }) =>
  workOnShift(phone, { shiftId, duty: 'supervise' }, ({ tx, sheet }) => {
    const movement = findIn(sheet.movements, movementId);
    if (movement.state === 'voided') return movement;
    const voided = revisedRecord(phone, movement, { state: 'voided' }, requireReason(reason));
    return putAndQueue(phone, tx, 'movements', voided);
  });
