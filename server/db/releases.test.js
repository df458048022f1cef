import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { restore } from '../backup/restore.js';
import { bareInvoice, bareShift, hoursIn } from '../records/testing/bodies.js';
import { startMemoryServer, startTestServer, TEST_PASSWORD } from '../testing/server.js';

// Each release leaves here the test station after one settled shift with a cash and a credit sale.
const RELEASES = join(import.meta.dirname, '../testing/releases');

async function assertCarriesOn({ as, request }) {
  const body = { username: 'cashier', password: TEST_PASSWORD, deviceCode: 'D01' };
  assert.equal((await request({ method: 'POST', path: '/auth/login', body })).status, 200);

  const read = async (path) => (await as('manager').get(path, { companyId: 'sa' })).body;
  assert.equal((await read('/master')).customers[0].balance, '4023.30');
  assert.equal((await read('/reports/sales/summary')).totals.total, '46.60');
  assert.equal((await read('/settlements')).items[0].difference, '-3.30');

  const shift = bareShift({ openedAt: hoursIn(8) });
  const invoice = bareInvoice(shift, { number: 'D01-0003' });
  await as('supervisor').put(`/shifts/${shift.id}`, shift);
  await as('supervisor').put(`/invoices/${invoice.id}`, invoice);
  assert.equal((await read('/journal')).entries.length, 4);
}

for (const release of readdirSync(RELEASES)) {
  test(`a database of release ${release} opens and carries on`, async (t) => {
    const from = gunzipSync(readFileSync(join(RELEASES, release, 'station.sqlite.gz')));
    const server = await startMemoryServer({ from });
    t.after(server.close);
    await assertCarriesOn(server);
  });

  test(`a backup of release ${release} restores and carries on`, async (t) => {
    const server = await startTestServer({ tables: {}, users: {} });
    t.after(server.close);
    await restore(server.db, join(RELEASES, release, 'backup.gz'), server.now());
    await assertCarriesOn(server);
  });
}
