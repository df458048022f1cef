import { createDisk } from '../../testing/disk.js';
import { openStore } from '../store.js';

export const MINUTE_MS = 60_000;

export const shiftOf = (id, state = 'open') => ({ id, state, openedAt: `2027-01-05 ${id}` });

/** A store on a simulated disk, with a true time and a phone's clock that can be set apart. */
export async function createRig(options) {
  const rig = { timeMs: 0, clockErrorMs: 0 };
  rig.disk = createDisk({ now: () => rig.timeMs, ...options });

  rig.reopen = async (storage) => {
    rig.disk.kill();
    const now = () => rig.timeMs + rig.clockErrorMs;
    rig.store = await openStore({ ...rig.disk, ...storage?.(rig.disk), now });
    return rig.store;
  };

  /** Writes what a sale writes, and gives the invoice. */
  rig.sell = (shiftId) =>
    rig.store.commit((tx) => {
      const counter = (rig.store.value('invoiceCounter') ?? 0) + 1;
      const id = `i${counter}`;
      const invoice = { id, shiftId, number: `D03-${counter}`, state: 'saved', name: 'بنزين 91' };
      tx.set('invoiceCounter', counter);
      tx.put('invoices', invoice);
      tx.enqueue({ id: `invoices:${id}`, entity: 'invoices', entityId: id, shiftId });
      return invoice;
    });

  /** Keeps the store in use until the log has dropped all that was written before. */
  rig.outliveLog = async () => {
    for (let minute = 0; minute < 13; minute += 1) {
      rig.timeMs += MINUTE_MS;
      await rig.store.commit((tx) => tx.set('lastSyncAt', rig.timeMs));
    }
  };

  rig.fileOf = async (volume) =>
    (await rig.disk.files.list()).find((name) =>
      new RegExp(`^${volume}\\.\\d+\\.jsonl`).test(name),
    );

  rig.spoil = async (volume, change) => {
    const name = await rig.fileOf(volume);
    const text = change(await rig.disk.files.read(name));
    await (text === undefined ? rig.disk.files.remove(name) : rig.disk.files.write(name, text));
  };

  await rig.reopen();
  await rig.store.commit((tx) => {
    tx.set('device', { code: 'D03' });
    tx.put('shifts', shiftOf('a'));
  });
  return rig;
}

/** Everything that a store can be asked for. */
export async function contentsOf(store, keys = ['invoiceCounter', 'device', 'master']) {
  const sheets = [];
  for (const { id } of store.shifts()) sheets.push(await store.readSheet(id));
  return { sheets, queue: store.queue(), values: keys.map(store.value) };
}
