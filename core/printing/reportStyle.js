import { markup } from './html.js';

export const FONT_MM = 2.7;
export const MARGIN_MM = 10;

// In ems of that font.
export const LINE = 1.45;
export const TITLE = 1.9;
export const GAP = 1.2;
export const CELL = { across: 0.45, down: 0.25 };
export const FIGURES = 5.6;
export const CHART = 9;

const INK = '#1C1C1E';
const MUTED = '#4B5563';
const RULE = '#D1D5DB';
const FILL = '#F3F4F6';
const ACCENT = '#2563EB';

export const REPORT_STYLE = markup`
  body { color: ${INK}; font-size: ${FONT_MM}mm; line-height: ${LINE}; }
  article { padding: ${MARGIN_MM}mm ${MARGIN_MM}mm 0; }
  article + article { page-break-before: always; }
  header, .axis { display: flex; justify-content: space-between; gap: ${GAP}em; color: ${MUTED}; }
  header > :last-child { white-space: nowrap; }
  h1 { font-size: ${TITLE}em; }
  h2 { font-size: 1em; }
  h2, .figures, .notes { margin-top: ${GAP}em; }
  .notes { color: ${MUTED}; }
  .warning { color: ${INK}; font-weight: 700; }
  .figures { display: flex; gap: ${GAP}em; height: ${FIGURES}em; }
  .figures dl { flex: 1; display: flex; flex-direction: column; justify-content: center;
    padding: 0 1em; border: 0.08em solid ${RULE}; border-radius: 0.7em; white-space: nowrap; }
  .figures dd { color: ${ACCENT}; font-size: 1.6em; font-weight: 700; }
  .chart { display: flex; align-items: flex-end; gap: 0.4em; height: ${CHART}em; }
  .chart div { flex: 1; background: ${ACCENT}; border-radius: 0.25em 0.25em 0 0; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  tr { page-break-inside: avoid; }
  th, td { padding: ${CELL.down}em ${CELL.across}em; text-align: start; vertical-align: top; }
  th { vertical-align: bottom; border-bottom: 0.1em solid; }
  tbody tr:nth-child(even) { background: ${FILL}; }
  .figure { text-align: right; }
  td.figure { white-space: nowrap; }
  .totals td { font-weight: 700; background: #FFF; border-top: 0.1em solid; }`;
