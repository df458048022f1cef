import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { buildServer, MAX_BODY_BYTES } from './app.js';
import { startTestServer, TEST_PASSWORD } from './testing/server.js';

const BUNDLE = 'index-0123456789abcdef0123456789abcdef.js';
const SCRIPT = 'console.log("pump");'.repeat(500);
const AS_JSON = { 'content-type': 'application/json' };
const GZIPPED = { ...AS_JSON, 'content-encoding': 'gzip' };

const logged = [];
let server;
let webDir;
before(async () => {
  webDir = await mkdtemp(join(tmpdir(), 'fuel-station-web-'));
  const files = { 'index.html': '<title>App</title>', [BUNDLE]: SCRIPT, '.env': 'secret' };
  for (const [name, text] of Object.entries(files)) await writeFile(join(webDir, name), text);
  const logger = { level: 'debug', stream: { write: (line) => logged.push(line) } };
  server = await startTestServer({ webDir, logger, allowedOrigins: ['https://app.example'] });
});
after(() => Promise.all([server.close(), rm(webDir, { recursive: true })]));

const gist = ({ status, body }) => `${status} ${body.code}`;

test('a request that cannot be read is told why, with a code', async () => {
  const post = (...args) => server.as('admin').post('/devices', ...args);
  assert.equal(gist(await post('{"name":', AS_JSON)), '400 badRequest');
  assert.equal(gist(await post('not gzip', GZIPPED)), '400 badRequest');
  assert.equal(gist(await post('<name/>', { 'content-type': 'text/xml' })), '415 badRequest');
  assert.equal(gist(await post({ name: 'a\0b' })), '400 invalidRecord');
  assert.match((await post({ name: 7 })).body.reason, /"name" is not valid/);
  assert.equal(gist(await server.request({ path: '/shifts/%zz' })), '400 badRequest');
  assert.equal(gist(await server.request({ path: '/nothing' })), '404 notFound');
});

test('the size limit counts a body after decompression', async () => {
  const bodyOf = (padding) => JSON.stringify({ name: 'Pump', padding: ' '.repeat(padding) });
  const post = (...args) => server.as('admin').post('/devices', ...args);
  assert.equal((await post(gzipSync(bodyOf(1000)), GZIPPED)).status, 200);
  assert.equal(gist(await post(gzipSync(bodyOf(MAX_BODY_BYTES)), GZIPPED)), '413 requestTooLarge');
  assert.equal(gist(await post(bodyOf(MAX_BODY_BYTES), AS_JSON)), '413 requestTooLarge');
});

test('an unexpected failure is not shown to the caller', async () => {
  const app = buildServer({ db: server.db });
  app.get('/broken', { config: { public: true } }, () =>
    app.db.selectFrom('hidden').selectAll().execute(),
  );
  const reply = await app.inject('/broken');
  await app.close();
  assert.deepEqual([reply.statusCode, reply.json().code], [500, 'serverError']);
  assert.doesNotMatch(reply.body, /hidden/);
});

test('the log says who did what, and holds no password, token or search', async () => {
  const body = { username: 'cashier', password: TEST_PASSWORD };
  const { token } = (await server.request({ method: 'POST', path: '/auth/login', body })).body;
  const cutShort = JSON.stringify(body).slice(0, -1);
  await server.request({ method: 'POST', path: '/auth/login', body: cutShort, headers: AS_JSON });
  await server.request({
    path: '/invoices?search=Haulage',
    headers: { authorization: `Bearer ${token}` },
  });

  const log = logged.join('');
  assert.match(log, /"status":200,.*"user":"cashier","msg":"GET \/invoices"/);
  for (const secret of [TEST_PASSWORD, token, 'Haulage']) assert.ok(!log.includes(secret), secret);
});

test('a browser may call from this machine or a named site, and from no other', async () => {
  const allows = async (origin) => {
    const asked = { origin, 'access-control-request-method': 'PUT' };
    const { headers } = await server.request({
      method: 'OPTIONS',
      path: '/master',
      headers: asked,
    });
    return headers['access-control-allow-origin'] === origin;
  };
  assert.equal(await allows('http://localhost:8081'), true);
  assert.equal(await allows('https://app.example'), true);
  assert.equal(await allows('http://localhost.example'), false);

  const refused = await server.request({
    path: '/master',
    headers: { origin: 'https://app.example' },
  });
  assert.equal(refused.headers['access-control-allow-origin'], 'https://app.example');
});

test('the web build is compressed, and cached only where a name changes with its content', async () => {
  const bundle = await fetch(`${server.url}/${BUNDLE}`, { headers: { 'accept-encoding': 'gzip' } });
  assert.equal(await bundle.text(), SCRIPT);
  assert.equal(bundle.headers.get('content-encoding'), 'gzip');
  assert.match(bundle.headers.get('cache-control'), /immutable/);

  const { headers } = await server.request({ path: '/' });
  assert.equal(headers['cache-control'], 'no-cache');
  assert.match(headers['content-security-policy'], /frame-ancestors 'self'/);
  assert.equal((await server.request({ path: '/.env' })).status, 404);
  assert.equal((await server.as('admin').get('/master')).headers['cache-control'], 'no-store');
});

test('the OpenAPI document comes from the routes’ own schemas', async () => {
  const { paths, security } = (await server.request({ path: '/openapi.json' })).body;
  const invoice = paths['/invoices/{id}'].put.requestBody.content['application/json'].schema;
  assert.ok(invoice.required.includes('payments'));
  assert.deepEqual([security, paths['/auth/login'].post.security], [[{ token: [] }], []]);
  for (const [path, methods] of Object.entries(paths)) {
    for (const { summary } of Object.values(methods)) assert.ok(summary, path);
  }
});
