import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextOpenings } from '#core/phone/openShift.js';
import { masterOf } from '#core/phone/phone.js';
import { addTestLitres } from '#core/phone/readings.js';
import { creditWarning } from '#core/phone/sales.js';
import { createSampler } from '#core/sample/sampler.js';
import { entriesOf } from '#core/sync/entries.js';
import { closeAt, openAt, runningIn, sell } from '#core/testing/phone.js';
import { master, MORNING_MS, users } from '#core/testing/station.js';
import { DAY_MS } from '#core/time.js';
import { commit } from '../db/commit.js';
import { removeMasterRows } from '../master/rows.js';
import { ingest } from '../records/ingest.js';
import { RECORDS_PER_REPLY } from './feed.js';
import { noResponse, onPush, openForecourt } from './testing/forecourt.js';

async function twoPhones(t, second = 'cashier') {
  const forecourt = await openForecourt(t);
  const [supervisor, other] = [await forecourt.phone('supervisor'), await forecourt.phone(second)];
  const shift = await openAt(supervisor);
  await forecourt.clock.pass(5000);
  return { ...forecourt, supervisor, other, shift };
}

test('other phones’ work shows within 5 s, and gives the next opening', async (t) => {
  const { clock, supervisor, other: cashier, shift } = await twoPhones(t);
  const invoice = await sell(cashier, shift, { qty: '10' });
  await clock.pass(5000);
  assert.deepEqual(supervisor.store.sheet(shift.id).invoices, [invoice]);

  await closeAt(supervisor, shift, '1120');
  await clock.pass(5000);
  assert.equal((await nextOpenings(cashier.store, 'p2'))[0].opening, '1120.000');
});

test('sales made offline stay in their shift when it is closed elsewhere', async (t) => {
  const { settle, held, supervisor, other: cashier, shift } = await twoPhones(t);
  cashier.goOffline();
  await sell(cashier, shift, { qty: '10' });
  await sell(cashier, shift, { qty: '20' });
  await closeAt(supervisor, shift, '1030');
  await openAt(supervisor, '1030');
  await settle();
  await cashier.goOnline();
  const { invoices, total } = await held();
  assert.equal(total, '69.90');
  assert.deepEqual(
    invoices.map(({ shiftId }) => shiftId),
    [shift.id, shift.id],
  );
});

test('a pulled revision keeps the closing that has yet to be sent', async (t) => {
  const { settle, held, supervisor, other, shift } = await twoPhones(t, 'supervisor2');
  const [{ id: readingId }] = runningIn(supervisor, shift);
  other.line = onPush(async () => ({ status: 503, body: { code: 'demoFails' } }));
  await closeAt(other, shift, '1120');
  await addTestLitres(supervisor, shift.id, { readingId, qty: '20' });
  await settle();
  const merged = other.store.get('readings', readingId);
  assert.deepEqual([merged.closing, merged.testQty], ['1120.000', '20.000']);

  await other.goOnline();
  assert.deepEqual((await held()).sheets[0].readings, [merged]);
});

test('the server’s flags reach the phone, and its print count stays there', async (t) => {
  const { settle, held, changeMaster, supervisor, shift } = await twoPhones(t);
  await changeMaster('products', '91', { price: '2.400' });
  const invoice = await sell(supervisor, shift, { qty: '10' });
  await supervisor.store.commit((tx) => tx.put('invoices', { ...invoice, printedCount: 2 }));
  await settle();
  const flagged = { ...invoice, flags: ['oldPrice'] };
  assert.deepEqual((await held()).invoices, [flagged]);
  assert.deepEqual(supervisor.store.get('invoices', invoice.id), { ...flagged, printedCount: 2 });
});

test('a new phone takes its branches’ recent shifts, and an older one whole when it changes', async (t) => {
  const { clock, server, ...forecourt } = await openForecourt(t);
  const sampler = createSampler({ master, seed: 1 });
  const early = await forecourt.phone('supervisor');
  const sheets = [];
  for (const [day, invoiceCount] of [
    [0, 5],
    [9, RECORDS_PER_REPLY],
    [10, 5],
  ]) {
    const { sheet } = sampler.nextShift({
      pointId: 'p2',
      openedAt: MORNING_MS + day * DAY_MS,
      invoiceCount,
    });
    await ingest(server.app, users.supervisor, entriesOf(sheet));
    sheets.push(sheet);
  }
  clock.skip(11 * DAY_MS);
  const [late, outsider] = [await forecourt.phone('cashier'), await forecourt.phone('outsider')];
  const invoicesOn = ({ store }) =>
    Promise.all(
      sheets.map(async ({ shift }) => (await store.readSheet(shift.id))?.invoices.length),
    );
  assert.deepEqual(await invoicesOn(late), [undefined, RECORDS_PER_REPLY, 5]);

  await forecourt.settle();
  await sell(early, sheets[0].shift, { qty: '10' });
  await forecourt.settle();
  assert.deepEqual(await invoicesOn(late), [6, RECORDS_PER_REPLY, 5]);
  assert.deepEqual(await invoicesOn(early), [6, RECORDS_PER_REPLY, 5]);
  assert.deepEqual(outsider.store.shifts(), []);
});

test('master data comes as changes, and a removed row stays for old records', async (t) => {
  const { server, changeMaster, supervisor: phone } = await twoPhones(t);
  await changeMaster('products', '91', { price: '2.400' });
  await commit(server.db, (trx, { seq }) =>
    removeMasterRows(trx, seq, 'customers', [master.get('customers', 'c2')]),
  );
  let reply;
  phone.line = async (_, forward) => (reply ??= await forward());
  await phone.engine.stop();
  await phone.engine.refreshMaster();

  const held = masterOf(phone.store);
  assert.deepEqual([reply.body.products.length, reply.body.meters.length], [1, 0]);
  assert.equal(held.get('products', '91').price, '2.400');
  assert.deepEqual(
    held.list('customers').map(({ id }) => id),
    ['c1'],
  );
  assert.ok(held.get('customers', 'c2'));
});

test('one user’s master data takes nothing from another’s on a shared phone', async (t) => {
  const { supervisor: phone, settle } = await twoPhones(t);
  await phone.signIn('outsider');
  await settle();
  assert.equal(masterOf(phone.store).list('meters').length, master.list('meters').length);
});

test('the credit warning misses no sale on its way to the server, nor another phone’s', async (t) => {
  const { settle, supervisor, other: cashier, shift } = await twoPhones(t);
  const balanceOn = ({ store }) =>
    creditWarning(store, {
      branchId: 'north',
      customerId: 'c1',
      payments: [{ kind: 'credit', baseAmount: '200.00' }],
    })?.balance;
  await sell(cashier, shift, { qty: '10' });
  await settle();
  cashier.line = ({ path }, forward) => (path === '/master' ? noResponse() : forward());
  await sell(cashier, shift, { amount: '900', methodId: 'credit', customerId: 'c1' });
  await settle();
  assert.deepEqual([cashier, supervisor].map(balanceOn), ['5100.00', '5100.00']);

  await cashier.goOnline();
  assert.deepEqual([cashier.store.queue(), balanceOn(cashier)], [[], '5100.00']);
});
