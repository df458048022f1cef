#!/usr/bin/env node
import { program } from 'commander';
import { VERSION } from '../version.js';
import { addServeCommand } from './serve.js';

program
  .name('fuel-station')
  .description('The server of Fuel Station Accounting, and the tools to look after it.')
  .version(VERSION);

addServeCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  // A failed connection to a name with several addresses has a code and no message.
  program.error(`error: ${error.message || error.code}`);
}
