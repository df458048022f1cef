import { fail } from '#core/errors.js';
import { divide, plain, RATE_PLACES, sum } from '#core/money.js';
import { ROLES } from '#core/roles.js';

// What Tryton has no field for is said by the names of party categories and user groups.
export const CUSTOMER_CATEGORY = 'Fuel customer';
export const BRANCH_CATEGORY = 'Fuel branch ';
export const groupOf = (role) => `Fuel ${role}`;

const namesIn = (rows) => rows.map(({ name }) => name);

// Tryton gives how much of a currency one unit buys, where a station gives what it costs.
async function readCurrencies({ find, company }) {
  const [{ currency: baseId }] = await find(
    'company.company',
    [['id', '=', company]],
    ['currency'],
  );
  const rows = await find('currency.currency', [], ['code', 'digits', 'rate']);
  const base = rows.find(({ id }) => id === baseId);
  const hasRate = ({ rate }) => Number(rate) > 0;
  const foreign = rows.filter((row) => row !== base && hasRate(row));
  if (foreign.length > 0 && !hasRate(base)) fail('booksLackRate', { code: base.code });
  return [base, ...foreign].map((row) => ({
    code: row.code,
    decimals: row.digits,
    rate: row === base ? '1' : divide(base.rate, row.rate, RATE_PLACES),
  }));
}

async function readFiscalYears({ find, company }) {
  const fields = ['start_date', 'end_date', 'state'];
  const rows = await find('account.fiscalyear', [['company', '=', company]], fields);
  return rows.map((row) => ({
    start: row.start_date,
    end: row.end_date,
    closed: row.state !== 'open',
  }));
}

const isCurrent = (row, today) =>
  (row.start_date ?? today) <= today && today <= (row.end_date ?? today);

async function readProducts({ find }, today) {
  const taxFields = ['rate', 'start_date', 'end_date'].map(
    (field) => `account_category.customer_taxes_used.${field}`,
  );
  const inLitres = [['default_uom.symbol', '=', 'l']];
  const rows = await find('product.product', inLitres, [
    'code',
    'name',
    'list_price',
    ...taxFields,
  ]);
  const taxesOf = (row) =>
    (row['account_category.']?.['customer_taxes_used.'] ?? []).filter((tax) =>
      isCurrent(tax, today),
    );
  return rows
    .filter((row) => row.code && Number(row.list_price) > 0)
    .map((row) => ({
      code: row.code,
      name: row.name,
      netPrice: row.list_price,
      taxRate: plain(
        sum(taxesOf(row), ({ rate }) => rate ?? fail('booksTaxNotPercent', { code: row.code })),
      ),
    }));
}

async function readCustomers({ find }) {
  const fields = ['code', 'name', 'receivable', 'credit_limit_amount'];
  const rows = await find('party.party', [['categories.name', '=', CUSTOMER_CATEGORY]], fields);
  return rows.map(({ code, name, receivable, credit_limit_amount: creditLimit }) => ({
    code,
    name,
    balance: receivable,
    creditLimit,
  }));
}

async function readEmployees({ find, company }, today) {
  const fields = ['party.code', 'party.name', 'party.categories.name', 'start_date', 'end_date'];
  const rows = await find('company.employee', [['company', '=', company]], fields);
  return rows
    .filter((row) => isCurrent(row, today))
    .flatMap(({ 'party.': { code, name, 'categories.': categories } }) => {
      const branch = namesIn(categories).find((category) => category.startsWith(BRANCH_CATEGORY));
      return branch ? [{ code, name, branchId: branch.slice(BRANCH_CATEGORY.length) }] : [];
    });
}

async function readUsers({ find, company }) {
  const domain = [
    ['groups.name', 'in', ROLES.map(groupOf)],
    ['companies', 'in', [company]],
  ];
  const rows = await find('res.user', domain, ['login', 'groups.name']);
  return rows.map(({ login, 'groups.': groups }) => ({
    username: login,
    role: ROLES.findLast((role) => namesIn(groups).includes(groupOf(role))),
  }));
}

export async function readMaster(tryton) {
  const today = await tryton.call('ir.date', 'today');
  return {
    currencies: await readCurrencies(tryton),
    fiscalYears: await readFiscalYears(tryton),
    products: await readProducts(tryton, today),
    customers: await readCustomers(tryton),
    employees: await readEmployees(tryton, today),
    users: await readUsers(tryton),
  };
}
