import assert from 'node:assert/strict';
import { browserTest, LAN_HOST } from './testing/browserTest.js';
import { PASSWORD } from './testing/demoServer.js';
import { seeOnServer, sellLitres } from './testing/syncing.js';
import { openShift } from './testing/shiftWork.js';

browserTest(
  'acceptance check 1: after setup, Context lists the companies',
  async ({ newPhone }) => {
    const phone = await newPhone();
    await phone.setUp();
    await phone.submitSignIn('admin');

    const companies = phone.find('radiogroup', phone.t('common.company'));
    await phone.see('Al Waha Fuel Company', companies);
    await phone.choose('Al Dana Stations', companies);
    assert(await phone.find('radio', 'Salmiya').isChecked());
  },
);

browserTest('setup says what is wrong, keeps what was typed and retries', async (station) => {
  const phone = await station.newPhone({ size: 'small' });
  const { t } = phone;
  assert.equal(await phone.field(t('setup.address')).inputValue(), station.server.url);

  await phone.fill(t('setup.address'), 'not an address');
  await phone.tap(t('setup.connect'));
  await phone.see(t('errors.notAnAddress'));
  assert.equal(await phone.text(t('errors.required')).count(), 3);

  await phone.fill(t('setup.address'), station.server.url);
  await phone.fill(t('setup.deviceName'), 'Night phone');
  await phone.fill(t('setup.adminUsername'), 'cashier');
  await phone.fill(t('signIn.password'), PASSWORD);
  await phone.offline();
  await phone.tap(t('setup.connect'));
  await phone.see(t('errors.unreachable'));

  await phone.tap('العربية');
  phone.expect({ language: 'ar' });
  await phone.online();
  await phone.tap(t('common.retry'));
  await phone.see(t('errors.adminRequired'));

  await phone.fill(t('setup.adminUsername'), 'admin');
  await phone.tap(t('setup.connect'));
  await phone.at(t('signIn.title'));
  await phone.see(/Night phone/);
});

browserTest('the web build sells when it is served over plain http on a LAN', async (station) => {
  const url = station.server.url.replace('127.0.0.1', LAN_HOST);
  const phone = await station.newPhone({ as: 'cashier', url });
  assert.equal(await phone.page.evaluate(() => window.isSecureContext), false);

  await openShift(phone);
  await sellLitres(phone, '10');
  await seeOnServer(station.server, ['23.30']);
});

browserTest('a store that cannot open says why, and opens on a retry', async (station) => {
  const phone = await station.newPhone();
  await phone.setUp();
  const secondTab = await phone.page.context().newPage();
  await secondTab.goto(station.server.url);
  await secondTab.getByText(phone.t('errors.openInAnotherTab')).waitFor();

  await phone.page.close();
  await phone.tap(phone.t('common.retry'), secondTab);
  await phone.see(phone.t('signIn.welcome'), secondTab);
});
