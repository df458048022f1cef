import groupBy from 'lodash/groupBy.js';
import noop from 'lodash/noop.js';
import { failingAs } from '../errors.js';
import { timeOn } from '../phone/phone.js';
import { requireDuty } from '../roles.js';
import { SCHEMA_VERSION, writeBackup } from './format.js';

const KEPT_BY_KIND = { backup: 1, safety: 3 };
const NONE = [];

/** The backups in the phone's own folder, newest first. */
export const keptBackups = (store) => store.value('backups') ?? NONE;

/** A sheet and its queue items are read in a commit, so that no sync comes between the two. */
const readWithQueue = (store, shiftId) =>
  store.commit(async () => {
    const sheet = await store.readSheet(shiftId);
    return sheet && { ...sheet, queue: store.queue().filter((item) => item.shiftId === shiftId) };
  });

async function* sheetsOf(store, progress) {
  const shifts = store.shifts();
  for (const [index, { id }] of shifts.entries()) {
    progress.done = index / shifts.length;
    const sheet = await readWithQueue(store, id);
    if (sheet) yield sheet;
  }
}

const keep = (store, backup) =>
  store.commit((tx) => {
    const all = [backup, ...keptBackups(store).filter((one) => one.fileName !== backup.fileName)];
    const byKind = groupBy(all, 'kind');
    const isRecent = (one) => byKind[one.kind].indexOf(one) < KEPT_BY_KIND[one.kind];
    tx.set('backups', all.filter(isRecent));
  });

/** Removes older backups, and any that was never finished. */
export async function tidyFolder(store, folder) {
  const kept = keptBackups(store).map(({ fileName }) => fileName);
  for (const name of await folder.list()) {
    if (!kept.includes(name)) await folder.remove(name).catch(noop);
  }
}

export async function saveBackup(phone, kind, { folder, settings, onProgress }) {
  const { store } = phone;
  requireDuty(phone.user, 'administer');
  const createdAt = timeOn(phone);
  const fileName = `fuel-station-${kind}-${createdAt.slice(0, 19).replace(/\D/g, '-')}.json`;
  const head = {
    createdAt,
    settings,
    master: store.value('master'),
    counts: store.value('counts'),
  };
  const progress = { done: 0 };

  await folder.write(fileName, '').catch(failingAs('writeFailed'));
  const checksum = await writeBackup(
    { head, sheets: sheetsOf(store, progress) },
    (text) => folder.append(fileName, text).catch(failingAs('writeFailed')),
    () => onProgress(progress.done),
  );
  const backup = { kind, fileName, createdAt, schemaVersion: SCHEMA_VERSION, checksum };
  await keep(store, backup);
  return backup;
}

/**
 * Writes every table, with the app's `settings`, to a new file in `folder`, and gives
 * `{ fileName, createdAt, schemaVersion, checksum }`. `onProgress(fraction)` is awaited often.
 */
export const createBackup = (phone, options) =>
  saveBackup(phone, 'backup', options).finally(() => tidyFolder(phone.store, options.folder));
