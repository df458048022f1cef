import pick from 'lodash/pick.js';
import { fail } from '#core/errors.js';
import { asOfRevision } from '#core/records/revisions.js';
import { checkSettlement, missingRecords } from '#core/settlement/checks.js';
import { checkMovement, checkReading, checkShift } from '#core/shifts/checks.js';
import { admitInvoice, completeInvoice } from './invoices.js';
import { admitReading } from './readings.js';
import { admitShift } from './shifts.js';

/** Another client may close or correct what a phone began, without the fields that phones add. */
const keeping = (fields, check) => (body, context) => {
  const { stored } = context;
  if (!stored || body.deviceCode || body.edits) return check(body, context);
  const earlier = asOfRevision(stored, body.revision) ?? stored;
  return check({ ...pick(earlier, fields), ...body, ...pick(earlier, 'startedBy') }, context);
};

function completeSettlement(body, context) {
  const [missing] = missingRecords(body, context.sheet);
  return missing ? fail('awaitingRecord', missing) : checkSettlement(body, context);
}

const alone = (record) => [record];

/**
 * For each table: the fields that are `fixed` once stored, how to `complete` a body by
 * recomputing it, and how to `admit` it among other records, which gives all that it changes.
 */
export const RULES = {
  shifts: {
    fixed: ['branchId', 'pointId'],
    complete: keeping(['employeeIds', 'previousShiftId', 'openings'], checkShift),
    admit: admitShift,
  },
  readings: {
    fixed: ['shiftId', 'meterId'],
    complete: keeping(['previousId', 'listPrice', 'openingReason', 'testQty'], checkReading),
    admit: admitReading,
  },
  invoices: { fixed: ['shiftId'], complete: completeInvoice, admit: admitInvoice },
  movements: { fixed: ['shiftId'], complete: checkMovement, admit: alone },
  signOffs: { fixed: ['shiftId', 'deviceCode'], complete: (body) => body, admit: alone },
  settlements: { fixed: ['shiftId'], complete: completeSettlement, admit: alone },
};
