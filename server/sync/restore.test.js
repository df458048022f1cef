import assert from 'node:assert/strict';
import { test } from 'node:test';
import { masterOf } from '#core/phone/phone.js';
import { settle } from '#core/settlement/testing/counts.js';
import { decodeBatch } from '#core/sync/batch.js';
import { closeAt, openAt, sell } from '#core/testing/phone.js';
import { isPush, openForecourt } from './testing/forecourt.js';

/** A shift with one sale, and a copy of the server as it then stood. */
async function backedUp(t) {
  const forecourt = await openForecourt(t, { restorable: true });
  const supervisor = await forecourt.phone('supervisor');
  const cashier = await forecourt.phone('cashier');
  const shift = await openAt(supervisor);
  await sell(supervisor, shift, { qty: '10' });
  await forecourt.settle();
  return { forecourt, supervisor, cashier, shift, copy: forecourt.server.copy() };
}

test('a phone resends what a restored server lost, another phone’s work included', async (t) => {
  const { forecourt, supervisor, cashier, shift, copy } = await backedUp(t);
  const lost = await sell(cashier, shift, { qty: '20' });
  await forecourt.settle();
  await cashier.engine.stop();
  await closeAt(supervisor, shift, '1030');
  await settle(supervisor, shift, { sar: '69.90' });
  await forecourt.settle();
  const before = await forecourt.held();

  await forecourt.restore(copy);
  supervisor.calls = [];
  await forecourt.settle();
  assert.deepEqual(await forecourt.held(), before);
  const { entries } = decodeBatch(supervisor.calls.find(isPush).body);
  assert.deepEqual(
    entries.filter(({ entity }) => entity === 'invoices'),
    [{ entity: 'invoices', record: lost }],
  );
});

test('a restore is noticed when a push comes first, and the server has since gone further', async (t) => {
  const { forecourt, supervisor, cashier, shift, copy } = await backedUp(t);
  supervisor.goOffline();
  await sell(cashier, shift, { qty: '10' });
  await forecourt.clock.pass();

  await forecourt.restore(copy);
  for (let commits = 0; commits < 10; commits += 1) await supervisor.signIn();
  await sell(cashier, shift, { qty: '10' });
  await forecourt.clock.pass();
  assert.equal((await forecourt.held()).total, '69.90');
});

test('master rows that the restore lost leave the phone’s lists', async (t) => {
  const { forecourt, cashier, copy } = await backedUp(t);
  await forecourt.changeMaster('employees', 'e9', { name: 'Faisal', branchId: 'north' });
  await cashier.engine.refreshMaster();
  await forecourt.settle();
  assert.equal(masterOf(cashier.store).list('employees', { id: 'e9' }).length, 1);

  await forecourt.restore(copy);
  await cashier.engine.refreshMaster();
  await forecourt.settle();
  assert.deepEqual(masterOf(cashier.store).list('employees', { id: 'e9' }), []);
});
