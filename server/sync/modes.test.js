import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signOff } from '#core/phone/signOff.js';
import { awaitedPhones } from '#core/settlement/status.js';
import { move, settle } from '#core/settlement/testing/counts.js';
import { decodeBatch } from '#core/sync/batch.js';
import { closeAt, openAt, sell } from '#core/testing/phone.js';
import { isPush, openForecourt } from './testing/forecourt.js';

async function cashierSelling(t) {
  const forecourt = await openForecourt(t);
  const supervisor = await forecourt.phone('supervisor', { mode: 'endOfShift' });
  const cashier = await forecourt.phone('cashier', { mode: 'endOfShift' });
  const shift = await openAt(supervisor);
  await forecourt.settle();
  await sell(cashier, shift, { qty: '10' });
  await forecourt.settle();
  const awaited = () => awaitedPhones(supervisor.store.sheet(shift.id), 'D01');
  return { forecourt, supervisor, cashier, shift, awaited };
}

test('at end of shift, only the opening and the news of who is selling go early', async (t) => {
  const { forecourt, supervisor, shift, awaited } = await cashierSelling(t);
  await move(supervisor, shift, 'float', '200');
  await forecourt.settle();
  const [{ readings, invoices, movements }] = (await forecourt.held()).sheets;
  assert.deepEqual([readings.length, invoices.length, movements.length], [1, 0, 0]);
  assert.deepEqual(
    awaited().map(({ deviceCode }) => deviceCode),
    ['D02'],
  );
});

const RELEASES = {
  'signing off': ({ cashier, shift }) => signOff(cashier, shift.id),
  'a closing on another phone': ({ supervisor, shift }) => closeAt(supervisor, shift, '1010'),
  'Sync now': ({ cashier }) => cashier.engine.syncNow(),
};

for (const [name, release] of Object.entries(RELEASES)) {
  test(`${name} sends the sales that waited for the end of the shift`, async (t) => {
    const selling = await cashierSelling(t);
    await release(selling);
    await selling.forecourt.settle();
    assert.equal(selling.supervisor.store.sheet(selling.shift.id).invoices[0].total, '23.30');
    assert.equal(selling.awaited().length, name === 'Sync now' ? 1 : 0);
  });
}

test('days offline go shift by shift, each in its stages, whatever the clock did', async (t) => {
  const forecourt = await openForecourt(t);
  const phone = await forecourt.phone('supervisor', { mode: 'endOfShift' });
  phone.goOffline();
  for (const [opening, closing] of [
    ['1000', '1010'],
    ['1010', '1020'],
  ]) {
    const shift = await openAt(phone, opening);
    await move(phone, shift, 'float', '200');
    await sell(phone, shift, { qty: '10' });
    await closeAt(phone, shift, closing);
    await settle(phone, shift, { sar: '223.30' });
    phone.clockErrorMs -= 3_600_000;
  }
  await phone.goOnline();

  const sent = phone.calls.filter(isPush).flatMap(({ body }) => decodeBatch(body).entries);
  const stages = sent.map(({ entity, record }) =>
    entity === 'shifts' ? `${record.state} at ${record.openings.m3}` : entity,
  );
  const between = ['readings', 'invoices', 'movements', 'signOffs', 'settlements'];
  const expected = ['1000.000', '1010.000'].flatMap((at) => [
    `open at ${at}`,
    ...between,
    `closed at ${at}`,
  ]);
  assert.deepEqual(stages, expected);
  assert.deepEqual(phone.store.queue(), []);
});
