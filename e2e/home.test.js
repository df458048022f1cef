import assert from 'node:assert/strict';
import { DAY_MS } from '#core/time.js';
import { browserTest } from './testing/browserTest.js';
import { openShift } from './testing/shiftWork.js';

const FOR_ALL = ['Shifts', 'Operations', 'Settings'];
const BY_ROLE = {
  cashier: ['NewSale'],
  supervisor: ['NewSale', 'Settlements', 'Reports', 'Sync'],
  manager: ['Reports', 'Posting'],
  admin: ['NewSale', 'Settlements', 'Reports', 'Sync', 'Posting'],
};

const tile = (phone, route) => phone.find('button', phone.t(`home.tiles.${route}`));

async function enabledTiles(phone) {
  const enabled = [];
  for (const route of [...FOR_ALL, ...BY_ROLE.admin]) {
    const found = tile(phone, route);
    if ((await found.count()) > 0 && (await found.isEnabled())) enabled.push(route);
  }
  return enabled;
}

browserTest('each role can open its own tiles, and is told why not the rest', async (station) => {
  const phone = await station.newPhone({ as: 'cashier' });
  await phone.see(phone.t('home.onlyFor.supervise'), tile(phone, 'Settlements'));
  await phone.tap(phone.t('home.switchContext'));
  await phone.find('radio', 'Riyadh Olaya').waitFor();
  assert.equal(await phone.find('radio', /Jeddah|Dana/).count(), 0);

  for (const [role, own] of Object.entries(BY_ROLE)) {
    await phone.switchUser(role);
    assert.deepEqual(await enabledTiles(phone), [...FOR_ALL, ...own], role);
  }
});

browserTest(
  'acceptance check 12: a closed year disables New sale, with a notice',
  async (station) => {
    const phone = await station.newPhone({ as: 'cashier' });
    await openShift(phone);
    const { fiscalYears } = await station.server.get('/master');

    await phone.tap(phone.t('home.switchContext'));
    await phone.choose(phone.locale.years(fiscalYears.find(({ closed }) => closed)));
    await phone.tap(phone.t('common.continue'));

    await phone.see(phone.t('errors.fiscalYearClosed'));
    await phone.see(phone.t('home.yearClosed'), tile(phone, 'NewSale'));
    assert(await tile(phone, 'NewSale').isDisabled());
  },
);

browserTest('master data older than a day warns, and still allows sales', async ({ newPhone }) => {
  const phone = await newPhone({ as: 'cashier' });
  const refresh = phone.t('sync.refreshMaster');
  await phone.gone(refresh);

  await phone.offline();
  await phone.page.clock.setSystemTime(Date.now() + DAY_MS + 60_000);
  await phone.reload();
  await phone.signIn('cashier');
  await phone.see(refresh);
  assert(await tile(phone, 'NewSale').isEnabled());

  await phone.online();
  await phone.gone(refresh);
});
