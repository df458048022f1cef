import lowerCase from 'lodash/lowerCase.js';
import { forBooks, oneLine } from '../entries.js';

const JOBS_BY_KIND = {
  assets: ['safe', 'employeeCash', 'cardClearing', 'coupons', 'customers', 'employeeDues'],
  liabilities: ['tax'],
  revenues: ['sales', 'otherIncome'],
  expenses: ['expenses', 'shortages', 'rounding', 'exchange'],
};

const JOBS = Object.fromEntries(
  Object.entries(JOBS_BY_KIND).flatMap(([kind, jobs]) =>
    jobs.map((job) => [job, { kind, title: lowerCase(job) }]),
  ),
);

// hledger has no quoting, so what it would read as syntax is left out of names.
const inert = (text) => oneLine(text.replace(/[;:,|()[\]]/g, ' '));

function accountOf({ job, account, party, label }) {
  const parts = [JOBS[job].kind, `${account} ${JOBS[job].title}`, party && `${party} ${label}`];
  return parts.filter(Boolean).map(inert).filter(Boolean).join(':');
}

function transactionOf({ date, reference, description, branchId, lines }, base, declared) {
  let declarations = '';
  let postings = '';
  for (const line of lines) {
    const account = accountOf(line);
    if (!declared.has(account)) declarations += `account ${account}\n`;
    declared.add(account);
    const foreign = line.currency ? `  ; foreign: ${line.currencyAmount} ${line.currency}` : '';
    postings += `    ${account}  ${line.amount} ${base.code}${foreign}\n`;
  }
  const title = `${date} (${reference}) ${inert(description)}  ; branch: ${inert(branchId)}`;
  return `\n${declarations}${title}\n${postings}`;
}

/** A journal that passes hledger's strict checks: each account is declared where it is first used. */
export async function* hledgerJournal(pages, { master, base }) {
  const declared = new Set();
  yield `decimal-mark .\ncommodity 1000.${'0'.repeat(base.decimals)} ${base.code}\n`;
  for await (const entries of pages) {
    yield entries.map((entry) => transactionOf(forBooks(entry, master), base, declared)).join('');
  }
}
