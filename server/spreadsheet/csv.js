import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { ID } from './layout.js';
import { isOneOf } from './words.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LIKE_A_FORMULA = /^'*[=+\-@＝＋－＠\t\r]/;

/** Text that a spreadsheet would run as a formula goes behind an apostrophe. */
export const asText = (text) => (LIKE_A_FORMULA.test(text) ? `'${text}` : text);

export const fromText = (cell) => (LIKE_A_FORMULA.test(cell) ? cell.replace(/^'/, '') : cell);

// Counting marks would be misled by a title or by decimal commas, so the header row decides.
function delimiterOf(text) {
  for (const line of text.split(/[\r\n]+/, 100)) {
    const splitsHeader = (mark) =>
      line.includes(mark) && line.split(mark).some((cell) => isOneOf(cell, ID.headers));
    const delimiter = DELIMITERS.find(splitsHeader);
    if (delimiter) return delimiter;
  }
  return DELIMITERS[0];
}

export function readCsv(bytes) {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  const delimiter = delimiterOf(text);
  const rows = parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
  });
  // Excel leaves the comma as a delimiter where it writes 1.250,50.
  return { rows: rows.map((row) => row.map(fromText)), mayGroupWithDots: delimiter !== ',' };
}

/** With a byte-order mark, without which Excel garbles Arabic. */
export const writeCsv = (rows) => stringify(rows, { bom: true, record_delimiter: 'windows' });
