import { demoServerForFile, launchApp } from './testing/app';

const server = demoServerForFile();

test('after a restart with no network, a user who has signed in before gets to Home', async () => {
  const phone = await launchApp(server, { as: 'cashier' });
  await phone.see('Online');

  await phone.offline();
  phone.reload();
  await phone.signIn('cashier');
  expect(await phone.at('Riyadh Olaya')).toBeOnTheScreen();
  await phone.see('Offline');

  await phone.online();
  await phone.see('Online');
});
