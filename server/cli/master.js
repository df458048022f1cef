import { InvalidArgumentError, Option } from 'commander';
import get from 'lodash/get.js';
import groupBy from 'lodash/groupBy.js';
import * as field from '#core/records/fields.js';
import { DATE_ORDERS } from '../spreadsheet/dates.js';
import { editableTables } from '../spreadsheet/export.js';
import { readSpreadsheets, writeSpreadsheets } from '../spreadsheet/files.js';
import { importSheets } from '../spreadsheet/import.js';
import { templateTables } from '../spreadsheet/template.js';
import { databaseCommand, requireNewPath, withDatabase } from './command.js';

async function write(path, tables, options) {
  requireNewPath(path);
  await writeSpreadsheets(path, tables, options);
  console.log(`Wrote ${path}. Edit it, then: fuel-station master import ${path}`);
}

function describeChange({ layout, row, earlier }) {
  const shown = (version, { field, kind }) =>
    get(version, field) === undefined ? 'blank' : kind.csv(get(version, field));
  const differences = layout.columns
    .filter((column) => shown(earlier, column) !== shown(row, column))
    .map((column) => `${column.header} ${shown(earlier, column)} -> ${shown(row, column)}`);
  return `  ${row.id}: ${differences.join('; ')}`;
}

async function importCommand(db, paths, options) {
  const { changes, notes } = await importSheets(db, await readSpreadsheets(paths), options);
  for (const note of notes) console.log(`Note: ${note}`);
  for (const [title, ofTable] of Object.entries(groupBy(changes, 'layout.title'))) {
    const edits = ofTable.filter(({ earlier }) => earlier);
    console.log(`${title}: ${ofTable.length - edits.length} added, ${edits.length} changed`);
    for (const edit of edits) console.log(describeChange(edit));
  }
  if (changes.length === 0) console.log('Nothing changed.');
  else if (options.dryRun) console.log('This was a dry run: nothing was imported.');
  else console.log('Imported. Phones get the changes at their next refresh.');
}

function isoDate(text) {
  if (field.date.safeParse(text).success) return text;
  throw new InvalidArgumentError('Write the date as year-month-day, such as 2027-01-31.');
}

const writing = (command) =>
  command
    .argument('<path>', 'a new .xlsx file, or a new folder for CSV files')
    .option('--arabic', 'name the sheets and columns in Arabic');

export function addMasterCommands(program) {
  const master = program
    .command('master')
    .description('keep pumps, prices, customers and staff in a spreadsheet');
  writing(
    master.command('template').description('write the sheets with a small example station'),
  ).action((path, options) => write(path, templateTables(new Date().getFullYear()), options));
  writing(databaseCommand(master, 'export', 'write the sheets with the current data')).action(
    withDatabase(async (db, path, options) => write(path, await editableTables(db), options)),
  );
  databaseCommand(master, 'import', 'add and change rows from sheets, all or nothing')
    .argument('<paths...>', 'workbooks, CSV files or folders of CSV files')
    .option('--dry-run', 'check the sheets and show the changes, without making them')
    .option('--balances-at <date>', 'the last day that the balances include', isoDate)
    .addOption(
      new Option('--decimal-mark <mark>', 'how to read 1,250 and 1.250').choices(['.', ',']),
    )
    .addOption(new Option('--date-order <order>', 'how to read 01/04/2027').choices(DATE_ORDERS))
    .action(withDatabase(importCommand));
}
