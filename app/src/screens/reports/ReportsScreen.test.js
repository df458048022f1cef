import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { demoServerForFile, launchApp } from '../../../testing/app';
import { nextFileIn } from '../../../testing/paper';
import { openShiftAndSell } from '../../../testing/selling';

const server = demoServerForFile();

test('acceptance check 9: the detailed sales report opens the share sheet with a PDF', async () => {
  const phone = await launchApp(server, { as: 'admin' });
  await openShiftAndSell(phone, '10');
  phone.reload();
  await phone.signIn('manager');
  await phone.open('Reports');
  await phone.choose('Detailed');
  await phone.see('Net');
  await phone.tap('Export PDF');

  const { name, content, options } = await nextFileIn(shareAsync);
  expect(name).toMatch(/^sales_detailed_[\d_-]+\.pdf$/);
  expect(options).toEqual({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(content).toMatch(/^%PDF.*data:font\/ttf;base64,AAEAAA.*<h1>Detailed sales report</s);
  expect(content).toContain('D01-0001');
  const [{ width, height }] = printToFileAsync.mock.lastCall;
  expect([width, height].sort()).toEqual([595, 842]);

  await phone.tap('Print');
  expect((await nextFileIn(printAsync)).name).toBe(name);
});
