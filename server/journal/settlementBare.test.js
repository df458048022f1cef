import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  bareInvoice,
  bareReading,
  bareSettlement,
  bareShift,
  paid,
} from '../records/testing/bodies.js';
import { startStation } from '../records/testing/station.js';

/** 100 L on the meter, 10 L of them invoiced in cash. */
async function setUp(t) {
  const station = await startStation(t);
  const shift = await station.store('shifts', bareShift());
  await station.store('readings', bareReading(shift, { closing: 1100 }));
  await station.store('invoices', bareInvoice(shift));
  return { station, shift };
}

const sold = { sales: '-202.61', tax: '-30.39' };

for (const [title, line, books] of [
  ['leaves the gap', { cash: 23.3 }, { sales: '-20.26', tax: '-3.04', employeeDues: '3.30' }],
  ['sells the gap for cash', { cash: 233 }, { ...sold, employeeDues: '213.00' }],
  [
    'sells it by card and coupon too',
    { cash: 40, network: 180, coupon: 13 },
    { ...sold, cardClearing: '180.00', coupons: '13.00', employeeDues: '20.00' },
  ],
]) {
  test(`a bare settlement whose line ${title}`, async (t) => {
    const { station, shift } = await setUp(t);
    const body = bareSettlement(shift, { qty: 100, cash: line.cash, counted: 20 });
    await station.store('settlements', { ...body, lines: [{ ...body.lines[0], ...line }] });
    assert.deepEqual(await station.balances(), { ...books, safe: '20.00' });
  });
}

test('a bare settlement counts foreign cash in its one sum', async (t) => {
  const { station, shift } = await setUp(t);
  const payments = [paid('cash', 4, 'usd', 3.75), paid('cash', 8.3)];
  await station.store('invoices', bareInvoice(shift, { payments }));
  await station.store('settlements', bareSettlement(shift, { qty: 100, cash: 233, counted: 230 }));
  assert.deepEqual(await station.balances(), { ...sold, safe: '230.00', employeeDues: '3.00' });
});

test('a bare settlement with wrong arithmetic is refused', async (t) => {
  const { station, shift } = await setUp(t);
  for (const wrong of [
    { difference: 5 },
    { expectedCash: 23.3 },
    { qty: 90 },
    { cash: 100 },
    { cash: 20 },
    { lines: [{ meterId: 'm3', qty: 100, cash: 23.3, credit: 209.7, coupon: 0, network: 0 }] },
  ]) {
    const body = bareSettlement(shift, { qty: 100, cash: 233, ...wrong });
    assert.equal(
      await station.send('settlements', body),
      '422 refused wrongFigure',
      JSON.stringify(wrong),
    );
  }
});

test('a repeat of a bare settlement is the same record after a late invoice', async (t) => {
  const { station, shift } = await setUp(t);
  const body = await station.store('settlements', bareSettlement(shift, { qty: 100, cash: 233 }));
  const first = await station.read(`/settlements/${body.id}`);
  await station.store('invoices', bareInvoice(shift, { payments: [paid('network', 23.3)] }));
  for (const repeat of [body, { ...body, countedCash: '233.00' }]) {
    assert.equal(await station.send('settlements', repeat), '200 same');
  }
  assert.deepEqual(await station.read(`/settlements/${body.id}`), first);
  assert.equal((await station.balances()).sales, sold.sales);
});

test('a bare settlement changes only by a revision with a reason', async (t) => {
  const { station, shift } = await setUp(t);
  const first = await station.store(
    'settlements',
    bareSettlement(shift, { qty: 100, cash: 233, counted: 200 }),
  );
  const recount = { ...first, countedCash: 233, difference: 0 };
  assert.match(
    await station.send('settlements', { ...recount, id: randomUUID() }),
    /^409 .* alreadySettled$/,
  );
  assert.equal(await station.send('settlements', recount), '409 conflict editedElsewhere');
  assert.match(
    await station.send('settlements', { ...recount, revision: 2 }),
    /refused reasonRequired/,
  );
  await station.store('settlements', { ...recount, revision: 2, reason: 'Recounted' });
  assert.equal(await station.send('settlements', first), '200 stale');
  assert.deepEqual(await station.balances(), { ...sold, safe: '233.00' });
});
