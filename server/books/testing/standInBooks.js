import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import { fail } from '#core/errors.js';
import { divide, plain, sum } from '#core/money.js';
import { DEFAULT_ACCOUNTS } from '#core/records/master.js';
import { master } from '#core/testing/station.js';
import { linesOf, PARTY_JOBS, sourceOf } from '../entries.js';
import { balancesOf } from './morning.js';

function saudiMaster() {
  const rowsOf = (table, fields) =>
    master
      .list(table)
      .filter((row) => (row.companyId ?? master.companyOf(row.branchId).id) === 'sa')
      .map((row) => ({ code: row.id, ...pick(row, fields) }));
  return {
    currencies: rowsOf('currencies', ['code', 'rate', 'decimals']),
    fiscalYears: rowsOf('fiscalYears', ['start', 'end', 'closed']),
    products: rowsOf('products', ['name', 'taxRate', 'price']).map(({ price, ...product }) => ({
      ...product,
      netPrice: divide(price, '1.15', 4),
    })),
    customers: rowsOf('customers', ['name', 'creditLimit']).map((row) => ({
      ...row,
      balance: '0',
    })),
    employees: rowsOf('employees', ['name', 'branchId']),
    users: [],
  };
}

/** An accounting system in memory. Tests edit its `chart` and `master`, or replace its `vet`. */
export function createStandInBooks() {
  const posted = [];
  const bySource = () => groupBy(posted, ({ reference }) => sourceOf(reference));
  const withPostings = (customer) => {
    const lines = linesOf(posted).filter(({ party }) => party === customer.code);
    return {
      ...customer,
      balance: plain(sum(lines, ({ amount }) => amount).plus(customer.balance)),
    };
  };
  const accounts = Object.entries(DEFAULT_ACCOUNTS).map(([job, code]) => ({
    code,
    byParty: PARTY_JOBS.includes(job),
    receivable: job === 'customers',
  }));

  const system = {
    readChart: async () => books.chart,
    readMaster: async () => ({
      ...books.master,
      customers: books.master.customers.map(withPostings),
    }),
    postedFor: async (sources) => pick(bySource(), sources),
    async post(additions) {
      const entries = additions.flatMap((addition) => addition.entries);
      for (const entry of entries) await books.vet(entry);
      const held = bySource();
      if (additions.some(({ source, after }) => (held[source]?.length ?? 0) !== after))
        fail('booksChanged');
      posted.push(...entries);
    },
  };
  const books = {
    system: 'standIn',
    settings: { password: 'the-secret' },
    systems: { standIn: () => system },
    chart: { currency: 'SAR', accounts },
    master: saudiMaster(),
    vet() {},
    references: async () => posted.map(({ reference }) => reference),
    trialBalance: async () => balancesOf(linesOf(posted)),
  };
  return books;
}
