import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import omitBy from 'lodash/omitBy.js';
import { isZero } from '../../money.js';
import { statementOf } from '../../settlement/statement.js';
import { totalOf } from '../../settlement/totals.js';
import { invoiceLines, movementLines, settlementLines } from '../entries.js';

/** The lines that each record of a sheet should have posted. */
export function dueEntries(sheet, master) {
  const context = { master, shift: sheet.shift };
  const statement = statementOf(sheet, master);
  return [
    ...sheet.invoices.map((invoice) => invoiceLines(invoice, context)),
    ...sheet.movements.map((movement) => movementLines(movement, context)),
    ...sheet.settlements.map((settlement) => settlementLines(settlement, statement)),
  ];
}

export const dueLines = (sheet, master) => dueEntries(sheet, master).flat();

/** The balance of each account that has one, by its job. */
export const balancesOf = (lines, places = 2) =>
  omitBy(
    mapValues(groupBy(lines, 'job'), (own) => totalOf(own, 'amount', places)),
    isZero,
  );
