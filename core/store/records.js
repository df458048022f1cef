import { numberParts } from '../records/ids.js';
import { isDraft } from '../records/sheet.js';

/** Drafts, and drafts that were voided, stay on the phone. */
export const isForServer = (entity, record) =>
  entity === 'invoices' ? record.number !== undefined : !isDraft(record);

/** The highest counter in the numbers that a device gave to any of these invoices. */
export const highestCounter = (invoices, device) =>
  invoices
    .filter(({ number }) => number?.startsWith(`${device.code}-`))
    .reduce((highest, { number }) => Math.max(highest, numberParts(number).counter), 0);
