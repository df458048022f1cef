import { isBlank } from '#core/numbers.js';
import * as cell from './cells.js';
import { dateOrdersIn } from './dates.js';
import { ID, LAYOUTS } from './layout.js';
import { decimalMarksIn } from './numbers.js';
import { refuse } from './problems.js';
import { gistOf, isOneOf } from './words.js';

const isEmpty = (cells) => cells.every(isBlank);

const theOnly = (items) => (items.length === 1 ? items[0] : undefined);

const columnUnder = (header, layout) =>
  layout.columns.find(({ headers }) => isOneOf(header, headers));

const layoutNamed = (name) =>
  theOnly(
    LAYOUTS.filter(({ title, titleAr }) =>
      [title, titleAr].some((word) => gistOf(name).includes(gistOf(word))),
    ),
  );

function layoutWith(headers) {
  const scores = LAYOUTS.map(
    (layout) => headers.filter((header) => columnUnder(header, layout)).length,
  );
  const best = LAYOUTS.filter((_, index) => scores[index] === Math.max(...scores));
  const titles = best.map(({ title }) => title).join(', ');
  return theOnly(best) ?? refuse(`Name it after what it holds: ${titles}.`);
}

function placeColumns(headers, layout, note) {
  const columns = [];
  for (const [index, header] of headers.entries()) {
    const column = columnUnder(header, layout);
    if (columns.some(({ field }) => field === column?.field))
      refuse(`The column "${header}" is there twice.`);
    if (column) columns.push({ ...column, index, header });
    else if (!isBlank(header)) note(`the column "${header}" is not known, and was left out.`);
  }
  // In the layout's order, because an amount is read in the currency of its row's company.
  return layout.columns.flatMap(({ field }) => columns.filter((column) => column.field === field));
}

/** How this sheet writes numbers and dates, as far as the options or its own cells tell. */
function notationOf(sheet, columns, lines, options) {
  const cellsOf = (wanted) =>
    columns
      .filter(({ kind }) => wanted(kind))
      .flatMap(({ index }) => lines.map(({ cells }) => cells[index]));
  const marks = decimalMarksIn(cellsOf((kind) => kind.isNumber));
  return {
    decimalMark: options.decimalMark ?? theOnly(marks),
    mayGroupWithDots: sheet.mayGroupWithDots || marks.includes(','),
    dateOrder: options.dateOrder ?? theOnly(dateOrdersIn(cellsOf((kind) => kind === cell.date))),
  };
}

/** Finds which table a sheet holds, its columns and its lines. Undefined if it holds none. */
export function recognise(sheet, options, report) {
  const { name, rows } = sheet;
  const note = (text) => report.note(name, text);
  const headerIndex = rows.findIndex((cells) => cells.some((one) => isOneOf(one, ID.headers)));
  if (headerIndex < 0) {
    if (rows.every(isEmpty)) return undefined;
    if (layoutNamed(name)) refuse(`It has no row of headers with "${ID.header}" in it.`);
    note(`it has no "${ID.header}" column, and was left out.`);
    return undefined;
  }

  const headers = rows[headerIndex];
  const layout = layoutNamed(name) ?? layoutWith(headers);
  const columns = placeColumns(headers, layout, note);
  const lines = rows
    .map((cells, index) => ({ cells, place: `${name}, row ${index + 1}` }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => !isEmpty(cells));
  const width = headers.findLastIndex((header) => !isBlank(header)) + 1;
  return { layout, columns, width, lines, notation: notationOf(sheet, columns, lines, options) };
}
