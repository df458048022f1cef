import assert from 'node:assert/strict';
import { openDatabase } from '../server/db/database.js';
import { browserTest, freshServerTest } from './testing/browserTest.js';
import { saveSale, typeSale } from './testing/selling.js';
import { openShift } from './testing/shiftWork.js';
import { seeOnServer, sellLitres } from './testing/syncing.js';

async function expireTokensOf(userId, { dataDir }) {
  const db = await openDatabase({ dataDir });
  await db.deleteFrom('tokens').where('userId', '=', userId).execute();
  await db.destroy();
}

browserTest('with no network the app reloads, and a known user signs in', async ({ newPhone }) => {
  const phone = await newPhone({ as: 'supervisor', context: ['Jeddah Corniche'] });
  const { t } = phone;
  await phone.offline();
  await phone.reload();

  await phone.submitSignIn('cashier');
  await phone.see(t('errors.firstSignInOnline'));
  await phone.tap(t('common.ok'));
  await phone.submitSignIn('supervisor', 'a wrong one');
  await phone.see(t('errors.wrongPassword'));

  await phone.signIn('supervisor');
  await phone.at('Jeddah Corniche');
  await phone.see(t('sync.offline'));
  await phone.online();
  await phone.see(t('sync.online'));
});

browserTest(
  'a 401 leads to Sign-in, and keeps the queue and a half-typed sale',
  async (station) => {
    const phone = await station.newPhone({ as: 'cashier' });
    await openShift(phone);
    await phone.offline();
    await sellLitres(phone, '10');
    await phone.open('NewSale');
    await typeSale(phone, { qty: '20' });

    await expireTokensOf('cashier', station.server);
    await phone.online();
    await phone.see(phone.t('signIn.workKept'));
    assert.equal(await phone.find('button', phone.t('common.back')).count(), 0);
    await seeOnServer(station.server, []);

    await phone.submitSignIn('cashier');
    assert.equal(await phone.field(phone.t('common.qty')).inputValue(), '20');
    await saveSale(phone);
    await seeOnServer(station.server, ['23.30', '46.60']);
  },
);

browserTest('after a 401 a user can go on offline, until the server is back', async (station) => {
  const phone = await station.newPhone({ as: 'manager' });
  await expireTokensOf('manager', station.server);
  await phone.see(phone.t('signIn.workKept'));

  await phone.offline();
  await phone.submitSignIn('manager');
  await phone.at('Riyadh Olaya');
  await phone.online();
  await phone.see(phone.t('signIn.workKept'));

  await phone.signIn('cashier');
  await phone.see(/Ahmed Al-Harbi/);
});

browserTest('a revoked user loses the offline sign-in too', async ({ newPhone, server }) => {
  const phone = await newPhone({ as: 'manager' });
  await server.command('users', 'revoke', 'manager');
  await phone.at(phone.t('signIn.title'));

  await phone.offline();
  await phone.submitSignIn('manager');
  await phone.see(phone.t('errors.firstSignInOnline'));
});

freshServerTest(
  'a revoked phone is set up again, and keeps its sales',
  async ({ newPhone, server }) => {
    const phone = await newPhone();
    await phone.setUp();
    const [code] = (await phone.text(/^D\d+ · /).textContent()).split(' ');
    await phone.signIn('cashier');
    await phone.offline();
    await openShift(phone);
    await sellLitres(phone, '10');

    await server.command('devices', 'revoke', code);
    await phone.online();
    await phone.submitSignIn('cashier');
    await phone.tap(phone.t('signIn.setUpAgain'));
    await phone.setUp();
    await phone.submitSignIn('cashier');

    const [invoice] = await seeOnServer(server, ['23.30']);
    assert.equal(invoice.number, `${code}-0001`);
  },
);
