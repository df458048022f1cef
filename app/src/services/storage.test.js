import { readFileSync, writeFileSync } from 'node:fs';
import { openStore } from '@fuel-station/core/store/store.js';
import { File, Paths } from 'expo-file-system';
import { flash } from '../../testing/native/flash';
import { openStorage } from './storage';

const invoice = { id: 'i1', shiftId: 'a', number: 'D03-0001', product: 'بنزين' };

async function restart() {
  return openStore({ ...(await openStorage()), now: () => 0 });
}

async function sellAndQuit() {
  const store = await restart();
  await store.commit((tx) => {
    tx.set('device', { code: 'D03' });
    tx.set('invoiceCounter', 1);
    tx.put('shifts', { id: 'a', state: 'open' });
    tx.put('invoices', invoice);
  });
  const [log] = flash.databases.splice(0);
  expect(log.pragma('synchronous', { simple: true })).toBe(2);
  log.close();
}

test('a file torn inside an Arabic letter is made whole from the flushed log', async () => {
  await sellAndQuit();
  const { path } = new File(Paths.document, 'tables', 'shift-a.1.jsonl');
  const bytes = readFileSync(path);
  writeFileSync(path, bytes.subarray(0, bytes.indexOf('ز') + 1));

  const store = await restart();
  expect(store.sheet('a').invoices).toEqual([invoice]);
  expect(store.damage()).toEqual([]);
});

test('a log that SQLite cannot open is set aside, and the files carry on', async () => {
  await sellAndQuit();
  new File(Paths.document, 'log', 'log.db').write('no database'.repeat(100));

  const store = await restart();
  expect(store.sheet('a').invoices).toEqual([invoice]);
  expect(store.damage()).toMatchObject([{ part: 'log' }]);
  expect(store.value('invoiceCounter')).toBe(101);
  expect(Paths.document.list().some(({ name }) => name.startsWith('log-damaged'))).toBe(true);
});
