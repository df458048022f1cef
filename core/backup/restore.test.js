import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import pick from 'lodash/pick.js';
import { voidInvoice } from '../phone/corrections.js';
import { saveDraft, saveSale, voidDraft } from '../phone/sales.js';
import { workOnShift } from '../phone/shiftWork.js';
import { signOff } from '../phone/signOff.js';
import { openStore } from '../store/store.js';
import { contentsOf } from '../store/testing/rig.js';
import { joinShifts } from '../sync/join/join.js';
import { createDisk } from '../testing/disk.js';
import { putSheet, sampleHistory } from '../testing/history.js';
import { closeAt, createTestPhone, openAt, saleForm, sell } from '../testing/phone.js';
import { keptBackups } from './create.js';
import { backUp, restore } from './testing/backups.js';

const TEN_LITRES = { qty: '10' };

async function sellingPhone(options) {
  const phone = await createTestPhone(options);
  const shift = await openAt(phone);
  const draft = () => saveDraft(phone, shift.id, saleForm(phone, shift, TEN_LITRES));
  return { phone, shift, draft, sheet: () => phone.store.sheet(shift.id) };
}

const effectOf = (shown) => pick(shown, 'returning', 'replaced', 'kept');

test('acceptance check 10: a draft deleted after the backup is back', async () => {
  const { phone, shift, draft, sheet } = await sellingPhone();
  const made = await draft();
  const backup = await backUp(phone);
  await voidDraft(phone, shift.id, made.id);
  await restore(phone, backup);
  assert.deepEqual(sheet().invoices, [made]);
});

test('an unsynced void is undone, in the sign-off too, and its history is kept', async () => {
  const { phone, shift, sheet } = await sellingPhone();
  const { id } = await sell(phone, shift, TEN_LITRES);
  const backup = await backUp(phone);
  await voidInvoice(phone, shift.id, { invoiceId: id, reason: 'by mistake' });
  await signOff(phone, shift.id);
  assert.deepEqual(effectOf(await restore(phone, backup)), { returning: 0, replaced: 1, kept: 3 });
  const [{ state, reason, edits }] = sheet().invoices;
  assert.deepEqual(
    [state, reason, edits.map(({ by }) => by)],
    ['saved', undefined, ['supervisor', 'admin']],
  );
  assert.equal(sheet().signOffs[0].total, '23.30');
  assert.ok(phone.store.queueItem(`invoices:${id}`));
});

test('a void that has synced stays', async () => {
  const { phone, shift, sheet } = await sellingPhone();
  const { id } = await sell(phone, shift, TEN_LITRES);
  const backup = await backUp(phone);
  await voidInvoice(phone, shift.id, { invoiceId: id, reason: 'by mistake' });
  await phone.store.commit((tx) => tx.dequeue(`invoices:${id}`));
  await restore(phone, backup);
  assert.equal(sheet().invoices[0].state, 'voided');
  assert.equal(phone.store.queueItem(`invoices:${id}`), undefined);
});

test('backup at D03-0142, sell to 0150, restore: 0143 to 0150 are kept and 0151 is next', async () => {
  const { phone, shift, sheet } = await sellingPhone();
  await phone.store.commit((tx) => tx.set('invoiceCounter', 141));
  await sell(phone, shift, TEN_LITRES);
  const backup = await backUp(phone);
  for (let sale = 0; sale < 8; sale += 1) await sell(phone, shift, TEN_LITRES);
  const before = sheet().invoices;
  await restore(phone, backup);
  assert.deepEqual([sheet().invoices, before.at(-1).number], [before, 'D03-0150']);
  assert.equal((await sell(phone, shift, TEN_LITRES)).number, 'D03-0151');
});

test('a draft sold since stays sold, and a shift closed since stays closed', async () => {
  const { phone, shift, draft, sheet } = await sellingPhone();
  const { form } = await draft();
  const backup = await backUp(phone);
  await saveSale(phone, shift.id, form);
  await closeAt(phone, shift, '1010');
  const before = sheet();
  await restore(phone, backup);
  assert.equal(sheet(), before);
});

test('a newer draft is replaced, and the safety backup brings it back', async () => {
  const { phone, draft, sheet } = await sellingPhone();
  const folder = createDisk().files;
  const backup = await backUp(phone);
  const newer = await draft();
  assert.equal((await restore(phone, backup, { folder })).replaced, 1);
  assert.deepEqual(sheet().invoices, []);
  await restore(phone, await folder.read(keptBackups(phone.store)[0].fileName));
  assert.deepEqual(sheet().invoices, [newer]);
});

test('without room for the safety backup, nothing is restored', async () => {
  const { phone, draft, sheet } = await sellingPhone();
  const backup = await backUp(phone);
  const newer = await draft();
  const full = createDisk();
  full.fill();
  await assert.rejects(restore(phone, backup, { folder: full.files }), { code: 'writeFailed' });
  assert.deepEqual(sheet().invoices, [newer]);
});

test('a shift that was joined to another since does not come back to count twice', async () => {
  const { phone, shift } = await sellingPhone();
  const first = await sellingPhone({ code: 'D04' });
  await sell(phone, shift, TEN_LITRES);
  const backup = await backUp(phone);
  await putSheet(phone.store, first.sheet());
  await workOnShift(phone, { shiftId: shift.id, duty: 'supervise' }, (work) =>
    joinShifts(phone, work, first.shift.id),
  );
  const before = await contentsOf(phone.store);
  await restore(phone, backup);
  assert.deepEqual(await contentsOf(phone.store), before);
});

test('another phone’s backup adds its closing to a shift that this phone holds open', async () => {
  const other = await sellingPhone({ code: 'D04' });
  const phone = await createTestPhone();
  await putSheet(phone.store, other.sheet());
  await closeAt(other.phone, other.shift, '1120');
  await restore(phone, await backUp(other.phone));
  assert.deepEqual(phone.store.sheet(other.shift.id), other.sheet());
  assert.deepEqual(
    phone.store.queue().map(({ entity }) => entity),
    ['shifts', 'readings'],
  );
});

async function lostPhone() {
  const { phone, shift, draft } = await sellingPhone();
  for (const sheet of sampleHistory({ shifts: 3, invoiceCount: 5 }))
    await putSheet(phone.store, sheet);
  await sell(phone, shift, TEN_LITRES);
  await draft();
  return { backup: await backUp(phone), ...(await contentsOf(phone.store)) };
}

test('a new phone gets everything, queues what had not synced, and keeps its own numbers', async () => {
  const { backup, sheets, queue } = await lostPhone();
  const phone = await createTestPhone({ code: 'D09' });
  await restore(phone, backup);
  assert.deepEqual((await contentsOf(phone.store)).sheets, sheets);
  assert.deepEqual(
    new Set(phone.store.queue()),
    new Set(queue.map((item) => ({ ...item, sent: true }))),
  );
  assert.deepEqual(effectOf(await restore(phone, backup)), { returning: 0, replaced: 0, kept: 4 });
  assert.equal((await sell(phone, sheets[0].shift, TEN_LITRES)).number, 'D09-0001');
});

test('a restore whose power is cut at any write leaves the old data or the new', async () => {
  const { backup, sheets } = await lostPhone();
  const outcomes = new Set();
  for (let writes = 0, wasCut = true; wasCut; writes += 1) {
    const disk = createDisk({ seed: writes });
    const phone = await createTestPhone({ code: 'D09', disk });
    disk.cutPowerAfter(writes);
    await restore(phone, backup).catch((error) => assert.match(error.code, /^(read|write)Failed$/));
    wasCut = disk.powerCuts > 0;

    disk.kill();
    phone.store = await openStore({ ...disk, now: phone.now });
    const left = await contentsOf(phone.store);
    const isNew = isDeepStrictEqual(left.sheets, sheets);
    assert.deepEqual([left.sheets.length, left.queue.length], isNew ? [4, 4] : [0, 0]);
    outcomes.add(isNew);
    await restore(phone, backup);
    assert.deepEqual((await contentsOf(phone.store)).sheets, sheets);
  }
  assert.equal(outcomes.size, 2);
});
