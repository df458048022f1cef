import { decimal, fixed, isZero, plain } from '#core/money.js';
import { refuse } from './problems.js';

const ALL_NINES = /^9+(\.9+)?$/;

// Meters and balances move with every shift, so a sheet is out of date as soon as it is written.

function meter({ row, earlier, place }, _facts, report) {
  if (row.maxReading !== earlier?.maxReading && ALL_NINES.test(plain(row.maxReading))) {
    const turn = 10 ** row.maxReading.indexOf('.');
    report.note(place, `Max reading is where the meter shows zero again, so probably ${turn}.`);
  }
  if (!earlier?.lastReadingId || row.lastReading === earlier.lastReading) return row;
  report.note(
    place,
    `the meter stays at ${plain(earlier.lastReading)}, where its last shift closed it.`,
  );
  return { ...row, lastReading: earlier.lastReading };
}

export async function creditSalesAfter(trx, date) {
  const byCustomer = new Map();
  if (!date) return byCustomer;
  const entries = trx.selectFrom('journalEntries').select('lines').where('date', '>', date);
  for await (const { lines } of entries.stream()) {
    for (const { job, customerId, amount } of JSON.parse(lines)) {
      if (job !== 'customers') continue;
      byCustomer.set(customerId, decimal(amount).plus(byCustomer.get(customerId) ?? 0));
    }
  }
  return byCustomer;
}

const repeats = (imported, { amount, date }) =>
  imported?.amount === amount && (date === undefined || date === imported.date);

/** The sheet's balance, plus the credit sales that it does not include. */
function customer({ row, earlier, typed }, { master, balancesAt, laterSales }) {
  const places = master.baseCurrencyOfCompany(row.companyId).decimals;
  const importedBalance = { amount: fixed(row.balance, places), date: balancesAt };
  if (!earlier) return { ...row, balance: importedBalance.amount, importedBalance };

  const kept = { ...row, balance: earlier.balance, creditSales: earlier.creditSales };
  const plus = (sales) => {
    const balance = decimal(typed.balance).plus(sales);
    return balance.eq(earlier.balance) ? kept : { ...kept, balance: fixed(balance, places) };
  };
  const soldInAll = decimal(earlier.creditSales ?? 0);
  if (typed.balance === undefined) return kept;
  if (typed.creditSales !== undefined) {
    if (balancesAt) refuse('Give either --balances-at or "Credit sales included", not both.');
    return plus(soldInAll.minus(typed.creditSales));
  }
  if (repeats(earlier.importedBalance, importedBalance)) return kept;
  if (!balancesAt && !isZero(soldInAll)) {
    refuse(
      'This balance may or may not include the latest credit sales. Give its date with --balances-at.',
    );
  }
  return { ...plus(laterSales.get(row.id) ?? 0), importedBalance };
}

export const LIVE_FIGURES = { meters: meter, customers: customer };
