import { stringify } from 'csv-stringify/sync';
import { asText } from '../../spreadsheet/csv.js';
import { forBooks, oneLine, sidesOf } from '../entries.js';

const NUMBER_FIELDS = ['debit', 'credit', 'currencyAmount', 'qty'];

/** Each layout has its columns' headings by field, and makes the rows of one entry. */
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
    rowsOf: (entry) => entry.lines.map((line) => ({ ...entry, ...line, ...sidesOf(line) })),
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
    rowsOf: ({ reference, date, description, lines }, { base, journal }) =>
      lines.map((line, index) => ({
        ...(index === 0 && { reference, date, journal }),
        description,
        currency: base.code,
        currencyAmount: line.amount,
        ...line,
        ...sidesOf(line),
        party: line.party && (line.label ?? line.party),
      })),
  },
};

const cellOf = (row, field) =>
  NUMBER_FIELDS.includes(field) ? row[field] : row[field] && asText(oneLine(row[field]));

export const csvHeading = ({ layout }) =>
  stringify([Object.values(CSV_LAYOUTS[layout].columns)], { bom: true });

/** The rows of entries that `forBooks` made. The options are `{ layout, base, journal }`. */
export function csvRows(entries, options) {
  const { columns, rowsOf } = CSV_LAYOUTS[options.layout];
  const rows = entries.flatMap((entry) => rowsOf(entry, options));
  return stringify(rows.map((row) => Object.keys(columns).map((field) => cellOf(row, field))));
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
