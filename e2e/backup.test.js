import assert from 'node:assert/strict';
import { browserTest, eventually, LAN_HOST } from './testing/browserTest.js';
import { sell, typeSale } from './testing/selling.js';
import { openShift } from './testing/shiftWork.js';

async function openBackup(phone) {
  await phone.open('Settings');
  await phone.tap(phone.t('settings.backup'));
}

async function backUp(phone) {
  await openBackup(phone);
  return phone.sharedFile(() => phone.tap(phone.t('backup.create')));
}

const pick = (phone, file) => phone.pickFile(file, () => phone.tap(phone.t('backup.pick')));

async function confirmRestore(phone) {
  await phone.tap(phone.t('backup.restore'), phone.dialog());
  await phone.see(phone.t('backup.outcomes.restored'));
}

browserTest(
  'acceptance check 10: back up, delete an invoice, restore, and it is back',
  async ({ newPhone }) => {
    const phone = await newPhone({ as: 'admin' });
    const { t } = phone;
    await phone.offline();
    await openShift(phone, { team: ['Ahmed Al-Harbi'] });
    await phone.open('NewSale');
    await typeSale(phone, { qty: '10' });
    await phone.tap(t('sale.keepDraft'));
    const file = await backUp(phone);

    const card = phone.group(t('sale.draftOn', { meter: '1A' }));
    await phone.open('Operations');
    await phone.tap(t('sale.void'), card);
    await phone.tap(t('sale.void'), phone.dialog());
    await phone.see(t('common.syncStates.voided'), card);

    await openBackup(phone);
    await pick(phone, {
      ...file,
      buffer: Buffer.from(String(file.buffer).replace('23.30', '3.30')),
    });
    await phone.see(t('errors.backupDamaged'));
    await phone.tap(t('common.ok'));
    await pick(phone, file);
    await phone.see(t('backup.replaced', { count: 1 }));
    await confirmRestore(phone);
    await phone.see(t('backup.kinds.safety'));

    await phone.reload();
    await phone.signIn('admin');
    await phone.open('Operations');
    await phone.see(t('common.syncStates.draft'), card);
    await phone.see('23.30 SAR', card);
  },
);

browserTest(
  'a lost phone’s unsynced sale reaches the server from its backup, once',
  async ({ server, newPhone }) => {
    const lost = await newPhone({ as: 'admin' });
    await lost.offline();
    await openShift(lost, { team: ['Ahmed Al-Harbi'] });
    await lost.open('NewSale');
    await sell(lost, { qty: '10' });
    const file = await backUp(lost);
    assert.doesNotMatch(String(file.buffer), /token|hash|serverUrl|invoiceCounter/i);

    const phone = await newPhone({ as: 'admin' });
    await openBackup(phone);
    await pick(phone, file);
    await confirmRestore(phone);
    const totals = async () => (await server.list('invoices')).map(({ total }) => total);
    await eventually(async () => assert.deepEqual(await totals(), ['23.30']));

    await lost.open('Operations');
    await lost.see(lost.t('common.syncStates.saved'));
    await lost.online();
    await lost.gone(lost.t('common.syncStates.saved'));
    assert.deepEqual(await totals(), ['23.30']);
  },
);

browserTest(
  'a second tab is refused until the first is closed, on plain http too',
  async ({ server, newPhone }) => {
    const url = server.url.replace('127.0.0.1', LAN_HOST);
    const phone = await newPhone({ url });
    await phone.setUp();
    const second = await phone.page.context().newPage();
    await second.goto(url);
    await second.getByText(phone.t('errors.openInAnotherTab')).waitFor();
    await phone.page.close();
    await phone.tap(phone.t('common.retry'), second);
    await phone.field(phone.t('signIn.username'), second).waitFor();
  },
);
