import assert from 'node:assert/strict';
import { browserTest, freshServerTest, eventually, LAN_HOST } from './testing/browserTest.js';
import { PASSWORD } from './testing/demoServer.js';
import { typeSale } from './testing/selling.js';
import { meterChoice, openShift } from './testing/shiftWork.js';
import { openForAhmed, seeOnServer, seeWaiting, sellLitres } from './testing/syncing.js';

async function dragOnto(phone, field, target) {
  const { mouse } = phone.page;
  const [from, to] = await Promise.all(
    [field, target].map((one) => phone.group(one).boundingBox()),
  );
  const handleX = from.x + from.height / 2;
  await mouse.move(handleX, from.y + from.height / 2);
  await mouse.down();
  await phone.group(field).and(phone.page.locator('[aria-busy=true]')).waitFor();
  await mouse.move(handleX, to.y + to.height / 4, { steps: 20 });
  await eventually(async () => assert((await phone.group(target).boundingBox()).y > to.y));
  await mouse.up();
}

browserTest('language, digits and defaults are each user’s own, and are kept', async (station) => {
  const phone = await station.newPhone({ as: 'cashier' });
  const { t } = phone;
  await openShift(phone);
  await phone.open('Settings');
  assert(await phone.find('switch', t('settings.autoPrint.title')).isDisabled());
  assert.equal(await phone.find('radio', t('settings.syncMode.endOfShift')).count(), 0);
  assert.equal(await phone.find('button', t('settings.backup')).count(), 0);

  await phone.select(t('settings.defaultMethodId'), 'Card');
  await phone.choose(t('settings.digits.arabic'));
  await phone.choose('العربية');
  await phone.at('الإعدادات');

  await phone.reload();
  await phone.signIn('supervisor');
  await seeWaiting(phone, 0);
  await phone.tap(t('home.switchUser'));
  await phone.submitSignIn('cashier');
  phone.expect({ language: 'ar', digits: 'arabic' });
  await phone.tap(t('common.continue'));
  await seeWaiting(phone, '٠');
  await phone.open('NewSale');
  assert(await phone.find('radio', 'شبكة').isChecked());
});

freshServerTest('an admin’s field order and tax switch drive New sale', async ({ newPhone }) => {
  const phone = await newPhone({ as: 'admin' });
  const { t } = phone;
  await phone.open('Settings');
  assert(await phone.find('switch', t('settings.priceInclTax.title')).isChecked());
  await phone.choose(t('settings.priceInclTax.title'));

  await phone.tap(t('settings.fieldOrder.title'));
  await dragOnto(phone, 'Litres', 'Amount');
  await phone.see('2', phone.group('Litres'));
  await phone.tap(t('settings.fieldOrder.up', { field: 'Payment' }));
  await phone.back();
  await phone.see('Meter · Litres · Amount · Payment · Customer');

  await openForAhmed(phone);
  await phone.open('NewSale');
  await meterChoice(phone, '1A').click();
  await phone.field(t('common.qty')).and(phone.page.locator(':focus')).waitFor();
  await typeSale(phone, { qty: '10' });
  await phone.see(phone.locale.moneyIn('26.80'));
});

freshServerTest(
  'an admin follows the server to a new address, and nothing is lost',
  async (station) => {
    const { server } = station;
    const phone = await station.newPhone({ as: 'cashier' });
    const { t } = phone;
    await phone.page.route(`${server.url}/**`, (route) => route.abort());
    await openShift(phone);
    await sellLitres(phone, '10');
    await phone.see(t('sync.offline'));

    await phone.switchUser('admin');
    await phone.open('Settings');
    await phone.tap(t('setup.address'));
    await phone.fill(t('signIn.password'), PASSWORD);
    await phone.tap(t('setup.connect'));
    await phone.see(t('errors.unreachable'), phone.dialog());
    await seeOnServer(server, []);

    await phone.fill(t('setup.address'), server.url.replace('127.0.0.1', LAN_HOST));
    await phone.tap(t('setup.connect'));
    await seeOnServer(server, ['23.30']);
  },
);
