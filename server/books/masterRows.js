import { decimal, fixed, multiply, PRICE_PLACES } from '#core/money.js';
import { withoutBlanks } from '#core/records/index.js';
import { MASTER_SCHEMAS } from '#core/records/master.js';
import { codeOf, qualifiedId } from './entries.js';

// A row is known in the books by its id, unless its table names another `key`.
const TABLES = {
  currencies: { key: 'code', fieldsOf: (currency) => currency },
  fiscalYears: { key: 'start', fieldsOf: (year) => year },
  products: {
    fieldsOf: ({ netPrice, ...product }, { company }) => ({
      ...product,
      price: multiply(
        netPrice,
        decimal(company.priceInclTax ? product.taxRate : 0).plus(1),
        PRICE_PLACES,
      ),
    }),
  },
  customers: {
    fieldsOf: (customer, { company, master, creditOnItsWay }, id) => ({
      ...customer,
      balance: fixed(
        decimal(customer.balance).plus(creditOnItsWay(id)),
        master.baseCurrencyOfCompany(company.id).decimals,
      ),
    }),
  },
  employees: { fieldsOf: (employee) => employee },
};

const companyIdOf = (master, row) =>
  row.companyId ?? master.get('branches', row.branchId)?.companyId;

function rowFrom(table, values, { master, company }) {
  const { data, error } = MASTER_SCHEMAS[table].safeParse(withoutBlanks(values));
  if (error) return { detail: `${error.issues[0].path.join('.')}: ${error.issues[0].message}` };
  // Records on their way from the phones are checked against the places that they were made with.
  const { decimals } = master.get(table, data.id) ?? data;
  if (data.decimals !== decimals) return { detail: `decimals: the station counts ${decimals}` };
  if (companyIdOf(master, data) === company.id) return { row: data };
  return { detail: `branchId: ${company.id} has no branch "${data.branchId}"` };
}

/**
 * One table of a company as its books give it: `{ rows, absent, problems }`. `absent` holds the
 * `{ key, row }` that only the station has. A row that cannot be used is a problem, and holds up
 * no other.
 */
export function compareTable(table, given, context) {
  const { master, company } = context;
  const { key: keyField, fieldsOf } = TABLES[table];
  const keyOf = (row) => row[keyField] ?? codeOf(company.id, row.id);
  const own = master.tables[table].filter((row) => companyIdOf(master, row) === company.id);
  const inUse = own.filter((row) => !row.removed);
  const earlierByKey = new Map([...own, ...inUse].map((row) => [keyOf(row), row]));
  const givenByKey = new Map(given.map((item) => [item[keyField ?? 'code'], item]));
  const newId = (key) => (keyField || master.get(table, key) ? qualifiedId(company.id, key) : key);

  const rows = [];
  const problems = [];
  for (const [key, item] of givenByKey) {
    const { id = newId(key), nameAr } = earlierByKey.get(key) ?? {};
    const values = { ...fieldsOf(item, context, id), id, nameAr, companyId: company.id };
    const { row, detail } = rowFrom(table, values, context);
    if (row) rows.push(row);
    else problems.push({ code: 'booksRowUnusable', params: { table, key, detail } });
  }
  const absent = inUse
    .map((row) => ({ key: keyOf(row), row }))
    .filter(({ key }) => !givenByKey.has(key));
  return { rows, absent, problems };
}

export const lackOf = (table, { key }) => ({ code: 'booksLackRow', params: { table, key } });
