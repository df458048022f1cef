import assert from 'node:assert/strict';
import { test } from 'node:test';
import noop from 'lodash/noop.js';
import { saveDraft, voidDraft } from '../phone/sales.js';
import { putSheet, sampleHistory } from '../testing/history.js';
import { createTestPhone, openAt, saleForm, sell } from '../testing/phone.js';
import { createOperationList } from './list.js';
import { namedLike } from './search.js';

const history = [...sampleHistory({ shifts: 20, invoiceCount: 30 })];
const recordsOf = ({ invoices, readings, settlements }) => [
  ...invoices,
  ...readings,
  ...settlements,
];
const idsOf = (records) => records.map(({ id }) => id).sort();

async function busyPhone() {
  const phone = await createTestPhone();
  const shift = await openAt(phone);
  for (const sheet of history) await putSheet(phone.store, sheet);
  const sale = await sell(phone, shift, { qty: '10' });
  const draft = await saveDraft(phone, shift.id, saleForm(phone, shift, { qty: '5' }));
  return { phone, shift, sale, draft };
}

function listOn({ store }, filters) {
  const reads = [];
  const readSheet = (id) => reads.push(id) && store.readSheet(id);
  const get = async () => ({ items: [], next: null });
  const list = createOperationList({ store: { ...store, readSheet }, get, pause: noop }, filters);
  list.subscribe(noop);
  return { ...list, reads };
}

async function findAll(on, filters) {
  const list = listOn(on, filters);
  while (list.state().hasMore && !list.state().error) await list.loadMore();
  return { ids: idsOf(list.state().operations), reads: list.reads.length };
}

const { phone, shift, sale, draft } = await busyPhone();
const sheets = [...history, phone.store.sheet(shift.id)];
const inShifts = (isWanted) => sheets.filter((sheet) => isWanted(sheet.shift)).flatMap(recordsOf);
const everything = inShifts(() => true);
const numbered = (...numbers) => everything.filter(({ number }) => numbers.includes(number));

const CASES = [
  [{}, everything, 21],
  [{ branchId: 'south' }, [], 0],
  [
    { from: '2027-01-02', to: '2027-01-02' },
    inShifts((one) => one.businessDate === '2027-01-02'),
    6,
  ],
  [{ shiftId: history[3].shift.id }, recordsOf(history[3]), 1],
  [{ pointId: 'p1' }, inShifts(({ pointId }) => pointId === 'p1'), 10],
  [{ employeeId: 'e2' }, everything.filter(({ employeeId }) => employeeId === 'e2')],
  [{ employeeId: 'e4' }, [], 1],
  [{ entity: 'settlements' }, history.flatMap((sheet) => sheet.settlements)],
  [{ syncState: 'saved', entity: 'invoices' }, [sale], 1],
  [{ syncState: 'draft' }, [draft], 1],
  [{ syncState: 'syncError' }, [], 1],
  [{ search: 'D01-0142' }, numbered('D01-0142'), 2],
  [{ search: ' d01-142 ' }, numbered('D01-0142'), 2],
  [{ search: '٠١٤٢' }, numbered('D01-0142'), 2],
  [{ search: '1' }, numbered('D01-0001', 'D03-0001'), 2],
  [{ search: 'HAULAGE' }, everything.filter(({ customerId }) => customerId === 'c1')],
  [{ search: '(.*' }, [], 1],
  [{ search: '142', entity: 'readings' }, [], 0],
];

for (const [filters, expected, shiftsRead] of CASES) {
  test(`${JSON.stringify(filters)} finds ${expected.length} records`, async () => {
    const { ids, reads } = await findAll(phone, filters);
    assert.deepEqual(ids, idsOf(expected));
    assert.equal(reads, shiftsRead ?? reads);
  });
}

test('the first page is the newest records, and reads only their shifts', async () => {
  const list = listOn(phone, {});
  await list.loadMore();
  const { operations, hasMore } = list.state();
  const shown = operations.slice(0, 2).map(({ id, syncState }) => [id, syncState]);
  assert.deepEqual(shown, [
    [draft.id, 'draft'],
    [sale.id, 'saved'],
  ]);
  assert.deepEqual([list.reads.length, hasMore], [3, true]);
});

test('a sale added to a closed shift can be searched for', async () => {
  const own = await busyPhone();
  const [{ id: readingId, employeeId }] = history[0].readings;
  const late = await sell(own.phone, history[0].shift, { qty: '1', readingId, employeeId });
  assert.deepEqual((await findAll(own.phone, { search: late.number })).ids, [late.id]);
});

test('the list follows sales, voids and sync, and keeps the rows that did not change', async () => {
  const own = await busyPhone();
  const list = listOn(own.phone, { entity: 'invoices' });
  await list.loadMore();
  const oldest = list.state().operations.at(-1);
  await voidDraft(own.phone, own.shift.id, own.draft.id);
  await sell(own.phone, own.shift, { qty: '1' });
  await own.phone.store.commit((tx) => tx.dequeue(`invoices:${own.sale.id}`));
  const { operations } = list.state();
  assert.deepEqual(
    operations.slice(0, 3).map(({ syncState }) => syncState),
    ['saved', 'voided', 'synced'],
  );
  assert.equal(operations.at(-1), oldest);
});

test('an Arabic name is found without its hamza, vowels or dots on the last letter', () => {
  const customer = { name: 'Al Amana 7', nameAr: 'مؤسسة الأَمانة ٧' };
  assert.deepEqual(
    ['الامانه 7', 'amana  ٧', 'الأمل'].map((typed) => namedLike(typed)(customer)),
    [true, true, false],
  );
});
