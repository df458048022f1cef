import noop from 'lodash/noop.js';
import { createDisk } from '../../testing/disk.js';
import { users } from '../../testing/station.js';
import { createBackup } from '../create.js';
import { previewRestore, restoreBackup } from '../restore.js';

const asAdmin = (phone) => ({ ...phone, user: users.admin });

export function fileOf(content) {
  const bytes = Buffer.from(content);
  return {
    size: bytes.length,
    read: async (start, length) => bytes.subarray(start, start + length),
  };
}

/** The text of a new backup. */
export async function backUp(phone, { folder = createDisk().files, ...options } = {}) {
  const { fileName } = await createBackup(asAdmin(phone), { folder, onProgress: noop, ...options });
  return folder.read(fileName);
}

export const preview = (phone, content) => previewRestore(asAdmin(phone), fileOf(content), noop);

/** Restores a backup's text, and gives its preview. */
export async function restore(phone, content, options) {
  const shown = await preview(phone, content);
  await restoreBackup(asAdmin(phone), shown, {
    folder: createDisk().files,
    onProgress: noop,
    ...options,
  });
  return shown;
}
