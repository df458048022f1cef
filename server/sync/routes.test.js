import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { createSampler } from '#core/sample/sampler.js';
import { encodeBatch, MAX_BATCH_RECORDS, MAX_INFLATED_BYTES } from '#core/sync/batch.js';
import { entriesOf } from '#core/sync/entries.js';
import { master, MORNING_MS } from '#core/testing/station.js';
import { startTestServer } from '../testing/server.js';

const server = await startTestServer();
after(() => server.close());

const sampler = createSampler({ master, seed: 1 });
const { sheet } = sampler.nextShift({ pointId: 'p2', openedAt: MORNING_MS, invoiceCount: 20 });
const entries = entriesOf({ ...sheet, settlements: [] });

const post = (username, bytes) =>
  server.as(username).post('/sync/batch', bytes, { 'content-type': 'application/octet-stream' });

test('a batch’s reply names it, and each record that was refused', async () => {
  const wrong = { ...sheet.invoices[0], id: randomUUID(), number: 'X-1', tax: '0.01' };
  const { bytes, digest } = encodeBatch([...entries, { entity: 'invoices', record: wrong }]);
  const { body } = await post('supervisor', bytes);
  const refused = Object.entries(body.exceptions).filter(([, { code }]) => code);
  assert.equal(body.digest, digest);
  assert.deepEqual(
    refused.map(([position, { id, code }]) => [Number(position), id, code]),
    [[entries.length, wrong.id, 'wrongFigure']],
  );
});

test('another branch’s user can neither write nor read a shift', async () => {
  const outsider = server.as('outsider');
  const written = await post('outsider', encodeBatch(entries).bytes);
  const codes = Object.values(written.body.exceptions).map(({ code, theirs }) => theirs ?? code);
  assert.deepEqual(
    codes,
    entries.map(() => 'branchNotAllowed'),
  );

  const compared = await outsider.post('/sync/sheets', { shifts: [{ id: sheet.shift.id }] });
  assert.deepEqual(compared.body.sheets, []);
  assert.deepEqual((await outsider.get('/sync/changes', { after: '0' })).body.entries, []);
});

test('every route needs a token', async () => {
  for (const [method, path] of [
    ['POST', '/sync/batch'],
    ['POST', '/sync/sheets'],
    ['GET', '/sync/changes'],
  ]) {
    assert.equal((await server.request({ method, path })).status, 401);
  }
});

test('what is damaged, or past a limit, is refused with its cause', async () => {
  const tooMany = Array(MAX_BATCH_RECORDS + 1).fill(entries[0]);
  const replies = [
    await post('cashier', Buffer.from('hello')),
    await server.as('cashier').post('/sync/batch', { entries }),
    await post('cashier', encodeBatch(tooMany, tooMany.length).bytes),
    await post('cashier', gzipSync(Buffer.alloc(MAX_INFLATED_BYTES + 1))),
    await server.as('cashier').get('/sync/changes', { after: 'soon' }),
  ];
  assert.deepEqual(
    replies.map(({ status, body }) => `${status} ${body.code}`),
    [
      '400 batchDamaged',
      '400 batchDamaged',
      '413 batchTooLarge',
      '413 batchTooLarge',
      '400 invalidRecord',
    ],
  );
});
