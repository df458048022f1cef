#!/usr/bin/env node
import { program } from 'commander';
import { VERSION } from '../version.js';
import { addBackupCommands } from './backup.js';
import { addBooksCommands } from './books.js';
import { addDeviceCommands } from './devices.js';
import { addMasterCommands } from './master.js';
import { addServeCommand } from './serve.js';
import { addUserCommands } from './users.js';

function causeOf({ code, path, syscall, message }) {
  if (code === 'ENOENT' && path) return `No such file or folder: "${path}".`;
  if (/^SQLITE_/.test(code)) return `The database cannot be used: ${message}.`;
  if (code === 'ECONNREFUSED' || syscall === 'connect') {
    return `The database at DATABASE_URL does not answer (${code}).`;
  }
  return message;
}

program
  .name('fuel-station')
  .description('The server of Fuel Station Accounting, and the tools to look after it.')
  .version(VERSION);

addServeCommand(program);
addUserCommands(program);
addDeviceCommands(program);
addMasterCommands(program);
addBooksCommands(program);
addBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${causeOf(error)}`);
}
