import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { ENTITIES } from '#core/records/index.js';
import { REPORT_TYPES, SUBJECTS } from '#core/reports/definitions.js';
import { ROLES } from '#core/roles.js';
import { createSampler } from '#core/sample/sampler.js';
import { encodeBatch } from '#core/sync/batch.js';
import { entriesOf } from '#core/sync/entries.js';
import { master, MORNING_MS, users } from '#core/testing/station.js';
import { buildServer } from './app.js';
import { ingest } from './records/ingest.js';
import { startTestServer, TEST_PASSWORD } from './testing/server.js';

const { sheet } = createSampler({ master, seed: 1, odds: { float: 1, reversal: 0 } }).nextShift({
  pointId: 'p2',
  openedAt: MORNING_MS,
  invoiceCount: 3,
  employeeIds: [users.cashier.employeeId],
});
const shiftId = sheet.shift.id;
const entryOf = (entity) => entriesOf(sheet).find((entry) => entry.entity === entity);

// The four roles work at the shift's branch. The other two users work at another.
const OUTSIDERS = ['outsider', 'outsideManager'];
const outsideManager = {
  ...users.outsider,
  id: 'far',
  username: 'outsideManager',
  role: 'manager',
};
const STRANGERS = { nobody: {}, forger: { authorization: 'Bearer made-up' } };
const SIGNED_IN = [...ROLES, ...OUTSIDERS];
const ANYONE = [...SIGNED_IN, ...Object.keys(STRANGERS)];
const SELLERS = ['cashier', 'supervisor', 'admin'];
const SUPERVISORS = ['supervisor', 'admin'];
const REPORT_READERS = ['supervisor', 'manager', 'admin'];

const north = { query: { branchId: 'north' } };

function recordRoutes(entity) {
  const { record } = entryOf(entity);
  const writers = ['invoices', 'signOffs'].includes(entity) ? SELLERS : SUPERVISORS;
  return [
    [`PUT /${entity}/:id`, writers, { id: record.id, body: record }],
    [`GET /${entity}/:id`, ROLES, { id: record.id }],
    [`GET /${entity}`, ROLES, north],
    [`GET /${entity}`, ROLES, { query: { shiftId } }],
    [`GET /${entity}`, SIGNED_IN, { query: { pointId: 'p2' } }],
  ];
}

const reportRoutes = (subject) =>
  REPORT_TYPES.flatMap((type) => [
    [`GET /reports/${subject}/${type}`, REPORT_READERS, north],
    [`GET /reports/${subject}/${type}`, REPORT_READERS, { query: { shiftId } }],
    [
      `GET /reports/${subject}/${type}`,
      [...REPORT_READERS, ...OUTSIDERS],
      { query: { companyId: 'sa' } },
    ],
  ]);

const batch = {
  headers: { 'content-type': 'application/octet-stream' },
  body: encodeBatch([entryOf('invoices')]).bytes,
};

/** Each route, who is served, and the request to try. */
const ACCESS = [
  ['GET /health', ANYONE],
  ['GET /openapi.json', ANYONE],
  ['POST /auth/login', ANYONE, { body: { username: 'outsider', password: TEST_PASSWORD } }],
  ['POST /devices', ['admin'], { body: { name: 'Pump 1' } }],
  ['GET /master', SIGNED_IN],
  ...ENTITIES.flatMap(recordRoutes),
  ['GET /shifts/:id/sheet', ROLES, { id: shiftId }],
  ['GET /shifts/:id/statement', ROLES, { id: shiftId }],
  ['GET /refusals', REPORT_READERS, north],
  ['POST /sync/batch', SELLERS, batch],
  ['GET /sync/changes', SIGNED_IN],
  ['GET /sync/changes', SIGNED_IN, { query: { after: '0' } }],
  ['POST /sync/sheets', SIGNED_IN, { body: { shifts: [{ id: shiftId }] } }],
  ...SUBJECTS.flatMap(reportRoutes),
  ['GET /books/status', REPORT_READERS, north],
  ['GET /journal', ['manager', 'admin', 'outsideManager'], { query: { companyId: 'sa' } }],
  ['GET /journal', ['manager', 'admin'], { query: { companyId: 'sa', branchId: 'north' } }],
];

const OF_THE_BRANCH = new RegExp(`"(north|p2|m3|e1|Ahmed|D00-0001)"|"shiftIds?":\\[?"${shiftId}`);

let server;
before(async () => {
  server = await startTestServer({ users: { ...users, outsideManager } });
  await ingest(server, users.supervisor, entriesOf(sheet));
});
after(() => server.close());

function sendAs(who, route, { id, headers, ...request } = {}) {
  const [method, path] = route.replace(':id', id).split(' ');
  const send = STRANGERS[who] ? server.request : server.as(who).request;
  return send({ method, path, headers: { ...headers, ...STRANGERS[who] }, ...request });
}

/** A batch is answered with 200 even where its record is refused. */
const statusOf = ({ status, body }) => (body.exceptions?.[0]?.outcome === 'refused' ? 403 : status);

test('the table below names every route', async () => {
  const registered = new Set();
  const app = buildServer({ db: server.db });
  app.addHook('onRoute', ({ method, url }) => {
    if (!['HEAD', 'OPTIONS'].includes(method)) registered.add(`${method} ${url}`);
  });
  await app.ready();
  await app.close();
  assert.deepEqual(registered, new Set(ACCESS.map(([route]) => route)));
});

test('a route that says nothing about access is closed', async () => {
  const app = buildServer({ db: server.db }).get('/new', async () => 'secret');
  assert.equal((await app.inject('/new')).statusCode, 401);
  assert.equal((await app.inject({ method: 'HEAD', url: '/new' })).statusCode, 401);
  await app.close();
});

for (const [route, served, request] of ACCESS) {
  const filters = Object.keys(request?.query ?? {})
    .map((name) => ` by ${name}`)
    .join('');
  test(`${route}${filters} serves only ${served.join(', ')}`, async () => {
    for (const who of ANYONE) {
      const reply = await sendAs(who, route, request);
      const refusal = STRANGERS[who] ? 401 : 403;
      assert.equal(
        statusOf(reply),
        served.includes(who) ? 200 : refusal,
        `${who}: ${reply.body.code}`,
      );
      if (!ROLES.includes(who)) assert.doesNotMatch(JSON.stringify(reply.body), OF_THE_BRANCH, who);
    }
  });
}
