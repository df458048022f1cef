import { screen, waitFor } from '@testing-library/react-native';
import { demoServerForFile, launchApp } from '../../../testing/app';
import { flash } from '../../../testing/native/flash';

const server = demoServerForFile();

test('a sale outlives a full disk and a restart, and then syncs once', async () => {
  const phone = await launchApp(server, { as: 'cashier' });
  await phone.offline();
  await phone.tap(phone.t('home.openShift'));
  await phone.field('Opening reading 1A');
  await phone.tap('Open shift');
  await phone.open('NewSale');
  await phone.choose('1A · Petrol 95');
  await phone.fill('Litres', '١٠');
  await phone.see('Net 20.26 · Tax 3.04');

  await phone.tap('Remove payment 1');
  await phone.tap('Save');
  await phone.see('Add a payment.');
  await phone.choose('Cash');
  await phone.fill('Payment 1', '50');

  flash.isFull = true;
  await phone.tap('Save');
  await phone.tap('OK');
  expect((await phone.field('Litres')).props.value).toBe('١٠');
  flash.isFull = false;
  await phone.tap('Save');
  await phone.at('Receipt');
  expect(screen.getByText('26.70 SAR')).toBeOnTheScreen();

  phone.reload();
  await phone.signIn('cashier');
  await phone.online();
  await waitFor(async () =>
    expect(await server.list('invoices')).toMatchObject([{ number: 'D01-0001', total: '23.30' }]),
  );
});
