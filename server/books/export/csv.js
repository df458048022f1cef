import { stringify } from 'csv-stringify/sync';
import { asText } from '../../spreadsheet/csv.js';
import { forBooks, sidesOf } from '../entries.js';

const NUMBER_FIELDS = ['debit', 'credit', 'currencyAmount', 'qty'];

/** Each layout has its columns' headings by field, and gives the cells that are not a line's own. */
export const CSV_LAYOUTS = {
  general: {
    columns: {
      reference: 'Reference',
      date: 'Date',
      branchId: 'Branch',
      description: 'Description',
      account: 'Account',
      party: 'Party',
      label: 'Name',
      debit: 'Debit',
      credit: 'Credit',
      currency: 'Currency',
      currencyAmount: 'Amount in Currency',
      qty: 'Litres',
    },
    cellsOf: (entry) => entry,
  },
  odoo: {
    columns: {
      reference: 'Reference',
      date: 'Date',
      journal: 'Journal',
      account: 'Journal Items/Account',
      party: 'Journal Items/Partner',
      description: 'Journal Items/Label',
      debit: 'Journal Items/Debit',
      credit: 'Journal Items/Credit',
      currency: 'Journal Items/Currency',
      currencyAmount: 'Journal Items/Amount in Currency',
    },
    // Odoo finds a partner by name, and starts a new entry at each row that has a reference.
    cellsOf: ({ reference, date, description, lines }, line, { base, journal }) => ({
      description,
      party: line.party && (line.label ?? line.party),
      currency: line.currency ?? base.code,
      currencyAmount: line.currencyAmount ?? line.amount,
      ...(line === lines[0] && { reference, date, journal }),
    }),
  },
};

function rowOf(fields, cells, line) {
  const sides = sidesOf(line);
  return fields.map((field) => {
    const value = cells[field] ?? sides[field] ?? line[field];
    return !value || NUMBER_FIELDS.includes(field) ? value : asText(value);
  });
}

export const csvHeading = ({ layout }) =>
  stringify([Object.values(CSV_LAYOUTS[layout].columns)], { bom: true });

/** The rows of entries that `forBooks` made. The options are `{ layout, base, journal }`. */
export function csvRows(entries, options) {
  const { columns, cellsOf } = CSV_LAYOUTS[options.layout];
  const fields = Object.keys(columns);
  const rowsOf = (entry) =>
    entry.lines.map((line) => rowOf(fields, cellsOf(entry, line, options), line));
  // Some spreadsheets also split at these marks, and what follows one could be a formula.
  return stringify(entries.flatMap(rowsOf), { quoted_match: /[\r\t;]/ });
}

export async function* csvJournal(pages, { master }) {
  const options = { layout: 'general' };
  yield csvHeading(options);
  for await (const entries of pages) {
    yield csvRows(
      entries.map((entry) => forBooks(entry, master)),
      options,
    );
  }
}
