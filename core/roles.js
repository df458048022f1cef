import { fail } from './errors.js';

export const ROLES = ['cashier', 'supervisor', 'manager', 'admin'];

const ROLES_BY_DUTY = {
  sell: ['cashier', 'supervisor'],
  // Whatever changes what someone owes: readings, prices, cash, reversals, closing, settling.
  supervise: ['supervisor'],
  report: ['supervisor', 'manager'],
  readBooks: ['manager'],
  administer: [],
};

export const may = (user, duty) => user.role === 'admin' || ROLES_BY_DUTY[duty].includes(user.role);

/** The branches that a user may enter. Undefined stands for all of them. */
export const branchIdsOf = (user) => (user.role === 'admin' ? undefined : user.allowedBranchIds);

export const mayEnterBranch = (user, branchId) =>
  user.role === 'admin' || user.allowedBranchIds.includes(branchId);

export function requireBranch(user, branchId) {
  if (!mayEnterBranch(user, branchId)) fail('branchNotAllowed');
}

export function requireDuty(user, duty, branchId) {
  if (!may(user, duty)) fail('notPermitted');
  if (branchId) requireBranch(user, branchId);
}

const CASHIER_RECORDS = {
  shifts: (shift) => shift.state === 'open' && shift.revision === 1,
  readings: (reading) =>
    reading.revision === 1 &&
    reading.startedBy === 'shift' &&
    reading.closing === undefined &&
    reading.testQty === undefined &&
    reading.openingReason === undefined,
  invoices: (invoice) => invoice.state === 'saved' && !invoice.reversesId,
  signOffs: () => true,
};

/** The duty that it takes to write a record. */
export function dutyToWrite(entity, record) {
  if (record.postOn) return 'administer';
  return CASHIER_RECORDS[entity]?.(record) ? 'sell' : 'supervise';
}

export const maySellAs = (user, employeeId) =>
  may(user, 'supervise') || (may(user, 'sell') && user.employeeId === employeeId);

export const mayWrite = (user, entity, record) =>
  may(user, dutyToWrite(entity, record)) &&
  (entity !== 'invoices' || maySellAs(user, record.employeeId));
