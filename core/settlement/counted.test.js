import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range.js';
import { invoiceNumberOf } from '../records/ids.js';
import { parseRecord } from '../records/index.js';
import { createTestPhone } from '../testing/phone.js';
import { absentFrom, countedRevisions, nameRecords } from './counted.js';
import { settle, workShift } from './testing/counts.js';

const invoice = (counter, fields) => ({
  id: `id-${counter}`,
  revision: 1,
  deviceCode: 'D03',
  number: invoiceNumberOf('D03', counter),
  ...fields,
});

const holding = (invoices) => ({ readings: [], movements: [], invoices });

test('3,000 invoices of one phone are two runs when one between them has not arrived', () => {
  const all = range(142, 3143).map((counter) => invoice(counter));
  const counted = nameRecords(holding(all.filter(({ id }) => id !== 'id-1000')));
  assert.deepEqual(counted.invoiceRuns, {
    D03: [
      [142, 999],
      [1001, 3142],
    ],
  });
  assert.equal(countedRevisions(counted)('invoices', invoice(1000)), undefined);
  assert.deepEqual(absentFrom(holding(all.slice(1)), counted), [
    { entity: 'invoices', id: 'D03-0142' },
  ]);
});

test('an invoice that its number does not pin down is named by its id', () => {
  const odd = [
    { revision: 2 },
    { reversesId: 'id-9' },
    { number: 'D03-2' },
    { deviceCode: undefined },
  ];
  const { invoices, invoiceRuns } = nameRecords(
    holding(odd.map((fields, i) => invoice(i, fields))),
  );
  assert.deepEqual([invoices, invoiceRuns], [{ 'id-0': 2, 'id-1': 1, 'id-2': 1, 'id-3': 1 }, {}]);
});

test('a run of more invoices than a shift can have is refused unread', async () => {
  const phone = await createTestPhone();
  const settlement = await settle(phone, await workShift(phone, '1100'), { sar: '233' });
  const counted = { ...settlement.counted, invoiceRuns: { D03: [[1, 1e12]] } };
  assert.throws(
    () => parseRecord('settlements', { ...settlement, counted }),
    /more than 100000 invoices/,
  );
});
