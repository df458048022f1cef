import assert from 'node:assert/strict';
import { browserTest, eventually } from './testing/browserTest.js';
import { sell } from './testing/selling.js';
import { drawerLabel, post, seeResult } from './testing/settling.js';
import { closeShift, openShift } from './testing/shiftWork.js';

const SALES = [
  { qty: '10' },
  { qty: '20', payments: [{ currency: 'USD', amount: '20' }] },
  { qty: '30', payments: [{ method: 'Card' }] },
  { qty: '40', payments: [{ method: 'Credit' }], customer: 'Al Sahra Transport' },
  { qty: '20', payments: [{ method: 'Coupon', amount: '50', serial: 'C-77' }] },
];

browserTest(
  'a whole shift worked offline reaches the server once',
  async ({ server, newPhone }) => {
    const phone = await newPhone({ as: 'supervisor' });
    await openShift(phone, { team: ['Ahmed Al-Harbi'] });
    await phone.offline();
    await phone.reload();
    await phone.signIn('supervisor');

    await phone.open('NewSale');
    for (const sale of SALES) await sell(phone, sale);
    await closeShift(phone, { '1A': '1220' });
    await phone.tap(phone.t('settlement.gap.fixes.meterSales'));
    await phone.fill(drawerLabel(phone), '225');
    await phone.fill(drawerLabel(phone, 'USD'), '20');
    await seeResult(phone, 'shortage', '2.90');
    await post(phone);
    assert.deepEqual(await server.list('invoices'), []);

    await phone.online();
    const [shift] = await eventually(async () => {
      const shifts = await server.list('shifts');
      assert.deepEqual(
        shifts.map(({ state }) => state),
        ['closed'],
      );
      return shifts;
    });
    const { readings, invoices, signOffs, settlements } = await server.get(
      `/shifts/${shift.id}/sheet`,
    );
    assert.deepEqual(invoices.map(({ number, total }) => `${number} ${total}`).sort(), [
      'D01-0001 23.30',
      'D01-0002 46.60',
      'D01-0003 69.90',
      'D01-0004 93.20',
      'D01-0005 46.60',
    ]);
    assert.equal(readings.length, 6);
    assert.deepEqual(
      signOffs.map(({ count, total }) => [count, total]),
      [[5, '279.60']],
    );
    assert.deepEqual(
      settlements.map((one) => [one.expectedCash, one.countedCash, one.difference]),
      [['302.90', '300.00', '-2.90']],
    );
    const { totals } = await server.get('/reports/sales/summary', { shiftId: shift.id });
    assert.deepEqual([totals.qty, totals.total], ['220.000', '512.60']);
  },
);
