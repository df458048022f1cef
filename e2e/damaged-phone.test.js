import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openAt, sell } from '#core/testing/phone.js';
import { openForecourt } from '../server/sync/testing/forecourt.js';

const LONGER_THAN_THE_LOG_MS = 15 * 60_000;

for (const part of ['shift', 'index', 'state', 'master']) {
  test(`a phone that loses its ${part} file is whole again after a sync`, async (t) => {
    const forecourt = await openForecourt(t, { restorable: true });
    const phone = await forecourt.phone('supervisor');
    const shift = await openAt(phone);
    await sell(phone, shift, { qty: '10' });
    await forecourt.clock.pass(LONGER_THAN_THE_LOG_MS);
    phone.goOffline();
    await sell(phone, shift, { qty: '20' });

    phone.engine.stop();
    const { files } = phone.disk;
    await files.remove((await files.list()).find((name) => name.startsWith(part)));
    await forecourt.clock.pass(60_000);
    await phone.restart();
    await phone.goOnline();
    await forecourt.settle();

    assert.deepEqual(
      phone.store.damage().map((report) => report.part),
      [part],
    );
    assert.equal((await sell(phone, shift, { qty: '10' })).number, 'D01-0003');
    await forecourt.settle();
    assert.equal(phone.store.sheet(shift.id).invoices.length, 3);
    assert.deepEqual([(await forecourt.held()).total, phone.store.queue()], ['93.20', []]);
  });
}
