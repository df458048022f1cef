import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import partition from 'lodash/partition.js';
import range from 'lodash/range.js';
import { invoiceNumberOf } from '../records/ids.js';

// A settlement names each record that it counted by id and revision. Unrevised invoices go by
// runs of their numbers instead, so that a phone's whole shift is usually `{ D03: [[142, 3141]] }`.

const counterOf = ({ number, deviceCode }) => Number(number.slice(deviceCode.length + 1));

// Two phones that reverse one invoice make one record under two numbers, so a reversal goes by id.
function goesByNumber(invoice) {
  if (!invoice.deviceCode || !invoice.number || invoice.reversesId) return false;
  const counter = counterOf(invoice);
  const isCounter = Number.isSafeInteger(counter) && counter >= 0;
  return isCounter && invoice.number === invoiceNumberOf(invoice.deviceCode, counter);
}

function runsOf(invoices) {
  const runs = [];
  for (const counter of invoices.map(counterOf).sort((a, b) => a - b)) {
    const run = runs.at(-1);
    if (run && counter <= run[1] + 1) run[1] = counter;
    else runs.push([counter, counter]);
  }
  return runs;
}

const numbersIn = (invoiceRuns) =>
  Object.entries(invoiceRuns).flatMap(([deviceCode, runs]) =>
    runs
      .flatMap(([first, last]) => range(first, last + 1))
      .map((counter) => invoiceNumberOf(deviceCode, counter)),
  );

const revisionsOf = (records) =>
  Object.fromEntries(records.map(({ id, revision }) => [id, revision]));

/** The records that an employee's figures rest on, others' sales from their meters included. */
export function recordsBehind(employee, statement) {
  const metered = employee.readings.flatMap((reading) => reading.invoices);
  const invoices = [...new Set([...employee.invoices, ...metered])];
  const named = new Set(invoices.map(({ readingId }) => readingId));
  const readings = statement.readings.filter(
    ({ id, employeeId }) => employeeId === employee.employeeId || named.has(id),
  );
  return { readings, invoices, movements: employee.movements };
}

export function nameRecords({ readings, invoices, movements }) {
  const [inRuns, others] = partition(
    invoices,
    (invoice) => invoice.revision === 1 && goesByNumber(invoice),
  );
  return {
    readings: revisionsOf(readings),
    movements: revisionsOf(movements),
    invoices: revisionsOf(others),
    invoiceRuns: mapValues(groupBy(inRuns, 'deviceCode'), runsOf),
  };
}

/** Gives `(entity, record)` → the revision at which it was counted, or undefined if it was not. */
export function countedRevisions(counted) {
  const numbers = new Set(numbersIn(counted.invoiceRuns));
  const isInRuns = (record) => numbers.has(record.number) && goesByNumber(record);
  return (entity, record) => counted[entity][record.id] ?? (isInRuns(record) ? 1 : undefined);
}

export const COUNTED_ENTITIES = ['readings', 'invoices', 'movements'];

/** The counted records that a sheet lacks, or holds too early a revision of: `{ entity, id }`. */
export function absentFrom(sheet, counted) {
  const byId = COUNTED_ENTITIES.flatMap((entity) => {
    const held = revisionsOf(sheet[entity]);
    return Object.entries(counted[entity])
      .filter(([id, revision]) => (held[id] ?? 0) < revision)
      .map(([id]) => ({ entity, id }));
  });
  const held = new Set(sheet.invoices.map(({ number }) => number));
  const byNumber = numbersIn(counted.invoiceRuns).filter((number) => !held.has(number));
  return [...byId, ...byNumber.map((id) => ({ entity: 'invoices', id }))];
}
