import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fail } from '#core/errors.js';
import { canVoid, voidInvoice } from '#core/phone/corrections.js';
import { decodeBatch } from '#core/sync/batch.js';
import { syncStateOf } from '#core/sync/queue.js';
import { closeAt, openAt, sell } from '#core/testing/phone.js';
import { isPush, noResponse, onPush, openForecourt } from './testing/forecourt.js';

async function openedShift(t) {
  const forecourt = await openForecourt(t);
  const phone = await forecourt.phone('supervisor');
  const shift = await openAt(phone);
  await forecourt.settle();
  phone.calls = [];
  async function sellTimes(count) {
    const sold = [];
    while (sold.length < count) sold.push(await sell(phone, shift, { qty: '10' }));
    return sold;
  }
  return { ...forecourt, phone, shift, sellTimes };
}

const sizeOf = ({ method, body }) => (method === 'PUT' ? 1 : decodeBatch(body).entries.length);

test('one invoice goes at once, in one PUT with a 15 s timeout', async (t) => {
  const { phone, clock, sellTimes } = await openedShift(t);
  await sellTimes(1);
  await clock.pass();
  phone.calls = [];

  const [invoice] = await sellTimes(1);
  await clock.pass();
  const sent = phone.calls.map(({ method, path, timeoutMs }) => [method, path, timeoutMs]);
  assert.deepEqual(sent, [['PUT', `/invoices/${invoice.id}`, 15_000]]);
  assert.equal(syncStateOf(phone.store, 'invoices', invoice), 'synced');
});

test('acceptance check 5: a sale made offline is saved, then synced on reconnecting', async (t) => {
  const { phone, clock, shift, sellTimes } = await openedShift(t);
  phone.goOffline();
  const [invoice] = await sellTimes(1);
  await clock.pass(10 * 60_000);
  assert.equal(syncStateOf(phone.store, 'invoices', invoice), 'saved');
  assert.ok(canVoid(phone.store, phone.store.sheet(shift.id), invoice));

  await phone.goOnline();
  assert.equal(syncStateOf(phone.store, 'invoices', invoice), 'synced');
});

test('an invoice whose reply was lost is resent, and stored once', async (t) => {
  const { phone, clock, held, shift, sellTimes } = await openedShift(t);
  phone.line = onPush((_, forward) => forward().then(noResponse));
  const [{ id }] = await sellTimes(1);
  await clock.pass();
  await phone.restart();
  await assert.rejects(voidInvoice(phone, shift.id, { invoiceId: id, reason: 'typo' }), {
    code: 'invoiceLeftPhone',
  });

  await phone.goOnline();
  assert.deepEqual(phone.store.queue(), []);
  assert.equal((await held()).total, '23.30');
});

test('no request leaves while the phone cannot write down that it did', async (t) => {
  const { phone, sellTimes } = await openedShift(t);
  await sellTimes(1);
  phone.disk.fill();
  assert.equal((await phone.engine.syncNow()).error.code, 'writeFailed');
  assert.deepEqual(phone.calls.filter(isPush), []);
});

test('the timer and Sync now firing together share one request', async (t) => {
  const { phone, clock, held, sellTimes } = await openedShift(t);
  await sellTimes(3);
  await Promise.all([clock.pass(), phone.engine.syncNow(), phone.engine.syncNow()]);
  assert.equal(phone.calls.filter(isPush).length, 1);
  assert.equal((await held()).total, '69.90');
});

test('a refused sale blocks none behind it, and goes after its fix', async (t) => {
  const { phone, clock, held, server, sellTimes } = await openedShift(t);
  const [first] = await sellTimes(3);
  server.app.vet = (_, { id }) => id === first.id && fail('demoRejects');
  await clock.pass(5 * 60_000);
  assert.equal((await held()).total, '46.60');
  assert.equal(syncStateOf(phone.store, 'invoices', first), 'syncError');
  assert.equal(phone.store.queue()[0].lastError.code, 'demoRejects');
  assert.equal(phone.calls.filter(isPush).length, 1);

  server.app.vet = undefined;
  await phone.fix('resend');
  await clock.pass();
  assert.equal((await held()).total, '69.90');
});

test('an opening delivered again after its closing changes nothing', async (t) => {
  const { held, server, ...forecourt } = await openForecourt(t);
  const phone = await forecourt.phone('supervisor');
  const shift = await openAt(phone);
  await forecourt.settle();
  phone.goOffline();
  await closeAt(phone, shift, '1120');
  await phone.goOnline();

  assert.equal((await server.request(phone.calls.find(isPush))).status, 200);
  assert.equal((await held()).litres, '120.000');
});

const NOT_AN_ANSWER = {
  'a portal’s page': { status: 200, body: '<html>Welcome</html>' },
  'a portal’s JSON': { status: 200, body: { ok: true } },
  'a proxy’s 401': { status: 401, body: 'Sign in to the Wi-Fi' },
  'a success for another record': { status: 200, body: { id: 'other', outcome: 'stored' } },
  'a success for another batch': { status: 200, body: { digest: 'other', exceptions: {} } },
  'a refusal that names no record': { status: 404, body: { code: 'notFound' } },
  408: { status: 408, body: '' },
  429: { status: 429, body: { code: 'busy' } },
  503: { status: 503, body: { code: 'demoFails' } },
};

for (const [name, reply] of Object.entries(NOT_AN_ANSWER)) {
  test(`${name} leaves a batch, and a single record, pending`, async (t) => {
    const { phone, sellTimes } = await openedShift(t);
    phone.line = onPush(async () => reply);
    await sellTimes(1);
    await phone.engine.syncNow();
    await phone.engine.syncNow();
    assert.deepEqual(phone.calls.filter(isPush).map(sizeOf), [2, 1]);
    assert.deepEqual(
      phone.store.queue().map(({ status }) => status),
      ['pending', 'pending'],
    );
    assert.deepEqual(phone.signedOut, []);
  });
}

test('a record edited while its request is out is sent again', async (t) => {
  const forecourt = await openForecourt(t);
  const phone = await forecourt.phone('supervisor');
  const shift = await openAt(phone);
  phone.line = onPush(async (_, forward) => {
    phone.line = undefined;
    await closeAt(phone, shift, '1120');
    return forward();
  });
  await forecourt.clock.pass();
  assert.equal((await forecourt.held()).litres, '120.000');
});

test('a batch that times out is halved until one gets through', async (t) => {
  const { phone, clock, held, sellTimes } = await openedShift(t);
  const progress = [];
  phone.engine.subscribe(() => progress.push(phone.engine.status().progress));
  phone.line = onPush((call, forward) => (sizeOf(call) > 4 ? noResponse() : forward()));
  await sellTimes(15);
  await clock.pass(60_000);
  assert.deepEqual(phone.calls.filter(isPush).map(sizeOf), [16, 8, 4, 4, 4, 4]);
  assert.deepEqual(progress.slice(-2), [{ done: 12, total: 16 }, undefined]);
  assert.equal((await held()).invoices.length, 15);
});

test('a record that makes the server fail holds up no other', async (t) => {
  const { phone, held, server, sellTimes } = await openedShift(t);
  const [first] = await sellTimes(3);
  server.app.vet = (_, { id }) => assert.notEqual(id, first.id);
  for (let tries = 0; tries < 3; tries += 1) await phone.engine.syncNow();
  assert.equal((await held()).total, '46.60');
  assert.equal(syncStateOf(phone.store, 'invoices', first), 'saved');
});
