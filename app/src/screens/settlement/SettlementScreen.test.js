import { waitFor } from '@testing-library/react-native';
import { demoServerForFile, launchApp } from '../../../testing/app';
import { flash } from '../../../testing/native/flash';

const server = demoServerForFile();
const AHMED = 'Ahmed Al-Harbi';

async function workPlainShift(phone) {
  const { t } = phone;
  await phone.open('Shifts');
  await phone.tap(t('shift.openAt', { point: 'Island 1' }));
  await phone.choose(AHMED);
  await phone.tap(t('shift.open'));
  await phone.open('Settlements');
  await phone.tap(`${AHMED} · ${t('settlement.states.notStarted')}`);
  await phone.tap(t('shift.closingReadings'));
  for (const meter of ['1A', '1B', '1C', '2A', '2B', '2C']) {
    await phone.fill(`${t('shift.closing')} ${meter}`, meter === '1A' ? '1120' : '1000');
  }
  await phone.tap(t('shift.close'));
}

test('a count made offline outlives a restart and a full disk, and then reaches the server', async () => {
  const phone = await launchApp(server, { as: 'supervisor' });
  const { t } = phone;
  const drawer = `${t('settlement.cash.counted')} SAR`;
  const counting = `${AHMED} · ${t('settlement.states.counting')}`;
  await phone.offline();
  await workPlainShift(phone);
  await phone.tap(t('settlement.gap.fixes.meterSales'));
  await phone.fill(drawer, '259.60');
  await phone.back();
  await phone.find('button', counting);

  phone.reload();
  await phone.signIn('supervisor');
  await phone.open('Settlements');
  await phone.tap(counting);
  expect((await phone.field(drawer)).props.value).toBe('259.60');

  flash.isFull = true;
  await phone.tap(t('settlement.post'));
  await phone.see(t('common.failed'));
  flash.isFull = false;
  await phone.tap(t('common.ok'));
  await phone.tap(t('settlement.post'));
  await phone.see('Shortage 20.00 SAR');

  await phone.online();
  await waitFor(async () =>
    expect(await server.list('settlements')).toMatchObject([
      { expectedCash: '279.60', difference: '-20.00' },
    ]),
  );
});
