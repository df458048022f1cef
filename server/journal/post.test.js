import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import chunk from 'lodash/chunk.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import { salesOf } from '#core/journal/sales.js';
import { isZero, negate, sum } from '#core/money.js';
import { createSampler } from '#core/sample/sampler.js';
import { USUAL_ODDS } from '#core/sample/story.js';
import { entriesOf } from '#core/sync/entries.js';
import { master, users } from '#core/testing/station.js';
import { ingest } from '../records/ingest.js';
import { readSheets } from '../records/sheets.js';
import {
  bareInvoice,
  bareMovement,
  bareReading,
  bareReversal,
  bareSettlement,
  bareShift,
  hoursIn,
  paid,
} from '../records/testing/bodies.js';
import { startStation } from '../records/testing/station.js';

const postingsOf = ({ lines }) => lines.map(({ account, amount }) => `${account} ${amount}`);

test('a revision sent without its history keeps the old one and posts the difference', async (t) => {
  const { store, send, read, entries } = await startStation(t);
  const shift = await store('shifts', bareShift({ state: 'closed' }));
  await store('readings', bareReading(shift, { closing: 1100 }));
  const sold = { qty: 100, cash: 233 };
  const first = await store('settlements', bareSettlement(shift, { ...sold, counted: 213 }));
  const second = bareSettlement(shift, { ...sold, counted: 230, id: first.id, revision: 2 });
  await store('settlements', { ...second, reason: 'notes found' });
  assert.equal(await send('settlements', first), '200 stale');

  const [edit] = (await read(`/settlements/${first.id}`)).edits;
  assert.deepEqual([edit.reason, edit.was.countedCash], ['notes found', '213.00']);
  const [posted, revised] = await entries();
  assert.deepEqual([posted.reference, revised.reference], [first.id, `${first.id}/2`]);
  assert.deepEqual(postingsOf(revised), ['1010 17.00', '1200 -17.00']);
  assert.equal(
    await send('settlements', bareSettlement(shift, sold)),
    '409 refused alreadySettled',
  );
});

test('entries take the company’s account codes, and a void or reversal undoes them', async (t) => {
  const { store, read, changeMaster, entries, balances } = await startStation(t);
  await changeMaster('companies', 'sa', {
    accounts: { ...master.get('companies', 'sa').accounts, safe: '1111' },
  });
  const balanceOfCustomer = async () => (await read('/master')).customers[0].balance;
  const shift = await store('shifts', bareShift());
  const float = await store('movements', bareMovement(shift));
  const sale = await store(
    'invoices',
    bareInvoice(shift, { customerId: 'c1', payments: [paid('credit', 23.3)] }),
  );
  assert.deepEqual((await entries()).map(postingsOf), [
    ['1020 200.00', '1111 -200.00'],
    ['1100 23.30', '4000 -20.26', '2100 -3.04'],
  ]);
  assert.equal(await balanceOfCustomer(), '4023.30');

  await store('movements', { ...float, state: 'voided', revision: 2 });
  await store('invoices', bareReversal(shift, sale));
  assert.deepEqual(await balances(), {});
  assert.equal(await balanceOfCustomer(), '4000.00');
});

async function deliver(app, entries, batchSize) {
  const waiting = [];
  for (const batch of chunk(entries, batchSize)) {
    const { results } = await ingest(app, users.supervisor, batch);
    assert.deepEqual(
      results.filter(({ code, outcome }) => code && outcome !== 'wait'),
      [],
    );
    waiting.push(...batch.filter((_, index) => results[index].outcome === 'wait'));
  }
  assert.ok(waiting.length < entries.length, 'nothing waits for ever');
  if (waiting.length > 0) await deliver(app, waiting, batchSize);
}

test('a day’s shifts in shuffled batches give the same records, books and meters', async (t) => {
  const contentOf = (sheets) =>
    sortBy(
      sheets.flatMap(entriesOf).map(({ record }) => omit(record, 'flags')),
      'id',
    );
  const odds = mapValues(USUAL_ODDS, (usual) => Math.max(usual, 0.3));
  for (const seed of [1, 2]) {
    const { nextShift } = createSampler({ master, seed, odds });
    const sheets = [0, 8, 16, 24].map(
      (hours) => nextShift({ pointId: 'p1', openedAt: hoursIn(hours), invoiceCount: 12 }).sheet,
    );
    const entries = sheets.flatMap(entriesOf);
    const [shuffled] = fc.sample(fc.shuffledSubarray(entries, { minLength: entries.length }), {
      seed,
      numRuns: 1,
    });
    const [inOrder, outOfOrder] = [await startStation(t), await startStation(t)];
    await deliver(inOrder.app, entries, entries.length);
    await deliver(outOfOrder.app, shuffled, 7);

    const balances = await inOrder.balances();
    const net = sum(
      sheets.flatMap((sheet) => salesOf(sheet, master)),
      (sale) => sale.net,
    );
    assert.equal(balances.sales, negate(net, 2));
    assert.equal(balances.employeeCash, undefined);
    assert.deepEqual(await outOfOrder.balances(), balances);
    for (const { lines } of await outOfOrder.entries())
      assert.ok(isZero(sum(lines, (line) => line.amount)));
    const stored = await readSheets(
      outOfOrder.db,
      sheets.map(({ shift }) => shift.id),
    );
    assert.deepEqual(contentOf(stored), contentOf(sheets));
    assert.deepEqual(
      omit(await outOfOrder.read('/master'), 'cursor'),
      omit(await inOrder.read('/master'), 'cursor'),
    );
  }
});
