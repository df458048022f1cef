import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { timestamp } from '#core/time.js';
import { hasUsers } from '../auth/users.js';
import { backUp } from '../backup/backUp.js';
import { restore } from '../backup/restore.js';
import { databaseCommand, openOrCreate, requireNewPath, withDatabase } from './command.js';

async function backUpCommand(db, file) {
  requireNewPath(file);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder "${dirname(file)}".`);
  await backUp(db, file, Date.now());
  console.log(`Backed up to ${file}.`);
}

async function saveReplaced(db, { data, replace }) {
  if (!replace) throw new Error('A station is already here. Add --replace to restore over it.');
  const file = join(data, `before-restore-${timestamp(Date.now()).replace(/\D/g, '')}.gz`);
  await mkdir(data, { recursive: true });
  await backUp(db, file, Date.now());
  console.log(`Saved the present data as ${file}.`);
}

async function restoreCommand(db, file, options) {
  if (!existsSync(file)) throw new Error(`There is no file "${file}".`);
  if (await hasUsers(db)) await saveReplaced(db, options);
  const { createdAt, keptAccess } = await restore(db, file, Date.now());
  console.log(`Restored the backup of ${createdAt}. Phones will send their later records again.`);
  console.log(
    keptAccess
      ? 'Users and phones stay as they were before the restore.'
      : 'Users and phones are as in the backup: repeat any revocation made since.',
  );
}

export function addBackupCommands(program) {
  databaseCommand(
    program,
    'backup <file>',
    'save the whole database, also while it is served',
  ).action(withDatabase(backUpCommand));
  databaseCommand(program, 'restore <file>', 'put a backup back, on SQLite or PostgreSQL')
    .option('--replace', 'replace the station that is there, after saving it in the data folder')
    .action(withDatabase(restoreCommand, openOrCreate));
}
