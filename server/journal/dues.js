import { invoiceLines, movementLines, settlementLines } from '#core/journal/entries.js';
import { nameOf } from '#core/master.js';
import { shiftIdOf } from '#core/records/index.js';
import { statementOf } from '#core/settlement/statement.js';
import { readSheet } from '../records/sheets.js';

const OWN_LINES = { invoices: invoiceLines, movements: movementLines };
const BEHIND_SETTLEMENTS = ['invoices', 'readings', 'settlements'];

const MOVEMENT_NAMES = { float: 'Float', drop: 'Safe drop', expense: 'Expense' };

const DESCRIPTIONS = {
  invoices: ({ number, reversesId }) => `${reversesId ? 'Reversal' : 'Sale'} ${number}`,
  movements: ({ kind, state }, employee) =>
    `${MOVEMENT_NAMES[kind]}${state === 'voided' ? ' voided' : ''}, ${employee}`,
  settlements: ({ revision }, employee) =>
    `Settlement${revision > 1 ? ` revision ${revision}` : ''}, ${employee}`,
  late: (_, employee) => `Meter sales adjusted, ${employee}`,
};

/**
 * What each record touched by the desk's changes should have posted in all, as
 * `{ entity, record, shift, description, lines }`. The changes must have been saved.
 */
export async function duesOf(trx, { desk, master }) {
  const describe = (kind, record) =>
    DESCRIPTIONS[kind](record, nameOf(master.get('employees', record.employeeId), 'en'));
  const dues = [];
  const settledShiftIds = new Set();
  const changedIds = new Set();

  for (const { entity, record } of desk.changes()) {
    const { shift, settlements } = desk.sheet(shiftIdOf(entity, record));
    changedIds.add(record.id);
    if (settlements.length > 0 && BEHIND_SETTLEMENTS.includes(entity))
      settledShiftIds.add(shift.id);
    const lines = OWN_LINES[entity]?.(record, { master, shift });
    if (lines) dues.push({ entity, record, shift, description: describe(entity, record), lines });
  }

  for (const shiftId of settledShiftIds) {
    const sheet = await readSheet(trx, shiftId);
    const statement = statementOf(sheet, master);
    for (const record of sheet.settlements) {
      const description = describe(changedIds.has(record.id) ? 'settlements' : 'late', record);
      const lines = settlementLines(record, statement);
      dues.push({ entity: 'settlements', record, shift: sheet.shift, description, lines });
    }
  }
  return dues;
}
