import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signOff } from '#core/phone/signOff.js';
import { move, settle } from '#core/settlement/testing/counts.js';
import { closeAt, openAt, sell } from '#core/testing/phone.js';
import { users } from '#core/testing/station.js';
import { openForecourt } from './testing/forecourt.js';

/** With no network, a cashier joins by file, sells 30 L and hands that back. */
async function byFiles(t) {
  const forecourt = await openForecourt(t);
  const phones = {
    supervisor: await forecourt.phone('supervisor'),
    cashier: await forecourt.phone('cashier'),
  };
  const { supervisor, cashier } = phones;
  supervisor.goOffline();
  cashier.goOffline();
  const shift = await openAt(supervisor);
  await cashier.takeFrom(supervisor, shift);
  await sell(cashier, shift, { qty: '10' });
  await sell(cashier, shift, { qty: '20' });
  await signOff(cashier, shift.id);
  await supervisor.takeFrom(cashier, shift);
  await closeAt(supervisor, shift, '1030');
  return { forecourt, phones, ...phones, shift };
}

for (const order of [
  ['supervisor', 'cashier'],
  ['cashier', 'supervisor'],
]) {
  test(`a shift settled by files is whole when the ${order[0]} syncs, and once when both do`, async (t) => {
    const { forecourt, phones, supervisor, cashier, shift } = await byFiles(t);
    assert.equal((await settle(supervisor, shift, { sar: '69.90' })).difference, '0.00');
    await cashier.takeFrom(supervisor, shift);
    for (const name of order) {
      await phones[name].goOnline();
      assert.equal((await forecourt.held()).total, '69.90');
    }
    await forecourt.settle();
    const { sheets, litres } = await forecourt.held();
    assert.deepEqual([litres, sheets[0].settlements.length], ['30.000', 1]);
    assert.deepEqual([supervisor.store.queue(), cashier.store.queue()], [[], []]);
  });
}

test('what only a supervisor may write is not uploaded from a file, until one vouches', async (t) => {
  const { forecourt, supervisor, cashier, shift } = await byFiles(t);
  const posing = { ...cashier, user: users.supervisor };
  await move(posing, shift, 'expense', '50');
  await move(posing, shift, 'drop', '10');
  await supervisor.takeFrom(cashier, shift);
  await supervisor.goOnline();
  await supervisor.engine.syncNow();
  const movements = async () =>
    (await forecourt.held()).sheets[0].movements.map(({ kind }) => kind);
  assert.deepEqual(await movements(), []);

  await supervisor.fix('discard');
  await supervisor.fix('vouch');
  await forecourt.settle();
  assert.deepEqual([await movements(), supervisor.store.queue()], [['drop'], []]);
  assert.equal(supervisor.store.sheet(shift.id).movements.length, 1);
});

test('a settlement that awaits a record which was removed is freed by a revision', async (t) => {
  const { forecourt, supervisor, cashier, shift } = await byFiles(t);
  await move({ ...cashier, user: users.supervisor }, shift, 'expense', '50');
  await supervisor.takeFrom(cashier, shift);
  await settle(supervisor, shift, { sar: '19.90' });
  await supervisor.fix('discard');
  await supervisor.goOnline();
  const [{ entity, lastError }] = supervisor.store.queue();
  assert.deepEqual([entity, lastError.code], ['settlements', 'awaitingRecord']);

  await settle(supervisor, shift, { reason: 'No such expense' });
  await forecourt.settle();
  assert.deepEqual(supervisor.store.queue(), []);
  assert.equal((await forecourt.balances()).employeeDues, '50.00');
});
