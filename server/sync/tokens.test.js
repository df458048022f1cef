import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openAt, sell } from '#core/testing/phone.js';
import { openForecourt } from './testing/forecourt.js';

/** One phone on which `cashier` has sold offline. */
async function sharedPhone(t) {
  const forecourt = await openForecourt(t);
  const phone = await forecourt.phone('cashier');
  const shift = await openAt(phone, '1000', ['e1', 'e2']);
  await sell(phone, shift, { qty: '1' });
  await forecourt.settle();
  phone.goOffline();
  const invoice = await sell(phone, shift, { qty: '9' });
  const tokenOf = ({ id }) =>
    phone.calls.findLast(({ path }) => path.endsWith(id)).headers.authorization;
  const bearer = (name) => `Bearer ${phone.sessions.find(({ user }) => user.id === name).token}`;
  return { ...forecourt, phone, shift, invoice, tokenOf, bearer };
}

test('each record goes under its author’s token, whoever is signed in', async (t) => {
  const { phone, shift, invoice, tokenOf, bearer } = await sharedPhone(t);
  await phone.signIn('cashier2');
  const other = await sell(phone, shift, { qty: '10', employeeId: 'e2' });
  await phone.signIn('supervisor');
  await phone.goOnline();
  assert.deepEqual([invoice, other].map(tokenOf), ['cashier', 'cashier2'].map(bearer));
  assert.deepEqual(phone.store.queue(), []);
});

test('without its author, a record waits for a supervisor of its branch', async (t) => {
  const { phone, invoice, tokenOf, bearer, settle, held } = await sharedPhone(t);
  phone.sessions = [];
  for (const name of ['outsider', 'manager', 'cashier2']) await phone.signIn(name);
  await phone.goOnline();
  assert.equal(phone.store.queue()[0].lastError.code, 'awaitingSignIn');

  await phone.signIn('supervisor');
  await settle();
  assert.equal(tokenOf(invoice), bearer('supervisor'));
  assert.deepEqual(
    (await held()).invoices.map(({ authorId }) => authorId),
    ['cashier', 'cashier'],
  );
});

test('a 401 asks for a sign-in once, and the queue goes after it', async (t) => {
  const { phone, server, settle, held } = await sharedPhone(t);
  await server.db.deleteFrom('tokens').execute();
  await phone.goOnline();
  await settle();
  assert.deepEqual(phone.signedOut, ['cashier']);
  assert.equal(phone.store.queue().length, 1);

  await phone.signIn();
  await settle();
  assert.equal((await held()).total, '23.30');
});
