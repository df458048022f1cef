import { fail } from '#core/errors.js';
import { createClient } from './client.js';
import { readMaster } from './master.js';
import { post, postedFor, requireRightToDelete } from './moves.js';

/** The settings of a link to the current company of a Tryton user. */
export async function trytonSettings({ journalCode, ...connection }) {
  const { call, find } = createClient(connection);
  await requireRightToDelete({ call });
  const [{ company }] = await find('res.user', [['login', '=', connection.username]], ['company']);
  if (!company) fail('booksLackCompany');
  const [journal] = await find('account.journal', [['code', '=', journalCode]]);
  if (!journal) fail('booksLackJournal', { code: journalCode });
  return { ...connection, company, journal: journal.id };
}

// Tryton hides the rows of any other company, which would read as if they had all been removed.
async function requireCurrentCompany({ find, company }, username) {
  const users = await find('res.user', [
    ['login', '=', username],
    ['company', '=', company],
  ]);
  if (users.length === 0) fail('booksLackCompany');
}

async function readChart({ find, company }) {
  const [own] = await find('company.company', [['id', '=', company]], ['currency.code']);
  const usable = [
    ['company', '=', company],
    ['type', '!=', null],
    ['closed', '!=', true],
  ];
  const accounts = await find('account.account', usable, [
    'code',
    'party_required',
    'type.receivable',
  ]);
  return {
    currency: own['currency.'].code,
    accounts: accounts.map((account) => ({
      code: account.code,
      byParty: Boolean(account.party_required),
      receivable: Boolean(account['type.'].receivable),
    })),
  };
}

/** One company's books in Tryton 6.0, as systems.js describes an accounting system. */
export function openTryton({ company, journal, ...connection }, signal) {
  const tryton = {
    ...createClient({ ...connection, context: { company }, signal }),
    company,
    journal,
  };
  return {
    readChart: () => readChart(tryton),
    readMaster: () =>
      requireCurrentCompany(tryton, connection.username).then(() => readMaster(tryton)),
    postedFor: (sources) => postedFor(tryton, sources),
    post: (additions) => post(tryton, additions),
  };
}
