import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import range from 'lodash/range.js';
import { createDice } from '../sample/dice.js';
import { contentsOf, createRig, shiftOf } from './testing/rig.js';

const HARMS = {
  'has a changed letter': (text) => text.replace(/e(?=[^\n]*\n$)/, 'E'),
  'has lost its last line': (text) => text.slice(0, text.trimEnd().lastIndexOf('\n')),
  'is cut in half': (text) => text.slice(0, text.length >> 1),
  'is all zeros': (text) => '\0'.repeat(text.length),
  'is empty': () => '',
  'is gone': () => undefined,
};

const idsOf = (records) => records.map(({ id }) => id);
const partsOf = (store) => store.damage().map(({ part }) => part);

/** Shift `old` is closed and synced, with i1 and i2. Shift `a` has i3 and i4 in the queue. */
async function usedRig() {
  const rig = await createRig();
  await rig.store.commit((tx) => tx.put('shifts', shiftOf('old', 'closed')));
  for (const shiftId of ['old', 'old', 'a', 'a']) await rig.sell(shiftId);
  await rig.store.commit((tx) => {
    tx.dequeue('invoices:i1');
    tx.dequeue('invoices:i2');
    tx.set('master', { companies: [] });
    tx.set('syncPlaces', {});
  });
  await rig.outliveLog();
  return rig;
}

for (const [harm, change] of Object.entries(HARMS)) {
  test(`an old shift's file that ${harm} is reported, and fetched anew`, async () => {
    const rig = await usedRig();
    await rig.spoil('shift-old', change);
    const store = await rig.reopen();
    await store.loadSheet('old');
    const [report] = store.damage();
    assert.deepEqual(report, { file: 'shift-old.1.damaged', part: 'shift', shiftId: 'old' });
    assert.ok((await rig.disk.files.list()).includes(report.file));
    await rig.sell('a');
    assert.equal(store.value('syncPlaces'), undefined);
  });
}

test('the whole lines around a damaged one are kept, and its number is not given again', async () => {
  const rig = await usedRig();
  await rig.spoil('shift-a', (text) => text.replace('D03-3', 'D03-8'));
  const store = await rig.reopen();
  assert.deepEqual(idsOf(store.sheet('a').invoices), ['i4']);
  assert.deepEqual(idsOf(store.queue()), ['invoices:i4']);
  assert.match(await rig.disk.files.read(store.damage()[0].file), /D03-8/);
  assert.equal((await rig.sell('a')).number, 'D03-5');
});

test('with the queue and the counter lost, unsynced sales are queued and numbers run on', async () => {
  const rig = await usedRig();
  await rig.spoil('state', () => undefined);
  const store = await rig.reopen();
  assert.deepEqual(partsOf(store), ['state']);
  assert.deepEqual(idsOf(store.queue()), ['shifts:a', 'invoices:i3', 'invoices:i4']);
  assert.ok(store.queue().every(({ sent }) => sent));
  assert.deepEqual(store.value('device'), { code: 'D03' });
  assert.equal((await rig.sell('a')).number, 'D03-5');
});

test('a lost index is rebuilt from the shifts', async () => {
  const rig = await usedRig();
  const before = await contentsOf(rig.store);
  await rig.spoil('index', () => '');
  assert.deepEqual(await contentsOf(await rig.reopen()), before);
  assert.deepEqual(partsOf(rig.store), ['index']);
});

test('a damaged log may have held sales that no file has, so numbers skip ahead, once', async () => {
  const rig = await usedRig();
  await rig.disk.flushed.keep(0, 0);
  await rig.disk.flushed.put(0, 'no checksum', '');
  await rig.reopen();
  const store = await rig.reopen();
  assert.deepEqual(partsOf(store), ['log']);
  assert.deepEqual(idsOf(store.sheet('a').invoices), ['i3', 'i4']);
  assert.equal((await rig.sell('a')).number, 'D03-105');
});

test('damage is reported after every start until it is dismissed', async () => {
  const rig = await usedRig();
  await rig.spoil('master', () => '');
  await rig.reopen();
  assert.deepEqual(partsOf(await rig.reopen()), ['master']);
  await rig.store.dismissDamage();
  assert.deepEqual(partsOf(await rig.reopen()), []);
});

test('a file that cannot be read stops the start, and is not taken for an empty one', async () => {
  const rig = await usedRig();
  const unreadable = ({ files }) => ({
    files: { ...files, read: () => Promise.reject(new Error('I/O error')) },
  });
  await assert.rejects(rig.reopen(unreadable), { code: 'readFailed' });
  assert.deepEqual(partsOf(await rig.reopen()), []);
});

test('any harm to any file is reported or changes nothing, and never repeats a number', async () => {
  for (const seed of range(200)) {
    const dice = createDice(seed);
    const rig = await usedRig();
    const before = await contentsOf(rig.store);
    await rig.spoil(dice.pick(['index', 'state', 'master', 'shift-a', 'shift-old']), (text) => {
      const start = dice.between(0, text.length);
      const end = start + dice.pick([0, 1, 50, text.length]);
      return text.slice(0, start) + dice.pick(['', '\n', '\0\0', '7', text]) + text.slice(end);
    });
    const after = await contentsOf(await rig.reopen());
    assert.ok(rig.store.damage().length > 0 || isDeepStrictEqual(after, before), `seed ${seed}`);
    for (const { id } of rig.store.sheet('a').invoices) {
      assert.ok(rig.store.queueItem(`invoices:${id}`), `seed ${seed}`);
    }
    assert.equal((await rig.sell('a')).number, 'D03-5', `seed ${seed}`);
  }
});
