import assert from 'node:assert/strict';
import { test } from 'node:test';
import { replaceMeter } from '#core/phone/stretches.js';
import {
  closeAt,
  closingsAt,
  createTestPhone,
  openAt,
  runningIn,
  sell,
  tickingClock,
} from '#core/testing/phone.js';
import { MORNING_MS } from '#core/testing/station.js';
import { DAY_MS } from '#core/time.js';
import { bareReading, bareShift, hoursIn } from '../testing/bodies.js';
import { copyShift, push } from '../testing/phones.js';
import { gist, startStation } from '../testing/station.js';

const phoneAhead = (code, days) =>
  createTestPhone({ code, now: tickingClock(MORNING_MS + days * DAY_MS) });

async function work(phone, opening, closing) {
  const shift = await openAt(phone, opening);
  await closeAt(phone, shift, closing);
  return shift;
}

async function assertNames(station, shift, expected, other) {
  const reply = await station.put('shifts', shift);
  assert.equal(gist(reply), expected);
  assert.equal(reply.body.params.shiftId, other.id);
}

for (const days of [0, 20, 40]) {
  test(`a point opened twice names the shift to join, with clocks ${days - 20} days apart`, async (t) => {
    const station = await startStation(t);
    const [one, other] = [await phoneAhead('D01', 20), await phoneAhead('D02', days)];
    const before = await work(one, '1000', '1100');
    await copyShift(one, other, before);
    const [first, second] = [await openAt(one, '1100'), await openAt(other, '1100')];
    const assertTwice = () => assertNames(station, second, '409 refused pointOpenedTwice', first);

    await push(station, one, before);
    await push(station, one, first);
    await assertTwice();
    await closeAt(one, first, '1200');
    await push(station, one, first, ['shifts']);
    await assertTwice();
    await push(station, one, first);
    await push(station, one, await openAt(one, '1200'));
    await assertTwice();
  });

  test(`a shift waits for the closing before it, with clocks ${days - 20} days apart`, async (t) => {
    const station = await startStation(t);
    const [one, other] = [await phoneAhead('D01', 20), await phoneAhead('D02', days)];
    const first = await openAt(one);
    await push(station, one, first);
    await closeAt(one, first, '1120');
    await copyShift(one, other, first);
    const second = await work(other, '1120', '1300');
    const third = await openAt(other, '1300');

    await assertNames(station, second, '409 wait earlierShiftOpen', first);
    await assertNames(station, third, '409 wait earlierShiftOpen', first);
    for (const shift of [first, second, third])
      assert.deepEqual(await push(station, other, shift), []);
    assert.equal((await station.masterRow('meters', 'm3')).lastReading, '1300.000');
  });
}

test('a shift opened further on, unaware of the open one, is judged by that one’s closing', async (t) => {
  for (const [closing, expected] of [
    ['1120', '200 stored'],
    ['1500', '409 refused pointOpenedTwice'],
  ]) {
    const station = await startStation(t);
    const [one, other] = [await phoneAhead('D01', 0), await phoneAhead('D02', 1)];
    const [first, second] = [await openAt(one), await openAt(other, '1120')];
    await push(station, one, first);
    await assertNames(station, second, '409 wait earlierShiftOpen', first);
    await closeAt(one, first, closing);
    await push(station, one, first);
    assert.equal(await station.send('shifts', second), expected);
  }
});

test('earlier shifts are accepted after a later one that is open', async (t) => {
  const station = await startStation(t);
  const phone = await createTestPhone();
  const earlier = [await work(phone, '1000', '1120'), await work(phone, '1120', '1300')];
  assert.deepEqual(await push(station, phone, await openAt(phone, '1300')), []);
  for (const opening of earlier) {
    await station.store('shifts', opening);
    assert.deepEqual(await push(station, phone, opening), []);
  }
  const { items } = await station.read('/readings');
  assert.deepEqual(
    items.map(({ flags }) => flags),
    [undefined, undefined, undefined],
  );
});

test('a replaced meter that shows old values again starts no second claim', async (t) => {
  const station = await startStation(t);
  const phone = await createTestPhone();
  const first = await work(phone, '1000', '1120');
  const second = await openAt(phone, '1120');
  await replaceMeter(phone, second.id, {
    readingId: runningIn(phone, second)[0].id,
    opening: '0',
    reason: 'new meter',
    closings: closingsAt(phone, second, '1200'),
  });
  await closeAt(phone, second, '1050');
  for (const shift of [first, second, await work(phone, '1050', '1400')]) {
    assert.deepEqual(await push(station, phone, shift), []);
  }
});

test('a late invoice goes into its own shift, not the next', async (t) => {
  const station = await startStation(t);
  const [supervisor, offline] = [await phoneAhead('D01', 0), await phoneAhead('D02', 0)];
  const shift = await openAt(supervisor);
  await copyShift(supervisor, offline, shift);
  await closeAt(supervisor, shift, '1030');
  for (const each of [shift, await openAt(supervisor, '1030')])
    await push(station, supervisor, each);

  for (const qty of ['10', '20']) await sell(offline, shift, { qty });
  assert.deepEqual(await push(station, offline, shift), []);
  const { employees } = await station.read(`/shifts/${shift.id}/statement`);
  assert.equal(employees[0].expectedCash, '69.90');
  assert.equal((await station.read(`/shifts/${shift.id}`)).state, 'closing');
});

test('a shift that is closed already still takes its closing time, once', async (t) => {
  const station = await startStation(t);
  const shift = await station.store('shifts', bareShift({ state: 'closed' }));
  await station.store('shifts', { ...shift, closedAt: hoursIn(8) });
  assert.equal(await station.send('shifts', { ...shift, closedAt: hoursIn(9) }), '200 stale');
  assert.equal((await station.read(`/shifts/${shift.id}`)).closedAt, hoursIn(8));
});

test('another program opens one shift at a time, and may send closed ones', async (t) => {
  const station = await startStation(t);
  const first = await station.store('shifts', bareShift());
  await station.store('readings', bareReading(first));
  const second = bareShift({ openedAt: hoursIn(8) });
  await assertNames(station, second, '409 refused pointAlreadyOpen', first);
  await assertNames(
    station,
    await openAt(await createTestPhone()),
    '409 refused pointOpenedTwice',
    first,
  );
  await station.store('shifts', bareShift({ openedAt: hoursIn(-8), state: 'closed' }));
  await station.store('shifts', { ...first, state: 'closed', closedAt: hoursIn(8) });
  await station.store('shifts', second);
  assert.equal(
    await station.send('shifts', { ...second, pointId: 'p1', revision: 2 }),
    '409 conflict recordMoved',
  );
});

test('another program closes what a phone opened', async (t) => {
  const station = await startStation(t);
  const phone = await createTestPhone();
  await push(station, phone, await work(phone, '1000', '1120'));
  const shift = await openAt(phone, '1120');
  await push(station, phone, shift);

  const [reading] = runningIn(phone, shift);
  await station.store(
    'readings',
    bareReading(shift, { id: reading.id, opening: 1120, closing: 1200 }),
  );
  await station.store(
    'shifts',
    bareShift({ id: shift.id, openedAt: shift.openedAt, state: 'closed' }),
  );
  const sheet = await station.read(`/shifts/${shift.id}/sheet`);
  assert.deepEqual(sheet.shift, { ...shift, state: 'closed' });
  assert.deepEqual(sheet.readings, [{ ...reading, closing: '1200.000' }]);
});
