import countBy from 'lodash/countBy.js';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import { isSold } from '../records/sheet.js';
import { hasMoved, hasMovements } from './cash.js';
import { COUNTED_ENTITIES, countedRevisions, recordsBehind } from './counted.js';
import { settlementOf } from './record.js';

function kindOfChange(entity, record, wasCounted) {
  if (entity === 'readings') return 'reading';
  if (entity === 'movements') return hasMoved(record) ? 'movement' : 'voidedMovement';
  if (wasCounted) return 'changedInvoice';
  return record.reversesId ? 'reversal' : 'lateInvoice';
}

// The figures that a settlement takes over from the statement.
const footingOf = ({ lines, currencies }, invoiced) => ({
  invoiced,
  lines: lines.map((line) => pick(line, ['meterId', 'qty', 'gapQty', 'gapValue'])),
  moved: currencies
    .filter(hasMovements)
    .map((cash) => pick(cash, ['currencyId', 'float', 'drops', 'expenses'])),
});

/** What has happened since a settlement counted the employee's records, as `{ kind, record }`. */
function changesSince(settlement, employee, { sheet, statement }) {
  const countedAt = countedRevisions(settlement.counted);
  const behind = recordsBehind(employee, statement);
  const changes = COUNTED_ENTITIES.flatMap((entity) => {
    const countsNow = new Set(behind[entity].map(({ id }) => id));
    return sheet[entity]
      .filter(
        (one) => countedAt(entity, one) !== (countsNow.has(one.id) ? one.revision : undefined),
      )
      .map((record) => ({ kind: kindOfChange(entity, record, countedAt(entity, record)), record }));
  });
  if (changes.length > 0) return changes;
  // A conflict can end with a record dropped, or replaced by another phone's of the same revision.
  const then = footingOf(settlement, mapValues(settlement.types, 'invoiced'));
  return isEqual(then, footingOf(employee, employee.invoiced)) ? [] : [{ kind: 'replaced' }];
}

export const hasAnythingToSettle = ({ lines, movements }) => lines.length + movements.length > 0;

/** Whether a shift can become `closed`: everyone in it is settled, for every meter that they held. */
export function isReadyToClose({ shift, readings, invoices, movements, settlements }) {
  const countedFor = new Map(settlements.map(({ employeeId, counted }) => [employeeId, counted]));
  const takings = [...invoices.filter(isSold), ...movements.filter(hasMoved)];
  return (
    shift.state === 'closing' &&
    readings.every(({ id, employeeId }) => countedFor.get(employeeId)?.readings[id]) &&
    takings.every(({ employeeId }) => countedFor.has(employeeId))
  );
}

/**
 * Where an employee stands: `{ state, settlement, changes }`. The state is `nothingToSettle`,
 * `notStarted`, `posted` or `needsRevision`.
 */
export function standingOf(employee, { sheet, statement }) {
  const settlement = settlementOf(sheet, employee.employeeId);
  if (settlement) {
    const changes = changesSince(settlement, employee, { sheet, statement });
    return { state: changes.length > 0 ? 'needsRevision' : 'posted', settlement, changes };
  }
  return { state: hasAnythingToSettle(employee) ? 'notStarted' : 'nothingToSettle', changes: [] };
}

export const isOutstanding = ({ state }) => state === 'notStarted' || state === 'needsRevision';

/** The other phones whose sales may not all be here: their sign-offs, with the count `missing`. */
export function awaitedPhones({ signOffs, invoices }, ownDeviceCode) {
  const here = countBy(invoices.filter(isSold), (invoice) => invoice.deviceCode);
  return signOffs
    .filter(({ deviceCode }) => deviceCode !== ownDeviceCode)
    .map((signOff) => ({
      ...signOff,
      missing: Math.max(0, (signOff.count ?? 0) - (here[signOff.deviceCode] ?? 0)),
    }))
    .filter(({ state, missing }) => state === 'selling' || missing > 0);
}
