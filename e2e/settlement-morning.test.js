import assert from 'node:assert/strict';
import { browserTest, eventually } from './testing/browserTest.js';
import { sell } from './testing/selling.js';
import { drawerLabel, post, seeResult, takeMeterSales } from './testing/settling.js';
import {
  closeShift,
  moveCash,
  namesFor,
  openShift,
  showShift,
  testMeter,
} from './testing/shiftWork.js';

async function workMorning(phone, named) {
  await openShift(phone, { team: [named('Ahmed Al-Harbi')], openings: { '1A': '100000' } });
  await phone.open('NewSale');
  await sell(phone, { amount: '50', payments: [{ currency: 'USD', amount: '20' }] });
  await sell(phone, { amount: '100' });
  await sell(phone, {
    qty: '200',
    payments: [{ method: named('Credit') }],
    customer: named('Al Sahra Transport'),
  });
  await sell(phone, {
    qty: '30',
    payments: [{ method: named('Coupon'), amount: '100', serial: 'C-1' }],
  });
  await showShift(phone);
  await moveCash(phone, 'float', '200');
  await testMeter(phone, '1A', '20');
  await moveCash(phone, 'drop', '2000');
  await moveCash(phone, 'expense', '30', { note: 'Water' });
  await closeShift(phone, { '1A': '102000' });
}

for (const language of ['en', 'ar']) {
  async function settleMorning({ server, newPhone }) {
    const phone = await newPhone({ as: 'supervisor', language });
    const { t, litres, money, moneyIn, inOneLine } = phone.locale;
    const named = await namesFor(phone, server);
    await phone.offline();
    await workMorning(phone, named);

    await phone.see(inOneLine([litres('1685.623'), moneyIn('3927.50')]));
    await takeMeterSales(phone);
    await phone.fill(t('settlement.slips.network'), language === 'ar' ? '١١٦٥' : '1165');
    const saleType = (kind, total) =>
      phone.find('button', `${t(`common.saleTypes.${kind}`)} ${money(total)}`);
    await saleType('cash', '2912.50').waitFor();
    await saleType('coupon', '69.90').waitFor();
    await saleType('network', '1165').waitFor();
    await saleType('credit', '466').click();
    await phone.page.getByRole('button').getByText(named('Al Sahra Transport')).waitFor();
    await phone.back();

    await phone.see(moneyIn('4613.40'), phone.group(t('settlement.sales')));
    await phone.see(money('1007.50'), phone.group(t('slip.due')));
    await phone.fill(drawerLabel(phone), '1000');
    await phone.fill(drawerLabel(phone, 'USD'), '20');
    await phone.see(
      t('settlement.result.sides', { counted: money('2905'), expected: money('2912.50') }),
    );
    await post(phone);
    await seeResult(phone, 'shortage', '7.50');
    assert.deepEqual(await server.list('settlements'), []);

    await phone.online();
    await phone.see(t('common.syncStates.synced'));
    const [{ expectedCash, countedCash, difference }] = await server.list('settlements');
    assert.deepEqual([expectedCash, countedCash, difference], ['2912.50', '2905.00', '-7.50']);
    await eventually(async () => assert.equal((await server.list('shifts'))[0].state, 'closed'));
  }
  browserTest(`a whole morning is settled offline (${language})`, settleMorning, {
    freshServer: true,
  });
}
