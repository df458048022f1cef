import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { users } from '#core/testing/station.js';
import { ingest } from './ingest.js';
import { REFUSALS_PER_BRANCH } from './refusals.js';
import {
  bareInvoice,
  bareMovement,
  bareReading,
  bareReversal,
  bareShift,
  hoursIn,
  paid,
} from './testing/bodies.js';
import { gist, startStation } from './testing/station.js';

async function withShift(t) {
  const station = await startStation(t);
  return { ...station, shift: await station.store('shifts', bareShift()) };
}

const asInvoices = (records) => records.map((record) => ({ entity: 'invoices', record }));

test('acceptance check 6: an invoice sent twice is stored once', async (t) => {
  const { url, tokenFor, shift, read, balances } = await withShift(t);
  const invoice = bareInvoice(shift);
  const headers = {
    authorization: `Bearer ${await tokenFor('cashier')}`,
    'content-type': 'application/json',
  };
  for (const again of [{}, { printedCount: 2, state: 'synced', total: '23.30' }]) {
    const body = JSON.stringify({ ...invoice, ...again });
    const reply = await fetch(`${url}/invoices/${invoice.id}`, { method: 'PUT', headers, body });
    assert.equal(reply.status, 200);
  }
  const { items } = await read('/invoices', { shiftId: shift.id });
  assert.deepEqual(
    items.map(({ total }) => total),
    ['23.30'],
  );
  assert.deepEqual(await balances(), { employeeCash: '23.30', sales: '-20.26', tax: '-3.04' });
});

test('of sends that race, one is stored', async (t) => {
  const { shift, send, entries } = await withShift(t);
  const race = async (entity, bodyOf) =>
    countBy(await Promise.all(times(8, () => send(entity, bodyOf()))));
  const invoice = bareInvoice(shift);
  assert.deepEqual(await race('invoices', () => invoice), { '200 stored': 1, '200 same': 7 });
  assert.deepEqual(await race('invoices', () => bareInvoice(shift, { number: 'D01-0001' })), {
    '200 stored': 1,
    '409 refused numberTaken': 7,
  });
  assert.deepEqual(await race('shifts', () => bareShift({ pointId: 'p1' })), {
    '200 stored': 1,
    '409 refused pointAlreadyOpen': 7,
  });
  assert.equal((await entries()).length, 2);
});

test('a batch has a result for each record, and a refusal blocks nothing behind it', async (t) => {
  const { app, shift, balances } = await withShift(t);
  const [first, second] = [bareInvoice(shift), bareInvoice(shift)];
  const batch = [
    bareInvoice(shift, { total: 25 }),
    first,
    null,
    first,
    bareInvoice(shift, { number: first.number.toLowerCase() }),
    bareInvoice(bareShift()),
    second,
  ];
  const { results } = await ingest(app, users.cashier, asInvoices(batch));
  assert.deepEqual(
    results.map(({ outcome, code }) => code ?? outcome),
    ['wrongFigure', 'stored', 'invalidRecord', 'same', 'numberTaken', 'awaitingRecord', 'stored'],
  );
  assert.equal((await balances()).employeeCash, '46.60');
});

test('an unexpected fault is logged, and holds up only the record that met it', async (t) => {
  const { db, now, shift } = await withShift(t);
  const batch = [bareInvoice(shift), bareInvoice(shift)];
  const log = { error: t.mock.fn() };
  const vet = (_, { id }) => assert.notEqual(id, batch[0].id);
  const { results } = await ingest({ db, now, vet, log }, users.cashier, asInvoices(batch));
  assert.deepEqual(
    results.map(({ outcome }) => outcome),
    ['wait', 'stored'],
  );
  assert.equal(log.error.mock.callCount(), 1);
});

test('a batch whose journal cannot be written stores nothing', async (t) => {
  const { app, db, shift, read } = await withShift(t);
  await db.schema.dropTable('journalEntries').execute();
  await assert.rejects(ingest(app, users.cashier, asInvoices([bareInvoice(shift)])));
  assert.deepEqual((await read('/invoices')).items, []);
});

test('a stored invoice never changes, and is reversed once', async (t) => {
  const { shift, put, send, store, balances } = await withShift(t);
  const invoice = bareInvoice(shift);
  assert.equal(await send('invoices', bareReversal(shift, invoice)), '409 wait awaitingRecord');
  await store('invoices', invoice);

  const byCard = { payments: [paid('network', 23.3)] };
  for (const change of [
    byCard,
    { ...byCard, revision: 2 },
    { state: 'voided', revision: 2 },
    { total: 1 },
  ]) {
    const reply = await put('invoices', { ...invoice, ...change });
    assert.equal(gist(reply), '409 conflict invoiceStored');
    assert.equal(reply.body.theirs.payments[0].kind, 'cash');
  }
  const elsewhere = await store('shifts', bareShift({ pointId: 'p1' }));
  assert.equal(
    await send('invoices', { ...invoice, shiftId: elsewhere.id }),
    '409 conflict recordMoved',
  );
  assert.equal(
    await send('movements', bareMovement(shift, { id: invoice.id })),
    '409 refused idTaken',
  );

  await store('invoices', bareReversal(shift, invoice));
  assert.equal(await send('invoices', bareReversal(shift, invoice)), '409 refused alreadyReversed');
  await store('invoices', bareInvoice(shift, { number: invoice.number, state: 'voided' }));
  assert.deepEqual(await balances(), {});
});

test('a sale made on stale data is accepted and flagged', async (t) => {
  const { shift, put, changeMaster, masterRow } = await withShift(t);
  const flagsOf = async (fields) =>
    (await put('invoices', bareInvoice(shift, fields))).body.record.flags;
  assert.equal(await flagsOf({ flags: ['madeUp'] }), undefined);

  await changeMaster('customers', 'c1', { balance: '4970.00' });
  const onCredit = { customerId: 'c1', payments: [paid('credit', 23.3)] };
  assert.equal(await flagsOf(onCredit), undefined);
  assert.deepEqual(await flagsOf(onCredit), ['overCreditLimit']);
  assert.equal((await masterRow('customers', 'c1')).balance, '5016.60');

  await changeMaster('products', '91', { price: '2.400' });
  await changeMaster('currencies', 'usd', { rate: '3.800000' });
  const inDollars = { payments: [paid('cash', 10, 'usd', 3.75), paid('cash', -14.2)] };
  assert.deepEqual(await flagsOf(inDollars), ['oldPrice', 'oldRate']);
});

test('a closed year takes repeats, and anything else only with an admin’s date', async (t) => {
  const { shift, send, store, changeMaster, entries } = await withShift(t);
  const reading = await store('readings', bareReading(shift));
  await store('readings', { ...reading, closing: 1120 });
  const early = await store('invoices', bareInvoice(shift));
  await changeMaster('fiscalYears', 'sa-2027', { closed: true });
  await changeMaster('fiscalYears', 'sa-2028', {
    companyId: 'sa',
    start: '2028-01-01',
    end: '2028-12-31',
    closed: false,
  });

  const late = bareInvoice(shift);
  const dated = (postOn, username) => send('invoices', { ...late, postOn }, username);
  assert.equal(await dated(undefined, 'admin'), '422 refused fiscalYearClosed');
  assert.equal(await dated('2027-06-01', 'admin'), '422 refused fiscalYearClosed');
  assert.equal(await dated('2028-01-01', 'supervisor'), '403 refused notPermitted');
  assert.equal(await dated('2028-01-01', 'admin'), '200 stored');
  assert.deepEqual(
    (await entries()).map(({ date }) => date),
    ['2027-01-05', '2028-01-01'],
  );

  await changeMaster('employees', 'e1', { branchId: 'south' });
  assert.equal(await send('invoices', early, 'cashier'), '200 same');
  assert.equal(await send('readings', reading), '200 stale');
  assert.equal(await send('shifts', shift), '200 same');
  assert.equal(await send('shifts', bareShift({ pointId: 'p1' })), '422 refused fiscalYearClosed');
});

test('roles and branches are checked, against the stored copy too', async (t) => {
  const { shift, put, send, store, read } = await withShift(t);
  const invoice = await store(
    'invoices',
    bareInvoice(shift, { authorId: 'supervisor' }),
    'cashier',
  );
  assert.equal((await read(`/invoices/${invoice.id}`)).authorId, 'cashier');
  const relayed = await store('invoices', bareInvoice(shift, { authorId: 'cashier2' }));
  assert.equal((await read(`/invoices/${relayed.id}`)).authorId, 'cashier2');

  const supervisorsWork = [
    ['shifts', { ...shift, state: 'closed' }],
    ['readings', bareReading(shift, { closing: 1120 })],
    ['movements', bareMovement(shift)],
    ['invoices', bareReversal(shift, invoice)],
  ];
  for (const [entity, body] of supervisorsWork) {
    assert.equal(await send(entity, body, 'cashier'), '403 refused notPermitted');
  }
  assert.equal(await send('invoices', bareInvoice(shift), 'cashier2'), '403 refused notOwnName');
  assert.equal((await put('invoices', bareInvoice(shift), 'manager')).status, 403);
  assert.equal(
    await send('invoices', bareInvoice(shift), 'outsider'),
    '403 refused branchNotAllowed',
  );

  const south = { branchId: 'south', pointId: 'p3' };
  const theirs = await store('shifts', bareShift(south), 'outsider');
  const takeovers = [
    ['shifts', { ...shift, ...south, revision: 2 }],
    ['invoices', { ...invoice, shiftId: theirs.id, meterId: 'm4', employeeId: 'e4', revision: 2 }],
  ];
  for (const [entity, body] of takeovers) {
    const reply = await put(entity, body, 'outsider');
    assert.equal(gist(reply), '403 refused branchNotAllowed');
    assert.equal(reply.body.theirs, undefined);
  }
});

test('revisions keep what they replace, a stale retry changes nothing, and rivals conflict', async (t) => {
  const { shift, send, store, read } = await withShift(t);
  const opened = await store('readings', bareReading(shift));
  const closed = await store('readings', { ...opened, closing: 1120, recordedAt: hoursIn(8) });
  assert.equal(await send('readings', opened), '200 stale');
  assert.equal(
    await send('readings', { ...closed, closing: 1130 }),
    '409 conflict editedElsewhere',
  );

  const revised = await store('readings', { ...opened, closing: 1125, revision: 2 });
  assert.equal(await send('readings', revised), '200 same');
  assert.equal(await send('readings', closed), '200 stale');
  for (const rival of [{ revision: 2 }, { revision: 3, baseRevision: 1 }]) {
    assert.equal(
      await send('readings', { ...opened, closing: 1140, ...rival }),
      '409 conflict editedElsewhere',
    );
  }
  const { closing, edits } = await read(`/readings/${opened.id}`);
  assert.equal(closing, '1125.000');
  assert.deepEqual(edits, [
    {
      revision: 2,
      by: 'supervisor',
      at: hoursIn(0),
      changed: ['closing'],
      was: { closing: '1120.000' },
    },
  ]);
});

test('a wrong body is refused by naming its fault', async (t) => {
  const { shift, as } = await withShift(t);
  const invoice = bareInvoice(shift);
  const faults = [
    [{ ...invoice, qty: 'ten' }, 400, /"qty"/],
    [{ ...invoice, id: randomUUID() }, 400, /"id"/],
    [{ ...invoice, state: 'draft' }, 400, /"state"/],
    [`{"names":${'['.repeat(1e5)}${']'.repeat(1e5)}}`, 400, /nested too deeply/],
    [[invoice], 400, /expected an object/],
    [{ ...invoice, payments: [] }, 422, /Add a payment/],
    [{ ...invoice, payments: [paid('cash', 20)] }, 422, /add up to 20.00/],
    [{ ...invoice, meterId: 'm1' }, 422, /another point/],
    [{ ...invoice, productId: 'super', taxRate: 0.15 }, 422, /another company/],
  ];
  for (const [body, status, reason] of faults) {
    const headers = { 'content-type': 'application/json' };
    const path = `/invoices/${invoice.id}`;
    const reply = await as('supervisor').request({ method: 'PUT', path, headers, body });
    assert.equal(reply.status, status);
    assert.match(reply.body.reason, reason);
  }
});

test('managers see a refused copy until the record is stored', async (t) => {
  const { app, shift, as, send, store, read } = await withShift(t);
  const invoice = bareInvoice(shift);
  await send('invoices', { ...invoice, id: invoice.id.toUpperCase(), total: 'x' }, 'cashier');
  await send('invoices', { ...invoice, total: 25 }, 'cashier');
  await send('invoices', bareInvoice(bareShift()), 'cashier');
  const { items } = (await as('manager').get('/refusals')).body;
  assert.deepEqual(
    items.map(({ code, sentBy, branchId, record }) => [code, sentBy, branchId, record.total]),
    [['wrongFigure', 'cashier', 'north', 25]],
  );
  assert.deepEqual((await as('outsider').get('/refusals')).body.items, []);
  assert.equal((await as('cashier').get('/refusals')).status, 403);
  await store('invoices', invoice, 'cashier');
  assert.deepEqual((await read('/refusals')).items, []);

  const wrong = times(REFUSALS_PER_BRANCH + 1, () => bareInvoice(shift, { total: 25 }));
  await ingest(app, users.cashier, asInvoices(wrong));
  const { next: after } = await read('/refusals', { limit: REFUSALS_PER_BRANCH - 1 });
  const oldest = await read('/refusals', { after });
  assert.deepEqual(
    oldest.items.map(({ id }) => id),
    [wrong[1].id],
  );
});
