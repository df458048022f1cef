import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import range from 'lodash/range.js';
import { createDice } from '../sample/dice.js';
import { contentsOf, createRig, MINUTE_MS, shiftOf } from './testing/rig.js';

const SHIFT_IDS = ['a', ...range(15).map((n) => `s${n}`)];
const SEEDS = Number(process.env.STORE_SEEDS ?? 15);

/** Up to four changes, across shifts. A few are large enough to take several rows of the log. */
function randomWork(dice) {
  const steps = range(dice.between(1, 4)).map(() => {
    const shiftId = dice.pick(SHIFT_IDS);
    const id = `${shiftId}-${dice.between(1, 4)}`;
    const note = 'ديزل'.repeat(dice.chance(0.003) ? 130_000 : dice.pick([1, 1, 20, 2000]));
    const state = dice.pick(['open', 'closed', 'closed']);
    const counter = dice.between(1, 9999);
    return dice.pick([
      (tx) => tx.put('shifts', shiftOf(shiftId, state)),
      (tx) => tx.put('invoices', { id, shiftId, counter, note }),
      (tx) => tx.remove('invoices', { id, shiftId }),
      (tx) => tx.enqueue({ id, shiftId, counter, note }),
      (tx) => tx.dequeue(id),
      (tx) => tx.set('invoiceCounter', counter),
      (tx) => tx.set('master', { counter, note }),
    ]);
  });
  return (tx) => steps.forEach((step) => step(tx));
}

function disturb(rig, dice) {
  rig.timeMs += dice.pick([0, 500, 5000, 5000, MINUTE_MS, 10 * MINUTE_MS]);
  if (dice.chance(0.05)) rig.clockErrorMs = dice.between(-1e9, 1e9);
  if (dice.chance(0.08)) rig.disk.cutPowerAfter(dice.between(0, 5));
  if (dice.chance(0.05)) rig.disk.fill({ files: dice.chance(0.7), flushed: dice.chance(0.4) });
  else if (dice.chance(0.15)) rig.disk.free();
}

/** Gives the same commits to a store that meets every fault and to one that meets none. */
async function compareUnderFaults(seed, { flushes }) {
  const dice = createDice(seed);
  const [rig, calm] = [await createRig({ seed, flushes }), await createRig()];
  for (const { store } of [rig, calm]) {
    await store.commit((tx) => SHIFT_IDS.forEach((id) => tx.put('shifts', shiftOf(id, 'closed'))));
  }
  const agree = async () =>
    isDeepStrictEqual(await contentsOf(rig.store), await contentsOf(calm.store));

  for (const step of range(150)) {
    disturb(rig, dice);
    const work = randomWork(dice);
    const { powerCuts } = rig.disk;
    const error = await rig.store.commit(work).catch((thrown) => thrown);
    const wasCut = rig.disk.powerCuts > powerCuts;
    if (!error) await calm.store.commit(work);
    if (!wasCut && !dice.chance(0.05)) continue;

    await rig.reopen();
    // Nobody saw the outcome of a commit that the power cut, so it may have gone either way.
    if (error && wasCut && !(await agree())) await calm.store.commit(work);
    assert.ok(await agree(), `seed ${seed} differs at step ${step}`);
    assert.deepEqual(rig.store.damage(), [], `seed ${seed} reports damage at step ${step}`);
  }
}

test('no power cut, full disk or jump of the clock loses a commit or keeps half of one', async () => {
  for (const seed of range(SEEDS)) await compareUnderFaults(seed, { flushes: true });
});

test('the same faults do lose commits when the log does not flush', async () => {
  await assert.rejects(compareUnderFaults(1, { flushes: false }), /seed 1/);
});

test('a sale that a full disk refused is not there later, and its number is not used up', async () => {
  const rig = await createRig();
  rig.disk.fill();
  await assert.rejects(rig.sell('a'), { code: 'writeFailed' });
  assert.deepEqual(rig.store.sheet('a').invoices, []);
  assert.deepEqual((await rig.reopen()).sheet('a').invoices, []);
  rig.disk.free();
  assert.equal((await rig.sell('a')).number, 'D03-1');
});

test('a sale that the log stored but reported as failed does not come back', async () => {
  const rig = await createRig();
  await rig.reopen(({ flushed }) => ({
    flushed: {
      ...flushed,
      put: (...row) => flushed.put(...row).then(() => Promise.reject(new Error('I/O error'))),
    },
  }));
  await assert.rejects(rig.sell('a'), { code: 'writeFailed' });
  assert.deepEqual((await rig.reopen()).sheet('a').invoices, []);
});

test('a sale that only the log could take stays there until a file has it', async () => {
  const rig = await createRig();
  rig.disk.fill({ files: true });
  const invoice = await rig.sell('a');
  await rig.outliveLog();
  rig.disk.powerCut();
  assert.deepEqual((await rig.reopen()).sheet('a').invoices, [invoice]);

  rig.disk.free();
  await rig.outliveLog();
  assert.ok((await rig.disk.flushed.heads()).length < 13);
  rig.disk.powerCut();
  assert.deepEqual((await rig.reopen()).sheet('a').invoices, [invoice]);
  assert.deepEqual(rig.store.damage(), []);
});

test('a clock put forward by a year does not make the log drop a new sale', async () => {
  const rig = await createRig();
  await rig.sell('a');
  await rig.sell('a');
  rig.clockErrorMs = 365 * 24 * 60 * MINUTE_MS;
  await rig.sell('a');
  assert.equal((await rig.disk.flushed.heads()).length, 4);
});
