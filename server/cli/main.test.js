import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { openTerminal } from '../testing/command.js';

const password = 'correct horse';
const typed = { input: `${password}\r\n` };

test('an administrator gets from nothing to a station, and looks after it while it runs', async (t) => {
  const { folder, attempt, run, serve } = await openTerminal(t);
  async function refuses(line, cause, options = typed) {
    const { status, stderr } = await attempt(line, options);
    assert.equal(status, 1, line);
    assert.match(stderr, /^error: .*\n$/);
    assert.match(stderr, cause);
  }

  await t.test('no command but init starts a database', async () => {
    await refuses('serve --port 0', /no station .* "fuel-station init"/);
    assert.equal(existsSync(join(folder, 'data')), false);
  });

  await Promise.all([run('init --admin Owner', typed), run('master template station.xlsx')]);
  let server = await serve();
  const signIn = async (username, fields) =>
    (await server.signIn({ username, password, ...fields })).body;
  const masterFor = (session, since = '') => server.call('GET', `/master?since=${since}`, session);
  const owner = await signIn('owner');
  let cashier;

  await t.test('the template imports, and a new user sees its pumps', async () => {
    assert.match(await run('master import station.xlsx'), /Meters: 2 added/);
    await run('users add ali --role cashier --branches main --employee emp-1', typed);
    await server.call('POST', '/devices', { ...owner, body: { name: 'Pump phone' } });
    cashier = await signIn('ali', { deviceCode: 'D01' });
    assert.deepEqual(
      (await masterFor(cashier)).body.meters.map(({ label }) => label),
      ['1A', '1B'],
    );
  });

  await t.test('it has nothing of the demo', async () => {
    assert.equal((await signIn('admin', { password: 'demo1234' })).code, 'wrongPassword');
    assert.equal(
      (await server.call('PUT', '/demo/switches', { body: { fail: true } })).status,
      404,
    );
  });

  await t.test('a changed price reaches the phones', async () => {
    const { cursor } = (await masterFor(cashier)).body;
    await run('backup monday.gz');
    await writeFile(join(folder, 'prices.csv'), 'id;price\ndiesel;1,79');
    assert.match(await run('master import prices.csv'), /diesel: Price 1.66 -> 1.79/);
    assert.equal((await masterFor(cashier, cursor)).body.products[0].price, '1.790');
  });

  await t.test('commands run at once all take effect', async () => {
    await Promise.all([
      run('devices revoke d01'),
      run('users change ali --role manager --no-employee'),
    ]);
    assert.equal((await masterFor(cashier)).status, 401);
    const [devices, users] = await Promise.all([run('devices list'), run('users list')]);
    assert.match(devices, /D01 .* revoked +Pump phone/);
    assert.match(users, /ali +manager +main +- +active/);
  });

  await t.test('a mistake gets one line that names it', () =>
    Promise.all([
      refuses('init', /already here/),
      refuses('users password ali', /none was given/, {}),
      refuses('backup monday.gz', /already exists/),
      refuses('backup usb/monday.gz', /no folder "usb"/),
      refuses('books export sa', /no "sa" among the companies. Their ids are: company/),
      refuses('restore monday.gz', /--replace/),
      refuses('serve --port 0 --fail', /only with --demo/),
      refuses(`serve --port ${new URL(server.url).port}`, /already in use/),
    ]),
  );

  await t.test('it stops cleanly, and comes back as the backup left it', async () => {
    assert.equal((await server.stop()).status, 0);
    assert.match(await run('restore monday.gz --replace'), /Saved the present data as data.before/);
    server = await serve();
    const { body } = await masterFor(await signIn('owner'));
    assert.deepEqual(
      body.products.map(({ price }) => price),
      ['2.330', '1.660'],
    );
  });
});
