import assert from 'node:assert/strict';
import { test } from 'node:test';
import { installStation } from '../books/testing/installedStation.js';
import { createTrytonCompany } from '../books/testing/trytonCompany.js';

test('an administrator is told what Tryton lacks, connects, and disconnects', async (t) => {
  const { admin, accounts, settings } = await createTrytonCompany();
  const station = await installStation(t);
  async function expect(running, failed, pattern) {
    const { status, stdout, stderr } = await running;
    assert.match(failed ? stderr : stdout, pattern);
    assert.equal(status, Number(failed));
    assert.ok(!(stdout + stderr).includes(settings.password));
  }
  const setSalesCode = (code) => admin.call('account.account', 'write', [accounts.sales], { code });
  const linkGroup = await admin.idOf('res.group', 'name', 'Fuel link');
  const changeGroups = (action) =>
    admin.change('res.user', [['login', '=', settings.username]], {
      groups: [[action, [linkGroup]]],
    });

  await expect(
    station.connect({ ...settings, url: `${settings.url}_2` }),
    true,
    /HTTP 404: check the database’s name/,
  );
  await changeGroups('remove');
  await expect(station.connect(settings), true, /right to delete draft moves/);
  await changeGroups('add');
  await setSalesCode('4001');
  await expect(
    station.connect(settings),
    true,
    /Nothing was linked.\n {2}The books have no open account 4000 \(sales\).\n$/,
  );
  await setSalesCode('4000');

  await expect(station.connect(settings), false, /sa: linked to tryton\n {2}Master data read/);
  await expect(station.connect(settings), false, /sa: linked to tryton/);
  await expect(station.books('status'), false, /sa: linked to tryton[^]*kw: not linked/);
  await expect(
    station.books('refresh sa'),
    false,
    /waiting: 0\n {2}Petrol 91: price 2.330, tax rate 0.15/,
  );
  await expect(station.books('export sa'), true, /would double them/);
  await expect(station.books('disconnect sa'), false, /sa: not linked/);
  await expect(station.books('export sa'), false, /no new entries/);
});
