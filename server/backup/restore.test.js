import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { createSampler } from '#core/sample/sampler.js';
import { entriesOf } from '#core/sync/entries.js';
import { master, MORNING_MS, users } from '#core/testing/station.js';
import { endAccess } from '../auth/administer.js';
import { currentCursor, isKnownCursor } from '../db/commit.js';
import { openDatabase } from '../db/database.js';
import { MIGRATIONS } from '../db/migrate.js';
import { ingest } from '../records/ingest.js';
import { bareInvoice, bareShift } from '../records/testing/bodies.js';
import { startStation } from '../records/testing/station.js';
import { startMemoryServer } from '../testing/server.js';
import { backUp } from './backUp.js';
import { writeValues } from './file.js';
import { restore } from './restore.js';

const EMPTY = { tables: {}, users: {} };
const MINUTE_MS = 60_000;

async function backedUpStation(t, invoiceCount = 5) {
  const station = await startStation(t);
  const { sheet } = createSampler({ master, seed: 2 }).nextShift({
    pointId: 'p1',
    openedAt: MORNING_MS,
    invoiceCount,
  });
  await ingest(station, users.supervisor, entriesOf(sheet));
  await newCode(station);
  const file = join(station.dataDir, 'backup.gz');
  await backUp(station.db, file, MORNING_MS);
  return { ...station, file, shiftId: sheet.shift.id };
}

const newCode = async (server) =>
  (await server.as('admin').post('/devices', { name: 'Pump' })).body.code;

async function contentsOf(server, shiftId) {
  const read = async (path) => ({
    ...(await server.as('admin').get(path)).body,
    cursor: undefined,
  });
  return Promise.all(['/master', '/journal?companyId=sa', `/shifts/${shiftId}/sheet`].map(read));
}

const valuesIn = async (file) =>
  String(gunzipSync(await readFile(file)))
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

test('a backup carries a whole station to SQLite, and on to another database', async (t) => {
  const station = await backedUpStation(t, 450);
  const sqlite = await startMemoryServer(EMPTY);
  t.after(sqlite.close);
  await restore(sqlite.db, station.file, MORNING_MS);
  await backUp(sqlite.db, station.file, MORNING_MS);
  const moved = await startStation(t, EMPTY);
  await restore(moved.db, station.file, MORNING_MS);

  const contents = await contentsOf(moved, station.shiftId);
  assert.equal(contents.at(-1).invoices.length, 450);
  assert.deepEqual(contents, await contentsOf(station, station.shiftId));
});

test('a backup taken while sales come in holds each of them with its entry, or not at all', async (t) => {
  const station = await startStation(t);
  const shift = await station.store('shifts', bareShift());
  const sell = () => station.store('invoices', bareInvoice(shift));
  await sell();
  const file = join(station.dataDir, 'backup.gz');
  const reader = await openDatabase(station);
  let isBusy = true;
  const backingUp = backUp(reader, file, MORNING_MS).finally(() => (isBusy = false));
  while (isBusy) await sell();
  await backingUp;
  await reader.destroy();

  const restored = await startStation(t, EMPTY);
  await restore(restored.db, file, MORNING_MS);
  const { invoices } = await restored.read(`/shifts/${shift.id}/sheet`);
  const posted = (await restored.entries()).map(({ source }) => source);
  assert.ok(invoices.length > 0);
  assert.deepEqual(new Set(posted), new Set(invoices.map(({ id }) => id)));
});

test('a restore in place takes the data back, but neither a revocation nor a device code', async (t) => {
  const station = await backedUpStation(t);
  const { db, as } = station;
  await as('cashier').get('/master');
  await endAccess(db, users.cashier, MORNING_MS);
  await station.changeMaster('products', '91', { price: '2.400' });
  assert.equal(await newCode(station), 'D02');
  const later = await currentCursor(db);

  await restore(db, station.file, MORNING_MS);
  assert.equal((await station.masterRow('products', '91')).price, '2.330');
  assert.equal(await isKnownCursor(db, later), false);
  assert.deepEqual((await as('cashier').get('/master')).body.params, { revoked: true });
  assert.equal(await newCode(station), 'D03');
});

test('new machines restored from one backup reissue no code that was issued after it', async (t) => {
  const station = await backedUpStation(t);
  const codes = ['D01', await newCode(station), await newCode(station)];
  for (const minutesLater of [0, 1]) {
    const machine = await startStation(t, EMPTY);
    await restore(machine.db, station.file, MORNING_MS + minutesLater * MINUTE_MS);
    codes.push(await newCode(machine), await newCode(machine));
  }
  assert.deepEqual(codes, ['D01', 'D02', 'D03', 'D1002', 'D1003', 'D1062', 'D1063']);
});

test('a backup from an older version is migrated as it is restored', async (t) => {
  const { db, file, read } = await backedUpStation(t);
  const [header, ...parts] = await valuesIn(file);
  const tables = ['counters', 'commits', 'masterRows', 'masterVersions', 'users', 'devices'];
  const older = { ...header, migrations: MIGRATIONS.slice(0, 2), tables };
  await writeValues(file, [older, ...parts.filter(({ table }) => tables.includes(table))]);

  await restore(db, file, MORNING_MS);
  assert.equal((await read('/master')).meters.length, 5);
  assert.deepEqual((await read('/invoices')).items, []);
});

test('a damaged, foreign or newer file is refused by its cause, and changes nothing', async (t) => {
  const station = await backedUpStation(t, 450);
  const { db, file, shiftId } = station;
  await station.changeMaster('products', '91', { price: '2.400' });
  const before = await contentsOf(station, shiftId);
  const bytes = await readFile(file);
  const [header] = await valuesIn(file);
  const flippedAt = (at) => bytes.with(at, bytes.at(at) ^ 1);

  for (const [contents, cause] of [
    [bytes.subarray(0, -100), /damaged/],
    [flippedAt(-6), /damaged/],
    ['Id,Name', /not a server's backup/],
    ['', /not a server's backup/],
    [gzipSync('{"format":"other"}'), /not a server's backup/],
    [gzipSync(JSON.stringify({ ...header, migrations: ['999-later'] })), /newer version/],
  ]) {
    await writeFile(file, contents);
    await assert.rejects(restore(db, file, MORNING_MS), cause);
  }
  assert.deepEqual(await contentsOf(station, shiftId), before);
});
