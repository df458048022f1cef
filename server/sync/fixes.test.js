import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reverseInvoice } from '#core/phone/corrections.js';
import { settle } from '#core/settlement/testing/counts.js';
import { addTestLitres } from '#core/phone/readings.js';
import { applyFix, fixesFor } from '#core/sync/fixes.js';
import { needsFix } from '#core/sync/queue.js';
import { closeAt, handOverAt, openAt, sell } from '#core/testing/phone.js';
import { users } from '#core/testing/station.js';
import { openForecourt } from './testing/forecourt.js';

/** Two supervisors each do `work(phone, shift, own)` out of touch. `mine` reaches the server last. */
async function bothOffline(t, [ofTheirs, ofMine], work, before = () => {}) {
  const forecourt = await openForecourt(t);
  const [theirs, mine] = [
    await forecourt.phone('supervisor'),
    await forecourt.phone('supervisor2'),
  ];
  const shift = await openAt(theirs);
  await before(theirs, shift);
  await forecourt.settle();
  mine.goOffline();
  await work(theirs, shift, ofTheirs);
  await work(mine, shift, ofMine);
  await forecourt.settle();
  await mine.goOnline();

  async function choose(name) {
    await mine.fix(name);
    await forecourt.settle();
    assert.deepEqual([mine.store.queue(), theirs.store.queue()], [[], []]);
    const { sheets } = await forecourt.held();
    for (const { store } of [mine, theirs]) {
      assert.deepEqual((await store.readSheet(shift.id)).readings, sheets[0].readings);
    }
    return sheets;
  }
  return { mine, item: mine.store.queue().find(needsFix), choose };
}

const spans = (sheets) =>
  sheets.flatMap(({ readings }) =>
    readings.map(({ opening, closing = '' }) => `${opening}–${closing}`),
  );

async function closeAndGoOn(phone, shift, { closing, goesOn }) {
  await closeAt(phone, shift, closing);
  if (goesOn) await openAt(phone, closing);
}

test('two closings conflict, and keeping mine moves the next shift’s opening', async (t) => {
  const closings = [{ closing: '1100', goesOn: true }, { closing: '1120' }];
  const { mine, item, choose } = await bothOffline(t, closings, closeAndGoOn);
  assert.deepEqual([item.status, item.theirs.closing], ['conflict', '1100.000']);
  assert.deepEqual(fixesFor(mine, item), ['keepMine', 'keepTheirs']);
  for (const user of [users.cashier, users.outsider]) {
    await assert.rejects(applyFix({ ...mine, user }, item.id, 'keepMine'), {
      code: 'fixNotOffered',
    });
  }
  assert.deepEqual(spans(await choose('keepMine')), ['1000.000–1120.000', '1120.000–']);
});

test('keeping my closing keeps the test litres that only the other phone knew of', async (t) => {
  const { choose } = await bothOffline(t, ['20', undefined], async (phone, shift, qty) => {
    const [{ id: readingId }] = phone.store.sheet(shift.id).readings;
    if (qty) await addTestLitres(phone, shift.id, { readingId, qty });
    await closeAt(phone, shift, qty ? '1100' : '1120');
  });
  const [{ readings }] = await choose('keepMine');
  assert.deepEqual([readings[0].closing, readings[0].testQty], ['1120.000', '20.000']);
});

test('keeping theirs moves the opening that followed mine', async (t) => {
  const closings = [{ closing: '1100' }, { closing: '1120', goesOn: true }];
  const { choose } = await bothOffline(t, closings, closeAndGoOn);
  assert.deepEqual(spans(await choose('keepTheirs')), ['1000.000–1100.000', '1100.000–']);
});

for (const [fix, at] of Object.entries({ keepMine: '1060.000', keepTheirs: '1050.000' })) {
  test(`${fix} decides both ends of a disputed handover`, async (t) => {
    const { choose } = await bothOffline(t, ['1050', '1060'], handOverAt);
    assert.deepEqual(spans(await choose(fix)), [`1000.000–${at}`, `${at}–`]);
  });
}

test('a handover that lost to a closing keeps only the litres beyond that closing', async (t) => {
  const { mine, choose } = await bothOffline(t, [false, true], async (phone, shift, handsOver) => {
    if (handsOver) await handOverAt(phone, shift, '1050');
    await closeAt(phone, shift, handsOver ? '1120' : '1100');
  });
  await mine.fix('trimReading');
  assert.deepEqual(spans(await choose('keepTheirs')), ['1000.000–1100.000', '1100.000–1120.000']);
});

test('of two counts of one employee, the one kept becomes a revision', async (t) => {
  const { choose } = await bothOffline(
    t,
    ['233', '230'],
    (phone, shift, sar) => settle(phone, shift, { sar }),
    (phone, shift) => closeAt(phone, shift, '1100'),
  );
  const [{ settlements }] = await choose('keepMine');
  assert.deepEqual(
    settlements.map((one) => [one.revision, one.difference]),
    [[2, '-3.00']],
  );
});

test('a sale reversed on two phones is reversed once', async (t) => {
  let invoiceId;
  const { mine, item, choose } = await bothOffline(
    t,
    [],
    (phone, shift) => reverseInvoice(phone, shift.id, { invoiceId, reason: 'wrong meter' }),
    async (phone, shift) => (invoiceId = (await sell(phone, shift, { qty: '10' })).id),
  );
  assert.deepEqual(fixesFor(mine, item), ['keepTheirs']);
  const [{ invoices }] = await choose('keepTheirs');
  assert.deepEqual(
    invoices.map(({ total }) => total),
    ['23.30', '-23.30'],
  );
});

test('an admin posts a closed year’s records on the first open date', async (t) => {
  const { server, changeMaster, ...forecourt } = await openForecourt(t);
  const phone = await forecourt.phone('supervisor');
  await sell(phone, await openAt(phone), { qty: '10' });
  await changeMaster('fiscalYears', 'sa-2027', { closed: true });
  const nextYear = { companyId: 'sa', start: '2028-01-01', end: '2028-12-31', closed: false };
  await changeMaster('fiscalYears', 'sa-2028', nextYear);
  await forecourt.settle();
  assert.deepEqual(fixesFor(phone, phone.store.queue().find(needsFix)), ['resend']);

  await phone.signIn('admin');
  await forecourt.settle();
  await phone.fix('postInOpenYear');
  await forecourt.settle();
  assert.deepEqual(phone.store.queue(), []);
  const { body } = await server.as('admin').get('/journal', { companyId: 'sa' });
  assert.deepEqual(
    body.entries.map(({ date }) => date),
    ['2028-01-01'],
  );
});

test('a reading is not cut to fit a closing that is itself in dispute', async (t) => {
  const work = async (phone, shift, own) => {
    if (own.goesOn) await handOverAt(phone, shift, own.closing);
    await closeAndGoOn(phone, shift, own);
  };
  const closings = [{ closing: '1190' }, { closing: '1070', goesOn: true }];
  const { mine, choose } = await bothOffline(t, closings, work);
  assert.ok(mine.store.queue().some(({ lastError }) => lastError.code === 'readingsOverlap'));
  await assert.rejects(mine.fix('trimReading'), { code: 'fixNotOffered' });
  assert.equal(spans(await choose('keepMine')).at(-1), '1070.000–');
});
