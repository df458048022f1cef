import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { asOfRevision } from '../records/revisions.js';
import { historyOf } from '../settlement/record.js';
import { formWith, settle, viewOf, workShift } from '../settlement/testing/counts.js';
import { closeAt, createTestPhone, openAt, sell } from '../testing/phone.js';
import { users } from '../testing/station.js';
import { countPrint, isReprint } from './printing.js';
import { keepCount, keptCount, postSettlement } from './settle.js';

let phone;
let shift;
beforeEach(async () => {
  phone = await createTestPhone();
  shift = await workShift(phone, '1010', [{ qty: '10' }]);
});

const kept = async () => keptCount(phone.store, await phone.store.loadSheet(shift.id), 'e1');
const stateOf = async (employeeId) => (await viewOf(phone, shift, employeeId)).state;
const queued = () => phone.store.queue().filter(({ entity }) => entity === 'settlements');

test('a half-done count survives a power cut as it was typed, and is not queued', async () => {
  const form = formWith({ sar: '٢٣٫' });
  assert.equal(await stateOf(), 'notStarted');
  await keepCount(phone, shift.id, 'e1', form);
  phone.disk.powerCut();
  phone = await createTestPhone({ disk: phone.disk, now: phone.now });
  assert.deepEqual([await kept(), await stateOf(), queued()], [form, 'counting', []]);
});

test('posting queues the settlement and drops the kept count', async () => {
  await keepCount(phone, shift.id, 'e1', formWith({ sar: '2' }));
  const { postedBy } = await settle(phone, shift, { sar: '23.30' });
  assert.deepEqual([postedBy, await stateOf(), queued().length], ['supervisor', 'posted', 1]);
  assert.deepEqual(phone.store.value('counts'), {});
});

test('Post tapped twice posts once', async () => {
  const post = () => postSettlement(phone, shift.id, 'e1', formWith({ sar: '20' }));
  const [first, second] = await Promise.all([post(), post()]);
  assert.deepEqual(second, first);
  assert.equal(second.revision, 1);
});

test('a pulled settlement overtakes a half-done count, which cannot overwrite it', async () => {
  const form = formWith({ sar: '20' });
  const theirs = await settle(phone, shift, { sar: '23.30' });
  await phone.store.commit((tx) => tx.remove('settlements', theirs));
  await keepCount(phone, shift.id, 'e1', form);
  await phone.store.commit((tx) => tx.put('settlements', theirs));
  assert.deepEqual([await kept(), await stateOf()], [undefined, 'posted']);
  await assert.rejects(postSettlement(phone, shift.id, 'e1', form), { code: 'settledMeanwhile' });
});

test('the shift closes with its last settlement, and waits for nobody who did nothing', async () => {
  shift = await openAt(phone, '1010', ['e1', 'e2', 'e3']);
  await sell(phone, shift, { qty: '10', employeeId: 'e2' });
  await closeAt(phone, shift, '1020');
  await settle(phone, shift, { sar: '0' });
  assert.equal(phone.store.get('shifts', shift.id).state, 'closing');
  await settle(phone, shift, { employeeId: 'e2', sar: '23.30' });
  assert.equal(phone.store.get('shifts', shift.id).state, 'closed');
  assert.equal(await stateOf('e3'), 'nothingToSettle');
});

test('a revision takes a reason and a change, and keeps the old settlement', async () => {
  const first = await settle(phone, shift, { sar: '20' });
  await assert.rejects(settle(phone, shift, { sar: '23.30' }), { code: 'reasonRequired' });
  await assert.rejects(settle(phone, shift, { reason: 'Recount' }), { code: 'noChange' });

  const other = { ...phone, user: users.supervisor2 };
  const second = await settle(other, shift, { sar: '23.30', reason: 'Coins under the tray' });
  assert.deepEqual(
    historyOf(second).map(({ by, reason, netDifference }) => [by, reason, netDifference]),
    [
      ['supervisor2', 'Coins under the tray', '0.00'],
      ['supervisor', undefined, '-3.30'],
    ],
  );
  assert.equal(second.shortageOutcome, undefined);
  assert.deepEqual(asOfRevision(second, 1), { ...first, edits: [] });
});

test('a slip’s second print is a copy, and its revision’s first is not', async () => {
  const posted = await settle(phone, shift, { sar: '20' });
  const isCopy = () => isReprint(phone.store, 'settlements', posted);
  assert.equal(isCopy(), false);
  await countPrint(phone.store, 'settlements', posted);
  assert.equal(isCopy(), true);
  await assert.rejects(settle(phone, shift, { reason: 'Recount' }), { code: 'noChange' });
  await settle(phone, shift, { sar: '23.30', reason: 'Recount' });
  assert.equal(isCopy(), false);
});

for (const [username, code] of [
  ['cashier', 'notPermitted'],
  ['manager', 'notPermitted'],
  ['outsider', 'branchNotAllowed'],
]) {
  test(`the ${username} neither counts nor posts`, async () => {
    const theirs = { ...phone, user: users[username] };
    await assert.rejects(keepCount(theirs, shift.id, 'e1', formWith({})), { code });
    await assert.rejects(settle(theirs, shift, { sar: '23.30' }), { code });
  });
}

test('a full disk posts nothing and keeps the count', async () => {
  const form = formWith({ sar: '20' });
  await keepCount(phone, shift.id, 'e1', form);
  phone.disk.fill();
  await assert.rejects(postSettlement(phone, shift.id, 'e1', form), { code: 'writeFailed' });
  assert.deepEqual([await kept(), queued()], [form, []]);
});
