import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';
import { ENTITIES } from '#core/records/index.js';
import { createSampler } from '#core/sample/sampler.js';
import { entriesOf } from '#core/sync/entries.js';
import { master, users } from '#core/testing/station.js';
import { changesAfter, headPosition, startingShiftIds } from './changes.js';
import { ingest } from './ingest.js';
import { bareShift, hoursIn } from './testing/bodies.js';
import { startStation } from './testing/station.js';

const { nextShift } = createSampler({ master, seed: 7, deviceCode: 'D01' });
const sheets = [0, 24, 48].flatMap((hours) =>
  ['p1', 'p2', 'p3'].map(
    (pointId) => nextShift({ pointId, openedAt: hoursIn(hours), invoiceCount: 15 }).sheet,
  ),
);
const sales = sheets.flatMap(({ shift, invoices }) =>
  invoices.map((invoice) => ({ ...shift, ...invoice })),
);
const newestFirst = (wanted) =>
  map(sortBy(sales.filter(wanted), ['createdAt', 'id']), 'id').reverse();

test('stored records are found', async (t) => {
  const { app, db, as, read, store } = await startStation(t);
  await as('admin').post('/devices', { name: 'Office' });
  await ingest(app, users.admin, sheets.flatMap(entriesOf));

  async function allPages(path, query, username = 'admin', after = '') {
    const { items, next } = (await as(username).get(path, { ...query, limit: 7, after })).body;
    return [...map(items, 'id'), ...(next ? await allPages(path, query, username, next) : [])];
  }

  await t.test('by each filter, newest first, each once across pages', async () => {
    const cases = [
      [{ from: '', shiftId: '' }, () => true],
      [{ branchId: 'south' }, (sale) => sale.branchId === 'south'],
      [{ shiftId: sheets[4].shift.id }, (sale) => sale.shiftId === sheets[4].shift.id],
      [
        { pointId: 'p1', employeeId: 'e2' },
        (sale) => sale.pointId === 'p1' && sale.employeeId === 'e2',
      ],
      [
        { pointId: 'p2', to: '2027-01-06' },
        (sale) => sale.pointId === 'p2' && sale.businessDate <= '2027-01-06',
      ],
      [{ from: '2027-01-06', to: '2027-01-06' }, (sale) => sale.businessDate === '2027-01-06'],
      [{ search: 'd01-42' }, (sale) => sale.number === 'D01-0042'],
      [{ search: '٤٢' }, (sale) => sale.number === 'D01-0042'],
      [
        { search: ' haulage', branchId: 'north' },
        (sale) => sale.customerId === 'c1' && sale.branchId === 'north',
      ],
    ];
    for (const [query, wanted] of cases) {
      assert.ok(sales.some(wanted));
      assert.deepEqual(await allPages('/invoices', query), newestFirst(wanted));
    }
    assert.deepEqual(await allPages('/invoices', { search: "%' or 1=1" }), []);
  });

  await t.test('in every table, and shifts by who worked them', async () => {
    for (const entity of ENTITIES) {
      const own = sheets.flatMap(entriesOf).filter((entry) => entry.entity === entity);
      assert.deepEqual((await allPages(`/${entity}`)).sort(), map(own, 'record.id').sort());
    }
    const south = sheets.filter(({ shift }) => shift.pointId === 'p3');
    assert.deepEqual(
      await allPages('/shifts', { employeeId: 'e4' }),
      map(south, 'shift.id').reverse(),
    );
  });

  await t.test('only within the user’s branches', async () => {
    const [{ shift, invoices }] = sheets;
    assert.deepEqual(
      await allPages('/invoices', {}, 'outsider'),
      newestFirst((sale) => sale.branchId === 'south'),
    );
    for (const query of [{ pointId: 'p1' }, { employeeId: 'e1' }, { search: invoices[0].number }]) {
      assert.deepEqual(await allPages('/invoices', query, 'outsider'), []);
    }
    const paths = [
      '/invoices?branchId=north',
      `/invoices?shiftId=${shift.id}`,
      `/invoices/${invoices[0].id}`,
      `/shifts/${shift.id}/sheet`,
      `/shifts/${shift.id}/statement`,
    ];
    for (const path of paths) assert.equal((await as('outsider').get(path)).status, 403, path);
  });

  await t.test('or the request’s fault is named', async () => {
    for (const [field, value] of Object.entries({
      limit: 1001,
      after: 'x',
      from: '5/1/2027',
      shiftId: '1',
    })) {
      assert.equal((await read('/invoices', { [field]: value })).params.field, field);
    }
    for (const path of [`/readings/${sheets[0].shift.id}`, `/shifts/${randomUUID()}/statement`]) {
      assert.equal((await read(path)).code, 'notFound');
    }
  });

  await t.test('by the feed, in commit order and at their latest change', async () => {
    const after = await headPosition(db);
    const [first, second] = [bareShift({ pointId: 'p1' }), bareShift()];
    for (const shift of [
      first,
      bareShift({ branchId: 'south', pointId: 'p3' }),
      second,
      { ...first, state: 'closed' },
    ]) {
      await store('shifts', shift, 'admin');
    }
    const north = { branchIds: ['north'], limit: 1 };
    const page = await changesAfter(db, { ...north, after });
    const last = await changesAfter(db, { ...north, after: page.position });
    assert.deepEqual(map([...page.entries, ...last.entries], 'record.id'), [second.id, first.id]);
    assert.deepEqual([page.more, last.more, last.position], [true, false, await headPosition(db)]);

    const monthLater = await startingShiftIds(db, {
      ...north,
      now: () => Date.parse(hoursIn(720)),
    });
    assert.deepEqual(monthLater, [second.id, sheets[6].shift.id, sheets[7].shift.id]);
  });

  await t.test('as the OpenAPI document says', async () => {
    const { put } = (await read('/openapi.json')).paths['/invoices/{id}'];
    assert.ok(put.requestBody.content['application/json'].schema.required.includes('payments'));
  });
});
