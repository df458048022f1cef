import assert from 'node:assert/strict';
import { freshServerTest, eventually } from './testing/browserTest.js';
import { typeSale } from './testing/selling.js';
import { closeShift, openShift } from './testing/shiftWork.js';
import { openForAhmed, seeOnServer, seeWaiting, sellLitres, syncNow } from './testing/syncing.js';

async function openAndSync(phone) {
  await openForAhmed(phone);
  await phone.open('Sync');
  await phone.see(phone.t('sync.empty'));
}

freshServerTest('refused invoices show their reason, and are fixed or resent', async (station) => {
  const { server } = station;
  const phone = await station.newPhone({ as: 'supervisor', language: 'ar' });
  const { t } = phone;
  await openAndSync(phone);
  await server.setSwitches({ reject: true });
  await sellLitres(phone, '10');
  await sellLitres(phone, '20');
  await phone.see(t('home.refused', { count: 3 }));

  const manager = await station.newPhone({ as: 'manager' });
  await manager.open('Posting');
  await manager.see('46.60 SAR', manager.group(/-0002$/));

  await server.setSwitches();
  await phone.tap(t('home.reviewRefused'));
  await phone.see(t('errors.demoRejects'), phone.group(/-0001\b/));
  await phone.tap(t('sync.links.fixInvoice'), phone.group(/-0001\b/));
  await typeSale(phone, { qty: '30', payments: [{ amount: '69.90' }] });
  await phone.tap(t('common.save'));
  const [fixed] = await seeOnServer(server, ['69.90']);
  assert.match(fixed.number, /-0001$/);

  await phone.open('Sync');
  await phone.tap(t('sync.resendAll', { count: 2 }));
  await phone.see(t('sync.empty'));
  await seeOnServer(server, ['46.60', '69.90']);
});

freshServerTest(
  'a failing server shows attempts and the next try',
  async ({ newPhone, server }) => {
    const phone = await newPhone({ as: 'supervisor' });
    await openAndSync(phone);
    await server.setSwitches({ fail: true });
    await sellLitres(phone, '10');
    await seeWaiting(phone, 1);
    await phone.open('Sync');
    await phone.see(/^Attempts: [1-9] · Next try at \d\d:\d\d$/, phone.group(/-0001$/));

    await phone.tap(phone.t('sync.now'));
    await phone.see(phone.t('errors.demoFails'), phone.dialog());
    await phone.tap(phone.t('common.ok'));

    await server.setSwitches();
    await phone.tap(phone.t('sync.now'));
    await phone.see(phone.t('sync.empty'));
    await seeOnServer(server, ['23.30']);
    await phone.tap(phone.t('sync.refreshMaster'));
    await phone.see(phone.t('sync.masterRefreshed'));
  },
);

freshServerTest('a point opened twice is joined with one tap', async ({ newPhone, server }) => {
  const [first, second] = await Promise.all(
    ['cashier', 'supervisor'].map((as) => newPhone({ as })),
  );
  await second.offline();
  await Promise.all([openShift(first), openForAhmed(second)]);
  await Promise.all([sellLitres(first, '10'), sellLitres(second, '20')]);
  await seeOnServer(server, ['23.30']);

  await second.online();
  await second.tap(second.t('home.reviewRefused'));
  await second.tap(second.t('syncFix.joinShift'));
  await second.see(second.t('sync.empty'));

  const invoices = await seeOnServer(server, ['23.30', '46.60']);
  const [shift, ...others] = await server.list('shifts');
  assert.deepEqual(others, []);
  assert(invoices.every(({ shiftId }) => shiftId === shift.id));
});

freshServerTest('two closings of one meter are shown side by side to choose', async (station) => {
  const { server, newPhone } = station;
  const closingOnServer = async () =>
    (await server.list('readings')).find(({ meterId }) => meterId === 'olaya-1-1a').closing;
  const first = await newPhone({ as: 'supervisor' });
  await openAndSync(first);
  const second = await newPhone({ as: 'admin' });
  await second.see(second.t('home.shiftOpen'));
  await second.offline();
  await Promise.all([closeShift(first, { '1A': '1120' }), closeShift(second, { '1A': '1125' })]);
  await eventually(async () => assert.equal(await closingOnServer(), '1120.000'));

  await second.online();
  await syncNow(second);
  const card = second.group('Reading · 1A');
  await second.see('1,125', card);
  await second.see('1,120', card);
  await second.tap(second.t('syncFix.keepMine'), card);
  await second.tap(second.t('common.confirm'));

  await second.see(second.t('sync.empty'));
  assert.equal(await closingOnServer(), '1125.000');
});
