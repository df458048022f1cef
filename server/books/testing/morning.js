import assert from 'node:assert/strict';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import omitBy from 'lodash/omitBy.js';
import once from 'lodash/once.js';
import { isZero, plain, sum } from '#core/money.js';
import { postSettlement } from '#core/phone/settle.js';
import { BLANK_FORM, revisionForm } from '#core/settlement/count.js';
import { entriesOf, entryFor } from '#core/sync/entries.js';
import { closeAt, createTestPhone, openAt, pay, sell } from '#core/testing/phone.js';
import { users } from '#core/testing/station.js';
import { ingest } from '../../records/ingest.js';
import { linesOf } from '../entries.js';

/**
 * One shift as its phone sent it, in steps that each make journal entries: three `sales` (cash,
 * 46.60 on credit, dollars), the `settlement`, two `late` invoices, and the settlement's `revision`.
 */
export const morning = once(async () => {
  const phone = await createTestPhone();
  const shift = await openAt(phone);
  await sell(phone, shift, { qty: '10' });
  await sell(phone, shift, { qty: '20', methodId: 'credit', customerId: 'c1' });
  await sell(phone, shift, { amount: '50', payments: [pay('cash', '20', 'usd')] });
  await closeAt(phone, shift, '1200');
  const sales = entriesOf(phone.store.sheet(shift.id));

  const settle = (form) => postSettlement(phone, shift.id, 'e1', form);
  const drawers = (sar) => ({ sar: { amount: sar }, usd: { amount: '20' } });
  const settlement = await settle({
    ...BLANK_FORM,
    gaps: { m3: { outcome: 'meterSales' } },
    drawers: drawers('260'),
    shortageOutcome: 'charged',
  });
  const late = [];
  for (const qty of ['20', '10']) {
    late.push([entryFor('invoices', await sell(phone, shift, { qty, methodId: 'network' }))]);
  }
  const revision = await settle({
    ...revisionForm(settlement),
    drawers: drawers('270'),
    reason: 'Counted again',
  });
  return {
    sales,
    late,
    settlement: [entryFor('settlements', settlement)],
    revision: [entryFor('settlements', revision)],
  };
});

export async function send(server, ...steps) {
  for (const entries of steps) {
    const { results } = await ingest(server, users.admin, entries);
    assert.deepEqual(
      results.filter(({ code }) => code),
      [],
    );
  }
}

export async function sendMorning(server) {
  const { sales, settlement, late, revision } = await morning();
  await send(server, sales, settlement, ...late, revision);
}

export const journalOn = async (server) =>
  (await server.as('admin').get('/journal', { companyId: 'sa' })).body.entries;

/** Each account's balance, without those at zero. */
export const balancesOf = (lines) =>
  omitBy(
    mapValues(groupBy(lines, 'account'), (ofAccount) =>
      plain(sum(ofAccount, ({ amount }) => amount)),
    ),
    isZero,
  );

export const balancesOn = async (server) => balancesOf(linesOf(await journalOn(server)));
