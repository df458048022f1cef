import { numberParts } from '../records/ids.js';

/** The highest counter in the numbers that a device gave to any of these invoices. */
export const highestCounter = (invoices, device) =>
  invoices
    .filter(({ number }) => number?.startsWith(`${device.code}-`))
    .reduce((highest, { number }) => Math.max(highest, numberParts(number).counter), 0);
