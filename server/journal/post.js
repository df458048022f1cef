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

/** What is due less what its record has posted, under a reference of its own. */
async function remainderOf(trx, due) {
  const earlier = await entriesOf(trx, due);
  if (earlier.length === 0) return due;
  const posted = earlier
    .flatMap(({ lines }) => JSON.parse(lines))
    .map(({ account, ...line }) => line);
  const reference = `${due.record.id}/${earlier.length + 1}`;
  return { ...due, reference, lines: linesToPost(due.lines, posted) };
}

function journalRow(entry, { position, seq, master }) {
  const { entity, record, shift, reference, description, lines } = entry;
  const { id: companyId, accounts } = master.companyOf(shift.branchId);
  return {
    position,
    seq,
    companyId,
    branchId: shift.branchId,
    shiftId: shift.id,
    entity,
    source: record.id,
    // Made of the record's id, so that a restored server gives it the same one again.
    reference: reference ?? record.id,
    date: postingDate(master, shift, record),
    description,
    lines: JSON.stringify(lines.map((line) => ({ account: accounts[line.job], ...line }))),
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
    const entry = due.entity === 'invoices' ? due : await remainderOf(trx, due);
    if (entry.lines.length > 0) entries.push(entry);
  }

  const last = await lastPosition(trx, 'journalEntries');
  await insertAll(trx, 'journalEntries', entries, {
    rowOf: (entry, index) => journalRow(entry, { position: last + 1 + index, seq, master }),
  });
  await putMasterRows(trx, seq, 'customers', customersAfter(entries, master));
}
