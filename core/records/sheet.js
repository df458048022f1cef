import { ENTITIES } from './index.js';

export const SHEET_TABLES = ENTITIES.filter((entity) => entity !== 'shifts');

/** A shift sheet is a shift with all of its records. Rules, books and reports all read sheets. */
export const emptySheet = (shift) => ({
  shift,
  ...Object.fromEntries(SHEET_TABLES.map((table) => [table, []])),
});

/** Whether an invoice counts: a sale or a reversal, and neither a draft nor voided. */
export const isSold = (invoice) => invoice.state === 'saved';

export const isDraft = (record) => record.state === 'draft';

/** Drafts, and drafts that were voided, stay on the phone. */
export const isForServer = (entity, record) => entity !== 'invoices' || record.number !== undefined;

export const isOpen = (shift) => shift.state === 'open';

/** Everyone with a part in the shift, in the order that they joined it. */
export function employeeIdsOf({ shift, readings, invoices, movements }) {
  const records = [...readings, ...invoices.filter(isSold), ...movements];
  return [...new Set([...(shift.employeeIds ?? []), ...records.map((one) => one.employeeId)])];
}
