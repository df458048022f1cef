import mapValues from 'lodash/mapValues.js';
import { moveCash } from '../../phone/cash.js';
import { masterOf } from '../../phone/phone.js';
import { addTestLitres } from '../../phone/readings.js';
import { postSettlement, stateOnPhone } from '../../phone/settle.js';
import { closeAt, openAt, pay, runningIn, sell } from '../../testing/phone.js';
import { BLANK_FORM, revisionForm, withMeterSales } from '../count.js';
import { employeeIn, statementOf } from '../statement.js';
import { standingOf } from '../status.js';

/** What a phone knows of one employee in a shift: the statement, and where they stand. */
export async function viewOf(phone, shift, employeeId = 'e1') {
  const sheet = await phone.store.loadSheet(shift.id);
  const statement = statementOf(sheet, masterOf(phone.store));
  const employee = employeeIn(statement, employeeId);
  const standing = standingOf(employee, { sheet, statement });
  const state = stateOnPhone(phone.store, sheet, employeeId, standing.state);
  return { sheet, statement, employee, ...standing, state };
}

/** A form with drawers typed as `{ sar: '186.40' }`. */
export const formWith = (drawers, form = BLANK_FORM) => ({
  ...form,
  drawers: { ...form.drawers, ...mapValues(drawers, (amount) => ({ amount })) },
});

/** Takes the gaps as meter sales and posts. It revises a settlement that is already posted. */
export async function settle(phone, shift, typed) {
  const { employeeId = 'e1', network, coupon, reason, shortageOutcome, ...drawers } = typed;
  const { employee, settlement } = await viewOf(phone, shift, employeeId);
  const form = withMeterSales(settlement ? revisionForm(settlement) : BLANK_FORM, employee);
  return postSettlement(phone, shift.id, employeeId, {
    ...formWith(drawers, form),
    slips: { network: network ?? form.slips.network, coupon: coupon ?? form.slips.coupon },
    shortageOutcome: shortageOutcome ?? form.shortageOutcome,
    reason,
  });
}

export const move = (phone, shift, kind, amount, currencyId = 'sar') =>
  moveCash(phone, shift.id, {
    id: phone.newId(),
    employeeId: 'e1',
    kind,
    amount,
    currencyId,
    note: kind,
  });

/** A shift from 1000 to `closing` with these sales, ready to be settled. */
export async function workShift(phone, closing, sales = []) {
  const shift = await openAt(phone);
  for (const sale of sales) await sell(phone, shift, sale);
  return closeAt(phone, shift, closing);
}

/** A morning with a bit of everything. Counted as `MORNING_COUNT`, it is 7.50 short. */
export async function workWholeMorning(phone) {
  const shift = await openAt(phone, '100000');
  await move(phone, shift, 'float', '200');
  await addTestLitres(phone, shift.id, { readingId: runningIn(phone, shift)[0].id, qty: '20' });
  await sell(phone, shift, { amount: '50', payments: [pay('cash', '20', 'usd')] });
  await sell(phone, shift, { amount: '100' });
  await sell(phone, shift, { qty: '200', methodId: 'credit', customerId: 'c1' });
  await sell(phone, shift, { qty: '30', payments: [pay('coupon', '100', 'sar', 'C-1')] });
  await move(phone, shift, 'drop', '2000');
  await move(phone, shift, 'expense', '30');
  return closeAt(phone, shift, '102000');
}

export const MORNING_COUNT = { sar: '1000', usd: '20', network: '1165' };
