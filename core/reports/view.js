import { decimal } from '../money.js';
import { cellText, isFigure, periodText, toneOf } from './cells.js';
import { addsAcrossRows } from './fields.js';
import { reportContext, reportFor } from './fold.js';
import { totalsRow } from './tallies.js';
import { trendOf } from './trend.js';

/** The filters in words: `[place, period]`. Here a query holds the `shift` itself, not its id. */
export function describeFilters({ from, to, shift, ...query }, { master, locale }) {
  const { t } = locale;
  const say = (field, row = query) => cellText(field, row, { master, locale });
  const place = locale.inOneLine([
    say('branchId') || t('reports.allBranches'),
    say('pointId'),
    shift && t('reports.shiftOf', { time: say('openedAt', shift) }),
    say('employeeId'),
  ]);
  return [place, periodText(from, to, locale)];
}

function notesOn({ coverage, unsettledShifts, next, rows, rowCount }, { base, locale }) {
  const { t, number } = locale;
  const cutShort = next && { shown: number(rows.length), count: number(rowCount) };
  return [
    { text: t(`reports.coverage.${coverage}`), isWarning: coverage === 'phone' },
    cutShort && { text: t('reports.cutShort', cutShort), isWarning: true },
    unsettledShifts > 0 && { text: t('reports.unsettled', { count: number(unsettledShifts) }) },
    rows.length > 0 && { text: t('reports.amountsIn', { code: base.code }) },
  ].filter(Boolean);
}

// A column that a filter has fixed would say the same in every row.
const worthShowing = (columns, query) => columns.filter((field, i) => i === 0 || !query[field]);

function tableView(name, table, { query, result }, context) {
  const { t } = context.locale;
  const { by, sums, lead, ranked, columns = [...by, ...sums] } = table;
  const breakdown = result.breakdowns[name];
  const rows = breakdown ?? result.rows;
  const totals = breakdown ? totalsRow(rows, sums, context) : result.totals;
  return {
    name,
    title: t(`reports.tables.${name}`),
    lead,
    ranked,
    columns: worthShowing(columns, query).map((field) => ({
      field,
      label: t(`reports.fields.${field}`),
      isFigure: isFigure(field),
      // Rows are worded only when they are drawn, since there may be thousands.
      textIn: (row) => cellText(field, row, context),
    })),
    rows: ranked ? [...rows].sort((a, b) => decimal(b[lead]).cmp(a[lead])) : rows,
    totals: sums.some(addsAcrossRows) ? totals : undefined,
  };
}

/** A report in the user's words, as both the screen and the page show it. */
export function reportView(query, result, { master, locale }) {
  const { subject, type, companyId, from, to } = query;
  const { t } = locale;
  const { figures, tables, charted } = reportFor(query);
  const context = { ...reportContext(query, master), locale };
  return {
    name: [subject, type, ...new Set([from, to])].join('_'),
    title: t(`reports.titles.${subject}.${type}`),
    company: locale.name(master.get('companies', companyId)),
    filters: describeFilters(query, context),
    notes: notesOn(result, context),
    figures: figures.map((field) => ({
      label: t(`reports.fields.${field}`),
      value: cellText(field, result.totals, context),
      tone: toneOf(field, result.totals),
    })),
    trend: charted ? trendOf(result.rows, context) : undefined,
    tables: Object.entries(tables)
      .map(([name, table]) => tableView(name, table, { query, result }, context))
      .filter(({ rows }) => rows.length > 0),
  };
}
