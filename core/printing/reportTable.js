import memoize from 'lodash/memoize.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { markup } from './html.js';
import { CELL, GAP, LINE } from './reportStyle.js';
import { linesOf, widthEm } from './textSize.js';

// Words wrap past the first of these widths, and a crowded page may narrow them to the second.
const WORDS_EM = { most: 20, least: 7 };

const longestWordEm = (text) => Math.max(...text.split(' ').map(widthEm));

/** Words a table's rows, and finds the width that each column would like and the least it needs. */
export async function measureTable({ title, columns, rows, totals }, { locale, step }) {
  const widthOf = memoize(widthEm);
  const widest = columns.map(({ label }) => longestWordEm(label));
  const lines = [];
  function add(texts, isTotals) {
    texts.forEach((text, i) => (widest[i] = Math.max(widest[i], widthOf(text))));
    lines.push({ texts, isTotals });
  }
  for (const row of rows) {
    await step();
    add(columns.map(({ textIn }) => textIn(row)));
  }
  if (totals) {
    const [, ...figures] = columns.map(({ isFigure, textIn }) => (isFigure ? textIn(totals) : ''));
    add([locale.t('reports.total'), ...figures], true);
  }

  const sized = columns.map((column, i) => {
    const upTo = (limit) =>
      2 * CELL.across + Math.min(widest[i], column.isFigure ? Infinity : limit);
    return { ...column, wantedEm: upTo(WORDS_EM.most), neededEm: upTo(WORDS_EM.least) };
  });
  return { title, columns: sized, lines, wantedEm: sumBy(sized, 'wantedEm') };
}

/** Columns fill the page. Where even wrapped words leave figures no room, the type is smaller. */
function fitColumns({ columns, wantedEm }, pageEm) {
  const spareEm = wantedEm - sumBy(columns, 'neededEm');
  const squeeze = wantedEm > pageEm ? Math.min(1, (wantedEm - pageEm) / spareEm) : 0;
  const scale = pageEm / (wantedEm - squeeze * spareEm);
  const widthOf = (one) => one.wantedEm - squeeze * (one.wantedEm - one.neededEm);
  return {
    typeSize: Math.min(1, scale),
    widths: columns.map((one) => Math.max(1, scale) * widthOf(one)),
  };
}

/** A measured table on a page `pageEm` wide: its `head`, each `row`, and their `frame`. */
export function layOutTable(table, pageEm) {
  const { typeSize, widths } = fitColumns(table, pageEm);
  const linesIn = widths.map((width) => memoize((text) => linesOf(text, width - 2 * CELL.across)));
  const kinds = table.columns.map(({ isFigure }) => isFigure && markup` class="figure"`);

  function row({ texts, isTotals }, tag = markup`td`) {
    const cells = texts.map((text, i) => markup`<${tag}${kinds[i]}><bdi>${text}</bdi></${tag}>`);
    const lines = Math.max(...texts.map((text, i) => linesIn[i](text)));
    return {
      heightEm: typeSize * (2 * CELL.down + LINE * lines),
      content: markup`<tr${isTotals && markup` class="totals"`}>${cells}</tr>`,
    };
  }

  const head = row({ texts: table.columns.map(({ label }) => label) }, markup`th`);
  const cols = widths.map((width) => markup`<col style="width: ${(100 * width) / sum(widths)}%">`);
  return {
    row,
    headEm: GAP + LINE + head.heightEm,
    frame: (rows) => markup`<h2>${table.title}</h2>
      <table style="font-size: ${typeSize}em">
      ${cols}<thead>${head.content}</thead><tbody>${rows}</tbody></table>`,
  };
}
