import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { voidMovement } from '../phone/cash.js';
import { reverseInvoice, voidInvoice } from '../phone/corrections.js';
import { correctReading } from '../phone/readings.js';
import { closeAt, createTestPhone, handOverAt, openAt, sell } from '../testing/phone.js';
import { awaitedPhones } from './status.js';
import { move, settle, viewOf, workShift } from './testing/counts.js';

const reason = 'A mistake';
let phone;
let shift;
let ids;
beforeEach(async () => {
  phone = await createTestPhone();
  shift = await workShift(phone, '1100', [{ qty: '10' }]);
  const float = await move(phone, shift, 'float', '100');
  await settle(phone, shift, { sar: '333' });
  const { readings, invoices } = (await viewOf(phone, shift)).sheet;
  ids = { readingId: readings[0].id, invoiceId: invoices[0].id, movementId: float.id, reason };
});

async function standing(of = shift) {
  const { state, changes } = await viewOf(phone, of);
  return [state, ...changes.map(({ kind }) => kind)];
}

const replace = (entity, id, changes) =>
  phone.store.commit((tx) => tx.put(entity, { ...phone.store.get(entity, id), ...changes }));
const drop = (entity, id) =>
  phone.store.commit((tx) => tx.remove(entity, phone.store.get(entity, id)));

for (const [event, kinds, happen] of [
  ['a late invoice', ['lateInvoice'], () => sell(phone, shift, { qty: '5' })],
  [
    'another’s late sale from the meter',
    ['lateInvoice'],
    () => sell(phone, shift, { qty: '5', employeeId: 'e2' }),
  ],
  ['a reversal', ['reversal'], () => reverseInvoice(phone, shift.id, ids)],
  ['a voided invoice', ['changedInvoice'], () => voidInvoice(phone, shift.id, ids)],
  ['a late safe drop', ['movement'], () => move(phone, shift, 'drop', '50')],
  ['a voided float', ['voidedMovement'], () => voidMovement(phone, shift.id, ids)],
  [
    'a corrected closing',
    ['reading'],
    () => correctReading(phone, shift.id, { ...ids, closing: '1090' }),
  ],
  [
    'a reading given to another',
    ['reading'],
    () => correctReading(phone, shift.id, { ...ids, employeeId: 'e2' }),
  ],
  [
    'a closing replaced in a conflict',
    ['replaced'],
    () => replace('readings', ids.readingId, { closing: '1120.000' }),
  ],
  ['a dropped invoice', ['replaced'], () => drop('invoices', ids.invoiceId)],
  ['a dropped float', ['replaced'], () => drop('movements', ids.movementId)],
]) {
  test(`${event} marks the settlement until it is revised`, async () => {
    assert.deepEqual(await standing(), ['posted']);
    await happen();
    assert.deepEqual(await standing(), ['needsRevision', ...kinds]);
    await settle(phone, shift, { reason });
    assert.deepEqual(await standing(), ['posted']);
  });
}

test('a corrected closing marks the next shift’s settlement too', async () => {
  const next = await openAt(phone, '1100');
  await closeAt(phone, next, '1200');
  await settle(phone, next, { sar: '256.30' });
  await correctReading(phone, shift.id, { ...ids, closing: '1090' });
  assert.deepEqual(await standing(next), ['needsRevision', 'reading']);
  assert.equal((await settle(phone, next, { reason })).netDifference, '0.00');
});

test('a phone is awaited while it sells, or while invoices that it signed for are not here', async () => {
  const { sheet } = await viewOf(phone, shift);
  const signOffs = [
    { deviceCode: 'D01', state: 'selling' },
    { deviceCode: 'D02', state: 'signedOff', count: 0 },
    { deviceCode: 'D03', state: 'signedOff', count: 3 },
    { deviceCode: 'D04', state: 'selling' },
  ];
  const awaited = awaitedPhones({ ...sheet, signOffs }, 'D04');
  assert.deepEqual(
    awaited.map(({ deviceCode, missing }) => [deviceCode, missing]),
    [
      ['D01', 0],
      ['D03', 2],
    ],
  );
  assert.deepEqual(awaitedPhones(sheet, 'D04'), []);
});

test('a shift stays unsettled while someone who was settled early has held a meter since', async () => {
  phone = await createTestPhone();
  shift = await openAt(phone);
  await handOverAt(phone, shift, '1100', 'e2');
  await settle(phone, shift, { sar: '233' });
  await handOverAt(phone, shift, '1200', 'e1');
  await closeAt(phone, shift, '1300');
  await settle(phone, shift, { employeeId: 'e2', sar: '233' });
  assert.equal(phone.store.get('shifts', shift.id).state, 'closing');
  await settle(phone, shift, { sar: '466', reason: 'Came back' });
  assert.equal(phone.store.get('shifts', shift.id).state, 'closed');
});
