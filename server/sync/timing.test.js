import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#core/time.js';
import { closeAt, openAt, sell } from '#core/testing/phone.js';
import { isPush, noResponse, onPush, openForecourt } from './testing/forecourt.js';

/** A phone whose pushes all get `reply`. `tries` are their times, in seconds. */
async function failingPhone(t, reply = { status: 503, body: { code: 'demoFails' } }) {
  const forecourt = await openForecourt(t);
  const { clock } = forecourt;
  const phone = await forecourt.phone('supervisor');
  const startMs = clock.now();
  const tries = [];
  phone.line = onPush(async () => {
    tries.push((clock.now() - startMs) / 1000);
    return reply;
  });
  await openAt(phone);
  return { clock, phone, tries };
}

test('retries wait 30 s, doubling up to 30 min, across a restart', async (t) => {
  const { clock, phone, tries } = await failingPhone(t);
  await clock.pass();
  for (const [index, seconds] of [30, 60, 120, 240, 480, 960, 1800, 1800].entries()) {
    clock.skip((seconds - 5) * 1000);
    await phone.restart();
    assert.equal(tries.length, index + 1);
    await clock.pass(5000);
    assert.equal(tries.length, index + 2);
  }
  assert.equal(phone.store.queue()[0].attempts, 9);
});

test('a proxy’s 429 is backed off from, though the probe gets through', async (t) => {
  const { clock, tries } = await failingPhone(t, { status: 429, body: 'Slow down' });
  await clock.pass(100_000);
  assert.deepEqual(tries, [0, 30, 90]);
});

test('a clock set back by a day delays no retry', async (t) => {
  const { clock, phone, tries } = await failingPhone(t);
  await clock.pass(1000);
  phone.clockErrorMs = -DAY_MS;
  await clock.pass(30_000);
  assert.equal(tries.length, 2);
});

test('Sync now and a reconnection each try at once', async (t) => {
  const { clock, phone, tries } = await failingPhone(t);
  await clock.pass(1000);
  await phone.engine.syncNow();
  await phone.engine.networkChanged(true);
  assert.deepEqual(tries, [0, 1, 1]);
});

test('the badge follows the server, and a probe every 15 s ends the backoff', async (t) => {
  const { clock, held, ...forecourt } = await openForecourt(t);
  const phone = await forecourt.phone('supervisor');
  assert.equal(phone.engine.status().online, true);
  phone.line = noResponse;
  await sell(phone, await openAt(phone), { qty: '10' });
  await clock.pass(3_600_000);
  assert.equal(phone.engine.status().online, false);

  phone.calls = [];
  await clock.pass(60_000);
  assert.deepEqual(
    phone.calls.map(({ path }) => path),
    Array(4).fill('/health'),
  );

  phone.line = undefined;
  await clock.pass(15_000);
  assert.equal(phone.engine.status().online, true);
  assert.equal((await held()).total, '23.30');
});

test('an idle phone writes about once a minute, and a stopped one sends nothing', async (t) => {
  const { clock, ...forecourt } = await openForecourt(t);
  const phone = await forecourt.phone('supervisor');
  const status = phone.engine.status();
  let commits = 0;
  phone.store.subscribe(() => (commits += 1));
  await clock.pass(5 * 60_000);
  assert.equal(commits, 5);
  assert.equal(phone.engine.status(), status);

  await phone.engine.stop();
  phone.calls = [];
  await openAt(phone);
  await clock.pass(60_000);
  assert.deepEqual(phone.calls, []);
});

test('a wait ends as soon as what it waits for shows up', async (t) => {
  const { clock, held, ...forecourt } = await openForecourt(t);
  const [first, next] = [await forecourt.phone('supervisor'), await forecourt.phone('supervisor2')];
  next.goOffline();
  const shift = await openAt(first);
  await clock.pass(60_000);
  await sell(next, await openAt(next, '1120'), { qty: '10' });
  await next.goOnline();
  await clock.pass(5 * 60_000);
  next.calls = [];
  await clock.pass(60_000);
  assert.ok(next.calls.filter(isPush).length <= 1);
  const [{ status, lastError }] = next.store.queue();
  assert.equal(status, 'waiting');
  assert.deepEqual(lastError, { code: 'earlierShiftOpen', params: { shiftId: shift.id } });

  await closeAt(first, shift, '1120');
  await clock.pass(5000);
  assert.equal((await held()).total, '23.30');
});
