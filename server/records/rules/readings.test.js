import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { correctReading } from '#core/phone/readings.js';
import { handOverMeters } from '#core/phone/stretches.js';
import { closeAt, closingsAt, createTestPhone, openAt, runningIn } from '#core/testing/phone.js';
import { ingest } from '../ingest.js';
import { bareReading, bareShift, hoursIn } from '../testing/bodies.js';
import { copyShift, push } from '../testing/phones.js';
import { startStation } from '../testing/station.js';

const OVERLAP = '409 refused readingsOverlap';

async function withMeter(t) {
  const station = await startStation(t);
  const stored = async () => (await station.read('/readings')).items.reverse();
  return {
    ...station,
    stored,
    spans: async () =>
      (await stored()).map(({ opening, closing }) => [opening, closing].map(Number)),
    /** A reading in a closed shift of its own. */
    async readingAt(hours, opening, closing, fields) {
      const shift = await station.store(
        'shifts',
        bareShift({ openedAt: hoursIn(hours), state: 'closed' }),
      );
      return bareReading(shift, { opening, closing, ...fields });
    },
  };
}

test('a reading that a closed shift left running blocks no other until it closes', async (t) => {
  const { readingAt, send, store } = await withMeter(t);
  const left = await store('readings', await readingAt(0, 1000, null));
  await store('readings', await readingAt(0, 1000, 1120));
  assert.equal(await send('readings', { ...left, closing: 1050 }), OVERLAP);
});

test('stretches of one meter never overlap', async (t) => {
  const { readingAt, send, store } = await withMeter(t);
  await store('readings', await readingAt(0, 1000, 1120));
  const second = await store('readings', await readingAt(8, 1120, 1200));
  for (const [hours, opening, closing] of [
    [16, 1150, 1300],
    [16, 1000, 1120],
    [16, 900, 1001],
    [16, 1199],
    [-8, 900, 1001],
    [900, 1150, 1300],
  ]) {
    assert.equal(await send('readings', await readingAt(hours, opening, closing)), OVERLAP);
  }
  assert.equal(
    await send('readings', await readingAt(16, 1050, 1300, { openingReason: 'as read' })),
    OVERLAP,
  );

  const running = await store('readings', await readingAt(16, 1250));
  assert.equal(await send('readings', { ...running, id: randomUUID(), employeeId: 'e2' }), OVERLAP);
  assert.equal(await send('readings', { ...second, closing: 1251, revision: 2 }), OVERLAP);
  await store('readings', await readingAt(-8, 900, 1000));
});

test('a meter may roll over, come round again, or be replaced between shifts', async (t) => {
  const { readingAt, send, store, changeMaster, masterRow } = await withMeter(t);
  await changeMaster('meters', 'm3', { maxReading: '10000.000' });
  await store('readings', await readingAt(0, 1000, 9990));
  await store('readings', await readingAt(1, 9990, 10));
  assert.equal(await send('readings', await readingAt(2, 5, 500)), OVERLAP);
  await store('readings', await readingAt(2, 10, 2000));
  await store('readings', await readingAt(3, 2000, 3000));

  const replaced = { meterId: 'm1' };
  const shift = await store('shifts', bareShift({ pointId: 'p1' }));
  await store('readings', bareReading(shift, { ...replaced, closing: 1120 }));
  const fresh = {
    ...replaced,
    opening: 0,
    closing: 1100,
    openingReason: 'new meter',
    recordedAt: hoursIn(8),
  };
  await store('readings', bareReading(shift, fresh));
  assert.equal((await masterRow('meters', 'm1')).lastReading, '1100.000');
});

test('a link that leads nowhere hides no overlap, and an old replacement is not forgotten', async (t) => {
  const { readingAt, send, store } = await withMeter(t);
  const old = await store('readings', await readingAt(8, 1000, 1120, { previousId: randomUUID() }));
  assert.equal(
    await send('readings', await readingAt(0, 900, 1100, { previousId: randomUUID() })),
    OVERLAP,
  );

  const weeks = [
    [1120, 1200],
    [0, 500, { startedBy: 'replacement' }],
    [500, 900],
    [900, 1150],
  ];
  for (const [week, reading] of weeks.entries()) {
    await store('readings', await readingAt((week + 1) * 168, ...reading));
  }
  await store('readings', { ...old, closing: 1130, revision: 2 });
});

test('a break is flagged until the missing stretch arrives, and the meter keeps its last closing', async (t) => {
  const { readingAt, store, stored, as } = await withMeter(t);
  const flags = async () => (await stored()).map((reading) => reading.flags?.join());
  await store('readings', await readingAt(0, 1000, 1120));
  const last = await store('readings', await readingAt(16, 1200, 1300));
  assert.deepEqual(await flags(), [undefined, 'openingDiffers']);
  await store('readings', await readingAt(8, 1120, 1200, { unitPrice: 2.18 }));
  assert.deepEqual(await flags(), [undefined, 'oldPrice', undefined]);

  const { meters } = (await as('cashier').get('/master')).body;
  const { lastReading, lastReadingId, lastReadingAt } = meters.find(({ id }) => id === 'm3');
  assert.deepEqual([lastReading, lastReadingId, lastReadingAt], ['1300.000', last.id, hoursIn(16)]);
});

test('a cashier opens only at the last closing', async (t) => {
  const { readingAt, send, store } = await withMeter(t);
  const opens = async (...reading) => send('readings', await readingAt(...reading), 'cashier');
  assert.equal(await opens(0, 1050), '403 refused openingNotPrefilled');
  const first = await store('readings', await readingAt(0, 1000), 'cashier');
  assert.equal(await opens(8, 1120, null, { previousId: first.id }), '409 wait awaitingRecord');
  await store('readings', { ...first, closing: 1120 });
  assert.equal(await opens(8, 1150), '403 refused openingNotPrefilled');
  assert.equal(await opens(8, 1120), '200 stored');
});

for (const order of [
  'open close correct',
  'open correct close',
  'correct open close',
  'correct close',
]) {
  for (const [typed, closing] of [
    ['1500', 1500],
    ['1380', 1350],
  ]) {
    test(`a corrected closing carries into a shift that closes at ${typed}: ${order}`, async (t) => {
      const station = await withMeter(t);
      const one = await createTestPhone();
      const other = await createTestPhone({ code: 'D04', now: one.now });
      const first = await openAt(one);
      const [{ id: readingId }] = runningIn(one, first);
      await closeAt(one, first, '1380');
      await push(station, one, first);
      await copyShift(one, other, first);
      const second = await openAt(other, '1380');
      await correctReading(one, first.id, { readingId, closing: '1350', reason: 'typo' });

      for (const step of order.split(' ')) {
        if (step === 'close') await closeAt(other, second, typed);
        const [phone, shift] = step === 'correct' ? [one, first] : [other, second];
        assert.deepEqual(await push(station, phone, shift), []);
      }
      assert.deepEqual(await push(station, other, second), []);
      assert.deepEqual(await station.spans(), [
        [1000, 1350],
        [1350, closing],
      ]);
      assert.equal((await station.masterRow('meters', 'm3')).lastReading, `${closing}.000`);
    });
  }
}

test('a shift opened unaware of a handover follows the stretch after that handover', async (t) => {
  const { readingAt, store, spans } = await withMeter(t);
  const first = await store('readings', await readingAt(0, 1000, 1200));
  const after = { previousId: first.id };
  const handedOver = { ...first, ...after, id: randomUUID(), startedBy: 'handover', opening: 1200 };
  await store('readings', { ...handedOver, closing: null });
  await store('readings', await readingAt(8, 1500, 1600, after));
  await store('readings', { ...handedOver, closing: 1505 });
  assert.deepEqual((await spans()).sort(), [
    [1000, 1200],
    [1200, 1505],
    [1505, 1600],
  ]);
});

test('a phone’s own carry and the server’s are one revision', async (t) => {
  const station = await withMeter(t);
  const phone = await createTestPhone();
  const shift = await openAt(phone);
  const [{ id: readingId }] = runningIn(phone, shift);
  const closings = closingsAt(phone, shift, '1380');
  await handOverMeters(phone, shift.id, { readingIds: [readingId], employeeId: 'e2', closings });
  await push(station, phone, shift);
  await correctReading(phone, shift.id, { readingId, closing: '1350', reason: 'typo' });

  const laterFirst = phone.store.sheet(shift.id).readings.toReversed();
  const entries = laterFirst.map((record) => ({ entity: 'readings', record }));
  const { results } = await ingest(station.app, phone.user, entries);
  assert.deepEqual(
    results.map(({ outcome, revision }) => [outcome, revision]),
    [
      ['same', 2],
      ['stored', 2],
    ],
  );
});

test('another program’s correction carries too, but never past the next closing', async (t) => {
  const { readingAt, send, store, spans } = await withMeter(t);
  const first = await store('readings', await readingAt(0, 1000, 1380));
  await store('readings', await readingAt(8, 1380, 1380));
  await store('readings', await readingAt(16, 1380, 1500, { closingReason: 'checked' }));
  assert.equal(
    await send('readings', { ...first, closing: 1600, revision: 2 }),
    '409 refused passesNextClosing',
  );
  await store('readings', { ...first, closing: 1400, revision: 2 });
  assert.deepEqual(await spans(), [
    [1000, 1400],
    [1400, 1400],
    [1400, 1500],
  ]);
});

for (const linked of [true, false]) {
  test(`a correction carries through weeks of standing idle, ${linked ? 'by links' : 'by time'}`, async (t) => {
    const { readingAt, store, spans } = await withMeter(t);
    const readings = [await store('readings', await readingAt(0, 1000, 1380))];
    for (const [week, closing] of [1380, 1380, 1380, 1500, 1600].entries()) {
      const { id, closing: opening } = readings.at(-1);
      const next = await readingAt(
        (week + 1) * 168,
        opening,
        closing,
        linked && { previousId: id },
      );
      readings.push(await store('readings', next));
    }
    await store('readings', { ...readings[0], closing: 1400, revision: 2 });
    assert.deepEqual(
      (await spans()).map(([opening]) => opening),
      [1000, 1400, 1400, 1400, 1400, 1500],
    );
  });
}
