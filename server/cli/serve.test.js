import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { openTerminal } from '../testing/command.js';

const onSqlite = { input: 'correct horse', env: { DATABASE_URL: undefined } };

test('the demo survives a kill, and never mixes with a real station', async (t) => {
  const { attempt, run, serve } = await openTerminal(t);
  const ignored = { env: { DATABASE_URL: 'postgresql://[not-an-address' } };
  const register = async (server, { token }) =>
    (await server.call('POST', '/devices', { token, body: { name: 'Pump' } })).body.code;

  const first = await serve('serve --demo --data demo', ignored);
  const admin = (await first.signIn({ username: 'admin', password: 'demo1234' })).body;
  assert.equal(await register(first, admin), 'D01');
  const { stdout } = await first.stop('SIGKILL');
  assert.match(stdout, /http:\/\/127\.0\.0\.1:\d+.*cashier\. Password: demo1234/s);
  assert.equal(await register(await serve('serve --demo --data demo'), admin), 'D02');

  await run('init --data real', onSqlite);
  assert.match((await attempt('serve --port 0 --demo --data real')).stderr, /a real station/);
  assert.match((await attempt('serve --port 0 --data demo', onSqlite)).stderr, /with --demo/);
});

const skip = spawnSync('openssl', ['version']).status !== 0 && 'openssl makes its certificate';

test('it serves https, and answers a request under way before it stops', { skip }, async (t) => {
  const { folder, run, serve } = await openTerminal(t);
  const selfSigned =
    'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test';
  spawnSync('openssl', [...selfSigned.split(' '), '-addext', 'subjectAltName=IP:127.0.0.1'], {
    cwd: folder,
  });
  await run('init', onSqlite);
  const { url, stop } = await serve('serve --tls-cert cert.pem --tls-key key.pem', onSqlite);

  const signIn = request(`${url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
    ca: await readFile(join(folder, 'cert.pem')),
  });
  await once(signIn, 'continue');
  const stopped = stop();
  signIn.end(JSON.stringify({ username: 'admin', password: onSqlite.input }));
  const [response] = await once(signIn, 'response');
  assert.equal((await json(response)).user.role, 'admin');
  assert.equal((await stopped).status, 0);
});
