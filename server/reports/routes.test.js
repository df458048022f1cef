import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import times from 'lodash/times.js';
import { fixed, plain, sum } from '#core/money.js';
import { reverseInvoice } from '#core/phone/corrections.js';
import { putAndQueue } from '#core/phone/phone.js';
import { EVERY_REPORT, REPORT_TYPES } from '#core/reports/definitions.js';
import { reportOnPhone } from '#core/reports/onPhone.js';
import { createSampler } from '#core/sample/sampler.js';
import { createApi } from '#core/sync/api.js';
import { entriesOf } from '#core/sync/entries.js';
import { createTestPhone, sell, tickingClock } from '#core/testing/phone.js';
import { master, MORNING_MS, users } from '#core/testing/station.js';
import { DAY_MS } from '#core/time.js';
import { ingest } from '../records/ingest.js';
import { startStation } from '../records/testing/station.js';

const NOW_MS = MORNING_MS + 5 * DAY_MS;

/** Twelve settled shifts at three points. Each then gets a late invoice and a late reversal. */
async function workFourDays() {
  const phone = await createTestPhone({ user: users.admin, now: tickingClock(NOW_MS) });
  const odds = { priceChange: 0.3, handover: 0.4, testLitres: 0.4, reversal: 0 };
  const { nextShift } = createSampler({ master, seed: 7, odds });
  for (const n of times(12)) {
    const openedAt = MORNING_MS + Math.floor(n / 3) * DAY_MS + n * 1000;
    const { sheet } = nextShift({ pointId: `p${(n % 3) + 1}`, openedAt, invoiceCount: 30 });
    await phone.store.commit((tx) =>
      entriesOf(sheet).forEach((one) => tx.put(one.entity, one.record)),
    );
    await sell(phone, sheet.shift, { qty: '12.345', methodId: 'network' });
    await reverseInvoice(phone, sheet.shift.id, {
      invoiceId: sheet.invoices[n].id,
      reason: 'late',
    });
  }
  await phone.store.commit((tx) => phone.store.queue().forEach(({ id }) => tx.dequeue(id)));
  return phone;
}

const phone = await workFourDays();
const shifts = phone.store.shifts().toReversed();

async function serverWith(t, partOf = (sheet) => entriesOf(sheet)) {
  const server = await startStation(t, { now: () => NOW_MS });
  for (const { id } of shifts) {
    const { results } = await ingest(
      server.app,
      users.admin,
      partOf(await phone.store.readSheet(id)),
    );
    assert.deepEqual(
      results.filter(({ code }) => code),
      [],
    );
  }
  return server;
}

const station = await serverWith({ after });
const read = (name, query) => station.read(`/reports/${name}`, { companyId: 'sa', ...query });
const sumOf = (rows, field) => plain(sum(rows, (row) => row[field]));

test('totals equal the journal’s, late invoices and reversals included', async () => {
  const lines = (await station.entries()).flatMap((entry) => entry.lines);
  const on = (job) => lines.filter((line) => line.job === job);
  const credited = (job, field) => plain(sum(on(job), (line) => line[field]).neg());
  const books = {
    qty: credited('sales', 'qty'),
    net: credited('sales', 'amount'),
    tax: credited('tax', 'amount'),
  };

  for (const type of REPORT_TYPES) {
    const { rows, totals } = await read(`sales/${type}`);
    for (const [field, booked] of Object.entries(books)) {
      assert.deepEqual(
        [plain(totals[field]), sumOf(rows, field)],
        [booked, booked],
        `${type} ${field}`,
      );
    }
    assert.equal(totals.total, fixed(sum([books.net, books.tax]), 2));
  }
  const { employees } = (await read('sales/financial')).breakdowns;
  assert.equal(sumOf(employees, 'credit'), sumOf(on('customers'), 'amount'));
  const { charged, writtenOff } = (await read('settlements/financial')).totals;
  assert.equal(plain(charged), sumOf(on('employeeDues'), 'amount'));
  assert.equal(plain(writtenOff), sumOf(on('shortages'), 'amount'));
});

test('each filter splits every report without losing or doubling anything', async () => {
  const splits = [
    ['north', 'south'].map((branchId) => ({ branchId })),
    ['p1', 'p2', 'p3'].map((pointId) => ({ pointId })),
    ['e1', 'e2', 'e3', 'e4'].map((employeeId) => ({ employeeId })),
    shifts.map(({ id }) => ({ shiftId: id })),
    [{ to: '2027-01-05' }, { from: '2027-01-06', to: '2027-01-07' }, { from: '2027-01-08' }],
  ];
  for (const { subject, type } of EVERY_REPORT) {
    const totalsFor = async (filters) => (await read(`${subject}/${type}`, filters)).totals;
    const whole = await totalsFor();
    for (const split of splits) {
      const parts = await Promise.all(split.map(totalsFor));
      for (const field of Object.keys(whole))
        assert.equal(sumOf(parts, field), plain(whole[field]));
    }
  }
});

test('the phone gives the server’s report, offline and with shifts still to sync', async (t) => {
  const [partlySent, unsent] = [shifts[4], shifts.at(-1)];
  const behind = await serverWith(t, (sheet) =>
    entriesOf(sheet).filter(
      ({ record }) =>
        sheet.shift !== unsent && !(sheet.shift === partlySent && record.deviceCode === 'D03'),
    ),
  );
  await phone.store.commit((tx) =>
    [partlySent, unsent].forEach((shift) => putAndQueue(phone, tx, 'shifts', shift)),
  );
  const token = await behind.tokenFor('admin');
  const apiOver = (request) => ({ get: (...args) => createApi(request).get(token, ...args) });
  const inTwoParts = { from: '2026-12-07', to: '2027-01-31' };
  const noNetwork = () => Promise.reject(new Error('no network'));

  for (const { subject, type } of EVERY_REPORT) {
    const whole = await read(`${subject}/${type}`);
    for (const [coverage, request] of [
      ['both', behind.request],
      ['phone', noNetwork],
    ]) {
      const own = await reportOnPhone(
        phone,
        { subject, type, companyId: 'sa', ...inTwoParts },
        { api: apiOver(request) },
      );
      assert.deepEqual(JSON.parse(JSON.stringify(own)), { ...whole, coverage });
    }
  }
});

test('a detailed report comes in pages, each with the whole totals', async () => {
  const whole = await read('sales/detailed');
  const rows = [];
  for (let next = 0; next !== null;) {
    const page = await read('sales/detailed', { after: next, limit: 150 });
    assert.deepEqual([page.totals, page.rowCount], [whole.totals, whole.rows.length]);
    assert.ok(page.rows.length <= 150);
    rows.push(...page.rows);
    next = page.next;
  }
  assert.deepEqual(rows, whole.rows);
});

test('role, branch and filters are checked', async () => {
  for (const [username, query, expected] of [
    ['cashier', { branchId: 'north' }, '403 notPermitted'],
    ['outsider', { branchId: 'north' }, '403 branchNotAllowed'],
    ['outsider', { pointId: 'p1' }, '403 branchNotAllowed'],
    ['outsider', { shiftId: shifts[0].id }, '403 branchNotAllowed'],
    ['outsider', { companyId: 'kw' }, '403 branchNotAllowed'],
    ['outsider', { branchId: 'south', pointId: 'p1', shiftId: shifts[0].id }, '200 0.00'],
    ['outsider', { employeeId: 'e1' }, '200 0.00'],
    ['manager', { shiftId: randomUUID() }, '404 notFound'],
    ['manager', {}, '400 companyRequired'],
    ['manager', { companyId: 'kw', branchId: '', from: '', limit: '' }, '200 0.000'],
    ['manager', { companyId: 'nobody' }, '422 unknownReference'],
    ['manager', { companyId: 'sa', from: '2027-02-30' }, '400 invalidRecord'],
    ['manager', { companyId: 'sa', from: '2027-02-02', to: '2027-02-01' }, '400 datesReversed'],
    ['manager', { companyId: 'sa', limit: 5001 }, '400 invalidRecord'],
  ]) {
    const { status, body } = await station.as(username).get('/reports/sales/summary', query);
    assert.equal(`${status} ${body.code ?? body.totals.total}`, expected, JSON.stringify(query));
  }
  const own = await station.as('outsider').get('/reports/sales/summary');
  assert.deepEqual(own.body, await read('sales/summary', { branchId: 'south' }));
});
