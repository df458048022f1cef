import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { decimal } from '#core/money.js';
import { fail } from '#core/errors.js';
import { commit } from '../../db/commit.js';
import { startMemoryServer, startTestServer } from '../../testing/server.js';
import { removeLink } from '../links.js';
import { startLinkedServer } from '../testing/linkedServer.js';
import {
  balancesOf,
  balancesOn,
  journalOn,
  morning,
  send,
  sendMorning,
} from '../testing/morning.js';
import { createStandInBooks } from '../testing/standInBooks.js';
import { exportBatch, repeatBatch } from './batches.js';
import { CSV_LAYOUTS } from './csv.js';

async function newFolder(t, layout = 'general') {
  const dir = await mkdtemp(join(tmpdir(), 'fuel-station-batches-'));
  t.after(() => rm(dir, { recursive: true }));
  return { companyId: 'sa', dir, layout, journal: 'Fuel' };
}

async function started(t, starting) {
  const server = await starting;
  t.after(server.close);
  return server;
}

async function balancesIn({ dir, layout }) {
  const columns = () => Object.keys(CSV_LAYOUTS[layout].columns);
  const files = await Promise.all((await readdir(dir)).map((name) => readFile(join(dir, name))));
  const rows = files.flatMap((file) => parse(file, { columns }));
  return balancesOf(
    rows.map(({ account, debit, credit }) => ({ account, amount: decimal(debit).minus(credit) })),
  );
}

test('batches are numbered, hold each entry once, and are repeated only when asked', async (t) => {
  const server = await started(t, startTestServer());
  const { db } = server;
  const folder = await newFolder(t);
  await send(server, (await morning()).sales);
  const first = await exportBatch(db, folder);
  assert.equal(await exportBatch(db, folder), undefined);
  await sendMorning(server);
  const second = await exportBatch(db, folder);

  assert.deepEqual(await readdir(folder.dir), ['sa-journal-0001.csv', 'sa-journal-0002.csv']);
  assert.deepEqual([first.count, second.count], [3, (await journalOn(server)).length - 3]);
  assert.deepEqual(await balancesIn(folder), await balancesOn(server));

  const original = await readFile(first.path, 'utf8');
  await assert.rejects(repeatBatch(db, { ...folder, number: 1 }), { code: 'batchFileExists' });
  await assert.rejects(repeatBatch(db, { ...folder, number: 3 }), { code: 'batchUnknown' });
  await rm(first.path);
  await repeatBatch(db, { ...folder, number: 1 });
  assert.equal(await readFile(first.path, 'utf8'), original);
});

test('two exports at once, to different folders, leave one batch', async (t) => {
  const server = await started(t, startTestServer());
  const folders = [await newFolder(t), await newFolder(t)];
  await sendMorning(server);
  await Promise.allSettled(folders.map((folder) => exportBatch(server.db, folder)));
  const files = await Promise.all(folders.map(({ dir }) => readdir(dir)));
  assert.deepEqual(files.flat(), ['sa-journal-0001.csv']);
});

test('Odoo’s layout names an entry on its first row only', async (t) => {
  const server = await started(t, startMemoryServer());
  await send(server, (await morning()).sales);
  const { path } = await exportBatch(server.db, await newFolder(t, 'odoo'));
  const { reference } = (await journalOn(server)).at(-1);
  assert.deepEqual((await readFile(path, 'utf8')).trim().split('\n').slice(-4), [
    `${reference},2027-01-05,Fuel,1020,Ahmed,Sale D03-0003,75.00,0.00,USD,20.00`,
    ',,,1020,Ahmed,Sale D03-0003,0.00,25.00,SAR,-25.00',
    ',,,4000,,Sale D03-0003,0.00,43.48,SAR,-43.48',
    ',,,2100,,Sale D03-0003,0.00,6.52,SAR,-6.52',
  ]);
});

for (const layout of Object.keys(CSV_LAYOUTS)) {
  test(`a restored server takes what its ${layout} files hold out of later batches`, async (t) => {
    const { sales, settlement, late, revision } = await morning();
    const server = await started(t, startMemoryServer());
    const folder = await newFolder(t, layout);
    const restored = await started(t, startMemoryServer({ from: server.copy() }));
    await send(server, sales, settlement, late[0]);
    await exportBatch(server.db, folder);

    await send(restored, sales);
    assert.equal(await exportBatch(restored.db, folder), undefined);
    for (const steps of [
      [late[1], settlement],
      [late[0], revision],
    ]) {
      await send(restored, ...steps);
      const { number, path } = await exportBatch(restored.db, folder);
      const again = await repeatBatch(restored.db, { ...(await newFolder(t)), number });
      assert.deepEqual(await readFile(again.path), await readFile(path));
    }
    assert.equal((await readdir(folder.dir)).length, 3);
    assert.deepEqual(await balancesIn(folder), await balancesOn(restored));
  });
}

test('a forgotten batch that cannot be read stops the export', async (t) => {
  const server = await started(t, startMemoryServer());
  const folder = await newFolder(t);
  await sendMorning(server);
  await writeFile(join(folder.dir, 'sa-journal-0001.csv'), 'Reference;Date\nx;y\n');
  await assert.rejects(exportBatch(server.db, folder), { code: 'batchFileUnreadable' });
});

test('a linked company exports nothing, and afterwards only what its books did not take', async (t) => {
  const books = createStandInBooks();
  const server = await startLinkedServer(t, books);
  const folder = await newFolder(t);
  books.vet = ({ description }) => description === 'Sale D03-0002' && fail('booksRefused');
  await sendMorning(server);
  await server.catchUp();
  await assert.rejects(exportBatch(server.db, folder), { code: 'booksLinked' });

  await commit(server.db, (trx) => removeLink(trx, 'sa'));
  assert.equal((await exportBatch(server.db, folder)).count, 1);
  assert.deepEqual(await balancesIn(folder), { 1100: '46.6', 2100: '-6.08', 4000: '-40.52' });
  assert.equal(await exportBatch(server.db, folder), undefined);
});
