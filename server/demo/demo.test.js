import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import countBy from 'lodash/countBy.js';
import { DAY_MS } from '#core/time.js';
import { buildServer } from '../app.js';
import { currentMaster } from '../master/current.js';
import { bareShift } from '../records/testing/bodies.js';
import { gist } from '../records/testing/station.js';
import { clientsOf } from '../testing/server.js';
import { openDemo } from './database.js';
import { addSwitches } from './switches.js';

// 01:30 on 3 January in Riyadh, so that most of the history lies in the year before.
const now = () => Date.parse('2027-01-02T22:30:00Z');

let folder;
let demo;
before(async () => {
  folder = await mkdtemp(join(tmpdir(), 'fuel-station-demo-'));
  const app = buildServer({ db: await openDemo(folder, now), now });
  addSwitches(app, {});
  await app.listen({ host: '127.0.0.1', port: 0 });
  demo = clientsOf(app);
});
after(async () => {
  await demo.app.close();
  await demo.db.destroy();
  await rm(folder, { recursive: true });
});

test('the cashier’s first point is untouched, and its first meter sells at 2.33', async () => {
  const master = (await demo.as('cashier').get('/master')).body;
  const pointId = master.points[0].id;
  const meters = master.meters.filter((meter) => meter.pointId === pointId);
  const { price, taxRate } = master.products.find(({ id }) => id === master.meters[0].productId);

  assert.deepEqual(
    countBy(meters, (meter) => `${meter.lastReading} of ${meter.maxReading}`),
    { '1000.000 of 10000000.000': 6 },
  );
  assert.deepEqual([price, taxRate, master.companies[0].priceInclTax], ['2.330', '0.15', true]);
  assert.deepEqual([master.branches.length, master.employees.length], [1, 3]);
  assert.deepEqual(
    master.fiscalYears.map(({ start, closed }) => [start, closed]),
    [
      ['2027-01-01', false],
      ['2026-01-01', true],
    ],
  );
  assert.deepEqual((await demo.as('cashier').get('/shifts', { pointId })).body.items, []);
});

test('the other points have two weeks of settled shifts, across the new year', async () => {
  const { items } = (await demo.as('manager').get('/shifts', { limit: 100 })).body;
  assert.deepEqual(countBy(items, 'pointId'), { 'olaya-2': 28, 'corniche-1': 28, 'salmiya-1': 28 });
  assert.deepEqual(countBy(items, 'state'), { closed: 84 });
  assert.deepEqual(
    [items.at(-1).businessDate, items[0].businessDate],
    ['2026-12-20', '2027-01-02'],
  );
});

test('the history leaves every customer room under their limit', async () => {
  for (const { id, balance, creditLimit } of (await currentMaster(demo.db)).list('customers')) {
    assert.ok(Number(balance) > 0 && Number(balance) < 0.9 * creditLimit, `${id} owes ${balance}`);
  }
});

test('the switches make it fail or reject until they are set back', async () => {
  const shift = bareShift({
    branchId: 'corniche',
    pointId: 'corniche-1',
    fiscalYearId: 'waha-2027',
  });
  async function sendWith(body) {
    await demo.request({ method: 'PUT', path: '/demo/switches', body });
    return gist(await demo.as('supervisor').put(`/shifts/${shift.id}`, shift));
  }
  assert.equal(await sendWith({ fail: true }), '503 demoFails');
  assert.equal(await sendWith({ reject: true }), '422 refused demoRejects');
  assert.equal(await sendWith({ delayMs: 5 }), '200 stored');
});

test('a demo started again in a later year opens that year', async () => {
  const db = await openDemo(folder, () => now() + 400 * DAY_MS);
  const years = (await currentMaster(db)).list('fiscalYears', { closed: false });
  await db.destroy();
  assert.deepEqual(
    years.map(({ id }) => id),
    ['waha-2028', 'dana-2028'],
  );
});
