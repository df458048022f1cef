import { waitFor } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { demoServerForFile, launchApp } from '../../testing/app';
import { nextFileIn } from '../../testing/paper';
import { openShiftAndSell } from '../../testing/selling';

const server = demoServerForFile();

test('a failed or cancelled print keeps the sale and its original, and the next is a copy', async () => {
  const phone = await launchApp(server, { as: 'admin' });
  await phone.open('Settings');
  await phone.choose('58 mm');
  await phone.choose('Print automatically');
  await phone.back();

  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await openShiftAndSell(phone, '10');
  expect((await nextFileIn(printAsync)).name).toBe('invoice-D01-0001.pdf');
  expect(printToFileAsync.mock.lastCall).toMatchObject([{ width: 164 }]);

  printAsync.mockRejectedValueOnce(new Error('The printer is not available'));
  await phone.tap('Print');
  await nextFileIn(printAsync);
  await phone.tap('Save a PDF instead');
  const original = await nextFileIn(shareAsync);
  expect(original.content).toContain('23.30 SAR');
  expect(original.content).not.toContain('>COPY<');

  await phone.tap('Print');
  expect((await nextFileIn(printAsync)).content).toContain('>COPY<');
  await waitFor(async () =>
    expect(await server.list('invoices')).toMatchObject([{ total: '23.30' }]),
  );
});
