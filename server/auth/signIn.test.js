import assert from 'node:assert/strict';
import { test } from 'node:test';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { MORNING_MS, users } from '#core/testing/station.js';
import { commit } from '../db/commit.js';
import { revokeDevice } from '../devices/devices.js';
import { startTestServer, TEST_PASSWORD } from '../testing/server.js';
import { changeUser, endAccess, resetPassword } from './administer.js';
import { hashPassword, matchesPassword } from './passwords.js';
import { TOKEN_LIFETIME_MS } from './tokens.js';

const WRONG = { password: 'not the password' };

async function start(t, options) {
  const clock = { ms: MORNING_MS };
  const server = await startTestServer({ now: () => clock.ms, ...options });
  t.after(server.close);
  const signIn = (username, { from = '192.0.2.1', ...fields } = {}) =>
    server.request({
      method: 'POST',
      path: '/auth/login',
      headers: { 'x-forwarded-for': from },
      body: { username, password: TEST_PASSWORD, ...fields },
    });
  const use = (token, request = { path: '/master' }) =>
    server.request({ ...request, headers: { authorization: `Bearer ${token}` } });
  return { ...server, clock, signIn, use };
}

const behindProxy = (t) => start(t, { trustProxy: '127.0.0.1' });

const statusesOf = async (count, send) => countBy(await Promise.all(times(count, send)), 'status');

test('a sign-in gives the user and a working token, however the name was typed', async (t) => {
  const { signIn, use } = await start(t);
  const { body } = await signIn(' Cashier٢ ');
  assert.deepEqual(body.user, users.cashier2);
  assert.equal((await use(body.token)).status, 200);
});

test('a wrong password and an unknown user get the same answer', async (t) => {
  const { signIn } = await start(t);
  const [wrong, unknown] = [await signIn('cashier', WRONG), await signIn('nobody')];
  assert.deepEqual([wrong.status, wrong.body.code], [401, 'wrongPassword']);
  assert.deepEqual([unknown.status, unknown.body], [401, wrong.body]);
});

test('the database holds no token, no password and no mistyped username', async (t) => {
  const { db, signIn } = await start(t);
  const { token } = (await signIn('cashier')).body;
  await signIn(TEST_PASSWORD);
  for (const table of ['users', 'tokens', 'failedSignIns']) {
    const stored = JSON.stringify(await db.selectFrom(table).selectAll().execute());
    assert.ok(
      stored.length > 2 && !stored.includes(token) && !stored.includes(TEST_PASSWORD),
      table,
    );
  }
});

test('each hash of a password has its own salt', async () => {
  const [one, other] = await Promise.all(times(2, () => hashPassword('كلمة سر طويلة')));
  assert.notEqual(one, other);
  assert.equal(await matchesPassword('كلمة سر طويلة', one), true);
  await assert.rejects(hashPassword('short'), /8 to 200 characters/);
});

test('a token expires, which does not end the offline sign-in', async (t) => {
  const { clock, tokenFor, use } = await start(t);
  const token = await tokenFor('cashier');
  clock.ms += TOKEN_LIFETIME_MS;
  assert.equal((await use(token)).status, 200);
  clock.ms += 1;
  const { status, body } = await use(token);
  assert.deepEqual([status, body.code, body.params], [401, 'unauthorized', {}]);
});

test('a revoked user is out until given a new password, and their old tokens for good', async (t) => {
  const { db, signIn, tokenFor, use } = await start(t);
  const token = await tokenFor('cashier');
  await endAccess(db, users.cashier, MORNING_MS);
  assert.deepEqual((await use(token)).body.params, { revoked: true });
  assert.deepEqual((await signIn('cashier')).body.params, { revoked: true });
  assert.deepEqual((await signIn('cashier', WRONG)).body.params, {});

  await resetPassword(db, users.cashier, 'a new password');
  assert.equal((await signIn('cashier', { password: 'a new password' })).status, 200);
  assert.equal((await use(token)).status, 401);
});

test('a change of role applies to tokens already issued, and the last admin stays', async (t) => {
  const { db, as } = await start(t);
  assert.equal((await as('supervisor').get('/refusals')).status, 200);
  await changeUser(db, 'supervisor', { role: 'cashier' });
  assert.equal((await as('supervisor').get('/refusals')).status, 403);

  await assert.rejects(endAccess(db, users.admin, MORNING_MS), /no admin/);
  await assert.rejects(
    changeUser(db, 'admin', { role: 'manager', allowedBranchIds: ['north'] }),
    /no admin/,
  );
});

test('revoking a phone ends every token on it, also the one that set it up', async (t) => {
  const { db, signIn, use } = await start(t);
  const setUp = (await signIn('admin')).body.token;
  const device = await use(setUp, { method: 'POST', path: '/devices', body: { name: 'Pump 1' } });
  assert.deepEqual(device.body, { code: 'D01', name: 'Pump 1' });
  const onIt = (await signIn('cashier', { deviceCode: 'D01' })).body.token;
  const elsewhere = (await signIn('cashier', { deviceCode: 'D02' })).body.token;

  await commit(db, (trx) => revokeDevice(trx, 'D01', 'now'));
  assert.equal((await use(setUp)).status, 401);
  assert.equal((await use(onIt)).status, 401);
  assert.equal((await use(elsewhere)).status, 200);
  assert.equal((await signIn('cashier', { deviceCode: 'D01' })).body.code, 'deviceRevoked');
});

test('phones set up at once get different codes, and none that a phone has signed in with', async (t) => {
  const { as, signIn } = await start(t);
  await signIn('cashier', { deviceCode: 'D02' });
  const replies = await Promise.all(times(3, () => as('admin').post('/devices', { name: 'Pump' })));
  assert.deepEqual(replies.map(({ body }) => body.code).sort(), ['D01', 'D03', 'D04']);
});

test('of many guesses at once only ten are answered, until a quarter of an hour has passed', async (t) => {
  const { clock, signIn } = await start(t);
  const guess = (n) => signIn('cashier', { ...WRONG, from: `192.0.2.${n}` });
  assert.deepEqual(await statusesOf(25, guess), { 401: 10, 429: 15 });
  const { body, headers } = await signIn('cashier');
  assert.deepEqual([body.code, headers['retry-after']], ['tooManySignIns', '900']);
  clock.ms += 15 * 60_000;
  assert.equal((await signIn('cashier')).status, 200);
});

test('one user’s failures lock out neither their station nor that user elsewhere', async (t) => {
  const { signIn } = await behindProxy(t);
  await statusesOf(10, () => signIn('cashier', WRONG));
  assert.deepEqual(await statusesOf(60, () => signIn('cashier2')), { 200: 60 });
  assert.equal((await signIn('cashier', { from: '192.0.2.2' })).status, 200);
});

test('guessing from many addresses leaves each one try, which is all that the owner needs', async (t) => {
  const { signIn } = await behindProxy(t);
  await statusesOf(50, (n) => signIn('admin', { ...WRONG, from: `198.51.100.${n}` }));
  assert.equal((await signIn('admin', { from: '198.51.100.7' })).status, 429);
  assert.equal((await signIn('admin')).status, 200);
});
