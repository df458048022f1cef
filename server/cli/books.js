import { join } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import { fail, reasonFor } from '#core/errors.js';
import { connect } from '../books/connect.js';
import { batchesOf, exportBatch, repeatBatch } from '../books/export/batches.js';
import { CSV_LAYOUTS } from '../books/export/csv.js';
import { catchUp } from '../books/link.js';
import { linkOf, removeLink } from '../books/links.js';
import { linkStatus, outboxStatus } from '../books/status.js';
import { trytonSettings } from '../books/tryton/index.js';
import { commit } from '../db/commit.js';
import { currentMaster } from '../master/current.js';
import { unknownId } from '../master/unknownId.js';
import { databaseCommand, withDatabase } from './command.js';
import { askSecret } from './secret.js';

const DATABASE_ADDRESS = /^https?:\/\/[^/@\s]+\/[^?#\s]+$/;

function databaseAddress(text) {
  if (DATABASE_ADDRESS.test(text)) return text;
  throw new InvalidArgumentError('Give it as https://host:port/database, without a password.');
}

const withCompany = (work) =>
  withDatabase(async (db, companyId, ...args) => {
    const master = await currentMaster(db);
    if (!master.get('companies', companyId)) throw unknownId(master, 'companies', companyId);
    await work(db, companyId, ...args);
  });

async function printStatus(db, companyId) {
  const { system, refreshedAt, lastError } = linkStatus(await linkOf(db, companyId));
  const { waiting, refused } = await outboxStatus(db, { companyId });
  const lastBatch = (await batchesOf(db, companyId)).at(-1);
  console.log(`${companyId}: ${system ? `linked to ${system}` : 'not linked'}`);
  if (refreshedAt) console.log(`  Master data read: ${refreshedAt}`);
  if (lastBatch) console.log(`  Last batch: ${lastBatch.number}`);
  console.log(`  Entries waiting: ${waiting}`);
  if (lastError) console.log(`  Problem: ${lastError.reason}`);
  for (const { date, description, reason } of refused)
    console.log(`  ${date} ${description}: ${reason}`);
}

async function status(db) {
  for (const { id } of (await currentMaster(db)).list('companies')) await printStatus(db, id);
}

async function refresh(db, companyId, options) {
  await catchUp({ db, now: Date.now }, companyId, options);
  await printStatus(db, companyId);
  for (const { name, price, taxRate } of (await currentMaster(db)).list('products', {
    companyId,
  })) {
    console.log(`  ${name}: price ${price}, tax rate ${taxRate}`);
  }
}

async function connectTryton(db, companyId, url, { user, journal }) {
  const settings = await trytonSettings({
    url,
    username: user,
    password: await askSecret(`Tryton password for ${user}`),
    journalCode: journal,
  });
  const problems = await connect({ db }, { companyId, system: 'tryton', settings });
  const reasons = problems.map(({ code, params }) => `\n  ${reasonFor(code, params)}`);
  if (reasons.length > 0) throw new Error(`Nothing was linked.${reasons.join('')}`);
  console.log('Linked. What waits is posted now, or by the server if you stop this.');
  await refresh(db, companyId);
}

async function disconnect(db, companyId, { force }) {
  if (!(await linkOf(db, companyId))) fail('booksNotLinked');
  // Only the books can tell whether the entries that were on their way have arrived.
  if (!force) await catchUp({ db, now: Date.now }, companyId);
  await commit(db, (trx) => removeLink(trx, companyId));
  await printStatus(db, companyId);
}

async function exportJournal(db, companyId, { data, out, again, layout, journal }) {
  const dir = out ?? join(data, 'batches');
  const batch = await (again === undefined
    ? exportBatch(db, { companyId, dir, layout, journal })
    : repeatBatch(db, { companyId, dir, number: Number(again) }));
  console.log(
    batch
      ? `Batch ${batch.number}, entries: ${batch.count}\n${batch.path}`
      : 'There are no new entries.',
  );
}

export function addBooksCommands(program) {
  const books = program.command('books').description('send the journal to an accounting system');

  databaseCommand(books, 'connect', 'link a company to Tryton, or say what Tryton lacks')
    .argument('<company>', 'the company’s id here')
    .argument(
      '<address>',
      'Tryton and its database, as https://host:port/database',
      databaseAddress,
    )
    .requiredOption('--user <login>', 'the company’s Tryton user; the password is asked for')
    .option('--journal <code>', 'the Tryton journal to post in', 'FUEL')
    .action(withCompany(connectTryton));

  databaseCommand(books, 'status', 'show what waits for the books or was refused, and why').action(
    withDatabase(status),
  );

  databaseCommand(books, 'refresh <company>', 'post what waits and read the master data now')
    .option('--recheck', 'compare every entry with the books, after they were restored')
    .action(withCompany(refresh));

  databaseCommand(books, 'disconnect <company>', 'post what waits, then end the link')
    .option('--force', 'end it even though the accounting system does not answer')
    .action(withCompany(disconnect));

  const layout = new Option('--layout <name>', 'the columns').choices(Object.keys(CSV_LAYOUTS));
  databaseCommand(books, 'export <company>', 'write the new entries as the next numbered CSV batch')
    .addOption(layout.default('general'))
    .option('--journal <name>', 'the journal to name in Odoo’s layout', 'Miscellaneous Operations')
    .option('--out <dir>', 'the folder that keeps every batch (default: "batches" in --data)')
    .option('--again <number>', 'write the entries of an earlier batch again')
    .action(withCompany(exportJournal));
}
