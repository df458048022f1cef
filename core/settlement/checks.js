import isObject from 'lodash/isObject.js';
import union from 'lodash/union.js';
import { fail } from '../errors.js';
import { isZero, plain } from '../money.js';
import { parseRecord } from '../records/index.js';
import { asOfRevision, sameContent } from '../records/revisions.js';
import { checkCompanyRow, checkEmployee } from '../shifts/checks.js';
import { isRunning } from '../shifts/meters.js';
import { parseReason } from '../text.js';
import { impliedCount, wrongClaim } from './bareBody.js';
import { absentFrom, COUNTED_ENTITIES, countedRevisions } from './counted.js';
import { openGaps } from './figures.js';
import { valueOfNotes } from './notes.js';
import { countIn, settlementFrom } from './record.js';
import { employeeIn, statementOf } from './statement.js';

/** What must reach the sheet before a settlement can be checked, as `{ entity, id }`. */
export function missingRecords({ counted, employeeId, lines }, sheet) {
  const own = sheet.readings.filter((reading) => reading.employeeId === employeeId);
  const unclosed = own
    .filter((reading) => isRunning(reading) && (!counted || counted.readings[reading.id]))
    .map(({ id }) => ({ entity: 'readings', id }));
  if (counted) return [...unclosed, ...absentFrom(sheet, counted)];
  const unread = lines
    .filter(
      ({ meterId, qty }) => !isZero(qty) && !sheet.readings.some((one) => one.meterId === meterId),
    )
    .map(({ meterId }) => ({ entity: 'readings', id: meterId }));
  return [...unclosed, ...unread];
}

function asCounted(entity, record, revision) {
  if (record.revision === revision) return record;
  return parseRecord(entity, asOfRevision(record, revision) ?? fail('countedRecordChanged'));
}

/** The sheet as the settlement saw it: only the records that it names, as they were then. */
function sheetAsCounted(sheet, counted) {
  const countedAt = countedRevisions(counted);
  const tables = COUNTED_ENTITIES.map((entity) => [
    entity,
    sheet[entity].flatMap((record) => {
      const revision = countedAt(entity, record);
      return revision ? asCounted(entity, record, revision) : [];
    }),
  ]);
  return { ...sheet, ...Object.fromEntries(tables) };
}

// "20", 20 and "20.00" are one figure.
const spelled = (value) =>
  String(value ?? 'missing').replace(/^(-?\d+)(?:(\.\d*[1-9])|\.)0*$/, '$1$2');

function requireSame(given, expected, field) {
  if (isObject(given) && isObject(expected)) {
    for (const key of union(Object.keys(expected), Object.keys(given))) {
      requireSame(given[key], expected[key], `${field}.${key}`);
    }
  } else if (isObject(given) || isObject(expected)) {
    fail('invalidRecord', { field, detail: 'does not match the records that were counted' });
  } else if (spelled(given) !== spelled(expected)) {
    fail('wrongFigure', { field, given: given ?? 'missing', expected: expected ?? 'nothing' });
  }
}

function recompute(body, sheet, master, countOf) {
  const statement = statementOf({ ...sheet, settlements: [body] }, master);
  const employee = employeeIn(statement, body.employeeId);
  const context = { id: body.id, master, shift: sheet.shift, statement };
  return { employee, content: settlementFrom(employee, countOf(employee), context) };
}

function checkComplete(body, { master, sheet }) {
  for (const { currencyId, notes, drawer } of body.currencies ?? []) {
    checkCompanyRow('currencies', currencyId, { master, shift: sheet.shift });
    if (notes) requireSame(drawer, plain(valueOfNotes(notes)), 'drawer');
  }
  const counted = sheetAsCounted(sheet, body.counted);
  const { employee, content } = recompute(body, counted, master, () => countIn(body));
  for (const field of Object.keys(content)) requireSame(body[field], content[field], field);
  const [gap] = openGaps(employee, content);
  if (gap) fail('gapUnexplained', { qty: plain(gap.gapQty) });
  return content;
}

function checkBare(body, { master, sheet }, base) {
  const countOf = (employee) => impliedCount(body, employee, { master, base });
  const { content } = recompute(body, sheet, master, countOf);
  const wrong = wrongClaim(body, content, base);
  return wrong ? fail('wrongFigure', wrong) : content;
}

/**
 * Recomputes a parsed settlement that has no missing records, and gives it back complete.
 * The context is `{ master, sheet, stored }`.
 */
export function checkSettlement(body, context) {
  const { master, sheet, stored } = context;
  const base = master.baseCurrencyOf(sheet.shift.branchId);
  if (stored && stored.employeeId !== body.employeeId) fail('settlementOfAnother');

  // A repeat was checked when it first came, against records that may have moved on since.
  const earlier = stored && asOfRevision(stored, body.revision);
  if (earlier?.revision === body.revision) {
    const isRepeat = body.counted ? sameContent(earlier, body) : !wrongClaim(body, earlier, base);
    if (isRepeat) return body.counted ? body : earlier;
  }

  const other = sheet.settlements.find(
    ({ id, employeeId }) => employeeId === body.employeeId && id !== body.id,
  );
  if (other) fail('alreadySettled', { settlementId: other.id });
  if (!stored) checkEmployee(body.employeeId, { master, shift: sheet.shift });
  if (body.revision > 1) parseReason(body.edits?.at(-1)?.reason ?? body.reason);

  const { shortageOutcome, ...given } = body;
  const content = body.counted ? checkComplete(body, context) : checkBare(body, context, base);
  return { ...given, ...content };
}
