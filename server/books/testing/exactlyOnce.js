import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#core/time.js';
import { assertEachEntryOnce, startLinkedServer } from './linkedServer.js';
import { balancesOn, journalOn, morning, send, sendMorning } from './morning.js';

async function deliverEach(server, ...steps) {
  for (const step of steps) {
    await send(server, step);
    await server.catchUp();
  }
}

/** The whole morning is in the books, and the server is back where it knew only the first sales. */
async function restoredAfterMorning(t, books) {
  const { sales, settlement, late, revision } = await morning();
  const server = await startLinkedServer(t, books);
  await send(server, sales);
  const backup = server.copy();
  await send(server, settlement, ...late, revision);
  await server.catchUp();
  return startLinkedServer(t, books, backup);
}

/** What must hold with any accounting system. `createBooks` gives an empty one. */
export function testExactlyOnce(createBooks) {
  test('each entry is posted once, and the trial balance is the journal’s', async (t) => {
    const books = await createBooks();
    const server = await startLinkedServer(t, books);
    const { sales, settlement, late, revision } = await morning();
    await deliverEach(server, sales, settlement, ...late, revision, sales);

    await assertEachEntryOnce(server, books);
    const { 1010: safe, 1030: cards, 1100: customers, 1200: shortage } = await books.trialBalance();
    assert.deepEqual([safe, cards, customers, shortage], ['345', '69.9', '46.6', '4.5']);
    assert.equal((await server.status()).waiting, 0);
  });

  test('servers that post the same entries at the same moment double none', async (t) => {
    const books = await createBooks();
    const server = await startLinkedServer(t, books);
    await sendMorning(server);
    const twin = await startLinkedServer(t, books, server.copy());

    await Promise.allSettled([server, twin, server, twin].map((each) => each.deliver()));
    await server.catchUp();
    await twin.catchUp();
    await assertEachEntryOnce(server, books);
  });

  test('a restored server posts nothing again, though its phones resend in another order', async (t) => {
    const books = await createBooks();
    const restored = await restoredAfterMorning(t, books);
    const before = await books.references();
    const { settlement, late, revision } = await morning();

    await deliverEach(restored, late[1], settlement);
    assert.deepEqual(
      (await restored.status()).refused.map(({ code }) => code),
      ['booksAhead'],
    );
    await deliverEach(restored, [...late[0], ...revision]);

    assert.notEqual((await journalOn(restored)).length, before.length);
    assert.deepEqual(await books.references(), before);
    assert.deepEqual(await books.trialBalance(), await balancesOn(restored));
    assert.equal((await restored.status()).waiting, 0);
  });

  test('a revision that no phone resends is corrected after a day, and posted if it comes', async (t) => {
    const books = await createBooks();
    const restored = await restoredAfterMorning(t, books);
    const { settlement, late, revision } = await morning();
    await deliverEach(restored, [...settlement, ...late.flat()]);
    assert.notDeepEqual(await books.trialBalance(), await balancesOn(restored));

    restored.wait(DAY_MS);
    await restored.catchUp();
    assert.deepEqual(await books.trialBalance(), await balancesOn(restored));
    await deliverEach(restored, revision);
    assert.deepEqual(await books.trialBalance(), await balancesOn(restored));
    assert.equal((await restored.status()).waiting, 0);
  });
}
