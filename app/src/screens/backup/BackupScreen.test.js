import { fireEvent, screen, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { demoServerForFile, launchApp } from '../../../testing/app';
import { willPick } from '../../../testing/native/expo-document-picker';

const server = demoServerForFile();

test('a backup goes out by the share sheet, and restores the settings when it is picked', async () => {
  const phone = await launchApp(server, { as: 'admin' });
  const { t } = phone;
  const autoPrint = t('settings.autoPrint.title');
  await phone.open('Settings');
  await phone.tap(t('settings.backup'));
  await phone.tap(t('backup.create'));
  await phone.see(t('backup.outcomes.created'));
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe('application/json');

  await phone.back();
  await phone.choose(autoPrint);
  await phone.find('switch', autoPrint, { checked: true });
  await phone.tap(t('settings.backup'));
  willPick(uri);
  await phone.tap(t('backup.pick'));
  const dialog = within(await screen.findByLabelText(t('backup.question')));
  fireEvent.press(dialog.getByRole('button', { name: t('backup.restore') }));
  await phone.see(t('backup.outcomes.restored'));

  await phone.back();
  expect(await phone.find('switch', autoPrint, { checked: false })).toBeOnTheScreen();
});
