#!/usr/bin/env node
import { program } from 'commander';
import { VERSION } from '../version.js';
import { addBackupCommands } from './backup.js';
import { addBooksCommands } from './books.js';
import { addDeviceCommands } from './devices.js';
import { addMasterCommands } from './master.js';
import { addServeCommand } from './serve.js';
import { addUserCommands } from './users.js';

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
  // A failed connection to a name with several addresses has a code and no message.
  program.error(`error: ${error.message || error.code}`);
}
