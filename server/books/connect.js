import lowerCase from 'lodash/lowerCase.js';
import { commit } from '../db/commit.js';
import { currentMaster } from '../master/current.js';
import { PARTY_JOBS } from './entries.js';
import { addLink, changeLink, LINKED_TABLES, linkOf } from './links.js';
import { compareTable, lackOf } from './masterRows.js';
import { progressOf } from './outbox.js';
import { SYSTEMS } from './systems.js';

function accountProblem(job, matches) {
  if (matches.length === 0) return 'booksLackAccount';
  if (matches.length > 1) return 'booksAccountTwice';
  const [{ byParty, receivable }] = matches;
  if (byParty !== PARTY_JOBS.includes(job))
    return byParty ? 'booksAccountByParty' : 'booksAccountNotByParty';
  return job === 'customers' && !receivable ? 'booksAccountNotReceivable' : undefined;
}

function chartProblems(chart, { master, company }) {
  const ours = master.baseCurrencyOfCompany(company.id).code;
  if (chart.currency !== ours)
    return [{ code: 'booksOtherCurrency', params: { ours, theirs: chart.currency } }];
  return Object.entries(company.accounts).flatMap(([job, code]) => {
    const problem = accountProblem(
      job,
      chart.accounts.filter((account) => account.code === code),
    );
    return problem ? [{ code: problem, params: { code: `${code} (${lowerCase(job)})` } }] : [];
  });
}

// A list price entered with its tax, or a product given no tax, would reach every pump unnoticed.
function priceProblems(theirs, { master }) {
  const ours = master.get('products', theirs.id);
  const priced = ({ price, taxRate }) => `${price} with a tax rate of ${taxRate}`;
  if (!ours || ours.removed || priced(ours) === priced(theirs)) return [];
  const detail = `it would sell at ${priced(theirs)}, but the station has ${priced(ours)}. A list price is without tax.`;
  return [{ code: 'booksRowUnusable', params: { table: 'products', key: ours.id, detail } }];
}

// A row that the books lack would be taken out of use by the first refresh.
const masterProblems = (given, context) =>
  LINKED_TABLES.flatMap((table) => {
    const { rows, absent, problems } = compareTable(table, given[table], context);
    return [
      ...problems,
      ...(table === 'products' ? rows.flatMap((row) => priceProblems(row, context)) : []),
      ...absent.filter(({ row }) => !row.closed).map((item) => lackOf(table, item)),
    ];
  });

/**
 * Links a company to its books, or gives every `{ code, params }` that stands in the way and
 * changes nothing. On a linked company it replaces the settings, such as a changed password.
 */
export async function connect({ db, systems = SYSTEMS }, { companyId, system, settings }) {
  const master = await currentMaster(db);
  const context = { master, company: master.need('companies', companyId), creditOnItsWay: () => 0 };
  const books = systems[system](settings);
  const linked = await linkOf(db, companyId);
  const problems = [
    ...chartProblems(await books.readChart(), context),
    ...(linked ? [] : masterProblems(await books.readMaster(), context)),
  ];
  if (problems.length > 0) return problems;

  await commit(db, async (trx) => {
    if (linked) await changeLink(trx, companyId, { system, settings });
    else
      await addLink(trx, {
        companyId,
        system,
        settings,
        startsAfter: await progressOf(trx, companyId),
      });
  });
  return [];
}
