import assert from 'node:assert/strict';
import { freshServerTest, eventually } from './testing/browserTest.js';
import { drawerLabel, post, seeResult } from './testing/settling.js';
import { closeShift, signOff } from './testing/shiftWork.js';
import {
  openForAhmed,
  pickHandOver,
  seeOnServer,
  seeWaiting,
  sellLitres,
  shareShift,
  takeIn,
} from './testing/syncing.js';

const LITRES = ['10', '20'];
const TOTALS = ['23.30', '46.60'];
const TAKINGS = '69.90';

const onEach = (phones, work) => Promise.all(phones.map(work));
const sellOnEach = (cashiers) => onEach(cashiers, (phone, at) => sellLitres(phone, LITRES[at]));

function threePhones({ newPhone }, syncMode) {
  return onEach(['supervisor', 'cashier', 'cashier'], async (as, index) => {
    const phone = await newPhone({ as: syncMode ? 'admin' : as, deviceName: `Phone ${index + 1}` });
    if (syncMode) {
      await phone.open('Settings');
      await phone.choose(phone.t(`settings.syncMode.${syncMode}`));
      await phone.switchUser(as);
    }
    return phone;
  });
}

async function openAndSell(supervisor, cashiers) {
  await openForAhmed(supervisor);
  await onEach(cashiers, (phone) => phone.see(phone.t('home.shiftOpen')));
  await sellOnEach(cashiers);
}

async function closeAndSettle(supervisor) {
  await supervisor.home();
  await supervisor.see(supervisor.locale.moneyIn(TAKINGS));
  await closeShift(supervisor, { '1A': '1030' });
  await supervisor.fill(drawerLabel(supervisor), '60');
  await seeResult(supervisor, 'shortage', '9.90');
  await supervisor.gone(supervisor.t('settlement.awaited.title'));
  await post(supervisor);
}

async function seeShiftOnServerOnce(server, phones) {
  const invoices = await seeOnServer(server, TOTALS);
  assert.notEqual(invoices[0].number, invoices[1].number);
  await eventually(async () => {
    const [shifts, readings, settlements] = await Promise.all(
      ['shifts', 'readings', 'settlements'].map((entity) => server.list(entity)),
    );
    assert.deepEqual([shifts.length, readings.length, settlements.length], [1, 6, 1]);
    assert.equal(shifts[0].state, 'closed');
    assert.equal(settlements[0].expectedCash, TAKINGS);
  });
  await onEach(phones, async (phone) => {
    await phone.switchUser('supervisor');
    await phone.open('Sync');
    await phone.see(phone.t('sync.empty'));
  });
  await seeOnServer(server, TOTALS);
}

freshServerTest('three phones work one shift, syncing per invoice', async (station) => {
  const phones = await threePhones(station);
  const [supervisor, ...cashiers] = phones;
  await openAndSell(supervisor, cashiers);
  await seeOnServer(station.server, TOTALS);

  await onEach(cashiers, signOff);
  await closeAndSettle(supervisor);
  await seeShiftOnServerOnce(station.server, phones);
});

freshServerTest('three phones work one shift, syncing at its end', async (station) => {
  const phones = await threePhones(station, 'endOfShift');
  const [supervisor, ...cashiers] = phones;
  await openAndSell(supervisor, cashiers);
  await eventually(async () => assert.equal((await station.server.list('signOffs')).length, 2));
  await onEach(cashiers, (phone) => seeWaiting(phone, 1));
  await seeOnServer(station.server, []);

  await onEach(cashiers, signOff);
  await closeAndSettle(supervisor);
  await seeShiftOnServerOnce(station.server, phones);
});

freshServerTest('three phones work one shift by files alone', async (station) => {
  const phones = await threePhones(station);
  const [supervisor, ...cashiers] = phones;
  const { t } = supervisor;
  await onEach(phones, (phone) => phone.offline());
  await openForAhmed(supervisor);
  const opening = await shareShift(supervisor);
  await onEach(cashiers, async (phone) => {
    await phone.tap(t('handOver.title'));
    await takeIn(phone, opening);
  });
  await sellOnEach(cashiers);
  await onEach(cashiers, signOff);

  const files = await onEach(cashiers, shareShift);
  await pickHandOver(supervisor, { ...files[0], buffer: files[0].buffer.subarray(0, -9) });
  await supervisor.see(t('errors.batchDamaged'));
  await supervisor.tap(t('common.ok'));
  for (const file of files) await takeIn(supervisor, file);
  await pickHandOver(supervisor, files[0]);
  await supervisor.see(t('handOver.nothingNew'));

  await closeAndSettle(supervisor);
  assert.deepEqual(await station.server.list('shifts'), []);
  await onEach(phones, (phone) => phone.online());
  await seeShiftOnServerOnce(station.server, phones);
});
