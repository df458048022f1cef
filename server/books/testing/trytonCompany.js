import { randomUUID } from 'node:crypto';
import mapValues from 'lodash/mapValues.js';
import once from 'lodash/once.js';
import { DEFAULT_ACCOUNTS } from '#core/records/master.js';
import { master, users } from '#core/testing/station.js';
import { PARTY_JOBS } from '../entries.js';
import { createClient, trytonDate, trytonDecimal } from '../tryton/client.js';
import { trytonSettings } from '../tryton/index.js';
import { BRANCH_CATEGORY, CUSTOMER_CATEGORY, groupOf } from '../tryton/master.js';
import { balancesOf } from './morning.js';

const { TEST_TRYTON_URL: url, TEST_TRYTON_PASSWORD: password } = process.env;
if (!url) throw new Error('These tests run under .ci/with-postgres .ci/with-tryton');

const LINK_PASSWORD = 'Zq7-fuel_Link9';
const NET_PRICES = { 91: '2.0261', diesel: '1.4435' };

function asAdmin(context) {
  const client = createClient({ url, username: 'admin', password, context });
  const create = async (model, values) => (await client.call(model, 'create', [values]))[0];
  const idOf = async (model, field, value) =>
    (await client.find(model, [[field, '=', value]]))[0]?.id;
  const ensure = async (model, field, values) =>
    (await idOf(model, field, values[field])) ?? create(model, values);
  const change = async (model, domain, values) => {
    const rows = await client.find(model, domain);
    return client.call(
      model,
      'write',
      rows.map(({ id }) => id),
      values,
    );
  };
  return { ...client, create, idOf, ensure, change };
}

// Tryton shares these between its companies.
const sharedRecords = once(async () => {
  const { ensure, idOf } = asAdmin({});
  const currency = (code, rate) =>
    ensure('currency.currency', 'code', {
      code,
      name: code,
      symbol: code,
      rates: [['create', [{ date: trytonDate('2000-01-01'), rate: trytonDecimal(rate) }]]],
    });
  async function party({ id, name }, category) {
    const categories = [['add', [await ensure('party.category', 'name', { name: category })]]];
    return ensure('party.party', 'code', { code: id, name, categories });
  }

  await currency('USD', '1');
  await ensure('account.journal', 'code', { code: 'FUEL', name: 'Fuel stations', type: 'general' });
  for (const customer of master.list('customers')) await party(customer, CUSTOMER_CATEGORY);
  const staff = [];
  for (const employee of master.list('employees')) {
    if (master.companyOf(employee.branchId).id !== 'sa') continue;
    staff.push(await party(employee, BRANCH_CATEGORY + employee.branchId));
  }
  const litre = await idOf('product.uom', 'symbol', 'l');
  for (const { id, name } of master.list('products', { companyId: 'sa' })) {
    const product = { code: id, name, default_uom: litre, products: [['create', [{}]]] };
    await ensure('product.template', 'code', product);
  }
  for (const { username, role } of [users.cashier, users.supervisor]) {
    const groups = [['add', [await ensure('res.group', 'name', { name: groupOf(role) })]]];
    await ensure('res.user', 'login', { login: username, name: username, groups });
  }
  const model = await idOf('ir.model', 'model', 'account.move');
  const linkGroup = await ensure('res.group', 'name', {
    name: 'Fuel link',
    model_access: [['create', [{ model, perm_delete: true }]]],
  });
  return { sar: await currency('SAR', '3.75'), staff, linkGroup };
});

async function addChart({ create }) {
  const type = (values) =>
    create('account.account.type', { statement: 'balance', assets: true, ...values });
  const other = await type({ name: 'Other' });
  const receivable = await type({ name: 'Receivable', receivable: true });
  const ids = {};
  for (const [job, code] of Object.entries(DEFAULT_ACCOUNTS)) {
    ids[job] = await create('account.account', {
      code,
      name: job,
      type: job === 'customers' ? receivable : other,
      party_required: PARTY_JOBS.includes(job),
    });
  }
  return ids;
}

async function addYear({ create, call, idOf }) {
  const sequenceType = await idOf('ir.sequence.type', 'name', 'Account Move');
  const year = await create('account.fiscalyear', {
    name: '2027',
    start_date: trytonDate('2027-01-01'),
    end_date: trytonDate('2027-12-31'),
    post_move_sequence: await create('ir.sequence', { name: '2027', sequence_type: sequenceType }),
  });
  await call('account.fiscalyear', 'create_period', [year], 6);
  return year;
}

async function addPrices({ create, change }, taxAccount) {
  const tax = await create('account.tax', {
    name: 'VAT',
    description: 'VAT',
    type: 'percentage',
    rate: trytonDecimal('0.15'),
    invoice_account: taxAccount,
    credit_note_account: taxAccount,
  });
  const category = await create('product.category', {
    name: 'Fuel',
    accounting: true,
    customer_taxes: [['add', [tax]]],
  });
  for (const [code, price] of Object.entries(mapValues(NET_PRICES, trytonDecimal))) {
    await change('product.template', [['code', '=', code]], {
      list_price: price,
      account_category: category,
    });
  }
}

/**
 * A new Tryton company that matches the test station's Saudi one. The link's user has only the
 * rights that the manual asks for; `admin` acts as the accountant.
 */
export async function createTrytonCompany() {
  const { sar, staff, linkGroup } = await sharedRecords();
  const root = asAdmin({});
  const party = await root.create('party.party', { code: randomUUID(), name: 'Najd Fuel' });
  const company = await root.create('company.company', { party, currency: sar });
  const companies = [['add', [company]]];
  await root.change('res.user', [['login', 'in', ['admin', 'cashier', 'supervisor']]], {
    companies,
    company_filter: 'all',
  });

  const admin = asAdmin({ company });
  const accounts = await addChart(admin);
  const fiscalyear = await addYear(admin);
  await addPrices(admin, accounts.tax);
  await admin.call(
    'company.employee',
    'create',
    staff.map((id) => ({ party: id })),
  );
  const login = { url, username: `station${company}`, password: LINK_PASSWORD };
  const groups = [['add', [await admin.idOf('res.group', 'name', 'Account'), linkGroup]]];
  await root.create('res.user', {
    login: login.username,
    name: 'Stations',
    password: login.password,
    groups,
    companies,
    company,
  });

  /** The number of every move of the company, drafts too. */
  async function references() {
    const moves = await admin.find('account.move', [['company', '=', company]], ['number']);
    return moves.map(({ number }) => number);
  }

  /** What Tryton's own Trial Balance report prints, by account code. */
  async function trialBalance() {
    const ledger = asAdmin({ company, fiscalyear, posted: true });
    const rows = await ledger.find(
      'account.general_ledger.account',
      [],
      ['account.code', 'end_balance'],
    );
    return balancesOf(
      rows.map((row) => ({ account: row['account.'].code, amount: row.end_balance })),
    );
  }

  const settings = await trytonSettings({ ...login, journalCode: 'FUEL' });
  return { system: 'tryton', settings, references, trialBalance, admin, accounts };
}
