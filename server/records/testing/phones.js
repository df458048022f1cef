import { postSettlement } from '#core/phone/settle.js';
import { ENTITIES } from '#core/records/index.js';
import { BLANK_FORM, revisionForm, withMeterSales } from '#core/settlement/count.js';
import { settlementOf } from '#core/settlement/record.js';
import { employeeIn, statementOf } from '#core/settlement/statement.js';
import { entriesOf } from '#core/sync/entries.js';
import { master } from '#core/testing/station.js';

/** Sends a phone's copy of a shift, record by record, and gives the replies that were not 200. */
export async function push(station, phone, shift, entities = ENTITIES) {
  const replies = [];
  for (const { entity, record } of entriesOf(await phone.store.loadSheet(shift.id))) {
    if (entities.includes(entity))
      replies.push(await station.send(entity, record, phone.user.username));
  }
  return replies.filter((reply) => !reply.startsWith('200'));
}

/** Gives one phone another's copy of a shift, without the server. */
export async function copyShift(from, to, shift) {
  const entries = entriesOf(await from.store.loadSheet(shift.id));
  await to.store.commit((tx) => entries.forEach(({ entity, record }) => tx.put(entity, record)));
}

/** Settles employee `e1`, or revises that, with all uninvoiced litres as meter sales. */
export async function settle(phone, shift, amount) {
  const sheet = await phone.store.loadSheet(shift.id);
  const posted = settlementOf(sheet, 'e1');
  const form = posted ? { ...revisionForm(posted), reason: 'recounted' } : BLANK_FORM;
  const counted = { ...form, drawers: { sar: { amount } } };
  const employee = employeeIn(statementOf(sheet, master), 'e1');
  return postSettlement(phone, shift.id, 'e1', withMeterSales(counted, employee));
}
