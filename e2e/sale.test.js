import assert from 'node:assert/strict';
import { browserTest, eventually } from './testing/browserTest.js';
import { onLine, saveSale, sell, typeSale } from './testing/selling.js';
import { meterChoice, openShift } from './testing/shiftWork.js';

/** The first phone opens the shift, and the others join it. */
async function atThePump({ server, newPhone }, options) {
  const phone = await newPhone({ as: 'cashier', ...options });
  if ((await server.list('shifts')).length === 0) {
    await openShift(phone, { team: options?.as ? ['Ahmed Al-Harbi'] : [] });
    await eventually(async () => assert.equal((await server.list('readings')).length, 6));
  }
  await phone.open('NewSale');
  await meterChoice(phone, '1A').waitFor();
  return phone;
}

const valueOf = (phone, label) => phone.field(label).inputValue();

browserTest('a cash sale is a meter, a number and Save, with no scrolling', async (station) => {
  const phone = await atThePump(station);
  const bar = await phone.group('Total').boundingBox();
  const lastControl = await phone.find('button', 'Add payment').boundingBox();
  assert.ok(lastControl.y + lastControl.height < bar.y);

  await meterChoice(phone, '1A').click();
  await phone.page.keyboard.type('30');
  await phone.find('button', 'Save').evaluate((save) => [save.click(), save.click()]);
  await phone.tap('Next sale');
  await meterChoice(phone, '1A').click();
  await phone.choose('50');
  await saveSale(phone);

  await eventually(async () => {
    const invoices = await station.server.list('invoices');
    assert.deepEqual(
      invoices.map(({ qty, total }) => `${qty} L for ${total}`),
      ['21.459 L for 50.00', '12.876 L for 30.00'],
    );
  });
});

browserTest(
  'acceptance checks 2, 3 and 4: figures, two currencies, no payment',
  async (station) => {
    const phone = await atThePump(station);
    await typeSale(phone, { qty: '10' });
    await phone.see('23.30 SAR', phone.group('Total'));
    await phone.see('Net 20.26 · Tax 3.04');

    const payments = [{ amount: '50' }, { currency: 'USD', amount: '20' }];
    await typeSale(phone, { amount: '100', payments });
    await phone.see('Balance 0.00 Change 25.00');
    assert.equal(await phone.find('button', 'Save').isEnabled(), true);

    await phone.tap(onLine(phone, 'remove', 2));
    await phone.tap(onLine(phone, 'remove', 1));
    await phone.fill('Amount', '90');
    await phone.tap('Save');
    await phone.see('Add a payment.', phone.group('Payment'));
    assert.equal(await phone.group('Payment').getAttribute('aria-invalid'), 'true');
    await phone.at('New sale');
  },
);

browserTest('acceptance check 5: saved offline, counted, then synced', async (station) => {
  const phone = await atThePump(station);
  await phone.offline();
  await sell(phone, { qty: '10' });
  await phone.home();
  await phone.see('1', phone.group('Invoices to sync'));

  await phone.open('NewSale');
  await typeSale(phone, { qty: '20' });
  await saveSale(phone);
  await phone.see(phone.t('common.syncStates.saved'));
  await phone.online();
  await phone.see(phone.t('common.syncStates.synced'));
  await phone.home();
  await phone.see('0', phone.group('Invoices to sync'));
});

browserTest('acceptance check 11: New sale in Arabic', async (station) => {
  const phone = await atThePump(station, { language: 'ar' });
  await typeSale(phone, { qty: '١٢٫٥' });
  await phone.see(phone.locale.moneyIn('29.13'));

  const [first, second] = await Promise.all(
    ['1A', '1B'].map((meter) => meterChoice(phone, meter).boundingBox()),
  );
  assert.ok(first.x > second.x);
  const spoken = (await phone.page.locator('body').ariaSnapshot()).match(/"[^"]*"|: .*/g).join(' ');
  assert.deepEqual(spoken.replace(/SAR|\\u\w{4}/g, '').match(/[A-Za-z]{2,}/g), null);
});

browserTest('bad input is named at its field, and nothing typed is lost', async (station) => {
  const phone = await atThePump(station);
  await phone.fill('Litres', '1,250');
  await phone.tap('Save');
  await phone.see('Choose a meter.');
  await meterChoice(phone, '1A').click();
  await phone.see('"1,250" can be read two ways. Type 1250 or 1.250.');

  await phone.open('NewSale');
  assert.equal(await valueOf(phone, 'Litres'), '1,250');
  await typeSale(phone, { qty: '5000', payments: [{ method: 'Credit' }] });
  await phone.tap('Save');
  await phone.see('A credit sale needs a customer.');

  await phone.select('Customer', 'Al Nakheel Bakeries');
  await phone.tap('Save');
  await phone.see('Past the credit limit');
  await phone.tap('Save anyway');
  await phone.at('Receipt');
});

browserTest('a draft outlives a restart, and is finished or voided', async (station) => {
  const phone = await atThePump(station);
  for (const meter of ['1A', '1B']) {
    await typeSale(phone, { meter, qty: '7' });
    await phone.tap('Keep as draft');
    await eventually(async () => assert.equal(await valueOf(phone, 'Litres'), ''));
  }
  await phone.reload();
  await phone.signIn('cashier');
  await phone.open('NewSale');
  await phone.tap('Drafts (2)');

  await phone.tap('Void draft', phone.group('Meter 1B'));
  await phone.tap('Void draft', phone.dialog());
  await phone.tap('Continue', phone.group('Meter 1A'));
  await saveSale(phone);
  await phone.see('16.31 SAR');
  await phone.back();
  await phone.see('No drafts');
});

browserTest(
  'a supervisor voids what never left the phone, and reverses the rest',
  async (station) => {
    const phone = await atThePump(station, { as: 'supervisor' });
    await typeSale(phone, { qty: '3' });
    await saveSale(phone);
    await phone.see(phone.t('common.syncStates.synced'));
    assert.equal(await phone.find('button', 'Void invoice').count(), 0);
    await phone.tap('Reverse invoice');
    await phone.tap('Reverse');
    await phone.see('Give a reason.');
    await phone.fill('Reason', 'Wrong meter');
    await phone.tap('Reverse');
    await phone.see('-6.99 SAR');

    await phone.offline();
    await phone.home();
    await phone.see('Offline');
    await phone.open('NewSale');
    await typeSale(phone, { qty: '4' });
    await saveSale(phone);
    await phone.tap('Void invoice');
    await phone.fill('Reason', 'Typed twice');
    await phone.tap('Void');
    await phone.see(phone.t('common.syncStates.voided'));
    await phone.online();

    await eventually(async () => {
      const latest = (await station.server.list('invoices')).slice(0, 3);
      assert.deepEqual(
        latest.map(({ state, total }) => `${state} ${total}`),
        ['voided 9.32', 'saved -6.99', 'saved 6.99'],
      );
    });
  },
);
