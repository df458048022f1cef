import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, I18nManager, StyleSheet } from 'react-native';
import { demoServerForFile, launchApp } from './testing/app';
import { keychain } from './testing/native/expo-secure-store';
import { flash } from './testing/native/flash';

const server = demoServerForFile();

afterEach(() => server.setSwitches());

/** Gives a function that presses Android's back button. */
function watchBackButton() {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => act(async () => [...handlers].reverse().some((handler) => handler()));
}

const directionAt = (element) =>
  StyleSheet.flatten(element.props.style)?.direction ?? directionAt(element.parent);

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

test('an app that is mounted anew keeps its one store and its user', async () => {
  const phone = await launchApp(server, { as: 'cashier' });
  phone.remount();
  await phone.at('Riyadh Olaya');
  expect(flash.databases).toHaveLength(1);
});

test('a slow server lets a known user in, and its refusal then ends the session', async () => {
  const phone = await launchApp(server, { as: 'manager' });
  await phone.tap('Switch user');
  const letThrough = phone.holdRequests();
  await server.command('users', 'revoke', 'manager');

  await phone.signIn('manager');
  letThrough();
  expect(await phone.at('Sign in')).toBeOnTheScreen();
});

test('files that were copied to another phone keep their shift but not their code', async () => {
  const phone = await launchApp(server);
  const firstCode = screen.getByText(/^D\d+ · /).children[0];
  await phone.signIn('cashier');
  await phone.offline();
  await phone.tap(phone.t('home.openShift'));
  await phone.tap(phone.t('shift.open'));
  await phone.see(phone.t('home.shiftOpen'));

  keychain.clear();
  phone.reload();
  await phone.online();
  await phone.setUp(server);
  expect(screen.getByText(/^D\d+ · /).children[0]).not.toBe(firstCode);
  await phone.signIn('cashier');
  await waitFor(async () => expect(await server.list('shifts')).toHaveLength(1));
});

test('the back button asks before it drops what was typed', async () => {
  const pressBack = watchBackButton();
  const phone = await launchApp(server);
  await phone.signIn('supervisor', ['Jeddah Corniche']);
  const opening = `${phone.t('shift.opening')} 1A`;
  await phone.tap(phone.t('home.openShift'));
  await phone.fill(opening, '١٢٣');

  await pressBack();
  await phone.tap('Keep editing');
  expect(await phone.field(opening)).toHaveDisplayValue('١٢٣');

  await pressBack();
  await phone.tap('Discard');
  await phone.at('Jeddah Corniche');
});

test('Arabic turns the layout at once, and the system’s views with it', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  const phone = await launchApp(server);
  await phone.tap('العربية');
  expect(directionAt(await phone.at(/تسجيل الدخول/))).toBe('rtl');
  expect(forceRTL).toHaveBeenLastCalledWith(true);
});
