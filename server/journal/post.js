import groupBy from 'lodash/groupBy.js';
import { linesToPost } from '#core/journal/lines.js';
import { sum } from '#core/money.js';
import { withCreditSales } from '../master/balances.js';
import { putMasterRows } from '../master/rows.js';
import { insertAll, lastPosition } from '../records/table.js';
import { postingDate } from './dates.js';
import { duesOf } from './dues.js';

const entriesOf = (trx, { shift, record }) =>
  trx
    .selectFrom('journalEntries')
    .select('lines')
    .where((eb) => eb.and({ shiftId: shift.id, source: record.id }))
    .execute();

function entryFor({ entity, record, shift, description, lines: due }, earlier, master) {
  const posted = earlier
    .flatMap(({ lines }) => JSON.parse(lines))
    .map(({ account, ...line }) => line);
  const lines = posted.length > 0 ? linesToPost(due, posted) : due;
  const { id: companyId, accounts } = master.companyOf(shift.branchId);
  return {
    companyId,
    branchId: shift.branchId,
    shiftId: shift.id,
    entity,
    source: record.id,
    // Made of the record's id, so that a restored server gives it the same one again.
    reference: earlier.length > 0 ? `${record.id}/${earlier.length + 1}` : record.id,
    date: postingDate(master, shift, record),
    description,
    lines: lines.map((line) => ({ account: accounts[line.job], ...line })),
  };
}

function customersAfter(entries, master) {
  const credit = entries.flatMap(({ lines }) => lines.filter(({ job }) => job === 'customers'));
  return Object.entries(groupBy(credit, 'customerId')).map(([id, lines]) =>
    withCreditSales(
      master,
      master.need('customers', id),
      sum(lines, ({ amount }) => amount),
    ),
  );
}

/**
 * Posts what the desk's changes make due, less what is posted already, so the order in which
 * records arrive changes no balance. Entries are only ever added.
 */
export async function postChanges(trx, seq, { desk, master }) {
  const entries = [];
  for (const due of await duesOf(trx, { desk, master })) {
    // An invoice is stored only once, so it has posted nothing yet.
    const earlier = due.entity === 'invoices' ? [] : await entriesOf(trx, due);
    const entry = entryFor(due, earlier, master);
    if (entry.lines.length > 0) entries.push(entry);
  }

  const last = await lastPosition(trx, 'journalEntries');
  const rows = entries.map((entry, index) => ({
    position: last + 1 + index,
    seq,
    ...entry,
    lines: JSON.stringify(entry.lines),
  }));
  await insertAll(trx, 'journalEntries', rows);
  await putMasterRows(trx, seq, 'customers', customersAfter(entries, master));
}
