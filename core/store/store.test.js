import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestPhone } from '../testing/phone.js';
import { putSheet, sampleHistory } from '../testing/history.js';
import { splitLines } from './lines.js';
import { openStore } from './store.js';
import range from 'lodash/range.js';
import { emptySheet } from '../records/sheet.js';
import { contentsOf, createRig, shiftOf } from './testing/rig.js';

const idsOf = (records) => records.map(({ id }) => id);

const noting = (reads) => (disk) => ({
  files: { ...disk.files, read: (name) => reads.push(name) && disk.files.read(name) },
});

async function addClosedShifts(store, count) {
  for (const id of range(count).map((n) => `old${n}`)) {
    await store.commit((tx) => {
      tx.put('shifts', shiftOf(id, 'closed'));
      tx.put('invoices', { id: `of-${id}`, shiftId: id });
    });
  }
}

test('what was committed is there after a restart', async () => {
  const rig = await createRig();
  await rig.sell('a');
  const second = await rig.sell('a');
  await rig.store.commit((tx) => {
    tx.dequeue('invoices:i1');
    tx.remove('invoices', { id: 'i1', shiftId: 'a' });
    tx.set('device', undefined);
  });
  const store = await rig.reopen();
  assert.deepEqual(store.sheet('a').invoices, [second]);
  assert.deepEqual(idsOf(store.queue()), ['invoices:i2']);
  assert.deepEqual([store.value('invoiceCounter'), store.value('device')], [2, undefined]);
});

test('commits that start together run one after another', async () => {
  const rig = await createRig();
  const invoices = await Promise.all([rig.sell('a'), rig.sell('a'), rig.sell('a')]);
  assert.deepEqual(idsOf(invoices), ['i1', 'i2', 'i3']);
});

test('work that throws changes nothing, tells no listener and blocks no later commit', async () => {
  const rig = await createRig();
  let changes = 0;
  rig.store.subscribe(() => (changes += 1));
  const failing = rig.store.commit((tx) => {
    tx.set('invoiceCounter', 9);
    tx.put('invoices', { id: 'x', shiftId: '../elsewhere' });
  });
  await assert.rejects(failing, { code: 'invalidRecord' });
  assert.equal((await rig.sell('a')).id, 'i1');
  assert.equal(changes, 1);
});

test('only what a commit changed gets a new identity', async () => {
  const rig = await createRig();
  const { store } = rig;
  const [sheet, shifts, queue] = [store.sheet('a'), store.shifts(), store.queue()];
  await store.commit((tx) => tx.set('lastSyncAt', 1));
  assert.ok(store.sheet('a') === sheet && store.queue() === queue);
  await rig.sell('a');
  assert.ok(store.sheet('a').readings === sheet.readings && store.shifts() === shifts);
  assert.deepEqual([sheet.invoices.length, store.sheet('a').invoices.length], [0, 1]);
});

test('a record put under another shift leaves the first', async () => {
  const rig = await createRig();
  const invoice = await rig.sell('a');
  await rig.store.commit((tx) => {
    tx.put('shifts', shiftOf('b'));
    tx.put('invoices', { ...invoice, shiftId: 'b' });
  });
  const store = await rig.reopen();
  assert.deepEqual(
    [idsOf(store.sheet('a').invoices), idsOf(store.sheet('b').invoices)],
    [[], ['i1']],
  );
});

test('a start reads the open and the queued shifts, and no history', async () => {
  const rig = await createRig();
  await addClosedShifts(rig.store, 5);
  await rig.sell('old2');
  await rig.outliveLog();
  const reads = [];
  const store = await rig.reopen(noting(reads));
  assert.deepEqual(
    reads.map((name) => name.split('.')[0]),
    ['index', 'state', 'shift-a', 'shift-old2'],
  );
  assert.equal(store.sheet('old1'), undefined);
  assert.deepEqual(idsOf((await store.readSheet('old1')).invoices), ['of-old1']);
  assert.equal(store.sheet('old1'), undefined);
  assert.equal(await store.loadSheet('old1'), store.sheet('old1'));
  assert.equal(await store.loadSheet('unknown'), undefined);
});

test('memory holds the shifts in use, and the last twelve others', async () => {
  const { store } = await createRig();
  await addClosedShifts(store, 30);
  await store.loadSheet('a');
  const loaded = store.shifts().filter(({ id }) => store.sheet(id));
  assert.deepEqual(idsOf(loaded).sort(), ['a', ...range(18, 30).map((n) => `old${n}`)]);
});

test('a staged sheet is not seen until it is adopted', async () => {
  const rig = await createRig();
  const sheet = { ...emptySheet(shiftOf('b', 'closed')), invoices: [{ id: 'x', shiftId: 'b' }] };
  await rig.store.commit((tx) => tx.stage(sheet));
  assert.equal(await (await rig.reopen()).loadSheet('b'), undefined);
  await rig.store.commit((tx) => tx.adopt(sheet.shift));
  assert.deepEqual(await (await rig.reopen()).loadSheet('b'), sheet);
});

test('the queue, the master data and the log do not grow with use', async () => {
  const rig = await createRig();
  for (const round of range(2000)) {
    rig.timeMs += 30_000;
    const { id } = await rig.sell('a');
    await rig.store.commit((tx) => {
      tx.dequeue(`invoices:${id}`);
      if (round % 100 === 0) tx.set('master', { round, rows: 'x'.repeat(100_000) });
    });
  }
  const sizeOf = async (volume) => (await rig.disk.files.read(await rig.fileOf(volume))).length;
  assert.equal((await rig.disk.files.list()).length, 4);
  assert.ok((await sizeOf('state')) < 70_000 && (await sizeOf('master')) < 101_000);
  assert.ok((await rig.disk.flushed.heads()).length <= 42);
  const before = await contentsOf(rig.store);
  assert.deepEqual(await contentsOf(await rig.reopen()), before);
});

test('the log is also kept short on a phone that is restarted after every sale', async () => {
  const rig = await createRig();
  for (let sale = 0; sale < 50; sale += 1) {
    rig.timeMs += 600_000;
    await rig.reopen();
    await rig.sell('a');
  }
  assert.ok((await rig.disk.flushed.heads()).length <= 11);
});

test('a long index is rewritten in few lines, and keeps every shift', async () => {
  const phone = await createTestPhone();
  const history = [...sampleHistory({ shifts: 160, invoiceCount: 1 })];
  for (const sheet of history) await putSheet(phone.store, sheet);
  phone.disk.powerCut();

  const store = await openStore({ ...phone.disk, now: phone.now });
  assert.deepEqual(store.shifts(), history.map(({ shift }) => shift).reverse());
  assert.deepEqual(store.damage(), []);
  await store.commit((tx) => tx.put('shifts', history[0].shift));
  const [file] = (await phone.disk.files.list()).filter((name) => name.startsWith('index.'));
  assert.ok(splitLines(await phone.disk.files.read(file)).length <= 20);
});
