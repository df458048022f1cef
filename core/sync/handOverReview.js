import partition from 'lodash/partition.js';
import unionBy from 'lodash/unionBy.js';
import { checkField, fail } from '../errors.js';
import { masterOf } from '../phone/phone.js';
import { reconcile, sameContent } from '../records/revisions.js';
import { emptySheet, SHEET_TABLES } from '../records/sheet.js';
import { checkInvoice } from '../sales/checks.js';
import { checkSettlement, missingRecords } from '../settlement/checks.js';
import { checkMovement, checkReading, checkShift } from '../shifts/checks.js';
import { wasMoved } from './merge.js';
import { needsFix, queueIdOf } from './queue.js';

function checkSale(invoice, { master, shift, invoices, numbers }) {
  if (numbers.has(invoice.number)) fail('numberOnPhone', { number: invoice.number });
  const original =
    invoice.reversesId && (invoices.get(invoice.reversesId) ?? fail('notReversible'));
  const checked = checkInvoice(invoice, { master, shift, original });
  invoices.set(checked.id, checked);
  numbers.add(checked.number);
  return checked;
}

function checkCount(settlement, context) {
  const [missing] = missingRecords(settlement, context.sheet);
  return missing ? fail('awaitingRecord', missing) : checkSettlement(settlement, context);
}

const CHECKS = {
  shifts: checkShift,
  readings: checkReading,
  invoices: checkSale,
  movements: checkMovement,
  signOffs: (signOff) => signOff,
  settlements: checkCount,
};

function meetCopy(store, entity, mine, incoming) {
  if (wasMoved(mine, incoming)) return { change: 'known' };
  const { outcome, record } = reconcile(entity, mine, incoming);
  if (outcome === 'same' || outcome === 'stale') return { change: 'known' };

  const item = store.queueItem(queueIdOf(entity, mine.id));
  const holdsOwnEdit = item && !item.unproven && !sameContent(record, incoming);
  const isOwnSignOff = entity === 'signOffs' && mine.deviceCode === store.value('device').code;
  const staysAsItIs =
    outcome === 'conflict' ||
    entity === 'invoices' ||
    mine.shiftId !== record.shiftId ||
    isOwnSignOff ||
    holdsOwnEdit ||
    (item && needsFix(item));
  return staysAsItIs ? { change: 'differing' } : { change: 'updated', record };
}

function review(store, { entity, record: incoming }, context) {
  const stored = store.get(entity, incoming.id);
  const met = stored
    ? meetCopy(store, entity, stored, incoming)
    : { change: 'added', record: incoming };
  if (!met.record) return { entity, record: incoming, change: met.change };

  const problems = {};
  const record = checkField(problems, 'problem', () =>
    CHECKS[entity](met.record, { ...context, stored }),
  );
  return record
    ? { entity, record, change: met.change }
    : { entity, record: incoming, change: 'invalid', ...problems };
}

export const isTaken = ({ change }) => change === 'added' || change === 'updated';

function withTaken(sheet, reviewed) {
  const tables = SHEET_TABLES.map((table) => {
    const taken = reviewed.filter((entry) => entry.entity === table && isTaken(entry));
    return [
      table,
      unionBy(
        taken.map(({ record }) => record),
        sheet[table],
        'id',
      ),
    ];
  });
  return { ...sheet, ...Object.fromEntries(tables) };
}

/**
 * Checks a file's entries as the server would, and gives each its `change`: `added`, `updated`,
 * `known`, `differing` (this phone's copy stays) or `invalid` (left out, for its `problem`).
 */
export async function reviewEntries(store, entries) {
  const master = masterOf(store);
  const [{ record: inFile }] = entries;
  const sheet = (await store.loadSheet(inFile.id)) ?? emptySheet(checkShift(inFile, { master }));
  const { shift } = sheet;
  if (shift.pointId !== inFile.pointId || shift.branchId !== inFile.branchId) fail('notOneShift');

  const invoices = new Map(sheet.invoices.map((invoice) => [invoice.id, invoice]));
  const numbers = new Set(sheet.invoices.map(({ number }) => number));
  const context = { master, shift, invoices, numbers };
  const [settlements, others] = partition(entries, { entity: 'settlements' });
  const reviewed = others.map((entry) => review(store, entry, context));
  const counted = { master, sheet: withTaken(sheet, reviewed) };
  return {
    shift,
    entries: [...reviewed, ...settlements.map((entry) => review(store, entry, counted))],
  };
}
