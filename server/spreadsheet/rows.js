import cloneDeep from 'lodash/cloneDeep.js';
import get from 'lodash/get.js';
import set from 'lodash/set.js';
import { fail } from '#core/errors.js';
import { isBlank } from '#core/numbers.js';
import { MASTER_SCHEMAS } from '#core/records/master.js';
import { ID } from './layout.js';
import { refuse } from './problems.js';

/** Gives each line of a sheet its id, and drops those that have none or repeat one. */
export function identifyLines({ layout, columns, lines }, { draft, report }, placesById) {
  const { index, header } = columns.find(({ field }) => field === ID.field);
  const identified = [];
  for (const line of lines) {
    report.attempt(`${line.place}, ${header}`, () => {
      if (isBlank(line.cells[index])) fail('required');
      const id = draft.claimId(layout.table, ID.kind.read(line.cells[index], {}));
      const key = `${layout.table}:${id}`;
      if (placesById.has(key)) refuse(`"${id}" is also the id of ${placesById.get(key)}.`);
      placesById.set(key, line.place);
      identified.push({ ...line, id });
    });
  }
  return identified;
}

const isColumnOf = (issue) => (column) => column.field === issue.path.join('.');

function reportIssue(issue, row, { layout, columns }, attempt) {
  const present = columns.find(isColumnOf(issue));
  attempt(present ?? layout.columns.find(isColumnOf(issue)), () => {
    if (!present) refuse(`"${row.id}" is a new id, and a new row needs this column.`);
    if (get(row, issue.path) === undefined) fail('required');
    refuse(`This is not valid: ${issue.message}.`);
  });
}

/**
 * A line's cells laid over the stored row, as `{ row, typed }`: a column that the sheet leaves out
 * keeps its value, and a blank cell clears it. Undefined if anything in the line was refused.
 */
export function readLine({ id, cells, place }, sheet, { draft, report }) {
  const { layout, columns, width, notation } = sheet;
  const attempt = ({ header }, check) => report.attempt(`${place}, ${header}`, check);
  const fits = report.attempt(place, () => {
    const stray = cells.slice(width).find((cell) => !isBlank(cell));
    if (stray !== undefined)
      refuse(`"${stray}" is beyond the last header. Was a cell split in two?`);
  });
  if (!fits) return undefined;

  const row = cloneDeep(draft.get(layout.table, id) ?? { id });
  const typed = {};
  const readCell = ({ field, kind, index }) => {
    const context = { stored: get(row, field), row, draft, notation };
    typed[field] = isBlank(cells[index]) ? undefined : kind.read(cells[index], context);
    set(row, field, typed[field]);
  };
  const unread = columns.filter(
    (column) => column.field !== ID.field && !attempt(column, () => readCell(column)),
  );

  const { data, error } = MASTER_SCHEMAS[layout.table].safeParse(row);
  for (const issue of error?.issues ?? []) {
    if (!unread.some(isColumnOf(issue))) reportIssue(issue, row, sheet, attempt);
  }
  if (error || unread.length > 0) return undefined;
  return { row: { ...row, ...data, removed: row.removed || undefined }, typed };
}
