import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The phone's storage in a test: a temporary folder, under both the files and the databases. */
export const flash = { isFull: false, databases: [] };

let root;

export function folderUri(name) {
  root ??= mkdtempSync(join(tmpdir(), 'fuel-station-phone-'));
  mkdirSync(join(root, name), { recursive: true });
  return `file://${join(root, name)}`;
}

export const pathOf = (uri) => uri.replace('file://', '');

/** Makes it a new phone. Call it after each test. */
export function wipeFlash() {
  for (const db of flash.databases.splice(0)) db.close();
  if (root) rmSync(root, { recursive: true, force: true });
  root = undefined;
  flash.isFull = false;
}
