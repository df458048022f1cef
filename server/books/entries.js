import groupBy from 'lodash/groupBy.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { mergeLines, reversed } from '#core/journal/lines.js';

/** The accounts that are kept for each customer or employee. */
export const PARTY_JOBS = ['customers', 'employeeCash', 'employeeDues'];

export const sourceOf = (reference) => reference.split('/')[0];

export const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** Two companies can share a party or a product in the books. The second one's id is qualified. */
export const qualifiedId = (companyId, code) => `${companyId}:${code}`;

export function codeOf(companyId, id) {
  const qualifier = qualifiedId(companyId, '');
  return id.startsWith(qualifier) ? id.slice(qualifier.length) : id;
}

export function sidesOf({ amount }) {
  const size = amount.replace('-', '');
  const zero = size.replace(/^\d+/, '0').replace(/\d/g, '0');
  return size === amount ? { debit: size, credit: zero } : { debit: zero, credit: size };
}

function lineForBooks(line, company, master) {
  const { job, account, amount, customerId, employeeId, productId, currencyId, qty } = line;
  const party = master.get('customers', customerId) ?? master.get('employees', employeeId);
  const isForeign = currencyId !== undefined && currencyId !== company.baseCurrencyId;
  return {
    job,
    account,
    amount,
    qty,
    party: party && codeOf(company.id, party.id),
    label: (party ?? master.get('products', productId))?.name,
    currency: isForeign ? master.need('currencies', currencyId).code : undefined,
    currencyAmount: isForeign ? line.currencyAmount : undefined,
  };
}

/** A journal entry as other systems take it, with codes and names in place of the station's ids. */
export function forBooks(entry, master) {
  const company = master.need('companies', entry.companyId);
  return { ...entry, lines: entry.lines.map((line) => lineForBooks(line, company, master)) };
}

/** An entry leaves with today's account codes, so that mending a code mends what waits. */
export function outgoing(entry, master) {
  const { accounts } = master.need('companies', entry.companyId);
  const lines = entry.lines.map((line) => ({ ...line, account: accounts[line.job] }));
  return forBooks({ ...entry, lines }, master);
}

export const linesOf = (entries) => entries.flatMap(({ lines }) => lines);

/** The lines that bring the sum of `theirs` to the sum of `ours`. Empty where the two agree. */
export function differenceOf(ours, theirs, dimensions = ['job', 'party', 'currency']) {
  const lines = [...linesOf(theirs).map(reversed), ...linesOf(ours)];
  const groups = groupBy(lines, (line) => dimensions.map((name) => line[name]).join('\n'));
  return Object.values(groups).flatMap((alike) => {
    const sums = mergeLines(alike.map((line) => pick(line, ['amount', 'currencyAmount'])));
    return sums.map((amounts) => ({ ...omit(alike.at(-1), 'qty'), ...amounts }));
  });
}
