import assert from 'node:assert/strict';
import { test } from 'node:test';
import { move } from '#core/settlement/testing/counts.js';
import { openAt, sell } from '#core/testing/phone.js';
import { users } from '#core/testing/station.js';
import { openForecourt } from './testing/forecourt.js';

async function loseQueue(phone, { clock }) {
  await clock.pass(15 * 60_000);
  const { files } = phone.disk;
  for (const name of await files.list()) if (name.startsWith('state.')) await files.write(name, '');
  clock.skip(60_000);
  await phone.restart();
  assert.equal(phone.store.damage().at(-1).part, 'state');
}

test('a rebuilt queue still holds back what came in a file, but not what was vouched for', async (t) => {
  const forecourt = await openForecourt(t);
  const [supervisor, cashier] = [
    await forecourt.phone('supervisor'),
    await forecourt.phone('cashier'),
  ];
  const shift = await openAt(supervisor);
  await forecourt.settle();
  cashier.goOffline();
  const posing = { ...cashier, user: users.supervisor };
  await move(posing, shift, 'drop', '10');
  const expense = await move(posing, shift, 'expense', '50');
  await supervisor.takeFrom(cashier, shift);
  await supervisor.fix('vouch');

  await loseQueue(supervisor, forecourt);
  await forecourt.settle();
  const [{ movements }] = (await forecourt.held()).sheets;
  assert.deepEqual(
    movements.map(({ kind }) => kind),
    ['drop'],
  );
  assert.deepEqual(
    supervisor.store.queue().map(({ entityId, lastError }) => [entityId, lastError.code]),
    [[expense.id, 'awaitingOwnPhone']],
  );
});

/** The phone's own system brings back its storage as it was before two sales that have synced. */
async function setBack(t) {
  const forecourt = await openForecourt(t);
  const [later, phone] = [
    await forecourt.phone('supervisor', { code: 'D03' }),
    await forecourt.phone('supervisor', { code: 'D03' }),
  ];
  const shift = await openAt(later);
  await forecourt.settle();
  phone.goOffline();
  for (const qty of ['10', '20']) await sell(later, shift, { qty });
  await forecourt.settle();
  await later.engine.stop();
  return { forecourt, phone, shift };
}

test('a phone that went back in time counts on from the numbers that the server has', async (t) => {
  const { phone, shift } = await setBack(t);
  await phone.goOnline();
  assert.equal((await sell(phone, shift, { qty: '30' })).number, 'D03-0003');
});

test('sales that it numbered before it could ask are given new numbers', async (t) => {
  const { forecourt, phone, shift } = await setBack(t);
  for (const qty of ['30', '40']) await sell(phone, shift, { qty });
  await phone.goOnline();
  await phone.fix('renumber');
  // It has also begun its sign-off a second time.
  await phone.fix('keepMine');
  await forecourt.settle();
  const { invoices, total } = await forecourt.held();
  assert.deepEqual(phone.store.queue(), []);
  assert.equal(total, '233.00');
  assert.deepEqual(invoices.map(({ number, edits }) => [number, edits?.[0].was.number]).slice(2), [
    ['D03-0003', 'D03-0001'],
    ['D03-0004', 'D03-0002'],
  ]);
});
