import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createDisk } from '../testing/disk.js';
import { createTestPhone } from '../testing/phone.js';
import { restore } from './testing/backups.js';

// Stations hold files like these, so they are never written anew to make a test pass.
const fixture = (name) =>
  readFileSync(new URL(`../testing/release-1/${name}`, import.meta.url), 'utf8');

async function assertHoldsTheirSales({ store }) {
  const sheets = await Promise.all(store.shifts().map(({ id }) => store.readSheet(id)));
  const invoices = sheets.flatMap((sheet) => sheet.invoices);
  assert.deepEqual(
    invoices.map(({ number, state }) => number ?? state),
    ['draft', 'D03-0001', 'D01-0001', 'D01-0002'],
  );
  assert.ok(store.queueItem(`invoices:${invoices[1].id}`));
  assert.deepEqual(store.damage(), []);
}

test('a store of release 1 opens, with the sale that only its log has', async () => {
  const { files, log } = JSON.parse(fixture('store.json'));
  const disk = createDisk();
  for (const file of Object.entries(files)) await disk.files.write(...file);
  for (const row of log) await disk.flushed.put(...row);
  await assertHoldsTheirSales(await createTestPhone({ disk }));
});

test('a backup of release 1 restores', async () => {
  const phone = await createTestPhone({ code: 'D09' });
  await restore(phone, fixture('backup.txt'));
  await assertHoldsTheirSales(phone);
});
