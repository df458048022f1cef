import { isDraft } from '../records/sheet.js';

/** Drafts, and drafts that were voided, stay on the phone. */
export const isForServer = (entity, record) =>
  entity === 'invoices' ? record.number !== undefined : !isDraft(record);
