import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import pick from 'lodash/pick.js';
import { MORNING_MS } from '#core/testing/station.js';
import { buildServer } from '../app.js';
import { openDemo } from '../demo/database.js';
import { bareInvoice, bareReading, bareShift, hoursIn, paid } from './testing/bodies.js';

async function startDemo(t) {
  const now = () => MORNING_MS;
  const dataDir = await mkdtemp(join(tmpdir(), 'fuel-station-'));
  const db = await openDemo(dataDir, now);
  const app = buildServer({ db, now, forceCloseConnections: true });
  t.after(async () => {
    await app.close();
    await db.destroy();
    await rm(dataDir, { recursive: true });
  });
  return app.listen({ host: '127.0.0.1', port: 0 });
}

async function signIn(url, username) {
  const headers = { 'content-type': 'application/json' };
  async function call(method, path, body) {
    const reply = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
    const answer = await reply.json();
    assert.equal(reply.status, 200, answer.reason);
    return answer;
  }
  const { token, user } = await call('POST', '/auth/login', { username, password: 'demo1234' });
  headers.authorization = `Bearer ${token}`;
  return {
    user,
    get: (path) => call('GET', path),
    put: (entity, body) => call('PUT', `/${entity}/${body.id}`, body),
  };
}

test('a program with no device and only the required fields works a shift on the demo', async (t) => {
  const url = await startDemo(t);
  const [cashier, supervisor, manager] = await Promise.all(
    ['cashier', 'supervisor', 'manager'].map((username) => signIn(url, username)),
  );
  const master = await cashier.get('/master');
  const [[company], [point]] = [master.companies, master.points];
  const meterId = master.meters.find(({ pointId }) => pointId === point.id).id;
  const method = (wanted) => master.paymentMethods.find(({ kind }) => kind === wanted).id;
  const [sar, usd] = ['SAR', 'USD'].map(
    (wanted) => master.currencies.find(({ code }) => code === wanted).id,
  );
  const { employeeId } = cashier.user;

  const fiscalYearId = master.fiscalYears.find(({ closed }) => !closed).id;
  const shift = bareShift({ branchId: point.branchId, pointId: point.id, fiscalYearId });
  const reading = bareReading(shift, { meterId, employeeId });
  await cashier.put('shifts', shift);
  await cashier.put('readings', reading);
  for (const payments of [
    [paid(method('cash'), 10, usd, 3.75), paid(method('cash'), -14.2, sar)],
    [paid(method('network'), '23.30', sar)],
  ]) {
    await cashier.put('invoices', bareInvoice(shift, { meterId, employeeId, payments }));
  }
  await supervisor.put('readings', { ...reading, closing: '1120' });

  const { employees } = await supervisor.get(`/shifts/${shift.id}/statement`);
  const expected = {
    meterId,
    qty: '120.000',
    invoicedQty: '20.000',
    gapQty: '100.000',
    gapValue: '233.00',
    cash: '23.30',
    network: '23.30',
  };
  assert.deepEqual(pick(employees[0].lines[0], Object.keys(expected)), expected);

  const id = randomUUID();
  const line = { id: randomUUID(), settlementId: id, meterId, qty: 120 };
  await supervisor.put('settlements', {
    id,
    shiftId: shift.id,
    employeeId,
    expectedCash: 256.3,
    countedCash: 236.3,
    difference: -20,
    state: 'posted',
    lines: [{ ...line, cash: 256.3, credit: 0, coupon: 0, network: 23.3 }],
  });
  await supervisor.put('shifts', { ...shift, state: 'closed', closedAt: hoursIn(8) });

  const { totals } = await manager.get(`/reports/sales/summary?shiftId=${shift.id}`);
  assert.deepEqual(pick(totals, ['qty', 'total']), { qty: '120.000', total: '279.60' });
  const { entries } = await manager.get(`/journal?companyId=${company.id}&from=2027-01-05`);
  assert.equal(entries.length, 3);
  const { meters } = await cashier.get(`/master?since=${master.cursor}`);
  assert.deepEqual(
    meters.map(({ lastReading }) => lastReading),
    ['1120.000'],
  );
});
