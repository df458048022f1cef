import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addTestLitres, correctReading } from '#core/phone/readings.js';
import { saveDraft } from '#core/phone/sales.js';
import { keptCount } from '#core/phone/settle.js';
import { move, settle, viewOf } from '#core/settlement/testing/counts.js';
import { fingerprintOf } from '#core/sync/entries.js';
import { closeAt, handOverAt, openAt, runningIn, saleForm, sell } from '#core/testing/phone.js';
import { openForecourt } from './testing/forecourt.js';

/** Phone `a` is online and opens for e1. Phone `b` is offline and opens the same point for e2. */
async function twoPhones(t) {
  const forecourt = await openForecourt(t);
  const [a, b] = [await forecourt.phone('supervisor'), await forecourt.phone('supervisor2')];
  b.goOffline();

  async function later(action) {
    const result = await action;
    await forecourt.settle();
    return result;
  }

  /** Opens at 1000 and sells 10 L. */
  async function open(phone, employeeId = phone === a ? 'e1' : 'e2') {
    const shift = await later(openAt(phone, '1000', [employeeId]));
    await later(sell(phone, shift, { qty: '10' }));
    return shift;
  }

  /** Joins, and gives each shift on the server as its state, its readings and its count of sales. */
  async function join(phone = b) {
    await phone.goOnline();
    await later(phone.fix('joinShift'));
    const { sheets } = await forecourt.held();
    for (const { store } of [a, phone]) {
      assert.deepEqual(store.queue(), []);
      const held = await Promise.all(store.shifts().map(({ id }) => store.readSheet(id)));
      assert.deepEqual(held.map(fingerprintOf).sort(), sheets.map(fingerprintOf).sort());
    }
    const span = ({ employeeId, opening, closing }) =>
      `${employeeId} ${+opening}–${+closing || ''}`;
    return sheets.map(({ shift, readings, invoices }) => [
      shift.state,
      ...readings.map(span),
      invoices.length,
    ]);
  }
  return { forecourt, a, b, later, open, join };
}

test('two open shifts become one, with every sale, draft, float and test litre', async (t) => {
  const { a, b, open, join } = await twoPhones(t);
  const [first, second] = [await open(a), await open(b)];
  await saveDraft(b, second.id, saleForm(b, second, { qty: '5' }));
  await move(b, second, 'float', '200');
  await addTestLitres(b, second.id, { readingId: runningIn(b, second)[0].id, qty: '20' });
  assert.deepEqual(await join(), [['open', 'e1 1000–', 2]]);

  const { readings, invoices, movements, signOffs } = b.store.sheet(first.id);
  assert.deepEqual(invoices.map(({ number }) => number).sort(), [
    'D01-0001',
    'D02-0001',
    undefined,
  ]);
  assert.deepEqual([readings[0].testQty, movements.length, signOffs.length], ['20.000', 1, 2]);
});

test('the second’s handover and closing become the first’s', async (t) => {
  const { a, b, later, open, join } = await twoPhones(t);
  await open(a);
  const second = await open(b);
  await later(handOverAt(b, second, '1050'));
  await later(closeAt(b, second, '1120'));
  assert.deepEqual(await join(), [['closing', 'e1 1000–1050', 'e3 1050–1120', 2]]);
});

test('a first shift that went on selling is not closed by the second', async (t) => {
  const { a, b, later, open, join } = await twoPhones(t);
  const first = await open(a);
  await later(closeAt(b, await open(b), '1020'));
  await later(sell(a, first, { qty: '10' }));
  assert.deepEqual(await join(), [['open', 'e1 1000–', 3]]);
});

test('where both were settled, the counted cash waits as a revision', async (t) => {
  const { a, b, later, open, join } = await twoPhones(t);
  const [first, second] = [await open(a), await open(b, 'e1')];
  await closeAt(a, first, '1100');
  await later(settle(a, first, { sar: '200' }));
  await closeAt(b, second, '1120');
  await later(settle(b, second, { sar: '79.60' }));
  assert.deepEqual(await join(), [['closed', 'e1 1000–1100', 'e1 1100–1120', 2]]);

  const { sheet, state } = await viewOf(b, first);
  const sar = keptCount(b.store, sheet, 'e1').drawers.sar.amount;
  const revised = await later(settle(b, first, { sar, reason: 'joined' }));
  assert.deepEqual([state, sar, revised.difference], ['needsRevision', '279.6', '0.00']);
  assert.deepEqual(b.store.queue(), []);
});

test('a second shift that ended within the first adds no litres', async (t) => {
  const { a, b, later, open, join } = await twoPhones(t);
  const first = await open(a);
  await later(closeAt(b, await open(b), '1050'));
  await later(closeAt(a, first, '1100'));
  assert.deepEqual(await join(), [['closing', 'e1 1000–1100', 2]]);
});

test('a shift that opened at stale readings goes on from the last closing', async (t) => {
  const { a, b, later, open, join } = await twoPhones(t);
  await later(closeAt(a, await open(a), '1120'));
  await later(closeAt(a, await openAt(a, '1120'), '1200'));
  await later(closeAt(b, await open(b), '1300'));
  assert.deepEqual(await join(), [
    ['closing', 'e1 1000–1120', 1],
    ['closing', 'e1 1120–1200', 0],
    ['closing', 'e2 1200–1300', 1],
  ]);
});

test('a second shift still selling keeps only the sales after the first’s closing', async (t) => {
  const { a, b, later, open, join } = await twoPhones(t);
  const [first, second] = [await open(a), await open(b)];
  await later(closeAt(a, first, '1020'));
  await later(sell(b, second, { qty: '10' }));
  assert.deepEqual(await join(), [
    ['closing', 'e1 1000–1020', 2],
    ['open', 'e2 1020–', 1],
  ]);
});

test('where the stale one reached the server first, the earlier litres stay with their seller', async (t) => {
  const { a, b, later, open, join } = await twoPhones(t);
  await later(closeAt(b, await open(b), '1120'));
  await open(a);
  assert.deepEqual(await join(), [['open', 'e2 1000–1120', 'e1 1120–', 2]]);
});

test('litres from before the first shift’s opening are kept', async (t) => {
  const { a, b, later, open, join } = await twoPhones(t);
  await open(b);
  await later(openAt(a, '1120'));
  assert.deepEqual(await join(), [['open', 'e2 1000–1120', 'e1 1120–', 1]]);
});

test('the shift after the second follows the joined one, also in a correction', async (t) => {
  const { a, b, later, open, join } = await twoPhones(t);
  const first = await open(a);
  await later(closeAt(b, await open(b), '1120'));
  const next = await later(openAt(b, '1120'));
  assert.deepEqual(await join(), [
    ['closing', 'e1 1000–1120', 2],
    ['open', 'e1 1120–', 0],
  ]);

  const [{ id: readingId }] = a.store.sheet(first.id).readings;
  await correctReading(a, first.id, { readingId, closing: '1110', reason: 'typo' });
  assert.equal(runningIn(a, next)[0].opening, '1110.000');
});

test('a phone that got the second shift by file joins it too, doubling nothing', async (t) => {
  const { forecourt, a, b, later, open, join } = await twoPhones(t);
  const cashier = await forecourt.phone('cashier2');
  cashier.goOffline();
  await later(closeAt(a, await open(a), '1120'));
  const second = await open(b);
  await cashier.takeFrom(b, second);
  await later(sell(cashier, second, { qty: '10' }));
  await b.takeFrom(cashier, second);
  await later(sell(cashier, second, { qty: '10' }));
  await later(closeAt(b, second, '1150'));
  await join();

  await cashier.signIn('supervisor');
  assert.deepEqual(await join(cashier), [
    ['closing', 'e1 1000–1120', 1],
    ['closing', 'e2 1120–1150', 3],
  ]);
});

test('a join ends no reading at a closing from before its opening', async (t) => {
  const forecourt = await openForecourt(t);
  const [first, second] = [
    await forecourt.phone('supervisor'),
    await forecourt.phone('supervisor2'),
  ];
  second.goOffline();
  const shift = await openAt(first);
  await closeAt(second, await openAt(second), '1100');
  await forecourt.settle();
  await second.goOnline();
  second.goOffline();
  await handOverAt(second, shift, '1500');
  await closeAt(first, shift, '1550');
  await forecourt.settle();
  await second.goOnline();

  await second.fix('joinShift');
  assert.deepEqual(
    second.store.sheet(shift.id).readings.map(({ closing }) => closing),
    ['1500.000', undefined],
  );
});
