import { fail } from './errors.js';

export const MASTER_TABLES = [
  'companies',
  'branches',
  'fiscalYears',
  'points',
  'products',
  'meters',
  'currencies',
  'paymentMethods',
  'customers',
  'employees',
];

/**
 * Look-ups over the master tables. A row marked `removed` is in no list,
 * but `get` still finds it, because old records name it.
 */
export function indexMaster(tables = {}) {
  const byId = {};
  const rowsOf = (table) => tables[table] ?? [];
  const get = (table, id) =>
    (byId[table] ??= new Map(rowsOf(table).map((row) => [row.id, row]))).get(id);
  const need = (table, id) => get(table, id) ?? fail('unknownReference', { table, id });

  function list(table, where = {}) {
    const conditions = Object.entries(where);
    return rowsOf(table).filter(
      (row) => !row.removed && conditions.every(([field, value]) => row[field] === value),
    );
  }

  const companyOf = (branchId) => need('companies', need('branches', branchId).companyId);

  const baseCurrencyOfCompany = (companyId) =>
    need('currencies', need('companies', companyId).baseCurrencyId);

  return {
    tables,
    get,
    need,
    list,
    companyOf,
    baseCurrencyOfCompany,
    baseCurrencyOf: (branchId) => baseCurrencyOfCompany(need('branches', branchId).companyId),
    productOf: (meterId) => need('products', need('meters', meterId).productId),
    fiscalYearOn: (companyId, date) =>
      list('fiscalYears', { companyId }).find(({ start, end }) => start <= date && date <= end),
  };
}

/** Every name of a master row, as records keep them: `{ en, ar }`. */
export function namesOf(row) {
  const en = row.nameEn ?? row.name ?? row.label ?? row.code;
  return { en, ar: row.nameAr ?? en };
}

/** A master row's name in a language, or in English where it has no other. */
export function nameOf(row, language) {
  if (!row) return '';
  const names = namesOf(row);
  return names[language] ?? names.en;
}

/** A table with `changed` rows in place of their old selves, and new ones at its end. */
export const withRows = (rows, changed) =>
  changed.length === 0
    ? rows
    : [...new Map([...rows, ...changed].map((row) => [row.id, row])).values()];
