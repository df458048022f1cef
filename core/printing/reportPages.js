import sumBy from 'lodash/sumBy.js';
import { documentOf, LARGEST_SCALE, markup } from './html.js';
import {
  CHART,
  FIGURES,
  FONT_MM,
  GAP,
  LINE,
  MARGIN_MM,
  REPORT_STYLE,
  TITLE,
} from './reportStyle.js';
import { layOutTable, measureTable } from './reportTable.js';
import { linesOf } from './textSize.js';

// Pages are broken here and not by the web view, because the one on iOS repeats no table header.

const PORTRAIT = { widthMm: 210, heightMm: 297 };
const LANDSCAPE = { widthMm: 297, heightMm: 210 };

const usableEm = (lengthMm) => (lengthMm / LARGEST_SCALE - 2 * MARGIN_MM) / FONT_MM;

const trendMarkup = ({ shares, first, highest, last }, { t }) => markup`
  <h2>${t('reports.trend')}</h2>
  <div class="chart">${shares.map((share) => markup`<div style="height: ${100 * share}%"></div>`)}</div>
  <p class="axis">${[first, highest, last].map((text) => markup`<span>${text}</span>`)}</p>`;

function openingOf({ title, filters, figures, notes, trend }, pageEm, locale) {
  const texts = [...filters, ...notes.map(({ text }) => text)];
  const textEm = LINE * (TITLE + sumBy(texts, (text) => linesOf(text, pageEm)));
  const figure = ({ label, value }) => markup`<dl><dt>${label}</dt><dd>${value}</dd></dl>`;
  const note = ({ text, isWarning }) => markup`<p class="${isWarning && 'warning'}">${text}</p>`;
  return {
    heightEm: textEm + FIGURES + 2 * GAP + (trend ? GAP + CHART + 2 * LINE : 0),
    content: markup`<h1>${title}</h1>${filters.map((text) => markup`<p>${text}</p>`)}
      <div class="figures">${figures.map(figure)}</div>
      <div class="notes">${notes.map(note)}</div>${trend && trendMarkup(trend, locale)}`,
  };
}

/** Deals the tables' rows out over pages, each of which is a list of markup. */
async function paginate(opening, tables, { widthEm, heightEm, step }) {
  const pages = [[opening.content]];
  let leftEm = heightEm - opening.heightEm;
  for (const table of tables) {
    const { row, headEm, frame } = layOutTable(table, widthEm);
    let rows = [];
    leftEm -= headEm;
    for (const line of table.lines) {
      await step();
      const next = row(line);
      if (next.heightEm > leftEm) {
        if (rows.length > 0) pages.at(-1).push(frame(rows));
        pages.push([]);
        [rows, leftEm] = [[], heightEm - headEm];
      }
      rows.push(next.content);
      leftEm -= next.heightEm;
    }
    pages.at(-1).push(frame(rows));
  }
  return pages;
}

/** A report's view on A4, turned on its side if a table needs that. */
export async function reportDocument(view, { printedBy, onProgress, locale, fonts }) {
  // Each row is gone through twice: to measure it, and to place it.
  const total = 2 * sumBy(view.tables, ({ rows }) => rows.length);
  let done = 0;
  const step = () => onProgress?.({ done: done++, total });

  const tables = [];
  for (const table of view.tables) tables.push(await measureTable(table, { locale, step }));
  const fitsUpright = tables.every(({ wantedEm }) => wantedEm <= usableEm(PORTRAIT.widthMm));
  const paper = fitsUpright ? PORTRAIT : LANDSCAPE;

  const heading = locale.inOneLine([view.company, view.title, printedBy]);
  const widthEm = usableEm(paper.widthMm);
  const headingEm = LINE * linesOf(heading, (3 / 4) * widthEm);
  const room = { step, widthEm, heightEm: usableEm(paper.heightMm) - headingEm };
  const pages = await paginate(openingOf(view, widthEm, locale), tables, room);
  const body = pages.map((content, index) => {
    const place = locale.t('reports.page', { page: index + 1, pages: pages.length });
    return markup`<article><header><p>${heading}</p><p>${place}</p></header>${content}</article>`;
  });
  return documentOf({ name: view.name, ...paper, style: REPORT_STYLE, body }, { locale, fonts });
}
